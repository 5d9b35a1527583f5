import { useLocalSearchParams } from 'expo-router';

import { DeleteButton } from '../../src/components/dialogs/DeleteButton';
import { DateRangeFields } from '../../src/components/forms/fields';
import { FormLayout } from '../../src/components/forms/FormLayout';
import { TextInputField } from '../../src/components/forms/TextInputField';
import { SCHOOL_BREAK_SUGGESTIONS } from '../../src/config/suggestions';
import { deleteSchoolBreak, getSchoolBreak } from '../../src/db/schoolBreaks.repository';
import { schoolBreakFormSchema } from '../../src/domain/formSchemas';
import { useDependencies } from '../../src/hooks/useDependencies';
import { useInitialQuery } from '../../src/hooks/useQuery';
import { useRecordForm } from '../../src/hooks/useRecordForm';
import { saveSchoolBreak } from '../../src/services/calendar.service';
import { getToday } from '../../src/utils/dates';
import { showToast } from '../../src/utils/toast';

export default function SchoolBreakFormScreen() {
  const { childId, breakId = null } = useLocalSearchParams();
  const dependencies = useDependencies();
  const schoolBreak = useInitialQuery(getSchoolBreak, breakId);

  const recordForm = useRecordForm({
    schema: schoolBreakFormSchema,
    defaultValues: schoolBreak ?? { name: null, startDate: getToday(), endDate: getToday() },
    retainedFields: ['startDate', 'endDate'],
    onSave(values) {
      saveSchoolBreak(dependencies, { childId, ...schoolBreak, ...values });
      showToast('No-school dates saved');
    },
  });

  return (
    <FormLayout canAddAnother={!schoolBreak} recordForm={recordForm} title="No-school dates">
      <TextInputField isRequired label="Name" name="name" suggestions={SCHOOL_BREAK_SUGGESTIONS} />
      <DateRangeFields endLabel="Last day" startLabel="First day" />
      {schoolBreak && (
        <DeleteButton
          consequence="Its days will count as school days."
          deleteRecord={deleteSchoolBreak}
          id={schoolBreak.id}
          onDeleted={recordForm.finish}
          recordName="break"
        />
      )}
    </FormLayout>
  );
}
