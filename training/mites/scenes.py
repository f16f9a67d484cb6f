"""The raw material of training pictures: views of the photos, and things to lay on them."""

import cv2
import numpy as np

from .arrays import Array, Random, pick
from .drawing import draw_crumb, draw_mite, recolour
from .photos import BARE_BOARD, BOARD_GREY, LEVELS, Photo
from .sprites import cut_crumbs, cut_mites


class Props:
    def __init__(self, photos: list[Photo]) -> None:
        self.mites = [sprite for photo in photos for sprite in cut_mites(photo)]
        self.crumbs = [sprite for photo in photos for sprite in cut_crumbs(photo)[:200]]

    def mite(self, random: Random) -> Array:
        if random.random() < 0.4:
            return draw_mite(random)
        sprite = pick(random, self.mites)
        return recolour(random, sprite) if random.random() < 0.5 else sprite

    def crumb(self, random: Random) -> Array:
        if random.random() < 0.5:
            return draw_crumb(random)
        return pick(random, self.crumbs)


def view(random: Random, photo: Photo, at: Array, scale: float, side: int) -> tuple[Array, Array]:
    """A turned and scaled square of a photo, from 0 to 1, and where the photo's mites fall."""
    level = min(max(int(np.log2(1.3 / scale)), 0), LEVELS - 1)
    step = 2**level
    turn = cv2.getRotationMatrix2D((0, 0), random.uniform(0, 360), scale)[:, :2]
    turn[0] *= pick(random, [-1, 1]) * random.uniform(0.91, 1.09)
    middle = (side - 1) / 2
    move = np.column_stack([turn * step, middle - turn @ (at - (step - 1) / 2)])
    pixels = cv2.warpAffine(
        photo.levels[level], move, (side, side), flags=cv2.INTER_CUBIC, borderValue=BARE_BOARD
    )
    return pixels.astype(np.float32) / 255, (photo.mites - at) @ turn.T + middle


def random_spot(random: Random, photo: Photo) -> Array:
    """Prefers scattered debris to bare board, and to heaps too dark for a mite to show on."""
    height, width = photo.levels[2].shape[:2]
    spots = random.integers(8, (width - 8, height - 8), (4, 2))
    shade = photo.levels[2][spots[:, 1], spots[:, 0], 1] / BOARD_GREY
    return np.asarray(spots[np.abs(shade - 0.8).argmin()] * 4.0)


def beside(random: Random, at: Array, length: float) -> Array:
    """Where a neighbour lies that touches the thing at a spot, or nearly does."""
    angle = random.uniform(0, 2 * np.pi)
    away = random.triangular(0.7, 0.8, 1.2) * length
    return np.asarray(at + away * np.array([np.cos(angle), np.sin(angle)]))
