import { fireEvent } from 'expo-router/testing-library';
import { act } from 'react';

import { readDataset } from '../../src/db/dataset.repository';
import { getSettings } from '../../src/db/settings.repository';
import { createPickedFile } from '../fakes/fakeAdapters';
import {
  advanceTime,
  getControl,
  importFile,
  openRoute,
  press,
  renderApp,
  screen,
  typeText,
} from '../support/app';
import { setWriteFailure } from '../support/database';
import { buildCompleteDataset, buildDataset, encodeBackup, readFixture } from '../support/records';

const VALID_BACKUP = readFixture('backups/valid_spec_fields_only.json');

async function openExport(dataset = buildCompleteDataset(), options = {}) {
  const app = await renderApp(dataset, options);
  await openRoute('/export', { childId: 'children-1' });
  return app;
}

describe('the date of the last backup', () => {
  test('is recorded when the parent confirms a share', async () => {
    await openExport();

    await press(/Export backup/);
    await press('Yes, it’s saved');

    expect(screen.getByText('Last backup Jan 14 · all children')).toBeOnTheScreen();
  });

  test('is not recorded when the parent did not save the shared file', async () => {
    const { database } = await openExport();

    await press(/Export backup/);
    await press('Not saved');

    expect(getSettings(database).lastBackupAt).toBeNull();
  });

  test.each([
    { outcome: 'saved', saveFile: async () => 'saved', isRecorded: true },
    { outcome: 'canceled', saveFile: async () => 'canceled', isRecorded: false },
    { outcome: 'failed', saveFile: () => Promise.reject(new Error('mismatch')), isRecorded: false },
  ])(
    'after a $outcome "Save to device", isRecorded is $isRecorded',
    async ({ saveFile, isRecorded }) => {
      const { database, files } = await openExport();
      files.saveFile.mockImplementation(saveFile);

      await press(/Save to device/);

      expect(getSettings(database).lastBackupAt !== null).toBe(isRecorded);
    },
  );
});

test('without a share sheet the backup is saved to the device', async () => {
  const { files } = await openExport();
  files.isSharingAvailable.mockResolvedValue(false);

  await press(/Export backup/);

  expect(files.saveFile).toHaveBeenCalledWith(
    expect.objectContaining({ mimeType: 'application/json' }),
  );
});

test.each([
  {
    lastBackupAt: '2026-12-10T12:00:00.000Z',
    lastModifiedAt: '2027-01-02T12:00:00.000Z',
    hasPrompt: true,
  },
  {
    lastBackupAt: '2026-12-20T12:00:00.000Z',
    lastModifiedAt: '2027-01-02T12:00:00.000Z',
    hasPrompt: false,
  },
  {
    lastBackupAt: '2026-12-10T12:00:00.000Z',
    lastModifiedAt: '2026-12-09T12:00:00.000Z',
    hasPrompt: false,
  },
])(
  'Home’s prompt is $hasPrompt for a backup at $lastBackupAt and a change at $lastModifiedAt',
  async ({ hasPrompt, ...settings }) => {
    await renderApp(buildDataset(), { settings });

    expect(screen.queryByText('Back up now') !== null).toBe(hasPrompt);
  },
);

describe('import', () => {
  test('the preview compares counts and says how many newer records would be lost', async () => {
    const { files } = await openExport(
      buildDataset({ goals: [{ updatedAt: '2027-01-10T00:00:00.000Z' }] }),
    );

    await importFile(files, VALID_BACKUP);

    expect(screen.getByLabelText('Goals: Backup 3, This phone 1')).toBeOnTheScreen();
    expect(screen.getByText(/^1 record added or changed/)).toBeOnTheScreen();
  });

  test('Cancel changes nothing', async () => {
    const { database, files } = await openExport();
    const datasetBefore = readDataset(database);

    await importFile(files, VALID_BACKUP);
    await press('Cancel');

    expect(readDataset(database)).toEqual(datasetBefore);
  });

  test('"Restoring…" is shown before the records are replaced', async () => {
    const { database, files } = await openExport();
    await importFile(files, VALID_BACKUP);

    await act(async () => {
      fireEvent.press(getControl('Replace all'));
    });

    expect(screen.getByText('Restoring…')).toBeOnTheScreen();
    expect(readDataset(database).children[0].name).toBe('Maya');
    await advanceTime();
  });

  test('Replace all leads to the Home of an imported child', async () => {
    const { files } = await openExport();

    await importFile(files, VALID_BACKUP);
    await press('Replace all');

    expect(getControl('Zoë, switch child')).toBeOnTheScreen();
  });

  test('a backup without children leads to the empty state', async () => {
    const { files } = await openExport();

    await importFile(files, encodeBackup(buildDataset({ children: [] })));
    await press('Replace all');

    expect(getControl('Create child profile')).toBeOnTheScreen();
  });

  test('a failed replacement says that nothing changed', async () => {
    const { database, files } = await openExport();
    await importFile(files, VALID_BACKUP);
    setWriteFailure(database, true);

    await press('Replace all');

    expect(screen.getByText(/out of storage.*Nothing on this phone was changed/)).toBeOnTheScreen();
  });

  test('a file over 50 MB is refused before it is read', async () => {
    const { files } = await openExport();
    const pickedFile = createPickedFile(VALID_BACKUP, 50 * 1024 * 1024 + 1);
    files.pickFile.mockResolvedValue(pickedFile);

    await press(/Import backup/);

    expect(screen.getByText(/larger than 50 MB/)).toBeOnTheScreen();
    expect(pickedFile.readBytes).not.toHaveBeenCalled();
    expect(pickedFile.removeCopy).toHaveBeenCalled();
  });
});

test('Delete all data stays disabled until DELETE is typed', async () => {
  await renderApp(buildDataset());
  await openRoute('/settings/delete-all');

  await typeText('Type DELETE to confirm', 'DELET');

  expect(getControl('Delete all data')).toBeDisabled();
});

test('cached exports older than a day are removed at launch', async () => {
  const { files } = await renderApp(buildDataset(), {
    configure(adapters) {
      adapters.files.cachedFiles = [25, 23].map((hours) => ({
        name: `${hours} hours`,
        modifiedAt: Date.now() - hours * 3_600_000,
      }));
    },
  });

  expect(files.cachedFiles).toMatchObject([{ name: '23 hours' }]);
});
