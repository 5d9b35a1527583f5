import { buildSampleDataset } from '../../dev/datasets/sampleDataset';
import { SUMMARY_SECTION_LABELS } from '../../src/config/labels';
import { ALL_DATES } from '../../src/config/limits';
import { COLLECTIONS } from '../../src/domain/collections';
import { buildHandoutHtml } from '../../src/services/preparation.service';
import { buildSummaryHtml } from '../../src/services/summary.service';
import { toTimestamp } from '../../src/utils/dates';
import { createDatabase } from '../support/database';
import { buildCompleteDataset, buildDataset, TODAY } from '../support/records';

const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };
const TEXT_FIELDS = [
  'name',
  'school',
  'grade',
  'caseManager',
  'notes',
  'attendees',
  'concerns',
  'decisions',
  'text',
  'providerRole',
  'setting',
  'note',
  'area',
  'baseline',
  'criteria',
  'method',
  'unit',
  'title',
  'category',
  'contactName',
];

function renderSummary(dataset, options) {
  const defaultOptions = {
    range: ALL_DATES,
    sectionKeys: Object.keys(SUMMARY_SECTION_LABELS),
    includesNotes: true,
  };
  return buildSummaryHtml(
    createDatabase(dataset),
    dataset.children[0],
    { ...defaultOptions, ...options },
    TODAY,
  );
}

function renderHandout(dataset) {
  return buildHandoutHtml(createDatabase(dataset), 'meetings-1', TODAY);
}

function extractText(html) {
  return html.replace(/<style>[^]*<\/style>|<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

/** One record of every type, with `getText(collectionKey, field)` in each text field. */
function buildLabeledDataset(getText) {
  const dataset = buildCompleteDataset();
  for (const { key } of COLLECTIONS) {
    const [record] = dataset[key];
    for (const field of TEXT_FIELDS.filter((name) => name in record))
      record[field] = getText(key, field);
  }
  return dataset;
}

function buildSiblingDataset() {
  const childId = 'children-2';
  return buildDataset({
    children: [{}, { name: 'SIBLING' }],
    meetings: [{}, { childId, dateTime: toTimestamp('2026-12-01'), decisions: 'SIBLING' }],
    services: [{ childId, name: 'SIBLING' }],
    sessions: [{ note: 'SIBLING' }],
    goals: [{ childId, area: 'SIBLING' }],
    supports: [{ childId, title: 'SIBLING' }],
    followUps: [{ childId, title: 'SIBLING' }],
    contactLogEntries: [{ childId, note: 'SIBLING' }],
  });
}

describe.each([
  ['summary', renderSummary],
  ['handout', renderHandout],
])('the %s', (name, render) => {
  test('prints markup in any record text as text', () => {
    const html = render(buildLabeledDataset(() => '<img src=x> & "6"'));

    expect(html).toContain('&lt;img src=x&gt; &amp; &quot;6&quot;');
    expect(html).not.toContain('<img');
  });

  test('holds no sibling’s record', () => {
    expect(render(buildSiblingDataset())).not.toContain('SIBLING');
  });

  test('ends with the disclaimer', () => {
    expect(extractText(render(buildCompleteDataset()))).toMatch(
      /no legal, medical, diagnostic or educational advice\. $/,
    );
  });

  test('allows the web view to load nothing', () => {
    expect(render(buildCompleteDataset())).toContain(
      `content="default-src 'none'; style-src 'unsafe-inline'"`,
    );
  });

  test('has no stray value, stored token or judging word', () => {
    expect(extractText(render(buildSampleDataset(TODAY)))).not.toMatch(
      /undefined|null|false|NaN|\w_\w|\d{4}-\d\d-\d\d|\bowed|violation|on track/i,
    );
  });
});

describe('private notes', () => {
  const PRIVATE_PATTERN = /children\.notes|meetings\.notes|sessions\.note|followUps\.note/g;
  const dataset = buildLabeledDataset((key, field) => `${key}.${field}`);

  test('are all in a summary that includes notes', () => {
    expect(renderSummary(dataset).match(PRIVATE_PATTERN)).toHaveLength(4);
  });

  test('are not in a summary without notes', () => {
    expect(renderSummary(dataset, { includesNotes: false }).match(PRIVATE_PATTERN)).toBeNull();
  });

  test('are not in a handout, whether on its meeting or on the previous one', () => {
    const previousMeeting = {
      ...dataset.meetings[0],
      id: 'previous',
      dateTime: toTimestamp('2026-12-01'),
    };

    const html = renderHandout({ ...dataset, meetings: [...dataset.meetings, previousMeeting] });

    expect(html).toContain('meetings.decisions');
    expect(html.match(PRIVATE_PATTERN)).toBeNull();
  });

  test('the contact log is not in a handout', () => {
    expect(renderHandout(dataset)).not.toContain('contactLogEntries.');
  });
});

test('the range limits meetings, contacts and completed follow-ups', () => {
  const dataset = buildDataset({
    meetings: [{ concerns: 'OUTSIDE' }],
    contactLogEntries: [{ note: 'OUTSIDE' }],
    followUps: [{ title: 'OUTSIDE', completedAt: toTimestamp('2027-01-01', '00:05') }],
  });

  expect(renderSummary(dataset, { range: DECEMBER })).not.toContain('OUTSIDE');
});

test('progress history, supports and open follow-ups are whole in any range', () => {
  const dataset = buildDataset({
    goals: [{}],
    progressNotes: [{ note: 'WHOLE' }],
    supports: [{ title: 'WHOLE' }],
    followUps: [{ title: 'WHOLE' }],
  });

  expect(renderSummary(dataset, { range: DECEMBER }).match(/WHOLE/g)).toHaveLength(3);
});

test('a service lists its plan changes and its missed dates with reasons', () => {
  const dataset = buildDataset({
    services: [{}],
    priorPlans: [{}],
    sessions: [{ status: 'missed', missedReason: 'provider_absent' }],
  });

  const text = extractText(renderSummary(dataset));

  expect(text).toContain(
    'Plan changes 30 min a week · Through Dec 31, 2026 60 min a week · From Jan 1, 2027',
  );
  expect(text).toContain('Missed dates Provider absent , 30 min: Jan 12, 2027');
});

test('the first table names the plan that applied in the range, not the latest one', () => {
  const dataset = buildDataset({
    services: [{ startDate: '2026-09-01' }],
    priorPlans: [{ endDate: '2027-01-10' }],
  });

  expect(extractText(renderSummary(dataset, { range: DECEMBER }))).toContain(
    'Speech · 30 min a week',
  );
});

test.each([
  ['2026-12-10', true],
  ['2026-10-30', false],
])('whether a service that ended on %s is in a December summary is %s', (endDate, isIncluded) => {
  const dataset = buildDataset({ services: [{ startDate: '2026-09-01', endDate, active: false }] });

  expect(renderSummary(dataset, { range: DECEMBER }).includes('Speech')).toBe(isIncluded);
});

test('a past year’s summary names that year’s grade', () => {
  const dataset = buildDataset({ children: [{ grade: '3' }], pastSchoolYears: [{ grade: '2' }] });

  expect(renderSummary(dataset, { range: dataset.pastSchoolYears[0] })).toContain('Grade 2');
});
