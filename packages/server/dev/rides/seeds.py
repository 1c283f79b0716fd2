"""Creates rides in every state, relative to the current time, through the product's services."""

import uuid
from datetime import datetime, time, timedelta
from typing import Any

import time_machine
from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from dev.rides.commuters import (
    CLARA,
    EVA,
    FELIX,
    JONAS,
    MIRA,
    PAUL,
    SIMULATED_COMMUTERS,
    SimulatedCommuter,
)
from dev.rides.offer_ends import build_end_values
from dev.test_logins import CHEMICAL_PARK, STEELWORKS
from dev.users import get_or_create_dev_user
from pendlo.accounts.models import User
from pendlo.mail.models import OutgoingEmail
from pendlo.region.active import Region
from pendlo.rides.locations import NamedPoint, PassengerTrip
from pendlo.rides.matching.criteria import list_public_stops
from pendlo.rides.models import Booking, OfferSeries, RideOffer
from pendlo.rides.selectors.commutes import get_next_commute
from pendlo.rides.services import bookings, chat, deadlines, offers, series, trips
from pendlo.routing.geometry import Point

# Marks the one sample offer whose driver is a test login.
OWN_OFFER_REQUEST_ID = uuid.UUID(int=1)

STEELWORKS_GATE = NamedPoint(STEELWORKS.lat, STEELWORKS.lon, "voestalpine, Haupteingang")
CHEMICAL_PARK_GATE = NamedPoint(CHEMICAL_PARK.lat, CHEMICAL_PARK.lon, "Chemiepark, Tor 1")
DORNACH = Point(48.3319, 14.3127)
AUHOF = Point(48.3375, 14.3240)
URFAHR = Point(48.3261, 14.2871)
GRUENDBERG = Point(48.3279, 14.3081)
TREFFLING = Point(48.3400, 14.3700)


@transaction.atomic
def seed_rides(region: Region) -> None:
    """Replaces the previous sample rides, and keeps the offers that were made in the app."""
    emails = [commuter.email for commuter in SIMULATED_COMMUTERS]
    OfferSeries.objects.filter(driver__email__in=emails).delete()
    is_sample = Q(driver__email__in=emails) | Q(request_id=OWN_OFFER_REQUEST_ID)
    RideOffer.objects.filter(is_sample).delete()
    queued_email_ids = list(OutgoingEmail.objects.values_list("id", flat=True))

    seeder = RideSeeder(region)
    seeder.seed_past_ride()
    seeder.seed_rides_under_way()
    seeder.seed_next_commute()
    seeder.seed_own_offer()
    deadlines.apply_due_deadlines()
    OutgoingEmail.objects.exclude(id__in=queued_email_ids).delete()


