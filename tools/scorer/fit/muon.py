"""The Muon optimiser in float32. PyTorch's own computes in bfloat16, which is slow on most CPUs."""

import torch
from torch import Tensor

MOMENTUM = 0.93
WEIGHT_DECAY = 0.1


def orthogonalise(matrix: Tensor) -> Tensor:
    """Brings every singular value near 1, by Newton-Schulz iteration."""
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalise(matrix.T).T
    matrix = matrix / (matrix.square().sum().sqrt() + 1e-7)
    for _ in range(4):
        gram = matrix @ matrix.T
        polynomial = torch.addmm(gram, gram, gram, beta=-4.775, alpha=2.0315)
        matrix = torch.addmm(matrix, polynomial, matrix, beta=3.4445)
    return matrix


class Muon:
    def __init__(self, weights: list[Tensor]) -> None:
        self.velocities = {weight: torch.zeros_like(weight) for weight in weights}

    @torch.no_grad()
    def step(self, rate: float) -> None:
        for weight, velocity in self.velocities.items():
            assert weight.grad is not None
            velocity.lerp_(weight.grad, 1 - MOMENTUM)
            direction = orthogonalise(weight.grad.lerp(velocity, MOMENTUM).flatten(1))
            # This scale gives the step the size that AdamW's would have.
            scale = 0.2 * max(direction.shape) ** 0.5
            weight.mul_(1 - rate * WEIGHT_DECAY).sub_(
                direction.reshape_as(weight), alpha=rate * scale
            )
