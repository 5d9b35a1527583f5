import { useLocalSearchParams } from 'expo-router';

import { SchoolFields } from '../../src/components/calendar/SchoolFields';
import { DeleteButton } from '../../src/components/dialogs/DeleteButton';
import { DateRangeFields } from '../../src/components/forms/fields';
import { FormLayout } from '../../src/components/forms/FormLayout';
import { deletePastSchoolYear } from '../../src/db/pastSchoolYears.repository';
import { createPastSchoolYearFormSchema } from '../../src/domain/formSchemas';
import { getSchoolYear } from '../../src/domain/schoolYears';
import { useDependencies } from '../../src/hooks/useDependencies';
import { useInitialQuery } from '../../src/hooks/useQuery';
import { useRecordForm } from '../../src/hooks/useRecordForm';
import { getCalendar, savePastSchoolYear } from '../../src/services/calendar.service';
import { showToast } from '../../src/utils/toast';

export default function PastSchoolYearFormScreen() {
  const { childId, yearId } = useLocalSearchParams();
  const dependencies = useDependencies();
  const { child, pastSchoolYears } = useInitialQuery(getCalendar, childId);
  const year = pastSchoolYears.find(({ id }) => id === yearId);
  const otherYears = [
    getSchoolYear(child),
    ...pastSchoolYears.filter((otherYear) => otherYear !== year),
  ];

  const recordForm = useRecordForm({
    schema: createPastSchoolYearFormSchema(otherYears),
    defaultValues: year,
    isEditing: true,
    onSave(values) {
      savePastSchoolYear(dependencies, { ...year, ...values });
      showToast('School year saved');
    },
  });

  return (
    <FormLayout recordForm={recordForm} subtitle={child.name} title="Past school year">
      <DateRangeFields />
      <SchoolFields />
      <DeleteButton
        consequence="The records from that year are kept."
        deleteRecord={deletePastSchoolYear}
        id={year.id}
        onDeleted={recordForm.finish}
        recordName="school year"
      />
    </FormLayout>
  );
}
