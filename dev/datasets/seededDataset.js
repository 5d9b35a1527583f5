// Generates years of records for the benchmark and the print checks.
import { createHash } from 'node:crypto';

import {
  CONTACT_CHANNEL_LABELS,
  FOLLOW_UP_TYPE_LABELS,
  MEETING_TYPE_LABELS,
  MISSED_REASON_LABELS,
  RATING_LABELS,
} from '../../src/config/labels';
import { GOAL_AREA_SUGGESTIONS, SERVICE_NAME_SUGGESTIONS } from '../../src/config/suggestions';
import { getPeriodStart } from '../../src/domain/periods';
import { shiftDate, toTimestamp } from '../../src/utils/dates';
import { createDatasetBuilder } from './datasetBuilder';

/** About 2,000 and about 20,000 records. */
export const DATASET_SIZES = {
  usual: { childCount: 2, yearCount: 2 },
  large: { childCount: 3, yearCount: 13 },
};

const SCHOOL_WEEK_COUNT = 41;
const CURRENT_WEEK = 38;
const CLOSED_WEEKS = [12, 17, 18, 30];
const SESSION_DAYS_BY_SERVICE = [[1, 3], [2], [0, 1, 2, 3, 4], [4]];
const WORDS =
  'reading teacher session progress asked about makeup minutes classroom speech practice sounds with the and a for schedule naïve café didn’t report meeting support break prompts writing improved'.split(
    ' ',
  );

