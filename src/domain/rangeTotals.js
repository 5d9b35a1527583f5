import { MISSED_REASON_LABELS } from '../config/labels';
import { MIN_DATE } from '../config/limits';
import { sumBy } from '../utils/arrays';
import { getEarlierDate, getLaterDate, isDateInRange } from '../utils/dates';
import { expandRange, getPeriodEnd, getPeriodStart } from './periods';
import { getPercentage, listPeriodTotals, sumMinutes } from './periodTotals';

function getOutstandingMinutes({ missedMinutes, makeupMinutes }) {
  return Math.max(0, missedMinutes - makeupMinutes);
}

/** Returns the service's dates, inferring those that it lacks, or null if nothing marks a start. */
function inferServiceRange({ service, schoolYearEnd, sessionStatistics }) {
  const { firstDate, lastRegularDate } = sessionStatistics;
  const startDate = service.startDate ?? (firstDate && getPeriodStart('week', firstDate));
  if (!startDate) return null;
  const inferredEndDate = service.active
    ? getPeriodEnd('week', schoolYearEnd)
    : (lastRegularDate ?? MIN_DATE);
  return { startDate, endDate: service.endDate ?? inferredEndDate };
}

/** Returns the whole periods of `range` with a plan or a session, through `today`, or null. */
function getCountedRange({ service, sessionStatistics }, serviceRange, range, today) {
  const firstDate = getEarlierDate(
    serviceRange.startDate,
    sessionStatistics.firstDate ?? serviceRange.startDate,
  );
  const lastDate = getLaterDate(serviceRange.endDate, sessionStatistics.lastDate ?? MIN_DATE);
  const { startDate, endDate } = expandRange(service.period, {
    startDate: getLaterDate(range.startDate, firstDate),
    endDate: getEarlierDate(range.endDate, lastDate),
  });
  const countedRange = { startDate, endDate: getEarlierDate(endDate, today) };
  return countedRange.startDate <= countedRange.endDate ? countedRange : null;
}

function getLoggedMinutes({ deliveredMinutes, makeupMinutes, missedMinutes }) {
  return deliveredMinutes - makeupMinutes + missedMinutes;
}

function limitCurrentPlan(totals, today) {
  if (!isDateInRange(today, totals)) return totals;
  return { ...totals, plannedMinutes: Math.min(totals.plannedMinutes, getLoggedMinutes(totals)) };
}

function listMissedMinutesByReason(sessions) {
  return [...Object.keys(MISSED_REASON_LABELS), null]
    .map((reason) => ({
      reason,
      minutes: sumMinutes(
        sessions.filter((session) => session.missedReason === reason),
        'missed',
      ),
    }))
    .filter(({ minutes }) => minutes > 0);
}

/**
 * Returns the balance over `range` with the dates that it counted, or null if there are none.
 * `history` also holds `schoolYearEnd` and `sessionStatistics`, which describes every session
 * through `today`, so that `history.sessions` need cover only the periods that `range` touches.
 */
export function getRangeTotals(history, range, today) {
  const serviceRange = inferServiceRange(history);
  const countedRange = serviceRange && getCountedRange(history, serviceRange, range, today);
  if (!countedRange) return null;

  const service = { ...history.service, ...serviceRange };
  const sessions = history.sessions.filter(({ date }) => isDateInRange(date, countedRange));
  const fullPeriods = listPeriodTotals(
    { ...history, service, sessions },
    service.period,
    countedRange,
  );
  const periods = fullPeriods.map((totals) => limitCurrentPlan(totals, today));
  const plannedPeriods = periods.filter((totals) => totals.plannedMinutes > 0);

  const plannedMinutes = sumBy(periods, (totals) => totals.plannedMinutes);
  const deliveredMinutes = sumBy(periods, (totals) => totals.deliveredMinutes);
  const missedMinutes = sumBy(periods, (totals) => totals.missedMinutes);
  const makeupMinutes = sumBy(periods, (totals) => totals.makeupMinutes);
  return {
    ...countedRange,
    periods,
    plannedMinutes,
    deliveredMinutes,
    missedMinutes,
    makeupMinutes,
    percentage: getPercentage(deliveredMinutes, plannedMinutes),
    outstandingMinutes: getOutstandingMinutes({ missedMinutes, makeupMinutes }),
    allDatesOutstandingMinutes: getOutstandingMinutes(history.sessionStatistics),
    unaccountedMinutes: Math.max(0, plannedMinutes - sumBy(plannedPeriods, getLoggedMinutes)),
    missedMinutesByReason: listMissedMinutesByReason(sessions),
    isCurrentPlanLimited: periods.at(-1).plannedMinutes < fullPeriods.at(-1).plannedMinutes,
    inferredStartDate: history.service.startDate ? null : serviceRange.startDate,
  };
}
