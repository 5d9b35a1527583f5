import { readDataset } from '../../src/db/dataset.repository';
import {
  getControl,
  openRoute,
  openTab,
  pickDate,
  press,
  renderApp,
  screen,
  selectOption,
} from '../support/app';
import { buildDataset } from '../support/records';

const SUMMER_OPTIONS = { now: '2027-07-20T12:00:00' };

test('a break added in the calendar makes its week plan nothing', async () => {
  await renderApp(buildDataset({ services: [{}] }));
  await openTab('More');
  await press(/School calendar/);
  await press('Add no-school dates');

  await press('Snow day');
  await pickDate('First day', '2027-01-11');
  await pickDate('Last day', '2027-01-15');
  await press('Save');
  await press('Back');
  await openTab('Services');

  expect(screen.getByText('0/0 min (No school)')).toBeOnTheScreen();
});

test('starting a new year from Home archives the old one and adds a summer break', async () => {
  const { database } = await renderApp(
    buildDataset({ children: [{ grade: '3' }] }),
    SUMMER_OPTIONS,
  );

  await press('Start new school year');
  await press('Save');

  expect(readDataset(database)).toMatchObject({
    children: [{ schoolYearStart: '2027-08-24', schoolYearEnd: '2028-06-11' }],
    pastSchoolYears: [{ startDate: '2026-08-24', endDate: '2027-06-11', grade: '3' }],
    schoolBreaks: [{ name: 'Summer break', startDate: '2027-06-12', endDate: '2027-08-23' }],
  });
});

test('a new year that overlaps the old one gets an inline error', async () => {
  await renderApp(buildDataset(), SUMMER_OPTIONS);
  await press('Start new school year');

  await pickDate('Start date', '2027-06-11');

  expect(screen.getByText('The new year must start after the current one ends')).toBeOnTheScreen();
  expect(getControl('Save')).toBeDisabled();
});

test('breaks of earlier years are listed on request', async () => {
  await renderApp(
    buildDataset({ schoolBreaks: [{ startDate: '2025-12-22', endDate: '2026-01-02' }] }),
  );
  await openRoute('/calendar', { childId: 'children-1' });

  await press('Show earlier no-school dates');

  expect(getControl(/Winter break/)).toBeOnTheScreen();
});

test('a past year is a range on the service screen', async () => {
  await renderApp(
    buildDataset({
      services: [{}],
      pastSchoolYears: [{}],
      sessions: [{ date: '2026-03-03', minutes: 50 }, {}],
    }),
  );
  await openRoute('/service/detail', { serviceId: 'services-1' });

  await selectOption('2025–26');

  expect(screen.getByLabelText('Delivered: 50')).toBeOnTheScreen();
});
