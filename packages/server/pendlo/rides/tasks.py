"""The periodic tasks. Each is idempotent and catches up after a pause."""

from celery import shared_task

from pendlo.region.active import get_active_region
from pendlo.rides.matching import drive_index
from pendlo.rides.models import OfferSeries, SubscriptionCheck
from pendlo.rides.services import deadlines, series, subscriptions

# Keeps one run shorter than the task's interval.
MAX_INDEXED_OFFER_COUNT = 100


@shared_task
def apply_due_deadlines() -> None:
    deadlines.apply_due_deadlines()


@shared_task
def send_evening_reminders() -> None:
    deadlines.send_evening_reminders()


@shared_task
def extend_all_series() -> None:
    if OfferSeries.objects.exists():
        series.extend_all_series(get_active_region())


@shared_task
def notify_subscribers() -> None:
    if SubscriptionCheck.objects.exists():
        subscriptions.notify_subscribers(get_active_region())


@shared_task
def index_upcoming_offers() -> None:
    offers = drive_index.get_upcoming_offers()
    if offers.exists():
        drive_index.index_offers(get_active_region(), offers, MAX_INDEXED_OFFER_COUNT)


@shared_task
def delete_expired_subscriptions() -> None:
    subscriptions.delete_expired_subscriptions()
