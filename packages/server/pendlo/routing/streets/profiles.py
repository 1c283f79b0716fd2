"""The street profiles and the walking speed."""

from enum import StrEnum
from pathlib import Path
from typing import overload

import numpy as np
from numpy.typing import NDArray

WALK_METERS_PER_SECOND = 4.8 / 3.6


class Profile(StrEnum):
    """The values are the names of OSRM's bundled profiles."""

    FOOT = "foot"
    BIKE = "bicycle"
    CAR = "car"


def get_base_path(directory: Path, profile: Profile) -> Path:
    """Returns the common prefix of the OSRM files of `profile`."""
    return directory / f"{profile}.osrm"


@overload
def compute_walk_seconds(meters: float) -> int: ...
@overload
def compute_walk_seconds(meters: NDArray[np.float64]) -> NDArray[np.int32]: ...
def compute_walk_seconds(meters: float | NDArray[np.float64]) -> int | NDArray[np.int32]:
    """Returns the walking time at 4.8 km/h, rounded to whole seconds."""
    seconds = meters / WALK_METERS_PER_SECOND
    return np.rint(seconds).astype(np.int32) if isinstance(seconds, np.ndarray) else round(seconds)
