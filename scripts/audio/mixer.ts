import {SAMPLE_RATE, convertToSampleCount} from './clip';

export interface Layer {
  readonly samples: Float32Array;
  readonly startSeconds: number;
  readonly gain: number;
}

export function mixLayers(layers: readonly Layer[]): Float32Array {
  const mix = new Float32Array(
    Math.max(
      ...layers.map(
        layer =>
          convertToSampleCount(layer.startSeconds) + layer.samples.length,
      ),
    ),
  );
  for (const {samples, startSeconds, gain} of layers) {
    const target = mix.subarray(convertToSampleCount(startSeconds));
    for (let index = 0; index < samples.length; index += 1) {
      target[index] = (target[index] ?? 0) + (samples[index] ?? 0) * gain;
    }
  }
  return mix;
}

/** Returns the first `holdSeconds` of `samples`, followed by a fade to silence over `fadeSeconds`. */
export function fadeOut(
  samples: Float32Array,
  holdSeconds: number,
  fadeSeconds: number,
): Float32Array {
  return samples
    .slice(0, convertToSampleCount(holdSeconds + fadeSeconds))
    .map((sample, index) => {
      const progress = Math.max(
        0,
        (index / SAMPLE_RATE - holdSeconds) / fadeSeconds,
      );
      return sample * (1 - progress) ** 3;
    });
}

/** A decaying sine wave. Struck objects are sums of these. */
export interface DampedSine {
  readonly frequencyHz: number;
  readonly gain: number;
  /** Time constant of the decay. */
  readonly decaySeconds: number;
  /** The pitch starts higher by this ratio and settles, as a drum skin's does. */
  readonly pitchBendRatio?: number;
}

const ATTACK_SECONDS = 0.001;
const PITCH_BEND_SECONDS = 0.03;
/** Seven time constants are a decay of 61 dB. */
const DECAY_CONSTANT_COUNT = 7;

export function synthesizeStrike(
  partials: readonly DampedSine[],
): Float32Array {
  return mixLayers(
    partials.map(({frequencyHz, gain, decaySeconds, pitchBendRatio = 0}) => {
      const samples = new Float32Array(
        convertToSampleCount(decaySeconds * DECAY_CONSTANT_COUNT),
      ).map((_, index) => {
        const seconds = index / SAMPLE_RATE;
        const bendSeconds =
          pitchBendRatio *
          PITCH_BEND_SECONDS *
          (1 - Math.exp(-seconds / PITCH_BEND_SECONDS));
        const envelope =
          Math.min(1, seconds / ATTACK_SECONDS) *
          Math.exp(-seconds / decaySeconds);
        return (
          envelope *
          Math.sin(2 * Math.PI * frequencyHz * (seconds + bendSeconds))
        );
      });
      return {samples, startSeconds: 0, gain};
    }),
  );
}
