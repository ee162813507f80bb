"""Samples to features. Training calls this module, and the exported graph contains it."""

import math
from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

SAMPLE_RATE = 16_000
HOP = 160
MEL_BANDS = 64
PITCH_FEATURES = 3

WINDOW = 400
SPECTRUM_HERTZ = torch.linspace(0, SAMPLE_RATE / 2, 257)
SPEECH_LEVEL = 0.085
# A frame counts as speech down to this share of the speech level.
SPEECH_FLOOR = 0.15
# This many of the loudest frames, or a tenth of a short recording, may be knocks and coughs.
BANG_FRAMES = 150

DECIMATION = 5
PITCH_RATE = SAMPLE_RATE // DECIMATION
PITCH_HOP = HOP // DECIMATION
PITCH_WINDOW = 160
HARMONIC_HERTZ = torch.arange(50, 1300, 12.5)
LOG_PITCHES = torch.linspace(math.log(60), math.log(560), 96)
# Pitch is smoothed over blocks of frames, each of which hears this many neighbours a side.
BLOCK_FRAMES = 4
NEIGHBOUR_BLOCKS = 4
PITCH_SHARPNESS = 14.0


class Measures(NamedTuple):
    """What is measured in each 10 ms frame, before the speaker is normalised away."""

    log_mel: Tensor
    log_pitch: Tensor
    periodicity: Tensor
    is_speech: Tensor


def fourier_kernels(hertz: Tensor, width: int, rate: int) -> Tensor:
    phase = 2 * math.pi * hertz[:, None] * torch.arange(width) / rate
    window = torch.hann_window(width, periodic=False)
    return (torch.cat([phase.cos(), phase.sin()]) * window).T.contiguous()


def mel_filters(warp: float = 1.0) -> Tensor:
    """Triangular filters. A warp above 1 imitates a shorter vocal tract."""
    top = SAMPLE_RATE / 2
    knee = 0.6 * top * min(warp, 1) / warp
    above_knee = top - (top - knee * warp) / (top - knee) * (top - SPECTRUM_HERTZ)
    hertz = torch.where(SPECTRUM_HERTZ.le(knee), SPECTRUM_HERTZ * warp, above_knee)
    centres = torch.linspace(math.log1p(60 / 700), math.log1p(7700 / 700), MEL_BANDS + 2)
    distance = (torch.log1p(hertz / 700)[:, None] - centres[1:-1]) / (centres[1] - centres[0])
    return (1 - distance.abs()).clamp(min=0)


def autocorrelation_basis() -> Tensor:
    """Turns a spectrum into its correlation at each pitch period, undoing the window's taper."""
    period = (-LOG_PITCHES).exp()
    lag = period * PITCH_RATE / PITCH_WINDOW
    turn = 2 * math.pi * lag
    taper = (1 - lag) * (2 + turn.cos()) / 3 + turn.sin() / (2 * math.pi)
    return (2 * math.pi * HARMONIC_HERTZ[:, None] * period).cos() / taper


def build_low_pass(cutoff_hertz: float, sample_rate: int, radius: int, hop: int) -> Tensor:
    """Returns a windowed-sinc FIR filter as a [hop + 2 * radius, hop] Toeplitz matrix."""
    taps = torch.arange(-radius, radius + 1)
    window = torch.hann_window(len(taps), periodic=False)
    kernel = torch.sinc(2 * taps * cutoff_hertz / sample_rate) * window
    columns = [functional.pad(kernel, (offset, hop - 1 - offset)) for offset in range(hop)]
    return torch.stack(columns, 1) / kernel.sum()


def band_smoother() -> Tensor:
    bands = torch.arange(MEL_BANDS)
    neighbours = (bands[:, None] + torch.arange(-4, 5)).clamp(0, MEL_BANDS - 1)
    return functional.one_hot(neighbours).float().mean(1).T


SPECTRUM_KERNELS = fourier_kernels(SPECTRUM_HERTZ, WINDOW, SAMPLE_RATE)
HARMONIC_KERNELS = fourier_kernels(HARMONIC_HERTZ, PITCH_WINDOW, PITCH_RATE)
MEL_FILTERS = mel_filters()
AUTOCORRELATION = autocorrelation_basis()
DECIMATION_FILTER = build_low_pass(1200, SAMPLE_RATE, 20, HOP)[:, ::DECIMATION].contiguous()
HUM_FILTER = build_low_pass(74, PITCH_RATE, 220, PITCH_HOP * BLOCK_FRAMES)
INTERPOLATION_WEIGHTS = torch.arange(DECIMATION) / DECIMATION
BAND_SMOOTHER = band_smoother()
# A voice correlates at every multiple of its period; the shortest is the pitch.
OCTAVE_PREFERENCE = 1 + 0.035 * (LOG_PITCHES - LOG_PITCHES[-1])
PITCH_MOVES = (-(LOG_PITCHES[:, None] - LOG_PITCHES).abs() / 0.08).exp() + 1e-4


def apply_kernels(samples: Tensor, kernels: Tensor, hop: int) -> Tensor:
    """Multiplies centred, overlapping frames of `samples` by `kernels`, one row per `hop`.

    conv1d is slower: in WebAssembly with a stride, and in PyTorch with a single channel.
    """
    width = len(kernels)
    later_hops, left_padding = math.ceil(width / hop) - 1, (width - hop) // 2
    padding = left_padding, later_hops * hop - left_padding
    hops = functional.pad(samples, padding).reshape(-1, hop)
    shifted = [hops[shift : shift - later_hops or None] for shift in range(later_hops + 1)]
    return torch.cat(shifted, 1)[:, :width] @ kernels


