/** Puts a performance, voices and noises in a random room, in front of a random microphone. */
import {pickInteger, pickItem, type RandomSource} from '../../domain/random';
import {
  applyBandGain,
  applyHighPass,
  applyLowPass,
} from '../../test/audio/filters';
import {
  createNoiseBurst,
  createPinkNoise,
  createWhiteNoise,
} from '../../test/audio/noise';
import {addReverberation} from '../../test/audio/room';
import {
  convertDbToGain,
  mixInto,
  pickNumber,
  resampleRecording,
  scaleToRms,
  type Recording,
} from '../../test/audio/signal';
import {addResonance} from '../../test/audio/synthesizedPiano';

const MAX_SOUND_SECONDS = 5;
const SCENE_RMS = 0.03;

export interface Scene {
  readonly random: RandomSource;
  readonly sampleRate: number;
  readonly length: number;
  readonly voices: readonly (readonly Recording[])[];
  readonly effects: readonly Recording[];
}

function pickGain(random: RandomSource, minDb: number, maxDb: number): number {
  return convertDbToGain(pickNumber(random, minDb, maxDb));
}

function renderSequence(
  {random, sampleRate, length}: Scene,
  renderSound: () => Float32Array,
): Float32Array {
  const output = new Float32Array(length);
  let start = random() * sampleRate;
  while (start < length) {
    const sound = scaleToRms(renderSound(), pickGain(random, -8, 0));
    mixInto(output, sound, start);
    start += sound.length + pickNumber(random, 0.02, 0.4) * sampleRate;
  }
  return output;
}

/** A higher speed turns an adult's voice into a child's. */
function renderRecordings(
  scene: Scene,
  recordings: readonly Recording[],
): Float32Array {
  const {random, sampleRate} = scene;
  const speed =
    random() < 0.5
      ? pickNumber(random, 0.8, 1.15)
      : pickNumber(random, 1.15, 2);
  return renderSequence(scene, () => {
    const recording = pickItem(random, recordings);
    const samples = recording.samples.subarray(
      0,
      MAX_SOUND_SECONDS * recording.sampleRate,
    );
    return resampleRecording({...recording, samples}, sampleRate, speed);
  });
}

/** A clap, a knock or a tick: a burst of noise and some quickly damped resonances. */
function renderImpact({random, sampleRate}: Scene): Float32Array {
  const samples = new Float32Array(Math.round(0.35 * sampleRate));
  const burst = createNoiseBurst(
    random,
    pickNumber(random, 0.01, 0.2) * sampleRate,
  );
  const cutoffHz = pickNumber(random, 200, 4000);
  mixInto(
    samples,
    applyLowPass(burst, cutoffHz / sampleRate),
    0,
    pickGain(random, -10, 15),
  );
  const lowestHz = 70 * 2 ** pickNumber(random, 0, 4);
  for (let count = pickInteger(random, 0, 6); count > 0; count--) {
    addResonance(samples, sampleRate, {
      frequencyHz: lowestHz * pickNumber(random, 1, 4),
      amplitude: random(),
      decayRate: pickNumber(random, 18, 120),
      phase: 0,
    });
  }
  return samples;
}

function renderDistractor(scene: Scene): Float32Array {
  const {random, voices, effects} = scene;
  const draw = random();
  if (draw < 0.15) {
    return renderSequence(scene, () => renderImpact(scene));
  }
  return renderRecordings(
    scene,
    draw < 0.32 ? effects : pickItem(random, voices),
  );
}

function renderBackgroundNoise({
  random,
  sampleRate,
  length,
}: Scene): Float32Array {
  const noise = pickItem(random, [
    createPinkNoise,
    createPinkNoise,
    createWhiteNoise,
  ])(random, length);
  if (random() < 0.3) {
    const humHz = pickItem(random, [50, 60, 100, 120]);
    for (let number = 1; number <= 5; number++) {
      const amplitude = (0.3 * random()) / number;
      addResonance(noise, sampleRate, {
        frequencyHz: number * humHz,
        amplitude,
        decayRate: 0,
        phase: number,
      });
    }
  }
  return noise;
}

function applyRoom(
  {random, sampleRate}: Scene,
  samples: Float32Array,
): Float32Array {
  return addReverberation(
    random,
    {samples, sampleRate},
    {
      rt60Seconds: pickNumber(random, 0.2, 1),
      directToReverberantDb: random() < 0.12 ? 40 : pickNumber(random, -5, 11),
    },
  );
}

function applyMicrophone(
  {random, sampleRate}: Scene,
  samples: Float32Array,
): Float32Array {
  let output = applyHighPass(samples, pickNumber(random, 40, 280) / sampleRate);
  for (let count = 0; count < 2; count++) {
    const frequencyHz = 150 * 2 ** pickNumber(random, 0, 4.7);
    output = applyBandGain(
      output,
      frequencyHz / sampleRate,
      pickGain(random, -7, 7),
    );
  }
  return output;
}

/** A cheap keyboard's loudspeaker has no bass, and distorts. */
function applyLoudspeaker(
  {random, sampleRate}: Scene,
  samples: Float32Array,
): Float32Array {
  const filtered = applyHighPass(
    samples,
    pickNumber(random, 100, 320) / sampleRate,
  );
  return scaleToRms(filtered, pickNumber(random, 0.03, 0.35)).map(Math.tanh);
}

/** Without `piano`, the scene holds only a distractor and noise. */
export function renderScene(scene: Scene, piano?: Float32Array): Float32Array {
  const {random, length} = scene;
  const mix = new Float32Array(length);
  const addSource = (samples: Float32Array, gain: number) =>
    mixInto(mix, scaleToRms(samples, SCENE_RMS), 0, gain);

  if (piano) {
    const source = random() < 0.25 ? applyLoudspeaker(scene, piano) : piano;
    addSource(applyRoom(scene, source), 1);
  }
  if (!piano || random() < 0.45) {
    const isLoud = !piano || random() < 0.3;
    const gain = isLoud ? pickGain(random, -8, 9) : pickGain(random, -30, -10);
    addSource(applyRoom(scene, renderDistractor(scene)), gain);
  }
  const noiseGain =
    random() < 0.08 ? pickGain(random, -90, -50) : pickGain(random, -40, -10);
  addSource(renderBackgroundNoise(scene), noiseGain);
  return applyMicrophone(scene, mix);
}
