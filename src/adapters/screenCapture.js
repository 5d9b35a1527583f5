import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR_INTENSITY = 1;

export const screenCapture = {
  /** Hides the app-switcher picture. On Android the same window flag also blocks screenshots. */
  setProtected(isProtected) {
    if (Platform.OS === 'ios') {
      return isProtected
        ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    return isProtected
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  },
};
