import { createContext, use, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { getSettings } from '../db/settings.repository';
import { hasLockTimeoutElapsed } from '../domain/lockTimeout';
import { createAuthenticator } from '../services/lock.service';
import { saveSettings } from '../services/settings.service';
import { attemptWrite } from '../utils/attemptWrite';
import { logHandledError } from '../utils/logging';
import { useDependencies } from './useDependencies';
import { useQuery } from './useQuery';

export const LockContext = createContext(null);

/** Returns the result of useAppLock. A successful `authenticate(promptMessage)` unlocks. */
export function useLock() {
  return use(LockContext);
}

function readClocks() {
  return { wallTime: Date.now(), monotonicTime: performance.now() };
}

/** Owns the lock state. The root layout calls it once and provides the result as LockContext. */
export function useAppLock() {
  const dependencies = useDependencies();
  const { authentication, screenCapture } = dependencies;
  const { lockEnabled } = useQuery(getSettings);
  const [isAuthenticated, setIsAuthenticated] = useState(!lockEnabled);
  const [requestAuthentication] = useState(() => createAuthenticator(authentication));
  const backgroundClocksRef = useRef(null);

  useEffect(() => {
    screenCapture.setProtected(lockEnabled).catch(logHandledError);
  }, [lockEnabled, screenCapture]);

  useEffect(() => {
    // Only `background` starts the timeout: the authentication prompt itself makes iOS `inactive`.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') backgroundClocksRef.current ??= readClocks();
      if (state !== 'active' || !backgroundClocksRef.current) return;
      if (hasLockTimeoutElapsed(backgroundClocksRef.current, readClocks()))
        setIsAuthenticated(false);
      backgroundClocksRef.current = null;
    });
    return () => subscription.remove();
  }, []);

  const authenticate = useCallback(
    async (promptMessage) => {
      const isSuccess = await requestAuthentication(promptMessage);
      if (isSuccess) {
        // Android's passcode prompt backgrounds the app, and that time must not lock it again.
        backgroundClocksRef.current = null;
        setIsAuthenticated(true);
      }
      return isSuccess;
    },
    [requestAuthentication],
  );

  // Opens even if the setting cannot be written, so that a full disk never shuts the parent out.
  const continueWithoutPasscode = useCallback(() => {
    attemptWrite(() => saveSettings(dependencies, { lockEnabled: false }));
    setIsAuthenticated(true);
  }, [dependencies]);

  const isLocked = lockEnabled && !isAuthenticated;
  return useMemo(
    () => ({ isLocked, authenticate, continueWithoutPasscode }),
    [isLocked, authenticate, continueWithoutPasscode],
  );
}
