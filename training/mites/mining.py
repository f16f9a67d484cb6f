"""Sorts the finder's proposals into mites and debris, for the judge to learn from."""

from dataclasses import dataclass

import numpy as np

from .arrays import Array, Random, distances
from .candidates import LENGTH, SCORE, judge_candidates
from .networks import Judge
from .photos import Photo

# The close-ups have little debris, and the tiles show the debris of one tray three times.
DEBRIS_WEIGHTS = {"close-up": 3, "tray-tile": 0.35}
LOOSELY_LABELLED = {"close-up", "tray-tile"}


@dataclass
class Thing:
    photo: Photo
    at: Array
    length: float
    weight: float


class Pool:
    def __init__(self, things: list[Thing]) -> None:
        self.things = things
        self.running_weight = np.cumsum([thing.weight for thing in things])

    def draw(self, random: Random) -> Thing:
        index = np.searchsorted(self.running_weight, random.uniform(0, self.running_weight[-1]))
        return self.things[int(index)]


def things(photo: Photo, candidates: Array, weights: Array) -> list[Thing]:
    pairs = zip(candidates, weights, strict=True)
    return [Thing(photo, row[:2], float(row[LENGTH]), weight) for row, weight in pairs]


def mites_of(photo: Photo, candidates: Array) -> list[Thing]:
    """A label on something of the wrong size or look is likely a mistake, and counts less."""
    sized = candidates[np.abs(np.log(candidates[:, LENGTH] / photo.mite_length)) < 0.35]
    labelled = sized[(distances(sized, photo.mites) < 0.4 * photo.mite_length).any(axis=1)]
    # One crowded tray holds most of the labels, and must not drown out the other photos.
    weights = np.full(len(labelled), 1 / (len(labelled) + 20))
    if photo.kind in LOOSELY_LABELLED:
        weights *= np.minimum(labelled[:, SCORE], 0.5)
    return things(photo, labelled, weights)


def debris_of(photo: Photo, candidates: Array) -> list[Thing]:
    debris = candidates[photo.is_debris(candidates)]
    weights = (0.01 + debris[:, SCORE]) * DEBRIS_WEIGHTS.get(photo.kind, 1)
    # A tiny speck looks just like a mite from afar, and only the size vote can tell them apart.
    weights[debris[:, LENGTH] < 0.55 * photo.mite_length] *= 0.25
    if photo.kind in LOOSELY_LABELLED:
        # What has a mite's look and size may be one that the labels missed.
        sized = np.abs(np.log(debris[:, LENGTH] / photo.mite_length)) < 0.25
        weights[sized & (debris[:, SCORE] > 0.8)] = 0
    return things(photo, debris, weights)


def mine(photos: list[Photo], found: list[Array], judge: Judge | None) -> tuple[Pool, Pool]:
    """Debris weighs more the more it fools the judge, or the finder while there is no judge."""
    mites: list[Thing] = []
    debris: list[Thing] = []
    for photo, candidates in zip(photos, found, strict=True):
        scored = judge_candidates(judge, photo.levels, candidates) if judge else candidates
        mites += mites_of(photo, scored)
        debris += debris_of(photo, scored)
    return Pool(mites), Pool(debris)
