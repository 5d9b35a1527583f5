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
import { buildDataset } from '../support/records';

async function openProgressForm() {
  const app = await renderApp(
    buildDataset({ goals: [{ unit: 'times a day', baselineValue: 5, targetValue: 0 }] }),
  );
  await openRoute('/goal/detail', { goalId: 'goals-1' });
  await press('Add progress note');
  await selectOption('Progressing');
  return app;
}

test.each(['2.5', '2,5'])(
  'a measured value of %s is shown between baseline and target',
  async (text) => {
    await openProgressForm();

    await typeText('Measured value', text);
    await press('Save');

    for (const label of ['Baseline: 5', 'Latest: 2.5', 'Target: 0'])
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
  },
);

test.each(['fast', '1.2.3', '1,200'])(
  'a measured value of %s gets an inline error',
  async (text) => {
    await openProgressForm();

    await typeText('Measured value', text);

    expect(screen.getByText(/^Enter a number/)).toBeOnTheScreen();
    expect(getControl('Save')).toBeDisabled();
  },
);

test('a progress note cannot be dated in the future', async () => {
  await openProgressForm();

  await pickDate('Date', '2027-01-15');

  expect(screen.getByText('The date can’t be in the future')).toBeOnTheScreen();
});

test('an imported note with a future date shows why it cannot be saved', async () => {
  await renderApp(buildDataset({ goals: [{}], progressNotes: [{ date: '2027-03-01' }] }));

  await openRoute('/goal/progress-form', { goalId: 'goals-1', noteId: 'progressNotes-1' });

  expect(screen.getByText('The date can’t be in the future')).toBeOnTheScreen();
});

test('a goal marked met moves to its own section', async () => {
  await renderApp(buildDataset({ goals: [{}] }));
  await openTab('Goals');
  await press(/Reading/);
  await press('Edit');

  await selectOption('Met');
  await press('Save');
  await press('Back');

  expect(getControl('Met and discontinued', 'heading')).toBeOnTheScreen();
});

test('Home shows the goal with the most recent progress', async () => {
  const progressNotes = [{ goalId: 'goals-2', date: '2027-01-09' }, { date: '2027-01-08' }];
  await renderApp(buildDataset({ goals: [{}, { area: 'Math' }], progressNotes }));

  expect(getControl(/Math/)).toBeOnTheScreen();
  expect(screen.queryByText('Reading')).toBeNull();
});

test('deleting a goal removes its notes', async () => {
  const { database } = await renderApp(buildDataset({ goals: [{}], progressNotes: [{}] }));
  await press(/Reading/);

  await press('Delete goal');
  await press('Delete');

  expect(readDataset(database)).toMatchObject({ goals: [], progressNotes: [] });
});
