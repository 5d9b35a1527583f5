import { upsertMeetingDraft } from '../../src/db/meetingDrafts.repository';
import { getSettings } from '../../src/db/settings.repository';
import { createBackupFile } from '../../src/services/backup.service';
import { deleteAllData, saveSettings } from '../../src/services/settings.service';
import { createDatabase, createDependencies } from '../support/database';
import { buildDataset } from '../support/records';

const MARKER = 'confidential';

function createFilledDependencies() {
  const followUps = [
    { title: MARKER, reminderAt: '2099-01-01T12:00:00.000Z' },
    { reminderAt: '2099-01-02T12:00:00.000Z' },
  ];
  return createDependencies(
    buildDataset({
      children: [{ name: MARKER }],
      meetings: [{ notes: `${MARKER} `.repeat(1000) }],
      followUps,
    }),
  );
}

test('no record or draft text is left in the database file', () => {
  const dependencies = createFilledDependencies();
  const readFileText = () => Buffer.from(dependencies.database.serializeSync()).toString('latin1');
  upsertMeetingDraft(
    dependencies.database,
    { childId: 'children-1', meetingId: null },
    { notes: MARKER },
  );
  expect(readFileText()).toContain(MARKER);

  deleteAllData(dependencies);

  expect(readFileText()).not.toContain(MARKER);
});

test('no cached export is left', () => {
  const dependencies = createFilledDependencies();
  createBackupFile(dependencies);

  deleteAllData(dependencies);

  expect(dependencies.files.cachedFiles).toEqual([]);
});

test('no scheduled or delivered notification is left', async () => {
  const dependencies = createFilledDependencies();
  const { reminderScheduler, reminderSync } = dependencies;
  await reminderSync.resetReminders();
  reminderScheduler.fireReminder('followUps-1');

  deleteAllData(dependencies);
  await reminderSync.syncReminders();

  expect([...reminderScheduler.scheduledById.keys(), ...reminderScheduler.deliveredIds]).toEqual(
    [],
  );
});

test('the settings are those of a fresh install', () => {
  const dependencies = createFilledDependencies();
  saveSettings(dependencies, {
    lockEnabled: true,
    disclaimerAccepted: true,
    reminderTime: '18:00',
  });

  deleteAllData(dependencies);

  expect(getSettings(dependencies.database)).toEqual(getSettings(createDatabase()));
});
