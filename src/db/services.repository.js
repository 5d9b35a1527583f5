import { buildSearchText } from '../domain/search';
import { runForEach, selectAll, selectFirst } from './rows';

const COLUMNS = `id, child_id, name, provider_role, setting, planned_minutes, period,
  start_date, end_date, default_session_minutes, active, created_at, updated_at`;

const UPSERT_SQL = `
  INSERT INTO services (${COLUMNS}, search_text)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET name = excluded.name, provider_role = excluded.provider_role,
    setting = excluded.setting, planned_minutes = excluded.planned_minutes,
    period = excluded.period, start_date = excluded.start_date, end_date = excluded.end_date,
    default_session_minutes = excluded.default_session_minutes, active = excluded.active,
    updated_at = excluded.updated_at, search_text = excluded.search_text`;

export function upsertServices(database, services) {
  runForEach(database, UPSERT_SQL, services, (service) => [
    service.id,
    service.childId,
    service.name,
    service.providerRole,
    service.setting,
    service.plannedMinutes,
    service.period,
    service.startDate,
    service.endDate,
    service.defaultSessionMinutes,
    service.active,
    service.createdAt,
    service.updatedAt,
    buildSearchText(service.name, service.providerRole, service.setting),
  ]);
}

export function deleteService(database, id) {
  database.runSync('DELETE FROM services WHERE id = ?', [id]);
}

export function getService(database, id) {
  return selectFirst(database, `SELECT ${COLUMNS} FROM services WHERE id = ?`, [id]);
}

export function listAllServices(database) {
  return selectAll(database, `SELECT ${COLUMNS} FROM services ORDER BY rowid`);
}

/** Lists the services that ran, or have a session, in `range`. */
export function listServicesInRange(database, childId, range) {
  return selectAll(
    database,
    `SELECT ${COLUMNS} FROM services
     WHERE child_id = ?1 AND (
       (ifnull(start_date <= ?3, TRUE) AND ifnull(end_date >= ?2, active))
       OR EXISTS (SELECT 1 FROM sessions WHERE service_id = services.id AND date BETWEEN ?2 AND ?3))
     ORDER BY rowid`,
    [childId, range.startDate, range.endDate],
  );
}

export function listServices(database, childId) {
  return selectAll(database, `SELECT ${COLUMNS} FROM services WHERE child_id = ? ORDER BY rowid`, [
    childId,
  ]);
}
