export type Unsubscribe = () => void;

export interface Emitter<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
  emit(event: Event): void;
  getListenerCount(): number;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event) {
      // A copy, so that a listener added during the dispatch does not receive this event.
      [...listeners].forEach(listener => listener(event));
    },
    getListenerCount: () => listeners.size,
  };
}
