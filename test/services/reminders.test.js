import { deleteChild } from '../../src/db/children.repository';
import { getFollowUp } from '../../src/db/followUps.repository';
import { restoreBackup } from '../../src/services/backup.service';
import { saveFollowUp } from '../../src/services/followUp.service';
import { removeRecord } from '../../src/services/records.service';
import { createReminderSync } from '../../src/services/reminder.service';
import { shiftDate, toTimestamp } from '../../src/utils/dates';
import { createDependencies } from '../support/database';
import { buildDataset, RECORD_TIMESTAMP, TODAY } from '../support/records';

/** The reminder of "followUps-N" is N days after today. */
function buildReminderDataset(reminderCount) {
  const followUps = Array.from({ length: reminderCount }, (_, index) => ({
    reminderAt: toTimestamp(shiftDate(TODAY, index + 1), '09:00'),
  }));
  return buildDataset({ followUps });
}

async function createSyncedDependencies(dataset) {
  const dependencies = createDependencies(dataset);
  await dependencies.reminderScheduler.requestPermission();
  await dependencies.reminderSync.syncReminders();
  return dependencies;
}

function listIds(count, firstNumber = 1) {
  return Array.from({ length: count }, (_, index) => `followUps-${firstNumber + index}`);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(toTimestamp(TODAY, '12:00')) }));

test('of 100 future reminders the soonest 60 are scheduled', async () => {
  const dataset = buildReminderDataset(100);
  dataset.followUps.reverse();

  const { reminderScheduler } = await createSyncedDependencies(dataset);

  expect(await reminderScheduler.listScheduledIds()).toEqual(listIds(60));
});

test('when a reminder fires, the 61st is scheduled at the next sync', async () => {
  const { reminderScheduler, reminderSync } = await createSyncedDependencies(
    buildReminderDataset(100),
  );
  jest.setSystemTime(new Date(toTimestamp('2027-01-15', '09:01')));
  reminderScheduler.fireReminder('followUps-1');

  await reminderSync.syncReminders();

  expect(await reminderScheduler.listScheduledIds()).toEqual(listIds(60, 2));
});

test('importing twice duplicates no reminder', async () => {
  const dependencies = createDependencies();
  const backup = { dataset: buildReminderDataset(100) };

  restoreBackup(dependencies, backup);
  restoreBackup(dependencies, backup);
  await dependencies.reminderSync.syncReminders();

  expect(await dependencies.reminderScheduler.listScheduledIds()).toEqual(listIds(60));
});

test('completed follow-ups and past reminders are not scheduled', async () => {
  const followUps = [
    { reminderAt: toTimestamp('2027-02-01'), completedAt: RECORD_TIMESTAMP },
    { reminderAt: RECORD_TIMESTAMP },
  ];

  const { reminderScheduler } = await createSyncedDependencies(buildDataset({ followUps }));

  expect(await reminderScheduler.listScheduledIds()).toEqual([]);
});

test('a sync with no change schedules nothing again', async () => {
  const { reminderScheduler, reminderSync } = await createSyncedDependencies(
    buildReminderDataset(3),
  );
  const schedule = jest.spyOn(reminderScheduler, 'schedule');

  await reminderSync.syncReminders();

  expect(schedule).not.toHaveBeenCalled();
});

test('the first sync after a launch schedules again what the system still lists', async () => {
  const { database, reminderScheduler } = await createSyncedDependencies(buildReminderDataset(3));
  const schedule = jest.spyOn(reminderScheduler, 'schedule');

  await createReminderSync(database, reminderScheduler).syncReminders();

  expect(schedule).toHaveBeenCalledTimes(3);
});

test('an edited reminder time replaces the scheduled one', async () => {
  const dataset = buildReminderDataset(1);
  const dependencies = await createSyncedDependencies(dataset);
  const reminderAt = toTimestamp('2027-03-01', '08:00');

  saveFollowUp(dependencies, { ...dataset.followUps[0], reminderAt });
  await dependencies.reminderSync.syncReminders();

  expect([...dependencies.reminderScheduler.scheduledById.values()]).toMatchObject([
    { fireAt: Date.parse(reminderAt) },
  ]);
});

test('deleting a child cancels its reminders', async () => {
  const dependencies = await createSyncedDependencies(buildReminderDataset(3));

  removeRecord(dependencies, deleteChild, 'children-1');
  await dependencies.reminderSync.syncReminders();

  expect(await dependencies.reminderScheduler.listScheduledIds()).toEqual([]);
});

test('one scheduling failure does not stop the others', async () => {
  const { reminderScheduler, reminderSync } = createDependencies(buildReminderDataset(3));
  await reminderScheduler.requestPermission();
  jest.spyOn(reminderScheduler, 'schedule').mockRejectedValueOnce(new Error('failed'));

  await reminderSync.syncReminders();

  expect(await reminderScheduler.listScheduledIds()).toEqual(listIds(2, 2));
});

test('storing a notification id does not count as an edit', async () => {
  const { database } = await createSyncedDependencies(buildReminderDataset(1));

  expect(getFollowUp(database, 'followUps-1')).toMatchObject({
    notificationId: 'followUps-1',
    updatedAt: RECORD_TIMESTAMP,
  });
});
