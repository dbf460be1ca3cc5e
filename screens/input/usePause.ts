import {useState} from 'react';
import {useLifecycleListener} from '../hooks/useLifecycleListener';
import {useBackInterceptor} from '../navigation/useBackInterceptor';
import {useInputLossListener, type LostInputKind} from './useInputLossListener';
import {useInputSelection} from './useInputSelection';
import {useInputStatus} from './useInputStatus';

/** 'requested' covers the pause button, the back button and backgrounding. */
export type PauseReason = 'requested' | LostInputKind;

export interface Pause {
  /** Null while playing. */
  readonly reason: PauseReason | null;
  requestPause(): void;
  resume(): void;
}

/**
 * Pauses on request, on Android's back button, on backgrounding and when the input in use is
 * lost. Plugging the piano in again resumes. While paused, the back button leaves the screen.
 */
export function usePause(isEnabled = true): Pause {
  const [reason, setReason] = useState<PauseReason | null>(null);
  const {activeKind} = useInputSelection();
  const isPianoConnected = useInputStatus('midi') === 'ready';

  function requestPause() {
    if (isEnabled) {
      setReason('requested');
    }
  }

  useBackInterceptor(isEnabled && reason === null, requestPause);
  useLifecycleListener(state => {
    if (state !== 'active') {
      requestPause();
    }
  });
  useInputLossListener(activeKind, lostKind => {
    if (isEnabled) {
      setReason(currentReason => currentReason ?? lostKind);
    }
  });
  if (reason === 'midi' && isPianoConnected) {
    setReason(null);
  }

  return {reason, requestPause, resume: () => setReason(null)};
}
