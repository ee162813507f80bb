"""Synthetic pitch contours of the four full tones in citation form."""

import numpy as np
from corpus import Floats
from numpy.random import Generator
from scipy.interpolate import CubicSpline

# Indexed by tone, variant and knot. Values are Chao tone levels at evenly spaced times.
TONE_LEVELS = np.array(
    [
        [[4.7, 4.8, 4.8, 4.8, 4.8], [4.4, 4.3, 4.2, 4.2, 4.1]],  # 55 and 44
        [[2.6, 2.5, 3.2, 4.4, 5.2], [3.1, 2.7, 2.7, 3.1, 3.7]],  # 35 and 324
        [[2.3, 1.3, 0.8, 1.4, 2.9], [2.9, 2.3, 1.6, 1.1, 1.0]],  # 214 and 21
        [[5.5, 5.0, 3.6, 2.2, 1.3], [5.0, 4.9, 4.4, 3.6, 2.8]],  # 51 and 53
    ]
)
FULL_TONE_COUNT, _, KNOT_COUNT = TONE_LEVELS.shape
# The Chao level of a speaker's mean pitch over a list with balanced tones.
MEAN_LEVEL = 3.5
SPLINE_BASIS = CubicSpline(np.linspace(0, 1, KNOT_COUNT), np.eye(KNOT_COUNT), bc_type="natural")


def sample_contour(random: Generator, tone: int, frame_count: int, level_step: float) -> Floats:
    """Returns log pitch relative to the speaker's mean. `level_step` is log pitch per level."""
    full, reduced = TONE_LEVELS[tone]
    knots = full + (reduced - full) * random.beta(0.7, 0.7)
    knots += random.normal(0, 0.28) + random.normal(0, 0.09, KNOT_COUNT)
    times = np.linspace(0, 1, frame_count) ** np.exp(random.normal(0.05, 0.18))
    return np.asarray((SPLINE_BASIS(times) @ knots - MEAN_LEVEL) * level_step, np.float32)
