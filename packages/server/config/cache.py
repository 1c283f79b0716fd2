"""A Redis cache that treats an outage as a miss, so that planning works without Redis."""

import logging
from collections.abc import Callable
from functools import cache, cached_property
from typing import Any

from django.core.cache.backends.redis import RedisCache, RedisCacheClient
from redis import RedisError

logger = logging.getLogger(__name__)

SOCKET_TIMEOUT_SECONDS = 1


@cache
def _get_shared_client(url: str) -> RedisCacheClient:
    return RedisCacheClient(
        [url], socket_connect_timeout=SOCKET_TIMEOUT_SECONDS, socket_timeout=SOCKET_TIMEOUT_SECONDS
    )


def _add_fallback(method: Callable[..., Any], get_fallback: Callable[..., Any]) -> Any:
    def call_method(self: RedisCache, *args: Any, **kwargs: Any) -> Any:
        try:
            return method(self, *args, **kwargs)
        except RedisError as error:
            logger.warning("cache.%s failed with %s.", method.__name__, type(error).__name__)
            return get_fallback(*args, **kwargs)

    return call_method


class FailOpenRedisCache(RedisCache):
    def __init__(self, server: str, params: dict[str, Any]) -> None:
        super().__init__(server, params)
        self._url = server

    @cached_property
    def _cache(self) -> RedisCacheClient:
        # Under ASGI, Django creates a backend per request; each would open its own connection.
        return _get_shared_client(self._url)

    get = _add_fallback(RedisCache.get, lambda key, default=None, version=None: default)
    get_many = _add_fallback(RedisCache.get_many, lambda *args, **kwargs: {})
    has_key = _add_fallback(RedisCache.has_key, lambda *args, **kwargs: False)
    set = _add_fallback(RedisCache.set, lambda *args, **kwargs: None)
    set_many = _add_fallback(RedisCache.set_many, lambda data, *args, **kwargs: list(data))
    # True lets a caller that uses `add` as a lock proceed.
    add = _add_fallback(RedisCache.add, lambda *args, **kwargs: True)
    delete = _add_fallback(RedisCache.delete, lambda *args, **kwargs: False)
