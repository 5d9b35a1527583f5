import { WRITE_FAILURE_MESSAGE } from '../config/messages';
import { logHandledError } from './logging';
import { showErrorToast } from './toast';

/** Runs a synchronous write outside a form. On failure it shows a toast and returns false. */
export function attemptWrite(write) {
  try {
    write();
    return true;
  } catch (error) {
    logHandledError(error);
    showErrorToast(WRITE_FAILURE_MESSAGE);
    return false;
  }
}
