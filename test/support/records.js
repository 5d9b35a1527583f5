import fs from 'node:fs';
import path from 'node:path';

import { createDatasetBuilder } from '../../dev/datasets/datasetBuilder';
import { serializeBackup } from '../../src/domain/backup/backupFormat';
import { toTimestamp } from '../../src/utils/dates';

/** A Thursday. Its week is January 11 to 17. */
export const TODAY = '2027-01-14';
export const RECORD_TIMESTAMP = '2027-01-01T12:00:00.000Z';

// With these defaults a record belongs to the first child, meeting, service or goal.
const DEFAULT_FIELDS = {
  children: { name: 'Maya', schoolYearStart: '2026-08-24', schoolYearEnd: '2027-06-11' },
  meetings: { childId: 'children-1', type: 'annual', dateTime: toTimestamp('2027-01-21', '15:15') },
  actionItems: { meetingId: 'meetings-1', text: 'Send the log' },
  services: {
    childId: 'children-1',
    name: 'Speech',
    plannedMinutes: 60,
    period: 'week',
    active: true,
  },
  sessions: { serviceId: 'services-1', date: '2027-01-12', minutes: 30, status: 'delivered' },
  goals: { childId: 'children-1', area: 'Reading', text: 'Read aloud', status: 'active' },
  progressNotes: {
    goalId: 'goals-1',
    date: '2027-01-08',
    rating: 'emerging',
    source: 'school_report',
  },
  supports: { childId: 'children-1', kind: 'accommodation', title: 'Extra time' },
  followUps: { childId: 'children-1', title: 'Email the OT', type: 'email', dueDate: '2027-01-20' },
  contactLogEntries: {
    childId: 'children-1',
    date: '2027-01-05',
    channel: 'call',
    contactName: 'Front office',
    initiatedBy: 'parent',
    note: 'Asked about the bus',
  },
  priorPlans: { serviceId: 'services-1', endDate: '2026-12-31', plannedMinutes: 30 },
  schoolBreaks: {
    childId: 'children-1',
    name: 'Winter break',
    startDate: '2026-12-21',
    endDate: '2027-01-01',
  },
  pastSchoolYears: { childId: 'children-1', startDate: '2025-08-25', endDate: '2026-06-12' },
};

/** Builds a dataset from partial records. Ids are "services-1", "services-2" and so on. */
export function buildDataset(partialDataset = {}) {
  const { dataset, addRecord } = createDatasetBuilder({ timestamp: RECORD_TIMESTAMP });
  for (const [key, records] of Object.entries({ children: [{}], ...partialDataset })) {
    for (const fields of records) addRecord(key, { ...DEFAULT_FIELDS[key], ...fields });
  }
  return dataset;
}

/** One record of every type. */
export function buildCompleteDataset() {
  return buildDataset(Object.fromEntries(Object.keys(DEFAULT_FIELDS).map((key) => [key, [{}]])));
}

export function encodeBackup(dataset, exportedAt = RECORD_TIMESTAMP) {
  return Buffer.from(serializeBackup(dataset, exportedAt));
}

/** Returns the part of `dataset` that a backup round trip preserves. */
export function omitNotificationIds(dataset) {
  return {
    ...dataset,
    followUps: dataset.followUps.map(({ notificationId, ...followUp }) => followUp),
  };
}

export function readFixture(relativePath) {
  return fs.readFileSync(path.join(__dirname, '../fixtures', relativePath));
}

export function buildMinutesCaseDataset({
  schoolYearEnd,
  service,
  priorPlans,
  schoolBreaks,
  sessions,
  expectedRangeTotals,
}) {
  const schoolYearStart =
    expectedRangeTotals[0]?.startDate ?? DEFAULT_FIELDS.children.schoolYearStart;
  return buildDataset({
    children: [{ schoolYearStart, schoolYearEnd }],
    services: [service],
    priorPlans,
    schoolBreaks,
    sessions,
  });
}
