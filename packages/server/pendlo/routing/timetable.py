"""The merged timetable of all feeds, as tables of NumPy columns.

A column named `*_index` is a row number in another table, or NO_INDEX. A column named `offsets` has
one entry more than its table: row i owns the range `offsets[i]:offsets[i + 1]` of the child table.
"""

from dataclasses import dataclass
from enum import IntEnum

import numpy as np
from numpy.typing import NDArray

type IntColumn = NDArray[np.int32]
type FloatColumn = NDArray[np.float64]
type BoolColumn = NDArray[np.bool_]
type TextColumn = NDArray[np.str_]

NO_INDEX = -1
FORBIDDEN_TRANSFER = -1


class BoardingType(IntEnum):
    REGULAR = 0
    NONE = 1
    BY_ARRANGEMENT = 2


@dataclass(frozen=True, eq=False)
class Stations:
    """All platforms of all operators at one location. The API calls a station a `Stop`."""

    id: TextColumn
    name: TextColumn
    lat: FloatColumn
    lon: FloatColumn


@dataclass(frozen=True, eq=False)
class Platforms:
    """The GTFS stops at which a trip calls."""

    gtfs_id: TextColumn
    station_index: IntColumn
    code: TextColumn  # Empty when the feed names none.
    lat: FloatColumn
    lon: FloatColumn


@dataclass(frozen=True, eq=False)
class Lines:
    gtfs_id: TextColumn
    name: TextColumn
    vehicle_kind: TextColumn  # "bus", "tram" or "rail".
    color: TextColumn  # "#RRGGBB", or empty.
    text_color: TextColumn
    operator_name: TextColumn
    agency_id: TextColumn
    route_type: IntColumn


@dataclass(frozen=True, eq=False)
class Trips:
    """One row per vehicle journey; a frequency-based trip has one row per departure."""

    gtfs_id: TextColumn
    feed_index: IntColumn
    line_index: IntColumn
    service_index: IntColumn
    block_index: IntColumn  # Unique across feeds.
    direction_id: NDArray[np.int8]  # -1 when the feed names none.
    offsets: IntColumn  # Into StopTimes; every trip has at least two.


@dataclass(frozen=True, eq=False)
class StopTimes:
    """Times are seconds from the start of the service day and never decrease along a trip."""

    platform_index: IntColumn
    arrival: IntColumn
    departure: IntColumn
    pickup_type: NDArray[np.int8]  # A BoardingType.
    drop_off_type: NDArray[np.int8]
    sequence: IntColumn  # The GTFS stop_sequence.
    headsign_index: IntColumn  # Into Timetable.headsigns; always set.
    shape_point_index: IntColumn  # Into Timetable.shape_points; non-decreasing along a trip.


@dataclass(frozen=True, eq=False)
class Calendar:
    """Service `s` runs on the date with ordinal `date_ordinals[d]` if `is_active[d, s]`."""

    date_ordinals: IntColumn  # Consecutive.
    is_active: BoolColumn


@dataclass(frozen=True, eq=False)
class Footpaths:
    """Walks between two different platforms, in both directions."""

    from_platform_index: IntColumn
    to_platform_index: IntColumn
    seconds: IntColumn


@dataclass(frozen=True, eq=False)
class TransferRules:
    """Rows of transfers.txt that replace the default transfer time, with stations expanded.

    A line or trip index of NO_INDEX matches every line or trip.
    """

    from_platform_index: IntColumn
    to_platform_index: IntColumn
    from_line_index: IntColumn
    to_line_index: IntColumn
    from_trip_index: IntColumn
    to_trip_index: IntColumn
    seconds: IntColumn  # 0 for a timed transfer, or FORBIDDEN_TRANSFER.


@dataclass(frozen=True, eq=False)
class InSeatRules:
    """Rows of transfers.txt with transfer_type 4 (allowed) or 5 (not allowed)."""

    from_trip_index: IntColumn
    to_trip_index: IntColumn
    is_allowed: BoolColumn


@dataclass(frozen=True, eq=False)
class Timetable:
    stations: Stations
    platforms: Platforms
    lines: Lines
    trips: Trips
    stop_times: StopTimes
    calendar: Calendar
    footpaths: Footpaths
    transfer_rules: TransferRules
    in_seat_rules: InSeatRules
    headsigns: TextColumn
    shape_points: NDArray[np.float32]  # Rows of (lat, lon).
