"""Fits the duration and spectrum networks."""

from collections.abc import Callable
from itertools import pairwise

import numpy as np
import torch
from analysis import BANDS
from examples import Examples
from torch import Tensor, nn
from torch.nn.functional import huber_loss, relu

Layers = list[nn.Linear]

DURATION_WIDTHS = [96]
SPECTRUM_WIDTHS = [384, 256, 192]
LEARNING_RATE = 2e-3
DURATION_SCALE = 5
SPECTRUM_SCALES = torch.tensor([3.0] * BANDS + [0.4])


def make_layers(widths: list[int]) -> Layers:
    layers = [nn.Linear(inputs, outputs) for inputs, outputs in pairwise(widths)]
    for layer in layers[:-1]:
        nn.init.kaiming_normal_(layer.weight)
    return layers


def run(layers: Layers, values: Tensor) -> Tensor:
    for layer in layers[:-1]:
        values = relu(layer(values))
    return layers[-1].forward(values)


def descend(layers: Layers, batches: list[Tensor], loss_of: Callable[[Tensor], Tensor]) -> None:
    optimiser = torch.optim.AdamW(nn.ModuleList(layers).parameters(), fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimiser, LEARNING_RATE, len(batches), pct_start=0.03
    )
    losses = []
    for step, batch in enumerate(batches, 1):
        loss = loss_of(batch)
        optimiser.zero_grad()
        torch.autograd.backward(loss)
        optimiser.step()
        schedule.step()
        losses.append(loss.item())
        if step % 1000 == 0:
            print(f"step {step} of {len(batches)}: loss {np.mean(losses[-1000:]):.4f}", flush=True)


def shuffled_batches(count: int, size: int, epochs: int) -> list[Tensor]:
    return [batch for _ in range(epochs) for batch in torch.randperm(count).chunk(count // size)]


def in_natural_units(layers: Layers, scale: Tensor, mean: Tensor) -> Layers:
    """Folds the targets' scaling into the last layer."""
    last = layers[-1]
    last.weight.data *= scale.reshape(-1, 1)
    last.bias.data = last.bias.data * scale + mean
    return layers


def fit_durations(words: list[Examples]) -> Layers:
    contexts = torch.from_numpy(np.concatenate([word.contexts for word in words]))
    frames = torch.from_numpy(np.concatenate([word.durations for word in words]))
    mean = frames[frames > 0].mean()
    targets = (frames - mean) / DURATION_SCALE
    layers = make_layers([contexts.shape[1], *DURATION_WIDTHS, targets.shape[1]])

    def loss_of(batch: Tensor) -> Tensor:
        present = frames[batch] > 0
        return huber_loss(run(layers, contexts[batch])[present], targets[batch][present])

    descend(layers, shuffled_batches(len(targets), size=64, epochs=12), loss_of)
    return in_natural_units(layers, torch.tensor(DURATION_SCALE), mean)


def fit_spectra(words: list[Examples]) -> Layers:
    starts = np.cumsum([0, *(len(word.contexts) for word in words)])
    owners = torch.from_numpy(
        np.concatenate([starts[index] + word.syllables for index, word in enumerate(words)])
    )
    contexts = torch.from_numpy(np.concatenate([word.contexts for word in words]))
    moments = torch.from_numpy(np.concatenate([word.moments for word in words]))
    targets = torch.from_numpy(np.concatenate([word.targets for word in words]))
    mean = targets.mean(0)
    targets = (targets - mean) / SPECTRUM_SCALES
    layers = make_layers([contexts.shape[1] + moments.shape[1], *SPECTRUM_WIDTHS, targets.shape[1]])

    def loss_of(batch: Tensor) -> Tensor:
        inputs = torch.cat([contexts[owners[batch]], moments[batch]], 1)
        return huber_loss(run(layers, inputs), targets[batch])

    descend(layers, shuffled_batches(len(targets), size=512, epochs=14), loss_of)
    return in_natural_units(layers, SPECTRUM_SCALES, mean)
