"""Turns an aligned recording into the networks' examples, laid out as ../model.ts reads them."""

from dataclasses import dataclass
from typing import TypedDict

import numpy as np
from alignment import Integers
from analysis import Analysis, Floats

FINAL_START = 4
STAGE_COUNT = 9
LEAD_IN_FRAMES = 3
TAIL_FRAMES = 5
LOUDEST_FRAMES = 10
LOUDNESS_EVENING = 0.7
LOG_POWER_FLOOR = -18


class Syllable(TypedDict):
    features: list[int]
    stages: list[int]
    sounds: list[str]
    rhotic: bool


class Label(TypedDict):
    file: str
    syllables: list[Syllable]


@dataclass
class Examples:
    # One row for each syllable.
    contexts: Floats
    durations: Floats
    # One row for each frame.
    syllables: Integers
    moments: Floats
    targets: Floats


def moment_features(positions: Floats, stage: Floats, final: Floats, log_pitch: Floats) -> Floats:
    knots = np.arange(-1, STAGE_COUNT + 1.5, 0.5)
    in_final = (positions > FINAL_START) & (positions < STAGE_COUNT)
    return np.column_stack(
        [
            np.maximum(0, 1 - abs(positions[:, None] - knots)),
            np.log(stage / 4),
            2 * np.log(final / 25),
            3 * (log_pitch - 5.5) * in_final,
        ]
    ).astype(np.float32)


def examples_of(syllables: list[Syllable], analysis: Analysis, frames: Integers) -> Examples:
    owners = [index for index, syllable in enumerate(syllables) for _ in syllable["stages"]]
    stages = [stage for syllable in syllables for stage in syllable["stages"]]
    durations = np.zeros((len(syllables), STAGE_COUNT), np.float32)
    durations[owners, stages] = frames[1:-1]

    lengths = np.r_[LEAD_IN_FRAMES, frames[1:-1], TAIL_FRAMES]
    times = frames[0] - LEAD_IN_FRAMES + np.arange(lengths.sum())
    times = times.clip(0, frames.sum() - 1)
    frame_owners = np.repeat([0, *owners, owners[-1]], lengths)
    progress = np.concatenate([(np.arange(length) + 0.5) / length for length in lengths])
    moments = moment_features(
        np.repeat([-1, *stages, STAGE_COUNT], lengths) + progress,
        np.repeat(lengths, lengths),
        durations[frame_owners, FINAL_START:].sum(1),
        analysis.log_pitch[times],
    )

    loudness = np.sort(np.log(np.exp(analysis.envelopes).sum(1)))[-LOUDEST_FRAMES:].mean()
    envelopes = np.maximum(analysis.envelopes - LOUDNESS_EVENING * loudness, LOG_POWER_FLOOR)
    contexts = np.array([syllable["features"] for syllable in syllables], np.float32)
    targets = np.column_stack([envelopes, analysis.voiced])[times].astype(np.float32)
    return Examples(contexts, durations, frame_owners, moments, targets)
