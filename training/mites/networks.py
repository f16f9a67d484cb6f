"""Both networks take RGB bytes, shaped (pictures, height, width, 3), as sharp gives them."""

import torch
from torch import Tensor, nn

CELL = 4
"""The finder answers once for each square of this many pixels."""
TYPICAL_LENGTH = 12
CROP_SIDE = 32
CROP_MITE_LENGTH = 17


def layer(inputs: int, outputs: int, stride: int = 1, dilation: int = 1) -> nn.Module:
    convolution = nn.Conv2d(inputs, outputs, 3, stride, dilation, dilation, bias=False)
    return nn.Sequential(convolution, nn.BatchNorm2d(outputs), nn.ReLU(inplace=True))


def centred(pixels: Tensor) -> Tensor:
    """Bare board becomes zero, so the padding beyond a photo's edge looks like more board."""
    return (pixels.permute(0, 3, 1, 2).to(torch.float32) - 190) / 64


class Finder(nn.Module):
    """For each cell: the logit of a mite, its offset in x and y, and the log of its length."""

    def __init__(self) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            layer(3, 16, stride=2),
            layer(16, 32, stride=2),
            layer(32, 32),
            layer(32, 32, dilation=2),
            layer(32, 24),
            nn.Conv2d(24, 4, 1),
        )

    def forward(self, pixels: Tensor) -> Tensor:
        return self.layers(centred(pixels))


class Judge(nn.Module):
    """For each crop: the logit that the thing in its middle is a mite."""

    def __init__(self) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            layer(3, 16),
            layer(16, 32, stride=2),
            layer(32, 32),
            layer(32, 48, stride=2),
            layer(48, 48),
            layer(48, 64, stride=2),
            nn.Flatten(),
            nn.Dropout(0.2),
            nn.Linear(64 * (CROP_SIDE // 8) ** 2, 64),
            nn.ReLU(),
            nn.Linear(64, 1),
        )

    def forward(self, pixels: Tensor) -> Tensor:
        return self.layers(centred(pixels))[:, 0]
