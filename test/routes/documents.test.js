import { readDataset } from '../../src/db/dataset.repository';
import { toTimestamp } from '../../src/utils/dates';
import {
  getControl,
  openRoute,
  press,
  renderApp,
  screen,
  selectOption,
  typeText,
} from '../support/app';
import { setWriteFailure } from '../support/database';
import { buildDataset } from '../support/records';

const DATASET = buildDataset({
  meetings: [
    {},
    {
      type: 'amendment',
      dateTime: toTimestamp('2026-11-03', '14:30'),
      decisions: 'More reading time',
    },
  ],
  services: [{}],
  sessions: [{ note: 'Private session note' }, { date: '2026-10-06', minutes: 17 }],
  goals: [{ unit: 'words a minute' }],
  progressNotes: [
    { date: '2026-11-03', measuredValue: 61 },
    { rating: 'progressing', measuredValue: 74 },
  ],
  followUps: [{}],
  contactLogEntries: [{}],
});

async function openExport() {
  const app = await renderApp(DATASET);
  await openRoute('/export', { childId: 'children-1' });
  return app;
}

test('two taps from Home open the share sheet with the handout', async () => {
  const { files } = await renderApp(DATASET);

  await press('Prepare');
  await press('Create handout');

  expect(files.getSharedText()).toContain('Meeting handout');
});

test('Prepare shows each goal’s change since the previous meeting, and its decisions', async () => {
  await renderApp(DATASET);

  await press('Prepare');

  expect(
    screen.getByText('Emerging to Progressing · 61 to 74 words a minute · Jan 8, 2027'),
  ).toBeOnTheScreen();
  expect(screen.getByText('More reading time')).toBeOnTheScreen();
});

test('with no previous meeting Prepare covers the school year', async () => {
  await renderApp(buildDataset({ meetings: [{}] }));

  await press('Prepare');

  expect(
    screen.getByText('Covers the school year, Aug 24, 2026 – Jun 11, 2027.'),
  ).toBeOnTheScreen();
});

test('concerns typed on Prepare are saved and printed by Create handout', async () => {
  const { database, files } = await renderApp(DATASET);
  await press('Prepare');

  await typeText('Your concerns', 'Homework takes too long');
  await press('Create handout');

  expect(readDataset(database).meetings[0].concerns).toBe('Homework takes too long');
  expect(files.getSharedText()).toContain('Homework takes too long');
});

test('no handout is shared when its concerns could not be saved', async () => {
  const { database, files } = await renderApp(DATASET);
  await press('Prepare');
  await typeText('Your concerns', 'Homework takes too long');
  setWriteFailure(database, true);

  await press('Create handout');

  expect(files.openShareSheet).not.toHaveBeenCalled();
});

test('the summary starts without private notes and the contact log', async () => {
  const { files } = await openExport();

  await press('Create PDF');

  expect(files.getSharedText()).not.toMatch(/Private session note|Asked about the bus/);
});

test('the summary includes private notes and the contact log on request', async () => {
  const { files } = await openExport();

  await press('Include my notes', 'switch');
  await press('Contact log', 'checkbox');
  await press('Create PDF');

  expect(files.getSharedText()).toMatch(/Private session note[^]*Asked about the bus/);
});

test('"Since last meeting" leaves out earlier sessions', async () => {
  const { files } = await openExport();

  await selectOption('Since last meeting');
  await press('Create PDF');

  expect(files.getSharedText()).toContain('Dates covered: Nov 3, 2026 – Jan 14, 2027');
  expect(files.getSharedText()).not.toContain('17 min');
});

test('the file name has a date and no child’s name', async () => {
  const { files } = await openExport();

  await press('Create PDF');

  expect(files.openShareSheet.mock.lastCall[0].name).toMatch(
    /^Minutekeep-summary-2027-01-14-\d{6}\.pdf$/,
  );
});

test('Create PDF is disabled with no section chosen', async () => {
  await openExport();

  for (const name of ['Services', 'Goals', 'Meetings', 'Supports', 'Follow-ups'])
    await press(name, 'checkbox');

  expect(getControl('Create PDF')).toBeDisabled();
});
