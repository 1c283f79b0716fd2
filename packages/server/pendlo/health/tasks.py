"""A heartbeat that shows that Celery beat, the broker and a worker all run."""

from celery import shared_task
from django.core.cache import cache

HEARTBEAT_KEY = "job-heartbeat"
HEARTBEAT_LIFETIME_SECONDS = 120


@shared_task
def record_job_heartbeat() -> None:
    cache.set(HEARTBEAT_KEY, True, timeout=HEARTBEAT_LIFETIME_SECONDS)
