"""Celery tasks."""

import time

from celery import shared_task

from pendlo.common.errors import ServiceUnavailableError
from pendlo.realtime.gtfs_realtime.client import list_gtfs_realtime_sources
from pendlo.realtime.live_data import MAX_WAIT_SECONDS
from pendlo.realtime.refresh import refresh_sources
from pendlo.realtime.store import SnapshotStore
from pendlo.region.active import get_active_region


@shared_task(ignore_result=True)
def poll_gtfs_realtime_feeds() -> None:
    try:
        region = get_active_region()
    except ServiceUnavailableError:
        # Before the first import there are no trips to match.
        return
    sources = list_gtfs_realtime_sources(region)
    refresh_sources(SnapshotStore(region.version), sources, time.monotonic() + MAX_WAIT_SECONDS)
