"""Operations on the timetable's NumPy columns."""

import numpy as np
from numpy.typing import NDArray

from pendlo.routing.timetable import IntColumn


def compute_offsets(counts: np.ndarray) -> IntColumn:
    """Returns the `offsets` column of a table whose row i owns `counts[i]` child rows."""
    return np.cumulative_sum(counts, dtype=np.int32, include_initial=True)


def concatenate_ranges(starts: IntColumn, counts: IntColumn) -> NDArray[np.intp]:
    """Returns the `counts[i]` consecutive integers from `starts[i]`, for each i in turn."""
    offsets = compute_offsets(counts)
    return np.arange(offsets[-1]) + np.repeat(starts - offsets[:-1], counts)


def pack_keys(high: np.ndarray, low: np.ndarray) -> NDArray[np.int64]:
    """Combines two 32-bit columns into one key that sorts by `high` and then by `low`."""
    keys: NDArray[np.int64] = (high.astype(np.int64) << 32) + low
    return keys
