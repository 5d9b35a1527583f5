import { listSchoolBreaks } from '../db/schoolBreaks.repository';
import { getService } from '../db/services.repository';
import {
  deleteSession,
  getLatestSession,
  getSession,
  listSessions,
  upsertSessions,
} from '../db/sessions.repository';
import { runRecordTransaction } from '../db/transactions';
import { sessionSchema } from '../domain/recordSchemas';
import { getUsualSessionMinutes } from '../domain/servicePlans';
import { listBatchDates } from '../domain/sessionBatch';
import { buildRecord } from './records.service';

/** Saves all of `fieldSets` or none. Only a missed session keeps its reason. */
export function saveSessions(dependencies, fieldSets) {
  const { database } = dependencies;
  const sessions = fieldSets.map((fields) =>
    buildRecord(dependencies, sessionSchema, {
      ...fields,
      missedReason: fields.status === 'missed' ? fields.missedReason : null,
    }),
  );
  runRecordTransaction(database, () => upsertSessions(database, sessions));
  return sessions;
}

export function removeSessions({ database }, sessions) {
  runRecordTransaction(database, () => sessions.forEach(({ id }) => deleteSession(database, id)));
}

/** Takes the `sessionId` to edit, or the `serviceId` to log a session of. */
export function getSessionFormData(database, { serviceId, sessionId }) {
  const session = sessionId ? getSession(database, sessionId) : null;
  const service = getService(database, session?.serviceId ?? serviceId);
  const usualMinutes = getUsualSessionMinutes(service, getLatestSession(database, service.id));
  return { service, session, usualMinutes };
}

export function listUnloggedDates(database, service, selection) {
  const schoolBreaks = listSchoolBreaks(database, service.childId, selection);
  return listBatchDates(selection, schoolBreaks, listSessions(database, service.id, selection));
}
