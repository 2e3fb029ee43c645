export type Unsubscribe = () => void;

export interface EventEmitter<Event> {
  addListener: (listener: (event: Event) => void) => Unsubscribe;
  emit: (event: Event) => void;
}

export function createEventEmitter<Event = void>(): EventEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
}
