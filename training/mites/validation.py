"""Composes a folder for the benchmark out of everything that training never sees."""

import argparse
import json
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from .arrays import Array, Random, distances, pick
from .drawing import recolour
from .looks import LOOKS
from .photos import BOARD_GREY, LENGTH_WITHOUT_MITES, read_photos, read_rgb
from .split import HELD_OUT_BOARDS, HELD_OUT_DEBRIS, model_labels
from .sprites import cut_mites, paste


@dataclass
class Board:
    kind: str
    pixels: Array
    mites: Array
    """Rows of x, y and length."""

    def shrunk(self, side: int) -> "Board":
        scale = side / max(self.pixels.shape)
        pixels = cv2.resize(self.pixels, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
        return Board(f"{self.kind}-{side}px", pixels, self.mites * scale)

    def restyled(self, random: Random) -> Iterator["Board"]:
        for name, look in LOOKS.items():
            yield Board(f"{self.kind}-{name}", look(random, self.pixels), self.mites)

    def lying_on(self, ground: Array) -> "Board":
        """In a tray with a dark rim, which fills under half of the photo."""
        rim = 30
        tray = np.pad(self.pixels, ((rim, rim), (rim, rim), (0, 0)), constant_values=50)
        height, width = tray.shape[:2]
        pixels = cv2.resize(ground, (width * 3 // 2, height * 3 // 2))
        left, top = width // 3, height // 5
        pixels[top : top + height, left : left + width] = tray
        return Board(f"{self.kind}-tray", pixels, self.mites + [left + rim, top + rim, 0])


def infest(random: Random, pixels: Array, sprites: list[Array], count: int) -> Board:
    scene = pixels.astype(np.float32) / 255
    mites = np.empty((0, 3))
    while len(mites) < count:
        x, y = spot = random.integers(50, np.array(pixels.shape[1::-1]) - 50)
        ground = np.percentile(pixels[y - 40 : y + 40, x - 40 : x + 40], 90, axis=(0, 1))
        if ground.min() >= 250 or (distances(spot[None], mites) < 50).any():
            continue
        sprite = recolour(random, pick(random, sprites))
        sprite[..., :3] *= ground / BOARD_GREY
        length = LENGTH_WITHOUT_MITES * random.uniform(0.9, 1.1)
        paste(random, scene, sprite, spot, length)
        mites = np.vstack([mites, [x, y, length]])
    return Board("composed", np.clip(scene * 255, 0, 255).astype(np.uint8), mites)


def boards(random: Random, data: Path) -> Iterator[Board]:
    close_ups = read_photos(data / "validation")
    grounds = sorted(data.glob("not-a-board/*.jpg"))[::2]
    for photo, ground in zip(close_ups, grounds, strict=False):
        mites = np.insert(photo.mites, 2, photo.mite_length, axis=1)
        board = Board("close-up", read_rgb(data / "validation" / photo.name), mites)
        yield from (board.shrunk(side) for side in (1600, 800, 500, 300))
        yield from board.shrunk(1000).restyled(random)
        yield board.shrunk(1000).lying_on(read_rgb(ground))
    for name in HELD_OUT_BOARDS:
        pixels = read_rgb(data / "boards-unlabelled" / name)
        board = Board("model-labelled", pixels, model_labels(name, "mite"))
        yield from (board.shrunk(side) for side in (2000, 1500, 1000))
        yield from board.restyled(random)
    sprites = [sprite for photo in close_ups for sprite in cut_mites(photo)]
    for name, count in zip(HELD_OUT_DEBRIS, (8, 60, 30), strict=True):
        pixels = read_rgb(data / "train" / name)
        board = Board("debris-only", pixels, np.empty((0, 3)))
        for each in (board, infest(random, pixels, sprites, count)):
            yield from (each.shrunk(4032), each.shrunk(2000))


def save(board: Board, path: Path) -> dict[str, object]:
    cv2.imwrite(str(path), board.pixels[..., ::-1])
    height, width = board.pixels.shape[:2]
    mites = [{"x": x, "y": y, "r": length / 2} for x, y, length in board.mites.tolist()]
    return {"file": path.name, "kind": board.kind, "width": width, "height": height, "mites": mites}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path, help="the folder of photos")
    parser.add_argument("out", type=Path, help="the folder to write")
    args = parser.parse_args()
    args.out.mkdir(parents=True, exist_ok=True)
    labels = [
        save(board, args.out / f"{index:02}.jpg")
        for index, board in enumerate(boards(np.random.default_rng(1), args.data))
    ]
    (args.out / "labels.json").write_text(json.dumps(labels))


if __name__ == "__main__":
    main()
