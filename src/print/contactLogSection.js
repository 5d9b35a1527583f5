import { CONTACT_CHANNEL_LABELS, CONTACT_INITIATOR_LABELS } from '../config/labels';
import { formatMediumDate } from '../utils/dateFormat';
import { renderTable, renderText } from './elements';
import { html } from './html';

const COLUMNS = [
  { heading: 'Date', className: 'compact' },
  { heading: 'How', className: 'compact' },
  { heading: 'Started by', className: 'compact' },
  { heading: 'With whom, and what was said' },
];

export function renderContactLogSection(entries) {
  const rows = entries.map((entry) => [
    formatMediumDate(entry.date),
    CONTACT_CHANNEL_LABELS[entry.channel],
    CONTACT_INITIATOR_LABELS[entry.initiatedBy],
    html`<b>${entry.contactName}</b>${renderText(entry.note)}`,
  ]);
  return renderTable(COLUMNS, rows);
}
