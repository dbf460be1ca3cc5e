import type {Spectrum} from './spectrum';

/** Per frame. The envelope outlasts the dips of beating strings and reverberation. */
const ENVELOPE_DECAY = 0.9;
const NOISE_RISE = 1.01;
const NOISE_FALL = 0.97;
/** Frames in which the noise estimate is a plain average of the input. */
const WARM_UP_FRAME_COUNT = 8;
const NOISE_MARGIN = 2;
/** Changes this far below the strongest bin do not count. */
const DYNAMIC_RANGE = 0.003;
const FLUX_AVERAGE_WEIGHT = 0.1;
const MIN_FLUX = 2.5;
const MIN_FLUX_TO_AVERAGE = 1.5;

/**
 * Returns a function that takes each frame in turn, and returns the strength of
 * an onset whose spectral flux peaked in the previous frame, or else 0.
 *
 * It is sensitive on purpose: the classifier rejects a false onset, but nothing
 * recovers a missed one.
 */
export function createOnsetDetector(
  binCount: number,
): (frame: Spectrum) => number {
  const envelope = new Float32Array(binCount);
  const noise = new Float32Array(binCount);
  let previousMagnitudes: Float32Array = new Float32Array(binCount);
  let envelopePeak = 0;
  let frameCount = 0;
  let previousFlux = 0;
  let wasFluxRising = false;
  let averageFlux = 0;

  /** Sums each bin's logarithmic rise above its envelope of two frames ago. */
  function measureFlux({magnitudes, maxMagnitude}: Spectrum): number {
    const isWarmingUp = frameCount <= WARM_UP_FRAME_COUNT;
    const minFloor = DYNAMIC_RANGE * envelopePeak;
    let flux = 0;
    envelopePeak = Math.max(envelopePeak * ENVELOPE_DECAY, maxMagnitude);
    for (let bin = 0; bin < binCount; bin++) {
      const magnitude = magnitudes[bin] ?? 0;
      const reference = envelope[bin] ?? 0;
      const noiseLevel = noise[bin] ?? 0;
      if (isWarmingUp) {
        noise[bin] = noiseLevel + (magnitude - noiseLevel) / frameCount;
      } else {
        noise[bin] =
          noiseLevel * (magnitude > noiseLevel ? NOISE_RISE : NOISE_FALL);
      }
      if (magnitude > reference && !isWarmingUp) {
        const floor = minFloor + NOISE_MARGIN * noiseLevel;
        const rise = Math.log((magnitude + floor) / (reference + floor));
        flux += rise * Math.min(1, rise);
      }
      envelope[bin] = Math.max(
        reference * ENVELOPE_DECAY,
        previousMagnitudes[bin] ?? 0,
      );
    }
    previousMagnitudes = magnitudes;
    return flux;
  }

  return frame => {
    frameCount += 1;
    const flux = measureFlux(frame);
    const isOnset =
      wasFluxRising &&
      flux <= previousFlux &&
      previousFlux > Math.max(MIN_FLUX, MIN_FLUX_TO_AVERAGE * averageFlux);
    const strength = isOnset ? previousFlux : 0;
    averageFlux += FLUX_AVERAGE_WEIGHT * (previousFlux - averageFlux);
    wasFluxRising = flux > previousFlux;
    previousFlux = flux;
    return strength;
  };
}
