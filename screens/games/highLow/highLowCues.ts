import {
  getDirection,
  NOTE_SPACING_MS,
  type HighLowState,
  type NotePair,
} from '../../../domain/games/highLow';
import type {ScheduledNote} from '../../../services/audio/PianoSampler';
import {getPraiseLineId} from '../Praise';
import type {Cue} from '../round/useCue';

const ANSWER_LINE_IDS = {
  high: 'highLowWentHigh',
  low: 'highLowWentLow',
} as const;
/** Shorter than the spacing, so that the two notes are heard apart. */
const NOTE_DURATION_MS = 600;

export function listPairSounds({
  firstMidi,
  secondMidi,
}: NotePair): ScheduledNote[] {
  return [firstMidi, secondMidi].map((midi, index) => ({
    midi,
    startMs: index * NOTE_SPACING_MS,
    durationMs: NOTE_DURATION_MS,
  }));
}

export function getHighLowCue(
  {phase, notes, questionIndex}: HighLowState,
  isIdle: boolean,
): Cue {
  switch (phase) {
    case 'firstNote':
    case 'choosing':
      return isIdle
        ? {lineId: 'highLowQuestion', soundsAfterLine: listPairSounds(notes)}
        : {sounds: listPairSounds(notes)};
    case 'interrupted':
      return {lineId: 'gameListenFirst'};
    case 'correct':
      return {lineId: getPraiseLineId(questionIndex)};
    case 'incorrect':
      return {
        lineId: ANSWER_LINE_IDS[getDirection(notes)],
        soundsAfterLine: listPairSounds(notes),
      };
  }
}
