import { ALL_DATES } from '../config/limits';
import { getChild, upsertChildren } from '../db/children.repository';
import { listPastSchoolYears, upsertPastSchoolYears } from '../db/pastSchoolYears.repository';
import { listSchoolBreaks, upsertSchoolBreaks } from '../db/schoolBreaks.repository';
import { runRecordTransaction } from '../db/transactions';
import { childSchema, pastSchoolYearSchema, schoolBreakSchema } from '../domain/recordSchemas';
import { getRangeBetweenYears, getSchoolYear } from '../domain/schoolYears';
import { shiftDate } from '../utils/dates';
import { buildRecord, saveRecord } from './records.service';

export function saveSchoolBreak(dependencies, fields) {
  return saveRecord(dependencies, schoolBreakSchema, upsertSchoolBreaks, fields);
}

export function savePastSchoolYear(dependencies, fields) {
  return saveRecord(dependencies, pastSchoolYearSchema, upsertPastSchoolYears, fields);
}

/** Archives the current year and closes the days until `newYear`, so that they plan nothing. */
export function startSchoolYear(dependencies, child, newYear) {
  const { database } = dependencies;
  const { id: childId, school, grade, caseManager } = child;
  const oldYear = getSchoolYear(child);
  const summerRange = getRangeBetweenYears(oldYear, newYear);

  runRecordTransaction(database, () => {
    const pastYearFields = { childId, school, grade, caseManager, ...oldYear };
    upsertPastSchoolYears(database, [
      buildRecord(dependencies, pastSchoolYearSchema, pastYearFields),
    ]);
    if (summerRange) {
      const breakFields = { childId, name: 'Summer break', ...summerRange };
      upsertSchoolBreaks(database, [buildRecord(dependencies, schoolBreakSchema, breakFields)]);
    }
    const childFields = {
      ...child,
      ...newYear,
      schoolYearStart: newYear.startDate,
      schoolYearEnd: newYear.endDate,
    };
    upsertChildren(database, [buildRecord(dependencies, childSchema, childFields)]);
  });
}

export function getCalendar(database, childId) {
  const child = getChild(database, childId);
  if (!child) return null;
  const schoolBreaks = listSchoolBreaks(database, childId, ALL_DATES);
  // The summer break that leads into the current year is listed with it.
  const firstDate = shiftDate(child.schoolYearStart, -1);
  return {
    child,
    currentBreaks: schoolBreaks.filter(({ endDate }) => endDate >= firstDate),
    earlierBreaks: schoolBreaks.filter(({ endDate }) => endDate < firstDate).reverse(),
    pastSchoolYears: listPastSchoolYears(database, childId),
  };
}
