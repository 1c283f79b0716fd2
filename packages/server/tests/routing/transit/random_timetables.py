"""Seeded random timetables, predictions and queries that exercise every rule of the search."""

import random
from datetime import date, timedelta
from itertools import accumulate, permutations

import numpy as np

from pendlo.routing import timetable as tables
from pendlo.routing.predictions import Predictions, TripPrediction
from pendlo.routing.service_days import HOUR_SECONDS, TripRun, get_service_day_start
from pendlo.routing.timetable import FORBIDDEN_TRANSFER, NO_INDEX
from pendlo.routing.transit.search import PlatformTimes, TransitQuery

# The clocks go forward on the second date.
SERVICE_DATES = [date(2027, 3, 27) + timedelta(days=day) for day in range(3)]
PLATFORM_COUNT = 16
LINE_COUNT = 9
SERVICE_COUNT = 3


def convert_to_columns(rows, column_count):
    return np.array(rows, dtype=np.int32).reshape(-1, column_count).T.copy()


def create_timetable(generator: random.Random):
    trips = create_trips(generator)
    platform, arrival, departure, pickup, drop_off = convert_to_columns(
        [call for trip in trips for call in trip["calls"]], 5
    )
    line, service, block = convert_to_columns(
        [(t["line"], t["service"], t["block"]) for t in trips], 3
    )
    offsets = np.array([0, *accumulate(len(trip["calls"]) for trip in trips)], dtype=np.int32)
    in_seat_rows = [
        (trip, trip + 1, generator.random() < 0.5)
        for trip in generator.sample(range(len(trips) - 1), 6)
    ]
    in_seat_from, in_seat_to, is_allowed = convert_to_columns(in_seat_rows, 3)
    is_active = [[generator.random() < 0.8 for _ in range(SERVICE_COUNT)] for _ in SERVICE_DATES]
    unused = np.zeros(0)
    return tables.Timetable(
        stations=tables.Stations(*[unused] * 4),
        platforms=tables.Platforms(
            unused, np.arange(PLATFORM_COUNT) // 2, unused, np.zeros(PLATFORM_COUNT), unused
        ),
        lines=tables.Lines(unused, np.zeros(LINE_COUNT), *[unused] * 6),
        trips=tables.Trips(unused, unused, line, service, block, unused, offsets),
        stop_times=tables.StopTimes(platform, arrival, departure, pickup, drop_off, *[unused] * 3),
        calendar=tables.Calendar(
            np.array([day.toordinal() for day in SERVICE_DATES]), np.array(is_active)
        ),
        footpaths=tables.Footpaths(*convert_to_columns(create_footpaths(generator), 3)),
        transfer_rules=tables.TransferRules(
            *convert_to_columns([create_transfer_rule(generator, trips) for _ in range(40)], 7)
        ),
        in_seat_rules=tables.InSeatRules(in_seat_from, in_seat_to, is_allowed.astype(bool)),
        headsigns=unused,
        shape_points=unused,
    )


def create_trips(generator):
    """Trips run around midnight; some overtake others, and some continue as another trip."""
    stops_by_line = [
        generator.choices(range(PLATFORM_COUNT), k=generator.randint(2, 6))
        for _ in range(LINE_COUNT)
    ]
    trips = []
    for line, stops in enumerate(stops_by_line):
        for _ in range(generator.randint(3, 8)):
            start = generator.choice([0, 23 * 60]) * 60 + generator.randrange(150) * 60
            block = len(trips) if generator.random() < 0.4 else NO_INDEX
            trips.append(create_trip(generator, line, stops, start, block))
            while block != NO_INDEX and generator.random() < 0.7:
                last_platform, end, *_ = trips[-1]["calls"][-1]
                next_stops = [last_platform ^ 1, *generator.sample(range(PLATFORM_COUNT), 2)]
                start = end + generator.choice([0, 60, 600, 2400])
                trips.append(create_trip(generator, line, next_stops, start, block))
    return trips


def create_trip(generator, line, stops, start, block):
    calls, time = [], start
    for platform in stops:
        departure = time + (generator.choice([0, 0, 30]) if calls else 0)
        pickup, drop_off = generator.choices([0, 1, 2], weights=[30, 1, 1], k=2)
        calls.append((platform, time, departure, pickup, drop_off))
        time = departure + generator.choice([60, 120, 300, 900])
    service = generator.randrange(SERVICE_COUNT)
    return {"line": line, "service": service, "block": block, "calls": calls}


def create_footpaths(generator):
    return [
        (source, target, generator.choice([30, 180, 420]))
        for source, target in permutations(range(PLATFORM_COUNT), 2)
        if source // 2 == target // 2 or generator.random() < 0.03
    ]


def create_transfer_rule(generator, trips):
    def create_side(trip_index, platform):
        kind = generator.choice(["stop", "line", "trip"])
        line = trips[trip_index]["line"] if kind == "line" else NO_INDEX
        return platform, line, trip_index if kind == "trip" else NO_INDEX

    calls = [(index, call[0]) for index, trip in enumerate(trips) for call in trip["calls"]]
    source = generator.choice(calls)
    target = generator.choice([call for call in calls if call[1] // 2 == source[1] // 2])
    sides = zip(create_side(*source), create_side(*target), strict=True)
    return [
        *(value for pair in sides for value in pair),
        generator.choice([FORBIDDEN_TRANSFER, 0, 600]),
    ]


def create_predictions(generator, timetable):
    by_trip_run = {}
    for trip_index, call_count in enumerate(np.diff(timetable.trips.offsets)):
        if generator.random() < 0.4:
            increments = [generator.choice([-120, 0, 300, 4000])]
            increments += generator.choices([-30, 0, 0, 240], k=call_count - 1)
            delay = np.cumsum(increments, dtype=np.int32)
            cancellation_rate = generator.choice([0, 0, 0.3, 1])
            is_cancelled = np.array([generator.random() < cancellation_rate for _ in delay])
            by_trip_run[TripRun(trip_index, generator.choice(SERVICE_DATES[:2]))] = TripPrediction(
                delay, delay, np.ones(call_count, dtype=bool), is_cancelled
            )
    return Predictions(by_trip_run)


def create_query(generator, is_arrive_by):
    def create_platform_times():
        platforms = generator.sample(range(PLATFORM_COUNT), generator.randint(1, 3))
        rows = [(platform, generator.choice([0, 45, 300, 600])) for platform in platforms]
        return PlatformTimes(*convert_to_columns(rows, 2))

    start = get_service_day_start(SERVICE_DATES[1]) + generator.randrange(-30, 180) * 60
    return TransitQuery(
        create_platform_times(), create_platform_times(), start, start + HOUR_SECONDS, is_arrive_by
    )
