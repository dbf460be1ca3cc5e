import {parsePiece, type PartNotation} from '../../../domain/music/notation';
import type {Piece} from '../../../domain/music/piece';

/** A short example in the lessons' text notation, without fingering or the final `|`. */
export interface ExampleNotation {
  readonly right?: string;
  readonly left?: string;
  /** Default 4. */
  readonly beats?: Piece['beatsPerMeasure'];
  readonly pickupBeats?: number;
  readonly keySignature?: number;
}

/** The parser requires a tempo and a finger for each note, and a printed example shows neither. */
const UNUSED_TEMPO_BPM = 80;
const UNUSED_FINGER = '1';

function createPart(notes?: string): PartNotation | undefined {
  if (notes === undefined) {
    return undefined;
  }
  const fingers = notes
    .split('|')
    .map(
      measure =>
        UNUSED_FINGER.repeat(measure.match(/[A-G]/g)?.length ?? 0) || '-',
    );
  return {notes: `${notes}|`, fingers: `${fingers.join('|')}|`};
}

export function parseExample({
  right,
  left,
  beats = 4,
  pickupBeats,
  keySignature,
}: ExampleNotation): Piece {
  return parsePiece(
    {
      tempoBpm: UNUSED_TEMPO_BPM,
      beatsPerMeasure: beats,
      pickupBeats,
      keySignature,
      right: createPart(right),
      left: createPart(left),
    },
    'theory example',
  );
}
