"""The route endpoints."""

import math

from django.utils import timezone
from django.utils.translation import get_language_from_request
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from pendlo.accounts.authentication import get_request_user
from pendlo.common.choices import Mode, TimeKind
from pendlo.common.serializers import serialize_value, validate_input
from pendlo.planner.choices import RouteSort
from pendlo.planner.parameters import RouteParameters
from pendlo.planner.planning import plan_routes
from pendlo.planner.query import DESTINATION_NAME, ORIGIN_NAME, PlanningContext, RouteQuery
from pendlo.planner.refresh import refresh_route
from pendlo.planner.serializers import (
    RoutePlanSerializer,
    RouteRefreshInputSerializer,
    RouteRefreshSerializer,
)
from pendlo.realtime.live_data import get_live_data
from pendlo.region.active import get_active_region
from pendlo.routing.geometry import Location


class RouteListView(APIView):
    throttle_scope = "search"

    @extend_schema(
        operation_id="listRoutes",
        parameters=RouteParameters.describe_parameters(),
        responses=RoutePlanSerializer,
    )
    def get(self, request: Request) -> Response:
        parameters = RouteParameters.parse_request(request)
        context = _create_context(request)
        context.region.require_inside(parameters["from"], "from")
        context.region.require_inside(parameters["to"], "to")
        is_arrive_by = parameters["timeKind"] == TimeKind.ARRIVE
        # Fractions of a second round so that no result lies on the wrong side of the time.
        round_time = math.floor if is_arrive_by else math.ceil
        query = RouteQuery(
            origin=Location(ORIGIN_NAME, parameters["from"]),
            destination=Location(DESTINATION_NAME, parameters["to"]),
            time=round_time((parameters["time"] or timezone.now()).timestamp()),
            is_arrive_by=is_arrive_by,
            modes=frozenset(map(Mode, parameters["modes"] or context.user.default_modes)),
            sort=RouteSort(parameters["sort"] or RouteSort.DURATION),
        )
        return Response(serialize_value(RoutePlanSerializer, plan_routes(context, query)))


class RouteRefreshView(APIView):
    throttle_scope = "search"

    @extend_schema(
        operation_id="refreshRoute",
        request=RouteRefreshInputSerializer,
        responses=RouteRefreshSerializer,
    )
    def post(self, request: Request) -> Response:
        values = validate_input(RouteRefreshInputSerializer, request.data)
        refresh = refresh_route(_create_context(request), values["refresh_token"])
        return Response(serialize_value(RouteRefreshSerializer, refresh))


def _create_context(request: Request) -> PlanningContext:
    region = get_active_region()
    language = get_language_from_request(request)
    return PlanningContext(region, get_live_data(region), get_request_user(request), language)
