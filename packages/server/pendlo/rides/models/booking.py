"""A passenger's seat on an offer."""

import uuid
from datetime import datetime, timedelta

from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

from pendlo.rides import limits
from pendlo.rides.choices import (
    ACTIVE_BOOKING_STATES,
    SEATED_BOOKING_STATES,
    BookingEndReason,
    BookingState,
    RideRole,
)
from pendlo.rides.locations import NamedPoint
from pendlo.rides.models.offer import RideOffer
from pendlo.routing.geometry import Point


class Booking(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    offer = models.ForeignKey(RideOffer, on_delete=models.CASCADE, related_name="bookings")
    passenger = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+"
    )
    request_id = models.UUIDField(null=True, help_text="The client's idempotency key.")
    state = models.CharField(
        max_length=10, choices=BookingState.choices, default=BookingState.REQUESTED
    )
    end_reason = models.CharField(max_length=20, choices=BookingEndReason.choices, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    pickup_lat = models.FloatField()
    pickup_lon = models.FloatField()
    pickup_name = models.CharField(max_length=limits.MAX_NAME_LENGTH)
    pickup_at = models.DateTimeField()
    dropoff_lat = models.FloatField()
    dropoff_lon = models.FloatField()
    dropoff_name = models.CharField(max_length=limits.MAX_NAME_LENGTH)
    direct_dropoff_at = models.DateTimeField(help_text="Without other passengers' detours.")
    detour_min = models.PositiveSmallIntegerField(default=0)

    # The passenger's whole trip, for the public transport fallback. Never shown to the driver.
    trip_start_lat = models.FloatField()
    trip_start_lon = models.FloatField()
    trip_end_lat = models.FloatField()
    trip_end_lon = models.FloatField()
    trip_arrive_by = models.DateTimeField()

    is_reminder_sent = models.BooleanField(default=False)
    is_pickup_reached = models.BooleanField(default=False)
    is_dropped_off = models.BooleanField(default=False)

    # Annotated by `selectors.offer_bookings.get_detailed_bookings`.
    driver_unread_count: int
    passenger_unread_count: int

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="booking_one_active_per_passenger",
                fields=["offer", "passenger"],
                condition=Q(state__in=ACTIVE_BOOKING_STATES),
            ),
            models.UniqueConstraint(
                name="booking_request_id_unique", fields=["offer", "passenger", "request_id"]
            ),
        ]
        indexes = [
            models.Index(
                name="booking_active",
                fields=["state", "offer"],
                condition=Q(state__in=ACTIVE_BOOKING_STATES),
            )
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def pickup(self) -> NamedPoint:
        return NamedPoint(self.pickup_lat, self.pickup_lon, self.pickup_name)

    @property
    def dropoff(self) -> NamedPoint:
        return NamedPoint(self.dropoff_lat, self.dropoff_lon, self.dropoff_name)

    @property
    def trip_start(self) -> Point:
        return Point(self.trip_start_lat, self.trip_start_lon)

    @property
    def trip_end(self) -> Point:
        return Point(self.trip_end_lat, self.trip_end_lon)

    @property
    def own_pickup(self) -> NamedPoint | None:
        """None where the passenger gets in at the offer's meeting point."""
        return None if self.pickup.point == self.offer.origin.point else self.pickup

    @property
    def own_dropoff(self) -> NamedPoint | None:
        """None where the passenger gets out at the offer's destination."""
        return None if self.dropoff.point == self.offer.destination.point else self.dropoff

    @property
    def is_detour(self) -> bool:
        return self.own_pickup is not None or self.own_dropoff is not None

    @property
    def dropoff_at(self) -> datetime:
        """The latest drop-off: every other confirmed detour may come before it."""
        own_detour_min = self.detour_min if self.state in SEATED_BOOKING_STATES else 0
        other_detour_min = max(0, self.offer.confirmed_detour_min - own_detour_min)
        return self.direct_dropoff_at + timedelta(minutes=other_detour_min)

    @property
    def effective_state(self) -> BookingState:
        """The state with both deadlines applied, even if the periodic job is late."""
        if self.state == BookingState.REQUESTED and self.offer.is_booking_closed:
            return BookingState.DECLINED
        if self.state == BookingState.CONFIRMED and timezone.now() >= self.offer.completes_at:
            return BookingState.COMPLETED
        return BookingState(self.state)

    @property
    def effective_end_reason(self) -> str | None:
        if self.state == BookingState.REQUESTED and self.offer.is_booking_closed:
            return BookingEndReason.UNANSWERED
        return self.end_reason or None

    @property
    def can_send_messages(self) -> bool:
        return self.effective_state not in (BookingState.DECLINED, BookingState.CANCELLED)

    @property
    def receives_positions(self) -> bool:
        is_confirmed = self.state == BookingState.CONFIRMED
        return is_confirmed and not self.is_dropped_off and self.offer.is_sharing_allowed

    @property
    def channel_name(self) -> str:
        return f"booking:{self.id}"

    def get_role(self, user_id: uuid.UUID) -> RideRole:
        return RideRole.PASSENGER if user_id == self.passenger_id else RideRole.DRIVER

    def get_unread_count(self, user_id: uuid.UUID) -> int:
        is_passenger = user_id == self.passenger_id
        return self.passenger_unread_count if is_passenger else self.driver_unread_count
