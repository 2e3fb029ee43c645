import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { authenticationAdapter } from './authentication-adapter';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('maps the security level %s to hasPasscode %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await authenticationAdapter.hasPasscode()).toBe(expected);
});

test.each([true, false])('prompts with passcode fallback and returns success %s', async (success) => {
  authenticateAsync.mockResolvedValue({ success });

  expect(await authenticationAdapter.authenticate('Unlock')).toBe(success);
  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

test.each([
  [true, { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
  [false, { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
])(
  'sets app switcher protection to %s with the function of the platform',
  async (isEnabled, functionNames) => {
    await authenticationAdapter.setAppSwitcherProtection(isEnabled);

    expect(ScreenCapture[functionNames[Platform.OS]]).toHaveBeenCalledTimes(1);
  },
);
