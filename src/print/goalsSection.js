import { GOAL_STATUS_LABELS, PROGRESS_SOURCE_LABELS, RATING_LABELS } from '../config/labels';
import { describeGoalTarget, formatMeasurement } from '../domain/goalProgress';
import { formatMediumDate } from '../utils/dateFormat';
import { renderEach, renderSecondaryText, renderTable, renderText } from './elements';
import { html } from './html';
import { renderProgressChart } from './progressChart';

const COLUMNS = [
  { heading: 'Date', className: 'compact' },
  { heading: 'Rating', className: 'compact' },
  { heading: 'Source', className: 'compact' },
  { heading: 'Measurement and note' },
];

function renderDetail(label, text) {
  return text && html`<p class="text"><b>${label}:</b> ${text}</p>`;
}

function renderGoal({ goal, notes }) {
  const rows = notes.map((note) => [
    formatMediumDate(note.date),
    RATING_LABELS[note.rating],
    PROGRESS_SOURCE_LABELS[note.source],
    html`<b>${formatMeasurement(note.measuredValue, goal.unit)}</b>${renderText(note.note)}`,
  ]);
  return html`<h3>${goal.area} (${GOAL_STATUS_LABELS[goal.status]})</h3>
    ${renderText(goal.text)}
    ${renderSecondaryText(describeGoalTarget(goal))}
    ${renderDetail('Baseline', goal.baseline)}
    ${renderDetail('Target or criteria', goal.criteria)}
    ${renderDetail('Measured by', goal.method)}
    <h4>Progress history</h4>
    ${renderProgressChart(goal, notes)}
    ${renderTable(COLUMNS, rows)}`;
}

export function renderGoalsSection(goals) {
  return renderEach(goals, renderGoal);
}
