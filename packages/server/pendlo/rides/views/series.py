"""The offer series endpoints."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from pendlo.region.active import get_active_region
from pendlo.rides.models import OfferSeries
from pendlo.rides.serializers.offers import (
    NewSeriesSerializer,
    OfferSeriesSerializer,
    SeriesUpdateSerializer,
)
from pendlo.rides.services.series import cancel_series, create_series, update_series
from pendlo.rides.views.base import RideView


class SeriesListView(RideView):
    @extend_schema(operation_id="listOfferSeries", responses=OfferSeriesSerializer(many=True))
    def get(self, request: Request) -> Response:
        own_series = OfferSeries.objects.filter(driver=self.user).order_by("created_at")
        return Response(self.build_payload(OfferSeriesSerializer, own_series, many=True))

    @extend_schema(
        operation_id="createOfferSeries",
        request=NewSeriesSerializer,
        responses={201: OfferSeriesSerializer},
    )
    def post(self, request: Request) -> Response:
        values = self.parse_body(NewSeriesSerializer)
        series = create_series(get_active_region(), self.user, **values)
        return Response(self.build_payload(OfferSeriesSerializer, series), status.HTTP_201_CREATED)


class SeriesDetailView(RideView):
    @extend_schema(operation_id="getOfferSeries", responses=OfferSeriesSerializer)
    def get(self, request: Request, series_id: UUID) -> Response:
        series = get_object_or_404(OfferSeries, driver=self.user, id=series_id)
        return Response(self.build_payload(OfferSeriesSerializer, series))

    @extend_schema(
        operation_id="updateOfferSeries",
        request=SeriesUpdateSerializer,
        responses=OfferSeriesSerializer,
    )
    def patch(self, request: Request, series_id: UUID) -> Response:
        values = self.parse_body(SeriesUpdateSerializer, partial=True)
        series = update_series(get_active_region(), self.user, series_id, **values)
        return Response(self.build_payload(OfferSeriesSerializer, series))

    @extend_schema(operation_id="cancelOfferSeries", responses={204: None})
    def delete(self, request: Request, series_id: UUID) -> Response:
        cancel_series(self.user, series_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
