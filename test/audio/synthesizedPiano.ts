import {MIDDLE_C} from '../../domain/music/pitch';
import {pickInteger, type RandomSource} from '../../domain/random';
import {convertPitchToHz} from '../../domain/music/frequency';
import {
  getPartialRatio,
  getTypicalInharmonicity,
} from '../../services/input/microphone/detector/harmonicSeries';
import {applyLowPass} from './filters';
import type {Instrument} from './instrument';
import {createNoiseBurst} from './noise';
import {convertDbToGain, measureRms, mixInto, pickNumber} from './signal';
import {createSeededRandom} from '../seededRandom';

const MAX_PARTIAL_COUNT = 30;
const MAX_PARTIAL_HZ = 5000;
const AMPLITUDE = 0.1;

interface Resonance {
  readonly frequencyHz: number;
  readonly amplitude: number;
  /** In nepers a second. */
  readonly decayRate: number;
  readonly phase: number;
}

/** Adds a decaying sinusoid, by a recurrence that needs no sine per sample. */
export function addResonance(
  samples: Float32Array,
  sampleRate: number,
  {frequencyHz, amplitude, decayRate, phase}: Resonance,
): void {
  const angle = (2 * Math.PI * frequencyHz) / sampleRate;
  const decay = Math.exp(-decayRate / sampleRate);
  const feedback = 2 * decay * Math.cos(angle);
  let current = amplitude * Math.sin(phase);
  let previous = (amplitude * Math.sin(phase - angle)) / decay;
  for (let index = 0; index < samples.length; index++) {
    samples[index] = (samples[index] ?? 0) + current;
    const next = feedback * current - decay * decay * previous;
    previous = current;
    current = next;
  }
}

function pickTimbre(random: RandomSource) {
  const isElectronic = random() < 0.25;
  return {
    inharmonicityFactor: isElectronic ? 0 : pickNumber(random, 0.6, 2.4),
    /** As a share of the string's length. Partials with a node there are weak. */
    hammerPosition: pickNumber(random, 1 / 9.5, 1 / 6.5),
    spectralSlope: pickNumber(random, 0.3, 1.5),
    cutoffHz: pickNumber(random, 700, 3500),
    /** The soundboard radiates little below this frequency. */
    soundboardHz: pickNumber(random, 50, 220),
    irregularityDb: pickNumber(random, 2, 9),
    decayRate: pickNumber(random, 1, 4.5),
    unisonSpread: 0.004 * random() ** 2,
    attackSeconds: pickNumber(random, 0.002, 0.015),
    hammerNoiseGain: convertDbToGain(pickNumber(random, -15, 8)),
    keySeed: pickInteger(random, 0, 2 ** 30),
  };
}

/** Returns an additive model of a piano, with a timbre drawn from `random`. */
export function createSynthesizedPiano(random: RandomSource): Instrument {
  const timbre = pickTimbre(random);

  function listResonances(pitch: number, velocity: number): Resonance[] {
    const keyRandom = createSeededRandom(timbre.keySeed + Math.round(pitch));
    const fundamentalHz = convertPitchToHz(pitch);
    const inharmonicity =
      timbre.inharmonicityFactor * getTypicalInharmonicity(pitch);
    const cutoffHz =
      timbre.cutoffHz * 2 ** ((velocity - 80) / 50 + (pitch - MIDDLE_C) / 40);
    const unisonOffset = timbre.unisonSpread * pickNumber(keyRandom, -1, 1);
    const resonances = [];
    for (let number = 1; number <= MAX_PARTIAL_COUNT; number++) {
      const frequencyHz =
        fundamentalHz * getPartialRatio(number, inharmonicity);
      const irregularity = keyRandom() + keyRandom() + keyRandom() - 1.5;
      const amplitude =
        (AMPLITUDE *
          convertDbToGain(1.5 * timbre.irregularityDb * irregularity) *
          (0.1 +
            Math.abs(Math.sin(Math.PI * number * timbre.hammerPosition)))) /
        number ** timbre.spectralSlope /
        (1 + (frequencyHz / cutoffHz) ** 2) /
        (1 + (timbre.soundboardHz / frequencyHz) ** 2);
      const decayRate =
        timbre.decayRate *
        (0.6 + frequencyHz / 900) *
        pickNumber(keyRandom, 0.5, 1.5);
      const phase = 2 * Math.PI * keyRandom();
      // The second string of the unison gives the beating and the slow aftersound.
      resonances.push(
        {frequencyHz, amplitude, decayRate, phase},
        {
          frequencyHz: frequencyHz * (1 + unisonOffset),
          amplitude: amplitude * pickNumber(keyRandom, 0.1, 0.7),
          decayRate: decayRate / 4,
          phase: phase + pickNumber(keyRandom, -1, 1),
        },
      );
    }
    return resonances;
  }

  return ({pitch, velocity, durationSeconds}, sampleRate) => {
    const samples = new Float32Array(Math.round(durationSeconds * sampleRate));
    const maxHz = Math.min(MAX_PARTIAL_HZ, sampleRate / 2);
    listResonances(pitch, velocity)
      .filter(({frequencyHz}) => frequencyHz < maxHz)
      .forEach(resonance => addResonance(samples, sampleRate, resonance));

    const attackLength = timbre.attackSeconds * sampleRate;
    for (let index = 0; index < attackLength; index++) {
      samples[index] = ((samples[index] ?? 0) * index) / attackLength;
    }
    const hammerNoise = applyLowPass(
      createNoiseBurst(random, pickNumber(random, 0.05, 0.3) * sampleRate),
      pickNumber(random, 300, 1500) / sampleRate,
    );
    const level = measureRms(samples.subarray(0, 0.1 * sampleRate));
    mixInto(samples, hammerNoise, 0, timbre.hammerNoiseGain * level);
    return samples;
  };
}
