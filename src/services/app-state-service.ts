import type { AppStateStatus } from 'react-native';

import type { Unsubscribe } from '../lib/event-emitter';

export interface AppStateService {
  addChangeListener: (listener: (status: AppStateStatus) => void) => Unsubscribe;
}
