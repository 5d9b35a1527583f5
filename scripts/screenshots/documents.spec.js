import { execFileSync } from 'node:child_process';

import { buildLongTextDataset } from '../../dev/datasets/longTextDataset';
import { buildSampleDataset } from '../../dev/datasets/sampleDataset';
import { buildSeededDataset, DATASET_SIZES } from '../../dev/datasets/seededDataset';
import { serializeBackup } from '../../src/domain/backup/backupFormat';
import { COLLECTIONS } from '../../src/domain/collections';
import { TODAY } from '../../test/e2e/PreviewPage';
import { test } from './fixtures';

function buildEmptyDataset(today) {
  const { children, meetings } = buildSampleDataset(today);
  const emptyCollections = Object.fromEntries(COLLECTIONS.map(({ key }) => [key, []]));
  return { ...emptyCollections, children, meetings: [{ ...meetings[1], concerns: null }] };
}

const DOCUMENTS = [
  { name: 'empty', buildDataset: buildEmptyDataset, range: 'School year' },
  { name: 'one-year', buildDataset: buildSampleDataset, range: 'School year' },
  { name: 'long-text', buildDataset: buildLongTextDataset, range: 'School year' },
  {
    name: '13-years',
    buildDataset: (today) => buildSeededDataset(DATASET_SIZES.large, 1, today),
    range: 'All',
  },
];

async function renderPages(preview, buttonName, name) {
  const outputPrefix = `screenshots/documents/${name}`;
  await preview.printDocument(buttonName, `${outputPrefix}.pdf`);
  execFileSync('pdftoppm', ['-png', '-gray', '-r', '60', `${outputPrefix}.pdf`, outputPrefix]);
}

for (const { name, buildDataset, range } of DOCUMENTS) {
  test(`documents: ${name}`, async ({ preview }) => {
    await preview.open();
    await preview.startFromBackup(serializeBackup(buildDataset(TODAY), `${TODAY}T12:00:00.000Z`));
    await preview.press('Prepare');
    await renderPages(preview, 'Create handout', `handout-${name}`);
    await preview.goBack();
    await preview.openExport();
    await preview.press(range, 'radio');
    await preview.press('Contact log', 'checkbox');
    await preview.press('Include my notes', 'switch');
    await renderPages(preview, 'Create PDF', `summary-${name}`);
  });
}
