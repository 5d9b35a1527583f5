// A period is a Monday-to-Sunday week or a calendar month, as { startDate, endDate }.
import { addDays } from 'date-fns/addDays';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import { parseDate, shiftDate, toDateString } from '../utils/dates';

const BOUNDARY_FUNCTIONS = {
  week: { getStart: startOfISOWeek, getEnd: endOfISOWeek },
  month: { getStart: startOfMonth, getEnd: endOfMonth },
};
const SCHOOL_DAY_OFFSETS = [0, 1, 2, 3, 4];

export function getPeriodStart(periodType, date) {
  return toDateString(BOUNDARY_FUNCTIONS[periodType].getStart(parseDate(date)));
}

export function getPeriodEnd(periodType, date) {
  return toDateString(BOUNDARY_FUNCTIONS[periodType].getEnd(parseDate(date)));
}

export function getPeriod(periodType, date) {
  return { startDate: getPeriodStart(periodType, date), endDate: getPeriodEnd(periodType, date) };
}

/** Widens `range` to whole periods. */
export function expandRange(periodType, range) {
  return {
    startDate: getPeriodStart(periodType, range.startDate),
    endDate: getPeriodEnd(periodType, range.endDate),
  };
}

/** Lists every period that `range` touches, oldest first. */
export function listPeriods(periodType, range) {
  const periods = [];
  let startDate = getPeriodStart(periodType, range.startDate);
  while (startDate <= range.endDate) {
    const endDate = getPeriodEnd(periodType, startDate);
    periods.push({ startDate, endDate });
    startDate = shiftDate(endDate, 1);
  }
  return periods;
}

/** Lists Monday to Friday of `week`. */
export function listSchoolDays(week) {
  const monday = parseDate(week.startDate);
  return SCHOOL_DAY_OFFSETS.map((offset) => toDateString(addDays(monday, offset)));
}
