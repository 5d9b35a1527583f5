import { z } from 'zod';

import { capitalizeText } from '../../utils/text';
import { COLLECTIONS } from '../collections';
import { timestampSchema } from '../fieldSchemas';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backupFormat';
import { checkIntegrity } from './checkIntegrity';
import { InvalidBackupError } from './InvalidBackupError';
import { normalizeRecords } from './normalizeRecords';

function decodeJson(bytes) {
  try {
    // TextDecoder drops a byte order mark. `fatal` rejects damaged text instead of altering it.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new InvalidBackupError(
      'It can’t be read as a backup. It may be another kind of file, or be empty, damaged or cut short.',
    );
  }
}

function checkHeader(content) {
  if (content?.format !== BACKUP_FORMAT) {
    throw new InvalidBackupError('It wasn’t made by Minutekeep.');
  }
  if (Number.isInteger(content.schemaVersion) && content.schemaVersion > BACKUP_VERSION) {
    throw new InvalidBackupError(
      'It was made by a newer version of Minutekeep. Update the app, then try again.',
    );
  }
  if (content.schemaVersion !== BACKUP_VERSION) {
    throw new InvalidBackupError('Its version number is missing or invalid.');
  }
}

function parseExportedAt(content) {
  const result = timestampSchema.safeParse(content.exportedAt);
  if (!result.success) throw new InvalidBackupError('Its export date is missing or invalid.');
  return result.data;
}

function describeIssue(recordName, issue) {
  const [fieldName] = issue.path;
  if (!fieldName) return `${recordName} can’t be read.`;
  const fieldLabel = fieldName.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return `${recordName} has a missing or invalid value for “${fieldLabel}”.`;
}

function parseCollection(content, { key, schema, singular, plural, isOptional }, exportedAt) {
  const records = isOptional ? (content[key] ?? []) : content[key];
  if (!Array.isArray(records)) throw new InvalidBackupError(`Its list of ${plural} is missing.`);

  normalizeRecords(records, schema, exportedAt);
  const compiledSchema = z.compile(schema);
  return records.map((record, index) => {
    const result = compiledSchema.safeParse(record);
    if (result.success) return result.data;
    const recordName = `${capitalizeText(singular)} ${index + 1}`;
    throw new InvalidBackupError(describeIssue(recordName, result.error.issues[0]));
  });
}

/** Returns { exportedAt, dataset } from the `bytes` of a file, or throws InvalidBackupError. */
export function parseBackup(bytes) {
  const content = decodeJson(bytes);
  checkHeader(content);
  const exportedAt = parseExportedAt(content);
  const dataset = Object.fromEntries(
    COLLECTIONS.map((collection) => [
      collection.key,
      parseCollection(content, collection, exportedAt),
    ]),
  );
  checkIntegrity(dataset);
  return { exportedAt, dataset };
}
