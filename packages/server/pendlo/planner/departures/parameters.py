"""Query parameters of GET /departures."""

import django_filters

from pendlo.common.choices import VehicleKind
from pendlo.common.query_parameters import ChoiceListFilter, QueryParameters, TimestampFilter


class DepartureParameters(QueryParameters):
    stopId = django_filters.CharFilter(required=True, max_length=200)
    time = TimestampFilter(help_text="Default: now.")
    vehicleKinds = ChoiceListFilter(
        choices=VehicleKind.choices, help_text="Comma-separated. Default: all."
    )
    lines = django_filters.CharFilter(
        max_length=2000, help_text="Comma-separated line names. Default: all."
    )
