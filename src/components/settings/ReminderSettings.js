import { REMINDER_STYLE_LABELS } from '../../config/labels';
import { getReminderText } from '../../domain/followUps';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { TONES } from '../../theme/colors';
import { NotificationsOffNotice } from '../followUps/NotificationsOffNotice';
import { FieldFrame } from '../forms/FieldFrame';
import { PickerButton } from '../forms/PickerButton';
import { IconBadge } from '../ui/Badges';
import { ContentCard } from '../ui/ContentCard';
import { Segments } from '../ui/Segments';
import { SwitchRow } from '../ui/SwitchRow';

const EXAMPLE_TITLE = 'Ask for the draft IEP';

export function ReminderSettings({ settings, onChange }) {
  const { remindersEnabled, reminderTime, reminderStyle } = settings;
  const { permission, requestPermission } = useNotificationPermission();

  function toggleReminders(isOn) {
    onChange({ remindersEnabled: isOn });
    if (isOn) requestPermission();
  }

  return (
    <ContentCard>
      <SwitchRow
        description="Notifications for follow-ups"
        label="Reminders"
        leading={<IconBadge icon="notifications" tone={TONES.followUps} />}
        onChange={toggleReminders}
        value={remindersEnabled}
      />
      {remindersEnabled && (
        <>
          {permission === 'denied' && <NotificationsOffNotice />}
          <PickerButton
            label="Default time"
            mode="time"
            onChange={(time) => onChange({ reminderTime: time })}
            value={reminderTime}
          />
          <FieldFrame
            hint={`Your lock screen would show: “${getReminderText(reminderStyle, EXAMPLE_TITLE)}”`}
            label="Reminder text"
          >
            <Segments
              label="Reminder text"
              labels={REMINDER_STYLE_LABELS}
              onChange={(style) => onChange({ reminderStyle: style })}
              value={reminderStyle}
            />
          </FieldFrame>
        </>
      )}
    </ContentCard>
  );
}
