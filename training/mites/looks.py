"""Whole photos made to look like another keeper's, by other means than training uses."""

from collections.abc import Callable

import cv2
import numpy as np

from .arrays import Array, Random


def to_lab(pixels: Array) -> Array:
    return np.asarray(cv2.cvtColor(pixels.astype(np.float32) / 255, cv2.COLOR_RGB2Lab))


def from_lab(lab: Array) -> Array:
    return np.asarray(cv2.cvtColor(lab, cv2.COLOR_Lab2RGB) * 255).clip(0, 255).astype(np.uint8)


def lightness(lab: Array) -> Array:
    """1 on the board, and 0 on what is black."""
    return np.asarray(lab[..., :1] / np.percentile(lab[..., 0], 70)).clip(0, 1)


def yellow_tray(_random: Random, pixels: Array) -> Array:
    lab = to_lab(pixels)
    lab += lightness(lab) ** 2 * np.array([4, 6, 70], np.float32)
    return from_lab(lab)


def chestnut(_random: Random, pixels: Array) -> Array:
    """A camera that opens up the shadows, and finds brown in them."""
    lab = to_lab(pixels)
    lab += (1 - lightness(lab)) ** 2 * np.array([24, 26, 24], np.float32)
    return from_lab(lab)


def dim_bulb(random: Random, pixels: Array) -> Array:
    """Few, warm photons, and the smoothing that a phone then applies."""
    photons = random.poisson((pixels / 255) ** 2.2 * [900, 540, 200])
    noisy = (255 * (photons / 2000) ** (1 / 2.2)).astype(np.uint8)
    return np.asarray(cv2.bilateralFilter(noisy, 5, 14, 2))


LOOKS: dict[str, Callable[[Random, Array], Array]] = {
    "yellow": yellow_tray,
    "chestnut": chestnut,
    "dim": dim_bulb,
}
