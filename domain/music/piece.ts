import type {Pitch} from './pitch';

export type Hand = 'right' | 'left';
export type Hands = Hand | 'both';
export type Finger = 1 | 2 | 3 | 4 | 5;

export interface Note extends Pitch {
  /** Quarter notes from the start of the piece, pickup included. */
  readonly startBeat: number;
  readonly durationBeats: number;
  readonly finger: Finger;
  readonly hand: Hand;
}

/** The music of a lesson or song. A gap between one hand's notes is a rest. */
export interface Piece {
  /** Sorted by `startBeat`, then by `midi`. */
  readonly notes: readonly Note[];
  readonly hands: Hands;
  readonly tempoBpm: number;
  /** The meter's upper number; the beat is always a quarter note. */
  readonly beatsPerMeasure: 2 | 3 | 4;
  /** Length of the incomplete first measure, or 0. */
  readonly pickupBeats: number;
  /** Count of sharps (positive) or flats (negative). */
  readonly keySignature: number;
}

export interface BeatRange {
  readonly startBeat: number;
  /** Exclusive. */
  readonly endBeat: number;
}

export function getBeatDurationMs(tempoBpm: number): number {
  return 60_000 / tempoBpm;
}

/** Returns the beat at which the last note ends. */
export function getEndBeat(piece: Piece): number {
  return Math.max(
    ...piece.notes.map(note => note.startBeat + note.durationBeats),
  );
}

/** Returns the beat range of every measure, the pickup included. */
export function listMeasures(piece: Piece): BeatRange[] {
  const {pickupBeats, beatsPerMeasure} = piece;
  const endBeat = getEndBeat(piece);
  const measures =
    pickupBeats > 0 ? [{startBeat: 0, endBeat: pickupBeats}] : [];
  for (let beat = pickupBeats; beat < endBeat; beat += beatsPerMeasure) {
    measures.push({startBeat: beat, endBeat: beat + beatsPerMeasure});
  }
  return measures;
}

/** Returns the piece with one hand's notes only. */
export function selectHand(piece: Piece, hand: Hand): Piece {
  return {
    ...piece,
    hands: hand,
    notes: piece.notes.filter(note => note.hand === hand),
  };
}

/** Returns the index of a whole `beat` in its measure, also before the piece starts: -1 is the last beat of 4/4. */
export function getBeatInMeasure(
  {beatsPerMeasure, pickupBeats}: Piece,
  beat: number,
): number {
  return (
    (((beat - pickupBeats) % beatsPerMeasure) + beatsPerMeasure) %
    beatsPerMeasure
  );
}
