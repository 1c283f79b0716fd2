"""The periodic work that the clock causes."""

from datetime import time, timedelta

from django.db import transaction
from django.utils import timezone

from pendlo.rides import limits
from pendlo.rides.choices import ACTIVE_OFFER_STATES, BookingState
from pendlo.rides.local_time import combine_local_time
from pendlo.rides.models import Booking, RideOffer
from pendlo.rides.notifications.email_texts import EmailKind
from pendlo.rides.notifications.emails import queue_booking_email
from pendlo.rides.services.locking import lock_offers
from pendlo.rides.services.transitions import apply_deadlines

REMINDER_TIME = time(19)
EARLY_RIDE_END_TIME = time(8)


def apply_due_deadlines() -> None:
    """Declines unanswered requests, and completes offers and bookings."""
    now = timezone.now()
    closed_before, completed_before = now + limits.BOOKING_CUTOFF, now - limits.COMPLETION_DELAY
    bookings = Booking.objects.values_list("offer", flat=True)
    offers = RideOffer.objects.values_list("id", flat=True)
    offer_ids = {
        *bookings.filter(state=BookingState.REQUESTED, offer__depart_at__lte=closed_before),
        *bookings.filter(state=BookingState.CONFIRMED, offer__depart_at__lte=completed_before),
        *offers.filter(state__in=ACTIVE_OFFER_STATES, depart_at__lte=completed_before),
    }
    for offer_id in offer_ids:
        with transaction.atomic():
            for offer in lock_offers(RideOffer.objects.filter(id=offer_id)):
                apply_deadlines(offer)


@transaction.atomic
def send_evening_reminders() -> None:
    """E-mails both sides of each request for a ride before 08:00 that was unanswered at 19:00."""
    local_now = timezone.localtime()
    is_evening = local_now.time() >= REMINDER_TIME
    ride_date = local_now.date() + timedelta(days=1 if is_evening else 0)
    bookings = Booking.objects.filter(
        state=BookingState.REQUESTED,
        is_reminder_sent=False,
        created_at__lt=combine_local_time(ride_date - timedelta(days=1), REMINDER_TIME),
        offer__depart_at__gt=timezone.now() + limits.BOOKING_CUTOFF,
        offer__depart_at__gte=combine_local_time(ride_date, time.min),
        offer__depart_at__lt=combine_local_time(ride_date, EARLY_RIDE_END_TIME),
    )
    offers = list(lock_offers(RideOffer.objects.filter(id__in=bookings.values("offer"))))
    due_bookings = bookings.filter(offer__in=offers)
    for booking in due_bookings.select_related("passenger", "offer__driver"):
        queue_booking_email(EmailKind.DRIVER_REMINDER, booking)
        queue_booking_email(EmailKind.PASSENGER_REMINDER, booking)
    due_bookings.update(is_reminder_sent=True)
