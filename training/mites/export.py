"""Writes the networks as the ONNX files that the server loads."""

from pathlib import Path

import torch
from torch import nn

from .networks import CROP_SIDE, Finder, Judge


def write(network: nn.Module, path: Path, free_axes: dict[str, dict[int, str]]) -> None:
    torch.onnx.export(
        network.eval(),
        (torch.zeros(1, CROP_SIDE, CROP_SIDE, 3, dtype=torch.uint8),),
        path,
        input_names=["pixels"],
        output_names=["answer"],
        dynamic_axes=free_axes,
        dynamo=False,
    )


def export(finder: Finder, judge: Judge, folder: Path) -> None:
    folder.mkdir(parents=True, exist_ok=True)
    any_size = {"pixels": {1: "height", 2: "width"}, "answer": {2: "rows", 3: "columns"}}
    write(finder, folder / "finder.onnx", any_size)
    write(judge, folder / "judge.onnx", {"pixels": {0: "crops"}, "answer": {0: "crops"}})
