import { MEETING_TITLES } from '../config/labels';
import { MIN_SEARCH_LENGTH } from '../config/limits';
import { listMatches } from '../db/search.repository';
import { foldText } from '../domain/search';
import { toDateString } from '../utils/dates';

const GROUPS = [
  { title: 'Meetings', recordTypes: ['meeting', 'actionItem'] },
  { title: 'Goals', recordTypes: ['goal', 'progressNote'] },
  { title: 'Services', recordTypes: ['service', 'session'] },
  { title: 'Follow-ups', recordTypes: ['followUp'] },
  { title: 'Supports', recordTypes: ['support'] },
  { title: 'Contact log', recordTypes: ['contactLogEntry'] },
];

function toSearchResult(match, recordType) {
  const result = { ...match, id: `${recordType}:${match.id}`, recordType };
  if (recordType !== 'meeting' && recordType !== 'actionItem') return result;
  return { ...result, title: MEETING_TITLES[match.title], date: toDateString(match.date) };
}

/**
 * Returns the groups with matches, or null if `query` is too short. Each group holds at most
 * `defaultLimit` results, unless `limitsByTitle` has a limit for it.
 */
export function searchRecords(database, childId, query, defaultLimit, limitsByTitle = {}) {
  const foldedQuery = foldText(query);
  if (foldedQuery.length < MIN_SEARCH_LENGTH) return null;

  return GROUPS.map(({ title, recordTypes }) => {
    const limit = limitsByTitle[title] ?? defaultLimit;
    const results = recordTypes.flatMap((recordType) =>
      listMatches(database, recordType, childId, foldedQuery, limit + 1).map((match) =>
        toSearchResult(match, recordType),
      ),
    );
    return { title, results: results.slice(0, limit), hasMore: results.length > limit };
  }).filter((group) => group.results.length > 0);
}
