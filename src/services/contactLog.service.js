import { upsertContactLogEntries } from '../db/contactLogEntries.repository';
import { contactLogEntrySchema } from '../domain/recordSchemas';
import { saveRecord } from './records.service';

export function saveContactLogEntry(dependencies, fields) {
  return saveRecord(dependencies, contactLogEntrySchema, upsertContactLogEntries, fields);
}
