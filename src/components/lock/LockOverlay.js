import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useLock } from '../../hooks/useAppLock';
import { useBackBlock } from '../../hooks/useBackBlock';
import { useLockCapability } from '../../hooks/useLockCapability';
import { PALETTE } from '../../theme/colors';
import { ScreenFrame } from '../layout/ScreenFrame';
import { AppButton } from '../ui/AppButton';
import { AppLogo } from '../ui/AppLogo';
import { CenteredMessage } from '../ui/CenteredMessage';
import { describeUnlockMethods } from './describeUnlockMethods';

const PROMPT_MESSAGE = 'Unlock Minutekeep';

function UnlockPrompt({ capability }) {
  const { authenticate } = useLock();
  const methods = describeUnlockMethods(capability);
  return (
    <ScreenFrame
      footer={<AppButton label="Try again" onPress={() => authenticate(PROMPT_MESSAGE)} />}
    >
      <CenteredMessage
        message={`Use your ${methods} to open your records.`}
        picture={<AppLogo />}
        title="Minutekeep is locked"
      />
    </ScreenFrame>
  );
}

// Removing the passcode requires the passcode, so its absence implies the phone's owner.
function MissingPasscodeNotice() {
  const { continueWithoutPasscode } = useLock();
  return (
    <ScreenFrame
      footer={<AppButton label="Continue with the lock off" onPress={continueWithoutPasscode} />}
    >
      <CenteredMessage
        message="The lock uses your phone’s passcode, which has been removed. Set a passcode, then turn the lock on again in Settings."
        picture={<AppLogo />}
        title="This phone has no passcode"
      />
    </ScreenFrame>
  );
}

/** Is mounted once per lock, so it prompts once per lock. */
export function LockOverlay() {
  const { authenticate } = useLock();
  const capability = useLockCapability();
  useBackBlock();

  useEffect(() => {
    Keyboard.dismiss();
    authenticate(PROMPT_MESSAGE);
  }, [authenticate]);

  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.overlay]} testID="lock-overlay">
      {capability?.hasPasscode === false ? (
        <MissingPasscodeNotice />
      ) : (
        <UnlockPrompt capability={capability} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { backgroundColor: PALETTE.page } });
