"""Concatenates one voice's clips, or single syllables cut from them, into labelled waveforms."""

from collections import Counter
from typing import Literal, NamedTuple

import numpy as np
from augment import MIN_VOICED_PERIODICITY, creak, distraction
from contours import FULL_TONE_COUNT, sample_contour
from corpus import NO_SYLLABLE, Clip, Floats, Indexes, Voice
from features import HOP
from numpy.random import Generator
from sounds import FINALS, FIRST_FINAL_STATE, SILENCE, Sound

# Only three voices read isolated syllables, so more are cut from continuous speech. Those have
# coarticulated tones: "cut" keeps them, and "resynthesised" replaces them with citation contours.
SamplingMode = Literal["clips", "cut", "resynthesised"]

MIN_CUT_FRAMES = 18
MIN_CUT_VOICED_FRAMES = 9
# By tone index, the range of relative times at which the third and fourth tones are lowest.
CREAK_CENTRES = {2: (0.5, 0.8), 3: (0.85, 1.0)}
# Features are level-normalised, so a recording with no speech differs from a pause in speech.
NO_SPEECH_PROBABILITY = 0.008


class Segment(NamedTuple):
    """A waveform. The other fields have one value per 10 ms frame."""

    samples: Floats
    log_pitch: Floats
    target_log_pitch: Floats
    periodicity: Floats
    state: Indexes
    syllable: Indexes


class SyllableSpan(NamedTuple):
    clip: Clip
    syllable_index: int
    frames: slice


def make_non_speech(samples: Floats) -> Segment:
    frame_count = len(samples) // HOP
    zeros = np.zeros(frame_count, np.float32)
    labels = np.full(frame_count, SILENCE), np.full(frame_count, NO_SYLLABLE)
    return Segment(samples, zeros, zeros, zeros, *labels)


def copy_frames(clip: Clip, frames: slice, syllable_offset: int) -> Segment:
    syllable = clip.syllable[frames]
    return Segment(
        clip.samples[frames.start * HOP : frames.stop * HOP].copy(),
        clip.log_pitch[frames],
        clip.log_pitch[frames].copy(),
        clip.periodicity[frames],
        clip.state[frames],
        np.where(syllable == NO_SYLLABLE, NO_SYLLABLE, syllable + syllable_offset),
    )


def get_sound_weight(sound: Sound) -> float:
    """Oversamples the classes with the highest error rates: erhua, in and ing."""
    return 1 + 15 * sound.rhotic + 2 * (FINALS[sound.final] in ("in", "ing"))


def find_tone_frames(periodicity: Floats, state: Indexes) -> Indexes:
    """Returns the indexes of the frames that carry a tone: the voiced frames of a final."""
    return np.flatnonzero((periodicity > MIN_VOICED_PERIODICITY) & (state >= FIRST_FINAL_STATE))


def find_cuttable_syllables(clip: Clip) -> list[SyllableSpan]:
    """Returns the full-tone syllables that are long and voiced enough to stand in isolation."""
    spans = []
    for index, sound in enumerate(clip.sounds):
        frames = np.flatnonzero(clip.syllable == index)
        voiced_count = len(find_tone_frames(clip.periodicity[frames], clip.state[frames]))
        is_long = len(frames) >= MIN_CUT_FRAMES and voiced_count >= MIN_CUT_VOICED_FRAMES
        if is_long and sound.tone < FULL_TONE_COUNT:
            spans.append(SyllableSpan(clip, index, slice(frames[0], frames[-1] + 1)))
    return spans


def get_span_weight(span: SyllableSpan, sound_counts: Counter[Sound]) -> float:
    """Oversamples long syllables and rare ones, to match section 1."""
    sound = span.clip.sounds[span.syllable_index]
    frame_count = min(span.frames.stop - span.frames.start, 2 * MIN_CUT_FRAMES)
    class_weight = get_sound_weight(sound._replace(rhotic=False))
    return float(class_weight * frame_count / np.sqrt(sound_counts[sound] + 30))


def normalise_weights(weights: list[float]) -> Floats:
    return np.asarray(np.divide(weights, np.sum(weights)))


