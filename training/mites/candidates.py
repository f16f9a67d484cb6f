"""Runs the networks over a whole photo, as the server does."""

import cv2
import numpy as np
import torch
from torch.nn import functional

from .arrays import Array
from .networks import CELL, CROP_MITE_LENGTH, CROP_SIDE, TYPICAL_LENGTH, Finder, Judge
from .photos import BARE_BOARD

LENGTH, SCORE = 2, 3
"""A candidate is a row of x, y, length and a score from 0 to 1."""
MIN_LOGIT = -3.0
SHORTEST_WHEN_HALVED = 8
SHORTEST_CROPPED = 13


@torch.no_grad()
def peaks(finder: Finder, pixels: Array, step: int) -> Array:
    answer = finder(torch.from_numpy(pixels)[None])[0]
    highest = functional.max_pool2d(answer[:1], 3, 1, 1)[0]
    rows, columns = np.nonzero(((answer[0] == highest) & (highest > MIN_LOGIT)).numpy())
    logit, across, down, log_length = answer.numpy()[:, rows, columns]
    x = ((columns + across) * CELL + 0.5) * step - 0.5
    y = ((rows + down) * CELL + 0.5) * step - 0.5
    length = TYPICAL_LENGTH * np.exp(log_length)
    found = np.column_stack([x, y, length * step, 1 / (1 + np.exp(-logit))])
    return found if step == 1 else np.asarray(found[length > SHORTEST_WHEN_HALVED])


def find_candidates(finder: Finder, levels: list[Array], limit: int) -> Array:
    found = np.vstack([peaks(finder, pixels, 2**level) for level, pixels in enumerate(levels)])
    found = found[np.argsort(-found[:, SCORE])]
    kept: list[Array] = []
    while len(found) and len(kept) < limit:
        best = found[0]
        kept.append(best.copy())
        away = np.linalg.norm(found[:, :2] - best[:2], axis=1)
        found = found[away > 0.55 * np.minimum(found[:, LENGTH], best[LENGTH])]
    return np.array(kept).reshape(-1, 4)


def crop_around(pixels: Array, at: Array, length: float) -> Array:
    scale = CROP_MITE_LENGTH / length
    move = np.column_stack([np.eye(2) * scale, (CROP_SIDE - 1) / 2 - at * scale])
    size = (CROP_SIDE, CROP_SIDE)
    return np.asarray(cv2.warpAffine(pixels, move, size, borderValue=BARE_BOARD))


def crop_of(levels: list[Array], candidate: Array) -> Array:
    level = int(np.clip(np.log2(candidate[LENGTH] / SHORTEST_CROPPED), 0, len(levels) - 1))
    step = 2**level
    return crop_around(levels[level], (candidate[:2] + 0.5) / step - 0.5, candidate[LENGTH] / step)


@torch.no_grad()
def judge_candidates(judge: Judge, levels: list[Array], candidates: Array) -> Array:
    """The same candidates, with the judge's confidence as their score."""
    if len(candidates) == 0:
        return candidates
    crops = torch.from_numpy(np.stack([crop_of(levels, candidate) for candidate in candidates]))
    logits = torch.cat([judge(part) for part in crops.split(64)])
    return np.column_stack([candidates[:, :SCORE], logits.sigmoid().numpy()])
