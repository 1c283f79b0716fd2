"""Prepares a server process for its first request."""

import gc
import subprocess
import sys
from importlib import import_module

from django.conf import settings

from pendlo.routing.transit.warm_up import compile_search


def warm_up_process() -> None:
    _fill_numba_cache()
    compile_search()
    import_module(settings.ROOT_URLCONF)
    # A full collection would otherwise pause the process to traverse every imported module.
    gc.collect()
    gc.freeze()


def _fill_numba_cache() -> None:
    """Compiles in a child process, because the compiler never releases its 70 MB."""
    command = "from pendlo.routing.transit.warm_up import compile_search; compile_search()"
    subprocess.run([sys.executable, "-c", command], check=True)
