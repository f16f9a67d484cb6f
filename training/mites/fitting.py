"""The training loop that both networks share."""

import logging
from collections.abc import Callable
from dataclasses import dataclass

import numpy as np
import torch
from torch import Tensor, nn
from torch.utils.data import DataLoader, Dataset

from .arrays import Array, Random

REPORT_EVERY = 250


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


def fit(
    network: nn.Module, batches: Batches, loss_of: Callable[[Tensor, Tensor], Tensor], rate: float
) -> None:
    torch.manual_seed(batches.seed)
    network.to(memory_format=torch.channels_last).train()
    optimizer = torch.optim.AdamW(network.parameters(), weight_decay=0.05)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, rate, len(batches), pct_start=0.05)
    total = 0.0
    for step, (pixels, targets) in enumerate(DataLoader(batches, None), 1):
        loss = loss_of(network(pixels), targets)
        optimizer.zero_grad()
        loss.backward()
        optimizer.step()
        schedule.step()
        total += loss.item()
        if step % REPORT_EVERY == 0:
            name = type(network).__name__
            logging.info("%s %d/%d: loss %.4f", name, step, len(batches), total / REPORT_EVERY)
            total = 0.0
    network.eval()
