"""Query parameters of GET /routes."""

import django_filters
from django import forms
from django_filters.widgets import CSVWidget

from pendlo.common.choices import Mode, TimeKind
from pendlo.common.query_parameters import PointFilter, QueryParameters, TimestampFilter
from pendlo.planner.choices import RouteSort


class CommaSeparatedChoiceField(forms.MultipleChoiceField):
    widget = CSVWidget


class ChoiceListFilter(django_filters.Filter):
    field_class = CommaSeparatedChoiceField


class RouteParameters(QueryParameters):
    to = PointFilter(required=True, help_text="lat,lon")
    time = TimestampFilter(help_text="Default: now.")
    timeKind = django_filters.ChoiceFilter(choices=TimeKind.choices, help_text="Default: depart.")
    modes = ChoiceListFilter(
        choices=Mode.choices,
        help_text="Comma-separated. Default: the user's default modes.",
    )
    sort = django_filters.ChoiceFilter(choices=RouteSort.choices, help_text="Default: duration.")


# `from` is a Python keyword and cannot be a class attribute.
RouteParameters.base_filters["from"] = PointFilter(required=True, help_text="lat,lon")
