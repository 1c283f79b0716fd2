"""The rows of all feeds in common tables, before they are filtered and numbered."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import accumulate

import numpy as np
import polars as pl
from numpy.typing import NDArray

from pendlo.region.gtfs.columns import ROW_INDEX
from pendlo.region.gtfs.feed import GtfsFeed
from pendlo.region.gtfs.stations import assign_station_ids
from pendlo.routing.timetable import BoolColumn

type DateBits = NDArray[np.uint8]


@dataclass(frozen=True)
class DateRange:
    """The dates that a DateBits row covers, one bit each."""

    start_date: date
    day_count: int

    def pack_dates(self, is_active: BoolColumn, start_date: date) -> DateBits:
        """Packs the rows of `is_active`, whose first column is `start_date`."""
        offset = (start_date - self.start_date).days
        padding = (offset, self.day_count - offset - is_active.shape[1])
        return np.packbits(np.pad(is_active, ((0, 0), padding)), axis=1)

    def unpack_dates(self, date_bits: DateBits) -> BoolColumn:
        return np.unpackbits(date_bits, axis=1, count=self.day_count).astype(np.bool_)


@dataclass(frozen=True)
class Schedule:
    """`stop_key` is a row number in `stops`, and `trip_key` one in `trips` and `trip_dates`."""

    stops: pl.DataFrame
    trips: pl.DataFrame
    stop_times: pl.DataFrame  # Ordered by trip and sequence.
    transfers: pl.DataFrame
    date_range: DateRange
    trip_dates: DateBits


def combine_feeds(feeds: Sequence[GtfsFeed]) -> Schedule:
    start_date = min(feed.services.start_date for feed in feeds)
    end_date = max(feed.services.end_date for feed in feeds)
    date_range = DateRange(start_date, (end_date - start_date).days + 1)
    trip_dates = [
        date_range.pack_dates(feed.services.is_active, feed.services.start_date)[
            feed.trips["service_key"].to_numpy()
        ]
        for feed in feeds
    ]
    trip_offsets = accumulate((feed.trips.height for feed in feeds), initial=0)
    stop_offsets = accumulate((feed.stops.height for feed in feeds), initial=0)
    stop_times = pl.concat(
        feed.stop_times.with_columns(
            pl.col("trip_key") + trip_offset, pl.col("stop_key") + stop_offset
        )
        for feed, trip_offset, stop_offset in zip(feeds, trip_offsets, stop_offsets, strict=False)
    )
    stops = _concat_by_feed(feed.stops for feed in feeds).with_columns(stop_key=ROW_INDEX)
    return Schedule(
        stops=assign_station_ids(stops, [feed.name for feed in feeds]),
        trips=_concat_by_feed(feed.trips for feed in feeds).with_columns(trip_key=ROW_INDEX),
        stop_times=stop_times.rechunk(),
        transfers=_concat_by_feed(feed.transfers for feed in feeds),
        date_range=date_range,
        trip_dates=np.concatenate(trip_dates),
    )


def _concat_by_feed(frames: Iterable[pl.DataFrame]) -> pl.DataFrame:
    return pl.concat(
        frame.with_columns(feed_index=pl.lit(index, pl.Int32)) for index, frame in enumerate(frames)
    )
