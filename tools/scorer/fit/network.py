"""The acoustic model: an encoder of 20 ms frames, and a judge of one syllable's frames."""

from typing import NamedTuple

import torch
from features import MEL_BANDS, PITCH_FEATURES
from sounds import FINALS, INITIALS, STATE_COUNT, TONE_COUNT
from torch import Tensor, nn

WIDTH = 192
BLOCKS = 9
KERNEL = 7
FRAMES_PER_STEP = 2
JUDGE_WIDTH = 256
# The judge reads this many evenly spaced frames, and attends around four points of the syllable.
GLIMPSES = (torch.arange(20) + 0.5) / 20
FOCI = torch.tensor([0.1, 0.35, 0.65, 0.9])
FOCUS_BIAS = -(((GLIMPSES[:, None] - FOCI) / 0.3) ** 2)


class Verdict(NamedTuple):
    """Log likelihoods, each up to a constant, of what a syllable holds."""

    initial: Tensor
    final: Tensor
    tone: Tensor
    rhotic: Tensor


class Block(nn.Module):
    """Mixes each channel over time, then the channels of each frame."""

    def __init__(self) -> None:
        super().__init__()
        self.over_time = nn.Conv2d(WIDTH, WIDTH, (1, KERNEL), 1, (0, KERNEL // 2), groups=WIDTH)
        self.over_channels = nn.Sequential(
            nn.LayerNorm(WIDTH),
            nn.Linear(WIDTH, 2 * WIDTH),
            nn.ReLU(),
            nn.Linear(2 * WIDTH, WIDTH),
        )

    def forward(self, frames: Tensor) -> Tensor:
        mixed = self.over_time(frames.unsqueeze(1).permute(0, 3, 1, 2))
        change: Tensor = self.over_channels(mixed.permute(0, 2, 3, 1).flatten(1, 2))
        return frames + change


class Encoder(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.spectrum = nn.Sequential(
            nn.Conv2d(1, 24, (4, 5), (2, 2), (1, 2)),
            nn.ReLU(inplace=True),
            nn.Conv2d(24, 32, 3, (1, 2), 1),
            nn.ReLU(inplace=True),
        )
        self.pitch = nn.Sequential(nn.Conv1d(PITCH_FEATURES, 48, 8, 2, 3), nn.ReLU())
        self.project = nn.Sequential(nn.Linear(8 * MEL_BANDS + 48, WIDTH), nn.LayerNorm(WIDTH))
        self.blocks = nn.Sequential(*[Block() for _ in range(BLOCKS)], nn.LayerNorm(WIDTH))

    def forward(self, features: Tensor) -> Tensor:
        """[batch, frames, features] to [batch, frames / 2, WIDTH]."""
        # Channels-last strides keep the convolutions on their fast path.
        image = features[..., :MEL_BANDS, None].contiguous().permute(0, 3, 1, 2)
        spectrum = self.spectrum(image).permute(0, 2, 3, 1).flatten(2)
        pitch = self.pitch(features[..., MEL_BANDS:].transpose(1, 2)).transpose(1, 2)
        encoded: Tensor = self.blocks(self.project(torch.cat([spectrum, pitch], 2)))
        return encoded


class Judge(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.attention = nn.Linear(WIDTH, len(FOCI))
        self.sizes = [len(INITIALS), len(FINALS), TONE_COUNT, 1]
        self.classify = nn.Sequential(
            nn.Dropout(0.1),
            nn.Linear(len(FOCI) * WIDTH, JUDGE_WIDTH),
            nn.ReLU(),
            nn.Linear(JUDGE_WIDTH, sum(self.sizes)),
        )

    def forward(self, encoded: Tensor, spans: Tensor) -> Verdict:
        """`encoded` is [steps, WIDTH]. A span is a syllable's first step and one past its last."""
        start, end = spans[:, :1], spans[:, 1:]
        glimpsed = nn.functional.embedding((start + (end - start) * GLIMPSES).long(), encoded)
        weights = (self.attention(glimpsed) + FOCUS_BIAS).transpose(1, 2).softmax(2)
        return Verdict(*self.classify((weights @ glimpsed).flatten(1)).split(self.sizes, 1))


class Network(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.encoder = Encoder()
        self.states = nn.Linear(WIDTH, STATE_COUNT)
        # Only training reads each frame's tone; the last class is "no syllable".
        self.tones = nn.Linear(WIDTH, TONE_COUNT + 1)
        self.judge = Judge()
