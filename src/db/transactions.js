import { getCurrentTimestamp } from '../utils/dates';
import { updateSettings } from './settings.repository';

const listeners = new Set();
let dataVersion = 0;

export function getDataVersion() {
  return dataVersion;
}

export function subscribeToDataVersion(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Runs the synchronous `task` atomically, then notifies subscribers. Calls must not be nested. */
export function runTransaction(database, task) {
  database.withTransactionSync(task);
  dataVersion += 1;
  listeners.forEach((listener) => listener());
}

/** A transaction that changes records, and therefore makes the last backup out of date. */
export function runRecordTransaction(database, task) {
  runTransaction(database, () => {
    task();
    updateSettings(database, { lastModifiedAt: getCurrentTimestamp() });
  });
}
