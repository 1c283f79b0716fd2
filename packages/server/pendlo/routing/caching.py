"""Caches results for as long as the data that they were computed from is in use."""

from collections.abc import Callable
from functools import lru_cache, partial, wraps
from typing import Any, Concatenate, Protocol
from weakref import WeakKeyDictionary, ref


class _Decorator(Protocol):
    def __call__[Owner, **Arguments, Value](
        self, function: Callable[Concatenate[Owner, Arguments], Value]
    ) -> Callable[Concatenate[Owner, Arguments], Value]: ...


def cache_per_owner(max_count: int) -> _Decorator:
    """Like `lru_cache`, with one cache per first argument, which the cache does not keep alive.

    A plain `lru_cache` would keep a replaced dataset's files mapped.
    """

    def decorate(function: Callable[..., Any]) -> Any:
        caches: WeakKeyDictionary[object, Callable[..., Any]] = WeakKeyDictionary()

        def call_function(get_owner: Callable[[], object], *arguments: Any) -> Any:
            return function(get_owner(), *arguments)

        @wraps(function)
        def get_value(owner: object, *arguments: Any) -> Any:
            if owner not in caches:
                caches[owner] = lru_cache(max_count)(partial(call_function, ref(owner)))
            return caches[owner](*arguments)

        return get_value

    return decorate
