"""Chooses the recipients of each change's socket events and e-mails."""

from collections.abc import Sequence

from pendlo.common.serializers import serialize_value
from pendlo.rides.choices import BookingChange, BookingEndReason, RideRole
from pendlo.rides.matching.matcher import RideMatch
from pendlo.rides.models import Booking, ChatMessage, OfferSubscription, RideOffer
from pendlo.rides.notifications.email_texts import EmailKind
from pendlo.rides.notifications.emails import queue_booking_email, queue_ride_email
from pendlo.rides.notifications.events import encode_frame, publish_frames
from pendlo.rides.selectors.live_car import LiveCar
from pendlo.rides.selectors.offer_bookings import list_active_bookings
from pendlo.rides.serializers.chat import ChatMessageSerializer
from pendlo.rides.serializers.events import (
    BookingStateEventSerializer,
    OfferStateEventSerializer,
    SubscriptionMatchEventSerializer,
)
from pendlo.rides.serializers.locations import DriverLocationSerializer

EMAIL_KINDS_BY_CHANGE = {
    BookingChange.REQUESTED: EmailKind.REQUESTED,
    BookingChange.CONFIRMED: EmailKind.CONFIRMED,
    BookingChange.RESCHEDULED: EmailKind.RESCHEDULED,
}
EMAIL_KINDS_BY_END_REASON: dict[str, EmailKind] = {
    BookingEndReason.DECLINED_BY_DRIVER: EmailKind.DECLINED,
    BookingEndReason.UNANSWERED: EmailKind.UNANSWERED,
    BookingEndReason.CANCELLED_BY_PASSENGER: EmailKind.CANCELLED_BY_PASSENGER,
    BookingEndReason.CANCELLED_BY_DRIVER: EmailKind.CANCELLED_BY_DRIVER,
    BookingEndReason.OFFER_CANCELLED: EmailKind.CANCELLED_BY_DRIVER,
}


def announce_booking_change(
    booking: Booking, change: BookingChange, actor: RideRole | None
) -> None:
    """`actor` is None for a change that a deadline or the car's position caused."""
    driver, passenger = booking.offer.driver, booking.passenger
    frames = []
    for recipient, counterpart in ((driver, passenger), (passenger, driver)):
        role = booking.get_role(recipient.id)
        event = {
            "booking_id": booking.id,
            "offer_id": booking.offer_id,
            "state": booking.state,
            "end_reason": booking.end_reason or None,
            "change": change,
            "role": role,
            "is_own_action": role == actor,
            "counterpart_name": counterpart.display_name,
            "pickup_at": booking.pickup_at,
        }
        data = serialize_value(BookingStateEventSerializer, event)
        frames.append((recipient.id, encode_frame(booking.channel_name, "booking.state", data)))
    publish_frames(frames)
    kind = EMAIL_KINDS_BY_CHANGE.get(change) or EMAIL_KINDS_BY_END_REASON.get(booking.end_reason)
    if kind is not None:
        queue_booking_email(kind, booking)


def announce_offer_states(offers: Sequence[RideOffer]) -> None:
    frames = []
    for offer in offers:
        data = serialize_value(OfferStateEventSerializer, offer)
        frame = encode_frame(offer.channel_name, "offer.state", data)
        passenger_ids = [booking.passenger_id for booking in list_active_bookings(offer)]
        frames += [(user_id, frame) for user_id in (offer.driver_id, *passenger_ids)]
    publish_frames(frames)


def announce_message(message: ChatMessage) -> None:
    """The sender's copy acknowledges the message and reaches their other devices."""
    booking, data = message.booking, serialize_value(ChatMessageSerializer, message)
    frame = encode_frame(booking.channel_name, "chat.message", data)
    publish_frames([(booking.offer.driver_id, frame), (booking.passenger_id, frame)])


def announce_live_car(booking: Booking, live_car: LiveCar) -> None:
    data = serialize_value(DriverLocationSerializer, live_car)
    frame = encode_frame(booking.offer.channel_name, "loc.update", data)
    publish_frames([(booking.passenger_id, frame)])


def announce_subscription_match(subscription: OfferSubscription, match: RideMatch) -> None:
    user = subscription.user
    event = {
        "subscription_id": subscription.id,
        "offer_id": match.offer.id,
        "driver_name": match.offer.driver.display_name,
        "start": subscription.start,
        "end": subscription.end,
        "pickup": match.plan.pickup,
        "dropoff": match.plan.dropoff,
        "pickup_at": match.plan.pickup_at,
    }
    data = serialize_value(SubscriptionMatchEventSerializer, event)
    publish_frames([(user.id, encode_frame(match.offer.channel_name, "subscription.match", data))])
    queue_ride_email(
        EmailKind.SUBSCRIPTION_MATCH, user, match.offer.driver, match.offer, match.plan
    )
