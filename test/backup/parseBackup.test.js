import { InvalidBackupError } from '../../src/domain/backup/InvalidBackupError';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { buildCompleteDataset, buildDataset, encodeBackup, readFixture } from '../support/records';

const CLEAN_BYTES = readFixture('backups/valid_spec_fields_only.json');
const CLEAN_TEXT = CLEAN_BYTES.toString();

function getRejectionReason(bytes) {
  try {
    parseBackup(bytes);
  } catch (error) {
    if (error instanceof InvalidBackupError) return error.reason;
    throw error;
  }
  return 'The backup was accepted';
}

function reverseKeys(key, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function escapeCharacter(character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

test.each([
  ['invalid_broken_reference', 'Session 1 is linked to a service that isn’t in the file.'],
  ['invalid_calendar_date', 'Session 1 has a missing or invalid value for “date”.'],
  ['invalid_duplicate_id', 'Two sessions in it have the same ID.'],
  ['invalid_format', 'It wasn’t made by Minutekeep.'],
  ['invalid_missing_array', /^Its list of .+ is missing/],
  ['invalid_newer_version', 'newer version of Minutekeep'],
  ['invalid_truncated', 'damaged or cut short'],
])('%s is rejected with its cause', (name, expectedReason) => {
  expect(getRejectionReason(readFixture(`backups/${name}.json`))).toMatch(expectedReason);
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['a PDF', Buffer.from('%PDF-1.7\n%\xe2\xe3\xcf\xd3\n1 0 obj', 'latin1')],
  ['text that is not UTF-8', Buffer.from(CLEAN_TEXT, 'latin1')],
])('%s is rejected as unreadable', (description, bytes) => {
  expect(getRejectionReason(bytes)).toMatch('can’t be read as a backup');
});

describe('deeply nested JSON', () => {
  const NESTED_TEXT = '['.repeat(100_000) + ']'.repeat(100_000);

  test.each([
    ['the whole file', NESTED_TEXT],
    ['a field', CLEAN_TEXT.replace('"Zoë"', NESTED_TEXT)],
    ['an enum field', CLEAN_TEXT.replace('"amendment"', NESTED_TEXT)],
    ['a record', CLEAN_TEXT.replace(/"sessions": \[/, `$&${NESTED_TEXT},`)],
  ])('is rejected as %s', (description, text) => {
    expect(() => parseBackup(Buffer.from(text))).toThrow(InvalidBackupError);
  });
});

test.each([
  ['a follow-up', { followUps: [{ childId: 'children-2', meetingId: 'meetings-1' }] }],
  [
    'an action item',
    { followUps: [{ childId: 'children-2' }], actionItems: [{ followUpId: 'followUps-1' }] },
  ],
])('%s linked to another child’s record is rejected', (description, partialDataset) => {
  const dataset = buildDataset({ children: [{}, {}], meetings: [{}], ...partialDataset });

  expect(getRejectionReason(encodeBackup(dataset))).toMatch('another child’s meeting');
});

test.each(['2026-08-20T16:00:00', '2026-02-30T16:00:00.000Z', 'yesterday'])(
  'the timestamp %s is rejected',
  (timestamp) => {
    const text = CLEAN_TEXT.replace('2026-08-20T16:00:00.000Z', timestamp);

    expect(getRejectionReason(Buffer.from(text))).toBe(
      'Child 1 has a missing or invalid value for “created at”.',
    );
  },
);

test('two plan changes on one date are rejected', () => {
  expect(
    getRejectionReason(encodeBackup(buildDataset({ services: [{}], priorPlans: [{}, {}] }))),
  ).toMatch('two plan changes');
});

test.each([
  ['CRLF line ends', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['CR line ends', CLEAN_TEXT.replaceAll('\n', '\r')],
  ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
  ['another key order', JSON.stringify(JSON.parse(CLEAN_TEXT, reverseKeys))],
  ['escaped characters', CLEAN_TEXT.replace(/[\u0080-\uffff<&]/g, escapeCharacter)],
  ['unknown keys', CLEAN_TEXT.replaceAll('"id":', '"color": "red", "id":')],
  ['timestamps with an offset', CLEAN_TEXT.replaceAll('T16:00:00.000Z', 'T09:00:00-07:00')],
  ['a space in its timestamps', CLEAN_TEXT.replaceAll('T16:00', ' 16:00')],
  ['offsets without a colon', CLEAN_TEXT.replaceAll('T16:00:00.000Z', 'T17:00:00+0100')],
  ['enum values in another spelling', CLEAN_TEXT.replaceAll('"school_report"', '"School-Report"')],
])('a backup saved again with %s reads the same', (description, text) => {
  expect(text).not.toBe(CLEAN_TEXT);
  expect(parseBackup(Buffer.from(text))).toEqual(parseBackup(CLEAN_BYTES));
});

test('absent timestamps take the export time', () => {
  const { dataset, exportedAt } = parseBackup(
    readFixture('backups/valid_optional_fields_absent.json'),
  );

  expect(dataset.children[0]).toMatchObject({
    createdAt: exportedAt,
    updatedAt: exportedAt,
    notes: null,
  });
});

test('a future progress note is accepted', () => {
  const dataset = buildCompleteDataset();
  dataset.progressNotes[0].date = '2099-01-01';

  expect(parseBackup(encodeBackup(dataset)).dataset).toEqual(dataset);
});

test('U+0000 is removed from text, because iOS would cut the text there', () => {
  const { dataset } = parseBackup(Buffer.from(CLEAN_TEXT.replace('"Zoë"', '"Zo\\u0000ë"')));

  expect(dataset.children[0].name).toBe('Zoë');
});
