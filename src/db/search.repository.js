// Each query takes the child id (?1), the folded query (?2) and a limit (?3). It returns the
// matching record's `id`, the `targetId` of the record to open, a `title`, a `date` and the
// original `text`. `instr` has no wildcards, so % and _ are ordinary characters.
import { selectAll } from './rows';

const SEARCH_SQL = {
  meeting: `
    SELECT id, id AS target_id, type AS title, date_time AS date,
      concat_ws(char(10), concerns, decisions, notes, attendees) AS text
    FROM meetings WHERE child_id = ?1 AND instr(search_text, ?2)
    ORDER BY date_time DESC LIMIT ?3`,
  actionItem: `
    SELECT action_items.id, meeting_id AS target_id, type AS title, date_time AS date, text
    FROM meetings JOIN action_items ON meeting_id = meetings.id
    WHERE child_id = ?1 AND instr(action_items.search_text, ?2)
    ORDER BY date_time DESC LIMIT ?3`,
  goal: `
    SELECT id, id AS target_id, area AS title, NULL AS date,
      concat_ws(char(10), text, baseline, criteria, method) AS text
    FROM goals WHERE child_id = ?1 AND instr(search_text, ?2)
    ORDER BY rowid DESC LIMIT ?3`,
  progressNote: `
    SELECT progress_notes.id, goal_id AS target_id, area AS title, date, note AS text
    FROM goals JOIN progress_notes ON goal_id = goals.id
    WHERE child_id = ?1 AND instr(progress_notes.search_text, ?2)
    ORDER BY date DESC LIMIT ?3`,
  service: `
    SELECT id, id AS target_id, name AS title, NULL AS date,
      concat_ws(char(10), provider_role, setting) AS text
    FROM services WHERE child_id = ?1 AND instr(search_text, ?2)
    ORDER BY rowid DESC LIMIT ?3`,
  session: `
    SELECT sessions.id, sessions.id AS target_id, name AS title, date, note AS text
    FROM services JOIN sessions ON service_id = services.id
    WHERE child_id = ?1 AND instr(sessions.search_text, ?2)
    ORDER BY date DESC LIMIT ?3`,
  followUp: `
    SELECT id, id AS target_id, title, due_date AS date, ifnull(note, '') AS text
    FROM follow_ups WHERE child_id = ?1 AND instr(search_text, ?2)
    ORDER BY due_date DESC LIMIT ?3`,
  support: `
    SELECT id, id AS target_id, title, received_date AS date,
      concat_ws(char(10), note, category) AS text
    FROM supports WHERE child_id = ?1 AND instr(search_text, ?2)
    ORDER BY rowid DESC LIMIT ?3`,
  contactLogEntry: `
    SELECT id, id AS target_id, contact_name AS title, date, note AS text
    FROM contact_log_entries WHERE child_id = ?1 AND instr(search_text, ?2)
    ORDER BY date DESC LIMIT ?3`,
};

export function listMatches(database, recordType, childId, foldedQuery, limit) {
  return selectAll(database, SEARCH_SQL[recordType], [childId, foldedQuery, limit]);
}
