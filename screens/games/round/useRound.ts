import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {useServices} from '../../../services/ServicesContext';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {usePracticeTime} from '../../hooks/usePracticeTime';
import {usePause, type Pause} from '../../input/usePause';

type RoundStatus = 'countdown' | 'started' | 'over';

export interface Round {
  readonly status: RoundStatus;
  /** Started, and neither paused nor over. */
  readonly isRunning: boolean;
  readonly pause: Pause;
  /** Round time, which advances only while running. */
  getElapsedMs(): number;
  /** Counts practice time. Call it on every input. */
  registerInput(): void;
  start(): void;
  end(): void;
}

function useStopwatch(isRunning: boolean): () => number {
  const {clock} = useServices();
  const completedMsRef = useRef(0);
  const startMsRef = useRef<number | null>(null);
  const getElapsedMs = useCallback(
    () =>
      completedMsRef.current +
      (startMsRef.current === null
        ? 0
        : clock.getMonotonicMs() - startMsRef.current),
    [clock],
  );
  // A layout effect, so that the round's other effects read the new state.
  useLayoutEffect(() => {
    completedMsRef.current = getElapsedMs();
    startMsRef.current = isRunning ? clock.getMonotonicMs() : null;
  }, [clock, getElapsedMs, isRunning]);
  return getElapsedMs;
}

export function useRound(): Round {
  const [status, setStatus] = useState<RoundStatus>('countdown');
  const pause = usePause(status !== 'over');
  const isRunning = status === 'started' && pause.reason === null;
  useKeepAwake();
  return {
    status,
    isRunning,
    pause,
    getElapsedMs: useStopwatch(isRunning),
    registerInput: usePracticeTime(isRunning),
    start: () => setStatus('started'),
    end: () => setStatus('over'),
  };
}

/** Calls `onDeadline` when round time reaches `deadlineMs`, unless that is null. */
export function useRoundDeadline(
  {isRunning, getElapsedMs}: Round,
  deadlineMs: number | null,
  onDeadline: (nowMs: number) => void,
) {
  const handleDeadline = useEffectEvent(onDeadline);
  useEffect(() => {
    if (!isRunning || deadlineMs === null) {
      return undefined;
    }
    const timer = setTimeout(
      () => handleDeadline(getElapsedMs()),
      Math.max(0, deadlineMs - getElapsedMs()),
    );
    return () => clearTimeout(timer);
  }, [deadlineMs, getElapsedMs, isRunning]);
}
