import { shiftDate } from '../utils/dates';

const FALLBACK_SESSION_MINUTES = 30;

/** A service whose `endDate` is still ahead keeps running, even if it is already inactive. */
export function isServiceEnded(service, today) {
  if (!service.endDate) return !service.active;
  return service.active ? service.endDate < today : service.endDate <= today;
}

/** Lists each plan with its dates, oldest first. The last has no `priorPlanId`. */
export function listPlans({ service, priorPlans }) {
  return [...priorPlans, service].map((plan, index) => ({
    priorPlanId: plan === service ? null : plan.id,
    plannedMinutes: plan.plannedMinutes,
    period: service.period,
    defaultSessionMinutes: plan.defaultSessionMinutes,
    startDate: index === 0 ? service.startDate : shiftDate(priorPlans[index - 1].endDate, 1),
    endDate: plan.endDate,
  }));
}

export function getUsualSessionMinutes(service, latestSession) {
  return (
    service.defaultSessionMinutes ??
    latestSession?.minutes ??
    Math.min(service.plannedMinutes, FALLBACK_SESSION_MINUTES)
  );
}
