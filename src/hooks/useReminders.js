import { openScreen } from '../utils/navigation';
import { useEffect, useState } from 'react';

import { getFollowUp } from '../db/followUps.repository';
import { subscribeToDataVersion } from '../db/transactions';
import { saveSettings } from '../services/settings.service';
import { attemptWrite } from '../utils/attemptWrite';
import { showErrorToast } from '../utils/toast';
import { useDependencies } from './useDependencies';
import { useForegroundEffect } from './useForegroundEffect';

function openFollowUp(dependencies, followUpId) {
  const followUp = getFollowUp(dependencies.database, followUpId);
  if (!followUp) {
    showErrorToast('That follow-up was deleted.');
    return;
  }
  attemptWrite(() => saveSettings(dependencies, { activeChildId: followUp.childId }));
  openScreen('/follow-up/form', { followUpId });
}

/** Syncs reminders at launch, on foreground and after each write, and opens a tapped one after unlock. */
export function useReminders(isLocked) {
  const dependencies = useDependencies();
  const { reminderScheduler, reminderSync } = dependencies;
  const [tappedFollowUpId, setTappedFollowUpId] = useState(null);

  useForegroundEffect(reminderSync.syncReminders);
  useEffect(() => subscribeToDataVersion(reminderSync.syncReminders), [reminderSync]);
  useEffect(() => reminderScheduler.subscribeToTaps(setTappedFollowUpId), [reminderScheduler]);

  useEffect(() => {
    if (!tappedFollowUpId || isLocked) return;
    setTappedFollowUpId(null);
    openFollowUp(dependencies, tappedFollowUpId);
  }, [tappedFollowUpId, isLocked, dependencies]);
}
