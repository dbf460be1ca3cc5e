import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {getLesson} from '../../../content';
import {LESSONS_PER_LAND} from '../../../domain/course';
import {STANDARD_MODE, type PlayMode} from '../../../domain/play/playMode';
import type {PlayOutcome} from '../../../domain/play/playOutcome';
import {
  getResultActions,
  listChallengeModes,
  RHYTHM_STAGE_IDS,
  type ResultAction,
} from '../../../domain/play/resultActions';
import {countPassed} from '../../../domain/progress/pieceProgress';
import type {AppState} from '../../../store/appState';
import {useAppStoreApi} from '../../../store/AppStoreContext';
import type {AppNavigation, Routes} from '../../navigation/routes';

function decideActions(
  {progress, introductions}: AppState,
  {pieceRef, outcome, rewards}: Routes['Result'],
) {
  const pieceProgress = progress[pieceRef.kind][pieceRef.id];
  return getResultActions({
    outcome,
    introductions,
    failureStreak: pieceProgress?.failureStreak ?? 0,
    challengeModes: listChallengeModes(
      pieceProgress,
      countPassed(progress.lesson),
    ),
    isRhythmStage:
      pieceRef.kind === 'lesson' &&
      RHYTHM_STAGE_IDS.includes(getLesson(pieceRef.id).stageId),
    hasNewSticker: rewards.stickerId !== null,
    hasCompletedLand: rewards.completedLandId !== null,
  });
}

function getRetryMode(outcome: PlayOutcome): PlayMode {
  return outcome.kind === 'oneHand'
    ? {kind: 'oneHand', hand: outcome.hand}
    : {kind: outcome.kind};
}

/** Decides once what Result offers, and returns the function that carries an action out. */
export function useResultActions(params: Routes['Result']) {
  const navigation = useNavigation<AppNavigation>();
  const store = useAppStoreApi();
  const [actions] = useState(() => decideActions(store.getState(), params));
  const {pieceRef, outcome, rewards} = params;

  useEffect(() => {
    if (actions.invited === 'inTime' || actions.invited === 'reading') {
      store.getState().recordIntroduction(actions.invited);
    }
  }, [actions, store]);

  const playInMode = (mode: PlayMode) =>
    navigation.replace('Play', {pieceRef, mode});

  function goToNext() {
    if (rewards.completedLandId !== null) {
      navigation.replace('LandComplete', {landId: rewards.completedLandId});
    } else if (pieceRef.kind === 'song') {
      navigation.pop();
    } else if (pieceRef.id % LESSONS_PER_LAND === 0) {
      navigation.popTo('LandMap');
    } else {
      navigation.replace('LessonIntro', {lessonId: pieceRef.id + 1});
    }
  }

  function practiseHardPart() {
    const passage = outcome.kind === 'standard' ? outcome.hardPassage : null;
    playInMode(passage ? {kind: 'hardPart', passage} : STANDARD_MODE);
  }

  const handlers: Record<ResultAction, () => void> = {
    map: () => navigation.popTo('LandMap'),
    retry: () => playInMode(getRetryMode(outcome)),
    next: goToNext,
    hardPart: practiseHardPart,
    bothHands: () => playInMode(STANDARD_MODE),
    inTime: () => playInMode({kind: 'inTime'}),
    reading: () => playInMode({kind: 'reading'}),
  };

  return {actions, runAction: (action: ResultAction) => handlers[action]()};
}
