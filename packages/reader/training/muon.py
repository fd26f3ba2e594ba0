"""Momentum with orthogonalised steps (Muon). PyTorch's own takes no convolutions, and one matrix at a time."""

from collections import defaultdict

import torch
from torch import Tensor

MOMENTUM = 0.95
WEIGHT_DECAY = 0.05


def orthogonalise(matrices: Tensor) -> Tensor:
    """Five Newton-Schulz steps, on matrices no taller than they are wide."""
    result = matrices / (matrices.norm(dim=(1, 2), keepdim=True) + 1e-7)
    for _ in range(5):
        gram = result @ result.mT
        result = torch.baddbmm(result, torch.baddbmm(gram, gram, gram, beta=-4.775, alpha=2.0315), result, beta=3.4445)
    return result


class Muon:
    def __init__(self, weights: list[Tensor]) -> None:
        by_shape = defaultdict(list)
        for weight in weights:
            by_shape[weight.shape].append(weight)
        self.groups = [(group, torch.zeros_like(torch.stack(group).flatten(2))) for group in by_shape.values()]

    @torch.no_grad()
    def step(self, rate: float) -> None:
        for group, momentum in self.groups:
            gradients = torch.stack([weight.grad for weight in group]).flatten(2)
            ahead = gradients.lerp(momentum.lerp_(gradients, 1 - MOMENTUM), MOMENTUM)
            steps = orthogonalise(ahead.mT).mT if ahead.shape[1] > ahead.shape[2] else orthogonalise(ahead)
            torch._foreach_mul_(group, 1 - rate * WEIGHT_DECAY)
            size = 0.2 * max(ahead.shape[1:]) ** 0.5
            torch._foreach_add_(group, steps.reshape(len(group), *group[0].shape).unbind(), alpha=-rate * size)
