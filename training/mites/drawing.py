"""Drawn mites and look-alikes, in colours and lights that the photos lack."""

import cv2
import numpy as np

from .arrays import Array, Random, log_uniform
from .sprites import LENGTH, MIDDLE, SIDE

Y, X = (np.mgrid[:SIDE, :SIDE].astype(np.float32) - MIDDLE) / (LENGTH / 2)
ANGLE = np.arctan2(Y, X)


def mottle(random: Random, cells: int, side: int = SIDE) -> Array:
    noise = random.standard_normal((cells, cells), dtype=np.float32)
    return np.asarray(cv2.resize(noise, (side, side), interpolation=cv2.INTER_CUBIC))


def mite_colour(random: Random) -> Array:
    """From nearly black through mahogany and chestnut to the tan of a young mite."""
    red = random.triangular(0.04, 0.26, 0.66)
    green = random.uniform(max(0.25, red - 0.12), 0.66)
    blue = green * random.uniform(0.35, 1.2 - red)
    return red * np.array([1, green, blue]) + random.uniform(0, 0.07)


def sheen(random: Random) -> Array:
    """The sky, mirrored on one side of a shell."""
    x, y = random.uniform(-0.6, 0.6, 2)
    glow = np.exp(-((X - x) ** 2 + (Y - y) ** 2) / random.uniform(0.15, 0.7))
    return (
        glow[..., None] * random.uniform(0.05, 0.25) * np.array([random.uniform(0.4, 1), 0.9, 1.1])
    )


def draw_legs(random: Random, width: float) -> Array:
    legs = np.zeros((SIDE, SIDE), np.uint8)
    for along in random.uniform(-0.65, 0.65, random.integers(2, 8)):
        hip = np.array([along, width * np.sqrt(1 - along**2) - 0.1])
        foot = hip + (0.25 * along + random.normal(0, 0.07), random.uniform(0.12, 0.33))
        ends = np.rint(np.array([hip, foot]) * LENGTH / 2 + MIDDLE).astype(np.int32)
        cv2.polylines(legs, [ends], False, (220,), 1, cv2.LINE_AA)
    return legs / 255


def draw_mite(random: Random) -> Array:
    width = random.uniform(0.63, 0.82)
    radius = np.hypot(X, Y / (width * (1 - random.uniform(0, 0.14) * np.sign(Y))))
    alpha = np.clip((1 - radius) * 11 + 0.5, 0, 1)
    if random.random() < 0.4:
        alpha = np.maximum(alpha, draw_legs(random, width))
    shade = 1 + random.uniform(-0.1, 0.6) * (0.5 - np.minimum(radius, 1) ** 2)
    shade += random.uniform(0, 0.14) * mottle(random, 10) + random.normal(0, 0.12) * Y
    colour = shade[..., None] * mite_colour(random)
    if random.random() < 0.35:
        colour += sheen(random)
    for _ in range(random.choice([0, 1, 2], p=[0.4, 0.45, 0.15])):
        x, y = random.uniform(-0.55, 0.55, 2) * (1, width)
        spread = np.hypot((X - x) / random.uniform(0.08, 0.3), (Y - y) / random.uniform(0.07, 0.16))
        colour += (random.uniform(0.1, 0.7) * np.exp(-(spread**2)))[..., None]
    return np.dstack([np.clip(colour, 0, 1), alpha]).astype(np.float32)


def draw_crumb(random: Random) -> Array:
    """A mite's colour in the wrong shape, or its shape in the wrong colour."""
    colour = mite_colour(random) if random.random() < 0.6 else np.full(3, random.uniform(0, 0.3))
    width, roughness = random.uniform(0.5, 1), random.uniform(0.15, 0.32)
    sort, squareness = random.random(), 2.0
    if sort > 0.85:
        # The droppings of wax moths are short, dark rods.
        width, roughness, squareness = random.uniform(0.35, 0.6), 0.04, random.uniform(3, 6)
    elif sort < 0.15:
        width, roughness = log_uniform(random, 0.12, 0.42), random.uniform(0, 0.2)
    elif sort < 0.5:
        red = random.uniform(0.35, 0.9)
        pollen = [1, random.uniform(0.95 - 0.45 * red, 1), random.uniform(0.1, 0.6)]
        colour, roughness = red * np.array(pollen), random.uniform(0, 0.15)
    lobes = random.normal(size=7) / np.arange(2, 9)
    lobes *= roughness / np.linalg.norm(lobes)
    edge = 1 + sum(a * np.cos(k * ANGLE + random.uniform(0, 7)) for k, a in enumerate(lobes, 3))
    radius = (np.abs(X) ** squareness + np.abs(Y / width) ** squareness) ** (1 / squareness)
    alpha = np.clip((edge - radius) * 11 + 0.5, 0, 1)
    shade = 1 + random.uniform(0, 0.2) * mottle(random, 12)
    return np.dstack([np.clip(shade[..., None] * colour, 0, 1), alpha]).astype(np.float32)


def recolour(random: Random, sprite: Array) -> Array:
    """Keeps a sprite's outline and texture, and gives it the colour of another mite."""
    body = np.average(sprite[..., :3], axis=(0, 1), weights=sprite[..., 3] ** 8 + 1e-9)
    darkness = np.clip((0.75 - sprite[..., 1:2]) / max(0.75 - body[1], 0.1), 0, 1)
    colour = sprite[..., :3] + darkness * (mite_colour(random) + 0.03 - body)
    if random.random() < 0.3:
        colour += darkness * sheen(random)
    return np.dstack([np.clip(colour, 0, 1), sprite[..., 3]]).astype(np.float32)
