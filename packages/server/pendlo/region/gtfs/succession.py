"""Lets the later of two feeds of one operator replace the earlier one while both are valid."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import combinations

import numpy as np
import polars as pl

from pendlo.region.gtfs.feed import GtfsFeed
from pendlo.region.gtfs.schedule import Schedule

# One company can run separate networks that are published in separate feeds. A feed counts as a
# new edition only if it serves this share of the earlier feed's stations with the same vehicles.
MIN_SHARED_STATION_RATIO = 0.5


def apply_later_editions(
    schedule: Schedule, feeds: Sequence[GtfsFeed]
) -> tuple[Schedule, list[str]]:
    """Returns the schedule without the replaced dates, and a note for each replacement.

    Of two feeds with one start date, the one listed later prevails.
    """
    networks = _collect_networks(schedule)
    trip_dates = schedule.trip_dates.copy()
    notes = []
    feed_order = sorted(range(len(feeds)), key=lambda index: feeds[index].services.start_date)
    for earlier_index, later_index in combinations(feed_order, 2):
        earlier, later = feeds[earlier_index], feeds[later_index]
        operator_names = sorted(
            operator_name
            for (feed_index, operator_name), network in networks.items()
            if feed_index == earlier_index
            and len(network & networks.get((later_index, operator_name), set()))
            >= MIN_SHARED_STATION_RATIO * len(network)
        )
        start_date = later.services.start_date
        if not operator_names or earlier.services.end_date < start_date:
            continue
        replaced_trips = schedule.trips.filter(
            pl.col("operator_name").is_in(operator_names), feed_index=earlier_index
        )
        validity = np.ones((1, (later.services.end_date - start_date).days + 1), dtype=np.bool_)
        replaced_dates = schedule.date_range.pack_dates(validity, start_date)
        trip_dates[replaced_trips["trip_key"].to_numpy()] &= ~replaced_dates
        notes.append(
            f"{later.path.name} replaces {earlier.path.name} from {start_date} "
            f"for {', '.join(operator_names)}."
        )
    return replace(schedule, trip_dates=trip_dates), notes


def _collect_networks(schedule: Schedule) -> dict[tuple[int, str], set[tuple[str, str]]]:
    """Returns the (vehicle kind, station id) pairs of each feed index and operator name."""
    calls = (
        schedule.stop_times.lazy()
        .join(schedule.trips.lazy(), on="trip_key")
        .select("feed_index", "operator_name", "vehicle_kind", "stop_key")
        .unique()
        .join(schedule.stops.lazy().select("stop_key", "station_id"), on="stop_key")
        .drop("stop_key")
        .collect()
    )
    networks: dict[tuple[int, str], set[tuple[str, str]]] = {}
    for feed_index, operator_name, vehicle_kind, station_id in calls.iter_rows():
        networks.setdefault((feed_index, operator_name), set()).add((vehicle_kind, station_id))
    return networks
