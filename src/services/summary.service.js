import { listActionItems } from '../db/actionItems.repository';
import { getChild } from '../db/children.repository';
import { listContactLogEntries } from '../db/contactLogEntries.repository';
import { listFollowUpsCompletedInRange, listOpenFollowUps } from '../db/followUps.repository';
import { listActiveGoals, listClosedGoals } from '../db/goals.repository';
import { getLastMeetingBefore, listMeetingsInRange } from '../db/meetings.repository';
import { listPastSchoolYears } from '../db/pastSchoolYears.repository';
import { listProgressHistory } from '../db/progressNotes.repository';
import { getSettings } from '../db/settings.repository';
import { renderSummary } from '../print/summary';
import { groupBy } from '../utils/arrays';
import { toDateString, toTimestamp } from '../utils/dates';
import { listBalances } from './minutes.service';
import { getSupportsOverview } from './support.service';

export function getExportData(database, childId, today) {
  const child = getChild(database, childId);
  if (!child) return null;
  const lastMeeting = getLastMeetingBefore(database, childId, toTimestamp(today));
  return {
    child,
    pastSchoolYears: listPastSchoolYears(database, childId),
    lastMeetingDate: lastMeeting && toDateString(lastMeeting.dateTime),
    lastBackupAt: getSettings(database).lastBackupAt,
  };
}

function readGoals(database, child) {
  const goals = [...listActiveGoals(database, child.id), ...listClosedGoals(database, child.id)];
  const notesByGoalId = groupBy(listProgressHistory(database, child.id), (note) => note.goalId);
  return goals.map((goal) => ({ goal, notes: notesByGoalId.get(goal.id) ?? [] }));
}

function readMeetings(database, child, range) {
  return listMeetingsInRange(database, child.id, range).map((meeting) => ({
    ...meeting,
    actionItems: listActionItems(database, meeting.id),
  }));
}

function readFollowUps(database, child, range) {
  const completedFollowUps = listFollowUpsCompletedInRange(database, child.id, range);
  return [...listOpenFollowUps(database, child.id), ...completedFollowUps];
}

const SECTION_READERS = {
  services: listBalances,
  goals: readGoals,
  meetings: readMeetings,
  supports: (database, child) => getSupportsOverview(database, child.id),
  followUps: readFollowUps,
  contactLog: (database, child, range) => listContactLogEntries(database, child.id, range),
};

export function buildSummaryHtml(database, child, { range, sectionKeys, includesNotes }, today) {
  const sections = Object.fromEntries(
    sectionKeys.map((key) => [key, SECTION_READERS[key](database, child, range, today)]),
  );
  // A summary of a past school year names the school and grade of that year.
  const pastYear = listPastSchoolYears(database, child.id).find(
    (year) => year.startDate === range.startDate && year.endDate === range.endDate,
  );
  return renderSummary({ child, pastYear, range, sections, includesNotes, today });
}
