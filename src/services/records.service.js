// Functions that write take `dependencies`: the open `database` and the device adapters.
// Functions that only read take `database`, so that screens can pass them to useQuery.
import { runRecordTransaction } from '../db/transactions';
import { getCurrentTimestamp } from '../utils/dates';

/** Stamps `fields` as a new or an edited record. Validating here keeps every row importable. */
export function buildRecord({ createId }, schema, fields) {
  const now = getCurrentTimestamp();
  return schema.parse({
    ...fields,
    id: fields.id ?? createId(),
    createdAt: fields.createdAt ?? now,
    updatedAt: now,
  });
}

export function saveRecord(dependencies, schema, upsertRecords, fields) {
  const { database } = dependencies;
  const record = buildRecord(dependencies, schema, fields);
  runRecordTransaction(database, () => upsertRecords(database, [record]));
  return record;
}

/** `deleteRecord` is a repository function. Foreign keys apply the delete rules. */
export function removeRecord({ database }, deleteRecord, id) {
  runRecordTransaction(database, () => deleteRecord(database, id));
}
