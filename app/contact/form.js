import { useLocalSearchParams } from 'expo-router';

import { DeleteButton } from '../../src/components/dialogs/DeleteButton';
import { ChoiceField, PickerField, SegmentsField } from '../../src/components/forms/fields';
import { FormLayout } from '../../src/components/forms/FormLayout';
import { TextInputField } from '../../src/components/forms/TextInputField';
import { CONTACT_CHANNEL_LABELS } from '../../src/config/labels';
import {
  deleteContactLogEntry,
  getContactLogEntry,
  listRecentContactNames,
} from '../../src/db/contactLogEntries.repository';
import { contactLogEntryFormSchema } from '../../src/domain/formSchemas';
import { useDependencies } from '../../src/hooks/useDependencies';
import { useInitialQuery } from '../../src/hooks/useQuery';
import { useRecordForm } from '../../src/hooks/useRecordForm';
import { saveContactLogEntry } from '../../src/services/contactLog.service';
import { getToday } from '../../src/utils/dates';
import { showToast } from '../../src/utils/toast';

const INITIATOR_CHOICES = { parent: 'I did', school: 'The school did' };
const SUGGESTED_NAME_COUNT = 8;

export default function ContactLogEntryFormScreen() {
  const { childId, entryId = null } = useLocalSearchParams();
  const dependencies = useDependencies();
  const entry = useInitialQuery(getContactLogEntry, entryId);
  const recentNames = useInitialQuery(
    listRecentContactNames,
    entry?.childId ?? childId,
    SUGGESTED_NAME_COUNT,
  );

  const recordForm = useRecordForm({
    schema: contactLogEntryFormSchema,
    defaultValues: entry ?? {
      date: getToday(),
      channel: 'email',
      contactName: null,
      initiatedBy: 'parent',
      note: null,
    },
    onSave(values) {
      saveContactLogEntry(dependencies, { childId, ...entry, ...values });
      showToast('Contact saved');
    },
  });

  return (
    <FormLayout recordForm={recordForm} title={entry ? 'Edit contact' : 'Log contact'}>
      <PickerField label="Date" name="date" />
      <ChoiceField label="How" labels={CONTACT_CHANNEL_LABELS} name="channel" />
      <TextInputField
        autoCapitalize="words"
        isRequired
        label="With whom"
        name="contactName"
        nextField="note"
        placeholder="A name or role"
        suggestions={recentNames}
      />
      <SegmentsField label="Who started it?" labels={INITIATOR_CHOICES} name="initiatedBy" />
      <TextInputField isRequired label="What was said" multiline name="note" />
      {entry && (
        <DeleteButton
          deleteRecord={deleteContactLogEntry}
          id={entry.id}
          onDeleted={recordForm.finish}
          recordName="contact"
        />
      )}
    </FormLayout>
  );
}
