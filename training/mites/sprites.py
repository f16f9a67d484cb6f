"""Mites and crumbs cut out of the photos, and how they are laid on another board."""

from dataclasses import dataclass

import cv2
import numpy as np

from .arrays import Array, Random, pick
from .photos import BOARD_GREY, Photo

SIDE = 48
LENGTH = 28
"""A sprite is SIDE by SIDE RGBA from 0 to 1, around a thing LENGTH pixels long."""
MIDDLE = (SIDE - 1) / 2


@dataclass
class Cutout:
    sprite: Array
    length: float
    ovalness: float


def cut_out(photo: Photo, x: float, y: float) -> Cutout | None:
    """The dark thing at a point, if it lies clear of its neighbours."""
    side = int(photo.mite_length * 2)
    patch = cv2.getRectSubPix(photo.levels[0], (side, side), (x, y))
    grey = cv2.GaussianBlur(patch.mean(axis=2), (0, 0), 0.7)
    board = np.percentile(grey, 80)
    dark = (grey < (board + np.percentile(grey, 4)) / 2).astype(np.uint8)
    outlines, _ = cv2.findContours(dark, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_NONE)
    around = [o for o in outlines if cv2.pointPolygonTest(o, (side / 2, side / 2), False) > 0]
    if not around or len(around[0]) < 20 or around[0].min() < 1 or around[0].max() > side - 2:
        return None
    mask = cv2.drawContours(np.zeros_like(dark), around, 0, (1,), -1)
    ellipse = cv2.fitEllipse(around[0])
    oval = cv2.ellipse(np.zeros_like(dark), ellipse, (1,), -1)
    centre, length = ellipse[0], max(ellipse[1]) + 1
    alpha = np.clip(1.6 * cv2.GaussianBlur(mask.astype(np.float32), (0, 0), 0.8), 0, 1)
    rgba = np.dstack([patch * (BOARD_GREY / 255 / board), alpha]).astype(np.float32)
    move = cv2.getRotationMatrix2D(centre, 0, LENGTH / length)
    move[:, 2] += MIDDLE - np.array(centre)
    ovalness = float((mask & oval).sum() / (mask | oval).sum())
    return Cutout(cv2.warpAffine(rgba, move, (SIDE, SIDE)), length, ovalness)


def cut_mites(photo: Photo) -> list[Array]:
    if photo.mite_length < 16:
        return []
    cutouts = [cut_out(photo, x, y) for x, y in photo.mites]
    return [
        cutout.sprite
        for cutout in cutouts
        if cutout and cutout.ovalness > 0.86 and 0.8 < cutout.length / photo.mite_length < 1.25
    ]


def cut_crumbs(photo: Photo) -> list[Array]:
    dark = (photo.levels[0][..., 1] < 0.5 * BOARD_GREY).astype(np.uint8)
    _, _, stats, centres = cv2.connectedComponentsWithStats(dark)
    area = stats[:, cv2.CC_STAT_AREA] / photo.mite_length**2
    clear = photo.is_debris(centres)
    cutouts = [cut_out(photo, x, y) for x, y in centres[clear & (area > 0.12) & (area < 1.2)]]
    # The most oval ones may be mites that the labels missed.
    return [cutout.sprite for cutout in cutouts if cutout and cutout.ovalness < 0.85]


def paste(random: Random, scene: Array, sprite: Array, at: Array, length: float) -> None:
    """Lays a sprite on the scene at a random angle, with a shadow."""
    reach = int(length) + 2
    left, top = np.maximum(at.astype(int) - reach, 0)
    region = scene[top : int(at[1]) + reach, left : int(at[0]) + reach]
    size = (region.shape[1], region.shape[0])
    scale = length / LENGTH
    layer = sprite[:, :: pick(random, [-1, 1])].copy()
    layer[..., :3] *= layer[..., 3:]
    if scale < 0.8:
        layer = cv2.GaussianBlur(layer, (0, 0), 0.28 / scale)
    move = cv2.getRotationMatrix2D((MIDDLE, MIDDLE), random.uniform(0, 360), scale)
    move[:, 2] += at - (left, top) - MIDDLE
    placed = cv2.warpAffine(layer, move, size)
    move[:, 2] += random.normal(0, 0.07 * length, 2)
    shadow = cv2.GaussianBlur(cv2.warpAffine(layer[..., 3], move, size), (0, 0), 0.08 * length)
    region *= (1 - random.uniform(0, 0.4) * shadow[..., None]) * (1 - placed[..., 3:])
    region += placed[..., :3]
