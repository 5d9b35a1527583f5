import { getGoal, listActiveGoals, listClosedGoals, upsertGoals } from '../db/goals.repository';
import { listProgressNotes, upsertProgressNotes } from '../db/progressNotes.repository';
import { goalSchema, progressNoteSchema } from '../domain/recordSchemas';
import { saveRecord } from './records.service';

export function saveGoal(dependencies, fields) {
  return saveRecord(dependencies, goalSchema, upsertGoals, fields);
}

export function saveProgressNote(dependencies, fields) {
  return saveRecord(dependencies, progressNoteSchema, upsertProgressNotes, fields);
}

export function getGoalsOverview(database, childId, limit) {
  function attachLatestNote(goal) {
    return { ...goal, latestNote: listProgressNotes(database, goal.id, 1)[0] ?? null };
  }
  return {
    activeGoals: listActiveGoals(database, childId).map(attachLatestNote),
    closedGoals: listClosedGoals(database, childId, limit).map(attachLatestNote),
  };
}

export function getGoalDetail(database, goalId) {
  const goal = getGoal(database, goalId);
  return goal && { goal, notes: listProgressNotes(database, goalId) };
}
