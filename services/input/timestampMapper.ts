import type {Clock} from '../clock/Clock';

/** A longer apparent delivery delay means that one of the clocks was suspended. */
const MAX_DELIVERY_DELAY_MS = 2000;
/** The offset may grow by this fraction of the elapsed time, which absorbs drift and dropped samples. */
const MAX_DRIFT_RATIO = 0.02;

/** Call it on delivery of each event. The result is never in the future. */
export type TimestampMapper = (sourceTimestampMs: number) => number;

/**
 * Maps timestamps of another monotonic clock to the `Clock`'s time line. The offset is that of the
 * fastest recent delivery, so events that queue behind a busy JS thread keep their spacing.
 */
export function createTimestampMapper(clock: Clock): TimestampMapper {
  let offsetMs = Infinity;
  let previousTimestampMs = 0;
  return sourceTimestampMs => {
    const observedOffsetMs = clock.getMonotonicMs() - sourceTimestampMs;
    const elapsedMs = Math.max(0, sourceTimestampMs - previousTimestampMs);
    previousTimestampMs = sourceTimestampMs;
    offsetMs =
      observedOffsetMs - offsetMs > MAX_DELIVERY_DELAY_MS
        ? observedOffsetMs
        : Math.min(observedOffsetMs, offsetMs + elapsedMs * MAX_DRIFT_RATIO);
    return sourceTimestampMs + offsetMs;
  };
}
