import { MAX_BACKUP_MEGABYTES } from '../config/limits';
import { countRecords, deleteDataset, insertDataset, readDataset } from '../db/dataset.repository';
import { getSettings, updateSettings } from '../db/settings.repository';
import { runTransaction } from '../db/transactions';
import { serializeBackup } from '../domain/backup/backupFormat';
import { InvalidBackupError } from '../domain/backup/InvalidBackupError';
import { parseBackup } from '../domain/backup/parseBackup';
import { COLLECTIONS } from '../domain/collections';
import { sumBy } from '../utils/arrays';
import { getCurrentTimestamp } from '../utils/dates';
import { buildFileName } from './sharing.service';

const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export function createBackupFile({ database, files }) {
  const exportedAt = getCurrentTimestamp();
  const text = serializeBackup(readDataset(database), exportedAt);
  return {
    exportedAt,
    file: files.writeCachedFile(buildFileName('backup', 'json'), 'application/json', text),
  };
}

/** Validates a picked file and removes its cached copy. Throws InvalidBackupError. */
export async function readBackup(pickedFile) {
  try {
    if (pickedFile.size > MAX_BACKUP_BYTES) {
      throw new InvalidBackupError(`It is larger than ${MAX_BACKUP_MEGABYTES} MB.`);
    }
    return parseBackup(await pickedFile.readBytes());
  } finally {
    pickedFile.removeCopy();
  }
}

/** `newerCount` is the number of records here that were added or changed after the backup. */
export function compareBackup(database, { dataset, exportedAt }) {
  const counts = countRecords(database, exportedAt);
  return {
    rows: COLLECTIONS.map(({ key, plural }) => ({
      label: plural,
      backupCount: dataset[key].length,
      deviceCount: counts[key].totalCount,
    })),
    newerCount: sumBy(Object.values(counts), ({ newerCount }) => newerCount),
  };
}

export function restoreBackup({ database, reminderSync }, { dataset }) {
  runTransaction(database, () => {
    const { activeChildId } = getSettings(database);
    const activeChild =
      dataset.children.find(({ id }) => id === activeChildId) ?? dataset.children[0];
    deleteDataset(database);
    insertDataset(database, dataset);
    // The records now equal a backup, so none of them is an unsaved change.
    updateSettings(database, { activeChildId: activeChild?.id ?? null, lastModifiedAt: null });
  });
  reminderSync.resetReminders();
}
