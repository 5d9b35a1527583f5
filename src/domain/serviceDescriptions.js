// Wording shared by the screens and the printed documents.
import { MISSED_REASON_LABELS } from '../config/labels';
import { formatMediumDate, formatRange } from '../utils/dateFormat';
import { formatMinutes, formatDecimal } from '../utils/text';

/** "2 × 30 min a week" if the usual length divides the plan, otherwise "60 min a week". */
export function describePlan({ plannedMinutes, period, defaultSessionMinutes }) {
  const sessionCount = plannedMinutes / defaultSessionMinutes;
  if (!Number.isInteger(sessionCount)) return `${formatMinutes(plannedMinutes)} a ${period}`;
  return `${sessionCount} × ${formatMinutes(defaultSessionMinutes)} a ${period}`;
}

export function describePlanDates({ startDate, endDate }) {
  if (startDate && endDate) return formatRange({ startDate, endDate });
  if (startDate) return `From ${formatMediumDate(startDate)}`;
  return endDate ? `Through ${formatMediumDate(endDate)}` : 'No start or end date';
}

/** "50%", or why the totals have no percentage. */
export function describePercentage({ percentage, isClosed }) {
  if (percentage !== null) return `${formatDecimal(percentage)}%`;
  return isClosed ? 'No school' : 'Nothing planned';
}

export function describeMissedReason(reason) {
  return MISSED_REASON_LABELS[reason] ?? 'No reason recorded';
}

export function describeInferredStart(inferredStartDate) {
  return `No start date is set, so counting starts ${formatMediumDate(inferredStartDate)}, the week of the first session.`;
}

/** Returns the sentences without which `balance` could be misread, or an empty string. */
export function describeBalanceCaveats(service, balance) {
  const { isCurrentPlanLimited, outstandingMinutes, allDatesOutstandingMinutes } = balance;
  const sentences = [
    isCurrentPlanLimited && `This ${service.period} plans only what is logged so far.`,
    outstandingMinutes !== allDatesOutstandingMinutes &&
      `Over all dates, ${formatMinutes(allDatesOutstandingMinutes)} not made up.`,
  ];
  return sentences.filter(Boolean).join(' ');
}
