import type {NoteOnEvent} from '../input';
import {getEndBeat, selectHand, type Piece} from '../music/piece';
import {findHardPassage, selectPassage} from './hardPassage';
import type {PlayMode} from './playMode';
import type {PlayOutcome} from './playOutcome';
import {applyNoteOn, createPlaySession, type PlaySession} from './playSession';
import {calculateStars} from './scoring';
import {applyTimedNoteOn, type Timing} from './timedPlay';
import {judgeTimedPlay} from './timingVerdict';

const MAX_HINTED_STEP_SHARE = 0.15;

/** One pass through a piece in one mode: the play session, and what the mode adds to it. */
export interface PlayRun {
  readonly mode: PlayMode;
  /** What the staff shows. */
  readonly piece: Piece;
  readonly session: PlaySession;
  /** Null unless the clock is moving the piece on. */
  readonly timing: Timing | null;
  /** In reading mode, the steps whose keys were lit. */
  readonly hintedStepIndexes: readonly number[];
}

export function createPlayRun(wholePiece: Piece, mode: PlayMode): PlayRun {
  const piece =
    mode.kind === 'hardPart'
      ? selectPassage(wholePiece, mode.passage)
      : wholePiece;
  const session = createPlaySession(
    mode.kind === 'oneHand' ? selectHand(piece, mode.hand) : piece,
  );
  return {mode, piece, session, timing: null, hintedStepIndexes: []};
}

/** Returns the start of the current step, or the end of the piece after the last one. */
export function getCurrentBeat({piece, session}: PlayRun): number {
  return session.steps[session.stepIndex]?.startBeat ?? getEndBeat(piece);
}

export function areKeysLit({
  mode,
  session,
  hintedStepIndexes,
}: PlayRun): boolean {
  return (
    mode.kind !== 'reading' || hintedStepIndexes.includes(session.stepIndex)
  );
}

export function showHint(run: PlayRun): PlayRun {
  return areKeysLit(run)
    ? run
    : {
        ...run,
        hintedStepIndexes: [...run.hintedStepIndexes, run.session.stepIndex],
      };
}

/** Sets the clock of a timed run going, or resets it after a pause, keeping the notes played so far. */
export function startTiming(
  run: PlayRun,
  originMs: number,
  beatMs: number,
): PlayRun {
  return {
    ...run,
    timing: {
      originMs,
      beatMs,
      offsetMsByNote: run.timing?.offsetMsByNote ?? new Map(),
    },
  };
}

export function applyPress(run: PlayRun, event: NoteOnEvent): PlayRun {
  const {mode, session, timing} = run;
  if (mode.kind === 'inTime') {
    return timing
      ? {...run, ...applyTimedNoteOn({session, timing}, event)}
      : run;
  }
  const nextRun = {...run, session: applyNoteOn(session, event)};
  return nextRun.session.missCount > session.missCount
    ? showHint(nextRun)
    : nextRun;
}

/** Judges a complete run. Returns null for a hard part, which has no result of its own. */
export function getOutcome({
  mode,
  piece,
  session,
  timing,
  hintedStepIndexes,
}: PlayRun): PlayOutcome | null {
  const {hitCount, missCount} = session;
  switch (mode.kind) {
    case 'standard':
      return {
        kind: 'standard',
        hitCount,
        missCount,
        starCount: calculateStars(session),
        hardPassage: findHardPassage(piece, session),
      };
    case 'oneHand':
      return {kind: 'oneHand', hand: mode.hand, hitCount, missCount};
    case 'inTime':
      return timing && judgeTimedPlay({session, timing});
    case 'reading': {
      const hintCount = hintedStepIndexes.length;
      const stepCount = session.steps.length;
      return {
        kind: 'reading',
        hintCount,
        stepCount,
        earnsBadge: hintCount <= Math.ceil(MAX_HINTED_STEP_SHARE * stepCount),
      };
    }
    case 'hardPart':
      return null;
  }
}
