import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday } from '../utils/dates';

function subscribeToDateChange(listener) {
  let timer;
  function checkDate() {
    clearTimeout(timer);
    timer = setTimeout(checkDate, startOfTomorrow() - Date.now());
    listener();
  }
  checkDate();
  // Timers do not run in the background.
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the local date. It changes at midnight and on returning to the app. */
export function useToday() {
  return useSyncExternalStore(subscribeToDateChange, getToday);
}
