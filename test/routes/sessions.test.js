import { fireEvent } from 'expo-router/testing-library';

import { readDataset } from '../../src/db/dataset.repository';
import {
  getControl,
  openRoute,
  pickDate,
  press,
  renderApp,
  runAction,
  screen,
  selectOption,
  typeText,
} from '../support/app';
import { buildDataset, TODAY } from '../support/records';

async function openSessionForm(partialDataset) {
  const app = await renderApp(
    buildDataset({ services: [{ defaultSessionMinutes: 25 }], ...partialDataset }),
  );
  await press('Log a session of Speech');
  return app;
}

test('"+" then Save logs today’s usual session, with a haptic', async () => {
  const { database, haptics } = await openSessionForm();

  await press('Save');

  expect(readDataset(database).sessions).toMatchObject([
    { date: TODAY, minutes: 25, status: 'delivered' },
  ]);
  expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
});

test('Undo removes the session that was just logged', async () => {
  await openSessionForm();
  await press('Save');

  await press('Undo');

  expect(screen.getByText('0/60 min')).toBeOnTheScreen();
});

test('a double tap on Save logs one session', async () => {
  const { database } = await openSessionForm();
  const saveButton = getControl('Save');

  await runAction(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(readDataset(database).sessions).toHaveLength(1);
});

test.each(['0', '601', '2.5', 'half an hour'])('%s minutes gets an inline error', async (text) => {
  await openSessionForm();

  await typeText('Minutes', text);

  expect(screen.getByText('Enter 1 to 600 minutes')).toBeOnTheScreen();
  expect(getControl('Save')).toBeDisabled();
});

test('a missed session stores its reason', async () => {
  const { database } = await openSessionForm();

  await selectOption('Missed');
  await selectOption('Provider absent');
  await press('Save');

  expect(readDataset(database).sessions).toMatchObject([
    { status: 'missed', missedReason: 'provider_absent' },
  ]);
});

test('a reason is dropped when the session is changed to delivered', async () => {
  const { database } = await openSessionForm();

  await selectOption('Missed');
  await selectOption('Provider absent');
  await selectOption('Delivered');
  await press('Save');

  expect(readDataset(database).sessions[0].missedReason).toBeNull();
});

test('a second session on one day is pointed out and allowed', async () => {
  await openSessionForm({ sessions: [{ date: TODAY }] });

  expect(screen.getByText(/Already logged on this day: 30 min delivered/)).toBeOnTheScreen();
  expect(getControl('Save')).toBeEnabled();
});

describe('Log several', () => {
  async function openBatch(partialDataset, endDate) {
    const app = await renderApp(buildDataset({ services: [{}], ...partialDataset }));
    await openRoute('/service/detail', { serviceId: 'services-1' });
    await press('Log several');
    await pickDate('From', '2026-09-01');
    await pickDate('To', endDate);
    await press('Tue', 'checkbox');
    await press('Thu', 'checkbox');
    return app;
  }

  test('a term of twice-weekly sessions with three missed takes seven taps besides the dates', async () => {
    const { database } = await openBatch({}, '2026-12-18');

    for (const day of ['Thu, Sep 3', 'Tue, Sep 15', 'Thu, Oct 1'])
      await selectOption(`${day}, 2026: Missed`);
    await press('Save 32 sessions');

    const statuses = readDataset(database).sessions.map((session) => session.status);
    expect(statuses.filter((status) => status === 'delivered')).toHaveLength(29);
    expect(statuses.filter((status) => status === 'missed')).toHaveLength(3);
  });

  test('breaks, logged dates and skipped dates are not saved', async () => {
    const schoolBreaks = [{ startDate: '2026-09-03', endDate: '2026-09-03' }];
    const { database } = await openBatch(
      { schoolBreaks, sessions: [{ date: '2026-09-01' }] },
      '2026-09-10',
    );

    await selectOption('Tue, Sep 8, 2026: Skip');
    await press('Save 1 session');

    expect(readDataset(database).sessions.map((session) => session.date)).toEqual([
      '2026-09-01',
      '2026-09-10',
    ]);
  });

  test('a failure on the last date saves none of the dates', async () => {
    const { database } = await openBatch({}, '2026-09-10');
    database.execSync(`CREATE TRIGGER fail BEFORE INSERT ON sessions WHEN NEW.date = '2026-09-10'
      BEGIN SELECT RAISE(ABORT, 'injected'); END`);

    await press('Save 4 sessions');

    expect(readDataset(database).sessions).toEqual([]);
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });
});
