import { useCallback, useState } from 'react';

import { readLockCapability } from '../services/lock.service';
import { useDependencies } from './useDependencies';
import { useForegroundEffect } from './useForegroundEffect';

/** Returns { hasPasscode, hasBiometrics }, or null until the device has answered. */
export function useLockCapability() {
  const { authentication } = useDependencies();
  const [capability, setCapability] = useState(null);
  useForegroundEffect(
    useCallback(() => readLockCapability(authentication).then(setCapability), [authentication]),
  );
  return capability;
}
