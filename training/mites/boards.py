"""Every photo shows a white board, so other boards are painted under its debris."""

from functools import cache

import cv2
import numpy as np

from .arrays import Array, Random, log_uniform, pick
from .drawing import mottle

SIDE = 128
PATTERNS = 600
INKS = [(0.1, 0.1, 0.1), (0.1, 0.2, 0.6), (0.7, 0.15, 0.15), (0.1, 0.45, 0.25), (0.4, 0.4, 0.4)]


def paint(random: Random) -> Array:
    """How much of each colour a board reflects, as a share of what a white one does."""
    sort = random.random()
    if sort < 0.5:
        yellow = [1, random.uniform(0.68, 1), random.uniform(0, 0.55)]
        return np.array(yellow) * random.uniform(0.85, 1.1)
    if sort < 0.7:
        green = random.uniform(0.7, 0.92)
        wood = [1, green, green * random.uniform(0.55, 0.85)]
        return np.array(wood) * random.uniform(0.6, 1)
    if sort < 0.9:
        metal = random.normal(1, 0.03, 3)
        return metal * random.uniform(0.55, 1)
    return random.uniform(0.45, 1, 3)


def grain(random: Random) -> Array:
    """The streaks of wood or brushed metal, or the blotches of zinc and paper."""
    cells = int(log_uniform(random, 10, 90))
    along = cells if random.random() < 0.4 else int(random.integers(2, 8))
    noise = random.standard_normal((cells, along), dtype=np.float32)
    streaks = cv2.resize(noise, (SIDE, SIDE), interpolation=cv2.INTER_CUBIC)
    depth = log_uniform(random, 0.02, 0.1) * (streaks + 0.5 * mottle(random, 6, SIDE))
    return np.asarray(1 + depth[..., None] * np.linspace(1, random.uniform(1, 1.5), 3))


def grid(random: Random) -> Array:
    """Printed lines, or moulded ribs with a lit side."""
    gap = int(log_uniform(random, 10, 70))
    on_line = np.arange(SIDE) % gap < random.integers(1, 2 + gap // 10)
    lines = np.dstack([on_line[:, None] | on_line] * 3).astype(np.float32)
    if random.random() < 0.4:
        return 1 + random.uniform(0.08, 0.25) * (np.roll(lines, (2, 2), (0, 1)) - lines)
    strength = random.uniform(0.3, 1) * min(gap / 30, 1)
    return np.asarray(1 - strength * lines * (1 - np.array(pick(random, INKS))))


@cache
def pattern(number: int) -> Array:
    random = np.random.default_rng(number)
    flat = (grain if random.random() < 0.55 else grid)(random).astype(np.float32)
    turn = cv2.getRotationMatrix2D((SIDE / 2, SIDE / 2), random.uniform(0, 360), 1)
    return np.asarray(cv2.warpAffine(flat, turn, (SIDE, SIDE), borderMode=cv2.BORDER_REFLECT))


def bareness(scene: Array) -> Array:
    """1 where a white board shows, and 0 under whatever lies on it. Wax and mites lack blue."""
    blue = scene[..., 2:]
    ground = np.sort(blue[::3, ::3], axis=None)
    share = blue / max(ground[int(0.8 * len(ground))], 0.4)
    return np.asarray(((share - 0.35) / 0.5).clip(0, 1))


def lay_on_board(random: Random, scene: Array) -> tuple[Array, Array]:
    """The scene on some board, and that board's paint."""
    colour = (paint(random) if random.random() < 0.5 else np.ones(3)).astype(np.float32)
    surface = colour
    if random.random() < 0.25:
        left, top = random.integers(SIDE - len(scene), size=2)
        whole = pattern(int(random.integers(PATTERNS)))
        surface = colour * whole[top : top + len(scene), left : left + len(scene)]
    # Some of a board's colour shines through what lies on it, or is mirrored there.
    covered = 1 + random.uniform(0, 1) * (colour - 1)
    return scene * (covered + bareness(scene) * (surface - covered)), colour
