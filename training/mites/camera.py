"""What another phone, in another light, would have made of a scene on another board."""

import cv2
import numpy as np

from .arrays import Array, Random, log_uniform
from .boards import lay_on_board
from .drawing import mottle
from .photos import BOARD_GREY, make_grey

BOARD = BOARD_GREY / 255
TO_GREY = np.tile([0.3, 0.59, 0.11], (3, 1))


def retint(random: Random, scene: Array) -> Array:
    """Changes every colour but the board's. One camera's black mite is another's chestnut one."""
    scene = BOARD * cv2.pow(np.maximum(scene, 1e-4) / BOARD, log_uniform(random, 0.8, 1.5))
    saturation = log_uniform(random, 0.6, 1.7) if random.random() < 0.93 else random.uniform(0, 0.5)
    mix = TO_GREY + saturation * (np.eye(3) - TO_GREY)
    lift = np.full(3, random.triangular(-0.1, 0, 0.2))
    if random.random() < 0.45:
        brown = np.array([1, random.uniform(0, 0.5), random.uniform(-0.3, 0.1)])
        lift += random.uniform(0, 0.42) * brown
    # What is pale already would fade away altogether.
    lift *= min(max(1.2 - scene[..., 0].min() / 0.35, 0), 1)
    change = np.column_stack([(1 - lift)[:, None] * mix, BOARD * lift])
    return np.asarray(cv2.transform(scene, change))


def daylight_or_lamp(random: Random) -> Array:
    warmth = random.triangular(-0.4, 0, 0.9) if random.random() < 0.5 else 0
    tint = np.exp(-warmth * np.array([0, random.uniform(0.25, 0.5), 1]))
    brightness = random.uniform(0.85, 1.3) if random.random() < 0.75 else random.uniform(0.4, 0.85)
    return np.asarray(brightness * tint / tint.max(), np.float32)


def smear_colour(scene: Array, sigma: float) -> Array:
    """Phones hide noise by blurring colour, so a small mite takes on some of its board's."""
    soft = cv2.GaussianBlur(scene, (0, 0), sigma)
    return np.asarray(soft + cv2.transform(scene - soft, TO_GREY))


def expose(random: Random, scene: Array, mite_length: float) -> Array:
    """The lens, the sensor and the JPEG file."""
    if random.random() < 0.35:
        across, down = random.uniform(0.3, 0.1 + 0.065 * mite_length) * random.uniform(0.8, 1.2, 2)
        scene = cv2.GaussianBlur(scene, (0, 0), sigmaX=across, sigmaY=down)
    grain = random.standard_normal((*scene.shape[:2], 1), dtype=np.float32)
    scene = scene + log_uniform(random, 0.002, 0.02) * grain
    if random.random() < 0.2:
        # Noise reduction leaves a mite's outline, and takes its legs and glints.
        scene = cv2.medianBlur(scene, 5 if mite_length > 17 else 3)
    if random.random() < 0.3:
        scene = smear_colour(scene, random.uniform(0.05, 0.16) * mite_length)
    if random.random() < 0.5:
        soft = cv2.GaussianBlur(scene, (0, 0), random.uniform(0.6, 1 + 0.05 * mite_length))
        scene += random.uniform(0.2, 1.3) * (scene - soft)
    bgr = cv2.cvtColor((scene * 255).clip(0, 255).astype(np.uint8), cv2.COLOR_RGB2BGR)
    _, jpeg = cv2.imencode(".jpg", bgr, [cv2.IMWRITE_JPEG_QUALITY, int(random.integers(65, 100))])
    return np.asarray(cv2.imdecode(jpeg, cv2.IMREAD_COLOR_RGB))


def photograph(random: Random, scene: Array, mite_length: float) -> Array:
    """Takes RGB from 0 to 1, and gives bytes that have been through the server's white balance."""
    scene, paint = lay_on_board(random, retint(random, scene))
    light = daylight_or_lamp(random)
    shade = random.triangular(0.55, 1, 1.25) * (1 + 0.05 * mottle(random, 3, len(scene)))
    pixels = expose(random, scene * light * shade[..., None], mite_length)
    # The server measures one colour for a whole photo, and the table around a board has its say.
    table = random.uniform(0, 1) if random.random() < 0.15 else 0
    measured = (paint + table * (1 - paint)) * light * random.normal(1, 0.03, 3)
    return make_grey(pixels, BOARD_GREY * measured)
