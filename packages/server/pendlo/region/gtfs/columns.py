"""Converts Polars columns to the NumPy columns of the timetable."""

from typing import Any, get_type_hints

import numpy as np
import polars as pl
from numpy.typing import NDArray

ROW_INDEX = pl.int_range(pl.len(), dtype=pl.Int32)


def convert_series(series: pl.Series) -> NDArray[Any]:
    if series.dtype == pl.String:
        return np.array(series.fill_null("").to_list(), dtype=np.str_)
    return series.to_numpy(writable=True)


def convert_frame[Table](table_type: type[Table], frame: pl.DataFrame, **columns: Any) -> Table:
    """Fills each field of the dataclass `table_type` from `columns`, or else from `frame`."""
    names = get_type_hints(table_type).keys() - columns.keys()
    return table_type(**{name: convert_series(frame[name]) for name in names}, **columns)


def compute_group_index(*key_columns: str) -> pl.Expr:
    """Numbers the distinct values of `key_columns` from 0, in their sort order."""
    return (pl.struct(key_columns).rank("dense") - 1).cast(pl.Int32)
