"""Labelled photos, prepared as the server prepares them."""

import json
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

import cv2
import numpy as np

from .arrays import Array, distances

BOARD_GREY = 190
BARE_BOARD = (BOARD_GREY,) * 3
LEVELS = 3
# The boxes on these kinds of photo are longer than the mites inside them.
BOX_TO_MITE = {"tray-tile": 0.78, "close-up": 0.95}
# Two of the debris-only boards also exist with their mites, which are this long.
LENGTH_WITHOUT_MITES = 22.0


@dataclass
class Photo:
    name: str
    kind: str
    levels: list[Array]
    """White-balanced RGB bytes at full, half and quarter size."""
    mites: Array
    """One row of x and y for each mite."""
    mite_length: float
    unsure: Array = field(default_factory=lambda: np.empty((0, 2)))
    """Things that may be mites, and are taught as neither mite nor debris."""

    def is_debris(self, points: Array) -> Array:
        marked = np.vstack([self.mites, self.unsure])
        return np.asarray((distances(points, marked) > 0.8 * self.mite_length).all(axis=1))


def read_rgb(path: Path) -> Array:
    pixels = cv2.imread(str(path))
    if pixels is None:
        raise FileNotFoundError(path)
    return np.ascontiguousarray(pixels[..., ::-1])


def make_grey(pixels: Array, board: Array) -> Array:
    """A yellow board has little blue, and making it fully grey would turn its mites blue."""
    gains = BOARD_GREY / np.maximum(board, 0.6 * board.max())
    return np.asarray(cv2.transform(pixels, np.diag(gains)))


def balance(pixels: Array) -> Array:
    """Makes the board grey. Clipped pixels have lost their colour, so they get no say."""
    sample = pixels[::8, ::8].reshape(-1, 3)
    sample = sample[sample.min(axis=1) < 250]
    by_brightness = sample[np.argsort(sample.sum(axis=1))]
    board = by_brightness[int(0.5 * len(sample)) : int(0.9 * len(sample))].mean(axis=0)
    return make_grey(pixels, board)


def pyramid(pixels: Array) -> list[Array]:
    levels = [pixels]
    while len(levels) < LEVELS:
        levels.append(cv2.resize(levels[-1], None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA))
    return levels


def read_photo(folder: Path, entry: dict[str, Any]) -> Photo:
    boxes = [2 * mite["r"] for mite in entry["mites"]]
    tightening = BOX_TO_MITE.get(entry["kind"], 1.0)
    return Photo(
        name=entry["file"],
        kind=entry["kind"],
        levels=pyramid(balance(read_rgb(folder / entry["file"]))),
        mites=np.array([[mite["x"], mite["y"]] for mite in entry["mites"]]).reshape(-1, 2),
        mite_length=float(np.median(boxes)) * tightening if boxes else LENGTH_WITHOUT_MITES,
    )


def read_photos(folder: Path) -> list[Photo]:
    return [read_photo(folder, entry) for entry in json.loads((folder / "labels.json").read_text())]
