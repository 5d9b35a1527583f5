import { PRINT_COLORS } from '../theme/colors';
import { html } from './html';

// Android and browsers take page margins from @page; the printing adapter sets them on iOS.
// The @supports block matches iOS only, which ignores `break-after`. It keeps a heading with its
// content there; in Chromium it would split table rows.
export const PRINT_STYLES = html`<style>
  @page {
    size: letter;
    margin: 0.6in;
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      font: 8pt sans-serif;
      color: ${PRINT_COLORS.secondaryText};
    }
  }
  * { box-sizing: border-box; }
  body {
    margin: 0;
    color: ${PRINT_COLORS.text};
    font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
    overflow-wrap: anywhere;
  }
  h1 { margin: 0 0 2pt; font-size: 20pt; line-height: 1.2; }
  h2 { margin: 16pt 0 5pt; padding-bottom: 2pt; border-bottom: 1.5pt solid; font-size: 13pt; }
  h3 { margin: 11pt 0 2pt; font-size: 11pt; }
  h4 { margin: 7pt 0 1pt; font-size: 9.5pt; }
  h2, h3, h4 { break-after: avoid; break-inside: avoid; }
  @supports (-webkit-touch-callout: none) {
    h3::after, h4::after { content: ''; display: block; height: 28pt; margin-bottom: -28pt; }
  }
  p, ul { margin: 2pt 0; }
  ul { padding-left: 14pt; }
  table { width: 100%; margin: 4pt 0; border-collapse: collapse; font-size: 9.5pt; }
  th, td { padding: 3pt 8pt 3pt 0; text-align: left; vertical-align: top; }
  th { border-bottom: 1pt solid; font-size: 8.5pt; vertical-align: bottom; overflow-wrap: normal; }
  td { border-bottom: 0.5pt solid ${PRINT_COLORS.rule}; }
  tr, li, figure, .group { break-inside: avoid; }
  figure { margin: 6pt 0; }
  footer { margin-top: 14pt; break-before: avoid; break-inside: avoid; }
  .number { text-align: right; font-variant-numeric: tabular-nums; }
  .number + td:not(.number), .number + th:not(.number) { padding-left: 10pt; }
  td.number, td.compact { width: 1%; white-space: nowrap; }
  th.balance { min-width: 48pt; }
  td.compact:not(:last-child) { padding-right: 14pt; }
  th.compact { white-space: nowrap; }
  .wide { width: 60%; }
  .text { white-space: pre-wrap; unicode-bidi: plaintext; }
  .secondary { color: ${PRINT_COLORS.secondaryText}; font-size: 8.5pt; }
  .overline { font-size: 8.5pt; font-weight: bold; letter-spacing: 0.6pt; text-transform: uppercase; }
</style>`;