function createRandom(seed) {
  let callCount = 0;
  const createDigest = () =>
    createHash('sha256')
      .update(`${seed}:${(callCount += 1)}`)
      .digest();
  const getInteger = (limit) => createDigest().readUInt32BE() % limit;
  const chooseItem = (items) => items[getInteger(items.length)];
  return {
    getInteger,
    chooseItem,
    chooseKey: (labels) => chooseItem(Object.keys(labels)),
    createText: (wordCount) =>
      Array.from({ length: wordCount + getInteger(wordCount) }, () => chooseItem(WORDS)).join(' '),
    createId: () =>
      createDigest()
        .toString('hex', 0, 16)
        .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
}

function addSessions({ addRecord, random, getDate, lastWeek }, service, days) {
  for (let week = 0; week <= lastWeek; week += 1) {
    for (const day of CLOSED_WEEKS.includes(week) ? [] : days) {
      const status = random.chooseItem([
        ...Array(17).fill('delivered'),
        'missed',
        'missed',
        'makeup',
      ]);
      const missedReason = status === 'missed' ? random.chooseKey(MISSED_REASON_LABELS) : null;
      const note = random.getInteger(3) === 0 ? random.createText(6) : null;
      addRecord('sessions', {
        serviceId: service.id,
        date: getDate(week, day),
        minutes: 30,
        status,
        missedReason,
        note,
      });
    }
  }
}

/** The first two services run through every year; the others end with each year. */
function addServices(year, lastingServices) {
  const { addRecord, childId, getDate, isCurrent } = year;
  SESSION_DAYS_BY_SERVICE.forEach((days, index) => {
    const isLasting = index < 2;
    const isMonthly = days.length === 1;
    const active = isLasting || isCurrent;
    const service =
      lastingServices[index] ??
      addRecord('services', {
        childId,
        name: SERVICE_NAME_SUGGESTIONS[index],
        plannedMinutes: isMonthly ? 120 : days.length * 30,
        period: isMonthly ? 'month' : 'week',
        defaultSessionMinutes: 30,
        startDate: getDate(0, 0),
        endDate: active ? null : getDate(SCHOOL_WEEK_COUNT - 1, 4),
        active,
      });
    if (isLasting) lastingServices[index] = service;
    if (index === 0)
      addRecord('priorPlans', {
        serviceId: service.id,
        endDate: getDate(10, 6),
        plannedMinutes: 50,
      });
    addSessions(year, service, days);
  });
}

function addGoals({ addRecord, random, childId, getDate, isCurrent, lastWeek }) {
  for (const area of GOAL_AREA_SUGGESTIONS.slice(0, 7)) {
    const goal = addRecord('goals', {
      childId,
      area,
      text: random.createText(20),
      status: isCurrent ? 'active' : 'met',
      unit: '%',
      baselineValue: 20,
      targetValue: 80,
    });
    for (let week = 2; week <= lastWeek; week += 4) {
      const source = random.chooseItem(['school_report', 'parent_observation']);
      const measuredValue = 20 + week + random.getInteger(20);
      addRecord('progressNotes', {
        goalId: goal.id,
        date: getDate(week, 0),
        rating: random.chooseKey(RATING_LABELS),
        source,
        measuredValue,
        note: random.createText(12),
      });
    }
  }
}

function addCorrespondence({ addRecord, random, childId, getDate, isCurrent, lastWeek }) {
  for (const week of [4, 15, 27, 40]) {
    const dateTime = toTimestamp(getDate(week, 2), '15:00');
    const texts = {
      attendees: random.createText(5),
      concerns: random.createText(40),
      decisions: random.createText(40),
      notes: random.createText(80),
    };
    const meeting = addRecord('meetings', {
      childId,
      dateTime,
      type: random.chooseKey(MEETING_TYPE_LABELS),
      ...texts,
    });
    for (let index = 0; index < 3; index += 1)
      addRecord('actionItems', { meetingId: meeting.id, text: random.createText(5) });
  }
  for (let week = 0; week <= lastWeek; week += 1) {
    const contactFields = {
      channel: random.chooseKey(CONTACT_CHANNEL_LABELS),
      contactName: `Teacher ${random.getInteger(20)}`,
      initiatedBy: 'parent',
    };
    addRecord('contactLogEntries', {
      childId,
      date: getDate(week, 0),
      note: random.createText(20),
      ...contactFields,
    });
    const isOpen = isCurrent && week > lastWeek - 5;
    addRecord('followUps', {
      childId,
      title: random.createText(4),
      type: random.chooseKey(FOLLOW_UP_TYPE_LABELS),
      dueDate: getDate(week + 3, 4),
      reminderAt: toTimestamp(getDate(week + 3, 4), '09:00'),
      completedAt: isOpen ? null : toTimestamp(getDate(week, 4), '17:00'),
    });
  }
}

function addSchoolYear(year, lastingServices) {
  const { addRecord, random, childId, getDate, isCurrent } = year;
  for (const week of CLOSED_WEEKS)
    addRecord('schoolBreaks', {
      childId,
      name: 'Break',
      startDate: getDate(week, 0),
      endDate: getDate(week, 4),
    });
  if (!isCurrent) {
    addRecord('pastSchoolYears', {
      childId,
      startDate: getDate(0, 0),
      endDate: getDate(SCHOOL_WEEK_COUNT - 1, 4),
    });
    addRecord('schoolBreaks', {
      childId,
      name: 'Summer break',
      startDate: getDate(SCHOOL_WEEK_COUNT - 1, 5),
      endDate: getDate(51, 6),
    });
  }
  for (const kind of ['accommodation', 'document', 'document', 'document', 'document']) {
    addRecord('supports', {
      childId,
      kind,
      title: random.createText(3),
      note: random.createText(8),
      receivedDate: kind === 'document' ? getDate(random.getInteger(CURRENT_WEEK), 0) : null,
    });
  }
  addServices(year, lastingServices);
  addGoals(year);
  addCorrespondence(year);
}

/** `today` falls near the end of the last school year, so that year is almost full. */
export function buildSeededDataset({ childCount, yearCount }, seed, today) {
  const random = createRandom(seed);
  const { dataset, addRecord } = createDatasetBuilder({
    timestamp: toTimestamp(today),
    createId: random.createId,
  });
  const currentYearStart = shiftDate(getPeriodStart('week', today), -CURRENT_WEEK * 7);

  for (let childIndex = 0; childIndex < childCount; childIndex += 1) {
    const schoolYearEnd = shiftDate(currentYearStart, SCHOOL_WEEK_COUNT * 7 - 3);
    const child = addRecord('children', {
      name: `Child ${childIndex + 1}`,
      schoolYearStart: currentYearStart,
      schoolYearEnd,
    });
    const lastingServices = [];
    for (let yearsAgo = yearCount - 1; yearsAgo >= 0; yearsAgo -= 1) {
      const isCurrent = yearsAgo === 0;
      const getDate = (week, day) => shiftDate(currentYearStart, (week - yearsAgo * 52) * 7 + day);
      addSchoolYear(
        {
          addRecord,
          random,
          childId: child.id,
          getDate,
          isCurrent,
          lastWeek: isCurrent ? CURRENT_WEEK - 1 : SCHOOL_WEEK_COUNT - 1,
        },
        lastingServices,
      );
    }
  }
  return dataset;
}
