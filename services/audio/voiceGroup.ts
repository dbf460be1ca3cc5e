import type {
  AudioBufferSourceNode,
  AudioContext,
  AudioNode,
  GainNode,
} from 'react-native-audio-api';
import type {Playback} from './AudioPlayer';
import type {ScheduledSound} from './PianoSampler';
import {runAfterDelay} from './runAfterDelay';
import type {SampleBank} from './sampleBank';
import {
  findSampledKey,
  getPianoSampleId,
  getPlaybackRate,
  PERCUSSION_SAMPLE_IDS,
} from './sampleIds';

/** The velocity at which a sample plays at its recorded level. */
const REFERENCE_VELOCITY = 90;
/** A child's lightest press must still be audible on a phone's speaker. */
const MIN_VELOCITY_GAIN = 0.25;
const RELEASE_TIME_CONSTANT_SECONDS = 0.05;
/** Six time constants: the release has fallen by 52 dB. */
const RELEASE_SECONDS = 0.3;
/**
 * On a phone each source node holds its own copy of the sample, up to 0.9 MB, so nodes are created
 * only this far ahead. The JS thread can stall for as long without disturbing the rhythm.
 */
const LOOKAHEAD_MS = 1500;

export interface AudioEngine {
  readonly context: AudioContext;
  readonly output: AudioNode;
  readonly samples: SampleBank;
}

interface Voice {
  readonly source: AudioBufferSourceNode;
  readonly startSeconds: number;
}

function scheduleRelease(
  {gain}: GainNode,
  level: number,
  timeSeconds: number,
): void {
  gain.setValueAtTime(level, timeSeconds);
  gain.setTargetAtTime(0, timeSeconds, RELEASE_TIME_CONSTANT_SECONDS);
}

function startVoice(
  {context, output, samples}: AudioEngine,
  sound: ScheduledSound,
  originSeconds: number,
): Voice {
  const sampleId =
    'midi' in sound
      ? getPianoSampleId(findSampledKey(sound.midi))
      : PERCUSSION_SAMPLE_IDS[sound.percussion];
  const sample = samples.get(sampleId);
  if (!sample) {
    throw new Error(`Sample "${sampleId}" is not loaded`);
  }
  const startSeconds = Math.max(
    context.currentTime,
    originSeconds + sound.startMs / 1000,
  );
  const source = context.createBufferSource();
  source.buffer = sample.buffer;
  if (!('midi' in sound)) {
    source.connect(output);
    source.start(startSeconds, sample.attackSeconds);
    return {source, startSeconds};
  }

  const level = Math.max(
    MIN_VELOCITY_GAIN,
    (sound.velocity ?? REFERENCE_VELOCITY) / REFERENCE_VELOCITY,
  );
  const envelope = context.createGain();
  envelope.gain.value = level;
  source.playbackRate.value = getPlaybackRate(sound.midi);
  source.connect(envelope);
  envelope.connect(output);
  source.start(startSeconds, sample.attackSeconds);
  if (Number.isFinite(sound.durationMs)) {
    const releaseSeconds = startSeconds + sound.durationMs / 1000;
    scheduleRelease(envelope, level, releaseSeconds);
    source.stop(releaseSeconds + RELEASE_SECONDS);
  }
  return {source, startSeconds};
}

/** Schedules `sounds` from `originSeconds` on the audio clock. A note of infinite duration holds until `stop`. */
export function startVoiceGroup(
  engine: AudioEngine,
  sounds: readonly ScheduledSound[],
  originSeconds: number,
): Playback {
  const {context} = engine;
  const groupGain = context.createGain();
  groupGain.connect(engine.output);
  const groupEngine = {...engine, output: groupGain};
  const voices = new Set<Voice>();

  function addVoice(sound: ScheduledSound): void {
    const voice = startVoice(groupEngine, sound, originSeconds);
    const {source} = voice;
    voices.add(voice);
    source.onEnded = () => {
      voices.delete(voice);
      // Frees the copy now; the garbage collector does not see its size.
      source.buffer = null;
      source.onEnded = null;
    };
  }

  const originDelayMs = (originSeconds - context.currentTime) * 1000;
  const cancelFunctions = sounds.map(sound =>
    runAfterDelay(
      () => addVoice(sound),
      originDelayMs + sound.startMs - LOOKAHEAD_MS,
    ),
  );
  return {
    stop() {
      cancelFunctions.forEach(cancel => cancel());
      const nowSeconds = context.currentTime;
      scheduleRelease(groupGain, 1, nowSeconds);
      for (const {source, startSeconds} of voices) {
        source.stop(
          startSeconds > nowSeconds ? nowSeconds : nowSeconds + RELEASE_SECONDS,
        );
      }
    },
  };
}
