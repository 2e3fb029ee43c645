import 'react-native-gesture-handler/jestSetup';

import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// expo-router's testing library installs this mock, which lacks `isWorkletFunction`.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// The real sheet waits for native layout events before it opens or closes.
// The package's mock renders in place, so the portal of the real sheet is added to it.
jest.mock('@gorhom/bottom-sheet', () => {
  const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');
  return {
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
    BottomSheetModalProvider: PortalProvider,
    BottomSheetScrollView: Portal,
  };
});

// Gives lists a phone-sized viewport. The package's own `jestSetup` refers to an export that it lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// `renderRouter` installs fake timers and leaves them installed.
beforeEach(() => {
  jest.useRealTimers();
});

// Reanimated warns about each animated ref that has no native view, and in Jest none has.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
