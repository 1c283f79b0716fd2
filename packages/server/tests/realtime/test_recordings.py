"""Recorded responses of real feeds."""

from datetime import date
from zoneinfo import ZoneInfo

import numpy as np
import pytest
from google.transit.gtfs_realtime_pb2 import FeedMessage

from pendlo.realtime.efa.matching import match_rows
from pendlo.realtime.efa.parser import parse_board
from pendlo.realtime.gtfs_realtime.identifiers import IdResolver
from pendlo.realtime.gtfs_realtime.parser import parse_feed
from pendlo.realtime.state import LiveData
from pendlo.realtime.timetable_lookup import get_stop_time_range
from pendlo.region.boundary import WORLD
from pendlo.region.gtfs.merge import merge_feeds
from pendlo.routing import service_days
from tests.realtime.messages import parse_unix_time

pytestmark = pytest.mark.real_data

NOVEMBER_TIME = parse_unix_time("2026-11-17T00:46")


@pytest.fixture
def read_efa_rows(real_data_directory):
    def read_rows(name):
        [path] = (real_data_directory / "realtime" / "efa").glob(f"dm-{name}-????-??-??.xml")
        return parse_board(path.read_bytes(), NOVEMBER_TIME).rows

    return read_rows


@pytest.fixture(scope="module")
def linz_timetable(real_data_directory):
    path = real_data_directory / "upper-austria" / "linz-ag-2026.gtfs.zip"
    return merge_feeds([path], WORLD, date(2026, 11, 17)).timetable


@pytest.fixture
def read_gtfs_realtime(real_data_directory, monkeypatch):
    """Returns a function that matches a recording from California to its own timetable."""
    monkeypatch.setattr(service_days, "TIME_ZONE", ZoneInfo("America/Los_Angeles"))
    directory = real_data_directory / "realtime" / "gtfs-realtime"

    def read_recording(name):
        body = (directory / f"{name}.pb").read_bytes()
        now = FeedMessage.FromString(body).header.timestamp
        archive_path = directory / f"{name.partition('-')[0]}.zip"
        timetable = merge_feeds([archive_path], WORLD, date(2023, 11, 7)).timetable
        snapshot = parse_feed(body, IdResolver(TimetableRegion(timetable), [0]), now)
        return LiveData.create_empty(timetable).replace_snapshots({name: snapshot})

    return read_recording


class TimetableRegion:
    """The part of a Region that IdResolver reads."""

    def __init__(self, timetable):
        self.timetable = timetable
        platforms = timetable.platforms
        self.get_station_index = dict(
            zip(platforms.gtfs_id, platforms.station_index, strict=True)
        ).get


def find_prediction(live_data, trip_id):
    """Returns the trip's prediction and its stop sequences."""
    timetable = live_data.timetable
    [(trip_run, prediction)] = [
        item
        for item in live_data.predictions.by_trip_run.items()
        if timetable.trips.gtfs_id[item[0].trip_index].startswith(trip_id)
    ]
    rows = get_stop_time_range(timetable, trip_run.trip_index)
    return prediction, timetable.stop_times.sequence[rows].tolist()


def test_hauptbahnhof_at_night_has_only_scheduled_rows(read_efa_rows):
    rows = read_efa_rows("hauptbahnhof")

    assert (len(rows), {row.delay_seconds for row in rows}) == (20, {None})
    assert (rows[0].line_name, rows[0].headsign, rows[0].vehicle_kind) == ("1", "Auwiesen", "tram")
    assert rows[0].scheduled == parse_unix_time("2026-11-17T04:08")
    assert [row.platform_code for row in rows[:2]] == ["", "1"]


def test_hauptbahnhof_has_late_and_early_vehicles(read_efa_rows):
    rows = read_efa_rows("hauptbahnhof-live")

    assert [row.delay_seconds for row in rows] == [60, -60, -60, 120, 60]
    assert rows[0].scheduled == parse_unix_time("2021-12-05T19:27")


