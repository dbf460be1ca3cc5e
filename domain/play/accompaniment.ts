import type {Hand, Note, Piece} from '../music/piece';
import type {PlaySession} from './playSession';

/**
 * Returns the other hand's notes that follow the child's step at `stepIndex`, up to their next
 * step, with beats counted from that step.
 */
export function getAccompaniment(
  piece: Piece,
  childHand: Hand,
  {steps}: PlaySession,
  stepIndex: number,
): Note[] {
  const startBeat = steps[stepIndex]?.startBeat ?? 0;
  const endBeat = steps[stepIndex + 1]?.startBeat ?? Infinity;
  return piece.notes
    .filter(
      note =>
        note.hand !== childHand &&
        note.startBeat >= startBeat &&
        note.startBeat < endBeat,
    )
    .map(note => ({...note, startBeat: note.startBeat - startBeat}));
}
