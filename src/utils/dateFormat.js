import { format } from 'date-fns/format';

import { countDaysBetween, parseDate, toDateString, toTimestamp } from './dates';

const RELATIVE_DAY_LABELS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function isSameYear(firstDate, secondDate) {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

/** Formats `date` with a date-fns `pattern`. */
export function formatDateAs(date, pattern) {
  return format(parseDate(date), pattern);
}

/** "Nov 3, 2026" */
export function formatDate(date) {
  return formatDateAs(date, 'MMM d, yyyy');
}

/** "Tue, Nov 3, 2026" */
export function formatFullDate(date) {
  return formatDateAs(date, 'EEE, MMM d, yyyy');
}

/** "Jan 8" in the year of `today`, otherwise "Nov 3, 2026". */
export function formatShortDate(date, today) {
  return isSameYear(date, today) ? formatDateAs(date, 'MMM d') : formatDate(date);
}

/** "Yesterday", "Today", "Tomorrow" or undefined. */
export function getRelativeDayLabel(date, today) {
  return RELATIVE_DAY_LABELS[countDaysBetween(today, date)];
}

/** "Today", "Tue, Jan 19" or "Nov 3, 2026". */
export function formatRelativeDate(date, today) {
  const absoluteLabel = isSameYear(date, today)
    ? formatDateAs(date, 'EEE, MMM d')
    : formatDate(date);
  return getRelativeDayLabel(date, today) ?? absoluteLabel;
}

/** "Jan 11 – 17" or "Nov 9, 2026 – Jan 17, 2027". The year is omitted when it is that of `today`. */
export function formatRange({ startDate, endDate }, today) {
  const hasYear = !today || !isSameYear(endDate, today);
  const yearSuffix = hasYear ? `, ${endDate.slice(0, 4)}` : '';
  if (!isSameYear(startDate, endDate)) return `${formatDate(startDate)} – ${formatDate(endDate)}`;

  const startLabel = formatDateAs(startDate, 'MMM d');
  if (startDate === endDate) return `${startLabel}${yearSuffix}`;
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return `${startLabel} – ${formatDateAs(endDate, isSameMonth ? 'd' : 'MMM d')}${yearSuffix}`;
}

/** "Jan 11 – 17" for a week, "January 2027" for a month. */
export function formatPeriod(periodType, period, today) {
  return periodType === 'week'
    ? formatRange(period, today)
    : formatDateAs(period.startDate, 'MMMM yyyy');
}

/** "2026–27" */
export function formatSchoolYear({ startDate, endDate }) {
  const startYear = startDate.slice(0, 4);
  return isSameYear(startDate, endDate) ? startYear : `${startYear}–${endDate.slice(2, 4)}`;
}

/** "3:15 PM" */
export function formatTimestampTime(timestamp) {
  return format(timestamp, 'h:mm a');
}

export function formatTime(time) {
  // Any date without a daylight-saving change serves.
  return formatTimestampTime(toTimestamp('2000-01-01', time));
}

/** "Tue, Nov 3, 2026 · 2:30 PM" */
export function formatTimestamp(timestamp) {
  return `${formatFullDate(toDateString(timestamp))} · ${formatTimestampTime(timestamp)}`;
}
