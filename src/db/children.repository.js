import { runForEach, selectAll, selectFirst } from './rows';

const COLUMNS = `id, name, date_of_birth, school, grade, case_manager, school_year_start,
  school_year_end, notes, created_at, updated_at`;

const UPSERT_SQL = `
  INSERT INTO children (${COLUMNS})
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET name = excluded.name, date_of_birth = excluded.date_of_birth,
    school = excluded.school, grade = excluded.grade, case_manager = excluded.case_manager,
    school_year_start = excluded.school_year_start, school_year_end = excluded.school_year_end,
    notes = excluded.notes, updated_at = excluded.updated_at`;

export function upsertChildren(database, children) {
  runForEach(database, UPSERT_SQL, children, (child) => [
    child.id,
    child.name,
    child.dateOfBirth,
    child.school,
    child.grade,
    child.caseManager,
    child.schoolYearStart,
    child.schoolYearEnd,
    child.notes,
    child.createdAt,
    child.updatedAt,
  ]);
}

export function deleteChild(database, id) {
  database.runSync('DELETE FROM children WHERE id = ?', [id]);
}

export function getChild(database, id) {
  return selectFirst(database, `SELECT ${COLUMNS} FROM children WHERE id = ?`, [id]);
}

export function listAllChildren(database) {
  return selectAll(database, `SELECT ${COLUMNS} FROM children ORDER BY rowid`);
}

/** Returns the selected child, else the first one, else null. */
export function getActiveChild(database) {
  return selectFirst(
    database,
    `SELECT ${COLUMNS} FROM children
     ORDER BY id IS (SELECT active_child_id FROM settings) DESC, rowid LIMIT 1`,
  );
}

/** Counts the records that deleting the child would remove, keyed by collection. */
export function countChildRecords(database, childId) {
  return selectFirst(
    database,
    `SELECT
       (SELECT count(*) FROM meetings WHERE child_id = ?1) AS meetings,
       (SELECT count(*) FROM action_items JOIN meetings ON meetings.id = meeting_id
        WHERE child_id = ?1) AS action_items,
       (SELECT count(*) FROM services WHERE child_id = ?1) AS services,
       (SELECT count(*) FROM sessions JOIN services ON services.id = service_id
        WHERE child_id = ?1) AS sessions,
       (SELECT count(*) FROM prior_plans JOIN services ON services.id = service_id
        WHERE child_id = ?1) AS prior_plans,
       (SELECT count(*) FROM goals WHERE child_id = ?1) AS goals,
       (SELECT count(*) FROM progress_notes JOIN goals ON goals.id = goal_id
        WHERE child_id = ?1) AS progress_notes,
       (SELECT count(*) FROM supports WHERE child_id = ?1) AS supports,
       (SELECT count(*) FROM follow_ups WHERE child_id = ?1) AS follow_ups,
       (SELECT count(*) FROM contact_log_entries WHERE child_id = ?1) AS contact_log_entries,
       (SELECT count(*) FROM school_breaks WHERE child_id = ?1) AS school_breaks,
       (SELECT count(*) FROM past_school_years WHERE child_id = ?1) AS past_school_years`,
    [childId],
  );
}
