import { PERIOD_LABELS, SESSION_STATUS_LABELS } from '../config/labels';
import { COUNTING_RULES } from '../config/messages';
import { listPeriodTotals } from '../domain/periodTotals';
import {
  describeInferredStart,
  describeMissedReason,
  describePercentage,
  describePlan,
  describePlanDates,
} from '../domain/serviceDescriptions';
import { listPlans } from '../domain/servicePlans';
import {
  formatMediumDate,
  formatPeriod,
  formatRange,
  formatWeekdayDate,
} from '../utils/dateFormat';
import { isDateInRange } from '../utils/dates';
import { formatMinutes, formatDecimal, joinParts } from '../utils/text';
import {
  NONE_RECORDED,
  renderEach,
  renderSecondaryText,
  renderTable,
  renderText,
} from './elements';
import { html } from './html';

function renderPlans(history) {
  const plans = listPlans(history).map(
    (plan) => html`<li>${describePlan(plan)} · ${describePlanDates(plan)}</li>`,
  );
  return html`<h4>${plans.length > 1 ? 'Plan changes' : 'Plan'}</h4><ul>${plans}</ul>`;
}

function renderMissedSessions(balance) {
  const sessions = balance.periods.flatMap((totals) => totals.sessions);
  const items = balance.missedMinutesByReason.map(({ reason, minutes }) => {
    const dates = sessions
      .filter((session) => session.status === 'missed' && session.missedReason === reason)
      .map((session) => formatMediumDate(session.date));
    return html`<li><b>${describeMissedReason(reason)}</b>, ${formatMinutes(minutes)}: ${dates.join('; ')}</li>`;
  });
  return html`<h4>Missed dates</h4>${items.length > 0 ? html`<ul>${items}</ul>` : NONE_RECORDED}`;
}

function renderSession({ date, minutes, status, missedReason, note }, includesNotes) {
  const reason = status === 'missed' && missedReason && describeMissedReason(missedReason);
  const description = joinParts(
    formatWeekdayDate(date),
    formatMinutes(minutes),
    SESSION_STATUS_LABELS[status],
    reason,
  );
  return html`<div>${status === 'missed' ? html`<b>${description}</b>` : description}</div>${includesNotes && renderSecondaryText(renderText(note))}`;
}

function renderPeriodTable(history, includesNotes) {
  const { service, balance } = history;
  const columns = [
    { heading: PERIOD_LABELS[service.period], className: 'compact' },
    ...['Planned', 'Delivered', '%', 'Missed'].map((heading) => ({ heading, className: 'number' })),
    { heading: 'Sessions' },
  ];
  const rows = listPeriodTotals(history, service.period, balance).map((totals, index) => {
    const countedMinutes = balance.periods[index].plannedMinutes;
    const countedNote =
      countedMinutes !== totals.plannedMinutes && `${formatDecimal(countedMinutes)} counted`;
    const sessionLines = totals.sessions.map((session) => renderSession(session, includesNotes));
    const emptyText = totals.percentage === null ? describePercentage(totals) : 'Nothing logged';
    return [
      formatPeriod(service.period, totals),
      html`${formatDecimal(totals.plannedMinutes)}${renderSecondaryText(countedNote)}`,
      formatDecimal(totals.deliveredMinutes),
      totals.percentage === null ? '–' : describePercentage(totals),
      formatDecimal(totals.missedMinutes),
      sessionLines.length > 0 ? sessionLines : emptyText,
    ];
  });
  return html`<h4>Totals and sessions, in minutes</h4>${renderTable(columns, rows)}`;
}

function renderCountedSessions(history, includesNotes) {
  const { service, balance } = history;
  const sessions = history.sessions.filter(({ date }) => isDateInRange(date, balance));
  return html`<h4>Counting rule</h4>
    <p>Whole ${service.period}s, ${formatRange(balance)}, each against the plan that applied then. Makeups count as delivered, and closed weeks plan nothing.
    ${balance.inferredStartDate && describeInferredStart(balance.inferredStartDate)}</p>
    ${renderMissedSessions(balance)}
    ${renderPeriodTable({ ...history, sessions }, includesNotes)}`;
}

function renderService(history, includesNotes) {
  const { service, balance } = history;
  return html`<h3>${service.name}</h3>
    ${renderSecondaryText(joinParts(service.providerRole, service.setting))}
    ${renderPlans(history)}
    ${balance ? renderCountedSessions(history, includesNotes) : html`<h4>Sessions</h4>${NONE_RECORDED}`}`;
}

export function renderServicesSection(histories, { includesNotes }) {
  const rules = COUNTING_RULES.map(
    ({ term, definition }) => html`<p><b>${term}.</b> ${definition}</p>`,
  );
  return html`${renderEach(histories, (history) => renderService(history, includesNotes))}
    ${histories.length > 0 && html`<div class="group"><h3>How it’s counted</h3><div class="secondary">${rules}</div></div>`}`;
}
