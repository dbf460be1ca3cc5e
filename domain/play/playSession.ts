import type {NoteOnEvent} from '../input';
import type {Note, Piece} from '../music/piece';
import {groupIntoSteps, type Step} from './steps';

export type CountByNumber = Readonly<Record<number, number>>;

export interface PlaySession {
  readonly steps: readonly Step[];
  /** Equals `steps.length` when the piece is complete. */
  readonly stepIndex: number;
  /** The notes of the current step that have not been hit. */
  readonly pendingNotes: readonly Note[];
  readonly hitCount: number;
  readonly missCount: number;
  readonly missCountByStep: CountByNumber;
  /** By the MIDI number of the expected note. Microphone misses are too uncertain to report to a parent. */
  readonly missCountByKey: CountByNumber;
  readonly firstPressMs: number | null;
  /** From the first press to the latest. */
  readonly durationMs: number;
}

export function createPlaySession(piece: Piece): PlaySession {
  const steps = groupIntoSteps(piece.notes);
  return {
    steps,
    stepIndex: 0,
    pendingNotes: steps[0]?.notes ?? [],
    hitCount: 0,
    missCount: 0,
    missCountByStep: {},
    missCountByKey: {},
    firstPressMs: null,
    durationMs: 0,
  };
}

export function isSessionComplete(session: PlaySession): boolean {
  return session.stepIndex >= session.steps.length;
}

export function getExpectedNotes(session: PlaySession): number[] {
  return session.pendingNotes.map(note => note.midi);
}

export function moveToStep(
  session: PlaySession,
  stepIndex: number,
): PlaySession {
  return {
    ...session,
    stepIndex,
    pendingNotes: session.steps[stepIndex]?.notes ?? [],
  };
}

function addCount(counts: CountByNumber, key: number): CountByNumber {
  return {...counts, [key]: (counts[key] ?? 0) + 1};
}

function recordPressTime(
  session: PlaySession,
  {timestampMs}: NoteOnEvent,
): PlaySession {
  const firstPressMs = session.firstPressMs ?? timestampMs;
  return {...session, firstPressMs, durationMs: timestampMs - firstPressMs};
}

/** Counts a hit of `note`, and moves on when it was the last pending note of the step. */
export function recordHit(
  session: PlaySession,
  note: Note,
  event: NoteOnEvent,
): PlaySession {
  const pendingNotes = session.pendingNotes.filter(pending => pending !== note);
  const next = {
    ...recordPressTime(session, event),
    pendingNotes,
    hitCount: session.hitCount + 1,
  };
  return pendingNotes.length > 0
    ? next
    : moveToStep(next, session.stepIndex + 1);
}

/** Counts a miss against the current step, and against its pending note nearest to the pressed key. */
export function recordMiss(
  session: PlaySession,
  event: NoteOnEvent,
): PlaySession {
  const [nearestKey] = getExpectedNotes(session).sort(
    (first, second) =>
      Math.abs(first - event.midi) - Math.abs(second - event.midi),
  );
  const isReportable = event.source !== 'mic' && nearestKey !== undefined;
  return {
    ...recordPressTime(session, event),
    missCount: session.missCount + 1,
    missCountByStep: addCount(session.missCountByStep, session.stepIndex),
    missCountByKey: isReportable
      ? addCount(session.missCountByKey, nearestKey)
      : session.missCountByKey,
  };
}

/**
 * Applies one press while the piece waits for the child. Returns the same session for a
 * press that is ignored: a repeat of a note that was hit and is still written as sounding.
 */
export function applyNoteOn(
  session: PlaySession,
  event: NoteOnEvent,
): PlaySession {
  const step = session.steps[session.stepIndex];
  if (!step) {
    return session;
  }
  const isPressedKey = (note: Note) => note.midi === event.midi;
  const hitNote = session.pendingNotes.find(isPressedKey);
  if (hitNote) {
    return recordHit(session, hitNote, event);
  }
  if (step.notes.some(isPressedKey) || step.heldNotes.some(isPressedKey)) {
    return session;
  }
  return recordMiss(session, event);
}
