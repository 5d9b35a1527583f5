import { useRef, useState } from 'react';

import { waitForPaint } from '../utils/async';

/**
 * `runBusy(message, task)` paints `busyMessage`, then runs `task`. While a task runs, other calls
 * resolve undefined. System sheets stay outside tasks, so one that hangs never blocks the screen.
 */
export function useBusyTask() {
  const [busyMessage, setBusyMessage] = useState(null);
  const isRunningRef = useRef(false);

  async function runBusy(message, task) {
    if (isRunningRef.current) return undefined;
    isRunningRef.current = true;
    setBusyMessage(message);
    try {
      await waitForPaint();
      return await task();
    } finally {
      isRunningRef.current = false;
      setBusyMessage(null);
    }
  }

  return { busyMessage, runBusy };
}
