"""Draws training examples: a few seconds of one voice, rearranged and disguised."""

from collections.abc import Iterator
from typing import NamedTuple

import numpy as np
import soxr
import torch
from augment import coloured_noise, creak, distraction, random_curve, room_response, shift_pitch
from corpus import NO_SYLLABLE, Clip, Floats, Indexes, Voice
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
from sounds import FINALS, SILENCE, Sound
from torch import Tensor

FRAMES = 448
STEPS = FRAMES // FRAMES_PER_STEP
LOW_VOICE = np.log(170)
LOG_WARPS = np.linspace(-0.2, 0.22, 22)
# A syllable of running speech can pass for a lone one from this many frames up.
LONE_FRAMES = 20
# Where in a syllable the third and fourth tones are lowest, by the tone's index.
CREAK_CENTRES = {2: (0.5, 0.8), 3: (0.85, 1.0)}
NOISE_SAMPLES = 2**19
# Levels are relative, so a recording with nobody in it looks unlike any pause.
SPEECHLESS_SHARE = 0.008


class Stretch(NamedTuple):
    """Samples, with four values for each of their 10 ms frames."""

    samples: Floats
    log_pitch: Floats
    periodicity: Floats
    state: Indexes
    syllable: Indexes


class Example(NamedTuple):
    features: Tensor
    state: Indexes
    # For each step, an index into `sounds`.
    syllable: Indexes
    sounds: list[Sound]
    voice: int


def voice_weight(voice: Voice) -> float:
    """Long speakers are damped, so that the many short ones are heard."""
    seconds = sum(len(clip.samples) for clip in voice.clips) / SAMPLE_RATE
    if voice.kind == "sentence":
        return float(min(seconds, 150 * (seconds / 150) ** 0.6))
    return len(voice.clips) * (1.2 if voice.kind == "syllable" else 0.65)


def clip_odds(voice: Voice) -> Floats:
    """Favours the clips with the hardest sounds: erhua, and in against ing."""
    weights = [
        np.mean(
            [1 + 15 * sound.rhotic + (FINALS[sound.final][:2] == "in") for sound in clip.sounds]
        )
        for clip in voice.clips
    ]
    return np.asarray(np.divide(weights, np.sum(weights)))


def pause(samples: Floats) -> Stretch:
    frames = len(samples) // HOP
    unvoiced = np.zeros(frames, np.float32)
    return Stretch(
        samples, unvoiced, unvoiced, np.full(frames, SILENCE), np.full(frames, NO_SYLLABLE)
    )


def excerpt(clip: Clip, first: int, end: int, syllables_before: int) -> Stretch:
    syllable = clip.syllable[first:end]
    return Stretch(
        clip.samples[first * HOP : end * HOP].copy(),
        clip.log_pitch[first:end],
        clip.periodicity[first:end],
        clip.state[first:end],
        np.where(syllable == NO_SYLLABLE, NO_SYLLABLE, syllable + syllables_before),
    )


