"""Query parameters of GET /departures."""

import django_filters

from pendlo.common.query_parameters import QueryParameters, TimestampFilter


class DepartureParameters(QueryParameters):
    stopId = django_filters.CharFilter(required=True, max_length=200)
    time = TimestampFilter(help_text="Default: now.")
