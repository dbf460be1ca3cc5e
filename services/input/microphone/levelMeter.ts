const WINDOW_SECONDS = 0.1;
/** Unprocessed phone input is quiet: a room is near the lower bound, a loud piano near the upper. */
const MIN_LEVEL_DBFS = -75;
const MAX_LEVEL_DBFS = -25;
/** Every 4th sample gives the same reading at a quarter of the cost. */
const SAMPLE_STRIDE = 4;

/** Returns a function that takes samples and calls `onLevel` with 0 to 1 after each window. */
export function createLevelMeter(
  sampleRate: number,
  onLevel: (level: number) => void,
): (samples: Float32Array) => void {
  const windowSampleCount = (sampleRate * WINDOW_SECONDS) / SAMPLE_STRIDE;
  let sumOfSquares = 0;
  let sampleCount = 0;
  return samples => {
    for (let index = 0; index < samples.length; index += SAMPLE_STRIDE) {
      const sample = samples[index] ?? 0;
      sumOfSquares += sample * sample;
      sampleCount += 1;
      if (sampleCount >= windowSampleCount) {
        const dbfs = 10 * Math.log10(sumOfSquares / sampleCount);
        const level =
          (dbfs - MIN_LEVEL_DBFS) / (MAX_LEVEL_DBFS - MIN_LEVEL_DBFS);
        sumOfSquares = 0;
        sampleCount = 0;
        onLevel(Math.min(1, Math.max(0, level)));
      }
    }
  };
}
