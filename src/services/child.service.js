import { listAllChildren, upsertChildren } from '../db/children.repository';
import { listOpenFollowUps } from '../db/followUps.repository';
import { updateSettings } from '../db/settings.repository';
import { runRecordTransaction } from '../db/transactions';
import { countOverdue } from '../domain/followUps';
import { childSchema } from '../domain/recordSchemas';
import { buildRecord } from './records.service';

/** Saves the profile and makes it the active one. */
export function saveChild(dependencies, fields) {
  const { database } = dependencies;
  const child = buildRecord(dependencies, childSchema, fields);
  runRecordTransaction(database, () => {
    upsertChildren(database, [child]);
    updateSettings(database, { activeChildId: child.id });
  });
  return child;
}

export function listChildrenWithOverdueCounts(database, today) {
  return listAllChildren(database).map((child) => ({
    ...child,
    overdueCount: countOverdue(listOpenFollowUps(database, child.id), today),
  }));
}
