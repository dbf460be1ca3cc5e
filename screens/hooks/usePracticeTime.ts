import {useEffect, useMemo} from 'react';
import {useServices} from '../../services/ServicesContext';
import {useAppStoreApi} from '../../store/AppStoreContext';
import {createPracticeRecorder} from '../../store/practiceRecorder';
import {useLifecycleListener} from './useLifecycleListener';

/**
 * Counts practice time for the active child while `isRunning`, and returns the function to
 * call on every input. Time ends 20 s after the latest input, on backgrounding and on unmount.
 */
export function usePracticeTime(isRunning: boolean): () => void {
  const {clock} = useServices();
  const store = useAppStoreApi();
  const recorder = useMemo(
    () => createPracticeRecorder(clock, store.getState().recordPracticeTime),
    [clock, store],
  );

  useEffect(
    () => (isRunning ? recorder.stop : undefined),
    [isRunning, recorder],
  );
  useLifecycleListener(state => {
    if (state !== 'active') {
      recorder.stop();
    }
  });

  return isRunning ? recorder.registerInput : ignoreInput;
}

function ignoreInput() {}
