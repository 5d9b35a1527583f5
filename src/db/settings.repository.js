import { selectFirst } from './rows';

export function getSettings(database) {
  return selectFirst(
    database,
    `SELECT lock_enabled, reminders_enabled, reminder_time, reminder_style, disclaimer_accepted,
       active_child_id, last_backup_at, last_modified_at
     FROM settings`,
  );
}

export function updateSettings(database, changes) {
  const settings = { ...getSettings(database), ...changes };
  database.runSync(
    `UPDATE settings SET lock_enabled = ?, reminders_enabled = ?, reminder_time = ?,
       reminder_style = ?, disclaimer_accepted = ?, active_child_id = ?, last_backup_at = ?,
       last_modified_at = ?`,
    [
      settings.lockEnabled,
      settings.remindersEnabled,
      settings.reminderTime,
      settings.reminderStyle,
      settings.disclaimerAccepted,
      settings.activeChildId,
      settings.lastBackupAt,
      settings.lastModifiedAt,
    ],
  );
}

export function resetSettings(database) {
  database.execSync('DELETE FROM settings; INSERT INTO settings (id) VALUES (1)');
}
