"""Finds the trips that one vehicle runs back to back, so that passengers stay on board."""

import numpy as np

from pendlo.routing.timetable import NO_INDEX, BoolColumn, Timetable
from pendlo.routing.transit.index import TransitIndex

# After a longer layover, passengers have to leave the vehicle.
MAX_LAYOVER_SECONDS = 30 * 60


def find_next_trips(
    timetable: Timetable, index: TransitIndex, is_trip_active: BoolColumn
) -> dict[int, int]:
    """Maps a trip to the trip that it continues as. No trip is the successor of two trips."""
    rules = timetable.in_seat_rules
    applies = is_trip_active[rules.from_trip_index] & is_trip_active[rules.to_trip_index]
    pairs = np.column_stack([rules.from_trip_index, rules.to_trip_index])
    allowed_pairs = pairs[applies & rules.is_allowed].tolist()
    forbidden_pairs = {tuple(pair) for pair in pairs[applies & ~rules.is_allowed].tolist()}

    next_trips: dict[int, int] = {}
    successors: set[int] = set()
    for trip, next_trip in allowed_pairs + _list_block_pairs(timetable, index, is_trip_active):
        is_unlinked = trip not in next_trips and next_trip not in successors
        # Requiring a later start rules out cycles.
        starts_later = index.first_departure[next_trip] > index.first_departure[trip]
        if is_unlinked and starts_later and (trip, next_trip) not in forbidden_pairs:
            next_trips[trip] = next_trip
            successors.add(next_trip)
    return next_trips


def _list_block_pairs(
    timetable: Timetable, index: TransitIndex, is_trip_active: BoolColumn
) -> list[list[int]]:
    block, offsets = timetable.trips.block_index, timetable.trips.offsets
    trips = np.flatnonzero(is_trip_active & (block != NO_INDEX))
    trips = trips[np.lexsort((index.first_departure[trips], block[trips]))]
    earlier, later = trips[:-1], trips[1:]

    platform, station = timetable.stop_times.platform_index, timetable.platforms.station_index
    layover = index.first_departure[later] - index.last_arrival[earlier]
    continues = (
        (block[earlier] == block[later])
        & (station[platform[offsets[earlier + 1] - 1]] == station[platform[offsets[later]]])
        & (layover >= 0)
        & (layover <= MAX_LAYOVER_SECONDS)
    )
    pairs: list[list[int]] = np.column_stack([earlier, later])[continues].tolist()
    return pairs
