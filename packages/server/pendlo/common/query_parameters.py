"""Query parameters, declared as django-filter filter sets."""

import re
from datetime import datetime
from typing import Any

import django_filters
from django import forms
from django_filters.fields import IsoDateTimeField
from django_filters.utils import translate_validation
from drf_spectacular.utils import OpenApiParameter
from rest_framework.request import Request

from pendlo.common.choices import TimeKind
from pendlo.routing.geometry import Point

SUPPORTED_YEARS = range(2000, 2100)
# URL decoding turns the unencoded "+" of a UTC offset into a space.
DECODED_OFFSET_PATTERN = re.compile(r"(:\d\d(?:\.\d+)?) (\d\d(?::?\d\d)?)$")


class PointField(forms.Field):
    def to_python(self, value: str | None) -> Point | None:
        if not value:
            return None
        try:
            lat, lon = (float(part) for part in value.split(","))
        except ValueError:
            raise forms.ValidationError(
                'Expected "lat,lon" in decimal degrees.', "invalid"
            ) from None
        if not (-90 <= lat <= 90 and -180 <= lon <= 180):
            raise forms.ValidationError("Expected lat within ±90 and lon within ±180.", "invalid")
        return Point(lat, lon)


class TimestampField(IsoDateTimeField):
    def to_python(self, value: Any) -> datetime | None:
        return super().to_python(value and DECODED_OFFSET_PATTERN.sub(r"\1+\2", value))

    def validate(self, value: datetime | None) -> None:
        super().validate(value)
        if value is not None and value.year not in SUPPORTED_YEARS:
            raise forms.ValidationError("Expected a year from 2000 to 2099.", "invalid")


class ChoiceListWidget(forms.MultipleHiddenInput):
    """Reads `modes=bike,walk` and `modes=bike&modes=walk` alike."""

    def value_from_datadict(self, data: Any, files: Any, name: str) -> list[str]:
        return [part.strip() for text in data.getlist(name) if text for part in text.split(",")]


class ChoiceListField(forms.MultipleChoiceField):
    widget = ChoiceListWidget


class ChoiceListFilter(django_filters.Filter):
    field_class = ChoiceListField


class PointFilter(django_filters.Filter):
    field_class = PointField


class TimestampFilter(django_filters.Filter):
    field_class = TimestampField


class QueryParameters(django_filters.FilterSet):
    """A filter set that validates a request's query parameters and filters no queryset.

    An attribute such as `from_` declares the parameter that is named like a Python keyword.
    """

    @classmethod
    def parse_request(cls, request: Request) -> dict[str, Any]:
        fields = {name: parameter.field for name, parameter in cls._get_parameters().items()}
        form = forms.Form(request.query_params)
        form.fields = fields
        if not form.is_valid():
            # The stubs declare the wrong argument and return types for this function.
            raise translate_validation(form.errors)  # type: ignore[arg-type, misc]
        return dict(form.cleaned_data)

    @classmethod
    def describe_parameters(cls) -> list[OpenApiParameter]:
        return [
            OpenApiParameter(
                name,
                type=datetime if isinstance(parameter, TimestampFilter) else str,
                required=parameter.extra["required"],
                description=parameter.extra.get("help_text", ""),
                enum=_get_single_choices(parameter),
            )
            for name, parameter in cls._get_parameters().items()
        ]

    @classmethod
    def _get_parameters(cls) -> dict[str, django_filters.Filter]:
        return {name.removesuffix("_"): value for name, value in cls.base_filters.items()}


class TripParameters(QueryParameters):
    from_ = PointFilter(required=True, help_text="lat,lon")
    to = PointFilter(required=True, help_text="lat,lon")
    time = TimestampFilter(help_text="Default: now.")
    timeKind = django_filters.ChoiceFilter(  # noqa: N815
        choices=TimeKind.choices, help_text="Default: depart."
    )


def _get_single_choices(parameter: django_filters.Filter) -> list[str] | None:
    if type(parameter) is not django_filters.ChoiceFilter:
        return None
    return [value for value, _ in parameter.extra["choices"]]
