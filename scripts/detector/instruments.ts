import {SEMITONES_PER_OCTAVE} from '../../domain/music/pitch';
import {pickInteger, pickItem, type RandomSource} from '../../domain/random';
import {applyLowPass} from '../../test/audio/filters';
import type {Instrument} from '../../test/audio/instrument';
import {createNoiseBurst} from '../../test/audio/noise';
import {playSampledPiano} from '../../test/audio/sampledPiano';
import {measureRms, mixInto, pickNumber} from '../../test/audio/signal';
import {createSeededRandom} from '../../test/seededRandom';
import {
  addResonance,
  createSynthesizedPiano,
} from '../../test/audio/synthesizedPiano';
import {loadSoundFont} from './soundFonts';

const MUSESCORE_PATH = '/usr/share/sounds/sf3/MuseScore_General_Full.sf3';
const SMALL_FONT_PATHS = ['TimGM6mb', 'sf_GMbank', 'OPL-3_FM_128M'].map(
  name => `/usr/share/sounds/sf2/${name}.sf2`,
);
/** General MIDI: grand, bright and electric grand pianos, and two electric pianos. */
const KEYBOARD_PROGRAMS = [0, 1, 2, 4, 5];

/** Returns a function that draws an instrument. FluidR3 is left out, because the benchmark corpus uses it. */
export function loadInstruments(): (random: RandomSource) => Instrument {
  const grandPianos = [playSampledPiano, loadSoundFont(MUSESCORE_PATH, 0)];
  const keyboards = SMALL_FONT_PATHS.flatMap(fontPath =>
    KEYBOARD_PROGRAMS.map(program => loadSoundFont(fontPath, program)),
  );
  return random => {
    const draw = random();
    if (draw < 0.3) {
      return createSynthesizedPiano(random);
    }
    return pickItem(random, draw < 0.75 ? grandPianos : keyboards);
  };
}

/**
 * Derives a new instrument: each key takes its sound from another key and is a
 * little out of tune, soft notes may be duller, keys may click, and every
 * strike may excite the same few resonances of the case and of undamped strings.
 */
export function varyInstrument(
  random: RandomSource,
  instrument: Instrument,
): Instrument {
  const keySeed = pickInteger(random, 0, 2 ** 30);
  const meanShift = pickNumber(random, -4, 4);
  const maxKeyDetune = pickNumber(random, 0, 0.08);
  const brightnessHz = pickNumber(random, 1200, 8000);
  const clickGain = random() < 0.3 ? pickNumber(random, 0, 2) : 0;
  const bodyResonances = Array.from(
    {length: pickInteger(random, 0, 8)},
    () => ({
      frequencyHz: 70 * 2 ** pickNumber(random, 0, 3.5),
      amplitude: 0.4 * random() ** 2,
      decayRate: pickNumber(random, 4, 30),
    }),
  );

  return ({pitch, velocity, durationSeconds}, sampleRate) => {
    const keyRandom = createSeededRandom(keySeed + Math.round(pitch));
    const shift = meanShift + pickNumber(keyRandom, -2, 2);
    const detune = maxKeyDetune * pickNumber(keyRandom, -1, 1);
    // A note that is rendered `shift` lower at a lower rate plays back at `pitch`.
    const speed = 2 ** (shift / SEMITONES_PER_OCTAVE);
    const source = instrument(
      {
        pitch: pitch + detune - shift,
        velocity,
        durationSeconds: durationSeconds * speed,
      },
      sampleRate / speed,
    );
    const cutoffHz = (brightnessHz * velocity) / 80;
    const samples = applyLowPass(source, Math.min(0.47, cutoffHz / sampleRate));
    const click = createNoiseBurst(random, 0.02 * sampleRate);
    const level = measureRms(samples.subarray(0, 0.1 * sampleRate));
    mixInto(samples, click, 0, clickGain * level);
    for (const resonance of bodyResonances) {
      addResonance(samples, sampleRate, {
        ...resonance,
        amplitude: level * resonance.amplitude * keyRandom(),
        phase: 0,
      });
    }
    return samples;
  };
}
