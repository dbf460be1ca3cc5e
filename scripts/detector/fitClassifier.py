"""Fits the note classifier to the examples of writeExamples.ts and writes its weights.

Usage: python3 fitClassifier.py FEATURE_COUNT WEIGHTS_PATH EXAMPLES_PATH...

The network is a multilayer perceptron with ReLU, trained on cross-entropy with AdamW.
It is in Python because NumPy's matrix products are many times faster than JavaScript's.
"""

import json
import sys

import numpy as np

HIDDEN_SIZES = [64, 32]
EPOCH_COUNT = 20
BATCH_SIZE = 512
LEARNING_RATE = 3e-3
WEIGHT_DECAY = 0.05
VALIDATION_ROW_COUNT = 40_000
# Must equal FEATURE_SCALE in writeExamples.ts.
FEATURE_SCALE = 32
MAX_QUANTIZED_WEIGHT = 1023


def create_layers(random, feature_count):
    sizes = [feature_count, *HIDDEN_SIZES, 1]
    return [
        (
            random.normal(0, inputs**-0.5, (inputs, outputs)).astype(np.float32),
            np.zeros(outputs, np.float32),
        )
        for inputs, outputs in zip(sizes, sizes[1:])
    ]


def compute_activations(layers, features):
    """Returns the input of every layer, and then the logits."""
    activations = [features]
    for index, (weights, biases) in enumerate(layers):
        sums = activations[-1] @ weights + biases
        activations.append(sums if index == len(layers) - 1 else np.maximum(sums, 0))
    return activations


def compute_gradients(layers, features, labels):
    *inputs, logits = compute_activations(layers, features)
    error = (0.5 + 0.5 * np.tanh(logits / 2) - labels) / len(labels)
    gradients = []
    for index in reversed(range(len(layers))):
        gradients = [inputs[index].T @ error, error.sum(0), *gradients]
        if index > 0:
            error = (error @ layers[index][0].T) * (inputs[index] > 0)
    return gradients


def compute_loss(layers, features, labels):
    logits = compute_activations(layers, features)[-1]
    return np.mean(np.logaddexp(0, logits) - labels * logits)


def fit_layers(rows, means, deviations):
    def split_rows(batch):
        return (batch[:, 1:] - means) / deviations, batch[:, :1].astype(np.float32)

    random = np.random.default_rng(0)
    layers = create_layers(random, len(means))
    parameters = [parameter for layer in layers for parameter in layer]
    moments = [(np.zeros_like(p), np.zeros_like(p)) for p in parameters]
    validation = split_rows(rows[:VALIDATION_ROW_COUNT])
    training_rows = rows[VALIDATION_ROW_COUNT:]
    batch_count = len(training_rows) // BATCH_SIZE

    for epoch in range(EPOCH_COUNT):
        order = random.permutation(len(training_rows))
        for batch_index, batch in enumerate(np.array_split(order, batch_count)):
            progress = (epoch + batch_index / batch_count) / EPOCH_COUNT
            rate = LEARNING_RATE * min(50 * progress, 1 - progress)
            gradients = compute_gradients(layers, *split_rows(training_rows[batch]))
            for parameter, gradient, (mean, variance) in zip(parameters, gradients, moments):
                mean += 0.1 * (gradient - mean)
                # The constant keeps the variance of an inactive unit out of the slow subnormal range.
                variance += 0.01 * (gradient**2 + 1e-16 - variance)
                parameter -= rate * (mean / np.sqrt(variance) + WEIGHT_DECAY * parameter)
        print(f"epoch {epoch + 1}: validation loss {compute_loss(layers, *validation):.4f}", flush=True)
    return layers


def quantize_layer(weights, biases):
    scale = float(np.abs(weights).max()) / MAX_QUANTIZED_WEIGHT
    return {
        "scale": scale,
        "biases": [round(float(bias), 4) for bias in biases],
        "weights": np.round(weights / scale).astype(int).tolist(),
    }


def main(feature_count, weights_path, *examples_paths):
    rows = np.concatenate([np.fromfile(path, np.int8) for path in examples_paths])
    rows = rows.reshape(-1, 1 + int(feature_count))
    sample = rows[::20, 1:]
    means = sample.mean(0).astype(np.float32)
    deviations = np.maximum(sample.std(0), FEATURE_SCALE / 4).astype(np.float32)
    (weights, biases), *other_layers = fit_layers(rows, means, deviations)

    # Fold the standardisation into the first layer, so that the app passes raw features.
    first_layer = (
        FEATURE_SCALE * weights / deviations[:, None],
        biases - (means / deviations) @ weights,
    )
    with open(weights_path, "w") as weights_file:
        json.dump([quantize_layer(*layer) for layer in [first_layer, *other_layers]], weights_file)


if __name__ == "__main__":
    main(*sys.argv[1:])
