export interface PlaybackCallbacks {
  /** The first sample is being played; start any animation that follows the clip now. */
  onStart?(): void;
  onEnd?(): void;
  /** The clip is missing or could not be decoded. `onEnd` does not follow. */
  onError(error: Error): void;
}

export interface Playback {
  /** Stops and releases the clip, also while it is loading. No callback runs afterwards. */
  stop(): void;
}

/** Plays bundled clips: demos, narration and celebration sounds. */
export interface AudioPlayer {
  /** Never runs a callback before it has returned. */
  play(clipId: string, callbacks: PlaybackCallbacks): Playback;
}
