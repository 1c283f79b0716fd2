"""Reads a timetable back as plain values for assertions."""

from dataclasses import fields, is_dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np

from pendlo.region.gtfs.merge import merge_feeds
from pendlo.routing.service_days import get_active_services
from tests.region.builders import BOUNDARY, REFERENCE_DATE, write_zip


def merge_files(files):
    """Imports one feed, "city.zip", from a mapping of file names to content."""
    with TemporaryDirectory() as directory:
        path = write_zip(Path(directory) / "city.zip", files)
        return merge_feeds([path], BOUNDARY, REFERENCE_DATE)


def convert_to_lists(tables):
    if is_dataclass(tables):
        return {
            field.name: convert_to_lists(getattr(tables, field.name)) for field in fields(tables)
        }
    return tables.tolist()


def format_time(seconds):
    text = f"{seconds // 3600:02}:{seconds // 60 % 60:02}"
    return f"{text}:{seconds % 60:02}" if seconds % 60 else text


def describe_trips(timetable, service_date=REFERENCE_DATE):
    """Returns the trips that run on `service_date` as "STOP DEPARTURE, ..." texts."""
    trips, stop_times = timetable.trips, timetable.stop_times
    calls = [
        f"{stop_id} {format_time(departure)}"
        for stop_id, departure in zip(
            timetable.platforms.gtfs_id[stop_times.platform_index],
            stop_times.departure,
            strict=True,
        )
    ]
    is_running = get_active_services(timetable, service_date)[trips.service_index]
    return [
        ", ".join(calls[trips.offsets[index] : trips.offsets[index + 1]])
        for index in np.flatnonzero(is_running)
    ]


def list_headsigns(timetable):
    return timetable.headsigns[timetable.stop_times.headsign_index].tolist()


def map_platforms_to_stations(timetable):
    station_ids = timetable.stations.id[timetable.platforms.station_index]
    return dict(zip(timetable.platforms.gtfs_id.tolist(), station_ids.tolist(), strict=True))


def assert_consistent(timetable):
    """Asserts the invariants that the transit search relies on."""
    trips, stop_times = timetable.trips, timetable.stop_times
    assert trips.offsets[-1] == len(stop_times.arrival)
    assert np.diff(trips.offsets).min() >= 2
    has_successor = np.ones(len(stop_times.arrival), dtype=bool)
    has_successor[trips.offsets[1:] - 1] = False
    current = np.flatnonzero(has_successor)
    assert stop_times.arrival.dtype == stop_times.departure.dtype == np.int32
    assert (stop_times.arrival >= 0).all()
    assert (stop_times.arrival <= stop_times.departure).all()
    assert (stop_times.departure[current] <= stop_times.arrival[current + 1]).all()
    assert (np.diff(stop_times.shape_point_index)[current] >= 0).all()
    assert stop_times.shape_point_index.max() < len(timetable.shape_points)
    assert np.isfinite(timetable.shape_points).all()
    assert all(timetable.headsigns)
    assert all(timetable.lines.name)
    assert len(set(timetable.stations.id)) == len(timetable.stations.id)
