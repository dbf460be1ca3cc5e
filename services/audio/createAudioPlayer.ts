import {getAssetId as getDemoAssetId} from '../../assets/audio/demos';
import {getAssetId as getEffectAssetId} from '../../assets/audio/effects';
import {getAssetId as getNarrationAssetId} from '../../assets/audio/narration';
import type {AudioPlayer, Playback, PlaybackCallbacks} from './AudioPlayer';

/** Plays one of the bundler's assets, under the contract of `AudioPlayer.play`. */
type PlayAsset = (assetId: number, callbacks: PlaybackCallbacks) => Playback;

export function createAudioPlayer(playAsset: PlayAsset): AudioPlayer {
  return {
    play(clipId, callbacks) {
      const assetId =
        getEffectAssetId(clipId) ??
        getNarrationAssetId(clipId) ??
        getDemoAssetId(clipId);
      if (assetId !== undefined) {
        return playAsset(assetId, callbacks);
      }
      const timer = setTimeout(
        () => callbacks.onError(new Error(`Clip "${clipId}" is not bundled`)),
        0,
      );
      return {stop: () => clearTimeout(timer)};
    },
  };
}
