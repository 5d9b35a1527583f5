import * as LocalAuthentication from 'expo-local-authentication';

export const authentication = {
  /** The enrolled level is NONE only without a passcode; the other two calls describe biometrics. */
  async getCapability() {
    const [level, hasHardware, isEnrolled] = await Promise.all([
      LocalAuthentication.getEnrolledLevelAsync(),
      LocalAuthentication.hasHardwareAsync(),
      LocalAuthentication.isEnrolledAsync(),
    ]);
    return {
      hasPasscode: level !== LocalAuthentication.SecurityLevel.NONE,
      hasBiometrics: hasHardware && isEnrolled,
    };
  },

  async authenticate(promptMessage) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage,
      disableDeviceFallback: false,
    });
    return result.success === true;
  },
};
