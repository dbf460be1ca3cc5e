import {listMeasures, type BeatRange, type Piece} from '../music/piece';
import {calculateSum} from '../statistics';
import type {PlaySession} from './playSession';
import {calculateStars} from './scoring';

const MIN_CLUSTER_MISS_COUNT = 3;
export const REQUIRED_CLEAN_PASS_COUNT = 2;

function isInRange(beat: number, {startBeat, endBeat}: BeatRange): boolean {
  return beat >= startBeat && beat < endBeat;
}

function countMisses(
  {steps, missCountByStep}: PlaySession,
  range: BeatRange,
): number {
  return calculateSum(
    steps.map((step, stepIndex) =>
      isInRange(step.startBeat, range) ? (missCountByStep[stepIndex] ?? 0) : 0,
    ),
  );
}

/** Returns each measure, then each pair of neighbours. A pickup is too short to practise alone. */
function listCandidatePassages(piece: Piece): BeatRange[] {
  const measures = listMeasures(piece);
  const pairs = measures.slice(1).map((measure, index) => ({
    startBeat: measures[index]?.startBeat ?? 0,
    endBeat: measure.endBeat,
  }));
  return [...measures.slice(piece.pickupBeats > 0 ? 1 : 0), ...pairs];
}

/**
 * Returns the one or two measures with the most misses, if they hold at least three and half of
 * all of them. After a failed attempt it returns the worst passage however the misses are spread.
 */
export function findHardPassage(
  piece: Piece,
  session: PlaySession,
): BeatRange | null {
  const {passage, missCount} = listCandidatePassages(piece)
    .map(range => ({passage: range, missCount: countMisses(session, range)}))
    .reduce((worst, candidate) =>
      candidate.missCount > worst.missCount ? candidate : worst,
    );
  const isCluster =
    missCount >= MIN_CLUSTER_MISS_COUNT && 2 * missCount >= session.missCount;
  return isCluster || calculateStars(session) === 0 ? passage : null;
}

/** Returns the passage as a piece of its own, starting at beat 0. */
export function selectPassage(piece: Piece, passage: BeatRange): Piece {
  const notes = piece.notes
    .filter(note => isInRange(note.startBeat, passage))
    .map(note => ({...note, startBeat: note.startBeat - passage.startBeat}));
  return {
    ...piece,
    notes,
    pickupBeats: passage.startBeat === 0 ? piece.pickupBeats : 0,
  };
}
