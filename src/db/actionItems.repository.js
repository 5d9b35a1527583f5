import { buildSearchText } from '../domain/search';
import { runForEach, selectAll, selectFirst } from './rows';

const COLUMNS = `id, meeting_id, text, follow_up_id, created_at, updated_at`;

const UPSERT_SQL = `
  INSERT INTO action_items (${COLUMNS}, search_text)
  VALUES (?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET text = excluded.text, follow_up_id = excluded.follow_up_id,
    updated_at = excluded.updated_at, search_text = excluded.search_text`;

export function upsertActionItems(database, actionItems) {
  runForEach(database, UPSERT_SQL, actionItems, (item) => [
    item.id,
    item.meetingId,
    item.text,
    item.followUpId,
    item.createdAt,
    item.updatedAt,
    buildSearchText(item.text),
  ]);
}

export function deleteActionItem(database, id) {
  database.runSync('DELETE FROM action_items WHERE id = ?', [id]);
}

export function getActionItem(database, id) {
  return selectFirst(database, `SELECT ${COLUMNS} FROM action_items WHERE id = ?`, [id]);
}

export function listAllActionItems(database) {
  return selectAll(database, `SELECT ${COLUMNS} FROM action_items ORDER BY rowid`);
}

export function listActionItems(database, meetingId) {
  return selectAll(
    database,
    `SELECT ${COLUMNS} FROM action_items WHERE meeting_id = ? ORDER BY rowid`,
    [meetingId],
  );
}

export function listActionItemsOfFollowUp(database, followUpId) {
  return selectAll(database, `SELECT ${COLUMNS} FROM action_items WHERE follow_up_id = ?`, [
    followUpId,
  ]);
}
