"""Ride offers and the driver's last position."""

import uuid
from datetime import datetime, timedelta
from typing import TYPE_CHECKING

from django.conf import settings
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from pendlo.rides import limits
from pendlo.rides.choices import ACTIVE_OFFER_STATES, OfferState
from pendlo.rides.locations import NamedPoint
from pendlo.routing.geometry import Point

if TYPE_CHECKING:
    from pendlo.rides.models.booking import Booking

ORIGIN_FIELDS = ("origin_lat", "origin_lon", "meeting_point_name")
DESTINATION_FIELDS = ("dest_lat", "dest_lon", "destination_name")
EDITABLE_DETAIL_FIELDS = (
    *ORIGIN_FIELDS,
    *DESTINATION_FIELDS,
    *("seats_total", "flex_min", "max_detour_min", "car_text", "note", "company_only"),
)


class OfferDetails(models.Model):
    """The fields that a single offer and a series share."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    driver = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+")
    request_id = models.UUIDField(null=True, help_text="The client's idempotency key.")
    origin_lat = models.FloatField()
    origin_lon = models.FloatField()
    dest_lat = models.FloatField()
    dest_lon = models.FloatField()
    meeting_point_name = models.CharField(max_length=limits.MAX_NAME_LENGTH)
    destination_name = models.CharField(max_length=limits.MAX_NAME_LENGTH)
    seats_total = models.PositiveSmallIntegerField()
    flex_min = models.PositiveSmallIntegerField(default=0)
    max_detour_min = models.PositiveSmallIntegerField(default=limits.DEFAULT_DETOUR_MIN)
    car_text = models.CharField(max_length=limits.MAX_CAR_TEXT_LENGTH, blank=True)
    note = models.CharField(max_length=limits.MAX_NOTE_LENGTH, blank=True)
    company_only = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True
        constraints = [
            models.CheckConstraint(
                name="%(class)s_values_in_range",
                condition=Q(
                    seats_total__range=(1, limits.MAX_SEATS),
                    flex_min__lte=limits.MAX_FLEX_MIN,
                    max_detour_min__lte=limits.MAX_DETOUR_MIN,
                ),
            ),
            models.UniqueConstraint(
                name="%(class)s_request_id_unique", fields=["driver", "request_id"]
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def origin(self) -> NamedPoint:
        return NamedPoint(self.origin_lat, self.origin_lon, self.meeting_point_name)

    @property
    def destination(self) -> NamedPoint:
        return NamedPoint(self.dest_lat, self.dest_lon, self.destination_name)


class RideOffer(OfferDetails):
    depart_at = models.DateTimeField()
    direct_arrive_at = models.DateTimeField(help_text="The arrival without any detour.")
    distance_meters = models.PositiveIntegerField()
    polyline = models.TextField()
    state = models.CharField(max_length=10, choices=OfferState.choices, default=OfferState.OPEN)
    # Both totals are recomputed from the bookings while the offer's row is locked.
    confirmed_count = models.PositiveSmallIntegerField(default=0)
    confirmed_detour_min = models.PositiveSmallIntegerField(default=0)
    series = models.ForeignKey(
        "OfferSeries", null=True, on_delete=models.SET_NULL, related_name="offers"
    )
    series_date = models.DateField(null=True, help_text="The date of the outbound trip.")
    is_return = models.BooleanField(default=False)

    # Loaded by `selectors.offers.prefetch_bookings`.
    visible_bookings: list["Booking"]
    # Loaded by `selectors.offer_bookings.list_all_bookings`.
    all_bookings: list["Booking"]

    class Meta(OfferDetails.Meta):
        constraints = [
            *OfferDetails.Meta.constraints,
            models.CheckConstraint(
                name="rideoffer_not_overbooked", condition=Q(confirmed_count__lte=F("seats_total"))
            ),
            models.CheckConstraint(
                name="rideoffer_detours_within_limit",
                condition=Q(confirmed_detour_min__lte=F("max_detour_min")),
            ),
            models.UniqueConstraint(
                name="rideoffer_occurrence_unique", fields=["series", "series_date", "is_return"]
            ),
        ]
        indexes = [
            models.Index(
                name="rideoffer_matching",
                fields=["depart_at"],
                condition=Q(state__in=ACTIVE_OFFER_STATES),
            ),
            models.Index(name="rideoffer_driver_departure", fields=["driver", "depart_at"]),
        ]

    @property
    def seats_left(self) -> int:
        return self.seats_total - self.confirmed_count

    @property
    def detour_min_left(self) -> int:
        return self.max_detour_min - self.confirmed_detour_min

    @property
    def arrive_at(self) -> datetime:
        return self.direct_arrive_at + timedelta(minutes=self.confirmed_detour_min)

    @property
    def booking_closes_at(self) -> datetime:
        return self.depart_at - limits.BOOKING_CUTOFF

    @property
    def sharing_starts_at(self) -> datetime:
        return self.depart_at - limits.SHARING_LEAD_TIME

    @property
    def completes_at(self) -> datetime:
        return self.depart_at + limits.COMPLETION_DELAY

    @property
    def effective_state(self) -> OfferState:
        """The state with the completion deadline applied, even if the periodic job is late."""
        if self.state in ACTIVE_OFFER_STATES and timezone.now() >= self.completes_at:
            return OfferState.COMPLETED
        return OfferState(self.state)

    @property
    def is_booking_closed(self) -> bool:
        return timezone.now() >= self.booking_closes_at

    @property
    def is_sharing_allowed(self) -> bool:
        is_active = self.effective_state in ACTIVE_OFFER_STATES
        return is_active and timezone.now() >= self.sharing_starts_at

    @property
    def channel_name(self) -> str:
        return f"offer:{self.id}"


class DriverLocation(models.Model):
    """The only stored position of a trip; deleted when the trip ends."""

    offer = models.OneToOneField(
        RideOffer, primary_key=True, on_delete=models.CASCADE, related_name="location"
    )
    lat = models.FloatField()
    lon = models.FloatField()
    heading = models.FloatField(null=True)
    at = models.DateTimeField()

    def __str__(self) -> str:
        return str(self.offer_id)

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lon)
