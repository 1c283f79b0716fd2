"""Query parameters of the ride endpoints."""

import django_filters

from pendlo.common.choices import TimeKind
from pendlo.common.query_parameters import PointFilter, QueryParameters, TimestampFilter
from pendlo.rides.choices import CommuteDirection, RideRole, RideScope


class MatchParameters(QueryParameters):
    to = PointFilter(required=True, help_text="lat,lon")
    time = TimestampFilter(help_text="Default: now.")
    timeKind = django_filters.ChoiceFilter(choices=TimeKind.choices, help_text="Default: depart.")


# `from` is a Python keyword and cannot be a class attribute.
MatchParameters.base_filters["from"] = PointFilter(required=True, help_text="lat,lon")


class RideTimesParameters(QueryParameters):
    pickup = PointFilter(help_text="lat,lon. Default: the meeting point.")
    dropoff = PointFilter(help_text="lat,lon. Default: the offer's destination.")


class MeetingPointParameters(QueryParameters):
    point = PointFilter(required=True, help_text="lat,lon")


class OfferDefaultsParameters(QueryParameters):
    direction = django_filters.ChoiceFilter(
        choices=CommuteDirection.choices, help_text="Default: that of the next commute."
    )
    to = PointFilter(help_text="lat,lon. Replaces the commute's destination.")


OfferDefaultsParameters.base_filters["from"] = PointFilter(
    help_text="lat,lon. Replaces the commute's start."
)


class OfferListParameters(QueryParameters):
    scope = django_filters.ChoiceFilter(choices=RideScope.choices, help_text="Default: upcoming.")


class BookingListParameters(OfferListParameters):
    role = django_filters.ChoiceFilter(choices=RideRole.choices, help_text="Default: passenger.")
