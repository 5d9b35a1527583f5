import { addYears } from 'date-fns/addYears';

import { getLaterDate, parseDate, shiftDate, toDateString } from '../utils/dates';
import { joinParts } from '../utils/text';

export function getSchoolYear(child) {
  return { startDate: child.schoolYearStart, endDate: child.schoolYearEnd };
}

/** Suggests a typical US school year. From July onward it is the one that starts this year. */
export function suggestSchoolYear(today) {
  const startYear = Number(today.slice(0, 4)) - (today.slice(5) < '07-01' ? 1 : 0);
  return { startDate: `${startYear}-08-25`, endDate: `${startYear + 1}-06-10` };
}

export function suggestNextSchoolYear(child) {
  const startDate = toDateString(addYears(parseDate(child.schoolYearStart), 1));
  return {
    startDate: getLaterDate(startDate, shiftDate(child.schoolYearEnd, 1)),
    endDate: toDateString(addYears(parseDate(child.schoolYearEnd), 1)),
  };
}

/** Returns the days between two school years, or null if they are adjacent. */
export function getRangeBetweenYears(earlierYear, laterYear) {
  const range = {
    startDate: shiftDate(earlierYear.endDate, 1),
    endDate: shiftDate(laterYear.startDate, -1),
  };
  return range.startDate <= range.endDate ? range : null;
}

/** "Grade 3 · Alder Creek Elementary". A grade such as "Pre-K" gets no prefix. */
export function describeSchool({ grade, school }) {
  return joinParts(/^(\d+|k)$/i.test(grade) ? `Grade ${grade}` : grade, school);
}
