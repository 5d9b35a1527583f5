import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { authentication } from '../../src/adapters/authentication';
import { screenCapture } from '../../src/adapters/screenCapture';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  hasHardwareAsync: jest.fn(async () => true),
  isEnrolledAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const PROTECTION_FUNCTIONS = {
  ios: { true: 'enableAppSwitcherProtectionAsync', false: 'disableAppSwitcherProtectionAsync' },
  android: { true: 'preventScreenCaptureAsync', false: 'allowScreenCaptureAsync' },
}[Platform.OS];

test('authentication allows the passcode as a fallback', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

  expect(await authentication.authenticate('Unlock')).toBe(true);
  expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

test.each([{ success: false, error: 'user_cancel' }, {}])(
  'the result %j is a failure',
  async (result) => {
    LocalAuthentication.authenticateAsync.mockResolvedValue(result);

    expect(await authentication.authenticate('Unlock')).toBe(false);
  },
);

test.each([
  [0, false, { hasPasscode: false, hasBiometrics: false }],
  [1, false, { hasPasscode: true, hasBiometrics: false }],
  [3, true, { hasPasscode: true, hasBiometrics: true }],
])('level %s with isEnrolled %s gives %j', async (level, isEnrolled, expectedCapability) => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(level);
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);

  expect(await authentication.getCapability()).toEqual(expectedCapability);
});

test('a rejected level check is not reported as a missing passcode', async () => {
  LocalAuthentication.getEnrolledLevelAsync.mockRejectedValue(new Error('failed'));

  await expect(authentication.getCapability()).rejects.toThrow('failed');
});

test.each([true, false])(
  'setProtected(%s) calls only the platform’s own function',
  async (isProtected) => {
    await screenCapture.setProtected(isProtected);

    const calledNames = Object.keys(ScreenCapture).filter(
      (name) => ScreenCapture[name].mock?.calls.length > 0,
    );
    expect(calledNames).toEqual([PROTECTION_FUNCTIONS[isProtected]]);
  },
);

test('a rejected protection call is passed on', async () => {
  ScreenCapture[PROTECTION_FUNCTIONS.true].mockRejectedValueOnce(new Error('failed'));

  await expect(screenCapture.setProtected(true)).rejects.toThrow('failed');
});
