"""Samples training examples: augmented features and labels for a few seconds of one voice."""

from collections import Counter
from typing import NamedTuple

import numpy as np
import soxr
import torch
from augment import coloured_noise, random_curve, room_response, shift_pitch
from corpus import Floats, Indexes, Voice
from features import (
    BLOCK_FRAMES,
    HOP,
    MEL_BANDS,
    SAMPLE_RATE,
    Measures,
    mean_spectrum,
    measure,
    mel_filters,
    normalise,
    speech_level,
)
from network import FRAMES_PER_STEP
from scipy import signal
from segments import SamplingMode, SegmentSampler, normalise_weights
from sounds import Sound
from torch import Tensor

FRAME_COUNT = 448
STEP_COUNT = FRAME_COUNT // FRAMES_PER_STEP
# Extra source frames, which resampling and pitch shifting may truncate.
PADDING_FRAMES = 12
LOW_VOICE_LOG_PITCH = np.log(170)
LOG_WARPS = np.linspace(-0.2, 0.22, 22)
NOISE_LENGTH = 2**19
MODE_PROBABILITIES: dict[SamplingMode, float] = {"clips": 0.6, "cut": 0.17, "resynthesised": 0.23}
MIN_CUTTABLE_SYLLABLES = 30


class Example(NamedTuple):
    features: Tensor
    state: Indexes
    # For each step, an index into `sounds`.
    syllable: Indexes
    sounds: list[Sound]
    voice_index: int
    # The kind of speech whose syllable frequencies the example follows.
    kind: str


def get_voice_weight(voice: Voice) -> float:
    """Grows sublinearly with a sentence voice's duration, for more speaker diversity."""
    seconds = sum(len(clip.samples) for clip in voice.clips) / SAMPLE_RATE
    if voice.kind == "sentence":
        return float(min(seconds, 150 * (seconds / 150) ** 0.6))
    return len(voice.clips) * (1.2 if voice.kind == "syllable" else 0.65)


