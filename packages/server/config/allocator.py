"""Keeps glibc's allocator from holding memory that the server process has freed."""

import asyncio
import ctypes
import platform

# A parameter of `mallopt`.
M_ARENA_MAX = -8
TRIM_INTERVAL_SECONDS = 5


def configure_allocator(loop: asyncio.AbstractEventLoop) -> None:
    """Call it before the first thread starts. It does nothing with another C library."""
    if platform.libc_ver()[0] != "glibc":
        return
    libc = ctypes.CDLL(None)
    # By default each thread gets an arena, whose free memory no other thread can use.
    libc.mallopt(M_ARENA_MAX, 1)

    def trim_heap() -> None:
        """Releases the gaps that replaced transit networks leave; `free` releases only the top."""
        libc.malloc_trim(0)
        loop.call_later(TRIM_INTERVAL_SECONDS, trim_heap)

    loop.call_soon(trim_heap)
