import fc from 'fast-check';

import { shiftDate, toTimestamp } from '../../src/utils/dates';
import * as labels from '../../src/config/labels';
import { buildDataset } from '../support/records';

export const RUN_OPTIONS = { seed: 20270114, numRuns: 40 };

const FRAGMENTS = [
  '🙂',
  '👩‍👧',
  'Zoë',
  'e\u0301',
  'مرحبا',
  'שלום',
  '"',
  "'",
  '’',
  '\n',
  '\r\n',
  '\t',
  '\\',
  '<b>',
  '%',
  ' ',
];

export const text = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'grapheme', maxLength: 2 })), {
    maxLength: 6,
  })
  .map((fragments) => fragments.join(''));
export const requiredText = text.map((value) => `${value}x`);

const optional = (arbitrary) => fc.option(arbitrary);
const chooseKey = (labelMap) => fc.constantFrom(...Object.keys(labelMap));
const defineDate = (firstDate, dayCount) =>
  fc.nat(dayCount).map((offset) => shiftDate(firstDate, offset));
const defineId = (key) => fc.constantFrom(`${key}-1`, `${key}-2`);
const defineList = (fields, minLength = 0) =>
  fc.array(fc.record(fields), { minLength, maxLength: 4 });

export const date = defineDate('1990-01-01', 40_540);
const earlyDate = defineDate('1990-01-01', 10_000);
const lateDate = defineDate('2030-01-01', 25_931);
export const timestamp = fc
  .tuple(date, fc.constantFrom('00:00', '09:30', '23:59'))
  .map(([day, time]) => toTimestamp(day, time));
const minutes = fc.integer({ min: 1, max: 600 });
// JSON has no negative zero.
const measuredValue = optional(
  fc.double({ min: -1e6, max: 1e6, noNaN: true }).map((value) => value + 0),
);
const childId = defineId('children');
const schoolFields = { school: optional(text), grade: optional(text), caseManager: optional(text) };

export const dataset = fc
  .record({
    children: defineList(
      {
        name: requiredText,
        dateOfBirth: optional(date),
        schoolYearStart: earlyDate,
        schoolYearEnd: lateDate,
        notes: optional(text),
        ...schoolFields,
      },
      2,
    ),
    meetings: defineList(
      {
        dateTime: timestamp,
        type: chooseKey(labels.MEETING_TYPE_LABELS),
        attendees: optional(text),
        concerns: optional(text),
        decisions: optional(text),
        notes: optional(text),
      },
      2,
    ),
    followUps: defineList(
      {
        meetingId: optional(defineId('meetings')),
        title: requiredText,
        type: chooseKey(labels.FOLLOW_UP_TYPE_LABELS),
        dueDate: date,
        completedAt: optional(timestamp),
        reminderAt: optional(timestamp),
        note: optional(text),
      },
      2,
    ),
    actionItems: defineList({
      meetingId: defineId('meetings'),
      text: requiredText,
      followUpId: optional(defineId('followUps')),
    }),
    services: defineList(
      {
        childId,
        name: requiredText,
        providerRole: optional(text),
        setting: optional(text),
        plannedMinutes: minutes,
        period: chooseKey(labels.PERIOD_LABELS),
        startDate: optional(earlyDate),
        endDate: optional(lateDate),
        defaultSessionMinutes: optional(minutes),
        active: fc.boolean(),
      },
      2,
    ),
    priorPlans: fc.uniqueArray(
      fc.record({ serviceId: defineId('services'), endDate: date, plannedMinutes: minutes }),
      { selector: (plan) => plan.endDate, maxLength: 3 },
    ),
    sessions: defineList({
      serviceId: defineId('services'),
      date,
      minutes,
      status: chooseKey(labels.SESSION_STATUS_LABELS),
      missedReason: optional(chooseKey(labels.MISSED_REASON_LABELS)),
      note: optional(text),
      updatedAt: timestamp,
    }),
    goals: defineList(
      {
        childId,
        area: requiredText,
        text: requiredText,
        baseline: optional(text),
        criteria: optional(text),
        method: optional(text),
        status: chooseKey(labels.GOAL_STATUS_LABELS),
        unit: optional(text),
        baselineValue: measuredValue,
        targetValue: measuredValue,
      },
      2,
    ),
    progressNotes: defineList({
      goalId: defineId('goals'),
      date,
      rating: chooseKey(labels.RATING_LABELS),
      source: chooseKey(labels.PROGRESS_SOURCE_LABELS),
      measuredValue,
      note: optional(text),
    }),
    supports: defineList({
      childId,
      kind: chooseKey(labels.SUPPORT_KIND_LABELS),
      title: requiredText,
      category: optional(text),
      note: optional(text),
      receivedDate: optional(date),
    }),
    contactLogEntries: defineList({
      childId,
      date,
      channel: chooseKey(labels.CONTACT_CHANNEL_LABELS),
      contactName: requiredText,
      initiatedBy: chooseKey(labels.CONTACT_INITIATOR_LABELS),
      note: requiredText,
    }),
    schoolBreaks: defineList({
      childId,
      name: requiredText,
      startDate: earlyDate,
      endDate: lateDate,
    }),
    pastSchoolYears: defineList({
      childId,
      startDate: earlyDate,
      endDate: lateDate,
      ...schoolFields,
    }),
  })
  .map(buildDataset);
