import networks from './classifierWeights.json';

interface Layer {
  /** Converts the integer weights to real ones. */
  readonly scale: number;
  readonly biases: readonly number[];
  /** One row an output, one column an input. */
  readonly weights: readonly (readonly number[])[];
}

/** Inputs are rounded to integers too, which an engine without a JIT multiplies faster. */
const INPUT_SCALE = 128;
/** Most candidates are plainly no note. The screening network rejects them at a fraction of the cost. */
const SCREENING_THRESHOLD = 0.05;

function computeDotProduct(
  first: readonly number[],
  second: readonly number[],
): number {
  let sum = 0;
  for (let index = first.length - 1; index >= 0; index--) {
    sum += (first[index] ?? 0) * (second[index] ?? 0);
  }
  return sum;
}

function applyLayer(
  {scale, biases, weights}: Layer,
  inputs: readonly number[],
): number[] {
  const integerInputs = inputs.map(
    input => Math.round(INPUT_SCALE * input) | 0,
  );
  return weights.map(
    (row, index) =>
      (biases[index] ?? 0) +
      (computeDotProduct(row, integerInputs) * scale) / INPUT_SCALE,
  );
}

/** A multilayer perceptron with ReLU between its layers and a sigmoid output. */
function applyNetwork(
  layers: readonly Layer[],
  features: readonly number[],
): number {
  let inputs = features;
  let logit = 0;
  for (const layer of layers) {
    const outputs = applyLayer(layer, inputs);
    logit = outputs[0] ?? 0;
    inputs = outputs.map(output => Math.max(0, output));
  }
  return 1 / (1 + Math.exp(-logit));
}

/**
 * Returns the probability that an onset is a strike of the candidate that
 * `features` describe. scripts/detector writes the weights.
 */
export function classifyNote(features: readonly number[]): number {
  const estimate = applyNetwork(networks.screening, features);
  return estimate < SCREENING_THRESHOLD
    ? estimate
    : applyNetwork(networks.full, features);
}
