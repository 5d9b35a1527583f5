import { buildSearchText } from '../domain/search';
import { runForEach, selectAll, selectFirst } from './rows';

const COLUMNS = `id, goal_id, date, rating, source, measured_value, note, created_at,
  updated_at`;

const UPSERT_SQL = `
  INSERT INTO progress_notes (${COLUMNS}, search_text)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET date = excluded.date, rating = excluded.rating,
    source = excluded.source, measured_value = excluded.measured_value, note = excluded.note,
    updated_at = excluded.updated_at, search_text = excluded.search_text`;

export function upsertProgressNotes(database, progressNotes) {
  runForEach(database, UPSERT_SQL, progressNotes, (note) => [
    note.id,
    note.goalId,
    note.date,
    note.rating,
    note.source,
    note.measuredValue,
    note.note,
    note.createdAt,
    note.updatedAt,
    buildSearchText(note.note),
  ]);
}

export function deleteProgressNote(database, id) {
  database.runSync('DELETE FROM progress_notes WHERE id = ?', [id]);
}

export function getProgressNote(database, id) {
  return selectFirst(database, `SELECT ${COLUMNS} FROM progress_notes WHERE id = ?`, [id]);
}

export function listAllProgressNotes(database) {
  return selectAll(database, `SELECT ${COLUMNS} FROM progress_notes ORDER BY rowid`);
}

/** Lists notes newest first. A negative `limit` lists all. */
export function listProgressNotes(database, goalId, limit = -1) {
  return selectAll(
    database,
    `SELECT ${COLUMNS} FROM progress_notes WHERE goal_id = ?
     ORDER BY date DESC, rowid DESC LIMIT ?`,
    [goalId, limit],
  );
}

/** Lists the printed fields of every note of the child's goals, newest first within each goal. */
export function listProgressHistory(database, childId) {
  return selectAll(
    database,
    `SELECT goal_id, date, rating, source, measured_value, note FROM progress_notes
     WHERE goal_id IN (SELECT id FROM goals WHERE child_id = ?)
     ORDER BY goal_id DESC, date DESC, rowid DESC`,
    [childId],
  );
}

/** Returns the newest note of any of the child's goals. The subquery reads one note per goal. */
export function getLatestProgressNote(database, childId) {
  return selectFirst(
    database,
    `SELECT ${COLUMNS} FROM progress_notes
     WHERE rowid IN (
       SELECT (SELECT rowid FROM progress_notes WHERE goal_id = goals.id
               ORDER BY date DESC, rowid DESC LIMIT 1)
       FROM goals WHERE child_id = ?)
     ORDER BY date DESC, rowid DESC LIMIT 1`,
    [childId],
  );
}
