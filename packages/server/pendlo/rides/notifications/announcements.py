"""Decides who hears about each change, by socket event and by e-mail."""

from pendlo.common.serializers import serialize_value
from pendlo.rides.choices import (
    ACTIVE_BOOKING_STATES,
    BookingChange,
    BookingEndReason,
    RideRole,
)
from pendlo.rides.matching.matcher import RideMatch
from pendlo.rides.models import Booking, ChatMessage, OfferSubscription, RideOffer
from pendlo.rides.notifications.email_texts import EmailKind
from pendlo.rides.notifications.emails import queue_booking_email, queue_ride_email
from pendlo.rides.notifications.events import publish_event
from pendlo.rides.selectors.live_car import LiveCar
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
        publish_event(recipient.id, booking.channel_name, "booking.state", data)
    kind = EMAIL_KINDS_BY_CHANGE.get(change) or EMAIL_KINDS_BY_END_REASON.get(booking.end_reason)
    if kind is not None:
        queue_booking_email(kind, booking)


def announce_offer_state(offer: RideOffer) -> None:
    data = serialize_value(OfferStateEventSerializer, offer)
    bookings = offer.bookings.filter(state__in=ACTIVE_BOOKING_STATES)
    for user_id in (offer.driver_id, *bookings.values_list("passenger", flat=True)):
        publish_event(user_id, offer.channel_name, "offer.state", data)


def announce_message(message: ChatMessage) -> None:
    """The sender's copy acknowledges the message and reaches their other devices."""
    booking, data = message.booking, serialize_value(ChatMessageSerializer, message)
    for user_id in (booking.offer.driver_id, booking.passenger_id):
        publish_event(user_id, booking.channel_name, "chat.message", data)


def announce_live_car(booking: Booking, live_car: LiveCar) -> None:
    data = serialize_value(DriverLocationSerializer, live_car)
    publish_event(booking.passenger_id, booking.offer.channel_name, "loc.update", data)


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
    publish_event(user.id, match.offer.channel_name, "subscription.match", data)
    queue_ride_email(
        EmailKind.SUBSCRIPTION_MATCH, user, match.offer.driver, match.offer, match.plan
    )
