"""Caps the memory of a running process."""

import re
import resource
from contextlib import contextmanager
from pathlib import Path

import pytest

MEBIBYTE = 2**20

requires_prlimit = pytest.mark.skipif(
    not hasattr(resource, "prlimit"), reason="the memory cap needs Linux's prlimit"
)


@contextmanager
def limit_memory(process_id, headroom_mebibytes):
    """Makes an allocation fail once the process has grown by `headroom_mebibytes`."""
    status = Path(f"/proc/{process_id}/status").read_text()
    used_bytes = 1024 * int(re.search(r"VmData:\s+(\d+)", status)[1])
    soft_limit, hard_limit = resource.prlimit(process_id, resource.RLIMIT_DATA)
    capped_limit = used_bytes + headroom_mebibytes * MEBIBYTE
    resource.prlimit(process_id, resource.RLIMIT_DATA, (capped_limit, hard_limit))
    try:
        yield
    finally:
        resource.prlimit(process_id, resource.RLIMIT_DATA, (soft_limit, hard_limit))
