"""Labels every frame of the training clips with its state and syllable."""

import numba
import numpy as np
import torch
from corpus import NO_SYLLABLE, Clip, Floats, Indexes, Voice
from features import HOP, mean_spectrum, measure, normalise
from network import FRAMES_PER_STEP, Network
from sounds import FINALS, RHOTIC, SILENCE, final_states, states

# Clips are trimmed, so each is heard with this many frames of faint noise around it.
MARGIN = 12
MARGIN_STEPS = MARGIN // FRAMES_PER_STEP
MARGIN_SILENCE_SCORE = 1000.0
FAINT_NOISE = 5e-4
ENDINGS = [RHOTIC, *(final_states(final)[-1] for final in FINALS)]


def chain(clip: Clip) -> tuple[Indexes, Indexes]:
    """The clip's states in order, with silence around each syllable, and the syllable of each."""
    links = [(SILENCE, NO_SYLLABLE)]
    for position, sound in enumerate(clip.sounds):
        links += [(state, position) for state in states(sound)] + [(SILENCE, NO_SYLLABLE)]
    state, syllable = np.array(links).T
    return state, syllable


@numba.njit(fastmath=True)
def best_path(scores: Floats, state: Indexes) -> Indexes:
    """Viterbi through a chain whose silences may be left out."""
    total = np.full(len(state), -1e30)
    total[0] = 0
    moves = np.zeros((len(scores), len(state)), np.int8)
    for step in range(len(scores)):
        for link in range(len(state) - 1, -1, -1):
            move = 1 if link > 0 and total[link - 1] > total[link] else 0
            if link > 1 and state[link - 1] == SILENCE and total[link - 2] > total[link - move]:
                move = 2
            total[link] = total[link - move] + scores[step, state[link]]
            moves[step, link] = move
    path = np.zeros(len(scores), np.int64)
    link = len(state) - 1
    for step in range(len(scores) - 1, -1, -1):
        path[step] = link
        link -= moves[step, link]
    return path


def align_evenly(clip: Clip) -> None:
    """A first guess that needs no model: the states share the loud frames equally."""
    state, syllable = chain(clip)
    spoken, loud = np.flatnonzero(state != SILENCE), np.flatnonzero(clip.is_speech)
    path = np.zeros(len(clip.is_speech), np.int64)
    path[loud] = spoken[np.arange(len(loud)) * len(spoken) // len(loud)]
    clip.state, clip.syllable = state[path], syllable[path]


@torch.no_grad()
def align_voice(voice: Voice, network: Network) -> None:
    for clip in voice.clips:
        samples = torch.from_numpy(np.pad(clip.samples, MARGIN * HOP))
        measures = measure(samples + FAINT_NOISE * torch.randn_like(samples))
        features = normalise(measures, mean_spectrum(measures), torch.tensor(voice.log_pitch))
        scores = network.states(network.encoder(features[None]))[0].log_softmax(1)
        # Erhua is too rare for a young model to place, so any ending may stand for it.
        scores[:, RHOTIC] = scores[:, ENDINGS].logsumexp(1)
        # The padding is discarded below, so no syllable may be aligned to it.
        scores[:MARGIN_STEPS, SILENCE] = scores[-MARGIN_STEPS:, SILENCE] = MARGIN_SILENCE_SCORE
        state, syllable = chain(clip)
        path = best_path(scores.numpy(), state).repeat(FRAMES_PER_STEP)[MARGIN:-MARGIN]
        clip.state, clip.syllable = state[path], syllable[path]
