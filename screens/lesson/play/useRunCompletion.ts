import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useStore} from 'zustand';
import {REQUIRED_CLEAN_PASS_COUNT} from '../../../domain/play/hardPassage';
import type {PieceRef} from '../../../domain/play/pieceRef';
import {STANDARD_MODE} from '../../../domain/play/playMode';
import {getOutcome} from '../../../domain/play/playRun';
import {isSessionComplete} from '../../../domain/play/playSession';
import {useAppStoreApi} from '../../../store/AppStoreContext';
import {useNarrator} from '../../hooks/useNarrator';
import type {AppNavigation} from '../../navigation/routes';
import {useBackInterceptor} from '../../navigation/useBackInterceptor';
import type {PlayStore} from './playStore';
import {recordRun} from './recordRun';

/** Lets the last note ring and the character cheer. */
const RING_OUT_MS = 900;
const HARD_PART_DONE_MS = 3000;

/** Saves a run at its last step and leads on: to Result, or for a hard part to another pass and then the whole piece. */
export function useRunCompletion(store: PlayStore, pieceRef: PieceRef) {
  const navigation = useNavigation<AppNavigation>();
  const appStore = useAppStoreApi();
  const narrator = useNarrator();
  const isComplete = useStore(store, run => isSessionComplete(run.session));
  const [cleanPassCount, setCleanPassCount] = useState(0);

  function completeHardPartPass(isClean: boolean) {
    const nextCount = cleanPassCount + (isClean ? 1 : 0);
    setCleanPassCount(nextCount);
    if (nextCount >= REQUIRED_CLEAN_PASS_COUNT) {
      narrator.speak(['hardPartDone']);
      return setTimeout(
        () => navigation.replace('Play', {pieceRef, mode: STANDARD_MODE}),
        HARD_PART_DONE_MS,
      );
    }
    narrator.speak([isClean ? 'hardPartOnceMore' : 'hardPartAgain']);
    return setTimeout(
      () => store.setState(store.getInitialState()),
      RING_OUT_MS,
    );
  }

  const completeRun = useEffectEvent(() => {
    const run = store.getState();
    const outcome = getOutcome(run);
    if (!outcome) {
      return completeHardPartPass(run.session.missCount === 0);
    }
    const rewards = recordRun(
      appStore.getState(),
      pieceRef,
      outcome,
      run.session,
    );
    return setTimeout(
      () => navigation.replace('Result', {pieceRef, outcome, rewards}),
      RING_OUT_MS,
    );
  });

  useEffect(() => {
    const timer = isComplete ? completeRun() : undefined;
    return () => clearTimeout(timer);
  }, [isComplete]);

  // Leaving now would skip the stars and the sticker.
  useBackInterceptor(isComplete, () => {});

  return {isComplete, cleanPassCount};
}
