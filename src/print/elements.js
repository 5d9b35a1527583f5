import { html } from './html';

export const NONE_RECORDED = html`<p>None recorded</p>`;

/** Renders record text with its line breaks, or nothing if it is empty. */
export function renderText(text) {
  return text && html`<div class="text">${text}</div>`;
}

export function renderSecondaryText(text) {
  return text && html`<div class="secondary">${text}</div>`;
}

export function renderLabeledText(label, text) {
  return text && html`<h4>${label}</h4>${renderText(text)}`;
}

export function renderEach(items, renderItem) {
  return items.length > 0 ? items.map(renderItem) : NONE_RECORDED;
}

/** `columns` are { heading, className }; each of `rows` is an array of cells. */
export function renderTable(columns, rows) {
  if (rows.length === 0) return NONE_RECORDED;
  const headings = columns.map(
    ({ heading, className }) => html`<th class="${className}">${heading}</th>`,
  );
  const body = rows.map(
    (cells) =>
      html`<tr>${cells.map((cell, index) => html`<td class="${columns[index].className}">${cell}</td>`)}</tr>`,
  );
  return html`<table><thead><tr>${headings}</tr></thead><tbody>${body}</tbody></table>`;
}
