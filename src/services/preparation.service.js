import { getChild } from '../db/children.repository';
import { listOpenFollowUps } from '../db/followUps.repository';
import { listActiveGoals } from '../db/goals.repository';
import { getLastMeetingBefore, getMeeting } from '../db/meetings.repository';
import { listProgressNotes } from '../db/progressNotes.repository';
import { getGoalChange } from '../domain/goalProgress';
import { getSchoolYear } from '../domain/schoolYears';
import { renderHandout } from '../print/handout';
import { getEarlierDate, shiftDate, toDateString, toTimestamp } from '../utils/dates';
import { listBalances } from './minutes.service';

/** Covers the time since the previous meeting that has taken place, else the school year. */
export function getPreparation(database, meetingId, today) {
  const meeting = getMeeting(database, meetingId);
  if (!meeting) return null;
  const child = getChild(database, meeting.childId);
  const cutoff = getEarlierDate(meeting.dateTime, toTimestamp(shiftDate(today, 1)));
  const previousMeeting = getLastMeetingBefore(database, child.id, cutoff);
  const range = previousMeeting
    ? { startDate: toDateString(previousMeeting.dateTime), endDate: today }
    : getSchoolYear(child);
  // A note dated on the previous meeting's day was known at that meeting.
  const sinceDate = previousMeeting ? range.startDate : shiftDate(range.startDate, -1);

  return {
    child,
    meeting,
    previousMeeting,
    range,
    services: listBalances(database, child, range, today),
    goals: listActiveGoals(database, child.id).map((goal) => ({
      goal,
      change: getGoalChange(goal, listProgressNotes(database, goal.id), sinceDate),
    })),
    followUps: listOpenFollowUps(database, child.id),
  };
}

export function buildHandoutHtml(database, meetingId, today) {
  return renderHandout(getPreparation(database, meetingId, today), today);
}
