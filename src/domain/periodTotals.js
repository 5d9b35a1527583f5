// A service `history` is { service, priorPlans, schoolBreaks, sessions }.
import { sumBy } from '../utils/arrays';
import { isDateInRange } from '../utils/dates';
import { getPeriod, listPeriods } from './periods';
import { getPeriodPlan } from './plannedMinutes';

function compareDates(first, second) {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}

export function sumMinutes(sessions, status) {
  return sumBy(sessions, (session) => (session.status === status ? session.minutes : 0));
}

export function getPercentage(deliveredMinutes, plannedMinutes) {
  return plannedMinutes > 0 ? Math.floor((deliveredMinutes * 100) / plannedMinutes) : null;
}

/** Returns the totals of the week or month that contains `date`. */
export function getPeriodTotals(history, periodType, date) {
  const period = getPeriod(periodType, date);
  const sessions = history.sessions.filter((session) => isDateInRange(session.date, period));
  const { plannedMinutes, isClosed } = getPeriodPlan(history, periodType, period);
  const makeupMinutes = sumMinutes(sessions, 'makeup');
  const deliveredMinutes = sumMinutes(sessions, 'delivered') + makeupMinutes;
  return {
    startDate: period.startDate,
    endDate: period.endDate,
    sessions,
    plannedMinutes,
    deliveredMinutes,
    missedMinutes: sumMinutes(sessions, 'missed'),
    makeupMinutes,
    percentage: getPercentage(deliveredMinutes, plannedMinutes),
    isClosed,
    isEstimate: periodType !== history.service.period,
  };
}

/** Returns the totals of each period that `range` touches, oldest first. */
export function listPeriodTotals(history, periodType, range) {
  // Giving each period only its own sessions keeps the work linear over many years.
  const sessions = [...history.sessions].reverse().sort(compareDates);
  let endIndex = 0;
  return listPeriods(periodType, range).map(({ startDate, endDate }) => {
    const startIndex = endIndex;
    while (endIndex < sessions.length && sessions[endIndex].date <= endDate) endIndex += 1;
    return getPeriodTotals(
      { ...history, sessions: sessions.slice(startIndex, endIndex) },
      periodType,
      startDate,
    );
  });
}
