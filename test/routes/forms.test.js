import { readDataset } from '../../src/db/dataset.repository';
import {
  getControl,
  openRoute,
  pickDate,
  press,
  pressHardwareBack,
  renderApp,
  screen,
  testOnAndroid,
  typeText,
} from '../support/app';
import { setWriteFailure } from '../support/database';
import { buildCompleteDataset, buildDataset } from '../support/records';

const childId = 'children-1';
const serviceId = 'services-1';

const FORMS = [
  { pathname: '/child/form', params: { childId }, label: 'Notes' },
  { pathname: '/meeting/form', params: { childId }, label: 'Concerns' },
  {
    pathname: '/meeting/prepare',
    params: { meetingId: 'meetings-1' },
    label: 'Your concerns',
    saveLabel: 'Save concerns',
  },
  { pathname: '/contact/form', params: { entryId: 'contactLogEntries-1' }, label: 'What was said' },
  { pathname: '/service/form', params: { serviceId }, label: 'Setting' },
  {
    pathname: '/service/plan-form',
    params: { serviceId, priorPlanId: 'priorPlans-1' },
    label: 'Planned minutes',
    text: '45',
  },
  { pathname: '/session/form', params: { serviceId }, label: 'Note' },
  { pathname: '/goal/form', params: { goalId: 'goals-1' }, label: 'Baseline' },
  {
    pathname: '/goal/progress-form',
    params: { goalId: 'goals-1', noteId: 'progressNotes-1' },
    label: 'Note',
  },
  { pathname: '/support/form', params: { childId }, label: 'Title' },
  { pathname: '/follow-up/form', params: { childId }, label: 'Title' },
  { pathname: '/calendar/break-form', params: { childId }, label: 'Name' },
  { pathname: '/calendar/new-year', params: { childId }, label: 'School' },
  {
    pathname: '/calendar/past-year-form',
    params: { childId, yearId: 'pastSchoolYears-1' },
    label: 'School',
  },
];

describe.each(FORMS)(
  '$pathname',
  ({ pathname, params, label, text = 'Typed text', saveLabel = 'Save' }) => {
    async function editForm() {
      const app = await renderApp(buildCompleteDataset());
      await openRoute(pathname, params);
      await typeText(label, text);
      return app;
    }

    test('a failed write keeps the typed text, says so, and can be retried', async () => {
      const { database } = await editForm();
      const datasetBefore = readDataset(database);
      setWriteFailure(database, true);

      await press(saveLabel);
      expect(screen.getByRole('alert', { name: /Couldn’t save/ })).toBeOnTheScreen();
      expect(screen.getByLabelText(label)).toHaveDisplayValue(text);

      setWriteFailure(database, false);
      await press(saveLabel);
      expect(readDataset(database)).not.toEqual(datasetBefore);
    });

    test('Discard leaves without saving', async () => {
      const { database } = await editForm();
      const datasetBefore = readDataset(database);

      await press('Close');
      await press('Discard');

      expect(screen.getByText('Minutes this week')).toBeOnTheScreen();
      expect(readDataset(database)).toEqual(datasetBefore);
    });
  },
);

test.each(FORMS)(
  '$pathname closes without a question when nothing was changed',
  async ({ pathname, params }) => {
    await renderApp(buildCompleteDataset());
    await openRoute(pathname, params);

    await press('Close');

    expect(screen.getByText('Minutes this week')).toBeOnTheScreen();
  },
);

test('a failed write in End service keeps the chosen date', async () => {
  const { database } = await renderApp(buildCompleteDataset());
  await openRoute('/service/end', { serviceId });
  await pickDate('Last day', '2027-02-05');
  setWriteFailure(database, true);

  await press('End service');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(getControl('Last day: Feb 5, 2027')).toBeOnTheScreen();
});

test('a database that SQLite reports as full keeps a long note in the form', async () => {
  const { database } = await renderApp(buildCompleteDataset());
  const note = 'x'.repeat(20_000);
  await openRoute('/session/form', { serviceId });
  await typeText('Note', note);
  database.execSync('PRAGMA max_page_count = 1');

  await press('Save');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
});

test.each([
  {
    pathname: '/service/form',
    key: 'services',
    textsByLabel: { Name: 'Speech', 'Planned minutes': '60' },
  },
  { pathname: '/goal/form', key: 'goals', textsByLabel: { Area: 'Math', Goal: 'Add to 20' } },
  { pathname: '/support/form', key: 'supports', textsByLabel: { Title: 'Extra time' } },
])(
  '"Save and add another" on $pathname empties the form for a second record',
  async ({ pathname, key, textsByLabel }) => {
    const { database } = await renderApp(buildDataset());
    await openRoute(pathname, { childId });

    for (const buttonName of ['Save and add another', 'Save']) {
      expect(getControl(buttonName)).toBeDisabled();
      for (const [label, text] of Object.entries(textsByLabel)) await typeText(label, text);
      await press(buttonName);
    }

    expect(readDataset(database)[key]).toHaveLength(2);
  },
);

test('typing in a note does not rerender the form', async () => {
  await renderApp(buildDataset());
  await openRoute('/meeting/form', { childId });
  await typeText('Notes', 'a');
  const concernsProps = screen.getByLabelText('Concerns').props;

  await typeText('Notes', 'ab');

  expect(screen.getByLabelText('Concerns').props).toBe(concernsProps);
});

testOnAndroid('the back button asks before discarding', async () => {
  await renderApp(buildDataset());
  await openRoute('/goal/form', { childId });
  await typeText('Area', 'Math');

  await pressHardwareBack();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
