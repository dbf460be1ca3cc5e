import type {Note} from '../music/piece';
import {
  getDiatonicIndex,
  LETTERS_PER_OCTAVE,
  type Alteration,
} from '../music/pitch';
import type {GlyphName} from './shapes';

/** Letter indexes (C = 0) in the order that a key signature adds them. */
const SHARP_LETTERS = [3, 0, 4, 1, 5, 2, 6];
const FLAT_LETTERS = [6, 2, 5, 1, 4, 0, 3];

export const ACCIDENTAL_GLYPHS: Record<Alteration, GlyphName> = {
  [-1]: 'accidentalFlat',
  0: 'accidentalNatural',
  1: 'accidentalSharp',
};

function getKeyAlteration(diatonicIndex: number, keySignature: number): number {
  const letters = keySignature > 0 ? SHARP_LETTERS : FLAT_LETTERS;
  const order = letters.indexOf(diatonicIndex % LETTERS_PER_OCTAVE);
  return order < Math.abs(keySignature) ? Math.sign(keySignature) : 0;
}

/**
 * Returns the notes that need a written accidental, given one hand's notes of one measure.
 * An accidental holds for its line or space until the measure ends.
 */
export function findAccidentalNotes(
  measureNotes: readonly Note[],
  keySignature: number,
): ReadonlySet<Note> {
  const alterations = new Map<number, Alteration>();
  const accidentalNotes = new Set<Note>();
  for (const note of measureNotes) {
    const diatonicIndex = getDiatonicIndex(note);
    const impliedAlteration =
      alterations.get(diatonicIndex) ??
      getKeyAlteration(diatonicIndex, keySignature);
    if (note.alteration !== impliedAlteration) {
      accidentalNotes.add(note);
      alterations.set(diatonicIndex, note.alteration);
    }
  }
  return accidentalNotes;
}
