import { useCallback, useState } from 'react';

import { logHandledError } from '../utils/logging';
import { useDependencies } from './useDependencies';
import { useForegroundEffect } from './useForegroundEffect';

/** `permission` is null while the device has not answered, and is read again on each foreground. */
export function useNotificationPermission() {
  const { reminderScheduler, reminderSync } = useDependencies();
  const [permission, setPermission] = useState(null);

  useForegroundEffect(
    useCallback(
      () => reminderScheduler.getPermission().then(setPermission, logHandledError),
      [reminderScheduler],
    ),
  );

  async function requestPermission() {
    setPermission(null);
    await reminderScheduler.requestPermission().then(setPermission, logHandledError);
    reminderSync.syncReminders();
  }

  return { permission, requestPermission };
}
