import { useLocalSearchParams } from 'expo-router';

import { SchoolFields } from '../../src/components/calendar/SchoolFields';
import { DateRangeFields } from '../../src/components/forms/fields';
import { FormLayout } from '../../src/components/forms/FormLayout';
import { InlineNotice } from '../../src/components/ui/InlineNotice';
import { getChild } from '../../src/db/children.repository';
import { createNewSchoolYearFormSchema } from '../../src/domain/formSchemas';
import { getSchoolYear, suggestNextSchoolYear } from '../../src/domain/schoolYears';
import { useDependencies } from '../../src/hooks/useDependencies';
import { useInitialQuery } from '../../src/hooks/useQuery';
import { useRecordForm } from '../../src/hooks/useRecordForm';
import { startSchoolYear } from '../../src/services/calendar.service';
import { formatRange } from '../../src/utils/dateFormat';
import { showToast } from '../../src/utils/toast';

export default function NewSchoolYearScreen() {
  const { childId } = useLocalSearchParams();
  const dependencies = useDependencies();
  const child = useInitialQuery(getChild, childId);

  const recordForm = useRecordForm({
    schema: createNewSchoolYearFormSchema(child),
    defaultValues: {
      ...suggestNextSchoolYear(child),
      school: child.school,
      grade: null,
      caseManager: child.caseManager,
    },
    isEditing: true,
    onSave(values) {
      startSchoolYear(dependencies, child, values);
      showToast('New school year started');
    },
  });

  return (
    <FormLayout recordForm={recordForm} subtitle={child.name} title="New school year">
      <InlineNotice
        message={`${formatRange(getSchoolYear(child))} is kept as a past year, with all its records. The days between the two years are added as “Summer break”, which you can edit.`}
      />
      <DateRangeFields />
      <SchoolFields />
    </FormLayout>
  );
}
