import { logHandledError } from '../utils/logging';

/** Returns a function that authenticates, one prompt at a time, and resolves false on any error. */
export function createAuthenticator(authentication) {
  let pendingAttempt = null;

  async function attemptAuthentication(promptMessage) {
    try {
      return await authentication.authenticate(promptMessage);
    } catch (error) {
      logHandledError(error);
      return false;
    }
  }

  return (promptMessage) => {
    pendingAttempt ??= attemptAuthentication(promptMessage).finally(() => {
      pendingAttempt = null;
    });
    return pendingAttempt;
  };
}

/** An error is not reported as a missing passcode, because that would let anyone past the lock. */
export async function readLockCapability(authentication) {
  try {
    return await authentication.getCapability();
  } catch (error) {
    logHandledError(error);
    return { hasPasscode: true, hasBiometrics: false };
  }
}
