import { useLocalSearchParams } from 'expo-router';

import { SchoolFields } from '../../src/components/calendar/SchoolFields';
import { DeleteButton } from '../../src/components/dialogs/DeleteButton';
import { DateRangeFields, PickerField } from '../../src/components/forms/fields';
import { FormLayout } from '../../src/components/forms/FormLayout';
import { TextInputField } from '../../src/components/forms/TextInputField';
import { InlineNotice } from '../../src/components/ui/InlineNotice';
import { AREAS } from '../../src/config/areas';
import { PRIVATE_NOTE_HINT } from '../../src/config/messages';
import { countChildRecords, deleteChild, getChild } from '../../src/db/children.repository';
import { listPastSchoolYears } from '../../src/db/pastSchoolYears.repository';
import { describeCounts } from '../../src/domain/collections';
import { createChildFormSchema } from '../../src/domain/formSchemas';
import { suggestSchoolYear } from '../../src/domain/schoolYears';
import { useDependencies } from '../../src/hooks/useDependencies';
import { useInitialQuery } from '../../src/hooks/useQuery';
import { useRecordForm } from '../../src/hooks/useRecordForm';
import { useStackNavigation } from '../../src/hooks/useStackNavigation';
import { saveChild } from '../../src/services/child.service';
import { getToday } from '../../src/utils/dates';
import { showToast } from '../../src/utils/toast';

function getNewChildValues() {
  const { startDate, endDate } = suggestSchoolYear(getToday());
  return {
    name: null,
    dateOfBirth: null,
    school: null,
    grade: null,
    caseManager: null,
    schoolYearStart: startDate,
    schoolYearEnd: endDate,
    notes: null,
  };
}

function describeDeletion(child, recordCounts) {
  const phrases = describeCounts(recordCounts);
  if (phrases.length === 0) return `${child.name} has no other records.`;
  const lines = phrases.map((phrase) => `• ${phrase}`);
  return [`All of ${child.name}’s records will be deleted:`, ...lines].join('\n');
}

export default function ChildFormScreen() {
  const { childId = null } = useLocalSearchParams();
  const dependencies = useDependencies();
  const { goToTab } = useStackNavigation();
  const child = useInitialQuery(getChild, childId);
  const pastSchoolYears = useInitialQuery(listPastSchoolYears, childId);
  const recordCounts = useInitialQuery(countChildRecords, childId);

  const recordForm = useRecordForm({
    schema: createChildFormSchema(pastSchoolYears),
    defaultValues: child ?? getNewChildValues(),
    isEditing: child !== null,
    onSave(values) {
      saveChild(dependencies, { ...child, ...values });
      showToast('Profile saved');
    },
  });

  return (
    <FormLayout
      onExit={() => goToTab(AREAS.home.routeName)}
      recordForm={recordForm}
      title={child ? 'Edit profile' : 'New child profile'}
    >
      <TextInputField autoCapitalize="words" isRequired label="Name or nickname" name="name" />
      <PickerField isClearable label="Date of birth" name="dateOfBirth" />
      <SchoolFields />
      <DateRangeFields
        endLabel="School year ends"
        endName="schoolYearEnd"
        startLabel="School year starts"
        startName="schoolYearStart"
      />
      {child && (
        <InlineNotice message="For a new school year, use “Start new school year” in the school calendar. It keeps this year’s figures." />
      )}
      <TextInputField hint={PRIVATE_NOTE_HINT} label="Notes" multiline name="notes" />
      {child && (
        <DeleteButton
          consequence={describeDeletion(child, recordCounts)}
          deleteRecord={deleteChild}
          id={child.id}
          onDeleted={recordForm.finish}
          recordName="profile"
        />
      )}
    </FormLayout>
  );
}
