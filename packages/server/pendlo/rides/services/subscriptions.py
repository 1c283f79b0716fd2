"""Saves searches, and notifies their owners once about each offer that starts to match."""

from datetime import datetime, timedelta
from functools import reduce
from operator import or_
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from pendlo.accounts.locking import lock_user
from pendlo.accounts.models import User
from pendlo.common.choices import TimeKind
from pendlo.common.errors import ConflictError, InvalidInputError
from pendlo.region.active import Region
from pendlo.rides import limits
from pendlo.rides.choices import Availability
from pendlo.rides.locations import NamedPoint
from pendlo.rides.matching.matcher import match_offers
from pendlo.rides.matching.search import build_trip_criteria
from pendlo.rides.models import OfferNotice, OfferSubscription, RideOffer, SubscriptionCheck
from pendlo.rides.notifications.announcements import announce_subscription_match
from pendlo.rides.selectors.offers import get_offers_of_others

# Below MAX_DETOUR_CANDIDATE_COUNT, so that no offer of a batch is left unchecked.
OFFER_BATCH_SIZE = 40


def list_subscriptions(user: User) -> QuerySet[OfferSubscription]:
    return _get_live_subscriptions().filter(user=user).order_by("time")


@transaction.atomic
def create_subscription(
    region: Region, user: User, start: NamedPoint, end: NamedPoint, time: datetime, time_kind: str
) -> OfferSubscription:
    """Saving the same search again returns the first subscription."""
    region.require_inside(start.point, "start")
    region.require_inside(end.point, "end")
    if not _get_earliest_useful_time() < time <= timezone.now() + limits.MAX_OFFER_LEAD_TIME:
        raise InvalidInputError(
            "time_not_bookable", "No ride can be offered for this time.", field="time"
        )
    lock_user(user)
    subscription, is_new = OfferSubscription.objects.get_or_create(
        user=user,
        start_lat=start.lat,
        start_lon=start.lon,
        end_lat=end.lat,
        end_lon=end.lon,
        time=time,
        time_kind=time_kind,
        defaults={"start_name": start.name, "end_name": end.name},
    )
    if is_new and list_subscriptions(user).count() > limits.MAX_SUBSCRIPTION_COUNT:
        raise ConflictError(
            "too_many_subscriptions",
            f"A user can have {limits.MAX_SUBSCRIPTION_COUNT} subscriptions.",
        )
    return subscription


def delete_expired_subscriptions() -> None:
    OfferSubscription.objects.filter(time__lte=_get_earliest_useful_time()).delete()
    OfferNotice.objects.filter(offer__depart_at__lt=timezone.now()).delete()


def notify_subscribers(region: Region) -> None:
    """Checks the offers that were published, edited or had a seat freed since the last run."""
    while _check_offer_batch(region):
        pass


@transaction.atomic
def _check_offer_batch(region: Region) -> bool:
    """Returns whether there was an offer to check."""
    queue = SubscriptionCheck.objects.select_for_update(skip_locked=True, of=["self"])
    checks = list(queue.select_related("offer").order_by("offer__depart_at")[:OFFER_BATCH_SIZE])
    if not checks:
        return False
    offers = [check.offer for check in checks]
    is_near_in_time = reduce(or_, (_build_time_filter(offer) for offer in offers))
    subscriptions = _get_live_subscriptions().filter(is_near_in_time, user__is_active=True)
    for subscription in subscriptions.select_related("user"):
        _notify_subscriber(region, subscription, [offer.id for offer in offers])
    SubscriptionCheck.objects.filter(id__in=[check.id for check in checks]).delete()
    return True


def _notify_subscriber(
    region: Region, subscription: OfferSubscription, offer_ids: list[UUID]
) -> None:
    user, start, end = subscription.user, subscription.start.point, subscription.end.point
    time_kind = TimeKind(subscription.time_kind)
    criteria = build_trip_criteria(region, start, end, subscription.time, time_kind)
    # An offer that the subscriber has ever requested needs no notification.
    offers = get_offers_of_others(user).filter(id__in=offer_ids).exclude(bookings__passenger=user)
    for match in match_offers(region, user, offers, criteria):
        if match.availability == Availability.BOOKABLE:
            _, is_new = OfferNotice.objects.get_or_create(user=user, offer=match.offer)
            if is_new:
                announce_subscription_match(subscription, match)


def _build_time_filter(offer: RideOffer) -> Q:
    latest_arrival = offer.direct_arrive_at + timedelta(minutes=offer.max_detour_min)
    window = limits.MAX_MATCH_TIME_WINDOW
    return Q(time__range=(offer.depart_at - window, latest_arrival + window))


def _get_live_subscriptions() -> QuerySet[OfferSubscription]:
    return OfferSubscription.objects.filter(time__gt=_get_earliest_useful_time())


def _get_earliest_useful_time() -> datetime:
    """No bookable offer can match a search for an earlier time."""
    return timezone.now() + limits.BOOKING_CUTOFF - limits.MAX_MATCH_TIME_WINDOW
