"""Station search, nearby and visible stations, and favourite stations."""

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from pendlo.accounts.authentication import get_request_user
from pendlo.common.serializers import serialize_value, validate_input
from pendlo.region.active import Region, get_active_region
from pendlo.region.favorites import Favorite, delete_favorite, list_favorites, save_favorite
from pendlo.region.geocoding.search import search_stops
from pendlo.region.parameters import BoundingBoxParameters, PointParameters, SearchParameters
from pendlo.region.serializers import (
    BoardFilterSerializer,
    FavoriteStopSerializer,
    NearbyStopListSerializer,
    StopListSerializer,
    StopSerializer,
)
from pendlo.region.stations import Stop, find_stop, list_nearby_stops, list_visible_stops


class StopSearchView(APIView):
    throttle_scope = "search"

    @extend_schema(
        operation_id="searchStops",
        parameters=SearchParameters.describe_parameters(),
        responses=StopListSerializer,
    )
    def get(self, request: Request) -> Response:
        stops = search_stops(get_active_region(), **SearchParameters.parse_request(request))
        return Response(serialize_value(StopListSerializer, {"stops": stops}))


class NearbyStopListView(APIView):
    throttle_scope = "search"

    @extend_schema(
        operation_id="listNearbyStops",
        parameters=PointParameters.describe_parameters(),
        responses=NearbyStopListSerializer,
    )
    def get(self, request: Request) -> Response:
        point = PointParameters.parse_request(request)["point"]
        stops = list_nearby_stops(get_active_region(), point)
        return Response(serialize_value(NearbyStopListSerializer, {"stops": stops}))


class VisibleStopListView(APIView):
    throttle_scope = "search"

    @extend_schema(
        operation_id="listVisibleStops",
        parameters=BoundingBoxParameters.describe_parameters(),
        responses=StopListSerializer,
    )
    def get(self, request: Request) -> Response:
        bounding_box = BoundingBoxParameters.parse_request(request)["bbox"]
        stops = list_visible_stops(get_active_region(), bounding_box)
        return Response(serialize_value(StopListSerializer, {"stops": stops}))


class StopDetailView(APIView):
    @extend_schema(operation_id="getStop", responses=StopSerializer)
    def get(self, request: Request, stop_id: str) -> Response:
        return Response(
            serialize_value(StopSerializer, _get_stop_or_404(get_active_region(), stop_id))
        )


class FavoriteStopListView(APIView):
    @extend_schema(operation_id="listFavoriteStops", responses=FavoriteStopSerializer(many=True))
    def get(self, request: Request) -> Response:
        favorites = list_favorites(get_active_region(), get_request_user(request))
        return Response(serialize_value(FavoriteStopSerializer, favorites, many=True))


class FavoriteStopDetailView(APIView):
    @extend_schema(
        operation_id="saveFavoriteStop",
        request=BoardFilterSerializer,
        responses=FavoriteStopSerializer,
    )
    def put(self, request: Request, stop_id: str) -> Response:
        region = get_active_region()
        values = validate_input(BoardFilterSerializer, request.data)
        favorite = Favorite(_get_stop_or_404(region, stop_id), **values)
        save_favorite(region, get_request_user(request), favorite)
        return Response(serialize_value(FavoriteStopSerializer, favorite))

    @extend_schema(operation_id="deleteFavoriteStop", responses={204: None})
    def delete(self, request: Request, stop_id: str) -> Response:
        delete_favorite(get_request_user(request), _get_stop_or_404(get_active_region(), stop_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


def _get_stop_or_404(region: Region, stop_id: str) -> Stop:
    stop = find_stop(region, stop_id)
    if stop is None:
        raise NotFound("No stop has this id.")
    return stop
