import { FOLLOW_UP_STATE_LABELS, FOLLOW_UP_TYPE_LABELS } from '../config/labels';
import { getFollowUpState } from '../domain/followUps';
import { formatMediumDate } from '../utils/dateFormat';
import { toDateString } from '../utils/dates';
import { renderSecondaryText, renderTable, renderText } from './elements';
import { html } from './html';

const COLUMNS = [
  { heading: 'Follow-up' },
  { heading: 'Type', className: 'compact' },
  { heading: 'Due', className: 'compact' },
  { heading: 'Status', className: 'compact' },
];

function describeState(followUp, today) {
  const label = FOLLOW_UP_STATE_LABELS[getFollowUpState(followUp, today)];
  return followUp.completedAt
    ? `${label} ${formatMediumDate(toDateString(followUp.completedAt))}`
    : label;
}

export function renderFollowUpTable(followUps, { includesNotes, today }) {
  const rows = followUps.map((followUp) => [
    html`${followUp.title}${includesNotes && renderSecondaryText(renderText(followUp.note))}`,
    FOLLOW_UP_TYPE_LABELS[followUp.type],
    formatMediumDate(followUp.dueDate),
    describeState(followUp, today),
  ]);
  return renderTable(COLUMNS, rows);
}

export function renderFollowUpsSection(followUps, options) {
  return ['overdue', 'pending', 'completed'].map((state) => {
    const followUpsInState = followUps.filter(
      (followUp) => getFollowUpState(followUp, options.today) === state,
    );
    return html`<h3>${FOLLOW_UP_STATE_LABELS[state]}</h3>${renderFollowUpTable(followUpsInState, options)}`;
  });
}
