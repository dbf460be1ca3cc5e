import {getNarrationClipId} from '../content/clipIds';
import type {NarrationLineId} from '../content/narration';
import type {Language} from '../domain/language';
import type {
  AudioPlayer,
  Playback,
  PlaybackCallbacks,
} from '../services/audio/AudioPlayer';
import type {
  OwnSound,
  PianoSampler,
  ScheduledSound,
} from '../services/audio/PianoSampler';
import type {Clock} from '../services/clock/Clock';
import {createExclusivePlayback} from '../services/narration/exclusivePlayback';
import type {NarrationService} from '../services/narration/NarrationService';
import {createEmitter} from '../services/subscription';

export const FAKE_CLIP_DURATION_MS = 1000;

/** Each playback starts after a 0 ms timeout and ends `FAKE_CLIP_DURATION_MS` after the call. */
function createFakeAudioPlayer() {
  const activePlaybacks = new Set<Playback>();
  const playedClipIds: string[] = [];
  let isClipMissing = (_clipId: string) => false;

  function play(clipId: string, callbacks: PlaybackCallbacks): Playback {
    playedClipIds.push(clipId);
    const startTimer = setTimeout(() => {
      if (isClipMissing(clipId)) {
        playback.stop();
        callbacks.onError(new Error(`Clip "${clipId}" is not bundled`));
      } else {
        callbacks.onStart?.();
      }
    }, 0);
    const endTimer = setTimeout(() => {
      playback.stop();
      callbacks.onEnd?.();
    }, FAKE_CLIP_DURATION_MS);
    const playback: Playback = {
      stop() {
        clearTimeout(startTimer);
        clearTimeout(endTimer);
        activePlaybacks.delete(playback);
      },
    };
    activePlaybacks.add(playback);
    return playback;
  }

  return {
    ...({play} satisfies AudioPlayer),
    playedClipIds,
    /** Without `clipIds`, every clip is missing. */
    setMissingClips(clipIds?: readonly string[]) {
      isClipMissing = clipId => clipIds?.includes(clipId) ?? true;
    },
    getActivePlaybackCount: () => activePlaybacks.size,
  };
}

function createFakeNarration() {
  const {play, setMissingClips, getActivePlaybackCount} =
    createFakeAudioPlayer();
  const exclusivePlayback = createExclusivePlayback();
  const spokenLineIds: NarrationLineId[] = [];
  const spokenLanguages: Language[] = [];
  const service: NarrationService = {
    speak(lineId, language, callbacks) {
      spokenLineIds.push(lineId);
      spokenLanguages.push(language);
      const clipId = getNarrationClipId(lineId, language);
      return exclusivePlayback.play(
        lineCallbacks => play(clipId, lineCallbacks),
        callbacks,
      );
    },
    isSpeaking: exclusivePlayback.isActive,
  };
  return {
    ...service,
    spokenLineIds,
    spokenLanguages,
    setMissingClips,
    getActivePlaybackCount,
  };
}

function createFakePianoSampler(clock: Clock) {
  const ownSounds = createEmitter<OwnSound>();
  const sequenceEndTimes = new Map<symbol, number>();
  const startedNotes: number[] = [];
  const stoppedNotes: number[] = [];
  const sequences: (readonly ScheduledSound[])[] = [];
  const sampler: PianoSampler = {
    load: async () => {},
    startNote(midi) {
      startedNotes.push(midi);
      ownSounds.emit({midi, onsetMs: clock.getMonotonicMs()});
    },
    stopNote(midi) {
      stoppedNotes.push(midi);
    },
    playDrum() {
      ownSounds.emit({midi: null, onsetMs: clock.getMonotonicMs()});
    },
    playSequence(sounds) {
      sequences.push(sounds);
      const originMs = clock.getMonotonicMs();
      const token = Symbol();
      const endTimes = sounds.map(
        sound => sound.startMs + ('midi' in sound ? sound.durationMs : 0),
      );
      sequenceEndTimes.set(token, originMs + Math.max(0, ...endTimes));
      return {originMs, stop: () => sequenceEndTimes.delete(token)};
    },
    subscribe: ownSounds.subscribe,
  };
  return {
    ...sampler,
    startedNotes,
    stoppedNotes,
    sequences,
    /** Counts the sequences that have neither ended nor been stopped. */
    getActivePlaybackCount: () =>
      [...sequenceEndTimes.values()].filter(
        endMs => endMs > clock.getMonotonicMs(),
      ).length,
    getListenerCount: ownSounds.getListenerCount,
  };
}

/** Sound services that record their calls. Drive them with Jest's fake timers. */
export function createFakeAudio({clock}: {clock: Clock}) {
  return {
    audioPlayer: createFakeAudioPlayer(),
    pianoSampler: createFakePianoSampler(clock),
    narration: createFakeNarration(),
  };
}
