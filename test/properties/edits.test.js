import fc from 'fast-check';

import { deleteChild } from '../../src/db/children.repository';
import { readDataset } from '../../src/db/dataset.repository';
import { deleteFollowUp } from '../../src/db/followUps.repository';
import { deleteGoal } from '../../src/db/goals.repository';
import { deleteMeeting } from '../../src/db/meetings.repository';
import { deleteService } from '../../src/db/services.repository';
import { subscribeToDataVersion } from '../../src/db/transactions';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { createBackupFile } from '../../src/services/backup.service';
import { saveChild } from '../../src/services/child.service';
import { saveFollowUp, setFollowUpCompletedAt } from '../../src/services/followUp.service';
import { saveGoal, saveProgressNote } from '../../src/services/goal.service';
import { saveMeeting } from '../../src/services/meeting.service';
import { removeRecord } from '../../src/services/records.service';
import { saveService } from '../../src/services/servicePlan.service';
import { saveSessions } from '../../src/services/session.service';
import { getCurrentTimestamp } from '../../src/utils/dates';
import { createDependencies } from '../support/database';
import { buildCompleteDataset, omitNotificationIds } from '../support/records';
import * as arbitraries from './arbitraries';

const TEMPLATES = buildCompleteDataset();

function getNewFields(key, fields) {
  return { ...TEMPLATES[key][0], id: undefined, ...fields };
}

function defineDeletion(key, deleteRecord) {
  return [key, (dependencies, record) => removeRecord(dependencies, deleteRecord, record.id)];
}

// Each operation is [collection, apply]; `apply` receives one existing record of that collection.
const OPERATIONS = [
  [
    'children',
    (dependencies, child, { text }) =>
      saveChild(dependencies, getNewFields('children', { name: text })),
  ],
  [
    'children',
    (dependencies, child, { text }) => saveChild(dependencies, { ...child, notes: text }),
  ],
  [
    'children',
    (dependencies, { id }) => saveService(dependencies, getNewFields('services', { childId: id })),
  ],
  [
    'children',
    (dependencies, { id }) => saveGoal(dependencies, getNewFields('goals', { childId: id })),
  ],
  [
    'children',
    (dependencies, { id }, { text, date }) =>
      saveMeeting(dependencies, getNewFields('meetings', { childId: id }), [
        { text, dueDate: date },
        { text },
      ]),
  ],
  [
    'children',
    (dependencies, { id }, { timestamp }) =>
      saveFollowUp(dependencies, getNewFields('followUps', { childId: id, reminderAt: timestamp })),
  ],
  [
    'meetings',
    (dependencies, meeting, { timestamp }) =>
      saveMeeting(dependencies, { ...meeting, dateTime: timestamp }, []),
  ],
  [
    'services',
    (dependencies, { id }, { date }) =>
      saveSessions(dependencies, [getNewFields('sessions', { serviceId: id, date })]),
  ],
  [
    'goals',
    (dependencies, { id }, { text }) =>
      saveProgressNote(dependencies, getNewFields('progressNotes', { goalId: id, note: text })),
  ],
  [
    'followUps',
    (dependencies, followUp, { timestamp }) =>
      saveFollowUp(dependencies, { ...followUp, meetingId: null, reminderAt: timestamp }),
  ],
  [
    'followUps',
    (dependencies, { id, completedAt }, { timestamp }) =>
      setFollowUpCompletedAt(dependencies, id, completedAt ? null : timestamp),
  ],
  defineDeletion('children', deleteChild),
  defineDeletion('meetings', deleteMeeting),
  defineDeletion('services', deleteService),
  defineDeletion('goals', deleteGoal),
  defineDeletion('followUps', deleteFollowUp),
];

const steps = fc.array(
  fc.record({
    operationIndex: fc.nat(OPERATIONS.length - 1),
    recordIndex: fc.nat(),
    text: arbitraries.requiredText,
    date: arbitraries.date,
    timestamp: arbitraries.timestamp,
  }),
  { minLength: 10, maxLength: 30 },
);

/** Runs `checkState` after any sequence of edits, with reminders synced as the app syncs them. */
function assertAfterAnyEdits(checkState) {
  const property = fc.asyncProperty(steps, async (sequence) => {
    const dependencies = createDependencies(buildCompleteDataset());
    await dependencies.reminderScheduler.requestPermission();
    let lastSync;
    const unsubscribe = subscribeToDataVersion(() => {
      lastSync = dependencies.reminderSync.syncReminders();
    });
    for (const step of sequence) {
      const [key, applyOperation] = OPERATIONS[step.operationIndex];
      const records = readDataset(dependencies.database)[key];
      if (records.length > 0)
        applyOperation(dependencies, records[step.recordIndex % records.length], step);
      // Yielding lets a sync start, so later edits overlap with it.
      await Promise.resolve();
    }
    unsubscribe();
    await lastSync;
    checkState(dependencies, readDataset(dependencies.database));
  });
  return fc.assert(property, arbitraries.RUN_OPTIONS);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T12:00:00Z') }));

test('any sequence of edits leaves no orphan row', () =>
  assertAfterAnyEdits(({ database }) => {
    expect(database.getAllSync('PRAGMA foreign_key_check')).toEqual([]);
  }));

test('any sequence of edits leaves reminders that match the open follow-ups', () =>
  assertAfterAnyEdits(({ reminderScheduler }, { followUps }) => {
    const expectedEntries = followUps
      .filter(
        ({ completedAt, reminderAt }) =>
          !completedAt && reminderAt && reminderAt > getCurrentTimestamp(),
      )
      .map(({ id, reminderAt }) => [
        id,
        expect.objectContaining({ fireAt: Date.parse(reminderAt) }),
      ]);

    expect(Object.fromEntries(reminderScheduler.scheduledById)).toEqual(
      Object.fromEntries(expectedEntries),
    );
  }));

test('any sequence of edits leaves a backup that imports', () =>
  assertAfterAnyEdits((dependencies, dataset) => {
    const { file } = createBackupFile(dependencies);

    expect(parseBackup(Buffer.from(file.text)).dataset).toEqual(omitNotificationIds(dataset));
  }));
