import { PROGRESS_SOURCE_LABELS } from '../config/labels';
import { getMarkerPath, layOutProgressChart } from '../domain/progressChart';
import { PRINT_COLORS } from '../theme/colors';
import { html } from './html';

const SIZE = { width: 480, height: 130 };

function renderMarker(source, path) {
  const fill = source === 'school_report' ? PRINT_COLORS.text : PRINT_COLORS.paper;
  return html`<path d="${path}" fill="${fill}" stroke="${PRINT_COLORS.text}" stroke-width="1.2"/>`;
}

function renderGridLine({ y, label, isTarget }, { plotStart, plotEnd }) {
  const stroke = isTarget ? PRINT_COLORS.text : PRINT_COLORS.rule;
  return html`<line x1="${plotStart}" x2="${plotEnd}" y1="${y}" y2="${y}" stroke="${stroke}" stroke-dasharray="${isTarget ? '5 4' : 'none'}"/>
    <text x="0" y="${y + 4}">${label}</text>`;
}

function renderLegendEntry(source) {
  const marker = renderMarker(source, getMarkerPath(source, 6, 6, 4));
  return html`<svg width="12" height="11">${marker}</svg> ${PROGRESS_SOURCE_LABELS[source]} &nbsp; `;
}

/** Charts the measured values if there are any, else the ratings if there are several. */
export function renderProgressChart(goal, notes) {
  const chart =
    layOutProgressChart(goal, notes, 'measurement', SIZE) ??
    (notes.length > 1 && layOutProgressChart(goal, notes, 'rating', SIZE));
  if (!chart) return null;
  return html`<figure>
    <svg width="${SIZE.width}" height="${SIZE.height}" font-size="11" fill="${PRINT_COLORS.secondaryText}">
      ${chart.gridLines.map((line) => renderGridLine(line, chart))}
      <polyline points="${chart.linePoints}" fill="none" stroke="${PRINT_COLORS.text}" stroke-width="1.5"/>
      ${chart.points.map((point) => renderMarker(point.source, point.markerPath))}
      ${chart.dateLabels.map(({ text, x, anchor }) => html`<text x="${x}" y="${SIZE.height - 6}" text-anchor="${anchor}">${text}</text>`)}
    </svg>
    <figcaption class="secondary">${chart.sources.map(renderLegendEntry)}</figcaption>
  </figure>`;
}
