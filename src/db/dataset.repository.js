// Operations on the records of all children together.
import { listAllActionItems, upsertActionItems } from './actionItems.repository';
import { listAllChildren, upsertChildren } from './children.repository';
import { listAllContactLogEntries, upsertContactLogEntries } from './contactLogEntries.repository';
import { listAllFollowUps, upsertFollowUps } from './followUps.repository';
import { listAllGoals, upsertGoals } from './goals.repository';
import { listAllMeetings, upsertMeetings } from './meetings.repository';
import { listAllPastSchoolYears, upsertPastSchoolYears } from './pastSchoolYears.repository';
import { listAllPriorPlans, upsertPriorPlans } from './priorPlans.repository';
import { listAllProgressNotes, upsertProgressNotes } from './progressNotes.repository';
import { selectFirst } from './rows';
import { listAllSchoolBreaks, upsertSchoolBreaks } from './schoolBreaks.repository';
import { listAllServices, upsertServices } from './services.repository';
import { listAllSessions, upsertSessions } from './sessions.repository';
import { listAllSupports, upsertSupports } from './supports.repository';

// Each table comes after the tables that it references.
export const RECORD_TABLES = [
  { key: 'children', name: 'children', listAll: listAllChildren, upsertAll: upsertChildren },
  { key: 'meetings', name: 'meetings', listAll: listAllMeetings, upsertAll: upsertMeetings },
  { key: 'followUps', name: 'follow_ups', listAll: listAllFollowUps, upsertAll: upsertFollowUps },
  {
    key: 'actionItems',
    name: 'action_items',
    listAll: listAllActionItems,
    upsertAll: upsertActionItems,
  },
  { key: 'services', name: 'services', listAll: listAllServices, upsertAll: upsertServices },
  {
    key: 'priorPlans',
    name: 'prior_plans',
    listAll: listAllPriorPlans,
    upsertAll: upsertPriorPlans,
  },
  { key: 'sessions', name: 'sessions', listAll: listAllSessions, upsertAll: upsertSessions },
  { key: 'goals', name: 'goals', listAll: listAllGoals, upsertAll: upsertGoals },
  {
    key: 'progressNotes',
    name: 'progress_notes',
    listAll: listAllProgressNotes,
    upsertAll: upsertProgressNotes,
  },
  { key: 'supports', name: 'supports', listAll: listAllSupports, upsertAll: upsertSupports },
  {
    key: 'contactLogEntries',
    name: 'contact_log_entries',
    listAll: listAllContactLogEntries,
    upsertAll: upsertContactLogEntries,
  },
  {
    key: 'schoolBreaks',
    name: 'school_breaks',
    listAll: listAllSchoolBreaks,
    upsertAll: upsertSchoolBreaks,
  },
  {
    key: 'pastSchoolYears',
    name: 'past_school_years',
    listAll: listAllPastSchoolYears,
    upsertAll: upsertPastSchoolYears,
  },
];

export function readDataset(database) {
  return Object.fromEntries(RECORD_TABLES.map(({ key, listAll }) => [key, listAll(database)]));
}

export function insertDataset(database, dataset) {
  for (const { key, upsertAll } of RECORD_TABLES) upsertAll(database, dataset[key]);
}

/** Deletes referencing tables first, which is faster than a cascade. Drafts go with their child. */
export function deleteDataset(database) {
  for (const { name } of [...RECORD_TABLES].reverse()) database.execSync(`DELETE FROM ${name}`);
}

/** Returns, per collection, `totalCount` and the `newerCount` of rows changed after `timestamp`. */
export function countRecords(database, timestamp) {
  const entries = RECORD_TABLES.map(({ key, name }) => [
    key,
    selectFirst(
      database,
      `SELECT count(*) AS total_count, count(*) FILTER (WHERE updated_at > ?) AS newer_count
       FROM ${name}`,
      [timestamp],
    ),
  ]);
  return Object.fromEntries(entries);
}

/** Rebuilds the database file without its free pages. It cannot run inside a transaction. */
export function vacuumDatabase(database) {
  database.execSync('VACUUM');
}
