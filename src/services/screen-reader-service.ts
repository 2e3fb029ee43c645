import type { Unsubscribe } from '../lib/event-emitter';

export interface ScreenReaderService {
  isEnabled: () => Promise<boolean>;
  addChangeListener: (listener: (isEnabled: boolean) => void) => Unsubscribe;
}
