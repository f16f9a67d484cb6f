"""Trains the finder, which proposes everything that may be a mite 6 to 20 pixels long."""

from functools import partial

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from .arrays import Array, Random, distances, log_uniform, pick
from .camera import photograph
from .fitting import Batches, fit
from .networks import CELL, TYPICAL_LENGTH, Finder
from .photos import Photo
from .scenes import Props, beside, random_spot, view
from .sprites import paste
from .wetness import wet

SIDE = 80
BATCH = 16
STEPS = 4000
RATE = 5e-3
CELL_Y, CELL_X = np.mgrid[0:SIDE:CELL, 0:SIDE:CELL]
HEAT, OFFSET_X, OFFSET_Y, LOG_LENGTH, TRUST = range(5)


def mark(target: Array, at: Array, length: float, trust: float, is_mite: bool) -> None:
    """`trust` says how exact the position and the length are."""
    away = np.hypot(CELL_X - at[0], CELL_Y - at[1])
    near = away <= max(away.min(), CELL)
    target[OFFSET_X, near] = (at[0] - CELL_X[near]) / CELL
    target[OFFSET_Y, near] = (at[1] - CELL_Y[near]) / CELL
    target[LOG_LENGTH, near] = np.log(length / TYPICAL_LENGTH)
    target[TRUST, near] = trust
    if is_mite:
        heat = np.exp((away.min() ** 2 - away**2) / (2 * (1.5 + 0.15 * length) ** 2))
        target[HEAT] = np.maximum(target[HEAT], heat)


def example(photos: list[Photo], props: Props, random: Random) -> tuple[Array, Array]:
    photo = pick(random, photos)
    length = log_uniform(random, 6, 20)
    at = random_spot(random, photo)
    if len(photo.mites) and random.random() < 0.7:
        at = random.choice(photo.mites) + random.uniform(-28, 28, 2) * photo.mite_length / length
    scene, taken = view(random, photo, at, length / photo.mite_length, SIDE)
    taken = taken[((taken > -1) & (taken < SIDE)).all(axis=1)]
    target = np.zeros((5, *CELL_X.shape), np.float32)
    for mite in taken:
        mark(target, mite, length, trust=0.2, is_mite=True)
    for spot in random.uniform(1, SIDE - 1, (random.integers(6), 2)):
        if len(taken) and random.random() < 0.25:
            spot = beside(random, taken[-1], length).clip(1, SIDE - 1)
        if (distances(spot[None], taken) < 0.7 * length).any():
            continue
        is_mite = random.random() < 0.55
        size = length * (random.uniform(0.85, 1.15) if is_mite else random.uniform(0.4, 1.3))
        paste(random, scene, props.mite(random) if is_mite else props.crumb(random), spot, size)
        if random.random() < 0.1:
            wet(random, scene, spot, size)
        mark(target, spot, size, trust=1 if is_mite else 0.3, is_mite=is_mite)
        taken = np.vstack([taken, spot])
    return photograph(random, scene, length), target


def loss_of(answer: Tensor, target: Tensor) -> Tensor:
    """A focal loss on the heat map, which forgives cells beside a mite, and L1 on the rest."""
    logit, heat = answer[:, HEAT], target[:, HEAT]
    chance, is_centre = logit.sigmoid(), heat > 0.9999
    missed = -functional.logsigmoid(logit) * (1 - chance) ** 2
    invented = -functional.logsigmoid(-logit) * chance**2 * (1 - heat) ** 4
    finding = torch.where(is_centre, missed, invented).sum() / is_centre.sum().clamp(min=1)
    error = (answer[:, OFFSET_X:] - target[:, OFFSET_X:TRUST]).abs()
    weighted = (error[:, 0] + error[:, 1] + 4 * error[:, 2]) * target[:, TRUST]
    return finding + weighted.sum() / target[:, TRUST].sum().clamp(min=1)


def train_finder(finder: Finder, photos: list[Photo], props: Props, seed: int) -> None:
    # Nearly every cell is empty, and starting there saves the first few hundred steps.
    finder.layers[-1].bias.data[HEAT] = -4
    fit(finder, Batches(partial(example, photos, props), BATCH, STEPS, seed), loss_of, RATE)
