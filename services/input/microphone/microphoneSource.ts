import type {PianoSampler} from '../../audio/PianoSampler';
import type {Clock} from '../../clock/Clock';
import type {NarrationService} from '../../narration/NarrationService';
import type {PermissionService} from '../../permissions/PermissionService';
import {createEmitter, type Unsubscribe} from '../../subscription';
import {createInputEmitter} from '../inputEmitter';
import type {InputStatus, MicrophoneInputSource} from '../InputSource';
import type {MicrophoneCapture} from './MicrophoneCapture';
import {STATUS_BY_PERMISSION} from './microphoneStatus';
import {
  createMicrophoneStream,
  type DetectedNote,
  type MicrophoneStream,
} from './microphoneStream';
import {createOwnSoundFilter} from './ownSoundFilter';

/** The microphone cannot hear a key rise, so a release follows each press after this time. */
const RELEASE_DELAY_MS = 200;
/** Speech still reaches the microphone this long after a line ends, through Bluetooth and the room. */
const NARRATION_TAIL_MS = 300;

export interface MicrophoneSourceOptions {
  readonly microphoneCapture: MicrophoneCapture;
  readonly permissions: PermissionService;
  readonly clock: Clock;
  readonly pianoSampler: PianoSampler;
  readonly narration: NarrationService;
}

interface ListeningSession {
  readonly tuningOffsetCents: number;
}

export function createMicrophoneSource({
  microphoneCapture,
  permissions,
  clock,
  pianoSampler,
  narration,
}: MicrophoneSourceOptions): MicrophoneInputSource {
  const emitter = createInputEmitter('searching');
  const levels = createEmitter<number>();
  const pitches = createEmitter<number>();
  const ownSoundFilter = createOwnSoundFilter();
  const releaseTimers = new Map<number, ReturnType<typeof setTimeout>>();
  /** The latest session's tuning applies. */
  let sessions: readonly ListeningSession[] = [];
  let expectedNotes: readonly number[] = [];
  /** The status apart from an interruption. A capture error holds it at 'unavailable' until `refreshStatus`. */
  let accessStatus: InputStatus = 'searching';
  let isInterrupted = false;
  let stopCapture: Unsubscribe | null = null;
  let stream: MicrophoneStream | null = null;
  let narrationEndMs = -Infinity;

  // For the source's lifetime: a sound that starts just before listening does is heard too.
  pianoSampler.subscribe(ownSoundFilter.addSound);

  function releaseNote(midi: number): void {
    clearTimeout(releaseTimers.get(midi));
    if (releaseTimers.delete(midi)) {
      emitter.emitNoteOff(midi);
    }
  }

  function handleNote({midi, velocity, onsetMs}: DetectedNote): void {
    // A listener of an earlier note in the same chunk may have stopped listening.
    if (!stream) {
      return;
    }
    const {tuningOffsetCents} = stream;
    const maybeSpeech =
      onsetMs <= narrationEndMs && !expectedNotes.includes(midi);
    if (
      maybeSpeech ||
      ownSoundFilter.isMasked({midi, onsetMs, expectedNotes, tuningOffsetCents})
    ) {
      return;
    }
    releaseNote(midi);
    releaseTimers.set(
      midi,
      setTimeout(() => releaseNote(midi), RELEASE_DELAY_MS),
    );
    emitter.emitNoteOn({midi, velocity, source: 'mic', timestampMs: onsetMs});
  }

  function handlePitch(frequencyHz: number): void {
    if (clock.getMonotonicMs() > narrationEndMs) {
      pitches.emit(frequencyHz);
    }
  }

  function handleSamples(samples: Float32Array, sampleRate: number): void {
    if (isInterrupted) {
      isInterrupted = false;
      synchronizeCapture();
    }
    const tuningOffsetCents = sessions[sessions.length - 1]?.tuningOffsetCents;
    if (tuningOffsetCents === undefined) {
      return;
    }
    if (
      stream?.sampleRate !== sampleRate ||
      stream.tuningOffsetCents !== tuningOffsetCents
    ) {
      stream = createMicrophoneStream({
        clock,
        sampleRate,
        tuningOffsetCents,
        onNote: handleNote,
        onPitch: handlePitch,
        onLevel: levels.emit,
      });
      stream.setExpectedNotes(expectedNotes);
    }
    if (narration.isSpeaking()) {
      narrationEndMs = clock.getMonotonicMs() + NARRATION_TAIL_MS;
    }
    stream.processSamples(samples);
  }

  function startCapture(): void {
    stopCapture = microphoneCapture.start({
      onSamples: handleSamples,
      onInterruption() {
        isInterrupted = true;
        stream = null;
        synchronizeCapture();
      },
      onError() {
        // Deferred, since `start` can fail before it has returned the function that stops it.
        Promise.resolve().then(() => setAccessStatus('unavailable'));
      },
    });
  }

  function endCapture(): void {
    stopCapture?.();
    stopCapture = null;
    stream = null;
    isInterrupted = false;
    [...releaseTimers.keys()].forEach(releaseNote);
  }

  /** Runs the capture exactly while a session is open and permission is granted, so it never prompts. */
  function synchronizeCapture(): void {
    if (sessions.length === 0 || accessStatus !== 'ready') {
      endCapture();
    } else if (!stopCapture && !isInterrupted) {
      startCapture();
    }
    emitter.setStatus(isInterrupted ? 'interrupted' : accessStatus);
  }

  function setAccessStatus(status: InputStatus): void {
    accessStatus = status;
    synchronizeCapture();
  }

  function refreshStatus(): Promise<void> {
    return permissions.checkMicrophone().then(
      permission => setAccessStatus(STATUS_BY_PERMISSION[permission]),
      () => setAccessStatus('unavailable'),
    );
  }

  return {
    getStatus: emitter.getStatus,
    subscribe: emitter.subscribe,
    setExpectedNotes(midiNotes) {
      expectedNotes = midiNotes;
      stream?.setExpectedNotes(midiNotes);
    },
    refreshStatus,
    startListening(tuningOffsetCents) {
      const session = {tuningOffsetCents};
      sessions = [...sessions, session];
      if (accessStatus === 'searching') {
        refreshStatus();
      }
      synchronizeCapture();
      return () => {
        sessions = sessions.filter(other => other !== session);
        synchronizeCapture();
      };
    },
    subscribeToLevel: levels.subscribe,
    subscribeToPitch: pitches.subscribe,
  };
}
