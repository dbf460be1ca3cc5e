/** Zero crossings of the sinc kernel on each side, at the lower of the two rates. */
const ZERO_CROSSING_COUNT = 6;
/** Number of fractional positions between two input samples that have a kernel. */
const PHASE_COUNT = 128;

function createKernel(
  halfLength: number,
  cutoff: number,
  fraction: number,
): Float32Array {
  return Float32Array.from({length: 2 * halfLength}, (_, index) => {
    const angle = Math.PI * (index - halfLength + 1 - fraction);
    const sinc = angle === 0 ? cutoff : Math.sin(cutoff * angle) / angle;
    return sinc * (0.5 + 0.5 * Math.cos(angle / halfLength));
  });
}

/**
 * Returns a streaming windowed-sinc resampler. Each call takes the next input
 * chunk and returns the output samples that it completes. Output sample n is at
 * time n / outputRateHz, whatever the chunk lengths.
 */
export function createResampler(
  inputRateHz: number,
  outputRateHz: number,
): (chunk: Float32Array) => Float32Array {
  if (!Number.isFinite(inputRateHz) || inputRateHz <= 0) {
    throw new RangeError(
      `inputRateHz is ${inputRateHz}; it must be a positive number`,
    );
  }
  const step = inputRateHz / outputRateHz;
  const cutoff = Math.min(1, 1 / step);
  const halfLength = Math.ceil(ZERO_CROSSING_COUNT / cutoff);
  const kernelLength = 2 * halfLength;
  const kernels: Float32Array[] = [];
  let pending = new Float32Array(halfLength - 1);
  let discardedCount = 0;
  let outputCount = 0;

  return chunk => {
    const input = new Float32Array(pending.length + chunk.length);
    input.set(pending);
    input.set(chunk, pending.length);
    const output = new Float32Array(Math.ceil(input.length / step) + 1);
    let length = 0;
    let position = outputCount * step - discardedCount;

    while (Math.floor(position) + kernelLength <= input.length) {
      const start = Math.floor(position);
      const phase = Math.floor((position - start) * PHASE_COUNT);
      const kernel =
        kernels[phase] ?? createKernel(halfLength, cutoff, phase / PHASE_COUNT);
      kernels[phase] = kernel;
      let sum = 0;
      for (let tap = 0; tap < kernelLength; tap++) {
        sum += (kernel[tap] ?? 0) * (input[start + tap] ?? 0);
      }
      // One NaN from the device would otherwise stay in every running average.
      output[length++] = Number.isFinite(sum) ? sum : 0;
      position = ++outputCount * step - discardedCount;
    }

    pending = input.subarray(Math.floor(position));
    discardedCount += Math.floor(position);
    return output.subarray(0, length);
  };
}
