type Coefficients = readonly [number, number, number];

/** Returns the coefficients of the poles, and the terms that the zeros need. From the Audio EQ Cookbook's formulae. */
function getFilterTerms(relativeFrequency: number, quality: number) {
  const angle = 2 * Math.PI * relativeFrequency;
  const alpha = Math.sin(angle) / (2 * quality);
  const cosine = Math.cos(angle);
  const poles: Coefficients = [1 + alpha, -2 * cosine, 1 - alpha];
  return {alpha, cosine, poles};
}

function applyBiquad(
  samples: Float32Array,
  [b0, b1, b2]: Coefficients,
  [a0, a1, a2]: Coefficients,
): Float32Array {
  const filtered = new Float32Array(samples.length);
  let firstState = 0;
  let secondState = 0;
  for (let index = 0; index < samples.length; index++) {
    const input = samples[index] ?? 0;
    const output = (b0 * input + firstState) / a0;
    firstState = b1 * input - a1 * output + secondState;
    secondState = b2 * input - a2 * output;
    filtered[index] = output;
  }
  return filtered;
}

/** In all filters, `relativeFrequency` is a frequency divided by the sample rate. */
export function applyHighPass(
  samples: Float32Array,
  relativeFrequency: number,
): Float32Array {
  const {cosine, poles} = getFilterTerms(relativeFrequency, Math.SQRT1_2);
  const gain = (1 + cosine) / 2;
  return applyBiquad(samples, [gain, -2 * gain, gain], poles);
}

export function applyLowPass(
  samples: Float32Array,
  relativeFrequency: number,
): Float32Array {
  const {cosine, poles} = getFilterTerms(relativeFrequency, Math.SQRT1_2);
  const gain = (1 - cosine) / 2;
  return applyBiquad(samples, [gain, 2 * gain, gain], poles);
}

/** Multiplies the band around `relativeFrequency` by `gain`. */
export function applyBandGain(
  samples: Float32Array,
  relativeFrequency: number,
  gain: number,
  quality = 1,
): Float32Array {
  const {alpha, cosine, poles} = getFilterTerms(
    relativeFrequency,
    quality * Math.sqrt(gain),
  );
  return applyBiquad(
    samples,
    [1 + alpha * gain, -2 * cosine, 1 - alpha * gain],
    poles,
  );
}