class RideSeeder:
    def __init__(self, region: Region) -> None:
        self.region = region
        self.now = timezone.now().replace(microsecond=0)
        self.anna = get_or_create_dev_user("anna@stahl.example")
        self.commute = get_next_commute(PAUL.get_user())

    def seed_past_ride(self) -> None:
        depart_at = self.commute.to_work_at - timedelta(days=7)
        with time_machine.travel(depart_at - timedelta(days=1)):
            offer = self.create_offer(PAUL, self.find_stop(DORNACH), STEELWORKS_GATE, depart_at)
            self.book_confirmed_seat(self.anna, offer)

    def seed_rides_under_way(self) -> None:
        """Anna's driver approaches, Sophie's is not sharing, and Markus's was last seen earlier."""
        markus = get_or_create_dev_user("markus@stahl.example")
        sophie = get_or_create_dev_user("sophie@chemie.example")
        with time_machine.travel(self.now - timedelta(hours=14)):
            anna_booking, _, markus_booking = (
                self.book_confirmed_seat(
                    passenger,
                    self.create_offer(
                        driver, self.find_stop(start), end, self.now + timedelta(minutes=minutes)
                    ),
                )
                for passenger, driver, start, end, minutes in (
                    (self.anna, PAUL, DORNACH, STEELWORKS_GATE, 4),
                    (sophie, EVA, GRUENDBERG, CHEMICAL_PARK_GATE, 10),
                    (markus, EVA, URFAHR, STEELWORKS_GATE, 6),
                )
            )
            closing_at = self.now + timedelta(minutes=25)
            self.create_offer(JONAS, self.find_stop(AUHOF), STEELWORKS_GATE, closing_at)

        with time_machine.travel(self.now - timedelta(minutes=3)):
            offer = markus_booking.offer
            position = self.find_stop(GRUENDBERG).point
            trips.record_location(self.region, offer.driver, offer.id, position, heading=250)
        for sender, age, text in (
            (self.anna, timedelta(hours=13), "Thanks for the lift! Where exactly do you stop?"),
            (PAUL.get_user(), timedelta(hours=12), "Right at the stop, on the side of the bakery."),
            (self.anna, timedelta(hours=11.9), "Perfect, see you there."),
            (PAUL.get_user(), timedelta(minutes=2), "On my way."),
        ):
            with time_machine.travel(self.now - age):
                message, _ = chat.send_message(sender, anna_booking.id, text)
                chat.mark_messages_read(sender, anna_booking.id, message.id)

    def seed_next_commute(self) -> None:
        """Open, full, company-only and detour offers, and an unanswered and a declined request."""
        dornach, auhof = self.find_stop(DORNACH), self.find_stop(AUHOF)
        to_work_at, to_home_at = self.commute.to_work_at, self.commute.to_home_at
        minute = timedelta(minutes=1)
        series.create_series(
            self.region,
            PAUL.get_user(),
            **build_details(PAUL, dornach, STEELWORKS_GATE),
            weekdays=[1, 2, 3, 4, 5],
            depart_time=time(7, 20),
            return_time=time(16, 40),
            note="Non-smoking car. There is room for a folding bike.",
        )
        treffling = self.find_stop(TREFFLING)
        self.create_offer(MIRA, treffling, STEELWORKS_GATE, to_work_at, max_detour_min=10)
        self.create_offer(MIRA, STEELWORKS_GATE, treffling, to_home_at, max_detour_min=10)
        self.create_offer(CLARA, auhof, CHEMICAL_PARK_GATE, to_work_at + 10 * minute)
        self.create_offer(FELIX, dornach, CHEMICAL_PARK_GATE, to_work_at, company_only=True)
        full_offer = self.create_offer(
            JONAS, auhof, STEELWORKS_GATE, to_work_at - 15 * minute, seats_total=1
        )
        self.book_confirmed_seat(FELIX.get_user(), full_offer)

        self.request_seat(self.anna, self.create_offer(EVA, dornach, STEELWORKS_GATE, to_work_at))
        offer = self.create_offer(CLARA, CHEMICAL_PARK_GATE, auhof, to_home_at)
        booking = self.request_seat(self.anna, offer, is_homeward=True)
        bookings.decline_booking(offer.driver, booking.id)

    def seed_own_offer(self) -> None:
        """Anna drives, with one confirmed passenger and one request for a detour."""
        offer = offers.create_offer(
            self.region,
            self.anna,
            **build_details(PAUL, self.find_stop(DORNACH), STEELWORKS_GATE)
            | {"car_text": "Silver Toyota Yaris, L-154 GR", "max_detour_min": 10},
            depart_at=self.commute.to_work_at + timedelta(days=7),
            request_id=OWN_OFFER_REQUEST_ID,
        )
        self.book_confirmed_seat(JONAS.get_user(), offer)
        pickup = self.find_stop(GRUENDBERG)
        booking, _ = bookings.request_booking(self.region, MIRA.get_user(), offer.id, pickup=pickup)
        chat.send_message(
            booking.passenger, booking.id, "Hi Anna, could you pick me up on the way?"
        )

    def find_stop(self, point: Point) -> NamedPoint:
        stops = list_public_stops(self.region, point, limit=1)
        return stops[0] if stops else NamedPoint(point.lat, point.lon, "Meeting point")

    def create_offer(
        self,
        driver: SimulatedCommuter,
        origin: NamedPoint,
        destination: NamedPoint,
        depart_at: datetime,
        **values: Any,
    ) -> RideOffer:
        values = build_details(driver, origin, destination) | values
        return offers.create_offer(self.region, driver.get_user(), depart_at=depart_at, **values)

    def request_seat(self, passenger: User, offer: RideOffer, is_homeward: bool = False) -> Booking:
        trip = None
        if passenger.home_place and passenger.work_place:
            home, work = passenger.home_place.point, passenger.work_place.point
            trip = PassengerTrip(work, home) if is_homeward else PassengerTrip(home, work)
        return bookings.request_booking(self.region, passenger, offer.id, trip=trip)[0]

    def book_confirmed_seat(self, passenger: User, offer: RideOffer) -> Booking:
        booking = self.request_seat(passenger, offer)
        bookings.confirm_booking(offer.driver, booking.id)
        return booking


def build_details(
    driver: SimulatedCommuter, origin: NamedPoint, destination: NamedPoint
) -> dict[str, Any]:
    return {
        **build_end_values(origin, destination),
        "seats_total": 3,
        "flex_min": 5,
        "car_text": driver.car_text,
    }
