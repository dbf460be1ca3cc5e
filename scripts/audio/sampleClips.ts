import {
  getPianoSampleId,
  PERCUSSION_SAMPLE_IDS,
  SAMPLED_KEYS,
} from '../../services/audio/sampleIds';
import type {Clip, Encoding} from './clip';
import {fadeOut, synthesizeStrike, type DampedSine} from './mixer';
import {loadKey} from './piano';

/** Increase it after changing how samples are rendered. */
const RECIPE_VERSION = 1;
/** Keys decay at different rates, so their attacks are matched. */
const KEY_ENCODING: Encoding = {
  sampleRate: 44_100,
  kilobitsPerSecond: 80,
  loudnessLufs: -19,
  measuredSeconds: 0.5,
};
const FADE_SECONDS = 1.2;
/** Keys from C5 up die away sooner. */
const FIRST_SHORT_MIDI = 72;
const LONG_HOLD_SECONDS = 3.3;
const SHORT_HOLD_SECONDS = 1.6;

/** The modes of a round skin, whose upper ones carry the drum on a phone's speaker. */
const HAND_DRUM: readonly DampedSine[] = [
  {frequencyHz: 150, gain: 1, decaySeconds: 0.075, pitchBendRatio: 0.5},
  {frequencyHz: 239, gain: 0.6, decaySeconds: 0.05, pitchBendRatio: 0.4},
  {frequencyHz: 321, gain: 0.5, decaySeconds: 0.035, pitchBendRatio: 0.4},
  {frequencyHz: 438, gain: 0.45, decaySeconds: 0.025, pitchBendRatio: 0.3},
  {frequencyHz: 623, gain: 0.35, decaySeconds: 0.015, pitchBendRatio: 0.3},
  {frequencyHz: 1130, gain: 0.2, decaySeconds: 0.007},
  {frequencyHz: 2310, gain: 0.1, decaySeconds: 0.003},
];

function listWoodBlockPartials(frequencyHz: number): DampedSine[] {
  return [
    {frequencyHz, gain: 1, decaySeconds: 0.012},
    {frequencyHz: frequencyHz * 1.58, gain: 0.4, decaySeconds: 0.007},
    {frequencyHz: frequencyHz * 2.71, gain: 0.2, decaySeconds: 0.003},
  ];
}

function definePercussionClip(
  id: string,
  partials: readonly DampedSine[],
  loudnessLufs: number,
): Clip {
  return {
    id,
    source: partials,
    recipe: RECIPE_VERSION,
    encoding: {...KEY_ENCODING, loudnessLufs},
    renderSamples: async () => synthesizeStrike(partials),
  };
}

function defineKeyClip(midi: number): Clip {
  const holdSeconds =
    midi < FIRST_SHORT_MIDI ? LONG_HOLD_SECONDS : SHORT_HOLD_SECONDS;
  return {
    id: getPianoSampleId(midi),
    source: midi,
    recipe: [RECIPE_VERSION, holdSeconds, FADE_SECONDS],
    encoding: KEY_ENCODING,
    renderSamples: async () =>
      fadeOut(await loadKey(midi), holdSeconds, FADE_SECONDS),
  };
}

export function listSampleClips(): Clip[] {
  return [
    ...SAMPLED_KEYS.map(defineKeyClip),
    definePercussionClip(PERCUSSION_SAMPLE_IDS.drum, HAND_DRUM, -23),
    definePercussionClip(
      PERCUSSION_SAMPLE_IDS.tick,
      listWoodBlockPartials(1620),
      -29,
    ),
    definePercussionClip(
      PERCUSSION_SAMPLE_IDS.accentTick,
      listWoodBlockPartials(2160),
      -25,
    ),
  ];
}
