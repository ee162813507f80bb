"""Finds how many frames each stage of each recording lasts, by Viterbi training."""

from dataclasses import dataclass

import numpy as np
from analysis import Analysis, Floats
from numpy.typing import NDArray
from scipy.fft import dct

Integers = NDArray[np.int_]

PASSES = 8
CEPSTRA = 14
SPECTRAL_RANGE = 17
SPEECH_RANGE = 8
VARIANCE_PRIOR_FRAMES = 20
VARIANCE_FLOOR = 0.04
SILENCE = "silence"


@dataclass
class Alignment:
    frames: Integers
    """Frames of the leading silence, of each stage, and of the trailing silence."""
    score: float


def observations(analysis: Analysis) -> Floats:
    relative = np.maximum(analysis.envelopes - analysis.envelopes.max(), -SPECTRAL_RANGE)
    cepstra = dct(relative, norm="ortho")[:, :CEPSTRA]
    return np.asarray(np.c_[cepstra, 2 * np.gradient(cepstra, axis=0), analysis.voiced], "f")


def even_alignment(analysis: Analysis, stage_count: int) -> Alignment:
    loudness = np.log(np.exp(analysis.envelopes[:, 3:]).sum(1))
    speech = np.flatnonzero(loudness > loudness.max() - SPEECH_RANGE).clip(1, len(loudness) - 1)
    edges = np.linspace(speech[0], speech[-1], stage_count + 1).astype(int)
    return Alignment(np.diff(np.r_[0, edges, len(loudness)]), 0)


def fit_gaussians(rows: Floats, sounds: Integers, sound_count: int) -> Floats:
    """For each sound, the weights that give its log-likelihood from (x², x, 1)."""

    def totals(values: Floats) -> Floats:
        return np.stack([np.bincount(sounds, column, sound_count) for column in values.T], 1)

    counts = np.bincount(sounds, minlength=sound_count)[:, None]
    means = totals(rows) / counts.clip(1)
    errors = (rows - means[sounds]) ** 2
    prior = VARIANCE_PRIOR_FRAMES * errors.mean(0)
    variances = (totals(errors) + prior) / (counts + VARIANCE_PRIOR_FRAMES) + VARIANCE_FLOOR
    constants = -0.5 * (means**2 / variances + np.log(variances)).sum(1)
    return np.asarray(np.c_[-0.5 / variances, means / variances, constants])


def best_path(rows: Floats, gaussians: Floats) -> Alignment:
    """Visits every stage in order for at least a frame. Running maxima take a stage at a time."""
    running = np.cumsum(gaussians @ np.c_[rows**2, rows, np.ones(len(rows))].T, axis=1)
    best = running[0]
    entries = []
    for totals in running[1:]:
        entries.append(np.r_[-np.inf, (best - totals)[:-1]])
        best = np.maximum.accumulate(entries[-1]) + totals
    edges = [len(rows)]
    for entry in reversed(entries):
        edges.append(int(entry[: edges[-1]].argmax()))
    return Alignment(np.diff([0, *reversed(edges)]), best[-1] / len(rows))


def align(analyses: list[Analysis], transcripts: list[list[str]]) -> list[Alignment]:
    numbers: dict[str, int] = {}
    chains = [
        np.array([numbers.setdefault(name, len(numbers)) for name in [SILENCE, *names, SILENCE]])
        for names in transcripts
    ]
    observed = list(map(observations, analyses))
    all_rows = np.concatenate(observed)
    alignments = list(map(even_alignment, analyses, map(len, transcripts)))
    for _ in range(PASSES):
        sounds = map(np.repeat, chains, (alignment.frames for alignment in alignments))
        gaussians = fit_gaussians(all_rows, np.concatenate(list(sounds)), len(numbers))
        alignments = list(map(best_path, observed, (gaussians[chain] for chain in chains)))
    return alignments
