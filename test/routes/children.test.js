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
  typeText,
} from '../support/app';
import { buildCompleteDataset, buildDataset } from '../support/records';

const SIBLING_DATASET = buildDataset({
  children: [{}, { name: 'Theo' }],
  goals: [{}, { childId: 'children-2', area: 'Gross motor' }],
  followUps: [{ childId: 'children-2', dueDate: '2027-01-02' }],
});

test('saving the first profile leads to Home', async () => {
  await renderApp();
  await press('I understand');
  await press('Create child profile');

  await typeText('Name or nickname', '  Maya ');
  await press('Save');

  expect(getControl('Maya, switch child')).toBeOnTheScreen();
  expect(getControl('Home', 'tab')).toBeSelected();
});

test('adding a child from another tab leads to that child’s Home', async () => {
  await renderApp(buildDataset());
  await openTab('Goals');
  await press('Maya, switch child');
  await press('Add child');

  await typeText('Name or nickname', 'Theo');
  await press('Save');

  expect(getControl('Theo, switch child')).toBeOnTheScreen();
  expect(getControl('Home', 'tab')).toBeSelected();
});

test('moving the start date past the end date shows the same error as moving the end date', async () => {
  await renderApp(buildDataset());
  await openRoute('/child/form', { childId: 'children-1' });

  await pickDate('School year starts', '2027-07-01');

  expect(screen.getByText('The end date must be after the start date')).toBeOnTheScreen();
});

test('a name past 60 characters gets an error and is not cut', async () => {
  await renderApp(buildDataset());
  await openRoute('/child/form');

  await typeText('Name or nickname', 'a'.repeat(61));

  expect(screen.getByText('Use 60 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name or nickname')).toHaveDisplayValue('a'.repeat(61));
});

test('the switcher shows a sibling’s overdue count', async () => {
  await renderApp(SIBLING_DATASET);

  await press('Maya, switch child');

  expect(getControl(/Theo/, 'radio')).toHaveTextContent(/1 overdue/);
});

test('switching child changes the records of a tab that was already open', async () => {
  await renderApp(SIBLING_DATASET);
  await openTab('Goals');
  await openTab('Home');
  await press('Maya, switch child');

  await selectOption(/Theo/);
  await openTab('Goals');

  expect(screen.getByText('Gross motor')).toBeOnTheScreen();
  expect(screen.queryByText('Reading')).toBeNull();
});

test('deleting a child first shows the counts of its records', async () => {
  await renderApp(buildCompleteDataset());
  await openRoute('/child/form', { childId: 'children-1' });

  await press('Delete profile');

  expect(
    screen.getByText(/• 1 meeting\s[^]*• 1 session\s[^]*• 1 contact log entry\s/),
  ).toBeOnTheScreen();
});

test('deleting the only child removes every record and shows the empty state', async () => {
  const { database } = await renderApp(buildCompleteDataset());
  await openRoute('/child/form', { childId: 'children-1' });

  await press('Delete profile');
  await press('Delete');

  expect(Object.values(readDataset(database)).flat()).toEqual([]);
  expect(getControl('Create child profile')).toBeOnTheScreen();
});

test('deleting the active child selects the sibling', async () => {
  await renderApp(SIBLING_DATASET);
  await press('Maya, switch child');
  await press('Edit Maya');

  await press('Delete profile');
  await press('Delete');

  expect(getControl('Theo, switch child')).toBeOnTheScreen();
});
