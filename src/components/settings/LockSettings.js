import { useLock } from '../../hooks/useAppLock';
import { useLockCapability } from '../../hooks/useLockCapability';
import { TONES } from '../../theme/colors';
import { showErrorToast } from '../../utils/toast';
import { describeUnlockMethods } from '../lock/describeUnlockMethods';
import { IconBadge } from '../ui/Badges';
import { ContentCard } from '../ui/ContentCard';
import { SwitchRow } from '../ui/SwitchRow';

function describeLock(capability) {
  if (capability?.hasPasscode === false)
    return 'This phone has no passcode. Set one in system settings to use the lock.';
  return `Asks for your ${describeUnlockMethods(capability)} at launch and after a minute away.`;
}

export function LockSettings({ settings, onChange }) {
  const { authenticate } = useLock();
  const capability = useLockCapability();

  async function toggleLock(lockEnabled) {
    if (await authenticate(lockEnabled ? 'Turn on the lock' : 'Turn off the lock'))
      onChange({ lockEnabled });
    else showErrorToast('The lock wasn’t changed.');
  }

  return (
    <ContentCard>
      <SwitchRow
        description={describeLock(capability)}
        isDisabled={!capability?.hasPasscode}
        label="Lock Minutekeep"
        leading={<IconBadge icon="lock-closed" tone={TONES.brand} />}
        onChange={toggleLock}
        value={settings.lockEnabled}
      />
    </ContentCard>
  );
}
