"""Reads the training split of a speech folder."""

import csv
from collections import defaultdict
from dataclasses import dataclass, field
from functools import lru_cache
from pathlib import Path

import numpy as np
import soundfile
import soxr
import torch
from features import BLOCK_FRAMES, HOP, SAMPLE_RATE, mean_log_pitch, measure
from numpy.typing import NDArray
from sounds import Sound, parse

Floats = NDArray[np.float32]
Indexes = NDArray[np.int64]
NO_SYLLABLE = -1


@dataclass
class Clip:
    samples: Floats
    pinyin: list[str]
    # The rest have one value a 10 ms frame. Alignment fills the last two.
    log_pitch: Floats
    periodicity: Floats
    is_speech: Floats
    state: Indexes = field(init=False)
    syllable: Indexes = field(init=False)

    @property
    def sounds(self) -> list[Sound]:
        return [parse(syllable) for syllable in self.pinyin]


@dataclass
class Voice:
    """One speaker's clips of one kind: syllable, word or sentence."""

    speaker: str
    kind: str
    clips: list[Clip]
    log_pitch: float


@lru_cache(maxsize=1)
def read_audio(path: Path) -> Floats:
    channels, rate = soundfile.read(path, dtype="float32", always_2d=True)
    samples: Floats = soxr.resample(channels.mean(1), rate, SAMPLE_RATE)
    return samples


def read_samples(row: dict[str, str], folder: Path) -> Floats:
    samples = read_audio(folder / row["file"])
    if row["start"]:
        first = round(float(row["start"]) * SAMPLE_RATE)
        samples = samples[first : first + round(float(row["duration"]) * SAMPLE_RATE)]
    return np.pad(samples / np.abs(samples).max(), (0, -len(samples) % (HOP * BLOCK_FRAMES)))


def read_voices(manifest: Path, folder: Path) -> list[Voice]:
    """The voices of a manifest's training split, whose audio lies under `folder`."""
    clips: dict[tuple[str, str], list[Clip]] = defaultdict(list)
    pitches: dict[tuple[str, str], list[float]] = defaultdict(list)
    with manifest.open(encoding="utf-8") as lines:
        for row in csv.DictReader(lines, delimiter="\t", quoting=csv.QUOTE_NONE):
            if row["split"] != "train":
                continue
            samples = read_samples(row, folder)
            measures = measure(torch.from_numpy(samples))
            key = row["speaker"], row["kind"]
            tracks = (track.numpy() for track in measures[1:])
            clips[key].append(Clip(samples, row["pinyin"].split(), *tracks))
            pitches[key].append(float(mean_log_pitch(measures)))
    return [Voice(*key, clips[key], float(np.mean(pitches[key]))) for key in clips]
