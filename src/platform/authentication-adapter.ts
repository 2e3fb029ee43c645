import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AuthenticationService } from '../services/authentication-service';

const MAX_BLUR_INTENSITY = 1;

export const authenticationAdapter: AuthenticationService = {
  // `isEnrolledAsync` reports only biometrics.
  hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async (reason) =>
    (await authenticateAsync({ promptMessage: reason, disableDeviceFallback: false })).success,
  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // FLAG_SECURE, which also blocks screenshots.
    return isEnabled ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  },
};
