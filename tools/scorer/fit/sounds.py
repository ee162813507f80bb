"""The sounds that the model tells apart, and the frame states that spell each syllable."""

import re
from functools import cache
from typing import NamedTuple

INITIALS = [*"bpmfdtnlgkhjqx", "zh", "ch", "sh", *"rzcs", ""]
# The glides have frame states of their own, though none is an initial.
ONSETS = [*INITIALS, "y", "w", "yu"]
# "-i" is the vowel of both zi and zhi, so that the two differ in the initial alone.
FINALS = [
    *("a", "o", "e", "ai", "ei", "ao", "ou", "an", "en", "ang", "eng", "ong", "er"),
    *("i", "ia", "ie", "iao", "iou", "ian", "in", "iang", "ing", "iong"),
    *("u", "ua", "uo", "uai", "uei", "uan", "uen", "uang", "ueng"),
    *("v", "ve", "van", "vn", "-i"),
]
TONE_COUNT = 5

SILENCE = 0
ONSET_STATES = 2
FINAL_STATES = 3
FIRST_FINAL_STATE = 1 + ONSET_STATES * len(ONSETS)
RHOTIC = FIRST_FINAL_STATE + FINAL_STATES * len(FINALS)
STATE_COUNT = RHOTIC + 1

MERGED_INITIALS = [("z", "zh"), ("c", "ch"), ("s", "sh"), ("n", "l"), ("f", "h")]
MERGED_FINALS = [("in", "ing"), ("en", "eng"), ("an", "ang")]

SYLLABLE = re.compile(r"([zcs]h|[bpmfdtnlgkhjqxrzcs])?(er(?<![a-z]er)|[a-z]+?)(r?)([1-5])")
FULL_SPELLINGS = [
    ("^yu", "v"),
    ("^yi?", "i"),
    ("^wu?", "u"),
    ("^iu$", "iou"),
    ("^ui$", "uei"),
    ("^un$", "uen"),
]


class Sound(NamedTuple):
    """One syllable, as indexes into INITIALS, FINALS and the five tones."""

    initial: int
    final: int
    tone: int
    rhotic: bool


@cache
def parse(pinyin: str) -> Sound:
    """Reads numbered pinyin, such as zhuang4 or nar3."""
    match = SYLLABLE.fullmatch(pinyin)
    if not match:
        raise ValueError(f"{pinyin} is not numbered pinyin")
    initial, final, erhua, tone = match.groups("")
    if initial in ("j", "q", "x"):
        final = re.sub("^u", "v", final)
    for short, full in FULL_SPELLINGS:
        final = re.sub(short, full, final)
    if final == "i" and initial in ("z", "c", "s", "zh", "ch", "sh", "r"):
        final = "-i"
    rhotic = bool(erhua) or final == "er"
    return Sound(INITIALS.index(initial), FINALS.index(final), int(tone) - 1, rhotic)


def glide(final: str) -> str:
    """How a final begins when it has no initial."""
    return {"i": "y", "u": "w", "v": "yu"}.get(final[0], "")


def onset_states(onset: str) -> list[int]:
    first = 1 + ONSET_STATES * ONSETS.index(onset)
    return list(range(first, first + ONSET_STATES)) if onset else []


def final_states(final: str) -> list[int]:
    first = FIRST_FINAL_STATE + FINAL_STATES * FINALS.index(final)
    return list(range(first, first + FINAL_STATES))


@cache
def states(sound: Sound) -> list[int]:
    """The frame states that a reading of the syllable passes through, in order."""
    final = FINALS[sound.final]
    chain = onset_states(INITIALS[sound.initial] or glide(final)) + final_states(final)
    return [*chain[:-1], RHOTIC] if sound.rhotic else chain
