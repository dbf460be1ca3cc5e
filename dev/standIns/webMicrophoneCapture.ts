import type {
  MicrophoneCapture,
  MicrophoneCaptureListener,
} from '../../services/input/microphone/MicrophoneCapture';

const PROCESSOR_NAME = 'pcm-capture';
/** About 21 ms at 48 kHz; a multiple of the 128-frame render quantum. */
const CHUNK_LENGTH = 1024;

const PROCESSOR_SOURCE = `
registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  chunk = new Float32Array(${CHUNK_LENGTH});
  length = 0;
  process([[samples]]) {
    if (samples) {
      this.chunk.set(samples, this.length);
      this.length = (this.length + samples.length) % this.chunk.length;
      if (this.length === 0) this.port.postMessage(this.chunk);
    }
    return true;
  }
});`;

/** Voice processing would suppress sustained piano tones. */
const UNPROCESSED_AUDIO: MediaTrackConstraints = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

/** Calls `cleanUp` when `signal` aborts, or at once if it already has. */
function runOnAbort(signal: AbortSignal, cleanUp: () => void): void {
  if (signal.aborted) {
    cleanUp();
  } else {
    signal.addEventListener('abort', cleanUp);
  }
}

async function captureAudio(
  listener: MicrophoneCaptureListener,
  signal: AbortSignal,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: UNPROCESSED_AUDIO,
  });
  for (const track of stream.getTracks()) {
    runOnAbort(signal, () => track.stop());
    track.addEventListener('mute', () => listener.onInterruption(), {signal});
    track.addEventListener(
      'ended',
      () => listener.onError(new Error('The microphone track ended')),
      {signal},
    );
  }
  signal.throwIfAborted();

  const context = new AudioContext();
  runOnAbort(signal, () => context.close());
  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`,
  );
  signal.throwIfAborted();

  const processor = new AudioWorkletNode(context, PROCESSOR_NAME, {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  processor.port.onmessage = ({data}: MessageEvent<Float32Array>) =>
    listener.onSamples(data, context.sampleRate);
  runOnAbort(signal, () => {
    processor.port.onmessage = null;
  });
  context.createMediaStreamSource(stream).connect(processor);
  await context.resume();
}

export function createWebMicrophoneCapture(): MicrophoneCapture {
  return {
    start(listener) {
      const controller = new AbortController();
      captureAudio(listener, controller.signal).catch(cause => {
        if (!controller.signal.aborted) {
          listener.onError(new Error('Microphone capture failed', {cause}));
        }
      });
      return () => controller.abort();
    },
  };
}
