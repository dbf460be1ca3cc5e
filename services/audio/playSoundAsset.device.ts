import {Image} from 'react-native';
import Sound from 'react-native-sound';
import type {Playback, PlaybackCallbacks} from './AudioPlayer';

/** iOS pauses a clip for good when headphones are unplugged, and never reports its end. */
const END_TIMEOUT_MARGIN_MS = 1500;

/** Never call the library's category, mode or activation methods: the app's own module owns the iOS session. */
export function playSoundAsset(
  assetId: number,
  callbacks: PlaybackCallbacks,
): Playback {
  // An HTTP URL in debug builds; a raw resource name (Android) or a file URL (iOS) in release builds.
  const {uri} = Image.resolveAssetSource(assetId);
  let isFinished = false;
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  // Releasing stops the clip. iOS replays a clip that is still loaded on every route change.
  function releaseSound(): void {
    isFinished = true;
    clearTimeout(endTimer);
    sound.release();
  }

  function finishPlayback(failure: unknown): void {
    if (isFinished) {
      return;
    }
    releaseSound();
    if (failure) {
      callbacks.onError(
        new Error(`Clip "${uri}" failed: ${JSON.stringify(failure)}`),
      );
    } else {
      callbacks.onEnd?.();
    }
  }

  // The empty base path is required: a callback in second position becomes part of the path.
  const sound = new Sound(uri, '', loadError => {
    if (isFinished) {
      // `release` does nothing while the clip is loading.
      sound.release();
      return;
    }
    if (loadError) {
      finishPlayback(loadError);
      return;
    }
    endTimer = setTimeout(
      () => finishPlayback(null),
      sound.getDuration() * 1000 + END_TIMEOUT_MARGIN_MS,
    );
    sound.play(isSuccess =>
      finishPlayback(isSuccess ? null : 'decoding error'),
    );
    callbacks.onStart?.();
  });
  return {stop: releaseSound};
}