def decimate_samples(samples: Tensor) -> Tensor:
    """Resamples from SAMPLE_RATE to PITCH_RATE."""
    return apply_kernels(samples, DECIMATION_FILTER, HOP).flatten()


def remove_hum(samples: Tensor) -> Tensor:
    """Subtracts mains hum, which the pitch tracker would detect as a low fundamental."""
    hum = apply_kernels(decimate_samples(samples), HUM_FILTER, PITCH_HOP * BLOCK_FRAMES)
    hum = hum.reshape(-1, 1)
    upsampled_hum = hum + (hum.roll(-1, 0) - hum) * INTERPOLATION_WEIGHTS
    return samples - upsampled_hum.flatten()


def amplitudes(samples: Tensor) -> Tensor:
    return (samples.reshape(-1, HOP).square().mean(1) + 1e-14).sqrt()


def speech_level(samples: Tensor) -> Tensor:
    """The amplitude of the loud frames. Neither long pauses nor a few bangs move it much."""
    amplitude = amplitudes(samples)
    loudest = functional.pad(amplitude, (0, BANG_FRAMES)).topk(BANG_FRAMES + 1).values
    bang_frames = (torch.ones_like(amplitude).sum() / 10).clamp(max=BANG_FRAMES).long()
    amplitude = amplitude.minimum(2 * loudest.gather(0, bang_frames[None]))
    return ((amplitude * amplitude.log()).sum() / amplitude.sum()).exp()


def compute_power_spectra(samples: Tensor, kernels: Tensor, hop: int) -> Tensor:
    parts = apply_kernels(samples, kernels, hop)
    real, imaginary = (parts * parts).chunk(2, 1)
    return real + imaginary


def neighbour_support(likelihood: Tensor, shift: int) -> Tensor:
    """How well each pitch continues the blocks on one side."""
    support = torch.ones_like(likelihood)
    for _ in range(NEIGHBOUR_BLOCKS):
        belief = support * likelihood
        support = (belief / belief.sum(1, keepdim=True) @ PITCH_MOVES).roll(shift, 0)
    return support


def track_pitch(samples: Tensor) -> tuple[Tensor, Tensor]:
    """Each frame's log pitch, and how periodic the frame is at that pitch."""
    power = compute_power_spectra(decimate_samples(samples), HARMONIC_KERNELS, PITCH_HOP)
    # Compression keeps one strong harmonic from passing for the pitch.
    power = (power * power.sqrt()).sqrt()
    energy = power.sum(1, keepdim=True)
    correlation = (power @ AUTOCORRELATION / (energy * energy + 0.5).sqrt()).clamp(max=1)
    evidence = (correlation * (OCTAVE_PREFERENCE * PITCH_SHARPNESS)).reshape(
        -1, BLOCK_FRAMES, LOG_PITCHES.shape[0]
    )
    likelihood = evidence.mean(1).softmax(1)
    belief = likelihood * neighbour_support(likelihood, 1) * neighbour_support(likelihood, -1)
    score = (evidence + (belief @ PITCH_MOVES + 1e-30).log()[:, None]).flatten(0, 1)
    off_peak = (LOG_PITCHES - LOG_PITCHES[score.argmax(1)][:, None]).abs() > 0.06
    weights = score.masked_fill(off_peak, -1e4).softmax(1)
    return (weights * LOG_PITCHES).sum(1), (1.15 * (weights * correlation).sum(1)).clamp(max=1)


def measure(samples: Tensor, filters: Tensor = MEL_FILTERS) -> Measures:
    """The length of `samples` is a multiple of HOP * BLOCK_FRAMES."""
    samples = remove_hum(samples)
    samples = samples * (SPEECH_LEVEL / speech_level(samples))
    log_mel = (compute_power_spectra(samples, SPECTRUM_KERNELS, HOP) @ filters + 1e-7).log()
    is_speech = amplitudes(samples) > SPEECH_LEVEL * SPEECH_FLOOR
    return Measures(log_mel, *track_pitch(samples), is_speech.float())


def mean_spectrum(measures: Measures) -> Tensor:
    weights = measures.is_speech[None] + 1e-6
    return weights @ measures.log_mel / weights.sum() @ BAND_SMOOTHER


def is_voiced(measures: Measures) -> Tensor:
    return measures.is_speech * (measures.periodicity > 0.7)


def mean_log_pitch(measures: Measures) -> Tensor:
    weights = is_voiced(measures) + 1e-6
    return (weights * measures.log_pitch).sum() / weights.sum()


def normalise(measures: Measures, spectrum: Tensor, log_pitch: Tensor) -> Tensor:
    """Features relative to a speaker's usual spectrum and pitch, one row a frame."""
    voiced = ((measures.periodicity - 0.3) / 0.4).clamp(0, 1)
    slope = (measures.log_pitch.roll(-1, 0) - measures.log_pitch.roll(1, 0)).clamp(-0.16, 0.16)
    height = measures.log_pitch - log_pitch
    pitch = torch.stack([2 * measures.periodicity - 1, 4 * height * voiced, 15 * slope * voiced], 1)
    return torch.cat([(measures.log_mel - spectrum).clamp(min=-9) / 3, pitch], 1)
