"""The booking endpoints."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from pendlo.common.pagination import NewestFirstPagination
from pendlo.region.active import get_active_region
from pendlo.rides.choices import FollowUpKind, RideRole, RideScope
from pendlo.rides.models import Booking
from pendlo.rides.parameters import BookingListParameters
from pendlo.rides.selectors.bookings import get_booking, get_passenger_booking, list_bookings
from pendlo.rides.selectors.follow_ups import list_follow_ups
from pendlo.rides.selectors.live_car import find_live_car
from pendlo.rides.selectors.offers import get_offer
from pendlo.rides.serializers.bookings import (
    BookingDetailSerializer,
    BookingSerializer,
    FollowUpInputSerializer,
    FollowUpSerializer,
    NewBookingSerializer,
)
from pendlo.rides.serializers.locations import DriverLocationResultSerializer
from pendlo.rides.services import bookings
from pendlo.rides.views.base import RideView

CREATION_RESPONSES = {200: BookingDetailSerializer, 201: BookingDetailSerializer}


class BookingView(RideView):
    def respond_with_booking(self, booking: Booking, is_new: bool = False) -> Response:
        data = self.build_payload(BookingDetailSerializer, booking)
        return Response(data, status.HTTP_201_CREATED if is_new else status.HTTP_200_OK)


class OfferBookingListView(BookingView):
    @extend_schema(operation_id="listOfferBookings", responses=BookingSerializer(many=True))
    def get(self, request: Request, offer_id: UUID) -> Response:
        offer = get_offer(self.user, offer_id)
        return Response(self.build_payload(BookingSerializer, offer.visible_bookings, many=True))

    @extend_schema(
        operation_id="requestBooking", request=NewBookingSerializer, responses=CREATION_RESPONSES
    )
    def post(self, request: Request, offer_id: UUID) -> Response:
        values = self.parse_body(NewBookingSerializer)
        region = get_active_region()
        booking, is_new = bookings.request_booking(region, self.user, offer_id, **values)
        return self.respond_with_booking(booking, is_new)


class BookingListView(BookingView):
    pagination_class = NewestFirstPagination

    @extend_schema(
        operation_id="listBookings",
        parameters=BookingListParameters.describe_parameters(),
        responses=BookingDetailSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        parameters = BookingListParameters.parse_request(request)
        role = RideRole(parameters["role"] or RideRole.PASSENGER)
        scope = RideScope(parameters["scope"] or RideScope.UPCOMING)
        self.order_pages("pickup_at", scope)
        page = self.paginate_queryset(list_bookings(self.user, role, scope))
        return self.get_paginated_response(
            self.build_payload(BookingDetailSerializer, page, many=True)
        )


class BookingDetailView(BookingView):
    @extend_schema(operation_id="getBooking", responses=BookingDetailSerializer)
    def get(self, request: Request, booking_id: UUID) -> Response:
        return self.respond_with_booking(get_booking(self.user, booking_id))


class BookingConfirmView(BookingView):
    @extend_schema(operation_id="confirmBooking", request=None, responses=BookingDetailSerializer)
    def post(self, request: Request, booking_id: UUID) -> Response:
        return self.respond_with_booking(bookings.confirm_booking(self.user, booking_id))


class BookingDeclineView(BookingView):
    @extend_schema(operation_id="declineBooking", request=None, responses=BookingDetailSerializer)
    def post(self, request: Request, booking_id: UUID) -> Response:
        return self.respond_with_booking(bookings.decline_booking(self.user, booking_id))


class BookingCancelView(BookingView):
    @extend_schema(operation_id="cancelBooking", request=None, responses=BookingDetailSerializer)
    def post(self, request: Request, booking_id: UUID) -> Response:
        return self.respond_with_booking(bookings.cancel_booking(self.user, booking_id))


class BookingLocationView(BookingView):
    @extend_schema(operation_id="getDriverLocation", responses=DriverLocationResultSerializer)
    def get(self, request: Request, booking_id: UUID) -> Response:
        booking = get_passenger_booking(self.user, booking_id)
        live_car = find_live_car(get_active_region(), booking)
        return Response(self.build_payload(DriverLocationResultSerializer, {"location": live_car}))


class FollowUpListView(BookingView):
    @extend_schema(operation_id="listFollowUps", responses=FollowUpSerializer(many=True))
    def get(self, request: Request, booking_id: UUID) -> Response:
        booking = get_passenger_booking(self.user, booking_id)
        follow_ups = list_follow_ups(get_active_region(), self.user, booking)
        return Response(self.build_payload(FollowUpSerializer, follow_ups, many=True))

    @extend_schema(
        operation_id="requestFollowUp",
        request=FollowUpInputSerializer,
        responses=CREATION_RESPONSES,
    )
    def post(self, request: Request, booking_id: UUID) -> Response:
        kind = FollowUpKind(self.parse_body(FollowUpInputSerializer)["kind"])
        previous = get_passenger_booking(self.user, booking_id)
        booking, is_new = bookings.request_follow_up(get_active_region(), self.user, previous, kind)
        return self.respond_with_booking(booking, is_new)
