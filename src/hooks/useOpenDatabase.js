import { use, useState } from 'react';

import { EXPORT_RETENTION_MS } from '../config/limits';
import { initializeDatabase } from '../db/initializeDatabase';
import { createReminderSync } from '../services/reminder.service';
import { logHandledError } from '../utils/logging';
import { AdaptersContext } from './useDependencies';

// A shared file stays for a day, because Android apps read it after the share sheet closes.
function removeExpiredExports(files) {
  try {
    files.removeCachedFiles(Date.now() - EXPORT_RETENTION_MS);
  } catch (error) {
    logHandledError(error);
  }
}

function createDependencies(adapters) {
  try {
    const database = adapters.openDatabase();
    initializeDatabase(database);
    const reminderSync = createReminderSync(database, adapters.reminderScheduler);
    return { dependencies: { ...adapters, database, reminderSync } };
  } catch (error) {
    logHandledError(error);
    return { error };
  }
}

/** Returns the app's `dependencies`, or the `error` that kept the database from opening. */
export function useOpenDatabase() {
  const adapters = use(AdaptersContext);
  const [result, setResult] = useState(() => {
    removeExpiredExports(adapters.files);
    return createDependencies(adapters);
  });
  return { ...result, retry: () => setResult(createDependencies(adapters)) };
}
