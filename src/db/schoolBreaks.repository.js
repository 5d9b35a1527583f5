import { runForEach, selectAll, selectFirst } from './rows';

const COLUMNS = `id, child_id, name, start_date, end_date, created_at, updated_at`;

const UPSERT_SQL = `
  INSERT INTO school_breaks (${COLUMNS})
  VALUES (?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET name = excluded.name, start_date = excluded.start_date,
    end_date = excluded.end_date, updated_at = excluded.updated_at`;

export function upsertSchoolBreaks(database, schoolBreaks) {
  runForEach(database, UPSERT_SQL, schoolBreaks, (schoolBreak) => [
    schoolBreak.id,
    schoolBreak.childId,
    schoolBreak.name,
    schoolBreak.startDate,
    schoolBreak.endDate,
    schoolBreak.createdAt,
    schoolBreak.updatedAt,
  ]);
}

export function deleteSchoolBreak(database, id) {
  database.runSync('DELETE FROM school_breaks WHERE id = ?', [id]);
}

export function getSchoolBreak(database, id) {
  return selectFirst(database, `SELECT ${COLUMNS} FROM school_breaks WHERE id = ?`, [id]);
}

export function listAllSchoolBreaks(database) {
  return selectAll(database, `SELECT ${COLUMNS} FROM school_breaks ORDER BY rowid`);
}

/** Lists the breaks that overlap `range`, oldest first. */
export function listSchoolBreaks(database, childId, range) {
  return selectAll(
    database,
    `SELECT ${COLUMNS} FROM school_breaks
     WHERE child_id = ? AND end_date >= ? AND start_date <= ? ORDER BY start_date`,
    [childId, range.startDate, range.endDate],
  );
}
