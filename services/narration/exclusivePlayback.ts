import type {Playback, PlaybackCallbacks} from '../audio/AudioPlayer';

export interface ExclusivePlayback {
  /** Stops the active playback without running its callbacks, then calls `startPlayback`. */
  play(
    startPlayback: (callbacks: PlaybackCallbacks) => Playback,
    callbacks: PlaybackCallbacks,
  ): Playback;
  isActive(): boolean;
}

/** Lets one playback run at a time. */
export function createExclusivePlayback(): ExclusivePlayback {
  let activePlayback: Playback | null = null;
  return {
    play(startPlayback, callbacks) {
      activePlayback?.stop();
      // Cleared before each final callback, which may start the next playback.
      const playback = startPlayback({
        onStart: callbacks.onStart,
        onEnd() {
          activePlayback = null;
          callbacks.onEnd?.();
        },
        onError(error) {
          activePlayback = null;
          callbacks.onError(error);
        },
      });
      activePlayback = playback;
      return {
        stop() {
          if (activePlayback === playback) {
            activePlayback = null;
            playback.stop();
          }
        },
      };
    },
    isActive: () => activePlayback !== null,
  };
}
