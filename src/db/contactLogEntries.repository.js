import { buildSearchText } from '../domain/search';
import { runForEach, selectAll, selectFirst } from './rows';

const COLUMNS = `id, child_id, date, channel, contact_name, initiated_by, note, created_at,
  updated_at`;

const UPSERT_SQL = `
  INSERT INTO contact_log_entries (${COLUMNS}, search_text)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET date = excluded.date, channel = excluded.channel,
    contact_name = excluded.contact_name, initiated_by = excluded.initiated_by,
    note = excluded.note, updated_at = excluded.updated_at, search_text = excluded.search_text`;

export function upsertContactLogEntries(database, contactLogEntries) {
  runForEach(database, UPSERT_SQL, contactLogEntries, (entry) => [
    entry.id,
    entry.childId,
    entry.date,
    entry.channel,
    entry.contactName,
    entry.initiatedBy,
    entry.note,
    entry.createdAt,
    entry.updatedAt,
    buildSearchText(entry.contactName, entry.note),
  ]);
}

export function deleteContactLogEntry(database, id) {
  database.runSync('DELETE FROM contact_log_entries WHERE id = ?', [id]);
}

export function getContactLogEntry(database, id) {
  return selectFirst(database, `SELECT ${COLUMNS} FROM contact_log_entries WHERE id = ?`, [id]);
}

export function listAllContactLogEntries(database) {
  return selectAll(database, `SELECT ${COLUMNS} FROM contact_log_entries ORDER BY rowid`);
}

/** Lists the entries in `range`, newest first. A negative `limit` lists all. */
export function listContactLogEntries(database, childId, range, limit = -1) {
  return selectAll(
    database,
    `SELECT ${COLUMNS} FROM contact_log_entries WHERE child_id = ? AND date BETWEEN ? AND ?
     ORDER BY date DESC, rowid DESC LIMIT ?`,
    [childId, range.startDate, range.endDate, limit],
  );
}

export function listRecentContactNames(database, childId, limit) {
  const rows = selectAll(
    database,
    `SELECT contact_name FROM contact_log_entries WHERE child_id = ?
     GROUP BY contact_name ORDER BY max(date) DESC LIMIT ?`,
    [childId, limit],
  );
  return rows.map((row) => row.contactName);
}
