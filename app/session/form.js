import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { DeleteButton } from '../../src/components/dialogs/DeleteButton';
import { ChoiceField, PickerField, SegmentsField } from '../../src/components/forms/fields';
import { FormLayout } from '../../src/components/forms/FormLayout';
import { TextInputField } from '../../src/components/forms/TextInputField';
import { InlineNotice } from '../../src/components/ui/InlineNotice';
import { MISSED_REASON_LABELS, SESSION_STATUS_LABELS } from '../../src/config/labels';
import { PRIVATE_NOTE_HINT } from '../../src/config/messages';
import { SESSION_MINUTES_SUGGESTIONS } from '../../src/config/suggestions';
import { deleteSession, listSessions } from '../../src/db/sessions.repository';
import { sessionFormSchema } from '../../src/domain/serviceFormSchemas';
import { useDependencies } from '../../src/hooks/useDependencies';
import { useInitialQuery, useQuery } from '../../src/hooks/useQuery';
import { useRecordForm } from '../../src/hooks/useRecordForm';
import {
  getSessionFormData,
  removeSessions,
  saveSessions,
} from '../../src/services/session.service';
import { attemptWrite } from '../../src/utils/attemptWrite';
import { getToday } from '../../src/utils/dates';
import { formatMinutes } from '../../src/utils/text';
import { showToast } from '../../src/utils/toast';

function SameDayNotice({ serviceId, sessionId }) {
  const date = useWatch({ name: 'date' });
  const otherSessions = useQuery(listSessions, serviceId, {
    startDate: date,
    endDate: date,
  }).filter(({ id }) => id !== sessionId);
  if (otherSessions.length === 0) return null;
  const descriptions = otherSessions.map(
    ({ minutes, status }) =>
      `${formatMinutes(minutes)} ${SESSION_STATUS_LABELS[status].toLowerCase()}`,
  );
  return (
    <InlineNotice
      message={`Already logged on this day: ${descriptions.join(', ')}. This one will count too.`}
    />
  );
}

function MissedReasonField() {
  if (useWatch({ name: 'status' }) !== 'missed') return null;
  return (
    <ChoiceField
      isClearable
      label="Reason, if you know it"
      labels={MISSED_REASON_LABELS}
      name="missedReason"
    />
  );
}

export default function SessionFormScreen() {
  const dependencies = useDependencies();
  const { service, session, usualMinutes } = useInitialQuery(
    getSessionFormData,
    useLocalSearchParams(),
  );

  const recordForm = useRecordForm({
    schema: sessionFormSchema,
    defaultValues: session ?? {
      date: getToday(),
      minutes: usualMinutes,
      status: 'delivered',
      missedReason: null,
      note: null,
    },
    onSave(values) {
      const sessions = saveSessions(dependencies, [
        { serviceId: service.id, ...session, ...values },
      ]);
      dependencies.haptics.playLightImpact();
      if (session) showToast('Session saved');
      else
        showToast('Session logged', () =>
          attemptWrite(() => removeSessions(dependencies, sessions)),
        );
    },
  });

  return (
    <FormLayout
      recordForm={recordForm}
      subtitle={service.name}
      title={session ? 'Edit session' : 'Log session'}
    >
      <SegmentsField label="What happened?" labels={SESSION_STATUS_LABELS} name="status" />
      <MissedReasonField />
      <PickerField label="Date" name="date" />
      {!recordForm.isFinished && <SameDayNotice serviceId={service.id} sessionId={session?.id} />}
      <TextInputField
        inputMode="numeric"
        isRequired
        label="Minutes"
        name="minutes"
        selectTextOnFocus
        suggestions={SESSION_MINUTES_SUGGESTIONS}
      />
      <TextInputField
        hint={PRIVATE_NOTE_HINT}
        label="Note"
        multiline
        name="note"
        placeholder="What did they work on?"
      />
      {session && (
        <DeleteButton
          deleteRecord={deleteSession}
          id={session.id}
          onDeleted={recordForm.finish}
          recordName="session"
        />
      )}
    </FormLayout>
  );
}
