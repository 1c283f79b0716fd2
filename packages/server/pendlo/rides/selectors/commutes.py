"""Defaults that come from the user's home, work place and past rides."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from itertools import count

from django.utils import timezone

from pendlo.accounts.models import Place, User
from pendlo.common.business_days import is_business_day
from pendlo.region.active import Region
from pendlo.region.selectors import find_meeting_point
from pendlo.rides import limits
from pendlo.rides.choices import CommuteDirection
from pendlo.rides.local_time import combine_local_time
from pendlo.rides.locations import NamedPoint
from pendlo.rides.models import Booking, RideOffer
from pendlo.routing.geometry import Point, compute_distance

DEFAULT_COMMUTE_TIMES = {
    CommuteDirection.TO_WORK: time(7, 30),
    CommuteDirection.TO_HOME: time(16, 30),
}
# Every offer within the match window of a time this far ahead is still open for booking.
COMMUTE_LEAD_TIME = limits.BOOKING_CUTOFF + limits.MATCH_TIME_WINDOW
RECENT_RIDE_COUNT = 10
SAME_PLACE_METERS = 150
DEFAULT_SEAT_COUNT = 3


@dataclass(frozen=True)
class NextCommute:
    to_work_at: datetime
    to_home_at: datetime

    @property
    def direction(self) -> CommuteDirection:
        is_to_work = self.to_work_at <= self.to_home_at
        return CommuteDirection.TO_WORK if is_to_work else CommuteDirection.TO_HOME


@dataclass(frozen=True)
class OfferDefaults:
    origin: NamedPoint | None
    destination: NamedPoint | None
    depart_at: datetime
    seats_total: int
    flex_min: int
    max_detour_min: int
    car_text: str
    note: str
    company_only: bool


def get_next_commute(user: User) -> NextCommute:
    """Uses the clock time of the user's latest booking in each direction, for shift workers."""
    clock_times = dict(DEFAULT_COMMUTE_TIMES)
    bookings = Booking.objects.filter(passenger=user).order_by("-created_at")[:RECENT_RIDE_COUNT]
    for booking in reversed(bookings):
        if direction := _classify_trip(user, booking.trip_start, booking.trip_end):
            clock_times[direction] = _get_clock_time(booking.pickup_at)
    return NextCommute(
        to_work_at=_find_next_business_time(clock_times[CommuteDirection.TO_WORK]),
        to_home_at=_find_next_business_time(clock_times[CommuteDirection.TO_HOME]),
    )


def get_offer_defaults(
    region: Region,
    user: User,
    direction: CommuteDirection | None,
    start: Point | None,
    end: Point | None,
) -> OfferDefaults:
    """Fills the offer form from the last offer, otherwise from the user's home and work place."""
    commute = get_next_commute(user)
    direction = direction or commute.direction
    is_to_work = direction == CommuteDirection.TO_WORK
    offers = list(RideOffer.objects.filter(driver=user).order_by("-created_at")[:RECENT_RIDE_COUNT])
    commute_offers = [
        offer
        for offer in offers
        if _classify_trip(user, offer.origin.point, offer.destination.point) == direction
    ]
    if commute_offers:
        origin: NamedPoint | None = commute_offers[0].origin
        destination: NamedPoint | None = commute_offers[0].destination
        depart_at = _find_next_business_time(_get_clock_time(commute_offers[0].depart_at))
    else:
        home, work = (
            suggest_ride_end(region, user, place.point) if place else None
            for place in (user.home_place, user.work_place)
        )
        origin, destination = (home, work) if is_to_work else (work, home)
        depart_at = commute.to_work_at if is_to_work else commute.to_home_at

    template = offers[0] if offers else RideOffer(seats_total=DEFAULT_SEAT_COUNT)
    return OfferDefaults(
        origin=suggest_ride_end(region, user, start) if start else origin,
        destination=suggest_ride_end(region, user, end) if end else destination,
        depart_at=depart_at,
        seats_total=template.seats_total,
        flex_min=template.flex_min,
        max_detour_min=template.max_detour_min,
        car_text=template.car_text,
        note=template.note,
        company_only=template.company_only,
    )


def suggest_ride_end(region: Region, user: User, point: Point) -> NamedPoint | None:
    """Returns a place to publish for `point`: the work place, or a station or car park nearby."""
    if (
        user.work_place
        and _is_at_place(user.work_place, point)
        and not _is_at_place(user.home_place, point)
    ):
        name = user.work_place.address[: limits.MAX_NAME_LENGTH]
        return NamedPoint(user.work_place.lat, user.work_place.lon, name)
    meeting_point = find_meeting_point(region, point)
    if meeting_point is None:
        return None
    return NamedPoint(*meeting_point.point, meeting_point.name[: limits.MAX_NAME_LENGTH])


def _classify_trip(user: User, start: Point, end: Point) -> CommuteDirection | None:
    if user.work_place is None:
        return None
    work = user.work_place.point
    start_meters, end_meters = compute_distance(start, work), compute_distance(end, work)
    if min(start_meters, end_meters) > limits.MATCH_RADIUS_METERS:
        return None
    return CommuteDirection.TO_WORK if end_meters < start_meters else CommuteDirection.TO_HOME


def _find_next_business_time(clock_time: time) -> datetime:
    earliest = timezone.now() + COMMUTE_LEAD_TIME
    days = (timezone.localdate(earliest) + timedelta(days=offset) for offset in count())
    times = (combine_local_time(day, clock_time) for day in days if is_business_day(day))
    return next(candidate for candidate in times if candidate > earliest)


def _get_clock_time(timestamp: datetime) -> time:
    local_time = timezone.localtime(timestamp)
    return time(local_time.hour, local_time.minute)


def _is_at_place(place: Place | None, point: Point) -> bool:
    return place is not None and compute_distance(place.point, point) <= SAME_PLACE_METERS
