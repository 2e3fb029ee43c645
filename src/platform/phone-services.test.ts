import { setStringAsync } from 'expo-clipboard';
import { impactAsync } from 'expo-haptics';
import { Appearance, Share } from 'react-native';

import { phoneServices } from './phone-services';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));

test('copies text to the clipboard', async () => {
  await phoneServices.copyText('Amen.');

  expect(setStringAsync).toHaveBeenCalledWith('Amen.');
});

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await phoneServices.shareText('Amen.');

  expect(share).toHaveBeenCalledWith({ message: 'Amen.' });
});

test('plays a light haptic', () => {
  phoneServices.playHaptic();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('maps the appearance %s to the colour scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  phoneServices.setNativeAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
