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

/** Returns a key's accessibility label: in English 60 gives "C 4" and 66 gives "F sharp 4". */
export function getKeyLabel(midi: number, t: TFunction): string {
  const pitch = spellKey(midi);
  const octave = Math.floor(getDiatonicIndex(pitch) / LETTERS_PER_OCTAVE) - 1;
  const name = t(`music.noteNames.${getPitchCharacter(pitch)}`);
  return `${pitch.alteration === 0 ? name : t(LABEL_KEYS[pitch.alteration], {name})} ${octave}`;
}
