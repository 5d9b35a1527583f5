import { useState } from 'react';

import { InvalidBackupError } from '../domain/backup/InvalidBackupError';
import { compareBackup, readBackup, restoreBackup } from '../services/backup.service';
import { logHandledError } from '../utils/logging';
import { showToast } from '../utils/toast';
import { useBusyTask } from './useBusyTask';
import { useDependencies } from './useDependencies';

const READ_FAILURE = {
  title: 'Couldn’t open the file',
  message: 'Try again, or copy the file to this phone first.',
};
const RESTORE_FAILURE = {
  title: 'Couldn’t restore the backup',
  message: 'Your phone may be out of storage. Free some space and try again.',
};

/** Picks and validates a file, holds its `preview`, and replaces the records on confirmation. */
export function useBackupImport(onRestored) {
  const dependencies = useDependencies();
  const { busyMessage, runBusy } = useBusyTask();
  const [preview, setPreview] = useState(null);
  const [failure, setFailure] = useState(null);

  async function pickBackup() {
    try {
      const pickedFile = await dependencies.files.pickFile();
      const backup =
        pickedFile && (await runBusy('Checking the file…', () => readBackup(pickedFile)));
      if (backup) setPreview({ backup, ...compareBackup(dependencies.database, backup) });
    } catch (error) {
      logHandledError(error);
      const isInvalid = error instanceof InvalidBackupError;
      setFailure(
        isInvalid
          ? { title: 'This file isn’t a valid backup', message: error.reason }
          : READ_FAILURE,
      );
    }
  }

  async function replaceAll() {
    setPreview(null);
    try {
      await runBusy('Restoring…', () => {
        restoreBackup(dependencies, preview.backup);
        onRestored?.();
        showToast('Backup restored');
      });
    } catch (error) {
      logHandledError(error);
      setFailure(RESTORE_FAILURE);
    }
  }

  return {
    busyMessage,
    preview,
    failure,
    pickBackup,
    replaceAll,
    dismissPreview: () => setPreview(null),
    dismissFailure: () => setFailure(null),
  };
}
