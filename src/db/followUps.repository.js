import { buildSearchText } from '../domain/search';
import { toTimestampBounds } from '../utils/dates';
import { runForEach, selectAll, selectFirst } from './rows';

const COLUMNS = `id, child_id, meeting_id, title, type, due_date, completed_at, reminder_at,
  note, created_at, updated_at`;
const SELECTED_COLUMNS = `${COLUMNS}, notification_id`;

const UPSERT_SQL = `
  INSERT INTO follow_ups (${COLUMNS}, search_text)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET meeting_id = excluded.meeting_id, title = excluded.title,
    type = excluded.type, due_date = excluded.due_date, completed_at = excluded.completed_at,
    reminder_at = excluded.reminder_at, note = excluded.note, updated_at = excluded.updated_at,
    search_text = excluded.search_text`;

export function upsertFollowUps(database, followUps) {
  runForEach(database, UPSERT_SQL, followUps, (followUp) => [
    followUp.id,
    followUp.childId,
    followUp.meetingId,
    followUp.title,
    followUp.type,
    followUp.dueDate,
    followUp.completedAt,
    followUp.reminderAt,
    followUp.note,
    followUp.createdAt,
    followUp.updatedAt,
    buildSearchText(followUp.title, followUp.note),
  ]);
}

export function deleteFollowUp(database, id) {
  database.runSync('DELETE FROM follow_ups WHERE id = ?', [id]);
}

export function getFollowUp(database, id) {
  return selectFirst(database, `SELECT ${SELECTED_COLUMNS} FROM follow_ups WHERE id = ?`, [id]);
}

export function listAllFollowUps(database) {
  return selectAll(database, `SELECT ${SELECTED_COLUMNS} FROM follow_ups ORDER BY rowid`);
}

export function listOpenFollowUps(database, childId) {
  return selectAll(
    database,
    `SELECT ${SELECTED_COLUMNS} FROM follow_ups WHERE child_id = ? AND completed_at IS NULL
     ORDER BY due_date, rowid`,
    [childId],
  );
}

export function listFollowUpsCompletedInRange(database, childId, range) {
  return selectAll(
    database,
    `SELECT ${SELECTED_COLUMNS} FROM follow_ups
     WHERE child_id = ? AND completed_at >= ? AND completed_at < ? ORDER BY completed_at DESC`,
    [childId, ...toTimestampBounds(range)],
  );
}

/** Lists completed follow-ups, last completed first. */
export function listCompletedFollowUps(database, childId, limit) {
  return selectAll(
    database,
    `SELECT ${SELECTED_COLUMNS} FROM follow_ups WHERE child_id = ? AND completed_at IS NOT NULL
     ORDER BY completed_at DESC LIMIT ?`,
    [childId, limit],
  );
}

export function listMeetingFollowUps(database, meetingId) {
  return selectAll(
    database,
    `SELECT ${SELECTED_COLUMNS} FROM follow_ups WHERE meeting_id = ? ORDER BY due_date, rowid`,
    [meetingId],
  );
}

/** Lists every child's open follow-ups with a reminder after `timestamp`, soonest first. */
export function listUpcomingReminders(database, timestamp, limit) {
  return selectAll(
    database,
    `SELECT id, title, reminder_at FROM follow_ups WHERE completed_at IS NULL AND reminder_at > ?
     ORDER BY reminder_at, rowid LIMIT ?`,
    [timestamp, limit],
  );
}

export function listNotifiedFollowUps(database) {
  return selectAll(
    database,
    'SELECT id, notification_id FROM follow_ups WHERE notification_id IS NOT NULL',
  );
}

/** Leaves `updated_at` unchanged: a notification id is device state, not an edit. */
export function setNotificationId(database, followUpId, notificationId) {
  database.runSync('UPDATE follow_ups SET notification_id = ? WHERE id = ?', [
    notificationId,
    followUpId,
  ]);
}
