import {useState} from 'react';
import {
  advanceHighLow,
  applyHighLowChoice,
  startHighLow,
  type Direction,
} from '../../domain/games/highLow';
import {useTimeout} from '../hooks/useTimeout';
import {getHighLowCue} from './highLow/highLowCues';
import {HIGH_LOW_DEMO} from './highLow/highLowDemo';
import {HighLowScene} from './highLow/HighLowScene';
import {GameFlow} from './round/GameFlow';
import {RoundFrame, type RoundProps} from './round/RoundFrame';
import {useCue} from './round/useCue';
import {useGameState} from './round/useGameState';
import {useRound} from './round/useRound';

/** After this long without a choice, the child is told what to do. */
const IDLE_TIMEOUT_MS = 7000;

function HighLowRound(props: RoundProps) {
  const round = useRound();
  const [state, applyInput] = useGameState(round, startHighLow, advanceHighLow);
  const [idleQuestionIndex, setIdleQuestionIndex] = useState<number | null>(
    null,
  );
  useTimeout(
    round.isRunning && state.phase === 'choosing' ? IDLE_TIMEOUT_MS : null,
    () => setIdleQuestionIndex(state.questionIndex),
  );
  const isIdle = idleQuestionIndex === state.questionIndex;
  const repeatCue = useCue(
    round.isRunning ? getHighLowCue(state, isIdle) : null,
  );

  function chooseDirection(direction: Direction) {
    applyInput((current, nowMs) =>
      applyHighLowChoice(current, direction, nowMs),
    );
  }

  return (
    <RoundFrame {...props} round={round} score={state.score}>
      <HighLowScene
        state={state}
        hasPointer={state.phase === 'incorrect'}
        onChoose={chooseDirection}
        onHearAgain={repeatCue}
      />
    </RoundFrame>
  );
}

export function HighLowScreen() {
  return (
    <GameFlow
      gameId="highLow"
      demoSteps={HIGH_LOW_DEMO}
      RoundComponent={HighLowRound}
    />
  );
}
