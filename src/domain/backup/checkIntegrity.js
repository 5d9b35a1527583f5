import { indexBy } from '../../utils/arrays';
import { capitalizeText } from '../../utils/text';
import { COLLECTIONS } from '../collections';
import { InvalidBackupError } from './InvalidBackupError';

const REFERENCES = [
  { field: 'childId', targetKey: 'children', targetName: 'child' },
  { field: 'meetingId', targetKey: 'meetings', targetName: 'meeting' },
  { field: 'followUpId', targetKey: 'followUps', targetName: 'follow-up' },
  { field: 'serviceId', targetKey: 'services', targetName: 'service' },
  { field: 'goalId', targetKey: 'goals', targetName: 'goal' },
];

function indexCollections(dataset) {
  const entries = COLLECTIONS.map(({ key, plural }) => {
    const recordsById = indexBy(dataset[key], (record) => record.id);
    if (recordsById.size < dataset[key].length) {
      throw new InvalidBackupError(`Two ${plural} in it have the same ID.`);
    }
    return [key, recordsById];
  });
  return Object.fromEntries(entries);
}

function checkReferences(dataset, indexes) {
  for (const { key, schema, singular } of COLLECTIONS) {
    for (const { field, targetKey, targetName } of REFERENCES) {
      if (!(field in schema.shape)) continue;
      const index = dataset[key].findIndex(
        (record) => record[field] !== null && !indexes[targetKey].has(record[field]),
      );
      if (index >= 0) {
        throw new InvalidBackupError(
          `${capitalizeText(singular)} ${index + 1} is linked to a ${targetName} that isn’t in the file.`,
        );
      }
    }
  }
}

function checkOwnership({ followUps, actionItems }, indexes) {
  function isSameChild(meetingId, followUpId) {
    if (meetingId === null || followUpId === null) return true;
    return indexes.meetings.get(meetingId).childId === indexes.followUps.get(followUpId).childId;
  }
  const isConsistent =
    followUps.every(({ id, meetingId }) => isSameChild(meetingId, id)) &&
    actionItems.every(({ meetingId, followUpId }) => isSameChild(meetingId, followUpId));
  if (!isConsistent) {
    throw new InvalidBackupError('A follow-up in it is linked to another child’s meeting.');
  }
}

function checkPlanDates({ priorPlans }) {
  const planKeys = new Set(priorPlans.map((plan) => plan.endDate + plan.serviceId));
  if (planKeys.size < priorPlans.length) {
    throw new InvalidBackupError('A service in it has two plan changes on the same date.');
  }
}

/** Throws InvalidBackupError unless the rules that span records hold in `dataset`. */
export function checkIntegrity(dataset) {
  const indexes = indexCollections(dataset);
  checkReferences(dataset, indexes);
  checkOwnership(dataset, indexes);
  checkPlanDates(dataset);
}
