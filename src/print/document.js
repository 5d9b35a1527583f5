import { DISCLAIMER } from '../config/messages';
import { formatMediumDate } from '../utils/dateFormat';
import { html } from './html';
import { PRINT_STYLES } from './styles';

/** Returns a complete page. Its content policy stops the web view from loading or running anything. */
export function renderDocument({ title, childName, headerLines, body, today }) {
  return html`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}</title>
${PRINT_STYLES}
</head>
<body>
<header>
<div class="overline">${title}</div>
<h1>${childName}</h1>
${headerLines.filter(Boolean).map((line) => html`<p>${line}</p>`)}
</header>
${body}
<footer class="secondary">From the family’s own records, as of ${formatMediumDate(today)}. ${DISCLAIMER}</footer>
</body>
</html>`.source;
}
