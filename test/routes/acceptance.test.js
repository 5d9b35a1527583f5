import { buildSampleDataset } from '../../dev/datasets/sampleDataset';
import { readDataset } from '../../src/db/dataset.repository';
import { toTimestamp } from '../../src/utils/dates';
import {
  getControl,
  importFile,
  openRoute,
  openTab,
  pickDate,
  press,
  renderApp,
  screen,
  selectOption,
  swipeLeft,
  typeText,
} from '../support/app';
import { buildDataset, omitNotificationIds, readFixture, TODAY } from '../support/records';

async function openExport() {
  await openTab('More');
  await press(/Export/);
}

test('1. a fresh install shows the disclaimer, then the empty state, and has no records', async () => {
  const { database } = await renderApp();
  expect(
    screen.getByText(/gives no legal, medical, diagnostic or educational advice/),
  ).toBeOnTheScreen();

  await press('I understand');

  expect(getControl('Create child profile')).toBeOnTheScreen();
  expect(Object.values(readDataset(database)).flat()).toEqual([]);
});

test('2. a school year that ends before it starts shows an error and disables Save', async () => {
  await renderApp();
  await press('I understand');
  await press('Create child profile');
  await typeText('Name or nickname', 'Maya');
  expect(getControl('Save')).toBeEnabled();

  await pickDate('School year ends', '2026-08-01');

  expect(
    screen.getByRole('alert', { name: 'The end date must be after the start date' }),
  ).toBeOnTheScreen();
  expect(getControl('Save')).toBeDisabled();
});

test('3. delivered, makeup and missed sessions give 60/120 (50%) and 30 missed', async () => {
  await renderApp(buildDataset({ services: [{ plannedMinutes: 120 }] }));

  for (const status of ['Delivered', 'Makeup', 'Missed']) {
    await press('Log a session of Speech');
    await selectOption(status);
    await typeText('Minutes', '30');
    await press('Save');
  }
  await openTab('Services');

  expect(screen.getByText('60/120 min (50%)')).toBeOnTheScreen();
  expect(screen.getByText('30 missed')).toBeOnTheScreen();
});

test('4. editing a session to 45 minutes updates the totals', async () => {
  await renderApp(buildDataset({ services: [{}], sessions: [{ minutes: 30 }] }));
  await press(/30\/60 min/);
  await press(/^30 min/);

  await typeText('Minutes', '45');
  await press('Save');

  expect(screen.getByLabelText('Delivered: 45')).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByText('45/60 min')).toBeOnTheScreen();
});

test('5. a follow-up due yesterday is under Overdue and counted on Home', async () => {
  await renderApp(buildDataset({ followUps: [{ dueDate: '2027-01-13' }] }));
  expect(getControl('1 overdue follow-up')).toBeOnTheScreen();

  await openTab('Follow-ups');
  await selectOption('Overdue 1');

  expect(screen.getByText('Email the OT')).toBeOnTheScreen();
});

test('6. swiping an overdue follow-up completes it and cancels its reminder', async () => {
  const dataset = buildDataset({
    followUps: [{ dueDate: '2027-01-13', reminderAt: toTimestamp('2027-01-15', '09:00') }],
  });
  const { reminderScheduler } = await renderApp(dataset, {
    configure: (adapters) => adapters.reminderScheduler.requestPermission(),
  });
  expect(reminderScheduler.scheduledById.size).toBe(1);
  await press('1 overdue follow-up');

  await swipeLeft('Email the OT');

  await selectOption('Completed');
  expect(getControl('Email the OT', 'checkbox')).toBeChecked();
  expect(reminderScheduler.scheduledById.size).toBe(0);
});

test('7. a converted action item is linked and shown on the meeting detail', async () => {
  const { database } = await renderApp(buildDataset({ meetings: [{}], actionItems: [{}] }));
  await press(/Annual review/);

  await press(/^Convert to follow-up/);
  await pickDate('Due date', '2027-01-25');
  await press('Save');

  expect(screen.getByText('Due Mon, Jan 25 · Next step')).toBeOnTheScreen();
  const { actionItems, followUps } = readDataset(database);
  expect(followUps).toMatchObject([
    { id: actionItems[0].followUpId, meetingId: 'meetings-1', title: 'Send the log' },
  ]);
});

test('8. two progress notes are listed newest first and are both in the PDF', async () => {
  const { files } = await renderApp(buildDataset({ goals: [{}] }));
  await openTab('Goals');
  await press(/Reading/);

  for (const [date, note] of [
    ['2027-01-08', 'Newer note'],
    ['2026-12-11', 'Older note'],
  ]) {
    await press('Add progress note');
    await pickDate('Date', date);
    await selectOption('Emerging');
    await typeText('Note', note);
    await press('Save');
  }

  expect(screen.getAllByText(/er note$/).map((element) => element.props.children)).toEqual([
    'Newer note',
    'Older note',
  ]);
  await press('Back');
  await openExport();
  await press('Create PDF');
  expect(files.getSharedText()).toMatch(/Newer note[^]*Older note/);
});

test('9. searching "FLUEN" finds the reading fluency goal under Goals', async () => {
  await renderApp(buildDataset({ goals: [{ text: 'reading fluency' }] }));
  await press('Search');

  await typeText('Search', 'FLUEN');

  expect(getControl('Goals', 'heading')).toBeOnTheScreen();
  expect(getControl(/reading fluency/)).toBeOnTheScreen();
});

test('10. leaving an edited meeting asks first, and Keep editing retains the text', async () => {
  await renderApp(buildDataset());
  await openTab('Meetings');
  await press('Add meeting');
  await typeText('Concerns', 'Homework takes too long');

  await press('Close');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  await press('Keep editing');

  expect(screen.getByLabelText('Concerns')).toHaveDisplayValue('Homework takes too long');
});

test('11. export, delete all and import restores every field of every record', async () => {
  const dataset = buildSampleDataset(TODAY);
  const { database, files } = await renderApp(dataset);
  await openExport();
  await press(/Export backup/);
  await press('Yes, it’s saved');
  await openRoute('/settings/delete-all');
  await typeText('Type DELETE to confirm', 'DELETE');
  await press('Delete all data');
  await press('I understand');

  await importFile(files, Buffer.from(files.getSharedText()));
  await press('Replace all');

  expect(omitNotificationIds(readDataset(database))).toEqual(dataset);
  expect(screen.getByText('Minutes this week')).toBeOnTheScreen();
});

test('12. a file with another format is rejected and changes nothing', async () => {
  const { database, files } = await renderApp(buildSampleDataset(TODAY));
  const datasetBefore = readDataset(database);
  await openExport();

  await importFile(files, readFixture('backups/invalid_format.json'));

  expect(screen.getByText('This file isn’t a valid backup')).toBeOnTheScreen();
  expect(readDataset(database)).toEqual(datasetBefore);
});
