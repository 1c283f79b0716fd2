"""Reads several GTFS archives and merges them into one timetable."""

from collections import Counter
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, replace
from datetime import date
from pathlib import Path

import numpy as np
from shapely.geometry.base import BaseGeometry

from pendlo.region.errors import RegionImportError
from pendlo.region.gtfs.archive import FeedError
from pendlo.region.gtfs.duplicates import remove_duplicate_trips
from pendlo.region.gtfs.feed import GtfsFeed, read_feed
from pendlo.region.gtfs.schedule import Schedule, combine_feeds
from pendlo.region.gtfs.service_area import trim_to_service_area
from pendlo.region.gtfs.stations import list_park_and_ride_entrances
from pendlo.region.gtfs.succession import apply_later_editions
from pendlo.region.gtfs.tables import build_tables
from pendlo.routing.geometry import Point
from pendlo.routing.timetable import Timetable

MAX_PARALLEL_FEED_COUNT = 3


@dataclass(frozen=True)
class FeedSummary:
    name: str
    publisher_name: str
    operator_names: list[str]  # Those with a trip in the service area.
    start_date: date
    end_date: date
    trip_count: int


@dataclass(frozen=True)
class MergedFeeds:
    timetable: Timetable  # Without footpaths, which need the streets.
    feeds: list[FeedSummary]
    park_and_ride_entrances: list[tuple[str, Point]]
    warnings: list[str]


def merge_feeds(paths: Sequence[Path], boundary: BaseGeometry, reference_date: date) -> MergedFeeds:
    with ThreadPoolExecutor(MAX_PARALLEL_FEED_COUNT) as executor:
        feeds = list(executor.map(lambda path: read_feed(path, reference_date), paths))
    _require_distinct_names(feeds)
    schedule = _drop_inactive_trips(trim_to_service_area(combine_feeds(feeds), boundary))
    operator_names = _list_operator_names(schedule, feeds)
    schedule, notes = apply_later_editions(schedule, feeds)
    schedule, duplicate_count = remove_duplicate_trips(schedule)
    if duplicate_count:
        notes.append(f"{duplicate_count:,} trips are also in another feed and are listed once.")
    timetable = build_tables(_drop_inactive_trips(schedule), feeds)

    trip_counts = np.bincount(timetable.trips.feed_index, minlength=len(feeds)).tolist()
    return MergedFeeds(
        timetable=timetable,
        feeds=[
            FeedSummary(
                name=feed.name,
                publisher_name=feed.publisher_name,
                operator_names=operator_names[index],
                start_date=feed.services.start_date,
                end_date=feed.services.end_date,
                trip_count=trip_counts[index],
            )
            for index, feed in enumerate(feeds)
        ],
        park_and_ride_entrances=list_park_and_ride_entrances(schedule.stops, timetable.stations),
        warnings=[warning for feed in feeds for warning in feed.warnings] + notes,
    )


def _require_distinct_names(feeds: Sequence[GtfsFeed]) -> None:
    for name, count in Counter(feed.name for feed in feeds).items():
        if count > 1:
            raise RegionImportError(f"{count} feeds are named {name!r}; file names must differ.")


def _drop_inactive_trips(schedule: Schedule) -> Schedule:
    has_dates = schedule.trip_dates.any(axis=1)
    stop_times = schedule.stop_times.filter(has_dates[schedule.stop_times["trip_key"].to_numpy()])
    return replace(schedule, stop_times=stop_times)


def _list_operator_names(schedule: Schedule, feeds: Sequence[GtfsFeed]) -> list[list[str]]:
    """Returns each feed's operators, and rejects a feed that adds nothing to the service area."""
    trips = schedule.trips[schedule.stop_times["trip_key"].unique()]
    operator_names = []
    for index, feed in enumerate(feeds):
        names = trips.filter(feed_index=index)["operator_name"].unique().sort()
        if names.is_empty():
            raise FeedError(feed.path, "no trip runs inside or near the boundary on any date.")
        operator_names.append(names.to_list())
    return operator_names
