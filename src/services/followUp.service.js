import {
  getActionItem,
  listActionItemsOfFollowUp,
  upsertActionItems,
} from '../db/actionItems.repository';
import {
  getFollowUp,
  listCompletedFollowUps,
  listOpenFollowUps,
  upsertFollowUps,
} from '../db/followUps.repository';
import { getMeeting } from '../db/meetings.repository';
import { runRecordTransaction } from '../db/transactions';
import { countOverdue, getFollowUpState } from '../domain/followUps';
import { actionItemSchema, followUpSchema } from '../domain/recordSchemas';
import { buildRecord, saveRecord } from './records.service';

/** Links the action item `actionItemId`, if given. An item stays linked only within its meeting. */
export function saveFollowUp(dependencies, fields, actionItemId) {
  const { database } = dependencies;
  const followUp = buildRecord(dependencies, followUpSchema, fields);
  const actionItems = actionItemId
    ? [getActionItem(database, actionItemId)]
    : listActionItemsOfFollowUp(database, followUp.id);
  const changedItems = actionItems.flatMap((item) => {
    const followUpId = item.meetingId === followUp.meetingId ? followUp.id : null;
    return followUpId === item.followUpId
      ? []
      : [buildRecord(dependencies, actionItemSchema, { ...item, followUpId })];
  });
  runRecordTransaction(database, () => {
    upsertFollowUps(database, [followUp]);
    upsertActionItems(database, changedItems);
  });
  return followUp;
}

/** A null `completedAt` reopens the follow-up. The reminder sync cancels or restores its reminder. */
export function setFollowUpCompletedAt(dependencies, followUpId, completedAt) {
  const followUp = getFollowUp(dependencies.database, followUpId);
  saveRecord(dependencies, followUpSchema, upsertFollowUps, { ...followUp, completedAt });
}

export function countOpenFollowUps(database, childId, today) {
  const openFollowUps = listOpenFollowUps(database, childId);
  const overdue = countOverdue(openFollowUps, today);
  return { overdue, pending: openFollowUps.length - overdue };
}

/** Lists the follow-ups in `state`, each with its linked `meeting`. */
export function listFollowUpsInState(database, childId, state, today, limit) {
  const followUps =
    state === 'completed'
      ? listCompletedFollowUps(database, childId, limit)
      : listOpenFollowUps(database, childId).filter(
          (followUp) => getFollowUpState(followUp, today) === state,
        );
  return followUps.map((followUp) => ({
    ...followUp,
    meeting: followUp.meetingId && getMeeting(database, followUp.meetingId),
  }));
}
