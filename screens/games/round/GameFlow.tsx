import {useState, type ComponentType} from 'react';
import type {GameId} from '../../../domain/games/gameId';
import {useAppStore, useAppStoreApi} from '../../../store/AppStoreContext';
import {WithGoalCelebration} from '../../goal/WithGoalCelebration';
import {DoubleTapGuard} from '../../navigation/DoubleTapGuard';
import {GameExplanation} from './GameExplanation';
import {GameResult} from './GameResult';
import type {RoundProps} from './RoundFrame';
import type {DemoStep} from './useDemo';

type FlowStep =
  {kind: 'explanation'} | {kind: 'round'} | {kind: 'result'; score: number};

interface GameFlowProps {
  gameId: GameId;
  demoSteps: readonly DemoStep[];
  RoundComponent: ComponentType<RoundProps>;
}

/** The explanation on a child's first visit, then rounds and their end screen. */
export function GameFlow({gameId, demoSteps, RoundComponent}: GameFlowProps) {
  const store = useAppStoreApi();
  const isIntroduced = useAppStore(state =>
    state.introductions.includes(gameId),
  );
  const getBestScore = () => store.getState().bestScores[gameId] ?? 0;
  const [step, setStep] = useState<FlowStep>({
    kind: isIntroduced ? 'round' : 'explanation',
  });
  const [roundIndex, setRoundIndex] = useState(0);
  const [previousBestScore, setPreviousBestScore] = useState(getBestScore);

  function startRound() {
    if (!isIntroduced) {
      store.getState().recordIntroduction(gameId);
    }
    setPreviousBestScore(getBestScore());
    setRoundIndex(roundIndex + 1);
    setStep({kind: 'round'});
  }

  if (step.kind === 'explanation') {
    return (
      <DoubleTapGuard>
        <GameExplanation
          gameId={gameId}
          steps={demoSteps}
          onStart={startRound}
        />
      </DoubleTapGuard>
    );
  }
  if (step.kind === 'round') {
    return (
      <RoundComponent
        key={roundIndex}
        gameId={gameId}
        onFinish={score => setStep({kind: 'result', score})}
        onRestart={startRound}
      />
    );
  }
  return (
    <WithGoalCelebration>
      <GameResult
        gameId={gameId}
        score={step.score}
        previousBestScore={previousBestScore}
        onPlayAgain={startRound}
        onExplain={() => setStep({kind: 'explanation'})}
      />
    </WithGoalCelebration>
  );
}
