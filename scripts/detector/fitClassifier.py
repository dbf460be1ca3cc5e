"""Fits the note classifier to its examples and writes its weights. trainClassifier.ts runs it.

Usage: python3 fitClassifier.py ROW_LENGTH EXAMPLES_PATH WEIGHTS_PATH

Each network is a multilayer perceptron with ReLU, trained on cross-entropy with AdamW.
It is in Python because NumPy's matrix products are many times faster than JavaScript's.
"""

import json
import sys

import numpy as np

HIDDEN_SIZES_BY_NETWORK = {"screening": [8], "full": [64, 32]}
EPOCH_COUNT = 20
BATCH_SIZE = 512
LEARNING_RATE = 3e-3
WEIGHT_DECAY = 0.05
VALIDATION_ROW_COUNT = 40_000
# Must equal FEATURE_SCALE in examples.ts.
FEATURE_SCALE = 32
MAX_QUANTIZED_WEIGHT = 1023


def create_layers(random, sizes):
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


def fit_layers(rows, means, deviations, hidden_sizes):
    def split_rows(batch):
        return (batch[:, 1:] - means) / deviations, batch[:, :1].astype(np.float32)

    random = np.random.default_rng(0)
    layers = create_layers(random, [len(means), *hidden_sizes, 1])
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
        "weights": np.round(weights.T / scale).astype(int).tolist(),
    }


def fit_network(rows, hidden_sizes):
    sample = rows[::20, 1:]
    means = sample.mean(0).astype(np.float32)
    deviations = np.maximum(sample.std(0), FEATURE_SCALE / 4).astype(np.float32)
    (weights, biases), *other_layers = fit_layers(rows, means, deviations, hidden_sizes)

    # Fold the standardisation into the first layer, so that the app passes raw features.
    first_layer = (
        FEATURE_SCALE * weights / deviations[:, None],
        biases - (means / deviations) @ weights,
    )
    return [quantize_layer(*layer) for layer in [first_layer, *other_layers]]


def main(row_length, examples_path, weights_path):
    rows = np.fromfile(examples_path, np.int8).reshape(-1, int(row_length))
    networks = {name: fit_network(rows, sizes) for name, sizes in HIDDEN_SIZES_BY_NETWORK.items()}
    with open(weights_path, "w") as weights_file:
        json.dump(networks, weights_file)


if __name__ == "__main__":
    main(*sys.argv[1:])
