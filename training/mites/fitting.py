"""The training loop that both networks share."""

import logging
from collections.abc import Callable
from dataclasses import dataclass

import numpy as np
import torch
from torch import Tensor, nn
from torch.optim.lr_scheduler import OneCycleLR
from torch.utils.data import DataLoader, Dataset

from .arrays import Array, Random
from .muon import Muon

REPORT_EVERY = 250
WEIGHT_DECAY = 0.05


@dataclass
class Batches(Dataset):
    """Each batch has its own seed, so it is the same whatever came before it."""

    example: Callable[[Random], tuple[Array, Array]]
    size: int
    count: int
    seed: int

    def __len__(self) -> int:
        return self.count

    def __getitem__(self, index: int) -> list[Array]:
        random = np.random.default_rng([self.seed, index])
        examples = [self.example(random) for _ in range(self.size)]
        return [np.stack(part) for part in zip(*examples, strict=True)]


def optimizers_for(network: nn.Module) -> list[torch.optim.Optimizer]:
    """Muon for the inner layers, and AdamW for the biases, the scales and the answer."""
    inner = [each for each in network.parameters() if each.ndim > 1][:-1]
    rest = [each for each in network.parameters() if all(each is not other for other in inner)]
    return [Muon(inner, WEIGHT_DECAY), torch.optim.AdamW(rest, weight_decay=0)]


def fit(
    network: nn.Module, batches: Batches, loss_of: Callable[[Tensor, Tensor], Tensor], rate: float
) -> None:
    torch.manual_seed(batches.seed)
    network.to(memory_format=torch.channels_last).train()
    schedules = [
        OneCycleLR(optimizer, rate, len(batches), pct_start=0.05, cycle_momentum=False)
        for optimizer in optimizers_for(network)
    ]
    total = 0.0
    for step, (pixels, targets) in enumerate(DataLoader(batches, None), 1):
        loss = loss_of(network(pixels), targets)
        network.zero_grad()
        loss.backward()
        for schedule in schedules:
            schedule.optimizer.step()
            schedule.step()
        total += loss.item()
        if step % REPORT_EVERY == 0:
            name = type(network).__name__
            logging.info("%s %d/%d: loss %.4f", name, step, len(batches), total / REPORT_EVERY)
            total = 0.0
    network.eval()
