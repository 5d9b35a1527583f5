// A `date` is a local YYYY-MM-DD string, a `time` is a local HH:mm string and a `timestamp` is a
// UTC ISO string. All three compare correctly as strings.
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

function padNumber(number) {
  return number < 10 ? `0${number}` : number;
}

/** Returns local noon of `date`, which no daylight-saving change moves to another day. */
export function parseDate(date) {
  return new Date(Number(date.slice(0, 4)), date.slice(5, 7) - 1, Number(date.slice(8, 10)), 12);
}

/** Returns the local date of `instant`, a Date or a timestamp. */
export function toDateString(instant) {
  const value = new Date(instant);
  return `${value.getFullYear()}-${padNumber(value.getMonth() + 1)}-${padNumber(value.getDate())}`;
}

export function toTimeString(instant) {
  return lightFormat(instant, 'HH:mm');
}

export function toTimestamp(date, time = '00:00') {
  return parseISO(`${date}T${time}`).toISOString();
}

export function getToday() {
  return toDateString(new Date());
}

export function getCurrentTimestamp() {
  return new Date().toISOString();
}

export function shiftDate(date, dayCount) {
  return toDateString(addDays(parseDate(date), dayCount));
}

export function countDaysBetween(startDate, endDate) {
  // A date-only string parses as UTC, where every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function getEarlierDate(firstDate, secondDate) {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

/** Both ends of a `range` ({ startDate, endDate }) are inclusive. */
export function isDateInRange(date, range) {
  return range.startDate <= date && date <= range.endDate;
}

/** Returns the timestamps at which `range` starts and at which the day after it starts. */
export function toTimestampBounds({ startDate, endDate }) {
  return [toTimestamp(startDate), toTimestamp(shiftDate(endDate, 1))];
}

export function hasOverlap(firstRange, secondRange) {
  return firstRange.startDate <= secondRange.endDate && secondRange.startDate <= firstRange.endDate;
}
