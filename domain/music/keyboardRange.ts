import {
  getDiatonicIndex,
  getWhiteKeyMidi,
  isBlackKey,
  LETTERS_PER_OCTAVE,
  MIDDLE_C,
} from './pitch';

/** Both ends are white keys, and both are included. */
export interface KeyboardRange {
  readonly lowestMidi: number;
  readonly highestMidi: number;
}

const MAXIMUM_WHITE_KEY_COUNT = 16;

/** Returns the diatonic index of a white key, or of a black key's white neighbour on `side`. */
export function getWhiteKeyIndex(midi: number, side: -1 | 1 = -1): number {
  return getDiatonicIndex({
    midi: isBlackKey(midi) ? midi + side : midi,
    alteration: 0,
  });
}

export function countWhiteKeys({
  lowestMidi,
  highestMidi,
}: KeyboardRange): number {
  return getWhiteKeyIndex(highestMidi) - getWhiteKeyIndex(lowestMidi) + 1;
}

/**
 * Returns a range that covers `notes` with at least `minimumWhiteKeyCount` white keys, but no
 * more than 16 unless the notes need them. It starts on the C below the notes where the spare
 * keys reach it, and is otherwise padded evenly: C4 to G4 on 10 keys gives C4 to E5.
 */
export function getKeyboardRange(
  notes: readonly {readonly midi: number}[],
  minimumWhiteKeyCount: number,
): KeyboardRange {
  const midis = notes.length > 0 ? notes.map(note => note.midi) : [MIDDLE_C];
  const lowestIndex = getWhiteKeyIndex(Math.min(...midis), -1);
  const requiredCount =
    getWhiteKeyIndex(Math.max(...midis), 1) - lowestIndex + 1;
  const keyCount = Math.max(
    requiredCount,
    Math.min(minimumWhiteKeyCount, MAXIMUM_WHITE_KEY_COUNT),
  );
  const spareCount = keyCount - requiredCount;
  const distanceToC = lowestIndex % LETTERS_PER_OCTAVE;
  const leftPadding =
    distanceToC <= spareCount ? distanceToC : Math.floor(spareCount / 2);
  const firstIndex = lowestIndex - leftPadding;
  return {
    lowestMidi: getWhiteKeyMidi(firstIndex),
    highestMidi: getWhiteKeyMidi(firstIndex + keyCount - 1),
  };
}
