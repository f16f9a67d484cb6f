"""Trains the finder and the judge from scratch, and writes them where the server reads them."""

import argparse
import logging
from pathlib import Path

import cv2
import torch

from .candidates import find_candidates
from .export import export
from .finder import train_finder
from .judge import Lessons, train_judge
from .mining import mine
from .networks import Judge
from .scenes import Props
from .split import training_photos

MODELS = Path(__file__).parents[2] / "server/src/varroa/models"
CANDIDATES_PER_PHOTO = 1000


def train(data: Path, out: Path, seed: int, rounds: int) -> None:
    torch.manual_seed(seed)
    photos = training_photos(data)
    props = Props(photos)
    finder = train_finder(photos, props, seed)
    found = [find_candidates(finder, photo.levels, CANDIDATES_PER_PHOTO) for photo in photos]

    judge = Judge()
    for number in range(1, rounds + 1):
        mites, debris = mine(photos, found, judge if number > 1 else None)
        train_judge(judge, Lessons(photos, props, mites, debris), seed, number)
        export(finder, judge, out)
        logging.info("Wrote round %d of %d to %s", number, rounds, out)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path, help="the folder of photos")
    parser.add_argument("--out", type=Path, default=MODELS, help="where the ONNX files go")
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--rounds", type=int, default=3, help="how often to mine and teach")
    args = parser.parse_args()

    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    # More threads would add numbers in another order, and the seed would not fix the result.
    torch.set_num_threads(1)
    cv2.setNumThreads(0)
    train(args.data, args.out, args.seed, args.rounds)


if __name__ == "__main__":
    main()
