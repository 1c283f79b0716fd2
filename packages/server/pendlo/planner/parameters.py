"""Query parameters of GET /routes."""

import django_filters

from pendlo.common.choices import Mode
from pendlo.common.query_parameters import ChoiceListFilter, TripParameters
from pendlo.planner.choices import RouteSort


class RouteParameters(TripParameters):
    modes = ChoiceListFilter(
        choices=Mode.choices,
        help_text="Comma-separated. Default: the user's default modes.",
    )
    sort = django_filters.ChoiceFilter(choices=RouteSort.choices, help_text="Default: duration.")
