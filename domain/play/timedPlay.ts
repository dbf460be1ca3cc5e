import type {NoteOnEvent} from '../input';
import type {Note} from '../music/piece';
import {calculateMedian} from '../statistics';
import {
  moveToStep,
  recordHit,
  recordMiss,
  type PlaySession,
} from './playSession';

/** How far a press may be from a note, after allowing for the child's drift, and still be that note. */
const MATCH_WINDOW_BEATS = 0.6;
const DRIFT_NOTE_COUNT = 3;
const MAX_STEP_WAIT_BEATS = 1;

export interface Timing {
  /** When beat 0 falls, on the monotonic clock. */
  readonly originMs: number;
  readonly beatMs: number;
  /** How late each note was played (negative: early), in the order of playing. */
  readonly offsetMsByNote: ReadonlyMap<Note, number>;
}

/** A play session that the clock moves on. */
export interface TimedPlay {
  readonly session: PlaySession;
  readonly timing: Timing;
}

/** Returns how far behind the beat the child is playing now. A median, so that one slip does not move it. */
function getDriftMs({offsetMsByNote}: Timing): number {
  const recentOffsets = [...offsetMsByNote.values()].slice(-DRIFT_NOTE_COUNT);
  const onBeatPadding = new Array<number>(
    DRIFT_NOTE_COUNT - recentOffsets.length,
  ).fill(0);
  return calculateMedian([...onBeatPadding, ...recentOffsets]);
}

function findNearestNote({steps}: PlaySession, midi: number, beat: number) {
  const candidates = steps.flatMap((step, stepIndex) =>
    step.notes
      .filter(note => note.midi === midi)
      .map(note => ({
        note,
        stepIndex,
        distance: Math.abs(note.startBeat - beat),
      })),
  );
  return candidates
    .filter(candidate => candidate.distance <= MATCH_WINDOW_BEATS)
    .sort((first, second) => first.distance - second.distance)[0];
}

/** Matches a press to the nearest note of its key, so that a dropped or extra note leaves the following ones alone. */
export function applyTimedNoteOn(
  play: TimedPlay,
  event: NoteOnEvent,
): TimedPlay {
  const {session, timing} = play;
  const elapsedMs = event.timestampMs - timing.originMs;
  const match = findNearestNote(
    session,
    event.midi,
    (elapsedMs - getDriftMs(timing)) / timing.beatMs,
  );
  if (!match || timing.offsetMsByNote.has(match.note)) {
    const isCountIn = elapsedMs < 0;
    return isCountIn ? play : {session: recordMiss(session, event), timing};
  }

  const {note, stepIndex} = match;
  const offsetMsByNote = new Map(timing.offsetMsByNote).set(
    note,
    elapsedMs - note.startBeat * timing.beatMs,
  );
  const nextTiming = {...timing, offsetMsByNote};
  if (stepIndex < session.stepIndex) {
    return {
      session: {...session, hitCount: session.hitCount + 1},
      timing: nextTiming,
    };
  }
  const sessionAtStep =
    stepIndex === session.stepIndex ? session : moveToStep(session, stepIndex);
  return {session: recordHit(sessionAtStep, note, event), timing: nextTiming};
}

/** Returns when the current step is given up: halfway to the next, later for a child who is behind. */
function getStepDeadlineMs({session, timing}: TimedPlay): number {
  const startBeat = session.steps[session.stepIndex]?.startBeat ?? Infinity;
  const nextStartBeat =
    session.steps[session.stepIndex + 1]?.startBeat ?? Infinity;
  const waitBeats = Math.min(
    (nextStartBeat - startBeat) / 2,
    MAX_STEP_WAIT_BEATS,
  );
  return (
    timing.originMs +
    (startBeat + waitBeats) * timing.beatMs +
    Math.max(0, getDriftMs(timing))
  );
}

/** Moves past every step whose deadline has come. */
export function skipOverdueSteps(play: TimedPlay, nowMs: number): TimedPlay {
  let {session} = play;
  while (nowMs >= getStepDeadlineMs({...play, session})) {
    session = moveToStep(session, session.stepIndex + 1);
  }
  return session === play.session ? play : {...play, session};
}
