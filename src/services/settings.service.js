import { deleteDataset, vacuumDatabase } from '../db/dataset.repository';
import { resetSettings, updateSettings } from '../db/settings.repository';
import { runTransaction } from '../db/transactions';

export function saveSettings({ database }, changes) {
  runTransaction(database, () => updateSettings(database, changes));
}

/** Returns the app to a fresh install. Cached files go first, so a failure leaves the records. */
export function deleteAllData({ database, files, reminderSync }) {
  files.removeCachedFiles();
  runTransaction(database, () => {
    deleteDataset(database);
    resetSettings(database);
  });
  reminderSync.resetReminders();
  vacuumDatabase(database);
}
