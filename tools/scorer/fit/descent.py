"""Gradient descent for a set time, in WORKER_COUNT single-threaded processes."""

import multiprocessing
import time
from multiprocessing import connection
from pathlib import Path

import torch
from corpus import Voice
from examples import ExampleSampler
from loss import Loss
from muon import Muon
from network import Network
from torch import Tensor

# The learning rate is set for this batch size.
WORKER_COUNT = 4
EXAMPLES_PER_WORKER = 9
PEAK_RATE = 2.2e-3
MERGER_RATE = 40.0
WARM_UP_STEPS = 60
DECAYING_SHARE = 0.8
REPORT_STEPS = 200
SNAPSHOT_STEPS = 5 * REPORT_STEPS
OUTPUT_LAYERS = ("states", "tones", "judge.attention", "judge.classify.3")


def is_hidden_matrix(name: str, weight: Tensor) -> bool:
    return weight.numel() > 5000 and not name.startswith(OUTPUT_LAYERS)


class Descent:
    """The workers share the weights. Each finds a gradient, then updates its share of them."""

    def __init__(self, network: Network, voices: list[Voice], checkpoint: Path) -> None:
        self.network = network.share_memory().train()
        self.voices = voices
        self.checkpoint = checkpoint
        self.loss = Loss(voices).share_memory()
        self.gradients = {
            weight: torch.zeros(WORKER_COUNT, *weight.shape).share_memory_()  # type: ignore[no-untyped-call]
            for weight in [*network.parameters(), self.loss.merger_log_odds]
        }
        self.progress = multiprocessing.Value("d", 0.0)
        self.barrier = multiprocessing.Barrier(WORKER_COUNT, timeout=300)

    def share_gradients(self, worker: int) -> None:
        torch.nn.utils.clip_grad_norm_(self.network.parameters(), 3, error_if_nonfinite=True)
        for weight, shared in self.gradients.items():
            shared[worker] = weight.grad
        self.barrier.wait()
        for weight, shared in self.gradients.items():
            weight.grad = shared.mean(0)

    def work(self, worker: int, seconds: float, seed: int) -> None:
        torch.manual_seed(seed + worker)
        sampler = ExampleSampler(self.voices, seed + worker)
        by_size = sorted(self.network.named_parameters(), key=lambda named: named[1].numel())
        mine = by_size[worker::WORKER_COUNT]
        muon = Muon([weight for name, weight in mine if is_hidden_matrix(name, weight)])
        others = [weight for name, weight in mine if not is_hidden_matrix(name, weight)]
        adam = torch.optim.AdamW(others, betas=(0.9, 0.98), weight_decay=0.02, fused=True)
        start, step, recent = time.monotonic(), 0, []
        while (progress := self.progress.value) < 1:
            step += 1
            rate = PEAK_RATE * min(1, step / WARM_UP_STEPS, (1 - progress) / DECAYING_SHARE)
            self.network.zero_grad()
            self.loss.zero_grad()
            batch = [sampler.sample_example() for _ in range(EXAMPLES_PER_WORKER)]
            terms = self.loss(self.network, batch)
            terms.sum().backward()
            self.share_gradients(worker)
            adam.param_groups[0]["lr"] = rate
            adam.step()
            muon.step(rate)
            if worker == 0:
                mergers = self.loss.merger_log_odds
                mergers.data.sub_(MERGER_RATE * self.gradients[mergers].mean(0)).clamp_(-6, 3)
                self.progress.value = (time.monotonic() - start) / seconds
                recent.append(terms.detach())
                if step % REPORT_STEPS == 0:
                    self.report(step, torch.stack(recent[-REPORT_STEPS:]).mean(0))
            self.barrier.wait()

    def report(self, step: int, terms: Tensor) -> None:
        print(f"{self.progress.value:.0%}, step {step}, loss {terms.numpy().round(3)}", flush=True)
        torch.save(self.network.state_dict(), self.checkpoint)
        if step % SNAPSHOT_STEPS == 0:
            torch.save(self.network.state_dict(), self.checkpoint.with_suffix(f".{step}.pt"))

    def run(self, minutes: float) -> None:
        seed = int(torch.randint(2**30, ()))
        fork = multiprocessing.get_context("fork")
        workers = [
            fork.Process(target=self.work, args=(worker, 60 * minutes, seed))
            for worker in range(WORKER_COUNT)
        ]
        for process in workers:
            process.start()
        # If one worker exits early, the others would block at the barrier until its timeout.
        connection.wait([process.sentinel for process in workers])
        if self.progress.value < 1:
            self.barrier.abort()
        for process in workers:
            process.join()
        if any(process.exitcode for process in workers):
            raise SystemExit(f"A worker failed. The last checkpoint is {self.checkpoint}.")
        torch.save(self.network.state_dict(), self.checkpoint)
