import type {RandomSource} from '../../domain/random';
import {applyBandGain, applyLowPass} from './filters';
import {mixInto, pickNumber, scaleToRms} from './signal';

const FORMANT_RANGES_HZ = [
  [300, 850],
  [900, 2300],
  [2400, 3200],
] as const;
const FORMANT_GAIN = 8;
const FORMANT_QUALITY = 3;
const VOICE_RMS = 0.04;

export interface VoiceOptions {
  readonly sampleRate: number;
  readonly durationSeconds: number;
  readonly meanPitchHz: number;
}

/** A vowel: a sawtooth wave that glides, swells and fades, shaped by three formants. */
function renderSyllable(
  random: RandomSource,
  {sampleRate, meanPitchHz}: VoiceOptions,
): Float32Array {
  const length = Math.round(pickNumber(random, 0.12, 0.3) * sampleRate);
  const startHz = meanPitchHz * pickNumber(random, 0.85, 1.15);
  const glideHz =
    startHz * pickNumber(random, 0.04, 0.2) * (random() < 0.5 ? -1 : 1);
  let phase = 0;
  let samples: Float32Array = new Float32Array(length).map((_, index) => {
    const progress = index / length;
    phase = (phase + (startHz + glideHz * progress) / sampleRate) % 1;
    return (phase - 0.5) * progress * (1 - progress) ** 2;
  });
  for (const [minHz, maxHz] of FORMANT_RANGES_HZ) {
    const formantHz = pickNumber(random, minHz, maxHz);
    samples = applyBandGain(
      samples,
      formantHz / sampleRate,
      FORMANT_GAIN,
      FORMANT_QUALITY,
    );
  }
  return scaleToRms(applyLowPass(samples, 2000 / sampleRate), VOICE_RMS);
}

/** Returns a run of syllables, about as loud as a rendered piano note. */
export function renderVoice(
  random: RandomSource,
  options: VoiceOptions,
): Float32Array {
  const {sampleRate, durationSeconds} = options;
  const output = new Float32Array(Math.round(durationSeconds * sampleRate));
  let start = 0;
  while (start < output.length) {
    const syllable = renderSyllable(random, options);
    mixInto(output, syllable, start);
    start += syllable.length + pickNumber(random, 0.02, 0.15) * sampleRate;
  }
  return output;
}
