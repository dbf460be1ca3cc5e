import type {InputKind, NoteOnEvent} from '../domain/input';
import {parsePiece} from '../domain/music/notation';
import type {Piece} from '../domain/music/piece';

/** Gives every note the thumb, for tests in which fingering does not matter. */
function createPart(notes: string) {
  const measures = notes.split('|').filter(measure => measure.trim() !== '');
  const fingers = measures.map(
    measure => '1'.repeat(measure.match(/[A-G]/g)?.length ?? 0) || '-',
  );
  return {notes, fingers: `${fingers.join(' | ')} |`};
}

/** Builds a piece in 4/4 at 60 beats a minute from the text notation. */
export function buildPiece(
  right: string,
  left?: string,
  pickupBeats = 0,
): Piece {
  return parsePiece(
    {
      tempoBpm: 60,
      beatsPerMeasure: 4,
      pickupBeats,
      right: createPart(right),
      left: left === undefined ? undefined : createPart(left),
    },
    'test piece',
  );
}

export function buildPress(
  midi: number,
  timestampMs = 0,
  source: InputKind = 'screen',
): NoteOnEvent {
  return {midi, velocity: 80, source, timestampMs};
}
