import { readDataset } from '../../src/db/dataset.repository';
import { listMeetingDraftKeys } from '../../src/db/meetingDrafts.repository';
import { toTimestamp } from '../../src/utils/dates';
import {
  advanceTime,
  getControl,
  launchApp,
  openRoute,
  openTab,
  pickDate,
  press,
  renderApp,
  screen,
  selectOption,
  setAppState,
  typeText,
} from '../support/app';
import { openEmptyDatabase } from '../support/database';
import { buildDataset } from '../support/records';

async function openNewMeeting() {
  const app = await renderApp(buildDataset());
  await openTab('Meetings');
  await press('Add meeting');
  return app;
}

test('meetings are listed newest first', async () => {
  const meetings = [
    { type: 'initial', dateTime: toTimestamp('2026-09-01') },
    { type: 'amendment', dateTime: toTimestamp('2026-11-03') },
  ];
  await renderApp(buildDataset({ meetings }));

  await openTab('Meetings');

  expect(
    screen.getAllByText(/^(Initial|Amendment) meeting$/).map((element) => element.props.children),
  ).toEqual(['Amendment meeting', 'Initial meeting']);
});

test('an action item converted in the form is saved with its follow-up', async () => {
  const { database } = await openNewMeeting();

  await press('Add action item');
  await typeText('Action item 1', 'Send the log');
  await press('Convert to follow-up');
  await pickDate('Follow-up due', '2027-02-01');
  await press('Save');

  const { meetings, actionItems, followUps } = readDataset(database);
  expect(followUps).toMatchObject([
    { id: actionItems[0].followUpId, meetingId: meetings[0].id, dueDate: '2027-02-01' },
  ]);
});

test('a blank action item is dropped', async () => {
  const { database } = await openNewMeeting();

  await press('Add action item');
  await press('Save');

  expect(readDataset(database)).toMatchObject({ meetings: [{ type: 'annual' }], actionItems: [] });
});

test('removing one action item leaves the other linked and unchanged', async () => {
  const dataset = buildDataset({
    meetings: [{}],
    followUps: [{ meetingId: 'meetings-1' }],
    actionItems: [{}, { text: 'Second', followUpId: 'followUps-1' }],
  });
  const { database } = await renderApp(dataset);
  await openRoute('/meeting/form', { childId: 'children-1', meetingId: 'meetings-1' });

  await press('Remove action item 1');
  await press('Save');

  expect(readDataset(database).actionItems).toEqual([dataset.actionItems[1]]);
});

test('deleting a meeting keeps its follow-up and clears the link', async () => {
  const { database } = await renderApp(
    buildDataset({ meetings: [{}], followUps: [{ meetingId: 'meetings-1' }] }),
  );
  await press(/Annual review/);

  await press('Delete meeting');
  await press('Delete');

  expect(readDataset(database)).toMatchObject({ meetings: [], followUps: [{ meetingId: null }] });
});

test('a detail screen whose record is gone says so', async () => {
  await renderApp(buildDataset());

  await openRoute('/meeting/detail', { meetingId: 'deleted' });

  expect(screen.getByText('This record isn’t here')).toBeOnTheScreen();
});

describe('the meeting draft', () => {
  async function typeConcerns() {
    const app = await openNewMeeting();
    await typeText('Concerns', 'Half-typed concern');
    await advanceTime(600);
    return app;
  }

  /** Starts a second app on a copy of the database, as it was before any unmount ran. */
  async function restartApp({ adapters, database }) {
    const copy = openEmptyDatabase(database.serializeSync());
    screen.unmount();
    await launchApp({ ...adapters, openDatabase: () => copy });
    return copy;
  }

  test('is offered again after the OS ends the app', async () => {
    await restartApp(await typeConcerns());

    await press('Open draft');
    await press('Continue');

    expect(screen.getByLabelText('Concerns')).toHaveDisplayValue('Half-typed concern');
  });

  test('is guarded against discarding once it is restored', async () => {
    await restartApp(await typeConcerns());
    await press('Open draft');
    await press('Continue');

    await press('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('restores its action items', async () => {
    const app = await openNewMeeting();
    await press('Add action item');
    await typeText('Action item 1', 'Send the log');
    await advanceTime(600);
    const database = await restartApp(app);

    await press('Open draft');
    await press('Continue');
    await press('Save');

    expect(readDataset(database).actionItems).toMatchObject([{ text: 'Send the log' }]);
  });

  test('is written at once when the app leaves the foreground', async () => {
    const { database } = await openNewMeeting();
    await typeText('Concerns', 'Last words');

    await setAppState('background');

    expect(listMeetingDraftKeys(database, 'children-1')).toHaveLength(1);
  });

  test.each([['Save'], ['Close', 'Discard']])(
    'is removed by %s, even with a write pending',
    async (...buttonNames) => {
      const { database } = await typeConcerns();
      await typeText('Concerns', 'Half-typed concern, continued');

      for (const name of buttonNames) await press(name);
      await advanceTime(1000);

      expect(listMeetingDraftKeys(database, 'children-1')).toEqual([]);
    },
  );

  test('is removed when the text is deleted again', async () => {
    const { database } = await typeConcerns();

    await typeText('Concerns', '');
    await press('Close');

    expect(listMeetingDraftKeys(database, 'children-1')).toEqual([]);
  });
});

describe('the contact log', () => {
  async function openContactLog() {
    const app = await renderApp(buildDataset({ contactLogEntries: [{}] }));
    await openTab('Meetings');
    await selectOption('Contact log');
    return app;
  }

  test('a new entry can use a suggested earlier name', async () => {
    const { database } = await openContactLog();
    await press('Log contact');

    await press('Front office');
    await selectOption('The school did');
    await typeText('What was said', 'The bus is late');
    await press('Save');

    expect(readDataset(database).contactLogEntries[1]).toMatchObject({
      contactName: 'Front office',
      initiatedBy: 'school',
      note: 'The bus is late',
    });
  });

  test('"Add follow-up" is prefilled from the entry', async () => {
    await openContactLog();

    await press(/^Add follow-up for Front office/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Follow up with Front office');
    expect(getControl('Call', 'radio')).toBeChecked();
  });
});
