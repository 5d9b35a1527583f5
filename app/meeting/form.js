import { useLocalSearchParams } from 'expo-router';

import { ConfirmationDialog } from '../../src/components/dialogs/ConfirmationDialog';
import { FieldPair } from '../../src/components/forms/FieldFrame';
import { ChoiceField, PickerField } from '../../src/components/forms/fields';
import { FormLayout } from '../../src/components/forms/FormLayout';
import { TextInputField } from '../../src/components/forms/TextInputField';
import { ActionItemFields } from '../../src/components/meetings/ActionItemFields';
import { MEETING_TYPE_LABELS } from '../../src/config/labels';
import { PRIVATE_NOTE_HINT } from '../../src/config/messages';
import { meetingFormSchema } from '../../src/domain/formSchemas';
import { useDependencies } from '../../src/hooks/useDependencies';
import { useMeetingDraft } from '../../src/hooks/useMeetingDraft';
import { useInitialQuery } from '../../src/hooks/useQuery';
import { useRecordForm } from '../../src/hooks/useRecordForm';
import { getMeetingDetail, saveMeeting } from '../../src/services/meeting.service';
import { toDateString, toTimestamp, toTimeString } from '../../src/utils/dates';
import { showToast } from '../../src/utils/toast';

function getDefaultValues(detail) {
  const {
    dateTime = new Date().setMinutes(0),
    type = 'annual',
    attendees = null,
    concerns = null,
    decisions = null,
    notes = null,
  } = detail?.meeting ?? {};
  const actionItems = (detail?.actionItems ?? []).map(({ id, text }) => ({
    actionItemId: id,
    text,
    dueDate: null,
  }));
  return {
    date: toDateString(dateTime),
    time: toTimeString(dateTime),
    type,
    attendees,
    concerns,
    decisions,
    notes,
    actionItems,
  };
}

export default function MeetingFormScreen() {
  const { childId, meetingId = null } = useLocalSearchParams();
  const dependencies = useDependencies();
  const detail = useInitialQuery(getMeetingDetail, meetingId);

  const recordForm = useRecordForm({
    schema: meetingFormSchema,
    defaultValues: getDefaultValues(detail),
    onSave({ date, time, actionItems, ...values }) {
      saveMeeting(
        dependencies,
        { childId, ...detail?.meeting, ...values, dateTime: toTimestamp(date, time) },
        actionItems,
      );
      draft.stopWriting();
      showToast('Meeting saved');
    },
  });
  const draft = useMeetingDraft(recordForm.form, { childId, meetingId });
  const linkedItemIds = (detail?.actionItems ?? [])
    .filter((item) => item.followUpId)
    .map((item) => item.id);

  return (
    <FormLayout
      onDiscard={draft.discardDraft}
      recordForm={recordForm}
      title={detail ? 'Edit meeting' : 'New meeting'}
    >
      <FieldPair>
        <PickerField label="Date" name="date" />
        <PickerField label="Time" mode="time" name="time" />
      </FieldPair>
      <ChoiceField label="Type" labels={MEETING_TYPE_LABELS} name="type" />
      <TextInputField
        label="Attendees"
        multiline
        name="attendees"
        placeholder="Names or roles"
        style={{ minHeight: 72 }}
      />
      <TextInputField
        label="Concerns"
        multiline
        name="concerns"
        placeholder="What do you want to raise?"
      />
      <TextInputField
        label="Decisions"
        multiline
        name="decisions"
        placeholder="What was decided?"
      />
      <TextInputField hint={PRIVATE_NOTE_HINT} label="Notes" multiline name="notes" />
      <ActionItemFields linkedItemIds={linkedItemIds} />
      {draft.isOffered && (
        <ConfirmationDialog
          cancelLabel="Discard draft"
          confirmLabel="Continue"
          isDismissable={false}
          message="The app closed before you saved these meeting notes."
          onCancel={draft.discardDraft}
          onConfirm={draft.restoreDraft}
          title="Continue your draft?"
        />
      )}
    </FormLayout>
  );
}
