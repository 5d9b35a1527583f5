import { PRINT_TIMEOUT_MS } from '../config/limits';
import { buildFileName, shareFile } from '../services/sharing.service';
import { applyTimeout } from '../utils/async';
import { logHandledError } from '../utils/logging';
import { showErrorToast, showToast } from '../utils/toast';
import { useBusyTask } from './useBusyTask';
import { useDependencies } from './useDependencies';

/** `sharePdf(kind, buildHtml)` prints `buildHtml(database)` and opens the share sheet. */
export function usePdfSharing() {
  const dependencies = useDependencies();
  const { busyMessage, runBusy } = useBusyTask();

  function createPdf(kind, buildHtml) {
    const { database, printing } = dependencies;
    return applyTimeout(
      printing.createPdf(buildHtml(database), buildFileName(kind, 'pdf')),
      PRINT_TIMEOUT_MS,
    );
  }

  async function sharePdf(kind, buildHtml) {
    try {
      const file = await runBusy('Creating PDF…', () => createPdf(kind, buildHtml));
      if (file && (await shareFile(dependencies, file)) === 'saved') showToast('PDF saved');
    } catch (error) {
      logHandledError(error);
      showErrorToast('Couldn’t create or share the PDF. Try again.');
    }
  }

  return { busyMessage, sharePdf };
}
