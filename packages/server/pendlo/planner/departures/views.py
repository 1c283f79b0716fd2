"""The departure board endpoint."""

from django.utils import timezone
from django.utils.translation import get_language_from_request
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from pendlo.common.serializers import serialize_value
from pendlo.planner.departures.board import BoardQuery, build_board
from pendlo.planner.departures.parameters import DepartureParameters
from pendlo.planner.departures.selection import LineFilter
from pendlo.planner.departures.serializers import DepartureBoardSerializer
from pendlo.region.active import get_active_region


class DepartureListView(APIView):
    throttle_scope = "search"

    @extend_schema(
        operation_id="listDepartures",
        parameters=DepartureParameters.describe_parameters(),
        responses=DepartureBoardSerializer,
    )
    def get(self, request: Request) -> Response:
        parameters = DepartureParameters.parse_request(request)
        region = get_active_region()
        station_index = region.get_station_index(parameters["stopId"])
        if station_index is None:
            raise NotFound("stopId names no station.")
        line_names = {name.strip() for name in parameters["lines"].split(",")} - {""}
        query = BoardQuery(
            station_index=station_index,
            time=parameters["time"] or timezone.now(),
            line_filter=LineFilter(parameters["vehicleKinds"] or (), line_names),
            language=get_language_from_request(request),
        )
        return Response(serialize_value(DepartureBoardSerializer, build_board(region, query)))
