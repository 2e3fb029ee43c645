import { AccessibilityInfo } from 'react-native';

import type { ScreenReaderService } from '../services/screen-reader-service';

export const screenReaderAdapter: ScreenReaderService = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  addChangeListener(listener) {
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
};
