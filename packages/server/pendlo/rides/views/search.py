"""The endpoints that find a ride and its stops."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from pendlo.common.choices import TimeKind
from pendlo.common.query_parameters import TripParameters
from pendlo.region.active import get_active_region
from pendlo.rides import parameters
from pendlo.rides.locations import NamedPoint
from pendlo.rides.matching.criteria import list_public_stops
from pendlo.rides.matching.plans import plan_ride
from pendlo.rides.matching.search import list_matches
from pendlo.rides.selectors.offers import get_visible_offers
from pendlo.rides.serializers.fields import NamedPointSerializer
from pendlo.rides.serializers.search import (
    RideMatchListSerializer,
    RideTimesSerializer,
)
from pendlo.rides.views.base import RideView, require_points_inside

LISTED_MEETING_POINT_COUNT = 8


class MatchListView(RideView):
    throttle_scope = "search"

    @extend_schema(
        operation_id="listMatches",
        parameters=TripParameters.describe_parameters(),
        responses=RideMatchListSerializer,
    )
    def get(self, request: Request) -> Response:
        values = TripParameters.parse_request(request)
        region = get_active_region()
        require_points_inside(region, values, "from", "to")
        time = values["time"] or timezone.now()
        time_kind = TimeKind(values["timeKind"] or TimeKind.DEPART)
        matches = list_matches(region, self.user, values["from"], values["to"], time, time_kind)
        return Response(self.build_payload(RideMatchListSerializer, {"matches": matches}))


class RideTimesView(RideView):
    throttle_scope = "search"

    @extend_schema(
        operation_id="getRideTimes",
        description="The times and the detour that a booking with these stops would get.",
        parameters=parameters.RideTimesParameters.describe_parameters(),
        responses=RideTimesSerializer,
    )
    def get(self, request: Request, offer_id: UUID) -> Response:
        values = parameters.RideTimesParameters.parse_request(request)
        offer = get_object_or_404(get_visible_offers(self.user), id=offer_id)
        points = (values["pickup"], values["dropoff"])
        pickup, dropoff = (NamedPoint(p.lat, p.lon, name="") if p else None for p in points)
        plan = plan_ride(get_active_region(), offer, pickup, dropoff)
        return Response(self.build_payload(RideTimesSerializer, plan))


class MeetingPointListView(RideView):
    throttle_scope = "search"

    @extend_schema(
        operation_id="listMeetingPoints",
        description="Stations and car parks within 2 km, nearest first.",
        parameters=parameters.MeetingPointParameters.describe_parameters(),
        responses=NamedPointSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        values = parameters.MeetingPointParameters.parse_request(request)
        region = get_active_region()
        require_points_inside(region, values, "point")
        stops = list_public_stops(region, values["point"], LISTED_MEETING_POINT_COUNT)
        return Response(self.build_payload(NamedPointSerializer, stops, many=True))
