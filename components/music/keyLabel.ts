import type {TFunction} from 'i18next';
import {
  getDiatonicIndex,
  getPitchCharacter,
  LETTERS_PER_OCTAVE,
  spellKey,
} from '../../domain/music/pitch';

const LABEL_KEYS = {
  [-1]: 'music.keyLabels.flat',
  1: 'music.keyLabels.sharp',
} as const;

/** Returns a key's name without its octave: in English 66 gives "F sharp". */
export function getKeyName(midi: number, t: TFunction): string {
  const pitch = spellKey(midi);
  const name = t(`music.noteNames.${getPitchCharacter(pitch)}`);
  return pitch.alteration === 0
    ? name
    : t(LABEL_KEYS[pitch.alteration], {name});
}

/** Returns a key's accessibility label: in English 60 gives "C 4" and 66 gives "F sharp 4". */
export function getKeyLabel(midi: number, t: TFunction): string {
  const octave =
    Math.floor(getDiatonicIndex(spellKey(midi)) / LETTERS_PER_OCTAVE) - 1;
  return `${getKeyName(midi, t)} ${octave}`;
}
