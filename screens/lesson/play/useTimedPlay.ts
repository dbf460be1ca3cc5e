import {useEffect} from 'react';
import {
  getBeatDurationMs,
  getBeatInMeasure,
  getEndBeat,
  type Piece,
} from '../../../domain/music/piece';
import {getTempoBpm, type TempoChoice} from '../../../domain/play/playMode';
import {getCurrentBeat, startTiming} from '../../../domain/play/playRun';
import {skipOverdueSteps} from '../../../domain/play/timedPlay';
import type {ScheduledPercussion} from '../../../services/audio/PianoSampler';
import {useServices} from '../../../services/ServicesContext';
import type {Playhead} from '../stage/usePlayhead';
import type {PlayStore} from './playStore';

const DEADLINE_CHECK_INTERVAL_MS = 50;

function getCountInBeats({beatsPerMeasure}: Piece): number {
  return beatsPerMeasure === 3 ? 3 : 4;
}

function createTicks(
  piece: Piece,
  firstBeat: number,
  beatMs: number,
): ScheduledPercussion[] {
  return Array.from(
    {length: Math.ceil(getEndBeat(piece)) - firstBeat},
    (_, index) => ({
      percussion:
        getBeatInMeasure(piece, firstBeat + index) === 0
          ? 'accentTick'
          : 'tick',
      startMs: index * beatMs,
    }),
  );
}

interface TimedPlayOptions {
  store: PlayStore;
  playhead: Playhead;
  /** Null while the piece stands still. Each change to a tempo counts in before the current step. */
  tempo: TempoChoice | null;
  isBeatAudible: boolean;
}

/** Moves the piece on with the clock. */
export function useTimedPlay({
  store,
  playhead,
  tempo,
  isBeatAudible,
}: TimedPlayOptions) {
  const {clock, pianoSampler} = useServices();

  useEffect(() => {
    if (tempo === null) {
      return undefined;
    }
    const run = store.getState();
    const {piece} = run;
    const beatMs = getBeatDurationMs(getTempoBpm(piece.tempoBpm, tempo));
    const firstBeat = Math.floor(getCurrentBeat(run)) - getCountInBeats(piece);
    const ticks = pianoSampler.playSequence(
      isBeatAudible ? createTicks(piece, firstBeat, beatMs) : [],
    );
    const originMs = ticks.originMs - firstBeat * beatMs;
    store.setState(startTiming(run, originMs, beatMs));
    playhead.scroll(
      (clock.getMonotonicMs() - originMs) / beatMs,
      getEndBeat(piece),
      beatMs,
    );

    const interval = setInterval(() => {
      const {session, timing} = store.getState();
      const nextSession = timing
        ? skipOverdueSteps({session, timing}, clock.getMonotonicMs()).session
        : session;
      if (nextSession !== session) {
        store.setState({session: nextSession});
      }
    }, DEADLINE_CHECK_INTERVAL_MS);

    return () => {
      clearInterval(interval);
      ticks.stop();
      playhead.stop();
    };
  }, [clock, isBeatAudible, pianoSampler, playhead, store, tempo]);
}
