import {
  advanceTime,
  getControl,
  launchApp,
  openRoute,
  openTab,
  press,
  renderApp,
  screen,
} from '../support/app';
import { setWriteFailure } from '../support/database';
import { buildCompleteDataset, buildDataset } from '../support/records';

const hang = () => new Promise(() => {});

async function openExport() {
  const app = await renderApp(buildCompleteDataset());
  await openRoute('/export', { childId: 'children-1' });
  return app;
}

test('a database that fails to open gets an explanation and a retry', async () => {
  await renderApp(buildDataset(), {
    configure: ({ openDatabase }) =>
      openDatabase.mockImplementationOnce(() => {
        throw new Error('disk I/O error');
      }),
  });
  expect(screen.getByText('Your records couldn’t be opened')).toBeOnTheScreen();

  await press('Try again');

  expect(screen.getByText('Maya')).toBeOnTheScreen();
});

test('a database newer than the app is explained and left as it is', async () => {
  const { adapters, database } = await renderApp(buildDataset());
  screen.unmount();
  database.execSync('PRAGMA user_version = 99');
  const bytesBefore = database.serializeSync();

  await launchApp(adapters);

  expect(screen.getByText('Minutekeep needs an update')).toBeOnTheScreen();
  expect(Buffer.from(database.serializeSync()).equals(Buffer.from(bytesBefore))).toBe(true);
});

test('a render error gets a recovery screen that leads back to Home', async () => {
  const { database } = await renderApp(buildDataset());
  database.execSync('ALTER TABLE supports RENAME TO broken');
  // React reports the error that the boundary catches.
  console.error.mockImplementation(() => {});

  await openTab('Supports');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await press('Try again');

  expect(screen.getByText('Minutes this week')).toBeOnTheScreen();
});

test('a failed write outside a form is reported and changes nothing on screen', async () => {
  const { database } = await renderApp(buildDataset({ followUps: [{}] }));
  await openTab('Follow-ups');
  setWriteFailure(database, true);

  await press('Email the OT', 'checkbox');

  expect(screen.getByRole('alert', { name: /Couldn’t save/ })).toBeOnTheScreen();
  expect(getControl('Email the OT', 'checkbox')).not.toBeChecked();
});

test.each([
  { outcome: 'fails', createPdf: () => Promise.reject(new Error('print failed')) },
  { outcome: 'hangs', createPdf: hang },
])('a print that $outcome is reported and can be tried again', async ({ createPdf }) => {
  const { files, printing } = await openExport();
  printing.createPdf.mockImplementationOnce(createPdf);

  await press('Create PDF');
  if (createPdf === hang) await advanceTime(60_000);
  expect(screen.getByText(/Couldn’t create or share the PDF/)).toBeOnTheScreen();
  await press('Create PDF');

  expect(files.openShareSheet).toHaveBeenCalledTimes(1);
});

describe.each([
  { method: 'openShareSheet', buttonName: 'Create PDF', message: /Couldn’t create or share/ },
  { method: 'openShareSheet', buttonName: /Export backup/, message: /backup wasn’t saved/ },
  { method: 'saveFile', buttonName: /Save to device/, message: /backup wasn’t saved/ },
  { method: 'pickFile', buttonName: /Import backup/, message: /Couldn’t open the file/ },
])('$method behind $buttonName', ({ method, buttonName, message }) => {
  test('a rejection is reported', async () => {
    const { files } = await openExport();
    files[method].mockRejectedValue(new Error('failed'));

    await press(buttonName);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('a hang leaves the button usable', async () => {
    const { files } = await openExport();
    files[method].mockImplementation(hang);

    await press(buttonName);
    await press(buttonName);

    expect(files[method]).toHaveBeenCalledTimes(2);
  });
});