class SegmentSampler:
    """Samples waveforms of one voice. `sound_counts` covers the whole training split."""

    def __init__(self, voice: Voice, sound_counts: Counter[Sound], random: Generator) -> None:
        self.voice = voice
        self.random = random
        self.clip_probabilities = normalise_weights(
            [sum(map(get_sound_weight, clip.sounds)) / len(clip.sounds) for clip in voice.clips]
        )
        self.spans = [span for clip in voice.clips for span in find_cuttable_syllables(clip)]
        self.span_probabilities = normalise_weights(
            [get_span_weight(span, sound_counts) for span in self.spans]
        )

    def sample_silence(self, max_frames: int) -> Segment:
        return make_non_speech(np.zeros(self.random.integers(2, max_frames) * HOP, np.float32))

    def add_final_creak(self, segment: Segment, tone: int) -> None:
        """Randomly attenuates the lowest part of a final third or fourth tone, in place."""
        if tone in CREAK_CENTRES and self.random.random() < 0.4:
            frames = np.flatnonzero(segment.syllable == segment.syllable.max())
            samples = segment.samples[frames[0] * HOP : (frames[-1] + 1) * HOP]
            samples *= creak(self.random, len(samples), self.random.uniform(*CREAK_CENTRES[tone]))

    def sample_clip(self, syllable_offset: int, min_frames: int) -> tuple[Segment, list[Sound]]:
        """If `syllable_offset` is 0, crops the start at random and keeps `min_frames` or more."""
        clips = self.voice.clips
        clip = clips[self.random.choice(len(clips), p=self.clip_probabilities)]
        speech_frames = np.flatnonzero(clip.syllable != NO_SYLLABLE)
        start = max(0, speech_frames[0] - self.random.integers(1, 8))
        stop = speech_frames[-1] + self.random.integers(2, 10)
        if syllable_offset == 0:
            start += self.random.integers(max(1, stop - start - min_frames))
        return copy_frames(clip, slice(start, stop), syllable_offset), clip.sounds

    def sample_syllable(self, syllable_offset: int) -> tuple[Segment, Sound]:
        span_index = self.random.choice(len(self.spans), p=self.span_probabilities)
        clip, syllable_index, frames = self.spans[span_index]
        segment = copy_frames(clip, frames, syllable_offset - syllable_index)
        fade_length = self.random.integers(200, 900)
        segment.samples[:80] *= np.linspace(0, 1, 80)
        segment.samples[-fade_length:] *= np.linspace(1, 0, fade_length)
        return segment, clip.sounds[syllable_index]

    def assign_random_tone(self, segment: Segment, level_step: float) -> int:
        """Writes a citation contour to `segment.target_log_pitch` and returns its tone index."""
        tone = int(self.random.integers(FULL_TONE_COUNT))
        first, last = find_tone_frames(segment.periodicity, segment.state)[[0, -1]]
        contour = sample_contour(self.random, tone, last - first + 1, level_step)
        padding = first, len(segment.state) - last - 1
        segment.target_log_pitch[:] = self.voice.log_pitch + np.pad(contour, padding, "edge")
        return tone

    def sample_waveform(self, frame_count: int, mode: SamplingMode) -> tuple[Segment, list[Sound]]:
        """Returns `frame_count` frames, and the sounds that their `syllable` labels index."""
        random = self.random
        segments = [self.sample_silence(8)]
        if random.random() < NO_SPEECH_PROBABILITY:
            noise = distraction(random, frame_count) * (random.random() < 0.6)
            segments.append(make_non_speech(noise))
        sounds: list[Sound] = []
        level_step = random.uniform(0.11, 0.18)
        while sum(len(segment.state) for segment in segments) < frame_count:
            if mode == "clips":
                speech, clip_sounds = self.sample_clip(len(sounds), frame_count // 2)
                sounds += clip_sounds
            else:
                speech, sound = self.sample_syllable(len(sounds))
                if mode == "resynthesised":
                    sound = sound._replace(tone=self.assign_random_tone(speech, level_step))
                sounds.append(sound)
            self.add_final_creak(speech, sounds[-1].tone)
            speech.samples[:] *= random.uniform(0.45, 1)
            segments += [self.sample_silence(60 if random.random() < 0.1 else 14), speech]
        if random.random() < 0.12:
            noise = distraction(random, int(random.integers(10, 110)))
            segments.insert(random.integers(len(segments)), make_non_speech(noise))
        samples, *tracks = map(np.concatenate, zip(*segments, strict=True))
        tracks = [track[:frame_count] for track in tracks]
        return Segment(samples[: frame_count * HOP], *tracks), sounds
