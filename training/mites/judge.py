"""Trains the judge, which tells mites from the debris that fools the finder."""

from dataclasses import dataclass
from functools import partial

import numpy as np
from torch.nn import functional

from .arrays import Array, Random, distances, log_uniform, pick
from .camera import photograph
from .candidates import crop_around
from .fitting import Batches, fit
from .mining import Pool, Thing
from .networks import CROP_MITE_LENGTH, CROP_SIDE, Judge
from .photos import BARE_BOARD, Photo
from .scenes import Props, beside, random_spot, view
from .sprites import paste
from .wetness import wet

BATCH = 64
STEPS = 2000
RATE = 3e-3
# Some labels are wrong, so none is taken as certain.
MITE, DEBRIS = np.array(0.998, np.float32), np.array(0.002, np.float32)
SHORTEST, LONGEST = 6.5, 26


@dataclass
class Lessons:
    photos: list[Photo]
    props: Props
    mites: Pool
    debris: Pool


def scene_side(length: float) -> int:
    return int(1.2 * length * CROP_SIDE / CROP_MITE_LENGTH) + 2


def crowd(random: Random, props: Props, scene: Array, length: float) -> None:
    """Lays mites and crumbs against the thing in the middle."""
    taken = np.full((1, 2), (len(scene) - 1) / 2)
    for _ in range(pick(random, [1, 1, 2, 4])):
        spot = beside(random, taken[0], length)
        if (distances(spot[None], taken) > 0.65 * length).all():
            sprite = props.mite(random) if random.random() < 0.6 else props.crumb(random)
            paste(random, scene, sprite, spot, length * random.uniform(0.85, 1.1))
            taken = np.vstack([taken, spot])


def shoot(random: Random, scene: Array, length: float) -> Array:
    """Crops the middle of a scene as loosely as the finder would."""
    middle = np.full(2, (len(scene) - 1) / 2)
    if random.random() < 0.14:
        wet(random, scene, middle, length)
    pixels = photograph(random, scene, length)
    if random.random() < 0.04:
        photo_edge = round(len(scene) / 2 + random.uniform(0.15, 0.7) * length)
        np.rot90(pixels, int(random.integers(4)))[photo_edge:] = BARE_BOARD
    at = middle + random.normal(0, 0.045 * length, 2)
    return crop_around(pixels, at, length * random.lognormal(0, 0.08))


def real_crop(random: Random, props: Props, thing: Thing) -> Array:
    length = min(log_uniform(random, SHORTEST, LONGEST), thing.length * random.uniform(0.8, 1.2))
    scene, _ = view(random, thing.photo, thing.at, length / thing.length, scene_side(length))
    if random.random() < 0.06:
        crowd(random, props, scene, length)
    return shoot(random, scene, length)


def composed_crop(random: Random, lessons: Lessons, sprite: Array) -> Array:
    photo = pick(random, lessons.photos)
    length = min(log_uniform(random, SHORTEST, LONGEST), 1.4 * photo.mite_length)
    side = scene_side(length)
    scene, _ = view(random, photo, random_spot(random, photo), length / photo.mite_length, side)
    if random.random() < 0.3:
        crowd(random, lessons.props, scene, length)
    paste(random, scene, sprite, np.full(2, (side - 1) / 2), length)
    return shoot(random, scene, length)


def example(lessons: Lessons, random: Random) -> tuple[Array, Array]:
    sort = random.random()
    if sort < 0.21:
        return real_crop(random, lessons.props, lessons.mites.draw(random)), MITE
    if sort < 0.39:
        return composed_crop(random, lessons, lessons.props.mite(random)), MITE
    # Crumbs are pasted too, or the marks of pasting would give the mites away.
    if sort < 0.47:
        return composed_crop(random, lessons, lessons.props.crumb(random)), DEBRIS
    return real_crop(random, lessons.props, lessons.debris.draw(random)), DEBRIS


def train_judge(judge: Judge, lessons: Lessons, seed: int, round_number: int) -> None:
    """Later rounds have better chosen debris to learn from, so they are longer."""
    steps = STEPS * round_number
    batches = Batches(partial(example, lessons), BATCH, steps, 1000 * seed + round_number)
    fit(judge, batches, functional.binary_cross_entropy_with_logits, RATE / round_number**0.5)
