"""Fits the voice to labelled word recordings and writes ../weights."""

import argparse
import json
from pathlib import Path

import numpy as np
import torch
from alignment import align
from analysis import Analysis, analyse_files
from examples import Examples, Label, examples_of
from training import Layers, fit_durations, fit_spectra

WEIGHTS = Path(__file__).parent.parent / "weights"
WORST_ALIGNED_PERCENT = 2
LONGEST_STAGE_FRAMES = 45
RHOTIC_REPEATS = 8


def gather_examples(labels: list[Label], analyses: list[Analysis]) -> list[Examples]:
    """Drops the words that fit their labels worst, and repeats the few that have er or erhua."""
    transcripts = [
        [sound for syllable in label["syllables"] for sound in syllable["sounds"]]
        for label in labels
    ]
    alignments = align(analyses, transcripts)
    lowest_score = np.percentile([each.score for each in alignments], WORST_ALIGNED_PERCENT)
    words = []
    for label, analysis, alignment in zip(labels, analyses, alignments, strict=True):
        if alignment.score < lowest_score or alignment.frames[1:-1].max() > LONGEST_STAGE_FRAMES:
            continue
        syllables = label["syllables"]
        repeats = RHOTIC_REPEATS if any(syllable["rhotic"] for syllable in syllables) else 1
        words += [examples_of(syllables, analysis, alignment.frames)] * repeats
    return words


def write_network(name: str, layers: Layers) -> None:
    """Float32 values. For each layer: its input and output counts, weights by input, and biases."""
    parts = [
        np.r_[layer.weight.T.shape, layer.weight.data.T.flatten().numpy(), layer.bias.data.numpy()]
        for layer in layers
    ]
    np.concatenate(parts).astype("<f4").tofile(WEIGHTS / f"{name}.bin")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("labels", type=argparse.FileType(), help="the output of labels.ts")
    parser.add_argument("recordings", type=Path, help="the folder that the labels' paths start in")
    arguments = parser.parse_args()
    labels: list[Label] = json.load(arguments.labels)
    paths = [arguments.recordings / label["file"] for label in labels]
    if missing := [path for path in paths if not path.is_file()]:
        parser.error(f"{missing[0]} is not there")
    words = gather_examples(labels, analyse_files(paths))
    torch.manual_seed(0)
    torch.set_flush_denormal(True)
    write_network("durations", fit_durations(words))
    write_network("spectra", fit_spectra(words))


if __name__ == "__main__":
    main()
