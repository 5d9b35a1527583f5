import { listAccommodations, listDocuments, upsertSupports } from '../db/supports.repository';
import { supportSchema } from '../domain/recordSchemas';
import { saveRecord } from './records.service';

export function saveSupport(dependencies, fields) {
  const receivedDate = fields.kind === 'document' ? fields.receivedDate : null;
  return saveRecord(dependencies, supportSchema, upsertSupports, { ...fields, receivedDate });
}

export function getSupportsOverview(database, childId, limit) {
  return {
    accommodations: listAccommodations(database, childId),
    documents: listDocuments(database, childId, limit),
  };
}
