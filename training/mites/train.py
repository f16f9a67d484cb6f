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
from .networks import Finder, Judge
from .scenes import Props
from .split import training_photos

MODELS = Path(__file__).parents[2] / "server/src/varroa/models"
CANDIDATES_PER_PHOTO = 1000


def train(data: Path, out: Path, stages: Path, seed: int, rounds: int) -> None:
    """Each finished stage is kept in `stages`, and a later run carries on from the last one."""
    stages.mkdir(parents=True, exist_ok=True)
    torch.manual_seed(seed)
    finder, judge = Finder().eval(), Judge().eval()
    photos = training_photos(data)
    props = Props(photos)

    stage = stages / "finder.pt"
    if not stage.exists():
        train_finder(finder, photos, props, seed)
        torch.save(finder.state_dict(), stage)
    finder.load_state_dict(torch.load(stage))
    found = [find_candidates(finder, photo.levels, CANDIDATES_PER_PHOTO) for photo in photos]

    for number in range(1, rounds + 1):
        stage = stages / f"judge-{number}.pt"
        if not stage.exists():
            mites, debris = mine(photos, found, judge if number > 1 else None)
            train_judge(judge, Lessons(photos, props, mites, debris), seed, number)
            torch.save(judge.state_dict(), stage)
        judge.load_state_dict(torch.load(stage))
        export(finder, judge, out)
        logging.info("Wrote round %d of %d to %s", number, rounds, out)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path, help="the folder of photos")
    parser.add_argument("stages", type=Path, help="the folder that keeps each finished stage")
    parser.add_argument("--out", type=Path, default=MODELS, help="where the ONNX files go")
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--rounds", type=int, default=4, help="how often to mine and teach")
    args = parser.parse_args()

    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    # More threads would add numbers in another order, and the seed would not fix the result.
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)
    train(args.data, args.out, args.stages, args.seed, args.rounds)


if __name__ == "__main__":
    main()
