"""The user who reads a payload. Serializer instances are shared, so they hold no context."""

from contextvars import ContextVar
from typing import Any

from rest_framework import serializers

from pendlo.accounts.models import User
from pendlo.common.serializers import serialize_value

_viewer: ContextVar[User] = ContextVar("viewer")


def serialize_for_viewer(
    viewer: User, serializer_class: type[serializers.Serializer[Any]], value: Any, many: bool
) -> Any:
    token = _viewer.set(viewer)
    try:
        return serialize_value(serializer_class, value, many)
    finally:
        _viewer.reset(token)


def get_viewer() -> User:
    """Raises LookupError outside `serialize_for_viewer`."""
    return _viewer.get()
