import { useLocalSearchParams } from 'expo-router';
import { Controller } from 'react-hook-form';

import { DeleteButton } from '../../src/components/dialogs/DeleteButton';
import { ReminderFields } from '../../src/components/followUps/ReminderFields';
import { ChoiceField, PickerField } from '../../src/components/forms/fields';
import { FormLayout } from '../../src/components/forms/FormLayout';
import { TextInputField } from '../../src/components/forms/TextInputField';
import { ContentCard } from '../../src/components/ui/ContentCard';
import { SwitchRow } from '../../src/components/ui/SwitchRow';
import { FOLLOW_UP_TYPE_LABELS } from '../../src/config/labels';
import { PRIVATE_NOTE_HINT } from '../../src/config/messages';
import { deleteFollowUp } from '../../src/db/followUps.repository';
import { createFollowUpFormSchema, getReminderTimestamp } from '../../src/domain/formSchemas';
import { describeMeeting } from '../../src/domain/meetings';
import { useDependencies } from '../../src/hooks/useDependencies';
import { useInitialQuery } from '../../src/hooks/useQuery';
import { useRecordForm } from '../../src/hooks/useRecordForm';
import { useToday } from '../../src/hooks/useToday';
import { saveFollowUp } from '../../src/services/followUp.service';
import { getFollowUpFormData } from '../../src/services/followUpForm.service';
import { getCurrentTimestamp } from '../../src/utils/dates';
import { showToast } from '../../src/utils/toast';

function renderCompletedSwitch({ field }) {
  return (
    <ContentCard>
      <SwitchRow label="Completed" onChange={field.onChange} value={field.value} />
    </ContentCard>
  );
}

export default function FollowUpFormScreen() {
  const params = useLocalSearchParams();
  const dependencies = useDependencies();
  const today = useToday();
  const { child, followUp, meetings, initialValues } = useInitialQuery(
    getFollowUpFormData,
    params,
    today,
  );

  const recordForm = useRecordForm({
    schema: createFollowUpFormSchema(initialValues),
    defaultValues: initialValues,
    onSave(values) {
      const completedAt = values.isCompleted
        ? (followUp?.completedAt ?? getCurrentTimestamp())
        : null;
      const fields = {
        childId: child.id,
        ...followUp,
        ...values,
        completedAt,
        reminderAt: getReminderTimestamp(values),
      };
      saveFollowUp(dependencies, fields, params.actionItemId);
      showToast('Follow-up saved');
    },
  });
  const meetingLabels = Object.fromEntries(
    meetings.map((meeting) => [meeting.id, describeMeeting(meeting, today)]),
  );

  return (
    <FormLayout
      recordForm={recordForm}
      subtitle={child.name}
      title={followUp ? 'Edit follow-up' : 'New follow-up'}
    >
      <TextInputField
        isRequired
        label="Title"
        name="title"
        placeholder="Email the OT about missed sessions"
      />
      <ChoiceField label="Type" labels={FOLLOW_UP_TYPE_LABELS} name="type" />
      <PickerField label="Due date" name="dueDate" />
      <ReminderFields />
      {meetings.length > 0 && !params.actionItemId && (
        <ChoiceField
          isClearable
          isScrollable
          label="Linked meeting"
          labels={meetingLabels}
          name="meetingId"
        />
      )}
      <TextInputField hint={PRIVATE_NOTE_HINT} label="Note" multiline name="note" />
      {followUp && (
        <>
          <Controller name="isCompleted" render={renderCompletedSwitch} />
          <DeleteButton
            deleteRecord={deleteFollowUp}
            id={followUp.id}
            onDeleted={recordForm.finish}
            recordName="follow-up"
          />
        </>
      )}
    </FormLayout>
  );
}
