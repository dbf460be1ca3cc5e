import {CHARACTER_KEYS, type CharacterKey} from '../characters';
import {getItemAt} from '../getItemAt';

export const MIDDLE_C = 60;
export const SEMITONES_PER_OCTAVE = 12;
export const LETTERS_PER_OCTAVE = 7;

/** Semitones above C of the letters C to B. */
export const NATURAL_PITCH_CLASSES: readonly number[] = [0, 2, 4, 5, 7, 9, 11];

/** Flat, natural or sharp, in semitones. */
export type Alteration = -1 | 0 | 1;

/** A key with its spelling: MIDI 70 is B flat with alteration -1 and A sharp with 1. */
export interface Pitch {
  readonly midi: number;
  readonly alteration: Alteration;
}

export function isBlackKey(midi: number): boolean {
  return !NATURAL_PITCH_CLASSES.includes(midi % SEMITONES_PER_OCTAVE);
}

/** Spells a key that has no written note. B flat is the only flat that the course teaches. */
export function spellKey(midi: number): Pitch {
  if (!isBlackKey(midi)) {
    return {midi, alteration: 0};
  }
  const isBFlat = midi % SEMITONES_PER_OCTAVE === 10;
  return {midi, alteration: isBFlat ? -1 : 1};
}

/** Returns the number of white keys from MIDI 0 to the pitch's letter: C4 and C#4 give 35. */
export function getDiatonicIndex({midi, alteration}: Pitch): number {
  const naturalMidi = midi - alteration;
  const octaveCount = Math.floor(naturalMidi / SEMITONES_PER_OCTAVE);
  const letterIndex = NATURAL_PITCH_CLASSES.indexOf(
    naturalMidi % SEMITONES_PER_OCTAVE,
  );
  return octaveCount * LETTERS_PER_OCTAVE + letterIndex;
}

/** Returns the white key at a diatonic index: 35 gives 60. */
export function getWhiteKeyMidi(diatonicIndex: number): number {
  const octaveCount = Math.floor(diatonicIndex / LETTERS_PER_OCTAVE);
  const pitchClass = getItemAt(
    NATURAL_PITCH_CLASSES,
    diatonicIndex % LETTERS_PER_OCTAVE,
  );
  return octaveCount * SEMITONES_PER_OCTAVE + pitchClass;
}

/** Returns the character of the pitch's letter: F and F sharp both give 'fa'. */
export function getPitchCharacter(pitch: Pitch): CharacterKey {
  return getItemAt(
    CHARACTER_KEYS,
    getDiatonicIndex(pitch) % LETTERS_PER_OCTAVE,
  );
}

/** Returns a character's note in the octave of middle C: 'mi' gives 64. */
export function getCharacterMidi(characterKey: CharacterKey): number {
  return (
    MIDDLE_C +
    getItemAt(NATURAL_PITCH_CLASSES, CHARACTER_KEYS.indexOf(characterKey))
  );
}