def test_mannheim_has_one_cancelled_departure(read_efa_rows):
    rows = read_efa_rows("mannheim-cancelled")

    assert [row.delay_seconds for row in rows] == [3600, 2640, 420, None, None]
    assert [row.is_cancelled for row in rows] == [False, False, False, False, True]
    assert not any(row.is_trip_cancelled for row in rows)


def test_theater_has_a_stop_alert_as_plain_text(read_efa_rows):
    rows = read_efa_rows("theater-alert")

    [alert] = rows[1].stop_alerts

    assert rows[0].stop_alerts == ()
    assert alert.title == "L 26: Verlegung Haltestelle Theater"
    assert alert.text.splitlines()[0] == "Von Mittwoch, 7. Mai 2025, ca. 7.00 Uhr"


def test_brucknerhaus_has_a_line_alert(read_efa_rows):
    [alert] = read_efa_rows("brucknerhaus-assigned-stop")[0].trip_alerts

    assert "kann die Haltestelle Ontlstraße der Buslinien 12 und 25" in alert.text


def test_unknown_stop_has_no_rows(read_efa_rows):
    assert read_efa_rows("unknown-stop") == []


def match_recording(timetable, station_id, rows):
    [station_index] = np.flatnonzero(timetable.stations.id == station_id).tolist()
    # A delay on every row makes each match visible as a trip observation.
    delayed_rows = [row._replace(delay_seconds=row.delay_seconds or 0) for row in rows]
    return match_rows(timetable, station_index, delayed_rows, NOVEMBER_TIME)


def test_tram_after_midnight_matches_the_previous_service_day(read_efa_rows, linz_timetable):
    rows = read_efa_rows("jku-after-midnight")

    [(trip_run, trip)] = match_recording(linz_timetable, "at:44:41101", rows[:1]).trips.items()

    assert (trip_run.service_date, trip.stops[0].departure_delay) == (date(2026, 11, 16), 60)


@pytest.mark.parametrize(
    ("name", "station_id", "matched_count", "unmatched_count"),
    [
        # Lines 26, 45 and 46 were retimed between the timetable's export and the recordings.
        ("hauptbahnhof", "at:44:41164", 15, 5),
        ("jku-after-midnight", "at:44:41101", 20, 0),
        ("theater-alert", "at:44:41264", 19, 1),
        ("brucknerhaus-assigned-stop", "at:44:41111", 3, 0),
    ],
)
def test_rows_of_the_station_match_the_timetable(
    read_efa_rows, linz_timetable, name, station_id, matched_count, unmatched_count
):
    snapshot = match_recording(linz_timetable, station_id, read_efa_rows(name))

    assert len(snapshot.trips) == matched_count
    assert len(snapshot.unmatched_departures) == unmatched_count


def test_caltrain_times_become_delays(read_gtfs_realtime):
    live_data = read_gtfs_realtime("ct-trip-updates")

    prediction, sequences = find_prediction(live_data, "124")

    assert len(live_data.predictions.by_trip_run) == 19
    assert prediction.departure_delay[sequences.index(20)] == 124
    assert not prediction.is_known[sequences.index(19)]


def test_caltrain_has_no_alerts(read_gtfs_realtime):
    [snapshot] = read_gtfs_realtime("ct-service-alerts").snapshots.values()

    assert (snapshot.alerts, snapshot.trips) == ((), {})


def test_redding_has_skipped_stops_and_one_delay(read_gtfs_realtime):
    live_data = read_gtfs_realtime("raba-trip-updates")

    predictions = live_data.predictions.by_trip_run.values()
    delayed_prediction, sequences = find_prediction(live_data, "28c61524")

    assert sum(prediction.is_cancelled.sum() for prediction in predictions) == 40
    assert delayed_prediction.departure_delay[sequences.index(1)] == 541
