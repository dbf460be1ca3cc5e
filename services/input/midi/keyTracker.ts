/** Covers the lag of Bluetooth behind USB from one piano; no finger repeats a key this fast. */
const DUPLICATE_WINDOW_MS = 30;

/** One channel of one port. */
interface KeyOrigin {
  readonly sourceId: string;
  readonly channel: number;
}

interface KeyState {
  readonly firstOrigin: KeyOrigin;
  readonly pressedAtMs: number;
  /** The origins that have not released the key yet. */
  holders: readonly KeyOrigin[];
}

export interface KeyTracker {
  /** Returns false when the note-on duplicates a press that was already reported. */
  registerNoteOn(midi: number, origin: KeyOrigin, timestampMs: number): boolean;
  registerNoteOff(midi: number, origin: KeyOrigin): void;
  /** Releases the keys that only this port holds. */
  removeSource(sourceId: string): void;
}

function isSameOrigin(first: KeyOrigin, second: KeyOrigin): boolean {
  return first.sourceId === second.sourceId && first.channel === second.channel;
}

/** Merges the copies of a key that a piano sends on several channels or ports. */
export function createKeyTracker(
  onRelease: (midi: number) => void,
): KeyTracker {
  const keyStates = new Map<number, KeyState>();

  function removeHolders(
    midi: number,
    isRemoved: (holder: KeyOrigin) => boolean,
  ): void {
    const state = keyStates.get(midi);
    if (!state || state.holders.length === 0) {
      return;
    }
    state.holders = state.holders.filter(holder => !isRemoved(holder));
    if (state.holders.length === 0) {
      onRelease(midi);
    }
  }

  return {
    registerNoteOn(midi, origin, timestampMs) {
      const state = keyStates.get(midi);
      if (
        state &&
        Math.abs(timestampMs - state.pressedAtMs) <= DUPLICATE_WINDOW_MS
      ) {
        if (state.holders.length > 0) {
          state.holders = [...state.holders, origin];
          return false;
        }
        if (!isSameOrigin(state.firstOrigin, origin)) {
          return false;
        }
      }
      keyStates.set(midi, {
        firstOrigin: origin,
        pressedAtMs: timestampMs,
        holders: [origin],
      });
      return true;
    },
    registerNoteOff(midi, origin) {
      removeHolders(midi, holder => isSameOrigin(holder, origin));
    },
    removeSource(sourceId) {
      keyStates.forEach((state, midi) => {
        removeHolders(midi, holder => holder.sourceId === sourceId);
        if (state.holders.length === 0) {
          keyStates.delete(midi);
        }
      });
    },
  };
}