class Examples:
    def __init__(self, voices: list[Voice], seed: int) -> None:
        self.voices = voices
        self.random = np.random.default_rng(seed)
        weights = np.array([voice_weight(voice) for voice in voices])
        self.voice_odds = weights / weights.sum()
        self.clip_odds = [clip_odds(voice) for voice in voices]
        self.filters = [mel_filters(float(np.exp(warp))) for warp in LOG_WARPS]
        self.noises = [coloured_noise(self.random, NOISE_SAMPLES) for _ in range(24)]
        self.rooms = [room_response(self.random) for _ in range(300)]

    def silence(self, most_frames: int) -> Stretch:
        return pause(np.zeros(self.random.integers(2, most_frames) * HOP, np.float32))

    def weaken_ending(self, stretch: Stretch, sound: Sound) -> Stretch:
        """Before a pause, a third tone often breaks in the middle and a fourth dies away."""
        frames = np.flatnonzero(stretch.syllable == stretch.syllable.max())
        if sound.tone in CREAK_CENTRES and self.random.random() < 0.4:
            syllable = stretch.samples[frames[0] * HOP : (frames[-1] + 1) * HOP]
            centre = self.random.uniform(*CREAK_CENTRES[sound.tone])
            syllable *= creak(self.random, len(syllable), centre)
        return stretch

    def lone_syllables(self, clip: Clip, before: int) -> Iterator[Stretch]:
        """Only three voices read lone syllables, so more are cut from running speech."""
        for position in self.random.permutation(len(clip.pinyin)):
            frames = np.flatnonzero(clip.syllable == position)
            if len(frames) >= LONE_FRAMES:
                stretch = excerpt(clip, frames[0], frames[-1] + 1, before)
                fade = self.random.integers(200, 900)
                stretch.samples[:80] *= np.linspace(0, 1, 80)
                stretch.samples[-fade:] *= np.linspace(1, 0, fade)
                yield self.weaken_ending(stretch, clip.sounds[position])
                yield self.silence(12)

    def whole_clip(self, clip: Clip, before: int) -> Iterator[Stretch]:
        spoken = np.flatnonzero(clip.syllable != NO_SYLLABLE)
        first = max(0, spoken[0] - self.random.integers(1, 8))
        end = spoken[-1] + self.random.integers(2, 10)
        if not before:
            first += self.random.integers(max(1, end - first - FRAMES // 2))
        yield self.silence(60 if self.random.random() < 0.05 else 14)
        yield self.weaken_ending(excerpt(clip, first, end, before), clip.sounds[-1])

    def arrange(self, voice: int, frames: int, is_cut: bool) -> tuple[Stretch, list[Sound]]:
        clips = self.voices[voice].clips
        stretches = [self.silence(8)]
        if self.random.random() < SPEECHLESS_SHARE:
            stretches.append(pause(distraction(self.random, frames) * (self.random.random() < 0.6)))
        sounds: list[Sound] = []
        while sum(len(stretch.state) for stretch in stretches) < frames:
            clip = clips[self.random.choice(len(clips), p=self.clip_odds[voice])]
            for stretch in (self.lone_syllables if is_cut else self.whole_clip)(clip, len(sounds)):
                stretch.samples[:] *= self.random.uniform(0.45, 1)
                stretches.append(stretch)
            sounds += clip.sounds
        if self.random.random() < 0.12:
            noise = pause(distraction(self.random, int(self.random.integers(10, 110))))
            stretches.insert(self.random.integers(len(stretches)), noise)
        joined = Stretch(*map(np.concatenate, zip(*stretches, strict=True)))
        return joined._replace(samples=joined.samples[: frames * HOP]), sounds

    def record(self, samples: Floats, speed: float, log_warp: float) -> Measures:
        """Plays the samples at another speed in a noisy room, and measures them."""
        samples = soxr.resample(samples, round(SAMPLE_RATE * speed), SAMPLE_RATE, "MQ")
        samples = samples[: len(samples) - len(samples) % (HOP * BLOCK_FRAMES)]
        if self.random.random() < 0.3:
            room = self.rooms[self.random.integers(len(self.rooms))]
            samples = signal.oaconvolve(samples, room)[: len(samples)]
        noise = self.noises[self.random.integers(len(self.noises))]
        noise = noise[self.random.integers(NOISE_SAMPLES - len(samples)) :][: len(samples)]
        clean = torch.from_numpy(samples)
        gain = speech_level(clean) * 10 ** (-self.random.uniform(12, 58) / 20)
        filters = self.filters[np.abs(LOG_WARPS - log_warp).argmin()]
        return measure(clean + gain * torch.from_numpy(noise), filters)

    def disguise(self, measures: Measures, times: Tensor, log_pitch: float) -> Tensor:
        """Features at another tempo and pitch range, through another microphone."""
        colour = torch.from_numpy(random_curve(self.random, MEL_BANDS, 8, 0.3))
        spectrum = mean_spectrum(measures) + colour
        before, share = times.long(), times.frac()
        log_mel = measures.log_mel[before].lerp(measures.log_mel[before + 1], share[:, None])
        pitch, *rest = (track[before].lerp(track[before + 1], share) for track in measures[1:])
        pitch = (pitch - log_pitch) * np.exp(self.random.uniform(-0.35, 0.4))
        misjudged = torch.tensor(self.random.normal(0, 0.045))
        features = normalise(Measures(log_mel, pitch, *rest), spectrum, misjudged)
        for width in self.random.integers(0, 7, 2):
            first = self.random.integers(MEL_BANDS - width + 1)
            features[:, first : first + width] = 0
        return features

    def log_lengthening(self, voice: Voice, is_cut: bool) -> float:
        """Candidates read more slowly than the corpus's sentences, and faster than its lists."""
        if voice.kind == "sentence":
            return self.random.uniform(0, 0.75) if is_cut else self.random.uniform(-0.15, 0.3)
        if voice.log_pitch < LOW_VOICE:
            return self.random.uniform(-0.35, 0.5)
        return self.random.uniform(-0.7 if voice.kind == "syllable" else -0.55, 0.25)

    def draw(self) -> Example:
        random = self.random
        index = int(random.choice(len(self.voices), p=self.voice_odds))
        voice = self.voices[index]
        is_cut = voice.kind != "syllable" and len(voice.clips) > 3 and random.random() < 0.28
        # Most of the corpus is men and most candidates are women, so low voices are mostly raised.
        is_low = voice.log_pitch < LOW_VOICE
        log_speed = random.uniform(-0.1, 0.22) if is_low else random.uniform(-0.2, 0.15)
        speed = round(40 * np.exp(log_speed)) / 40
        log_tract = random.uniform(-0.08, 0.16) if is_low else random.uniform(-0.18, 0.1)
        lengthening = np.exp(self.log_lengthening(voice, is_cut))
        stretch, sounds = self.arrange(index, int(FRAMES / lengthening) + 12, is_cut)
        samples, log_pitch = stretch.samples, voice.log_pitch + np.log(speed)
        if random.random() < 0.25:
            goal = random.uniform(np.log(180 if is_low else 120), np.log(320))
            shift = np.clip(goal - log_pitch, -0.5, 0.85)
            samples = shift_pitch(samples, stretch.log_pitch, stretch.periodicity, np.exp(shift))
            log_pitch += shift
            log_tract = random.uniform(0.06, 0.22) if is_low else log_tract
        measures = self.record(samples, speed, log_tract - np.log(speed))
        features = self.disguise(measures, torch.arange(FRAMES) / (lengthening * speed), log_pitch)
        heard = (((np.arange(STEPS) + 0.25) * FRAMES_PER_STEP) / lengthening + 0.5).astype(int)
        return Example(features, stretch.state[heard], stretch.syllable[heard], sounds, index)
