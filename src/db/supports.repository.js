import { buildSearchText } from '../domain/search';
import { runForEach, selectAll, selectFirst } from './rows';

const COLUMNS = `id, child_id, kind, title, category, note, received_date, created_at,
  updated_at`;

const UPSERT_SQL = `
  INSERT INTO supports (${COLUMNS}, search_text)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET kind = excluded.kind, title = excluded.title,
    category = excluded.category, note = excluded.note, received_date = excluded.received_date,
    updated_at = excluded.updated_at, search_text = excluded.search_text`;

export function upsertSupports(database, supports) {
  runForEach(database, UPSERT_SQL, supports, (support) => [
    support.id,
    support.childId,
    support.kind,
    support.title,
    support.category,
    support.note,
    support.receivedDate,
    support.createdAt,
    support.updatedAt,
    buildSearchText(support.title, support.category, support.note),
  ]);
}

export function deleteSupport(database, id) {
  database.runSync('DELETE FROM supports WHERE id = ?', [id]);
}

export function getSupport(database, id) {
  return selectFirst(database, `SELECT ${COLUMNS} FROM supports WHERE id = ?`, [id]);
}

export function listAllSupports(database) {
  return selectAll(database, `SELECT ${COLUMNS} FROM supports ORDER BY rowid`);
}

export function listAccommodations(database, childId) {
  return selectAll(
    database,
    `SELECT ${COLUMNS} FROM supports WHERE child_id = ? AND kind != 'document' ORDER BY rowid`,
    [childId],
  );
}

/** Lists documents, last received first. A negative `limit` lists all. */
export function listDocuments(database, childId, limit = -1) {
  return selectAll(
    database,
    `SELECT ${COLUMNS} FROM supports WHERE child_id = ? AND kind = 'document'
     ORDER BY ifnull(received_date, created_at) DESC LIMIT ?`,
    [childId, limit],
  );
}
