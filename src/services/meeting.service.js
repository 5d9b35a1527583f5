import { deleteActionItem, listActionItems, upsertActionItems } from '../db/actionItems.repository';
import { getFollowUp, listMeetingFollowUps, upsertFollowUps } from '../db/followUps.repository';
import { deleteMeetingDraft } from '../db/meetingDrafts.repository';
import { getMeeting, upsertMeetings } from '../db/meetings.repository';
import { runRecordTransaction, runTransaction } from '../db/transactions';
import { actionItemSchema, followUpSchema, meetingSchema } from '../domain/recordSchemas';
import { indexBy } from '../utils/arrays';
import { buildRecord, saveRecord } from './records.service';

function createLinkedFollowUp(dependencies, meeting, { text, dueDate }) {
  const followUp = buildRecord(dependencies, followUpSchema, {
    childId: meeting.childId,
    meetingId: meeting.id,
    title: text,
    type: 'next_step',
    dueDate,
  });
  upsertFollowUps(dependencies.database, [followUp]);
  return followUp;
}

function replaceActionItems(dependencies, meeting, rows) {
  const { database } = dependencies;
  const storedItems = indexBy(listActionItems(database, meeting.id), (item) => item.id);

  for (const id of storedItems.keys()) {
    if (!rows.some((row) => row.actionItemId === id)) deleteActionItem(database, id);
  }
  for (const row of rows) {
    const storedItem = storedItems.get(row.actionItemId);
    const isConverted = Boolean(row.dueDate) && !storedItem?.followUpId;
    if (!isConverted && storedItem?.text === row.text) continue;
    const followUpId = isConverted
      ? createLinkedFollowUp(dependencies, meeting, row).id
      : storedItem?.followUpId;
    const fields = { ...storedItem, meetingId: meeting.id, text: row.text, followUpId };
    upsertActionItems(database, [buildRecord(dependencies, actionItemSchema, fields)]);
  }
}

/**
 * Saves the meeting and its action item `rows` ({ actionItemId, text, dueDate }), and removes the
 * form's draft, in one transaction. A row with a `dueDate` gets a linked follow-up.
 */
export function saveMeeting(dependencies, fields, rows) {
  const { database } = dependencies;
  const meeting = buildRecord(dependencies, meetingSchema, fields);
  runRecordTransaction(database, () => {
    upsertMeetings(database, [meeting]);
    replaceActionItems(
      dependencies,
      meeting,
      rows.filter((row) => row.text),
    );
    deleteMeetingDraft(database, { childId: meeting.childId, meetingId: fields.id ?? null });
  });
  return meeting;
}

export function saveConcerns(dependencies, meeting, concerns) {
  return saveRecord(dependencies, meetingSchema, upsertMeetings, { ...meeting, concerns });
}

export function discardMeetingDraft({ database }, draftKey) {
  runTransaction(database, () => deleteMeetingDraft(database, draftKey));
}

/** `otherFollowUps` are linked to the meeting without being converted from an action item. */
export function getMeetingDetail(database, meetingId) {
  const meeting = getMeeting(database, meetingId);
  if (!meeting) return null;
  const actionItems = listActionItems(database, meetingId).map((item) => ({
    ...item,
    followUp: item.followUpId && getFollowUp(database, item.followUpId),
  }));
  const otherFollowUps = listMeetingFollowUps(database, meetingId).filter((followUp) =>
    actionItems.every((item) => item.followUpId !== followUp.id),
  );
  return { meeting, actionItems, otherFollowUps };
}
