"""Stores nested dataclasses of NumPy arrays as one memory-mappable file per array."""

from dataclasses import fields, is_dataclass
from pathlib import Path
from typing import Any, get_type_hints

import numpy as np


def save_arrays(tables: Any, output_directory: Path) -> None:
    output_directory.mkdir(parents=True)
    for field in fields(tables):
        value = getattr(tables, field.name)
        if is_dataclass(value):
            save_arrays(value, output_directory / field.name)
        else:
            np.save(output_directory / f"{field.name}.npy", np.ascontiguousarray(value))


def load_arrays[Tables](tables_type: type[Tables], directory: Path) -> Tables:
    """Maps the arrays read-only, so that all server processes share one copy."""
    values = {
        name: load_arrays(field_type, directory / name)
        if isinstance(field_type, type) and is_dataclass(field_type)
        # A plain ndarray view avoids np.memmap's overhead on every indexing operation.
        else np.asarray(np.load(directory / f"{name}.npy", mmap_mode="r"))
        for name, field_type in get_type_hints(tables_type).items()
    }
    return tables_type(**values)
