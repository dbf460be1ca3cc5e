import {calculateMedian, clamp} from '../statistics';
import type {TimedOutcome, TimingVerdict} from './playOutcome';
import {calculateAccuracyPercent} from './scoring';
import type {Step} from './steps';
import type {TimedPlay, Timing} from './timedPlay';

export type StepMark = 'onTime' | 'early' | 'late' | 'missed';

/** The most that a Bluetooth speaker or piano is credited with. More is the child playing late. */
const MAX_INPUT_DELAY_MS = 250;
const DELAY_NOTE_COUNT = 3;
const TOLERANCE = {minimumMs: 130, beats: 0.2};
const STEADY_RUN = {onTimeShare: 0.75, accuracyPercent: 70};
/** Fewer early or late steps than this share are slips, not a tendency. */
const TENDENCY_SHARE = 0.2;

/** Taken from the first notes, before any drift builds up. A delay is never negative. */
function estimateInputDelayMs({offsetMsByNote}: Timing): number {
  const firstOffsets = [...offsetMsByNote.values()].slice(0, DELAY_NOTE_COUNT);
  return clamp(calculateMedian(firstOffsets), 0, MAX_INPUT_DELAY_MS);
}

function markStep(
  step: Step,
  {offsetMsByNote, beatMs}: Timing,
  delayMs: number,
): StepMark {
  const offsets = step.notes.flatMap(note => offsetMsByNote.get(note) ?? []);
  if (offsets.length < step.notes.length) {
    return 'missed';
  }
  const errorMs = calculateMedian(offsets) - delayMs;
  if (
    Math.abs(errorMs) <= Math.max(TOLERANCE.minimumMs, TOLERANCE.beats * beatMs)
  ) {
    return 'onTime';
  }
  return errorMs < 0 ? 'early' : 'late';
}

/** Returns the mark of every step that is over, by its start beat. */
export function getStepMarks({
  session,
  timing,
}: TimedPlay): ReadonlyMap<number, StepMark> {
  const delayMs = estimateInputDelayMs(timing);
  const pastSteps = session.steps.slice(0, session.stepIndex);
  return new Map(
    pastSteps.map(step => [step.startBeat, markStep(step, timing, delayMs)]),
  );
}

export function judgeTimedPlay(play: TimedPlay): TimedOutcome {
  const marks = [...getStepMarks(play).values()];
  const countMarks = (mark: StepMark) =>
    marks.filter(other => other === mark).length;
  const stepCount = marks.length;
  const onTimeCount = countMarks('onTime');
  const isTendency = (mark: StepMark, opposite: StepMark) =>
    countMarks(mark) >= TENDENCY_SHARE * stepCount &&
    countMarks(mark) > 2 * countMarks(opposite);

  function getVerdict(): TimingVerdict {
    const isAccurate =
      calculateAccuracyPercent(play.session) >= STEADY_RUN.accuracyPercent;
    if (isAccurate && onTimeCount >= STEADY_RUN.onTimeShare * stepCount) {
      return 'steady';
    }
    if (isTendency('early', 'late')) {
      return 'rushing';
    }
    return isTendency('late', 'early') ? 'dragging' : 'uneven';
  }

  return {kind: 'inTime', verdict: getVerdict(), onTimeCount, stepCount};
}
