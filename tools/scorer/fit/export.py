"""Averages checkpoints, and writes the ONNX graphs and the sound table that the scorer loads."""

import argparse
import json
from pathlib import Path
from typing import BinaryIO

import torch
from features import SAMPLE_RATE, is_voiced, mean_log_pitch, mean_spectrum, measure, normalise
from network import FRAMES_PER_STEP, WIDTH, Network, Verdict
from sounds import FINALS, INITIALS, RHOTIC, SILENCE, STATE_COUNT, final_states, glide, onset_states
from torch import Tensor, nn

# A long, clear vowel can pass for a hum, which the model learns as silence. Voicing overrules that.
VOICED_PENALTY = 14.0 * (torch.arange(STATE_COUNT) == SILENCE)


class Listener(nn.Module):
    """From a whole recording's samples to its encoded steps and their state probabilities."""

    def __init__(self, network: Network) -> None:
        super().__init__()
        self.network = network

    def forward(self, samples: Tensor) -> tuple[Tensor, Tensor]:
        measures = measure(samples)
        features = normalise(measures, mean_spectrum(measures), mean_log_pitch(measures))
        encoded = self.network.encoder(features[None])[0]
        voiced = is_voiced(measures).reshape(-1, FRAMES_PER_STEP).mean(1, keepdim=True)
        return encoded, (self.network.states(encoded) - voiced * VOICED_PENALTY).softmax(1)


def write_graph(module: nn.Module, inputs: dict[str, Tensor], outputs: list[str], to: Path) -> None:
    torch.onnx.export(
        module.eval(),
        tuple(inputs.values()),
        to,
        input_names=list(inputs),
        output_names=outputs,
        dynamic_axes={name: {0: f"{name}_length"} for name in [*inputs, *outputs]},
        opset_version=17,
        dynamo=False,
    )


def write_sounds(to: Path) -> None:
    sounds = {
        "silence": SILENCE,
        "rhotic": RHOTIC,
        "initials": [{"name": name, "states": onset_states(name)} for name in INITIALS],
        "finals": [
            {"name": name, "states": final_states(name), "glide": onset_states(glide(name))}
            for name in FINALS
        ],
    }
    to.write_text(json.dumps(sounds) + "\n")


def average_checkpoints(files: list[BinaryIO]) -> dict[str, Tensor]:
    """The mean of a run's checkpoints overfits less than its last checkpoint."""
    states = [torch.load(file) for file in files]
    return {name: torch.stack([state[name] for state in states]).mean(0) for name in states[0]}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoints", type=argparse.FileType("rb"), nargs="+")
    parser.add_argument("output_directory", type=Path, help="usually functions/model")
    arguments = parser.parse_args()
    network = Network()
    network.load_state_dict(average_checkpoints(arguments.checkpoints))
    output_directory: Path = arguments.output_directory
    output_directory.mkdir(parents=True, exist_ok=True)
    recording = {"samples": torch.randn(2 * SAMPLE_RATE)}
    encoder_outputs = ["encoded", "states"]
    write_graph(Listener(network), recording, encoder_outputs, output_directory / "encoder.onnx")
    syllables = {"encoded": torch.randn(40, WIDTH), "spans": torch.tensor([[0.0, 9], [9, 30]])}
    write_graph(network.judge, syllables, list(Verdict._fields), output_directory / "judge.onnx")
    write_sounds(output_directory / "sounds.json")


if __name__ == "__main__":
    main()
