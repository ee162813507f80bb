"""Writes a checkpoint as the two ONNX graphs and the table of sounds that the scorer loads."""

import argparse
import json
from pathlib import Path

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


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=argparse.FileType("rb"))
    parser.add_argument("folder", type=Path, help="usually functions/model")
    arguments = parser.parse_args()
    network = Network()
    network.load_state_dict(torch.load(arguments.checkpoint))
    folder: Path = arguments.folder
    folder.mkdir(parents=True, exist_ok=True)
    recording = {"samples": torch.randn(2 * SAMPLE_RATE)}
    write_graph(Listener(network), recording, ["encoded", "states"], folder / "encoder.onnx")
    syllables = {"encoded": torch.randn(40, WIDTH), "spans": torch.tensor([[0.0, 9], [9, 30]])}
    write_graph(network.judge, syllables, list(Verdict._fields), folder / "judge.onnx")
    write_sounds(folder / "sounds.json")


if __name__ == "__main__":
    main()
