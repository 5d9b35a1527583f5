import { readDataset } from '../../src/db/dataset.repository';
import {
  advanceTime,
  getControl,
  leaveApp,
  openRoute,
  pickDate,
  press,
  renderApp,
  screen,
  typeText,
} from '../support/app';
import { buildDataset } from '../support/records';

const childId = 'children-1';

test.each(['00:05', '23:55'])('a session date picked at %s keeps its day', async (time) => {
  const { database } = await renderApp(buildDataset({ services: [{}] }), {
    now: `2027-01-14T${time}:00`,
  });
  await press('Log a session of Speech');
  expect(getControl('Date: Today, Jan 14')).toBeOnTheScreen();

  await pickDate('Date', '2027-01-04', time);
  await press('Save');

  expect(readDataset(database).sessions[0].date).toBe('2027-01-04');
});

test.each([
  ['00:05', '12:05 AM'],
  ['23:55', '11:55 PM'],
])('a meeting at %s keeps its day', async (time, timeLabel) => {
  await renderApp(buildDataset());
  await openRoute('/meeting/form', { childId });

  await pickDate('Date', '2027-01-21');
  await pickDate('Time', '2027-01-14', time);
  await press('Save');

  expect(screen.getByText(`Thursday, ${timeLabel}`)).toBeOnTheScreen();
});

test.each([
  { state: 'open', passTime: advanceTime },
  { state: 'in the background', passTime: leaveApp },
])(
  'crossing Sunday midnight while $state moves the week and the overdue count',
  async ({ passTime }) => {
    const dataset = buildDataset({
      services: [{}],
      sessions: [{}],
      followUps: [{ dueDate: '2027-01-17' }],
    });
    await renderApp(dataset, { now: '2027-01-17T23:59:00' });
    expect(screen.getByText('30/60 min')).toBeOnTheScreen();
    expect(getControl('0 overdue follow-ups')).toBeOnTheScreen();

    await passTime(120_000);

    expect(screen.getByText('0/60 min')).toBeOnTheScreen();
    expect(getControl('1 overdue follow-up')).toBeOnTheScreen();
  },
);

test.each(['2027-03-14', '2027-11-07'])(
  'a 9:00 reminder stays at 9:00 on the daylight-saving change of %s',
  async (dueDate) => {
    const { reminderScheduler } = await renderApp(buildDataset());
    await openRoute('/follow-up/form', { childId });

    await typeText('Title', 'Call');
    await pickDate('Due date', dueDate);
    await press('Remind me', 'switch');
    await press('Save');

    const [{ fireAt }] = reminderScheduler.scheduledById.values();
    expect(new Date(fireAt)).toEqual(new Date(`${dueDate}T09:00:00`));
  },
);

test('the project’s time zone is in effect', () => {
  expect(new Date('2027-01-14T12:00:00Z').getTimezoneOffset()).not.toBe(0);
});
