export function describeUnlockMethods(capability) {
  return capability?.hasBiometrics ? 'fingerprint, face or phone passcode' : 'phone passcode';
}
