"""Finds rows by a text column of the dataset, without copying the column into the process."""

import numpy as np

from pendlo.routing.timetable import TextColumn


class TextIndex:
    """Holds 8 bytes per row, where a dictionary would hold about 200."""

    def __init__(self, column: TextColumn) -> None:
        self._column = column
        self._order = np.argsort(column, kind="stable")

    def list_rows(self, text: str) -> list[int]:
        """Returns the indexes of the rows that equal `text`, in ascending order."""
        # NumPy would widen a copy of the column for a longer key.
        key = np.array(text, dtype=self._column.dtype)
        if key.item() != text:
            return []
        start = self._column.searchsorted(key, side="left", sorter=self._order)
        end = self._column.searchsorted(key, side="right", sorter=self._order)
        return list(self._order[start:end].tolist())
