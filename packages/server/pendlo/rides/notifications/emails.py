"""Writes ride e-mails to the outbox, in the recipient's language."""

from datetime import datetime

from django.utils import timezone

from pendlo.accounts.models import User
from pendlo.mail.services import queue_email
from pendlo.rides.matching.plans import RidePlan
from pendlo.rides.models import Booking, RideOffer
from pendlo.rides.notifications.email_texts import EMAIL_TEXTS, EmailKind, EmailTexts

DRIVER_EMAIL_KINDS = (
    EmailKind.REQUESTED,
    EmailKind.CANCELLED_BY_PASSENGER,
    EmailKind.DRIVER_REMINDER,
)


def queue_booking_email(kind: EmailKind, booking: Booking) -> None:
    recipient, counterpart = booking.passenger, booking.offer.driver
    if kind in DRIVER_EMAIL_KINDS:
        recipient, counterpart = counterpart, recipient
    queue_ride_email(kind, recipient, counterpart, booking.offer, RidePlan.from_booking(booking))


def queue_ride_email(
    kind: EmailKind, recipient: User, counterpart: User, offer: RideOffer, plan: RidePlan
) -> None:
    if not (recipient.ride_emails_enabled and recipient.is_active and recipient.email):
        return
    texts = EMAIL_TEXTS[recipient.language]
    subject, paragraph = texts.messages[kind]
    values = {
        "name": counterpart.display_name,
        "time": _format_time(texts, plan.pickup_at),
        "deadline": _format_time(texts, offer.booking_closes_at),
    }
    shows_detour = plan.detour_min > 0 and kind in DRIVER_EMAIL_KINDS
    body = texts.layout.format(
        recipient=recipient.display_name,
        paragraph=paragraph.format(**values),
        pickup=plan.pickup.name,
        time=values["time"],
        dropoff=plan.dropoff.name,
        detour=texts.detour.format(minutes=plan.detour_min) if shows_detour else "",
    )
    queue_email(recipient=recipient.email, subject=subject.format(**values), body=body)


def _format_time(texts: EmailTexts, timestamp: datetime) -> str:
    local_time = timezone.localtime(timestamp)
    return texts.time_format.format(
        weekday=texts.weekdays[local_time.weekday()],
        day=local_time.day,
        month=local_time.month,
        clock=f"{local_time:%H:%M}",
    )
