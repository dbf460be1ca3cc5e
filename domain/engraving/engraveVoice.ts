import {getItemAt} from '../getItemAt';
import type {BeatRange, Note, Piece} from '../music/piece';
import {findAccidentalNotes} from './accidentals';
import {engraveChord, type Chord} from './engraveChord';
import {listRests, type Rest} from './rests';

/** One hand's part of one measure, before horizontal spacing. */
export interface Voice {
  readonly chords: readonly Chord[];
  readonly rests: readonly Rest[];
  readonly hasMeasureRest: boolean;
}

const EIGHTH_BEATS = 0.5;

function groupByStartBeat(notes: readonly Note[]): Map<number, Note[]> {
  const groups = new Map<number, Note[]>();
  for (const note of notes) {
    groups.set(note.startBeat, [...(groups.get(note.startBeat) ?? []), note]);
  }
  return groups;
}

/** Eighth notes are beamed in pairs that fill one beat, as the course teaches them. */
function findBeamPartner(
  {startBeat, durationBeats}: Note,
  groups: ReadonlyMap<number, readonly Note[]>,
  downbeat: number,
): readonly Note[] | undefined {
  if (durationBeats !== EIGHTH_BEATS) {
    return undefined;
  }
  const isOnBeat = Number.isInteger(startBeat - downbeat);
  const partner = groups.get(
    startBeat + (isOnBeat ? EIGHTH_BEATS : -EIGHTH_BEATS),
  );
  return partner?.[0]?.durationBeats === EIGHTH_BEATS ? partner : undefined;
}

/** Engraves `notes`, which are all the notes of one hand in `measure`. */
export function engraveVoice(
  notes: readonly Note[],
  measure: BeatRange,
  {beatsPerMeasure, keySignature}: Piece,
): Voice {
  // A pickup is the end of a measure, so its downbeat lies before the piece.
  const downbeat = measure.endBeat - beatsPerMeasure;
  if (notes.length === 0 && downbeat === measure.startBeat) {
    return {chords: [], rests: [], hasMeasureRest: true};
  }
  const accidentalNotes = findAccidentalNotes(notes, keySignature);
  const groups = groupByStartBeat(notes);
  const chords: Chord[] = [];
  const gaps: BeatRange[] = [];
  let gapStartBeat = measure.startBeat;
  for (const group of groups.values()) {
    const note = getItemAt(group, 0);
    const beamPartner = findBeamPartner(note, groups, downbeat);
    chords.push(engraveChord(group, accidentalNotes, beamPartner));
    gaps.push({startBeat: gapStartBeat, endBeat: note.startBeat});
    gapStartBeat = note.startBeat + note.durationBeats;
  }
  gaps.push({startBeat: gapStartBeat, endBeat: measure.endBeat});
  const rests = gaps
    .filter(gap => gap.startBeat < gap.endBeat)
    .flatMap(gap => listRests(gap, downbeat, beatsPerMeasure));
  return {chords, rests, hasMeasureRest: false};
}
