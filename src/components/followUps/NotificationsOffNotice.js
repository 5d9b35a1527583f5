import { useDependencies } from '../../hooks/useDependencies';
import { TONES } from '../../theme/colors';
import { logHandledError } from '../../utils/logging';
import { InlineNotice } from '../ui/InlineNotice';

export function NotificationsOffNotice() {
  const { reminderScheduler } = useDependencies();
  return (
    <InlineNotice
      actionLabel="Open system settings"
      icon="notifications-off"
      message="Notifications are off in system settings"
      onAction={() => reminderScheduler.openSystemSettings().catch(logHandledError)}
      tone={TONES.followUps}
    />
  );
}