class ExampleSampler:
    def __init__(self, voices: list[Voice], seed: int) -> None:
        self.random = np.random.default_rng(seed)
        counts = Counter(sound for voice in voices for clip in voice.clips for sound in clip.sounds)
        self.samplers = [SegmentSampler(voice, counts, self.random) for voice in voices]
        self.voice_probabilities = normalise_weights([get_voice_weight(voice) for voice in voices])
        self.filters = [mel_filters(float(np.exp(warp))) for warp in LOG_WARPS]
        self.noises = [coloured_noise(self.random, NOISE_LENGTH) for _ in range(24)]
        self.rooms = [room_response(self.random) for _ in range(300)]

    def sample_mode(self, sampler: SegmentSampler) -> SamplingMode:
        if len(sampler.spans) < MIN_CUTTABLE_SYLLABLES:
            return "clips"
        modes = list(MODE_PROBABILITIES)
        return modes[self.random.choice(len(modes), p=list(MODE_PROBABILITIES.values()))]

    def sample_log_stretch(self, voice: Voice, mode: SamplingMode) -> float:
        """Candidates read more slowly than the corpus's sentences, and faster than its lists."""
        if voice.kind == "sentence":
            bounds = (-0.15, 0.3) if mode == "clips" else (-0.1, 0.9)
        elif voice.log_pitch < LOW_VOICE_LOG_PITCH:
            bounds = -0.45, 0.7
        else:
            bounds = (-0.8, 0.5) if voice.kind == "syllable" else (-0.55, 0.25)
        return self.random.uniform(*bounds)

    def sample_time_warp(self, stretch: float) -> Floats:
        """Returns each output frame's position in source frames, at a locally varying tempo."""
        rates = np.exp(random_curve(self.random, FRAME_COUNT, FRAME_COUNT // 12, 0.22))
        return np.asarray((rates.cumsum() - rates[0]) / stretch, np.float32)

    def simulate_recording(self, samples: Floats, speed: float, log_warp: float) -> Measures:
        """Resamples by `speed`, adds reverberation and noise, and measures with warped filters."""
        samples = soxr.resample(samples, round(SAMPLE_RATE * speed), SAMPLE_RATE, "MQ")
        samples = samples[: len(samples) - len(samples) % (HOP * BLOCK_FRAMES)]
        if self.random.random() < 0.3:
            room = self.rooms[self.random.integers(len(self.rooms))]
            samples = signal.oaconvolve(samples, room)[: len(samples)]
        noise = self.noises[self.random.integers(len(self.noises))]
        noise = noise[self.random.integers(NOISE_LENGTH - len(samples)) :][: len(samples)]
        clean = torch.from_numpy(samples)
        gain = speech_level(clean) * 10 ** (-self.random.uniform(12, 58) / 20)
        filters = self.filters[np.abs(LOG_WARPS - log_warp).argmin()]
        return measure(clean + gain * torch.from_numpy(noise), filters)

    def augment_features(self, measures: Measures, times: Tensor, log_pitch: float) -> Tensor:
        """Interpolates at `times`, perturbs pitch range and frequency response, and masks bands."""
        response = torch.from_numpy(random_curve(self.random, MEL_BANDS, 8, 0.3))
        spectrum = mean_spectrum(measures) + response
        index, fraction = times.long(), times.frac()
        log_mel = measures.log_mel[index].lerp(measures.log_mel[index + 1], fraction[:, None])
        pitch, *rest = (track[index].lerp(track[index + 1], fraction) for track in measures[1:])
        pitch = (pitch - log_pitch) * np.exp(self.random.uniform(-0.35, 0.4))
        # Over a section, a speaker's pitch register drifts around the recording's mean.
        drift = random_curve(self.random, FRAME_COUNT, 4, 0.04) + self.random.normal(0, 0.06)
        features = normalise(Measures(log_mel, pitch, *rest), spectrum, torch.from_numpy(drift))
        for width in self.random.integers(0, 7, 2):
            first_band = self.random.integers(MEL_BANDS - width + 1)
            features[:, first_band : first_band + width] = 0
        return features

    def sample_example(self) -> Example:
        random = self.random
        voice_index = int(random.choice(len(self.samplers), p=self.voice_probabilities))
        sampler = self.samplers[voice_index]
        voice, mode = sampler.voice, self.sample_mode(sampler)
        times = self.sample_time_warp(np.exp(self.sample_log_stretch(voice, mode)))
        segment, sounds = sampler.sample_waveform(int(times[-1]) + PADDING_FRAMES, mode)

        # Most of the corpus is men and most candidates are women, so low voices are mostly raised.
        is_low = voice.log_pitch < LOW_VOICE_LOG_PITCH
        log_speed = random.uniform(-0.1, 0.22) if is_low else random.uniform(-0.2, 0.15)
        speed = round(40 * np.exp(log_speed)) / 40
        log_tract = random.uniform(-0.08, 0.16) if is_low else random.uniform(-0.18, 0.1)
        log_pitch = voice.log_pitch + np.log(speed)
        log_factors = segment.target_log_pitch - segment.log_pitch
        if random.random() < (0.6 if mode == "resynthesised" else 0.25):
            target = random.uniform(np.log(180 if is_low else 120), np.log(320))
            shift = np.clip(target - log_pitch, -0.5, 0.85)
            log_factors += shift
            log_pitch += shift
            log_tract = random.uniform(0.06, 0.22) if is_low else log_tract
        samples = segment.samples
        if log_factors.any():
            factors = np.exp(log_factors)
            samples = shift_pitch(samples, segment.log_pitch, segment.periodicity, factors)

        measures = self.simulate_recording(samples, speed, log_tract - np.log(speed))
        features = self.augment_features(measures, torch.from_numpy(times / speed), log_pitch)
        frames = times.reshape(STEP_COUNT, FRAMES_PER_STEP).mean(1).round().astype(int)
        labels = segment.state[frames], segment.syllable[frames]
        kind = voice.kind if mode == "clips" else "syllable"
        return Example(features, *labels, sounds, voice_index, kind)
