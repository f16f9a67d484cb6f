"""Steps that move a layer's weights equally far in every direction, which learns in fewer of them.

PyTorch's own Muon takes no convolutions.
"""

import torch
from torch import Tensor

MOMENTUM = 0.95
# Makes a step as large as one of AdamW, so that both can share a rate.
SIZE = 0.2
LINEAR, CUBIC, QUINTIC = 3.4445, -4.775, 2.0315


def evened_out(step: Tensor) -> Tensor:
    """The same directions, each with about the same strength, by Newton-Schulz iteration."""
    rows = step.flatten(1) / (step.norm() + 1e-9)
    for _ in range(5):
        gram = rows @ rows.T
        rows = LINEAR * rows + (CUBIC * gram + QUINTIC * gram @ gram) @ rows
    return SIZE * rows.shape[1] ** 0.5 * rows.reshape(step.shape)


class Muon(torch.optim.Optimizer):
    def __init__(self, weights: list[Tensor], weight_decay: float) -> None:
        super().__init__(weights, {"lr": 0.0, "weight_decay": weight_decay})

    @torch.no_grad()
    def step(self) -> None:
        for group in self.param_groups:
            for weights in group["params"]:
                drift = self.state[weights].setdefault("drift", torch.zeros_like(weights))
                drift.lerp_(weights.grad, 1 - MOMENTUM)
                weights *= 1 - group["lr"] * group["weight_decay"]
                weights -= group["lr"] * evened_out(weights.grad.lerp(drift, MOMENTUM))
