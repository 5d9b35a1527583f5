import { buildSearchText } from '../domain/search';
import { runForEach, selectAll, selectFirst } from './rows';

const COLUMNS = `id, service_id, date, minutes, status, missed_reason, note, created_at,
  updated_at`;

const UPSERT_SQL = `
  INSERT INTO sessions (${COLUMNS}, search_text)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET service_id = excluded.service_id, date = excluded.date,
    minutes = excluded.minutes, status = excluded.status,
    missed_reason = excluded.missed_reason, note = excluded.note,
    updated_at = excluded.updated_at, search_text = excluded.search_text`;

export function upsertSessions(database, sessions) {
  runForEach(database, UPSERT_SQL, sessions, (session) => [
    session.id,
    session.serviceId,
    session.date,
    session.minutes,
    session.status,
    session.missedReason,
    session.note,
    session.createdAt,
    session.updatedAt,
    buildSearchText(session.note),
  ]);
}

export function deleteSession(database, id) {
  database.runSync('DELETE FROM sessions WHERE id = ?', [id]);
}

export function getSession(database, id) {
  return selectFirst(database, `SELECT ${COLUMNS} FROM sessions WHERE id = ?`, [id]);
}

export function listAllSessions(database) {
  return selectAll(database, `SELECT ${COLUMNS} FROM sessions ORDER BY rowid`);
}

/** Lists the sessions in `range`, newest first. */
export function listSessions(database, serviceId, range) {
  return selectAll(
    database,
    `SELECT ${COLUMNS} FROM sessions WHERE service_id = ? AND date BETWEEN ? AND ?
     ORDER BY date DESC, rowid DESC`,
    [serviceId, range.startDate, range.endDate],
  );
}

export function getLatestSession(database, serviceId) {
  return selectFirst(
    database,
    `SELECT ${COLUMNS} FROM sessions WHERE service_id = ? ORDER BY date DESC, rowid DESC LIMIT 1`,
    [serviceId],
  );
}

export function countSessions(database, serviceId) {
  const sql = 'SELECT count(*) AS session_count FROM sessions WHERE service_id = ?';
  return selectFirst(database, sql, [serviceId]).sessionCount;
}

/** Summarizes every session through `today`. A regular session is one that is not a makeup. */
export function getSessionStatistics(database, serviceId, today) {
  return selectFirst(
    database,
    `SELECT min(date) AS first_date, max(date) AS last_date,
       max(date) FILTER (WHERE status != 'makeup') AS last_regular_date,
       total(minutes) FILTER (WHERE status = 'missed') AS missed_minutes,
       total(minutes) FILTER (WHERE status = 'makeup') AS makeup_minutes
     FROM sessions WHERE service_id = ? AND date <= ?`,
    [serviceId, today],
  );
}
