export const MIN_DATE = '1990-01-01';
export const MAX_DATE = '2100-12-31';
export const ALL_DATES = { startDate: MIN_DATE, endDate: MAX_DATE };

export const MAX_CHILD_NAME_LENGTH = 60;
export const MAX_LINE_LENGTH = 200;
export const MAX_TEXT_LENGTH = 20_000;

export const MAX_SESSION_MINUTES = 600;
export const MAX_PLANNED_MINUTES = 10_000;
export const MAX_MEASURED_VALUE = 1_000_000;
export const MAX_BATCH_DAYS = 366;

export const MIN_SEARCH_LENGTH = 2;
export const PAGE_SIZE = 30;

export const MAX_BACKUP_MEGABYTES = 50;
export const BACKUP_PROMPT_DAYS = 30;
export const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;
export const PRINT_TIMEOUT_MS = 60_000;
export const LOCK_TIMEOUT_MS = 60_000;

// iOS keeps at most 64 pending notifications.
export const MAX_SCHEDULED_REMINDERS = 60;
