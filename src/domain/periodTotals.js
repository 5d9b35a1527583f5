// A service `history` is { service, priorPlans, schoolBreaks, sessions }.
import { groupBy, sumBy } from '../utils/arrays';
import { isDateInRange } from '../utils/dates';
import { getPeriod, getPeriodStart, listPeriods } from './periods';
import { getPeriodPlan } from './plannedMinutes';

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
  const sessionsByPeriod = groupBy(history.sessions, ({ date }) =>
    getPeriodStart(periodType, date),
  );
  return listPeriods(periodType, range).map(({ startDate }) => {
    const sessions = sessionsByPeriod.get(startDate) ?? [];
    return getPeriodTotals({ ...history, sessions }, periodType, startDate);
  });
}
