import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import {
  deleteMeetingDraft,
  getMeetingDraftValues,
  upsertMeetingDraft,
} from '../db/meetingDrafts.repository';
import { discardMeetingDraft } from '../services/meeting.service';
import { attemptWrite } from '../utils/attemptWrite';
import { logHandledError } from '../utils/logging';
import { useDependencies } from './useDependencies';

const WRITE_DELAY_MS = 500;

/** Keeps the meeting form's unsaved values in the database, and offers a draft left by an earlier run. */
export function useMeetingDraft(form, { childId, meetingId }) {
  const dependencies = useDependencies();
  const { database } = dependencies;
  const [offeredValues, setOfferedValues] = useState(() =>
    getMeetingDraftValues(database, { childId, meetingId }),
  );
  const stopWritingRef = useRef(null);
  const isOffered = offeredValues !== null;

  useEffect(() => {
    if (isOffered) return undefined;
    let pendingState = null;
    let timer = null;

    function writeDraft() {
      clearTimeout(timer);
      timer = null;
      if (!pendingState) return;
      try {
        if (pendingState.isDirty)
          upsertMeetingDraft(database, { childId, meetingId }, pendingState.values);
        else deleteMeetingDraft(database, { childId, meetingId });
      } catch (error) {
        // The text is still in the form, and Save reports a lasting failure.
        logHandledError(error);
      }
      pendingState = null;
    }

    // The timer is not restarted by each keystroke, so continuous typing is written too.
    const unsubscribe = form.subscribe({
      formState: { values: true, isDirty: true },
      callback(state) {
        pendingState = state;
        timer ??= setTimeout(writeDraft, WRITE_DELAY_MS);
      },
    });
    const appStateSubscription = AppState.addEventListener('change', writeDraft);

    stopWritingRef.current = () => {
      unsubscribe();
      pendingState = null;
    };
    return () => {
      writeDraft();
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [form, database, childId, meetingId, isOffered]);

  function stopWriting() {
    stopWritingRef.current?.();
  }

  return {
    isOffered,
    stopWriting,
    restoreDraft() {
      form.reset(offeredValues, { keepDefaultValues: true });
      setOfferedValues(null);
    },
    discardDraft() {
      stopWriting();
      attemptWrite(() => discardMeetingDraft(dependencies, { childId, meetingId }));
      setOfferedValues(null);
    },
  };
}
