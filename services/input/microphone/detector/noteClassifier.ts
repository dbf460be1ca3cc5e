import layers from './classifierWeights.json';

interface Layer {
  /** Converts the integer weights to real ones. */
  readonly scale: number;
  readonly biases: readonly number[];
  /** One row an input, one column an output. */
  readonly weights: readonly (readonly number[])[];
}

/** Inputs are rounded to integers too: an engine without a JIT multiplies those much faster. */
const INPUT_SCALE = 128;

function applyLayer(
  {scale, biases, weights}: Layer,
  inputs: readonly number[],
): number[] {
  const outputCount = biases.length;
  const sums = new Int32Array(outputCount);
  weights.forEach((row, inputIndex) => {
    const input = Math.round(INPUT_SCALE * (inputs[inputIndex] ?? 0));
    if (input === 0) {
      return;
    }
    for (let index = 0; index < outputCount; index++) {
      sums[index] = (sums[index] ?? 0) + input * (row[index] ?? 0);
    }
  });
  return biases.map(
    (bias, index) => bias + ((sums[index] ?? 0) * scale) / INPUT_SCALE,
  );
}

/**
 * Returns the probability that the onset is a strike of the candidate that
 * `features` describe. The model is a small perceptron that scripts/detector trains.
 */
export function classifyNote(features: readonly number[]): number {
  let inputs = features;
  let logit = 0;
  for (const layer of layers) {
    const outputs = applyLayer(layer, inputs);
    logit = outputs[0] ?? 0;
    inputs = outputs.map(output => Math.max(0, output));
  }
  return 1 / (1 + Math.exp(-logit));
}
