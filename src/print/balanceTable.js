import { BALANCE_LABELS } from '../config/labels';
import { findPlan } from '../domain/plannedMinutes';
import { describeBalanceCaveats, describePlan } from '../domain/serviceDescriptions';
import { formatRange } from '../utils/dateFormat';
import { formatDecimal } from '../utils/text';
import { renderSecondaryText, renderTable } from './elements';
import { html } from './html';

const FIGURE_KEYS = Object.keys(BALANCE_LABELS);
const COLUMNS = [
  { heading: 'Service and dates counted' },
  ...Object.values(BALANCE_LABELS).map((heading) => ({ heading, className: 'number balance' })),
];

function renderFigure(balance, key) {
  if (!balance) return '–';
  const hasPercentage = key === 'deliveredMinutes' && balance.percentage !== null;
  const figure = formatDecimal(balance[key]);
  return hasPercentage ? html`<b>${figure} (${balance.percentage}%)</b>` : figure;
}

function renderServiceCell(history) {
  const { service, balance } = history;
  return html`<b>${service.name}</b> · ${describePlan(balance ? findPlan(history, balance.endDate) : service)}
    ${renderSecondaryText(balance ? formatRange(balance) : 'Nothing to count yet')}
    ${renderSecondaryText(balance && describeBalanceCaveats(service, balance))}`;
}

export function renderBalanceTable(entries) {
  const rows = entries.map((entry) => [
    renderServiceCell(entry),
    ...FIGURE_KEYS.map((key) => renderFigure(entry.balance, key)),
  ]);
  return html`<h2>Service minutes</h2>${renderTable(COLUMNS, rows)}`;
}
