// A draft is keyed by `childId` and `meetingId`. `meetingId` is null for an unsaved meeting.
import { selectAll, selectFirst } from './rows';

export function upsertMeetingDraft(database, { childId, meetingId }, values) {
  database.runSync(
    `INSERT INTO meeting_drafts (child_id, meeting_id, values_json) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET values_json = excluded.values_json`,
    [childId, meetingId, JSON.stringify(values)],
  );
}

export function deleteMeetingDraft(database, { childId, meetingId }) {
  database.runSync('DELETE FROM meeting_drafts WHERE child_id = ? AND meeting_id IS ?', [
    childId,
    meetingId,
  ]);
}

export function getMeetingDraftValues(database, { childId, meetingId }) {
  const draft = selectFirst(
    database,
    'SELECT values_json FROM meeting_drafts WHERE child_id = ? AND meeting_id IS ?',
    [childId, meetingId],
  );
  return draft && JSON.parse(draft.valuesJson);
}

export function listMeetingDraftKeys(database, childId) {
  return selectAll(database, 'SELECT child_id, meeting_id FROM meeting_drafts WHERE child_id = ?', [
    childId,
  ]);
}
