"""Trains the judge, which tells mites from the debris that fools the finder."""

from dataclasses import dataclass
from functools import partial

import numpy as np
from torch.nn import functional

from .arrays import Array, Random, log_uniform, pick
from .camera import photograph
from .candidates import crop_around
from .fitting import Batches, fit
from .mining import Pool, Thing
from .networks import CROP_MITE_LENGTH, CROP_SIDE, Judge
from .photos import BARE_BOARD, Photo
from .scenes import Props, random_spot, view
from .sprites import paste

BATCH = 64
STEPS = 3000
RATE = 3e-3
# Some labels are wrong, so none is taken as certain.
MITE, DEBRIS = np.array(0.998, np.float32), np.array(0.002, np.float32)
SHORTEST, LONGEST = 8, 22


@dataclass
class Lessons:
    photos: list[Photo]
    props: Props
    mites: Pool
    debris: Pool


def scene_side(length: float) -> int:
    return int(1.2 * length * CROP_SIDE / CROP_MITE_LENGTH) + 2


def shoot(random: Random, scene: Array, length: float) -> Array:
    """Crops the middle of a scene as loosely as the finder would."""
    at = (len(scene) - 1) / 2 + random.normal(0, 0.04 * length, 2)
    pixels = photograph(random, scene, length)
    if random.random() < 0.05:
        photo_edge = round(len(scene) / 2 + random.uniform(0.15, 0.7) * length)
        np.rot90(pixels, int(random.integers(4)))[photo_edge:] = BARE_BOARD
    return crop_around(pixels, at, length * random.lognormal(0, 0.06))


def real_crop(random: Random, thing: Thing) -> Array:
    length = min(log_uniform(random, SHORTEST, LONGEST), thing.length * random.uniform(0.8, 1.1))
    scene, _ = view(random, thing.photo, thing.at, length / thing.length, scene_side(length))
    return shoot(random, scene, length)


def composed_crop(random: Random, lessons: Lessons, sprite: Array) -> Array:
    photo = pick(random, lessons.photos)
    length = min(log_uniform(random, SHORTEST, LONGEST), 1.2 * photo.mite_length)
    side = scene_side(length)
    scene, _ = view(random, photo, random_spot(random, photo), length / photo.mite_length, side)
    middle = np.full(2, (side - 1) / 2)
    if random.random() < 0.25:
        angle = random.uniform(0, 2 * np.pi)
        away = random.uniform(0.75, 1.2) * length * np.array([np.cos(angle), np.sin(angle)])
        neighbour = lessons.props.mite if random.random() < 0.4 else lessons.props.crumb
        paste(random, scene, neighbour(random), middle + away, length * random.uniform(0.8, 1.1))
    paste(random, scene, sprite, middle, length)
    return shoot(random, scene, length)


def example(lessons: Lessons, random: Random) -> tuple[Array, Array]:
    sort = random.random()
    if sort < 0.15:
        return real_crop(random, lessons.mites.draw(random)), MITE
    if sort < 0.32:
        return composed_crop(random, lessons, lessons.props.mite(random)), MITE
    # Crumbs are pasted too, or the marks of pasting would give the mites away.
    if sort < 0.4:
        return composed_crop(random, lessons, lessons.props.crumb(random)), DEBRIS
    return real_crop(random, lessons.debris.draw(random)), DEBRIS


def train_judge(judge: Judge, lessons: Lessons, seed: int, round_number: int) -> None:
    batches = Batches(partial(example, lessons), BATCH, STEPS, 1000 * seed + round_number)
    fit(judge, batches, functional.binary_cross_entropy_with_logits, RATE / round_number**0.5)
