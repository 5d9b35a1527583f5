import { buildSampleDataset } from '../../dev/datasets/sampleDataset';
import { readDataset, RECORD_TABLES } from '../../src/db/dataset.repository';
import { initializeDatabase } from '../../src/db/initializeDatabase';
import { listMeetingDraftKeys, upsertMeetingDraft } from '../../src/db/meetingDrafts.repository';
import { getSettings } from '../../src/db/settings.repository';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { createBackupFile, restoreBackup } from '../../src/services/backup.service';
import { saveSettings } from '../../src/services/settings.service';
import { createDependencies, openEmptyDatabase } from '../support/database';
import { buildCompleteDataset, omitNotificationIds, readFixture, TODAY } from '../support/records';

const DRAFT_KEY = { childId: 'children-1', meetingId: null };

test.each(['bom_crlf', 'enum_spelling', 'optional_fields_absent', 'spec_fields_only'])(
  'valid_%s imports whole',
  (name) => {
    const dependencies = createDependencies(buildCompleteDataset());
    const backup = parseBackup(readFixture(`backups/valid_${name}.json`));

    restoreBackup(dependencies, backup);

    expect(backup.dataset.sessions).toHaveLength(6);
    expect(omitNotificationIds(readDataset(dependencies.database))).toEqual(backup.dataset);
  },
);

describe.each(['INSERT', 'DELETE'])('a failure on %s', (operation) => {
  test.each(RECORD_TABLES)('in $name leaves the data identical', ({ name }) => {
    const dependencies = createDependencies(buildSampleDataset(TODAY));
    const { database } = dependencies;
    const stateBefore = [readDataset(database), getSettings(database)];
    database.execSync(
      `CREATE TRIGGER fail BEFORE ${operation} ON ${name} BEGIN SELECT RAISE(ABORT, 'injected'); END`,
    );

    expect(() => restoreBackup(dependencies, { dataset: buildCompleteDataset() })).toThrow(
      'injected',
    );

    expect([readDataset(database), getSettings(database)]).toEqual(stateBefore);
  });
});

test('import keeps this phone’s settings and selects a child that exists', () => {
  const dependencies = createDependencies(buildCompleteDataset());
  saveSettings(dependencies, {
    lockEnabled: true,
    reminderTime: '18:00',
    activeChildId: 'children-1',
  });
  const backup = parseBackup(readFixture('backups/valid_spec_fields_only.json'));

  restoreBackup(dependencies, backup);

  expect(getSettings(dependencies.database)).toMatchObject({
    lockEnabled: true,
    reminderTime: '18:00',
    activeChildId: backup.dataset.children[0].id,
  });
});

test('import removes drafts', () => {
  const dependencies = createDependencies(buildCompleteDataset());
  upsertMeetingDraft(dependencies.database, DRAFT_KEY, {});

  restoreBackup(dependencies, { dataset: buildCompleteDataset() });

  expect(listMeetingDraftKeys(dependencies.database, 'children-1')).toEqual([]);
});

test('a backup holds no draft and no setting', () => {
  const dependencies = createDependencies(buildCompleteDataset());
  upsertMeetingDraft(dependencies.database, DRAFT_KEY, { notes: 'Draft text' });

  expect(createBackupFile(dependencies).file.text).not.toMatch(/Draft text|lockEnabled/);
});

describe('version 1', () => {
  const { format, schemaVersion, exportedAt, ...expectedDataset } = JSON.parse(
    readFixture('version1/backup.json'),
  );

  test('the database opens whole', () => {
    const database = openEmptyDatabase(readFixture('version1/minutekeep.db'));

    initializeDatabase(database);

    expect(readDataset(database)).toMatchObject(expectedDataset);
  });

  test('the backup imports whole', () => {
    const dependencies = createDependencies();

    restoreBackup(dependencies, parseBackup(readFixture('version1/backup.json')));

    expect(readDataset(dependencies.database)).toMatchObject(expectedDataset);
  });
});
