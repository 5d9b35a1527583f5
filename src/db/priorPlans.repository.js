import { runForEach, selectAll, selectFirst } from './rows';

const COLUMNS = `id, service_id, end_date, planned_minutes, created_at, updated_at`;

const UPSERT_SQL = `
  INSERT INTO prior_plans (${COLUMNS})
  VALUES (?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET end_date = excluded.end_date,
    planned_minutes = excluded.planned_minutes, updated_at = excluded.updated_at`;

export function upsertPriorPlans(database, priorPlans) {
  runForEach(database, UPSERT_SQL, priorPlans, (plan) => [
    plan.id,
    plan.serviceId,
    plan.endDate,
    plan.plannedMinutes,
    plan.createdAt,
    plan.updatedAt,
  ]);
}

export function deletePriorPlan(database, id) {
  database.runSync('DELETE FROM prior_plans WHERE id = ?', [id]);
}

export function getPriorPlan(database, id) {
  return selectFirst(database, `SELECT ${COLUMNS} FROM prior_plans WHERE id = ?`, [id]);
}

export function listAllPriorPlans(database) {
  return selectAll(database, `SELECT ${COLUMNS} FROM prior_plans ORDER BY rowid`);
}

export function listPriorPlans(database, serviceId) {
  return selectAll(
    database,
    `SELECT ${COLUMNS} FROM prior_plans WHERE service_id = ? ORDER BY end_date`,
    [serviceId],
  );
}
