// Reads what the minute rules need for a bounded range of dates.
import { getChild } from '../db/children.repository';
import { listPastSchoolYears } from '../db/pastSchoolYears.repository';
import { listPriorPlans } from '../db/priorPlans.repository';
import { listSchoolBreaks } from '../db/schoolBreaks.repository';
import { getService, listServices, listServicesInRange } from '../db/services.repository';
import { countSessions, getSessionStatistics, listSessions } from '../db/sessions.repository';
import { expandRange, getPeriod } from '../domain/periods';
import { getPeriodTotals, listPeriodTotals } from '../domain/periodTotals';
import { findPlan } from '../domain/plannedMinutes';
import { getRangeTotals } from '../domain/rangeTotals';
import { isServiceEnded } from '../domain/servicePlans';
import { isDateInRange } from '../utils/dates';

/** Reads the history for the whole periods that `range` touches. */
function readHistory(database, service, periodType, range) {
  const periodRange = expandRange(periodType, range);
  return {
    service,
    priorPlans: listPriorPlans(database, service.id),
    // Whether a month's first and last weeks are closed depends on days outside the month.
    schoolBreaks: listSchoolBreaks(database, service.childId, expandRange('week', periodRange)),
    sessions: listSessions(database, service.id, periodRange),
  };
}

/** Returns the service's history over `range`, with its `balance`. */
export function readBalance(database, child, service, range, today) {
  const history = {
    ...readHistory(database, service, service.period, range),
    schoolYearEnd: child.schoolYearEnd,
    sessionStatistics: getSessionStatistics(database, service.id, today),
  };
  return { ...history, balance: getRangeTotals(history, range, today) };
}

export function listBalances(database, child, range, today) {
  return listServicesInRange(database, child.id, range).map((service) =>
    readBalance(database, child, service, range, today),
  );
}

export function readPeriodTotals(database, service, periodType, range) {
  return listPeriodTotals(readHistory(database, service, periodType, range), periodType, range);
}

/** Returns the totals of the period that contains `date`, and the plan that applies in it. */
function readPeriodEntry(database, service, periodType, date) {
  const period = getPeriod(periodType, date);
  const history = readHistory(database, service, periodType, period);

  return {
    service,
    plan: findPlan(history, date),
    totals: getPeriodTotals(history, periodType, date),
  };
}

export function listCurrentServiceTotals(database, childId, periodType, date, today) {
  return listServices(database, childId)
    .filter((service) => !isServiceEnded(service, today))
    .map((service) => readPeriodEntry(database, service, periodType, date));
}

/** An ended service has `totals` only for a period in which it ran or has a session. */
export function getServicesOverview(database, childId, periodType, date, today) {
  const periodServices = listServicesInRange(database, childId, getPeriod(periodType, date));
  const periodServiceIds = new Set(periodServices.map((service) => service.id));
  const endedServices = listServices(database, childId).filter((service) =>
    isServiceEnded(service, today),
  );
  return {
    currentEntries: listCurrentServiceTotals(database, childId, periodType, date, today),
    endedEntries: endedServices
      .reverse()
      .map((service) =>
        periodServiceIds.has(service.id)
          ? readPeriodEntry(database, service, periodType, date)
          : { service, plan: service, totals: null },
      ),
  };
}

/** Returns the service, its plans and its child's school years, or null if it does not exist. */
export function getServiceContext(database, serviceId) {
  const service = getService(database, serviceId);
  if (!service) return null;
  return {
    service,
    child: getChild(database, service.childId),
    priorPlans: listPriorPlans(database, serviceId),
    sessionCount: countSessions(database, serviceId),
    pastSchoolYears: listPastSchoolYears(database, service.childId),
  };
}

/** Returns the past school year in which the service ended, if there is one. */
export function findFinalSchoolYear({ service, pastSchoolYears }) {
  return pastSchoolYears.find((year) => service.endDate && isDateInRange(service.endDate, year));
}
