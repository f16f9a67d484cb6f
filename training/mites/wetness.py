"""The ring of oil or water that gathers around whatever lies on a wet board."""

import numpy as np

from .arrays import Array, Random
from .boards import bareness
from .drawing import mottle


def wet(random: Random, scene: Array, at: Array, length: float) -> None:
    """Adds a stained puddle with a dark rim, and glints where its surface bends."""
    steps = np.arange(len(scene), dtype=np.float32)
    centre = (at + random.normal(0, 0.08 * length, 2)).astype(np.float32)
    x, y = (steps - centre[0]) / length, (steps[:, None] - centre[1]) / length
    away = np.hypot(x, y) * (1 + random.uniform(0, 0.15) * mottle(random, 6, len(scene)))
    reach = random.uniform(0.55, 1.15)
    puddle = ((reach - away) / random.uniform(0.05, 0.4) + 0.5).clip(0, 1)
    rim = np.exp(-(((away - reach) / 0.07) ** 2))
    stain = random.uniform(0, 0.25) + random.uniform(0, 0.5) * np.array([0.15, 0.5, 1], np.float32)
    bare = bareness(scene)
    scene *= 1 - bare * (puddle[..., None] * stain + random.uniform(0, 0.2) * rim[..., None])

    bend = np.exp(-(((away - random.uniform(0.5, reach)) / random.uniform(0.05, 0.12)) ** 2))
    facing = np.cos(int(random.integers(1, 4)) * np.arctan2(y, x) + random.uniform(0, 7))
    glints = bend * (facing + random.uniform(-0.5, 1)).clip(0, 1)
    scene += max(random.uniform(-0.2, 0.45), 0) * glints[..., None]
