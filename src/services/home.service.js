import { getGoal } from '../db/goals.repository';
import { listMeetingDraftKeys } from '../db/meetingDrafts.repository';
import { getFirstMeetingFrom } from '../db/meetings.repository';
import { getLatestProgressNote } from '../db/progressNotes.repository';
import { getSettings } from '../db/settings.repository';
import { isBackupDue } from '../domain/backup/backupPrompt';
import { toTimestamp } from '../utils/dates';
import { countOpenFollowUps } from './followUp.service';
import { listCurrentServiceTotals } from './minutes.service';

export function getHomeData(database, child, today) {
  const latestNote = getLatestProgressNote(database, child.id);
  return {
    followUpCounts: countOpenFollowUps(database, child.id, today),
    nextMeeting: getFirstMeetingFrom(database, child.id, toTimestamp(today)),
    serviceEntries: listCurrentServiceTotals(database, child.id, 'week', today, today),
    latestGoal: latestNote && { ...getGoal(database, latestNote.goalId), latestNote },
    draftKeys: listMeetingDraftKeys(database, child.id),
    shouldPromptBackup: isBackupDue(getSettings(database), child.createdAt, today),
  };
}
