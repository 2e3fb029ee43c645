import { AppState } from 'react-native';

import { appStateAdapter } from './app-state-adapter';

test('subscribes to changes until it is unsubscribed', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });

  const unsubscribe = appStateAdapter.addChangeListener(listener);
  expect(AppState.addEventListener).toHaveBeenCalledWith('change', listener);
  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
