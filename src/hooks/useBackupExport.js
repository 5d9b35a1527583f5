import { useState } from 'react';

import { createBackupFile } from '../services/backup.service';
import { saveSettings } from '../services/settings.service';
import { shareFile } from '../services/sharing.service';
import { attemptWrite } from '../utils/attemptWrite';
import { logHandledError } from '../utils/logging';
import { showErrorToast, showToast } from '../utils/toast';
import { useBusyTask } from './useBusyTask';
import { useDependencies } from './useDependencies';

/** A backup's date is recorded only after a verified save, or after the parent confirms a share. */
export function useBackupExport() {
  const dependencies = useDependencies();
  const { busyMessage, runBusy } = useBusyTask();
  const [unconfirmedExportedAt, setUnconfirmedExportedAt] = useState(null);

  function recordBackup(exportedAt) {
    setUnconfirmedExportedAt(null);
    if (attemptWrite(() => saveSettings(dependencies, { lastBackupAt: exportedAt })))
      showToast('Backup saved');
  }

  async function exportBackup(deliverFile) {
    try {
      const backup = await runBusy('Preparing backup…', () => createBackupFile(dependencies));
      const outcome = backup && (await deliverFile(backup.file));
      if (outcome === 'saved') recordBackup(backup.exportedAt);
      if (outcome === 'shared') setUnconfirmedExportedAt(backup.exportedAt);
    } catch (error) {
      logHandledError(error);
      showErrorToast('The backup wasn’t saved. Try again, or choose another place.');
    }
  }

  return {
    busyMessage,
    isConfirming: unconfirmedExportedAt !== null,
    shareBackup: () => exportBackup((file) => shareFile(dependencies, file)),
    saveBackup: () => exportBackup((file) => dependencies.files.saveFile(file)),
    confirmShare: () => recordBackup(unconfirmedExportedAt),
    dismissConfirmation: () => setUnconfirmedExportedAt(null),
  };
}
