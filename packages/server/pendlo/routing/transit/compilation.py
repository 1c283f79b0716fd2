"""Numba's options for the transit search.

A compiled function calls only functions of its own module: Numba's disk cache does not notice a
change to a function that another module defines.
"""

from collections.abc import Callable
from typing import Any, cast

from numba import njit


def compile_function[Function: Callable[..., Any]](function: Function) -> Function:
    return cast(Function, njit(cache=True, nogil=True)(function))


def compile_inner_loop[Function: Callable[..., Any]](function: Function) -> Function:
    """Compiles a function that allocates nothing, without reference counting.

    Counting references to the arrays inside the tuples makes the search six times slower.
    """
    # Numba's type stubs lack the `_nrt` option.
    options: dict[str, Any] = {"_nrt": False, "forceinline": True}
    return cast(Function, njit(cache=True, nogil=True, **options)(function))
