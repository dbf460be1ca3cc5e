import type {AudioContext, AudioNode} from 'react-native-audio-api';

/** The curve spans inputs up to this amplitude; beyond it the output stays at the ceiling. */
const MAX_INPUT_AMPLITUDE = 4;
/** A single note stays below this amplitude and passes unchanged. */
const KNEE_AMPLITUDE = 0.7;
const CEILING_AMPLITUDE = 0.98;
/** Odd, so that silence maps to exactly 0. */
const CURVE_LENGTH = 2049;

function limitAmplitude(amplitude: number): number {
  const excess = Math.abs(amplitude) - KNEE_AMPLITUDE;
  if (excess <= 0) {
    return amplitude;
  }
  const headroom = CEILING_AMPLITUDE - KNEE_AMPLITUDE;
  return (
    Math.sign(amplitude) *
    (KNEE_AMPLITUDE + headroom * Math.tanh(excess / headroom))
  );
}

/**
 * Connects a soft limiter to the context's destination and returns its input.
 * It is a wave shaper because react-native-audio-api has no compressor node.
 */
export function createLimiter(context: AudioContext): AudioNode {
  const input = context.createGain();
  input.gain.value = 1 / MAX_INPUT_AMPLITUDE;
  const shaper = context.createWaveShaper();
  shaper.curve = new Float32Array(CURVE_LENGTH).map((_, index) =>
    limitAmplitude(
      ((2 * index) / (CURVE_LENGTH - 1) - 1) * MAX_INPUT_AMPLITUDE,
    ),
  );
  input.connect(shaper);
  shaper.connect(context.destination);
  return input;
}
