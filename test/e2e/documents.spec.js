import { buildSampleDataset } from '../../dev/datasets/sampleDataset';
import { serializeBackup } from '../../src/domain/backup/backupFormat';
import { expect, test } from './fixtures';
import { TODAY } from './PreviewPage';

// Service lines from Wisconsin Department of Public Instruction complaint decisions 14-034, 07-087
// and 19-065. The sessions are invented, and all fall in November 2026.
const SERVICES = [
  {
    name: 'Speech weekly',
    sessionCount: 3,
    minutes: 25,
    period: 'Week',
    endDate: '2026-11-27',
    weekdays: ['Mon', 'Wed', 'Fri'],
    outcomes: ['Wed, Nov 4, 2026: Missed'],
  },
  {
    name: 'Speech monthly',
    sessionCount: 4,
    minutes: 25,
    period: 'Month',
    endDate: '2026-11-30',
    weekdays: ['Tue'],
    outcomes: ['Tue, Nov 10, 2026: Skip'],
  },
  {
    name: 'Language',
    sessionCount: 6,
    minutes: 30,
    period: 'Month',
    endDate: '2026-11-30',
    weekdays: ['Mon'],
    outcomes: ['Mon, Nov 9, 2026: Missed', 'Mon, Nov 30, 2026: Makeup'],
  },
];

async function enterService(
  preview,
  { name, sessionCount, minutes, period, endDate, weekdays, outcomes },
) {
  await preview.press('Add service');
  await preview.type('Name', name);
  await preview.type('Planned minutes', String(sessionCount * minutes));
  await preview.press(period, 'radio');
  await preview.type('Usual session length', String(minutes));
  await preview.pickDate('Start date', '2026-11-01');
  await preview.pickDate('End date', endDate);
  await preview.press('Save');

  await preview.press(new RegExp(`^${name}`));
  await preview.press('Log several');
  await preview.pickDate('From', '2026-11-01');
  await preview.pickDate('To', endDate);
  for (const weekday of weekdays) await preview.press(weekday, 'checkbox');
  for (const outcome of outcomes) await preview.press(outcome, 'radio');
  await preview.press(/^Save \d+ sessions/);
  await preview.goBack();
}

test('real services logged through the screens have the right totals on the first page', async ({
  preview,
  printPages,
}) => {
  await preview.open();
  await preview.createChild('Maya');
  await preview.openTab('Services');
  for (const service of SERVICES) await enterService(preview, service);
  await preview.openExport();

  const [firstPage] = await printPages('Create PDF');

  // Planned, delivered, missed, made up, not made up, not accounted for.
  expect(firstPage).toContain('Speech weekly · 3 × 25 min a week 300 275 (91%) 25 0 25 0');
  expect(firstPage).toContain('Speech monthly · 4 × 25 min a month 100 75 (75%) 0 0 0 25');
  expect(firstPage).toContain('Language · 6 × 30 min a month 180 120 (66%) 30 30 0 60');
});

test('a note with markup prints as typed', async ({ preview, printPages }) => {
  await preview.open('/?sample=1');
  await preview.press(/^Reading fluency/);
  await preview.press('Add progress note');
  await preview.press('Emerging', 'radio');
  await preview.type('Note', '<b>5 & "6"</b>');
  await preview.press('Save');
  await preview.goBack();
  await preview.openExport();

  const pages = await printPages('Create PDF');

  expect(pages.join('')).toContain('<b>5 & "6"</b>');
});

test('empty sections print "None recorded"', async ({ preview, printPages }) => {
  await preview.open();
  await preview.createChild('Maya');
  await preview.openExport();

  const [firstPage] = await printPages('Create PDF');

  expect(firstPage).toMatch(
    /Services\s+None recorded\s+Goals\s+None recorded\s+Meetings\s+None recorded/,
  );
});

test('a handout with four services, six goals and five open follow-ups fits two pages', async ({
  preview,
  printPages,
}) => {
  await preview.open('/?sample=1');
  await preview.press('Prepare');

  const pages = await printPages('Create handout');

  expect(pages.length).toBeLessThanOrEqual(2);
  expect(pages.join('')).toMatch(/Counseling[^]*Social skills[^]*Collect work samples/);
});

test('long concerns flow onto more pages and are not cut', async ({ preview, printPages }) => {
  const dataset = buildSampleDataset(TODAY);
  dataset.meetings[1].concerns = Array.from(
    { length: 200 },
    (_, index) => `Concern number ${index}`,
  ).join('\n');
  await preview.open();
  await preview.startFromBackup(serializeBackup(dataset, `${TODAY}T12:00:00.000Z`));
  await preview.press('Prepare');

  const pages = await printPages('Create handout');

  expect(pages.join('').match(/Concern number \d+/g)).toHaveLength(200);
});
