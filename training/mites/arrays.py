"""Names for the arrays that the other modules pass around, and random numbers."""

from typing import Any, TypeVar

import numpy as np
from numpy.typing import NDArray

Array = NDArray[Any]
Random = np.random.Generator
T = TypeVar("T")


def log_uniform(random: Random, low: float, high: float) -> float:
    return float(np.exp(random.uniform(np.log(low), np.log(high))))


def pick(random: Random, items: list[T]) -> T:
    return items[int(random.integers(len(items)))]


def distances(first: Array, second: Array) -> Array:
    """From each row of `first` to each row of `second`. Rows start with x and y."""
    return np.asarray(np.linalg.norm(first[:, None, :2] - second[None, :, :2], axis=2))
