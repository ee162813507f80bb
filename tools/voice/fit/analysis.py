"""Measures pitch and a spectral envelope every 10 ms, in the layout of ../format.ts."""

import subprocess
import tempfile
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import soundfile
from numpy.typing import NDArray
from scipy import fft

Floats = NDArray[np.floating]

SAMPLE_RATE = 22_050
FRAME_SECONDS = 0.01
BANDS = 80
FFT_SIZE = 1024
BINS = np.arange(FFT_SIZE // 2 + 1)
UNVOICED_HERTZ = 230.0
WINDOW_PERIODS = 3
MARGIN_BINS = 32


@dataclass
class Analysis:
    envelopes: Floats
    log_pitch: Floats
    voiced: NDArray[np.bool_]


def band_weights() -> Floats:
    centres = 1000 * np.expm1(np.linspace(0, np.log1p(SAMPLE_RATE / 2000), BANDS))
    hertz = BINS * SAMPLE_RATE / FFT_SIZE
    triangles = np.array([np.interp(hertz, centres, peak) for peak in np.eye(BANDS)])
    return np.asarray(triangles.T / triangles.sum(1), np.float32)


BAND_WEIGHTS = band_weights()


def power_spectra(samples: Floats, times: Floats, hertz: Floats) -> Floats:
    """Windows span three pitch periods, so that power does not ripple with the pulses."""
    offsets = np.arange(FFT_SIZE) - FFT_SIZE // 2
    centres = np.round(times * SAMPLE_RATE).astype(int) + FFT_SIZE
    reach = (2 * offsets * hertz[:, None] / SAMPLE_RATE / WINDOW_PERIODS).astype(np.float32)
    windows = 1 + np.cos(np.pi * reach.clip(-1, 1))
    windows /= np.linalg.norm(windows, axis=1, keepdims=True)
    frames = np.pad(samples, FFT_SIZE)[centres[:, None] + offsets] * windows
    frames -= windows * frames.sum(1, keepdims=True) / windows.sum(1, keepdims=True)
    return np.asarray(np.abs(fft.rfft(frames)) ** 2, np.float64)


def without_harmonics(power: Floats, hertz: float, voiced: bool) -> Floats:
    """Averages over one harmonic spacing, after filling the gap below the fundamental."""
    spacing = hertz * FFT_SIZE / SAMPLE_RATE
    if voiced:
        power = power + np.interp(spacing - BINS, BINS, power, left=0)
    running = np.cumsum(np.r_[power[MARGIN_BINS:0:-1], power, power[-2 : -MARGIN_BINS - 2 : -1]])
    edges = np.arange(len(running)) - MARGIN_BINS + 0.5
    above, below = (np.interp(BINS + side * spacing / 2, edges, running) for side in (1, -1))
    return np.asarray((above - below).clip(0) / spacing, np.float32)


def analyse(samples: Floats, pitch_line: str) -> Analysis:
    start, *values = map(float, pitch_line.replace("--undefined--", "0").split())
    times = start + FRAME_SECONDS * np.arange(len(values))
    voiced = np.array(values) > 0
    hertz = np.where(voiced, values, UNVOICED_HERTZ)
    spectra = power_spectra(samples, times, hertz)
    smooth = np.array(list(map(without_harmonics, spectra, hertz, voiced)))
    known = voiced if voiced.any() else ~voiced
    log_pitch = np.interp(times, times[known], np.log(hertz[known]))
    return Analysis(np.log(smooth + 1e-9) @ BAND_WEIGHTS, log_pitch, voiced)


def analyse_files(paths: list[Path]) -> list[Analysis]:
    with tempfile.TemporaryDirectory() as folder:
        copies = [Path(folder, f"{index:06}.wav") for index in range(len(paths))]
        for path, copy in zip(paths, copies, strict=True):
            samples, rate = soundfile.read(path, always_2d=True)
            if rate != SAMPLE_RATE:
                raise SystemExit(f"{path} is at {rate} Hz, not {SAMPLE_RATE}")
            soundfile.write(copy, samples.mean(1).clip(-1, 1), rate)
        command = ["praat", "--run", str(Path(__file__).with_name("pitch.praat")), folder]
        lines = subprocess.check_output(command, text=True).splitlines()
        return [
            analyse(soundfile.read(copy, dtype="float32")[0], line)
            for copy, line in zip(copies, filter(None, lines), strict=True)
        ]
