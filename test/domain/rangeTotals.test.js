import { ALL_DATES } from '../../src/config/limits';
import { getChild } from '../../src/db/children.repository';
import { getSchoolYear } from '../../src/domain/schoolYears';
import { startSchoolYear } from '../../src/services/calendar.service';
import { readBalance } from '../../src/services/minutes.service';
import { createDatabase, createDependencies } from '../support/database';
import { buildDataset, TODAY } from '../support/records';

function getBalance(partialDataset, range = ALL_DATES, today = TODAY) {
  const dataset = buildDataset(partialDataset);
  return readBalance(
    createDatabase(dataset),
    dataset.children[0],
    dataset.services[0],
    range,
    today,
  ).balance;
}

test('a service with no start date and no session has no balance', () => {
  expect(getBalance({ services: [{}] })).toBeNull();
});

test('a range that lies after today has no balance', () => {
  expect(
    getBalance(
      { services: [{}], sessions: [{}] },
      { startDate: '2027-02-01', endDate: '2027-02-28' },
    ),
  ).toBeNull();
});

test('the counted dates are whole weeks, through today', () => {
  const balance = getBalance(
    { services: [{ startDate: '2026-09-01' }] },
    { startDate: '2026-12-10', endDate: '2027-06-11' },
  );

  expect(balance).toMatchObject({ startDate: '2026-12-07', endDate: TODAY });
});

test('overlapping breaks count once', () => {
  const schoolBreaks = [
    { startDate: '2026-12-21', endDate: '2026-12-30' },
    { startDate: '2026-12-24', endDate: '2027-01-01' },
  ];

  expect(getBalance({ services: [{ startDate: '2026-12-14' }], schoolBreaks }).plannedMinutes).toBe(
    120,
  );
});

test('a session before the start date is delivered but not planned', () => {
  const balance = getBalance({
    services: [{ startDate: '2027-01-04' }],
    sessions: [{ date: '2026-12-01' }],
  });

  expect(balance).toMatchObject({
    plannedMinutes: 60,
    deliveredMinutes: 30,
    unaccountedMinutes: 60,
  });
});

test('an inactive service without an end date stops at its last session that is not a makeup', () => {
  const sessions = [
    { date: '2026-10-06' },
    { date: '2026-10-13', status: 'missed' },
    { date: '2026-12-01', status: 'makeup' },
  ];

  expect(getBalance({ services: [{ active: false }], sessions })).toMatchObject({
    plannedMinutes: 120,
    deliveredMinutes: 60,
  });
});

test('a makeup outside the range reduces only the all-dates figure', () => {
  const sessions = [
    { date: '2026-10-06', status: 'missed' },
    { date: '2026-12-01', status: 'makeup' },
  ];

  const balance = getBalance(
    { services: [{}], sessions },
    { startDate: '2026-10-01', endDate: '2026-10-31' },
  );

  expect(balance).toMatchObject({ outstandingMinutes: 30, allDatesOutstandingMinutes: 0 });
});

describe.each(['week', 'month'])('a service planned by the %s', (period) => {
  test.each(['2027-06-07', '2027-06-09', '2027-06-11', '2027-06-13', '2027-05-31'])(
    'keeps last year’s figures when a year that ends on %s is followed by a new one',
    (schoolYearEnd) => {
      const dataset = buildDataset({
        children: [{ schoolYearEnd }],
        services: [{ period }],
        sessions: [{ date: '2026-08-26' }, { date: '2027-05-25', status: 'missed' }],
      });
      const [child] = dataset.children;
      const dependencies = createDependencies(dataset);
      const { database } = dependencies;
      function readLastYear(today) {
        const { periods, ...figures } = readBalance(
          database,
          getChild(database, child.id),
          dataset.services[0],
          getSchoolYear(child),
          today,
        ).balance;
        return figures;
      }
      const figuresBefore = readLastYear('2027-07-20');

      startSchoolYear(dependencies, child, { startDate: '2027-08-23', endDate: '2028-06-09' });

      expect(readLastYear('2027-10-01')).toEqual(figuresBefore);
    },
  );
});
