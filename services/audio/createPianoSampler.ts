import type {AudioBuffer, AudioContext} from 'react-native-audio-api';
import type {Clock} from '../clock/Clock';
import {createEmitter} from '../subscription';
import type {Playback} from './AudioPlayer';
import {createLimiter} from './limiter';
import type {OwnSound, PianoSampler, ScheduledSound} from './PianoSampler';
import {runAfterDelay} from './runAfterDelay';
import {loadSampleBank} from './sampleBank';
import {startVoiceGroup, type AudioEngine} from './voiceGroup';

/** Time to build a sequence's nodes before its first sound is due. */
const SEQUENCE_LEAD_MS = 80;
/** Timers fire late, and a sound must be reported by its onset. */
const REPORT_LEAD_MS = 40;
/** A sound that a suspended context has delayed for longer is skipped. */
const MAX_LATENESS_MS = 250;

interface PianoSamplerOptions {
  readonly clock: Clock;
  /** Called once, by the first `load`. */
  createContext(): AudioContext;
  decodeAsset(context: AudioContext, assetId: number): Promise<AudioBuffer>;
}

export function createPianoSampler({
  clock,
  createContext,
  decodeAsset,
}: PianoSamplerOptions): PianoSampler {
  const ownSounds = createEmitter<OwnSound>();
  const heldNotes = new Map<number, Playback>();
  let audioContext: AudioContext | null = null;
  let loadedEngine: AudioEngine | null = null;
  let pendingLoad: Promise<void> | null = null;

  async function loadEngine(): Promise<void> {
    const context = audioContext ?? createContext();
    audioContext = context;
    const samples = await loadSampleBank(assetId =>
      decodeAsset(context, assetId),
    );
    loadedEngine = {context, samples, output: createLimiter(context)};
  }

  function scheduleReport(sound: ScheduledSound, originMs: number): () => void {
    const onsetMs = originMs + sound.startMs;
    return runAfterDelay(
      () =>
        ownSounds.emit({midi: 'midi' in sound ? sound.midi : null, onsetMs}),
      onsetMs - REPORT_LEAD_MS - clock.getMonotonicMs(),
    );
  }

  function playSounds(
    sounds: readonly ScheduledSound[],
    originMs: number,
  ): Playback {
    const engine = loadedEngine;
    if (!engine) {
      return {stop() {}};
    }
    const {context} = engine;
    let voiceGroup: Playback | null = null;
    let isStopped = false;

    const startVoices = () => {
      const elapsedMs = clock.getMonotonicMs() - originMs;
      const dueSounds = sounds.filter(
        ({startMs}) => elapsedMs - startMs <= MAX_LATENESS_MS,
      );
      if (!isStopped && dueSounds.length > 0) {
        voiceGroup = startVoiceGroup(
          engine,
          dueSounds,
          context.currentTime - elapsedMs / 1000,
        );
      }
    };

    if (context.state === 'running') {
      startVoices();
    } else {
      // The audio clock stands still while suspended. A refusal means that a call owns the
      // output: these sounds are silent, and the next ones try again.
      context.resume().then(startVoices, () => {});
    }
    const cancelFunctions = sounds.map(sound =>
      scheduleReport(sound, originMs),
    );
    return {
      stop() {
        isStopped = true;
        cancelFunctions.forEach(cancel => cancel());
        voiceGroup?.stop();
        voiceGroup = null;
      },
    };
  }

  function stopNote(midi: number): void {
    heldNotes.get(midi)?.stop();
    heldNotes.delete(midi);
  }

  return {
    load() {
      pendingLoad ??= loadEngine().catch(error => {
        pendingLoad = null;
        throw error;
      });
      return pendingLoad;
    },
    startNote(midi, velocity) {
      stopNote(midi);
      const note = {midi, velocity, startMs: 0, durationMs: Infinity};
      heldNotes.set(midi, playSounds([note], clock.getMonotonicMs()));
    },
    stopNote,
    playDrum() {
      playSounds([{percussion: 'drum', startMs: 0}], clock.getMonotonicMs());
    },
    playSequence(sounds) {
      const originMs = clock.getMonotonicMs() + SEQUENCE_LEAD_MS;
      return {originMs, ...playSounds(sounds, originMs)};
    },
    subscribe: ownSounds.subscribe,
  };
}
