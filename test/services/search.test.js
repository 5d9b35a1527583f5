import { findExcerpt } from '../../src/domain/search';
import { saveGoal } from '../../src/services/goal.service';
import { searchRecords } from '../../src/services/search.service';
import { createDatabase, createDependencies } from '../support/database';
import { buildDataset } from '../support/records';

function listGroupTitles(partialDataset, query) {
  return searchRecords(createDatabase(buildDataset(partialDataset)), 'children-1', query, 5)?.map(
    (group) => group.title,
  );
}

test.each([
  ['Café seating', 'CAFE'],
  ['Cafe seating', 'café'],
  ['Cafe\u0301 seating', 'café s'],
  ['Didn’t attend', "didn't"],
  ['100% read aloud', '0% r'],
  ['ΣΧΟΛΕΊΟ', 'σχολειο'],
])('"%s" is found by "%s"', (text, query) => {
  expect(listGroupTitles({ goals: [{ text }] }, query)).toEqual(['Goals']);
});

test.each(['%%', 'r_ad', "' OR 1=1 --"])('%s is matched literally', (query) => {
  expect(listGroupTitles({ goals: [{ text: 'read aloud' }] }, query)).toEqual([]);
});

test('one character is not searched', () => {
  expect(listGroupTitles({ goals: [{}] }, 'r')).toBeUndefined();
});

test.each([
  ['Meetings', { meetings: [{ decisions: 'needle' }] }],
  ['Meetings', { meetings: [{}], actionItems: [{ text: 'needle' }] }],
  ['Goals', { goals: [{}], progressNotes: [{ note: 'needle' }] }],
  ['Services', { services: [{ name: 'needle' }] }],
  ['Services', { services: [{}], sessions: [{ note: 'needle' }] }],
  ['Follow-ups', { followUps: [{ note: 'needle' }] }],
  ['Supports', { supports: [{ title: 'needle' }] }],
  ['Contact log', { contactLogEntries: [{ note: 'needle' }] }],
])('the %s group has the match in %j', (expectedTitle, partialDataset) => {
  expect(listGroupTitles(partialDataset, 'needle')).toEqual([expectedTitle]);
});

test('a sibling’s records are not found', () => {
  expect(
    listGroupTitles({ children: [{}, {}], goals: [{ childId: 'children-2' }] }, 'read'),
  ).toEqual([]);
});

test('text removed by an edit is no longer found', () => {
  const dataset = buildDataset({ goals: [{ text: 'needle' }] });
  const dependencies = createDependencies(dataset);

  saveGoal(dependencies, { ...dataset.goals[0], text: 'other' });

  expect(searchRecords(dependencies.database, 'children-1', 'needle', 5)).toEqual([]);
});

test('an excerpt highlights the original spelling after combining accents and emoji', () => {
  expect(findExcerpt('First line\n🙂 Zoe\u0308 at the Café today', 'cafe')).toEqual({
    prefix: '🙂 Zoe\u0308 at the ',
    match: 'Café',
    suffix: ' today',
  });
});
