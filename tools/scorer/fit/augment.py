"""Changes to a waveform that leave its syllables the same: other voices, rooms and noises."""

import numba
import numpy as np
from corpus import Floats
from features import HOP, SAMPLE_RATE
from numpy.random import Generator
from scipy import signal

UNVOICED_PERIOD = 80
LONGEST_PERIOD = 320
MIN_VOICED_PERIODICITY = 0.55


@numba.njit(fastmath=True)
def shift_pitch(samples: Floats, log_pitch: Floats, periodicity: Floats, factors: Floats) -> Floats:
    """Multiplies each voiced frame's pitch by its factor (PSOLA). Keeps formants and timing."""
    shifted = np.zeros_like(samples)
    polarity = np.sign((samples**3).sum())
    pulse = LONGEST_PERIOD
    position = float(LONGEST_PERIOD)
    while position < len(samples) - 3 * LONGEST_PERIOD:
        target = round(position)
        frame = target // HOP
        if periodicity[frame] > MIN_VOICED_PERIODICITY:
            period, factor = SAMPLE_RATE / np.exp(log_pitch[frame]), factors[frame]
            while pulse < target - period / 2:
                first = pulse + int(0.85 * period)
                pulse = first + int(
                    (polarity * samples[first : first + int(0.32 * period)]).argmax()
                )
            radius, gain, stride = int(period * min(1, 1.4 / factor)), factor**-0.3, period / factor
        else:
            pulse, radius, gain, stride = target, UNVOICED_PERIOD, 1.0, UNVOICED_PERIOD
        for offset in range(-radius, radius):
            fade = 1 - abs(offset) / radius
            shifted[target + offset] += gain * samples[pulse + offset] * fade**2 * (3 - 2 * fade)
        position += stride
    return shifted


def random_curve(random: Generator, length: int, knots: int, spread: float) -> Floats:
    heights = random.normal(0, spread, knots)
    return np.interp(np.linspace(0, knots - 1, length), range(knots), heights).astype(np.float32)


def creak(random: Generator, length: int, centre: float) -> Floats:
    """Gains that make a syllable weak and ragged around one point, as a voice is at its lowest."""
    distance = (np.linspace(0, 1, length) - centre) / random.uniform(0.15, 0.4) / centre
    raggedness = random_curve(random, length, length // 100 + 2, random.uniform(0, 0.9))
    log_gain = np.exp(-(distance**2)) * (raggedness - random.uniform(1, 3.2))
    return np.asarray(np.exp(log_gain), np.float32)


def coloured_noise(random: Generator, length: int) -> Floats:
    """Noise of unit power, from white to rumble."""
    spectrum = np.fft.rfft(random.standard_normal(length))
    hertz = np.linspace(0, SAMPLE_RATE / 2, len(spectrum)).clip(min=80)
    shape = hertz ** -random.uniform(0, 1.1) * np.exp(random_curve(random, len(spectrum), 16, 0.5))
    noise = np.fft.irfft(spectrum * shape, length)
    return np.asarray(noise / noise.std(), np.float32)


def room_response(random: Generator) -> Floats:
    seconds = random.uniform(0.12, 0.6)
    time = np.arange(int(0.7 * seconds * SAMPLE_RATE)) / SAMPLE_RATE
    echoes = random.standard_normal(len(time)) * 1000 ** (-time / seconds) * (time > 0.0025)
    echoes = signal.lfilter([1], [1, -random.uniform(0, 0.6)], echoes)
    echoes *= 10 ** (-random.uniform(0, 16) / 20) / np.linalg.norm(echoes)
    return np.asarray(echoes + (time == 0), np.float32)


def distraction(random: Generator, frames: int) -> Floats:
    """A sound that is not speech: a burst like a cough or a knock, a tone, or a hum."""
    length = frames * HOP
    progress = np.linspace(0, 1, length)
    if random.random() < 0.5:
        sound = coloured_noise(random, length) * np.exp(-random.uniform(0, 6) * progress)
    else:
        wander = random_curve(random, length, 4, 0.1 * (random.random() < 0.5))
        phase = 2 * np.pi * np.exp(random.uniform(4.5, 6.9) + wander).cumsum() / SAMPLE_RATE
        slope = random.uniform(1, 3)
        sound = sum(np.sin(rank * phase) / rank**slope for rank in range(1, random.integers(2, 9)))
    fade = np.minimum(1, 30 * np.minimum(progress, 1 - progress))
    return np.asarray(sound * fade * random.uniform(0.02, 0.25), np.float32)
