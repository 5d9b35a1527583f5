import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { getISODay } from 'date-fns/getISODay';

import { MAX_BATCH_DAYS } from '../config/limits';
import { countDaysBetween, parseDate, toDateString } from '../utils/dates';
import { isInBreak } from './plannedMinutes';

export const DEFAULT_OUTCOME = { status: 'delivered', missedReason: null };

/** Lists the dates on `weekdays` (ISO day numbers as strings) that are neither closed nor logged. */
export function listBatchDates({ startDate, endDate, weekdays }, schoolBreaks, sessions) {
  if (startDate > endDate || countDaysBetween(startDate, endDate) >= MAX_BATCH_DAYS) return [];
  const loggedDates = new Set(sessions.map((session) => session.date));
  return eachDayOfInterval({ start: parseDate(startDate), end: parseDate(endDate) })
    .filter((day) => weekdays.includes(String(getISODay(day))))
    .map((day) => toDateString(day))
    .filter((date) => !loggedDates.has(date) && !isInBreak(date, schoolBreaks));
}

/** Returns { date, status, missedReason } for each of `dates` that is not skipped. */
export function listBatchOutcomes(dates, outcomesByDate) {
  return dates
    .map((date) => ({ date, ...(outcomesByDate[date] ?? DEFAULT_OUTCOME) }))
    .filter((outcome) => outcome.status !== 'skipped');
}
