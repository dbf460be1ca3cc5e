import type {Spec} from '../../../specs/NativeMicrophone';
import {decodePcm} from './decodePcm';
import type {MicrophoneCapture} from './MicrophoneCapture';

export function createMicrophoneCapture(
  nativeMicrophone: Spec,
): MicrophoneCapture {
  return {
    start(listener) {
      const subscriptions = [
        nativeMicrophone.onSamples(({pcmBase64, sampleRate}) =>
          listener.onSamples(decodePcm(pcmBase64), sampleRate),
        ),
        nativeMicrophone.onInterruption(() => listener.onInterruption()),
        nativeMicrophone.onError(({message}) =>
          listener.onError(new Error(message)),
        ),
      ];
      nativeMicrophone.start();
      return () => {
        subscriptions.forEach(subscription => subscription.remove());
        nativeMicrophone.stop();
      };
    },
  };
}
