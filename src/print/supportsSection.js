import { SUPPORT_KIND_LABELS } from '../config/labels';
import { formatMediumDate } from '../utils/dateFormat';
import { renderSecondaryText, renderTable, renderText } from './elements';
import { html } from './html';

function renderSupportCell({ title, category, note }) {
  return html`<b>${title}</b>${category && ` · ${category}`}${renderSecondaryText(renderText(note))}`;
}

export function renderSupportsSection({ accommodations, documents }) {
  const accommodationRows = accommodations.map((support) => [
    SUPPORT_KIND_LABELS[support.kind],
    renderSupportCell(support),
  ]);
  const documentRows = documents.map((support) => [
    support.receivedDate ? formatMediumDate(support.receivedDate) : '–',
    renderSupportCell(support),
  ]);
  return html`<h3>Accommodations and supports</h3>
    ${renderTable([{ heading: 'Kind', className: 'compact' }, { heading: 'Description' }], accommodationRows)}
    <h3>Documents</h3>
    ${renderTable([{ heading: 'Received', className: 'compact' }, { heading: 'Document' }], documentRows)}`;
}
