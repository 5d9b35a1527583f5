import { sumBy } from '../utils/arrays';
import { hasOverlap, isDateInRange } from '../utils/dates';
import { listPeriods, listSchoolDays } from './periods';

const PERIODS_PER_YEAR = { week: 52, month: 12 };

/** Converts `minutes / divisor` between period types with one division, rounding half up. */
function convertMinutes(minutes, sourcePeriodType, targetPeriodType, divisor = 1) {
  const numerator = minutes * PERIODS_PER_YEAR[sourcePeriodType];
  return Math.round(numerator / (divisor * PERIODS_PER_YEAR[targetPeriodType]));
}

/** Returns the plan that applies on `date`, ignoring the service's dates. `priorPlans` are oldest first. */
export function findPlan({ service, priorPlans }, date) {
  const priorPlan = priorPlans.find((plan) => plan.endDate >= date);
  return priorPlan ? { plannedMinutes: priorPlan.plannedMinutes, period: service.period } : service;
}

/** Returns the minutes per service period that apply on `date`, or 0 outside the service's dates. */
function getPlanOnDate(history, date) {
  const { service } = history;
  if (service.startDate && date < service.startDate) return 0;
  if (service.endDate && date > service.endDate) return 0;
  return findPlan(history, date).plannedMinutes;
}

export function isInBreak(date, schoolBreaks) {
  return schoolBreaks.some((schoolBreak) => isDateInRange(date, schoolBreak));
}

function getWeekPlan(history, week) {
  const schoolBreaks = history.schoolBreaks.filter((schoolBreak) => hasOverlap(schoolBreak, week));
  const openDays = listSchoolDays(week).filter((date) => !isInBreak(date, schoolBreaks));
  const minutes = openDays.map((date) => getPlanOnDate(history, date)).find((plan) => plan > 0);
  return {
    plannedMinutes: convertMinutes(minutes ?? 0, history.service.period, 'week'),
    isClosed: openDays.length === 0,
  };
}

function getMonthPlan(history, month) {
  const weeks = listPeriods('week', month).map(listSchoolDays);
  const openWeeks = weeks.filter((dates) =>
    dates.some((date) => !isInBreak(date, history.schoolBreaks)),
  );
  const dayCount = weeks.flat().filter((date) => isDateInRange(date, month)).length;
  const openDays = openWeeks.flat().filter((date) => isDateInRange(date, month));
  const planSum = sumBy(openDays, (date) => getPlanOnDate(history, date));
  return {
    plannedMinutes: convertMinutes(planSum, history.service.period, 'month', dayCount),
    isClosed: openDays.length === 0,
  };
}

/** Returns `plannedMinutes` for one period, and `isClosed` if breaks cover all of it. */
export function getPeriodPlan(history, periodType, period) {
  return periodType === 'week' ? getWeekPlan(history, period) : getMonthPlan(history, period);
}
