"""Fits the acoustic model to the training split of a speech corpus."""

import argparse
from pathlib import Path

import torch
from align import align_evenly, align_voice
from corpus import Voice, read_voices
from descent import Descent
from network import Network

# From scratch, each of these shares of the time ends with a new alignment.
FIRST_ROUNDS = [0.03, 0.04, 0.1]


def align_all(voices: list[Voice], network: Network) -> None:
    for voice in voices:
        align_voice(voice, network.eval())


def bootstrap(network: Network, voices: list[Voice], checkpoint: Path, minutes: float) -> None:
    """Learns first from syllables and words, where an even alignment is nearly right."""
    aligned = [voice for voice in voices if voice.kind != "sentence"]
    for clip in (clip for voice in aligned for clip in voice.clips):
        align_evenly(clip)
    for share in FIRST_ROUNDS:
        Descent(network, aligned, checkpoint).run(share * minutes)
        align_all(voices, network)
        aligned = voices


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path, help="written as training goes")
    parser.add_argument(
        "--speech",
        nargs=2,
        action="append",
        required=True,
        type=Path,
        metavar=("MANIFEST", "AUDIO_FOLDER"),
    )
    parser.add_argument("--minutes", type=float, default=120)
    parser.add_argument("--start-from", type=Path, help="an earlier checkpoint")
    arguments = parser.parse_args()

    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(0)
    network = Network()
    if arguments.start_from:
        network.load_state_dict(torch.load(arguments.start_from))
    voices = [voice for speech in arguments.speech for voice in read_voices(*speech)]
    if not voices:
        raise ValueError("The manifests have no clips in the train split.")
    minutes = arguments.minutes
    if arguments.start_from:
        align_all(voices, network)
    else:
        bootstrap(network, voices, arguments.checkpoint, minutes)
        minutes *= 1 - sum(FIRST_ROUNDS)
    Descent(network, voices, arguments.checkpoint).run(minutes)


if __name__ == "__main__":
    try:
        main()
    except (OSError, ValueError) as error:
        raise SystemExit(error) from None
