import { useController, useFormContext } from 'react-hook-form';

import { getSettings } from '../../db/settings.repository';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useQuery } from '../../hooks/useQuery';
import { getLaterDate, getToday } from '../../utils/dates';
import { openScreen } from '../../utils/navigation';
import { FieldPair } from '../forms/FieldFrame';
import { PickerField } from '../forms/fields';
import { InlineNotice } from '../ui/InlineNotice';
import { ContentCard } from '../ui/ContentCard';
import { SwitchRow } from '../ui/SwitchRow';
import { NotificationsOffNotice } from './NotificationsOffNotice';

export function ReminderFields() {
  const { getValues, setValue } = useFormContext();
  const { field: hasReminder } = useController({
    name: 'hasReminder',
    rules: { deps: ['reminderTime'] },
  });
  const { remindersEnabled } = useQuery(getSettings);
  const { permission, requestPermission } = useNotificationPermission();
  const isBlocked = permission !== null && permission !== 'granted';

  function toggleReminder(isOn) {
    if (isOn) setValue('reminderDate', getLaterDate(getValues('dueDate'), getToday()));
    hasReminder.onChange(isOn);
    if (isOn && remindersEnabled) requestPermission();
  }

  return (
    <ContentCard>
      <SwitchRow
        description="A notification on this phone"
        label="Remind me"
        onChange={toggleReminder}
        value={hasReminder.value}
      />
      {hasReminder.value && (
        <>
          <FieldPair>
            <PickerField deps={['reminderTime']} label="Reminder date" name="reminderDate" />
            <PickerField label="Reminder time" mode="time" name="reminderTime" />
          </FieldPair>
          {remindersEnabled && isBlocked && <NotificationsOffNotice />}
          {!remindersEnabled && (
            <InlineNotice
              actionLabel="Open Settings"
              icon="notifications-off"
              message="Reminders are turned off in Minutekeep’s settings."
              onAction={() => openScreen('/settings')}
            />
          )}
        </>
      )}
    </ContentCard>
  );
}
