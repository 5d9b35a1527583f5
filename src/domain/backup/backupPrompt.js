import { BACKUP_PROMPT_DAYS } from '../../config/limits';
import { countDaysBetween, toDateString } from '../../utils/dates';

/** Before the first backup, days are counted from `firstRecordAt`. */
export function isBackupDue({ lastBackupAt, lastModifiedAt }, firstRecordAt, today) {
  const hasUnsavedChanges = lastModifiedAt !== null && lastModifiedAt > (lastBackupAt ?? '');
  const dayCount = countDaysBetween(toDateString(lastBackupAt ?? firstRecordAt), today);
  return hasUnsavedChanges && dayCount >= BACKUP_PROMPT_DAYS;
}
