"""Acts for the simulated commuters, and for nobody else: accepts, answers and drives."""

from contextlib import suppress
from datetime import timedelta

from django.db.models import Q
from django.http import Http404
from django.utils import timezone

from dev.rides.commuters import SIMULATED_COMMUTERS
from dev.rides.driving import locate_car
from pendlo.common.errors import ConflictError
from pendlo.region.active import Region
from pendlo.rides import limits
from pendlo.rides.choices import ACTIVE_OFFER_STATES, BookingState
from pendlo.rides.models import Booking, ChatMessage, RideOffer
from pendlo.rides.services import bookings, chat, trips

ACTIVE_EMAILS = [commuter.email for commuter in SIMULATED_COMMUTERS if commuter.is_active]
ANSWER_DELAY = timedelta(seconds=4)
POSITION_INTERVAL = timedelta(seconds=5)
DEFAULT_REPLY = "Got it, thanks!"
# The first keyword that occurs in a message chooses the reply.
REPLIES = {
    "late": "No problem, I'll wait.",
    "spät": "Kein Problem, ich warte.",
    "meeting point": "Great, I'll be there in a moment.",
    "treffpunkt": "Super, ich bin gleich da.",
    "?": "Yes, that works for me.",
}


def run_simulation_step(region: Region) -> None:
    _accept_requests()
    _answer_messages()
    _drive_cars(region)


def _accept_requests() -> None:
    requests = Booking.objects.filter(
        offer__driver__email__in=ACTIVE_EMAILS,
        state=BookingState.REQUESTED,
        created_at__lte=timezone.now() - ANSWER_DELAY,
    )
    for booking in requests.select_related("offer__driver"):
        with suppress(ConflictError, Http404):
            bookings.confirm_booking(booking.offer.driver, booking.id)


def _answer_messages() -> None:
    messages = ChatMessage.objects.filter(
        Q(booking__offer__driver__email__in=ACTIVE_EMAILS)
        | Q(booking__passenger__email__in=ACTIVE_EMAILS),
        is_read=False,
        created_at__lte=timezone.now() - ANSWER_DELAY / 2,
    ).exclude(sender__email__in=ACTIVE_EMAILS)
    for message in messages.select_related("booking__offer__driver", "booking__passenger"):
        booking = message.booking
        is_from_passenger = message.sender_id == booking.passenger_id
        recipient = booking.offer.driver if is_from_passenger else booking.passenger
        replies = (reply for word, reply in REPLIES.items() if word in message.text.lower())
        with suppress(ConflictError, Http404):
            chat.mark_messages_read(recipient, booking.id, message.id)
            chat.send_message(recipient, booking.id, next(replies, DEFAULT_REPLY))


def _drive_cars(region: Region) -> None:
    now = timezone.now()
    offers = RideOffer.objects.filter(
        driver__email__in=ACTIVE_EMAILS,
        state__in=ACTIVE_OFFER_STATES,
        confirmed_count__gt=0,
        depart_at__lte=now + limits.SHARING_LEAD_TIME,
    ).exclude(location__at__range=(now - POSITION_INTERVAL, now))
    for offer in offers.select_related("driver"):
        confirmed_bookings = list(offer.bookings.filter(state=BookingState.CONFIRMED))
        point, heading = locate_car(region, offer, confirmed_bookings, now)
        with suppress(ConflictError, Http404):
            trips.record_location(region, offer.driver, offer.id, point, heading)
