"""Numba's options and types for the transit search.

A compiled function calls only functions of its own module: Numba's disk cache does not notice a
change to a function that another module defines.
"""

from collections.abc import Callable
from typing import Any, cast

import numpy as np
from numba import njit
from numpy.typing import NDArray

# Numba checks a signed index for being negative on every access, and an unsigned one never.
type UnsignedColumn = NDArray[np.uint32]


def compile_function[Function: Callable[..., Any]](function: Function) -> Function:
    return cast(Function, njit(cache=True, nogil=True)(function))
