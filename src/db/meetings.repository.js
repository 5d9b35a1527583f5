import { MEETING_TITLES } from '../config/labels';
import { buildSearchText } from '../domain/search';
import { toTimestampBounds } from '../utils/dates';
import { runForEach, selectAll, selectFirst } from './rows';

const COLUMNS = `id, child_id, date_time, type, attendees, concerns, decisions, notes,
  created_at, updated_at`;

const UPSERT_SQL = `
  INSERT INTO meetings (${COLUMNS}, search_text)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET date_time = excluded.date_time, type = excluded.type,
    attendees = excluded.attendees, concerns = excluded.concerns,
    decisions = excluded.decisions, notes = excluded.notes, updated_at = excluded.updated_at,
    search_text = excluded.search_text`;

export function upsertMeetings(database, meetings) {
  runForEach(database, UPSERT_SQL, meetings, (meeting) => [
    meeting.id,
    meeting.childId,
    meeting.dateTime,
    meeting.type,
    meeting.attendees,
    meeting.concerns,
    meeting.decisions,
    meeting.notes,
    meeting.createdAt,
    meeting.updatedAt,
    buildSearchText(
      MEETING_TITLES[meeting.type],
      meeting.attendees,
      meeting.concerns,
      meeting.decisions,
      meeting.notes,
    ),
  ]);
}

export function deleteMeeting(database, id) {
  database.runSync('DELETE FROM meetings WHERE id = ?', [id]);
}

export function getMeeting(database, id) {
  return selectFirst(database, `SELECT ${COLUMNS} FROM meetings WHERE id = ?`, [id]);
}

export function listAllMeetings(database) {
  return selectAll(database, `SELECT ${COLUMNS} FROM meetings ORDER BY rowid`);
}

export function listMeetingsInRange(database, childId, range) {
  return selectAll(
    database,
    `SELECT ${COLUMNS} FROM meetings WHERE child_id = ? AND date_time >= ? AND date_time < ?
     ORDER BY date_time DESC`,
    [childId, ...toTimestampBounds(range)],
  );
}

/** Lists meetings newest first. */
export function listMeetings(database, childId, limit) {
  return selectAll(
    database,
    `SELECT ${COLUMNS} FROM meetings WHERE child_id = ? ORDER BY date_time DESC LIMIT ?`,
    [childId, limit],
  );
}

export function getFirstMeetingFrom(database, childId, timestamp) {
  return selectFirst(
    database,
    `SELECT ${COLUMNS} FROM meetings WHERE child_id = ? AND date_time >= ?
     ORDER BY date_time LIMIT 1`,
    [childId, timestamp],
  );
}

export function getLastMeetingBefore(database, childId, timestamp) {
  return selectFirst(
    database,
    `SELECT ${COLUMNS} FROM meetings WHERE child_id = ? AND date_time < ?
     ORDER BY date_time DESC LIMIT 1`,
    [childId, timestamp],
  );
}
