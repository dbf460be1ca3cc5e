import type {Unsubscribe} from '../../subscription';

export interface MicrophoneCaptureListener {
  /** Mono samples in [-1, 1]. `sampleRate` can change after a route change. */
  onSamples(samples: Float32Array, sampleRate: number): void;
  /** A call or another app took the microphone. Samples resume by themselves if it is given back. */
  onInterruption(): void;
  /** Capture could not start or restart. */
  onError(error: Error): void;
}

/** Moves PCM from the platform to TypeScript. Nothing is stored. */
export interface MicrophoneCapture {
  start(listener: MicrophoneCaptureListener): Unsubscribe;
}
