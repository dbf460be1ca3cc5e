export interface KeyHandlers {
  readonly onKeyDown: (midi: number) => void;
  readonly onKeyUp: (midi: number) => void;
}

/** Tracks which key each pointer holds. A key is down from its first pointer until its last is released. */
export function createKeyboardPointers({onKeyDown, onKeyUp}: KeyHandlers) {
  const midiByPointerId = new Map<number, number>();
  const isHeld = (midi: number) => [...midiByPointerId.values()].includes(midi);

  function releasePointer(pointerId: number): void {
    const midi = midiByPointerId.get(pointerId);
    midiByPointerId.delete(pointerId);
    if (midi !== undefined && !isHeld(midi)) {
      onKeyUp(midi);
    }
  }

  function pressKey(pointerId: number, midi: number): void {
    // The platform reuses ids, so a known id means that its release was lost.
    releasePointer(pointerId);
    const wasHeld = isHeld(midi);
    midiByPointerId.set(pointerId, midi);
    if (!wasHeld) {
      onKeyDown(midi);
    }
  }

  function releaseAll(): void {
    [...midiByPointerId.keys()].forEach(releasePointer);
  }

  return {pressKey, releasePointer, releaseAll};
}
