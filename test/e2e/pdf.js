import { execFileSync } from 'node:child_process';

/** Returns the text of each page, with runs of spaces collapsed. Needs Poppler's pdftotext. */
export function readPdfPages(pdfPath) {
  const text = execFileSync('pdftotext', ['-layout', pdfPath, '-'], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return text
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/ +/g, ' '));
}
