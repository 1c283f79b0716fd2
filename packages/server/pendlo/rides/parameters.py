"""Query parameters of the ride endpoints."""

import django_filters

from pendlo.common.query_parameters import PointFilter, QueryParameters
from pendlo.rides.choices import CommuteDirection, RideRole, RideScope


class RideTimesParameters(QueryParameters):
    pickup = PointFilter(help_text="lat,lon. Default: the meeting point.")
    dropoff = PointFilter(help_text="lat,lon. Default: the offer's destination.")


class MeetingPointParameters(QueryParameters):
    point = PointFilter(required=True, help_text="lat,lon")


class OfferDefaultsParameters(QueryParameters):
    direction = django_filters.ChoiceFilter(
        choices=CommuteDirection.choices, help_text="Default: that of the next commute."
    )
    from_ = PointFilter(help_text="lat,lon. Replaces the commute's start.")
    to = PointFilter(help_text="lat,lon. Replaces the commute's destination.")


class OfferListParameters(QueryParameters):
    scope = django_filters.ChoiceFilter(choices=RideScope.choices, help_text="Default: upcoming.")


class BookingListParameters(OfferListParameters):
    role = django_filters.ChoiceFilter(choices=RideRole.choices, help_text="Default: passenger.")
