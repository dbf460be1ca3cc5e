import type {NarrationLineId} from '../../../content/narration';
import {
  BEATS_PER_MEASURE,
  getTurnPhase,
  getTurnTimeMs,
  isTurnPassed,
  PHASE_START_BEATS,
  type Rhythm,
  type TapAlongState,
} from '../../../domain/games/tapAlong';
import type {ScheduledPercussion} from '../../../services/audio/PianoSampler';
import {getPraiseLineId} from '../Praise';
import type {Cue} from '../round/useCue';

export function listDrumSounds(
  rhythm: Rhythm,
  startBeat: number,
): ScheduledPercussion[] {
  return rhythm.map(beat => ({
    percussion: 'drum',
    startMs: getTurnTimeMs(startBeat + beat),
  }));
}

/** Returns the rhythm and the count-in, timed from the start of the turn. */
export function listTurnSounds(rhythm: Rhythm): ScheduledPercussion[] {
  const countIn = Array.from(
    {length: BEATS_PER_MEASURE},
    (_, beat): ScheduledPercussion => ({
      percussion: beat === 0 ? 'accentTick' : 'tick',
      startMs: getTurnTimeMs(PHASE_START_BEATS.countIn + beat),
    }),
  );
  return [...listDrumSounds(rhythm, PHASE_START_BEATS.listening), ...countIn];
}

export function getFeedbackLineId(state: TapAlongState): NarrationLineId {
  return isTurnPassed(state)
    ? getPraiseLineId(state.turnIndex)
    : 'tapAlongGoodTry';
}

/** Nobody speaks during the tapping measure: the microphone ignores keys during speech. */
export function getTapAlongCue(state: TapAlongState): Cue | null {
  switch (getTurnPhase(state.beat)) {
    case 'ready':
    case 'listening':
      return {lineId: 'tapAlongListen'};
    case 'countIn':
      return {lineId: 'tapAlongYourTurn'};
    case 'tapping':
      return null;
    case 'judged':
      return {lineId: getFeedbackLineId(state)};
  }
}
