export const BACKUP_FORMAT = 'iep-binder-backup';
export const BACKUP_VERSION = 1;

export function serializeBackup(dataset, exportedAt) {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    schemaVersion: BACKUP_VERSION,
    exportedAt,
    ...dataset,
  });
}
