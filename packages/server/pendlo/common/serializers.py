"""Serializers and fields that several apps share."""

import math
from collections.abc import Callable
from functools import cache, cached_property
from operator import attrgetter
from typing import Any

from django.utils import timezone
from rest_framework import serializers

type Field = serializers.Field[Any, Any, Any, Any]

# The built-in that does what a field's `to_representation` does, without a Python call.
BUILTIN_CONVERTERS: dict[Callable[..., Any], type] = {
    serializers.BooleanField.to_representation: bool,
    serializers.CharField.to_representation: str,
    serializers.FloatField.to_representation: float,
    serializers.IntegerField.to_representation: int,
}


def validate_input(
    serializer_class: type[serializers.Serializer[Any]], data: Any, partial: bool = False
) -> dict[str, Any]:
    """Returns the validated values of `data`, or raises ValidationError."""
    serializer = serializer_class(data=data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def serialize_value(
    serializer_class: type[serializers.Serializer[Any]], value: Any, many: bool = False
) -> Any:
    """Shares one instance per class: copying its fields costs more than serializing a value."""
    serializer = _get_shared_serializer(serializer_class)
    if many:
        return [serializer.to_representation(item) for item in value]
    return serializer.to_representation(value)


@cache
def _get_shared_serializer(
    serializer_class: type[serializers.Serializer[Any]],
) -> serializers.Serializer[Any]:
    return serializer_class()


# Reads every field as a plain attribute, several times faster than DRF's general lookup.
# A docstring would become the OpenAPI description of every subclass.
class AttributeSerializer(serializers.Serializer[Any]):
    def to_representation(self, instance: Any) -> dict[str, Any]:
        return {
            name: None if (value := get_value(instance)) is None else convert_value(value)
            for name, get_value, convert_value in self._accessors
        }

    @cached_property
    def _accessors(self) -> list[tuple[str, Callable[[Any], Any], Callable[[Any], Any]]]:
        return [
            (name, _choose_getter(field), _choose_converter(field))
            for name, field in self.fields.items()
        ]


def _choose_getter(field: Field) -> Callable[[Any], Any]:
    source = str(field.source)
    # Only DRF's lookup handles the whole object and a None in the middle of a path.
    if source == "*" or (field.allow_null and "." in source):
        return field.get_attribute
    return attrgetter(source)


def _choose_converter(field: Field) -> Callable[[Any], Any]:
    if isinstance(field, serializers.DateTimeField):
        # No request activates another time zone, and DRF would look it up for every value.
        field.timezone = timezone.get_default_timezone()
    return BUILTIN_CONVERTERS.get(type(field).to_representation, field.to_representation)


class FiniteFloatField(serializers.FloatField):
    """Rejects NaN, which passes every `min_value` and `max_value` comparison."""

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value


class LatitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-90, max_value=90, **kwargs)


class LongitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **kwargs)


class PointSerializer(AttributeSerializer):
    lat = LatitudeField()
    lon = LongitudeField()
