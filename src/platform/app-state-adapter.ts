import { AppState } from 'react-native';

import type { AppStateService } from '../services/app-state-service';

export const appStateAdapter: AppStateService = {
  addChangeListener(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
