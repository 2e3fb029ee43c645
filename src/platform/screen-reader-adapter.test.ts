import { AccessibilityInfo } from 'react-native';

import { screenReaderAdapter } from './screen-reader-adapter';

test('reads the state of the screen reader', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

  expect(await screenReaderAdapter.isEnabled()).toBe(true);
});

test('subscribes to changes until it is unsubscribed', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  AccessibilityInfo.addEventListener.mockReturnValueOnce({ remove });

  const unsubscribe = screenReaderAdapter.addChangeListener(listener);
  expect(AccessibilityInfo.addEventListener).toHaveBeenCalledWith('screenReaderChanged', listener);
  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
