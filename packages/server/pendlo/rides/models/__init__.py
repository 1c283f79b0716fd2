"""The ride tables."""

from pendlo.rides.models.booking import Booking
from pendlo.rides.models.chat import ChatMessage
from pendlo.rides.models.offer import DriverLocation, OfferDetails, RideOffer
from pendlo.rides.models.series import OfferSeries
from pendlo.rides.models.subscription import OfferNotice, OfferSubscription, SubscriptionCheck

__all__ = [
    "Booking",
    "ChatMessage",
    "DriverLocation",
    "OfferDetails",
    "OfferNotice",
    "OfferSeries",
    "OfferSubscription",
    "RideOffer",
    "SubscriptionCheck",
]
