"""The training loss. It keeps two habits of the corpus out of the model.

Labels say what should have been read, so a speaker who merges zh with z would teach the model
to forgive it. Each voice therefore has a learned rate for each merger, which takes that blame.
Common syllables would also win by being common, so the loss adds their frequency itself.
"""

import numpy as np
import torch
from corpus import NO_SYLLABLE, Voice
from examples import STEP_COUNT, Example
from network import Network
from sounds import (
    FINALS,
    INITIALS,
    MERGED_FINALS,
    MERGED_INITIALS,
    STATE_COUNT,
    TONE_COUNT,
    final_states,
    onset_states,
)
from torch import Tensor, nn
from torch.nn import functional

KINDS = ["syllable", "word", "sentence"]
# How often a tone label of each kind is wrong, mostly through sandhi and neutral tones.
TONE_DOUBT = torch.tensor([0.004, 0.015, 0.03])
FREQUENCY_WEIGHT = 0.7
PARTS = INITIALS + FINALS


def merger_tables() -> tuple[Tensor, Tensor, Tensor]:
    """Each part's partner, each state's partner and each state's part. Most partner themselves."""
    part_partner, state_partner = torch.arange(len(PARTS)), torch.arange(STATE_COUNT)
    state_part = torch.zeros(STATE_COUNT, dtype=torch.long)
    for pairs, spell in ((MERGED_INITIALS, onset_states), (MERGED_FINALS, final_states)):
        for meant, said in [*pairs, *(pair[::-1] for pair in pairs)]:
            part_partner[PARTS.index(meant)] = PARTS.index(said)
            state_partner[spell(meant)] = torch.tensor(spell(said))
            state_part[spell(meant)] = PARTS.index(meant)
    return part_partner, state_partner, state_part


PART_PARTNER, STATE_PARTNER, STATE_PART = merger_tables()


def mix(meant: Tensor, said: Tensor, log_odds: Tensor) -> Tensor:
    """The log likelihood of a label that is read as something else at these odds."""
    return torch.logaddexp(meant, said + log_odds) - functional.softplus(log_odds)


def collect_syllable_rows(examples: list[Example]) -> Tensor:
    """Returns start, end, initial, final, tone, rhotic, voice and kind per complete syllable.

    Start and end index the steps of the flattened batch.
    """
    rows = []
    for example_index, example in enumerate(examples):
        offset, kind = example_index * STEP_COUNT, KINDS.index(example.kind)
        for syllable in np.setdiff1d(example.syllable, [NO_SYLLABLE]):
            steps = np.flatnonzero(example.syllable == syllable)
            if len(steps) > 3 and steps[0] > 0 and steps[-1] < STEP_COUNT - 1:
                span = offset + steps[0], offset + steps[-1] + 1
                rows.append([*span, *example.sounds[syllable], example.voice_index, kind])
    return torch.from_numpy(np.array(rows))


def step_tones(example: Example) -> Tensor:
    return torch.tensor([*(sound.tone for sound in example.sounds), TONE_COUNT])[example.syllable]


class Loss(nn.Module):
    def __init__(self, voices: list[Voice]) -> None:
        super().__init__()
        self.kind = torch.tensor([KINDS.index(voice.kind) for voice in voices])
        first_guess = torch.where(self.kind == KINDS.index("sentence"), -2.0, -5.0)
        self.merger_log_odds = nn.Parameter(first_guess[:, None].repeat(1, len(PARTS)))
        counts = np.zeros((len(KINDS), len(INITIALS), len(FINALS), TONE_COUNT), np.float32)
        for voice in voices:
            for sound in (sound for clip in voice.clips for sound in clip.sounds):
                counts[KINDS.index(voice.kind), *sound[:3]] += 1
        exists = torch.from_numpy(counts.any((0, 3)))
        self.initials, self.finals = exists.nonzero().T
        self.base = exists.flatten().cumsum(0).view_as(exists) - 1
        self.log_frequency = FREQUENCY_WEIGHT * (torch.from_numpy(counts)[:, exists] + 4).log()

    def frame_loss(self, network: Network, encoded: Tensor, examples: list[Example]) -> Tensor:
        state = torch.cat([torch.from_numpy(example.state) for example in examples])
        voice_indexes = torch.tensor([example.voice_index for example in examples])
        voice = voice_indexes.repeat_interleave(STEP_COUNT)
        scores = network.states(encoded).log_softmax(1)
        meant, said = scores.gather(1, torch.stack([state, STATE_PARTNER[state]], 1)).T
        heard = mix(meant, said, self.merger_log_odds.detach()[voice, STATE_PART[state]])
        tones = torch.cat([step_tones(example) for example in examples])
        return 0.3 * functional.cross_entropy(network.tones(encoded), tones) - heard.mean()

    def syllable_losses(self, network: Network, encoded: Tensor, rows: Tensor) -> list[Tensor]:
        """The whole syllable, each part against its partner alone, and erhua."""
        verdict = network.judge(encoded, rows[:, :2] + torch.randint(-1, 2, (len(rows), 2)))
        initial, final, tone, rhotic, voice, kind = rows[:, 2:].T
        parts = torch.cat([verdict.initial, verdict.final], 1)
        parts = mix(parts, parts[:, PART_PARTNER], self.merger_log_odds[voice])
        doubt = (TONE_DOUBT[self.kind[voice], None] / TONE_COUNT).log()
        tones = mix(verdict.tone, verdict.tone.logsumexp(1, keepdim=True), doubt)
        bases = parts[:, self.initials] + parts[:, len(INITIALS) + self.finals]
        scores = bases[:, :, None] + tones[:, None] + self.log_frequency[kind]
        target = self.base[initial, final] * TONE_COUNT + tone
        meant = torch.stack([initial, len(INITIALS) + final], 1)
        lead = parts.gather(1, meant) - parts.gather(1, PART_PARTNER[meant])
        return [
            functional.cross_entropy(scores.flatten(1), target),
            (functional.softplus(-lead) * (PART_PARTNER[meant] != meant)).sum(1).mean(),
            functional.binary_cross_entropy_with_logits(
                verdict.rhotic[:, 0], rhotic.float(), pos_weight=torch.tensor(10.0)
            ),
        ]

    def forward(self, network: Network, examples: list[Example]) -> Tensor:
        """The four weighted terms of the loss."""
        features = torch.stack([example.features for example in examples])
        encoded = network.encoder(features).flatten(0, 1)
        syllables = self.syllable_losses(network, encoded, collect_syllable_rows(examples))
        terms = torch.stack([self.frame_loss(network, encoded, examples), *syllables])
        return terms * torch.tensor([0.8, 0.6, 0.5, 0.3])
