import {AudioContext} from 'react-native-audio-api';
import type {
  Playback,
  PlaybackCallbacks,
} from '../../services/audio/AudioPlayer';
import {createAudioPlayer} from '../../services/audio/createAudioPlayer';
import {createPianoSampler} from '../../services/audio/createPianoSampler';
import type {Clock} from '../../services/clock/Clock';
import {createNarrationService} from '../../services/narration/createNarrationService';

interface AssetRegistry {
  getAssetByID(assetId: number): {
    httpServerLocation: string;
    name: string;
    type: string;
  };
}

// The registry that Metro's asset modules fill in the browser. It has no typings.
const assetRegistry: AssetRegistry = require('react-native-web/dist/modules/AssetRegistry');

function getAssetUrl(assetId: number): string {
  const {httpServerLocation, name, type} = assetRegistry.getAssetByID(assetId);
  return `${httpServerLocation}/${name}.${type}`;
}

function playAudioElement(
  assetId: number,
  callbacks: PlaybackCallbacks,
): Playback {
  const url = getAssetUrl(assetId);
  const audio = new Audio(url);
  let isFinished = false;
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  function stopAudio(): void {
    isFinished = true;
    clearTimeout(endTimer);
    audio.pause();
    // Chromium limits the number of loaded players.
    audio.removeAttribute('src');
    audio.load();
  }

  function endAudio(): void {
    if (!isFinished) {
      stopAudio();
      callbacks.onEnd?.();
    }
  }

  function failAudio(cause: unknown): void {
    if (!isFinished) {
      stopAudio();
      callbacks.onError(new Error(`Clip "${url}" failed`, {cause}));
    }
  }

  async function startAudio(): Promise<void> {
    try {
      await audio.play();
    } catch (error) {
      if (!(
        error instanceof DOMException && error.name === 'NotAllowedError'
      )) {
        failAudio(error);
        return;
      }
      // Browsers refuse sound before the first click. The clip then runs its length in silence.
      endTimer = setTimeout(endAudio, audio.duration * 1000);
    }
    if (!isFinished) {
      callbacks.onStart?.();
    }
  }

  audio.addEventListener('loadedmetadata', startAudio, {once: true});
  audio.addEventListener('ended', endAudio);
  audio.addEventListener('error', () => failAudio(audio.error));
  return {stop: stopAudio};
}

export function createWebAudioServices({clock}: {clock: Clock}) {
  const audioPlayer = createAudioPlayer(playAudioElement);
  return {
    audioPlayer,
    pianoSampler: createPianoSampler({
      clock,
      createContext: () => new AudioContext(),
      decodeAsset: (context, assetId) =>
        context.decodeAudioData(getAssetUrl(assetId)),
    }),
    narration: createNarrationService(audioPlayer),
  };
}
