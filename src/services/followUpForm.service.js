import { MAX_LINE_LENGTH } from '../config/limits';
import { getActionItem } from '../db/actionItems.repository';
import { getChild } from '../db/children.repository';
import { getContactLogEntry } from '../db/contactLogEntries.repository';
import { getFollowUp } from '../db/followUps.repository';
import { getMeeting, listMeetings } from '../db/meetings.repository';
import { getSettings } from '../db/settings.repository';
import { suggestDueDate } from '../domain/followUps';
import { toDateString, toTimeString } from '../utils/dates';

const LINKABLE_MEETING_COUNT = 12;
const TYPES_BY_CHANNEL = { email: 'email', call: 'call' };

/** Prefills a new follow-up from the action item, contact log entry or meeting that opened the form. */
function getPrefilledFields(database, { actionItemId, entryId, meetingId = null }) {
  if (actionItemId) {
    const item = getActionItem(database, actionItemId);
    return { title: item.text, type: 'next_step', meetingId: item.meetingId };
  }
  if (entryId) {
    const entry = getContactLogEntry(database, entryId);
    const title = `Follow up with ${entry.contactName}`;
    return {
      title: title.length > MAX_LINE_LENGTH ? entry.contactName : title,
      type: TYPES_BY_CHANNEL[entry.channel] ?? 'next_step',
      note: entry.note,
    };
  }
  return { meetingId };
}

/** Lists recent meetings, with the linked one first however old it is. */
function listLinkableMeetings(database, childId, linkedMeetingId) {
  const otherMeetings = listMeetings(database, childId, LINKABLE_MEETING_COUNT).filter(
    ({ id }) => id !== linkedMeetingId,
  );
  return linkedMeetingId
    ? [getMeeting(database, linkedMeetingId), ...otherMeetings]
    : otherMeetings;
}

export function getFollowUpFormData(database, params, today) {
  const followUp = getFollowUp(database, params.followUpId ?? null);
  const child = getChild(database, followUp?.childId ?? params.childId);
  const {
    title = null,
    type = 'email',
    dueDate = suggestDueDate(today),
    meetingId = null,
    note = null,
    completedAt,
    reminderAt,
  } = followUp ?? getPrefilledFields(database, params);

  return {
    child,
    followUp,
    meetings: listLinkableMeetings(database, child.id, meetingId),
    initialValues: {
      title,
      type,
      dueDate,
      meetingId,
      note,
      isCompleted: Boolean(completedAt),
      hasReminder: Boolean(reminderAt),
      reminderDate: reminderAt ? toDateString(reminderAt) : dueDate,
      reminderTime: reminderAt ? toTimeString(reminderAt) : getSettings(database).reminderTime,
    },
  };
}
