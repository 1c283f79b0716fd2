"""Enumerations of the ride API."""

from django.db import models


class OfferState(models.TextChoices):
    OPEN = "open"
    FULL = "full"
    STARTED = "started"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class BookingState(models.TextChoices):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    COMPLETED = "completed"


class BookingEndReason(models.TextChoices):
    DECLINED_BY_DRIVER = "declinedByDriver"
    UNANSWERED = "unanswered"
    CANCELLED_BY_PASSENGER = "cancelledByPassenger"
    CANCELLED_BY_DRIVER = "cancelledByDriver"
    OFFER_CANCELLED = "offerCancelled"


class BookingChange(models.TextChoices):
    """The cause of a `booking.state` event."""

    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    COMPLETED = "completed"
    RESCHEDULED = "rescheduled"
    DROPPED_OFF = "droppedOff"


class Availability(models.TextChoices):
    """What one user can do with an offer."""

    BOOKABLE = "bookable"
    OWN = "own"
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    FULL = "full"
    CLOSED = "closed"
    CANCELLED = "cancelled"


class RideRole(models.TextChoices):
    DRIVER = "driver"
    PASSENGER = "passenger"


class RideScope(models.TextChoices):
    UPCOMING = "upcoming"
    PAST = "past"


class CommuteDirection(models.TextChoices):
    TO_WORK = "toWork"
    TO_HOME = "toHome"


class TripPhase(models.TextChoices):
    """The car's progress relative to one passenger."""

    APPROACHING = "approaching"
    AT_PICKUP = "atPickup"
    ON_BOARD = "onBoard"


class FollowUpKind(models.TextChoices):
    RETURN_TRIP = "returnTrip"
    NEXT_RIDE = "nextRide"


UNSTARTED_OFFER_STATES = (OfferState.OPEN, OfferState.FULL)
ACTIVE_OFFER_STATES = (*UNSTARTED_OFFER_STATES, OfferState.STARTED)
ACTIVE_BOOKING_STATES = (BookingState.REQUESTED, BookingState.CONFIRMED)
SEATED_BOOKING_STATES = (BookingState.CONFIRMED, BookingState.COMPLETED)
