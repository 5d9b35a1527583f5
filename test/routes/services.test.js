import { readDataset } from '../../src/db/dataset.repository';
import minutesCases from '../fixtures/minutes_cases.json';
import {
  getControl,
  openRoute,
  openTab,
  pickDate,
  press,
  renderApp,
  screen,
  selectOption,
  typeText,
} from '../support/app';
import { buildDataset, buildMinutesCaseDataset } from '../support/records';

const SERVICE_PARAMS = { serviceId: 'services-1' };

async function renderService(partialDataset, options) {
  const app = await renderApp(buildDataset({ services: [{}], ...partialDataset }), options);
  await openRoute('/service/detail', SERVICE_PARAMS);
  return app;
}

test('the October-start year reads 1,380 planned and 1,170 delivered', async () => {
  const minutesCase = minutesCases.find(({ name }) => name.includes('October start'));
  await renderApp(buildMinutesCaseDataset(minutesCase), { now: `${minutesCase.today}T12:00:00` });

  await openRoute('/service/detail', SERVICE_PARAMS);

  expect(screen.getByLabelText('Planned: 1,380')).toBeOnTheScreen();
  expect(screen.getByLabelText('Delivered: 1,170')).toBeOnTheScreen();
  expect(
    screen.getByText('84% delivered · 150 not made up · 60 not accounted for'),
  ).toBeOnTheScreen();
});

test('the list steps to the previous week', async () => {
  await renderApp(
    buildDataset({ services: [{}], sessions: [{ date: '2027-01-10', minutes: 45 }] }),
  );
  await openTab('Services');

  await press('Previous week');

  expect(screen.getByText('45/60 min (75%)')).toBeOnTheScreen();
});

test('the month view labels a converted weekly plan as an estimate', async () => {
  await renderApp(buildDataset({ services: [{}] }));
  await openTab('Services');

  await selectOption('Month');

  expect(screen.getByText('60 min a week · estimated 260 a month')).toBeOnTheScreen();
});

test('a service that ended in an earlier school year is listed on request', async () => {
  await renderApp(buildDataset({ services: [{ endDate: '2026-06-12', active: false }] }));
  await openTab('Services');

  await press('Show services from earlier years');

  expect(getControl(/^Speech/)).toBeOnTheScreen();
});

test('the figures table marks a closed week', async () => {
  await renderService({ services: [{ startDate: '2026-12-14' }], schoolBreaks: [{}] });

  await press('Show figures');

  expect(
    screen.getByLabelText('Dec 21 – 27, 2026: Delivered 0/0, Percent No school, Missed 0'),
  ).toBeOnTheScreen();
});

test('a custom range limits the balance and the sessions', async () => {
  await renderService({ sessions: [{ date: '2026-10-06', minutes: 20 }, { minutes: 45 }] });

  await selectOption('Custom');
  await pickDate('To', '2026-10-31');

  expect(screen.getByLabelText('Delivered: 20')).toBeOnTheScreen();
  expect(screen.queryByText('45 min')).toBeNull();
});

test('the balance lists missed minutes by reason', async () => {
  await renderService({
    sessions: [
      { status: 'missed', missedReason: 'no_provider' },
      { status: 'missed', minutes: 20 },
    ],
  });

  expect(screen.getByText('Missed: No provider 30 · No reason recorded 20')).toBeOnTheScreen();
});

test('the form reads the plan back', async () => {
  await renderApp(buildDataset());
  await press(/Add a service/);

  await typeText('Planned minutes', '60');
  await typeText('Usual session length', '30');

  expect(screen.getByText('2 × 30 min a week')).toBeOnTheScreen();
});

test('a service that ends before it starts gets an inline error', async () => {
  await renderApp(buildDataset());
  await press(/Add a service/);

  await pickDate('Start date', '2026-10-05');
  await pickDate('End date', '2026-10-01');

  expect(screen.getByText('The end date can’t be before the start date')).toBeOnTheScreen();
});

describe('changing the plan of a service with sessions', () => {
  async function editPlan(partialDataset) {
    const app = await renderService({ sessions: [{ date: '2026-12-01' }, {}], ...partialDataset });
    await press('Edit');
    await typeText('Planned minutes', '90');
    return app;
  }

  test('cannot be saved until the parent says why', async () => {
    await editPlan();

    expect(getControl('Save')).toBeDisabled();
  });

  test('a correction writes no prior plan', async () => {
    const { database } = await editPlan();

    await selectOption('Fixing a mistake');
    await press('Save');

    expect(readDataset(database)).toMatchObject({
      services: [{ plannedMinutes: 90 }],
      priorPlans: [],
    });
  });

  test('a change from a date keeps the old plan through the day before', async () => {
    const { database } = await editPlan();

    await selectOption('The plan changed');
    await pickDate('New plan starts', '2027-01-04');
    await press('Save');

    expect(readDataset(database).priorPlans).toMatchObject([
      { endDate: '2027-01-03', plannedMinutes: 60 },
    ]);
  });

  test('a second change on one date gets an inline error', async () => {
    await editPlan({ priorPlans: [{ endDate: '2026-12-31' }] });

    await selectOption('The plan changed');
    await pickDate('New plan starts', '2027-01-01');

    expect(screen.getByText('Another plan change is already on this date')).toBeOnTheScreen();
    expect(getControl('Save')).toBeDisabled();
  });

  test('a change to monthly ends the service and moves later sessions to a new one', async () => {
    const { database } = await editPlan();

    await selectOption('Month');
    await selectOption('The plan changed');
    await pickDate('New plan starts', '2027-01-01');
    await press('Save');

    const { services, sessions } = readDataset(database);
    expect(services).toMatchObject([
      { period: 'week', plannedMinutes: 60, endDate: '2026-12-31', active: false },
      { period: 'month', plannedMinutes: 90, startDate: '2027-01-01', active: true },
    ]);
    expect(sessions.map((session) => session.serviceId)).toEqual([services[0].id, services[1].id]);
  });
});

describe('the list of plans', () => {
  async function openPlans() {
    const app = await renderService({ priorPlans: [{ plannedMinutes: 30 }] });
    await press('Plans');
    return app;
  }

  test('an earlier plan can be corrected', async () => {
    await openPlans();

    await press(/^30 min a week/);
    await typeText('Planned minutes', '45');
    await press('Save');

    expect(screen.getByText('45 min a week')).toBeOnTheScreen();
  });

  test('deleting the latest plan makes the earlier one current', async () => {
    const { database } = await openPlans();

    await press('Delete latest plan');
    await press('Delete');

    expect(readDataset(database)).toMatchObject({
      services: [{ plannedMinutes: 30 }],
      priorPlans: [],
    });
  });
});

describe('ending a service', () => {
  async function endService() {
    const app = await renderService({ sessions: [{}] });
    await press('End service');
    await press('End service');
    return app;
  }

  test('keeps its sessions and moves it to its own section', async () => {
    await endService();

    await press('Back');
    await openTab('Services');

    expect(getControl('Ended services', 'heading')).toBeOnTheScreen();
    expect(screen.getByText('30/60 min (50%)')).toBeOnTheScreen();
  });

  test.each(['Undo', 'Resume service'])('is reversed by %s', async (buttonName) => {
    const { database } = await endService();

    await press(buttonName);

    expect(readDataset(database).services).toMatchObject([{ active: true, endDate: null }]);
  });
});

test('deleting a service removes its sessions', async () => {
  const { database } = await renderService({ sessions: [{}] });

  await press('Delete service');
  await press('Delete');

  expect(readDataset(database)).toMatchObject({ services: [], sessions: [] });
});
