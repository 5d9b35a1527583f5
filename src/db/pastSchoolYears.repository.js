import { runForEach, selectAll } from './rows';

const COLUMNS = `id, child_id, start_date, end_date, school, grade, case_manager, created_at,
  updated_at`;

const UPSERT_SQL = `
  INSERT INTO past_school_years (${COLUMNS})
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET start_date = excluded.start_date, end_date = excluded.end_date,
    school = excluded.school, grade = excluded.grade, case_manager = excluded.case_manager,
    updated_at = excluded.updated_at`;

export function upsertPastSchoolYears(database, pastSchoolYears) {
  runForEach(database, UPSERT_SQL, pastSchoolYears, (year) => [
    year.id,
    year.childId,
    year.startDate,
    year.endDate,
    year.school,
    year.grade,
    year.caseManager,
    year.createdAt,
    year.updatedAt,
  ]);
}

export function deletePastSchoolYear(database, id) {
  database.runSync('DELETE FROM past_school_years WHERE id = ?', [id]);
}

export function listAllPastSchoolYears(database) {
  return selectAll(database, `SELECT ${COLUMNS} FROM past_school_years ORDER BY rowid`);
}

export function listPastSchoolYears(database, childId) {
  return selectAll(
    database,
    `SELECT ${COLUMNS} FROM past_school_years WHERE child_id = ? ORDER BY start_date DESC`,
    [childId],
  );
}
