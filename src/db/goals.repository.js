import { buildSearchText } from '../domain/search';
import { runForEach, selectAll, selectFirst } from './rows';

const COLUMNS = `id, child_id, area, text, baseline, criteria, method, status, unit,
  baseline_value, target_value, created_at, updated_at`;

const UPSERT_SQL = `
  INSERT INTO goals (${COLUMNS}, search_text)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET area = excluded.area, text = excluded.text,
    baseline = excluded.baseline, criteria = excluded.criteria, method = excluded.method,
    status = excluded.status, unit = excluded.unit, baseline_value = excluded.baseline_value,
    target_value = excluded.target_value, updated_at = excluded.updated_at,
    search_text = excluded.search_text`;

export function upsertGoals(database, goals) {
  runForEach(database, UPSERT_SQL, goals, (goal) => [
    goal.id,
    goal.childId,
    goal.area,
    goal.text,
    goal.baseline,
    goal.criteria,
    goal.method,
    goal.status,
    goal.unit,
    goal.baselineValue,
    goal.targetValue,
    goal.createdAt,
    goal.updatedAt,
    buildSearchText(goal.area, goal.text, goal.baseline, goal.criteria, goal.method),
  ]);
}

export function deleteGoal(database, id) {
  database.runSync('DELETE FROM goals WHERE id = ?', [id]);
}

export function getGoal(database, id) {
  return selectFirst(database, `SELECT ${COLUMNS} FROM goals WHERE id = ?`, [id]);
}

export function listAllGoals(database) {
  return selectAll(database, `SELECT ${COLUMNS} FROM goals ORDER BY rowid`);
}

export function listActiveGoals(database, childId) {
  return selectAll(
    database,
    `SELECT ${COLUMNS} FROM goals WHERE child_id = ? AND status = 'active' ORDER BY rowid`,
    [childId],
  );
}

/** Lists met and discontinued goals, last added first. A negative `limit` lists all. */
export function listClosedGoals(database, childId, limit = -1) {
  return selectAll(
    database,
    `SELECT ${COLUMNS} FROM goals WHERE child_id = ? AND status != 'active'
     ORDER BY rowid DESC LIMIT ?`,
    [childId, limit],
  );
}
