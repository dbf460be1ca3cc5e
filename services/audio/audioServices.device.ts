import {AudioContext, AudioManager} from 'react-native-audio-api';
import type {Clock} from '../clock/Clock';
import {systemLifecycle} from '../lifecycle/systemLifecycle';
import {createNarrationService} from '../narration/createNarrationService';
import {createSystemVoice} from '../narration/systemVoice.device';
import {createAudioPlayer} from './createAudioPlayer';
import {createPianoSampler} from './createPianoSampler';
import {playSoundAsset} from './playSoundAsset.device';

function createContext(): AudioContext {
  // Otherwise the library applies its own iOS session category, which ends microphone capture.
  AudioManager.disableSessionManagement();
  const context = new AudioContext();
  // A running context keeps the audio hardware awake. The sampler resumes it for its next sound.
  systemLifecycle.subscribe(async state => {
    if (state === 'background' && context.state === 'running') {
      await context.suspend();
    }
  });
  return context;
}

export function createAudioServices({clock}: {clock: Clock}) {
  const audioPlayer = createAudioPlayer(playSoundAsset);
  return {
    audioPlayer,
    pianoSampler: createPianoSampler({
      clock,
      createContext,
      decodeAsset: (context, assetId) => context.decodeAudioData(assetId),
    }),
    // The synthesised Vietnamese clips are hard for a child to follow.
    narration: createNarrationService(audioPlayer, {
      vi: createSystemVoice('vi'),
    }),
  };
}
