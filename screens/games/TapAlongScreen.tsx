import {useEffect, useRef, useState} from 'react';
import {ROUND_DURATION_MS} from '../../domain/games/round';
import {
  applyTap,
  calculateTapAlongScore,
  FEEDBACK_MS,
  getTurnPhase,
  getTurnTimeMs,
  restartTurn,
  startNextTurn,
  startTapAlong,
  TURN_BEATS,
} from '../../domain/games/tapAlong';
import {useServices} from '../../services/ServicesContext';
import {useTimeout} from '../hooks/useTimeout';
import {useExpectedNote} from '../input/useExpectedNote';
import {useNoteInput} from '../input/useNoteInput';
import {GameFlow} from './round/GameFlow';
import {RoundFrame, type RoundProps} from './round/RoundFrame';
import {useCue} from './round/useCue';
import {useRound} from './round/useRound';
import {getTapAlongCue, listTurnSounds} from './tapAlong/tapAlongCues';
import {TAP_ALONG_DEMO} from './tapAlong/tapAlongDemo';
import {TapAlongScene} from './tapAlong/TapAlongScene';

function TapAlongRound(props: RoundProps) {
  const {clock, pianoSampler, random} = useServices();
  const round = useRound();
  const [state, setState] = useState(() => startTapAlong(random));
  const [tapCount, setTapCount] = useState(0);
  const [replayCount, setReplayCount] = useState(0);
  const turnOriginMsRef = useRef(0);
  const isJudged = getTurnPhase(state.beat) === 'judged';
  const isTurnRunning = round.isRunning && !isJudged;

  // The scene and the taps are timed from the audio's origin. A pause starts the turn again.
  useEffect(() => {
    if (!isTurnRunning) {
      return undefined;
    }
    const playback = pianoSampler.playSequence(listTurnSounds(state.rhythm));
    turnOriginMsRef.current = playback.originMs;
    setState(restartTurn);
    const timers = TURN_BEATS.map(beat =>
      setTimeout(
        () => setState(current => ({...current, beat})),
        playback.originMs + getTurnTimeMs(beat) - clock.getMonotonicMs(),
      ),
    );
    return () => {
      playback.stop();
      timers.forEach(timer => clearTimeout(timer));
    };
  }, [clock, isTurnRunning, pianoSampler, replayCount, state.rhythm]);

  const isTimeUp = () => round.getElapsedMs() >= ROUND_DURATION_MS;

  // The round ends between turns, so that the last rhythm is never cut off.
  useTimeout(round.isRunning && isJudged ? FEEDBACK_MS : null, () => {
    if (isTimeUp()) {
      round.end();
    } else {
      setState(startNextTurn(state, random));
    }
  });
  useCue(round.isRunning ? getTapAlongCue(state) : null);

  function registerTap(timestampMs: number) {
    const turnTimeMs = timestampMs - turnOriginMsRef.current;
    round.registerInput();
    setTapCount(count => count + 1);
    setState(current => applyTap(current, turnTimeMs));
  }

  /** A replay after the time is up would let the round go on without end. */
  function replayTurn() {
    if (!isTimeUp()) {
      setReplayCount(count => count + 1);
    }
  }

  function tapDrum() {
    if (round.isRunning) {
      pianoSampler.playDrum();
      registerTap(clock.getMonotonicMs());
    }
  }

  useExpectedNote(null);
  const input = useNoteInput({
    isListening: round.isRunning,
    onNoteOn: event => registerTap(event.timestampMs),
  });

  return (
    <RoundFrame
      {...props}
      round={round}
      score={calculateTapAlongScore(state)}
      input={input}>
      <TapAlongScene
        state={state}
        tapCount={tapCount}
        onTap={tapDrum}
        onHearAgain={replayTurn}
      />
    </RoundFrame>
  );
}

export function TapAlongScreen() {
  return (
    <GameFlow
      gameId="tapAlong"
      demoSteps={TAP_ALONG_DEMO}
      RoundComponent={TapAlongRound}
    />
  );
}
