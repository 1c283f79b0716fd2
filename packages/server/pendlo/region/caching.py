"""Keeps values that are derived from a region for as long as the process serves that region."""

from collections.abc import Callable
from functools import wraps
from weakref import WeakKeyDictionary

from pendlo.region.region import Region


def cache_per_region[Value](compute_value: Callable[[Region], Value]) -> Callable[[Region], Value]:
    values: WeakKeyDictionary[Region, Value] = WeakKeyDictionary()

    @wraps(compute_value)
    def get_value(region: Region) -> Value:
        if region not in values:
            values[region] = compute_value(region)
        return values[region]

    return get_value
