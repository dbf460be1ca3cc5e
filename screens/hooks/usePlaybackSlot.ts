import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useRef} from 'react';
import type {Playback} from '../../services/audio/AudioPlayer';
import {useLifecycleListener} from './useLifecycleListener';

export interface PlaybackSlot extends Playback {
  /** Stops the playback that the slot holds, and takes `playback` in its place. */
  hold(playback: Playback): void;
}

/** Holds one playback at a time, and stops it when the screen is left or the app is backgrounded. */
export function usePlaybackSlot(): PlaybackSlot {
  const playbackRef = useRef<Playback | null>(null);
  const slot = useMemo<PlaybackSlot>(
    () => ({
      stop() {
        playbackRef.current?.stop();
        playbackRef.current = null;
      },
      hold(playback) {
        playbackRef.current?.stop();
        playbackRef.current = playback;
      },
    }),
    [],
  );

  useFocusEffect(useCallback(() => slot.stop, [slot]));
  useLifecycleListener(state => {
    if (state === 'background') {
      slot.stop();
    }
  });
  return slot;
}
