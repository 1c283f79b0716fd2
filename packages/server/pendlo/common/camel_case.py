"""Renders JSON with camelCase keys."""

from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer

CONTAINER_TYPES = (dict, list, tuple)


class CamelCaseRenderer(JSONRenderer):
    """The library's renderer runs a regular expression per key: 10 ms for a list of routes."""

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        return super().render(convert_keys(data), *args, **kwargs)


def convert_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {
            _convert_key(key): convert_keys(value) if isinstance(value, CONTAINER_TYPES) else value
            for key, value in data.items()
        }
    if isinstance(data, (list, tuple)):
        return [convert_keys(item) for item in data]
    return data


@lru_cache(maxsize=1024)
def _convert_key(key: str) -> str:
    [converted_key] = camelize({key: None})
    return str(converted_key)
