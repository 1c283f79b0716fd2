"""A stateful property test: no sequence of operations breaks the seat and detour invariants."""

from contextlib import suppress
from datetime import timedelta

import time_machine
from django.db import transaction
from django.utils import timezone
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from pendlo.common.errors import ApiError
from pendlo.region.active import get_active_region
from pendlo.rides.services import bookings, deadlines, offers, trips
from tests.factories import UserFactory
from tests.rides.helpers import HILL, MILL, NOW, create_offer, create_request

NEXT_STATES = {
    "requested": {"requested", "confirmed", "declined", "cancelled"},
    "confirmed": {"confirmed", "cancelled", "completed"},
    "declined": {"declined"},
    "cancelled": {"cancelled"},
    "completed": {"completed"},
}
PASSENGER_COUNT = 5
indexes = st.integers(0, PASSENGER_COUNT - 1)
pickups = st.sampled_from([None, None, MILL, HILL])


class BookingMachine(RuleBasedStateMachine):
    def __init__(self):
        super().__init__()
        self.savepoint_id = transaction.savepoint()
        self.travel = time_machine.travel(NOW, tick=False)
        self.clock = self.travel.start()
        self.passengers = UserFactory.create_batch(PASSENGER_COUNT, company=None)
        self.bookings = []
        self.previous_states = {}

    def teardown(self):
        self.travel.stop()
        transaction.savepoint_rollback(self.savepoint_id)

    @initialize(seats_total=st.integers(1, 3), first_pickups=st.lists(pickups, min_size=3))
    def publish_offer_with_requests(self, seats_total, first_pickups):
        self.offer = create_offer(seats_total=seats_total, max_detour_min=8)
        for passenger, pickup in zip(self.passengers, first_pickups, strict=False):
            self.bookings.append(create_request(self.offer, passenger, pickup=pickup))

    @rule(index=indexes, pickup=pickups)
    def request_seat(self, index, pickup):
        with suppress(ApiError):
            self.bookings.insert(
                0, create_request(self.offer, self.passengers[index], pickup=pickup)
            )

    @rule(chosen_indexes=st.lists(indexes, min_size=1, max_size=3))
    def confirm_requests(self, chosen_indexes):
        for index in chosen_indexes:
            with suppress(ApiError):
                bookings.confirm_booking(self.offer.driver, self.get_booking(index).id)

    @rule(index=indexes)
    def decline_request(self, index):
        with suppress(ApiError):
            bookings.decline_booking(self.offer.driver, self.get_booking(index).id)

    @rule(index=indexes, is_by_driver=st.booleans())
    def cancel_booking(self, index, is_by_driver):
        booking = self.get_booking(index)
        user = self.offer.driver if is_by_driver else booking.passenger
        with suppress(ApiError):
            bookings.cancel_booking(user, booking.id)

    @rule(
        seats_total=st.integers(1, 4), detour_min=st.integers(0, 15), delay_min=st.integers(0, 90)
    )
    def edit_offer(self, seats_total, detour_min, delay_min):
        with suppress(ApiError):
            offers.update_offer(
                get_active_region(),
                self.offer.driver,
                self.offer.id,
                seats_total=seats_total,
                max_detour_min=detour_min,
                depart_at=self.offer.depart_at + timedelta(minutes=delay_min),
            )

    @precondition(lambda self: timezone.now() > NOW + timedelta(minutes=30))
    @rule(action=st.sampled_from([offers.cancel_offer, trips.start_offer, trips.complete_offer]))
    def change_offer_state(self, action):
        with suppress(ApiError):
            action(self.offer.driver, self.offer.id)

    @rule(minutes=st.sampled_from([1, 10, 59, 110, 240]), runs_job=st.booleans())
    def advance_clock(self, minutes, runs_job):
        self.clock.shift(timedelta(minutes=minutes))
        if runs_job:
            deadlines.apply_due_deadlines()

    @invariant()
    def check_seats_and_states(self):
        self.offer.refresh_from_db()
        offer, rows = self.offer, list(self.offer.bookings.all())
        seated = [row for row in rows if row.effective_state in ("confirmed", "completed")]
        active = [row for row in rows if row.effective_state in ("requested", "confirmed")]

        assert offer.seats_left == offer.seats_total - len(seated) >= 0
        assert sum(row.detour_min for row in seated) <= offer.max_detour_min
        assert len({row.passenger_id for row in active}) == len(active)
        if offer.state in ("open", "full"):
            assert (offer.state == "full") == (offer.seats_left == 0)
        if offer.state == "cancelled":
            assert active == []
        for row in rows:
            assert row.effective_state in NEXT_STATES[self.previous_states.get(row.id, "requested")]
            self.previous_states[row.id] = row.effective_state

    def get_booking(self, index):
        return self.bookings[index % len(self.bookings)]


def test_booking_rules_hold_the_invariants():
    run_state_machine_as_test(
        BookingMachine, settings=settings(max_examples=40, stateful_step_count=25)
    )
