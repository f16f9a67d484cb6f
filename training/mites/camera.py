"""What another phone, in another light, would have made of a scene."""

import cv2
import numpy as np

from .arrays import Array, Random, log_uniform
from .drawing import mottle
from .photos import BOARD_GREY

BOARD = BOARD_GREY / 255


def relight(random: Random, scene: Array) -> Array:
    scene = BOARD * cv2.pow(np.maximum(scene, 1e-4) / BOARD, log_uniform(random, 0.75, 1.35))
    grey = cv2.cvtColor(scene, cv2.COLOR_RGB2GRAY)[..., None]
    scene = grey + (scene - grey) * log_uniform(random, 0.6, 1.5)
    scene += random.triangular(-0.08, 0, 0.18) * (BOARD - scene)
    gains = log_uniform(random, 0.65, 1.3) * random.normal(1, 0.025, 3)
    if random.random() < 0.05:
        # White balance leaves some of a yellow board's colour.
        gains[2] *= random.uniform(0.3, 0.9)
    scene = scene * gains.astype(np.float32) + random.normal(0, 0.008, 3).astype(np.float32)
    return np.asarray(scene * (1 + 0.05 * mottle(random, 3, len(scene)))[..., None])


def photograph(random: Random, scene: Array, mite_length: float) -> Array:
    """Takes RGB from 0 to 1, and gives bytes."""
    scene = relight(random, scene)
    if random.random() < 0.4:
        across, down = random.uniform(0.3, 0.4 + 0.05 * mite_length) * random.uniform(0.8, 1.2, 2)
        scene = cv2.GaussianBlur(scene, (0, 0), sigmaX=across, sigmaY=down)
    grain = random.standard_normal((*scene.shape[:2], 1), dtype=np.float32)
    scene = scene + log_uniform(random, 0.002, 0.025) * grain
    if random.random() < 0.5:
        soft = cv2.GaussianBlur(scene, (0, 0), random.uniform(0.6, 1.5))
        scene += random.uniform(0.2, 1.1) * (scene - soft)
    bgr = np.clip(scene[..., ::-1] * 255, 0, 255).astype(np.uint8)
    _, jpeg = cv2.imencode(".jpg", bgr, [cv2.IMWRITE_JPEG_QUALITY, int(random.integers(60, 100))])
    return np.asarray(cv2.imdecode(jpeg, cv2.IMREAD_COLOR_RGB))
