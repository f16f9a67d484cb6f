"""Which photos teach the networks, and which are kept back to check them."""

import csv
from pathlib import Path

import numpy as np

from .arrays import Array
from .photos import Photo, balance, pyramid, read_photos, read_rgb

MODEL_LABELS = Path(__file__).parent.parent / "model-labels.csv"
HELD_OUT_DEBRIS = ["vales_13.jpg", "vales_16.jpg", "vales_19.jpg"]
# vales_4 is vales_16 before its mites were blanked out, so the two stay together.
HELD_OUT_BOARDS = ["divason_IMG_5582.jpg", "vales_4.jpg", "vales_7.jpg", "vales_9.jpg"]


def model_labels(name: str, verdict: str) -> Array:
    """Rows of x, y and length."""
    with MODEL_LABELS.open() as file:
        rows = [row for row in csv.DictReader(file) if row["file"] == name]
    marks = [[row["x"], row["y"], row["length"]] for row in rows if row["verdict"] == verdict]
    return np.array(marks, dtype=float).reshape(-1, 3)


def read_model_labelled(path: Path) -> Photo:
    mites = model_labels(path.name, "mite")
    return Photo(
        name=path.name,
        kind="model-labelled",
        levels=pyramid(balance(read_rgb(path))),
        mites=mites[:, :2],
        mite_length=float(np.median(mites[:, 2])),
        unsure=model_labels(path.name, "unsure")[:, :2],
    )


def training_photos(data: Path) -> list[Photo]:
    boards = [read_model_labelled(path) for path in sorted(data.glob("boards-unlabelled/*.jpg"))]
    photos = read_photos(data / "train") + boards
    return [photo for photo in photos if photo.name not in HELD_OUT_DEBRIS + HELD_OUT_BOARDS]
