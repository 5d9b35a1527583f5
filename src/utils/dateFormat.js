// Dates are composed from their parts: a PDF formats thousands, and date-fns's `format` parses its
// pattern on each call.
import { lightFormat } from 'date-fns/lightFormat';

import { countDaysBetween, parseDate, toDateString, toTimestamp } from './dates';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const RELATIVE_DAY_LABELS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function getYear(date) {
  return date.slice(0, 4);
}

function getMonthName(date) {
  return MONTH_NAMES[date.slice(5, 7) - 1];
}

function isSameYear(firstDate, secondDate) {
  return getYear(firstDate) === getYear(secondDate);
}

/** "Nov" */
export function formatShortMonth(date) {
  return getMonthName(date).slice(0, 3);
}

/** "3" */
export function formatDayOfMonth(date) {
  return String(Number(date.slice(8)));
}

/** "Tuesday" */
export function formatWeekday(date) {
  return WEEKDAY_NAMES[parseDate(date).getDay()];
}

/** "Nov 3" */
export function formatMonthDay(date) {
  return `${formatShortMonth(date)} ${formatDayOfMonth(date)}`;
}

/** "November 2026" */
export function formatMonthYear(date) {
  return `${getMonthName(date)} ${getYear(date)}`;
}

/** "Tue, Nov 3" */
export function formatWeekdayDate(date) {
  return `${formatWeekday(date).slice(0, 3)}, ${formatMonthDay(date)}`;
}

/** "Nov 3, 2026" */
export function formatMediumDate(date) {
  return `${formatMonthDay(date)}, ${getYear(date)}`;
}

/** "Tue, Nov 3, 2026" */
export function formatFullDate(date) {
  return `${formatWeekdayDate(date)}, ${getYear(date)}`;
}

/** "Jan 8" in the year of `today`, otherwise "Nov 3, 2026". */
export function formatShortDate(date, today) {
  return isSameYear(date, today) ? formatMonthDay(date) : formatMediumDate(date);
}

/** "Yesterday", "Today", "Tomorrow" or undefined. */
export function getRelativeDayLabel(date, today) {
  return RELATIVE_DAY_LABELS[countDaysBetween(today, date)];
}

/** "Today", "Tue, Jan 19" or "Nov 3, 2026". */
export function formatRelativeDate(date, today) {
  return (
    getRelativeDayLabel(date, today) ??
    (isSameYear(date, today) ? formatWeekdayDate(date) : formatMediumDate(date))
  );
}

/** "Jan 11 – 17" or "Nov 9, 2026 – Jan 17, 2027". The year of `today`, if given, is omitted. */
export function formatRange({ startDate, endDate }, today) {
  if (!isSameYear(startDate, endDate))
    return `${formatMediumDate(startDate)} – ${formatMediumDate(endDate)}`;

  const yearSuffix = today && isSameYear(endDate, today) ? '' : `, ${getYear(endDate)}`;
  if (startDate === endDate) return `${formatMonthDay(startDate)}${yearSuffix}`;
  const isSameMonth = getMonthName(startDate) === getMonthName(endDate);
  const endLabel = isSameMonth ? formatDayOfMonth(endDate) : formatMonthDay(endDate);
  return `${formatMonthDay(startDate)} – ${endLabel}${yearSuffix}`;
}

/** "Jan 11 – 17" for a week, "January 2027" for a month. */
export function formatPeriod(periodType, period, today) {
  return periodType === 'week' ? formatRange(period, today) : formatMonthYear(period.startDate);
}

/** "2026–27" */
export function formatSchoolYear({ startDate, endDate }) {
  return isSameYear(startDate, endDate)
    ? getYear(startDate)
    : `${getYear(startDate)}–${getYear(endDate).slice(2)}`;
}

/** "3:15 PM" */
export function formatTimestampTime(timestamp) {
  return lightFormat(timestamp, 'h:mm a');
}

export function formatTimeOfDay(time) {
  // Any date without a daylight-saving change serves.
  return formatTimestampTime(toTimestamp('2000-01-01', time));
}

/** "Tue, Nov 3, 2026 · 2:30 PM" */
export function formatTimestamp(timestamp) {
  return `${formatFullDate(toDateString(timestamp))} · ${formatTimestampTime(timestamp)}`;
}
