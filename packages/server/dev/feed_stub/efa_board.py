"""Writes a station's board as an EFA departure monitor does."""

from datetime import datetime
from xml.etree.ElementTree import Element, SubElement, tostring

from django.conf import settings

from dev.feed_stub.scenario import DISRUPTED_LINE_NAME, Scenario
from pendlo.realtime.efa.parser import CANCELLED_DELAY_MINUTES, NO_PLATFORM_LABEL
from pendlo.realtime.live_data import LIVE_HORIZON_SECONDS
from pendlo.realtime.timetable_lookup import ScheduledCall, get_timetable_lookup
from pendlo.region.region import Region
from pendlo.routing.service_days import DAY_SECONDS, TIME_ZONE
from pendlo.routing.timetable import Timetable

MOT_TYPES = {"rail": "0", "tram": "4", "bus": "5"}
ALERT_TITLE = f"Linie {DISRUPTED_LINE_NAME}: Jede zweite Fahrt entfällt"
ALERT_HTML = (
    "<p>Wegen eines <strong>Wasserrohrbruchs</strong> in der Gruberstra&szlig;e f&auml;hrt die "
    f"Linie {DISRUPTED_LINE_NAME} bis Betriebsende im doppelten Intervall.</p>"
    "<p>Bitte planen Sie mehr Zeit ein.</p>"
)


def write_efa_board(
    region: Region, scenario: Scenario, stop_id: str, row_limit: int, now: int
) -> bytes:
    root = Element("itdRequest", now=f"{datetime.fromtimestamp(now, TIME_ZONE):%Y-%m-%dT%H:%M:%S}")
    monitor = SubElement(root, "itdDepartureMonitorRequest")
    station_index = region.get_station_index(stop_id)
    state = "notidentified" if station_index is None else "identified"
    SubElement(SubElement(monitor, "itdOdv"), "itdOdvName", state=state)
    if station_index is not None:
        departure_list = SubElement(monitor, "itdDepartureList")
        for call in _list_next_calls(region.timetable, scenario, station_index, now)[:row_limit]:
            departure_list.append(_build_row(region.timetable, scenario, call, now))
    return bytes(tostring(root, encoding="UTF-8", xml_declaration=True))


def _list_next_calls(
    timetable: Timetable, scenario: Scenario, station_index: int, now: int
) -> list[ScheduledCall]:
    calls = get_timetable_lookup(timetable).list_calls(
        station_index, now - LIVE_HORIZON_SECONDS, now + DAY_SECONDS // 2
    )
    operator_names, line_indexes = timetable.lines.operator_name, timetable.trips.line_index
    return [
        call
        for call in calls
        if operator_names[line_indexes[call.trip_run.trip_index]] in settings.EFA_OPERATOR_NAMES
        and call.departure // 60 + (scenario.get_delay_minutes(timetable, call.trip_run) or 0)
        >= now // 60
    ]


def _build_row(timetable: Timetable, scenario: Scenario, call: ScheduledCall, now: int) -> Element:
    trip_index = call.trip_run.trip_index
    line_index = timetable.trips.line_index[trip_index]
    platform_index = timetable.stop_times.platform_index[call.stop_time_index]
    delay_minutes = scenario.get_delay_minutes(timetable, call.trip_run)
    expected = call.departure + 60 * (delay_minutes or 0)
    row = Element(
        "itdDeparture",
        gid=timetable.stations.id[timetable.platforms.station_index[platform_index]],
        pointGid=timetable.platforms.gtfs_id[platform_index],
        platform=timetable.platforms.code[platform_index] or NO_PLATFORM_LABEL,
        countdown=str(max(0, (expected - now) // 60)),
    )
    _append_time(row, "itdDateTime", call.departure)
    line = SubElement(
        row,
        "itdServingLine",
        number=timetable.lines.name[line_index],
        direction=timetable.headsigns[timetable.stop_times.headsign_index[call.stop_time_index]],
        motType=MOT_TYPES[timetable.lines.vehicle_kind[line_index]],
        stateless=timetable.lines.gtfs_id[line_index],
        key=str(trip_index),
    )
    if delay_minutes is None:
        row.set("realtimeTripStatus", "TRIP_CANCELLED")
        SubElement(line, "itdNoTrain", delay=str(CANCELLED_DELAY_MINUTES))
    elif call.departure <= now + LIVE_HORIZON_SECONDS:
        row.set("realtimeTripStatus", "MONITORED")
        SubElement(line, "itdNoTrain", delay=str(delay_minutes))
        _append_time(row, "itdRTDateTime", expected)
    if scenario.has_disruptions and line.get("number") == DISRUPTED_LINE_NAME:
        link = SubElement(
            SubElement(SubElement(row, "itdInfoLinkList"), "itdLineInfoList"), "infoLink"
        )
        SubElement(link, "infoLinkText").text = ALERT_TITLE
        SubElement(SubElement(link, "infoText"), "content").text = ALERT_HTML
    return row


def _append_time(row: Element, tag: str, unix_time: int) -> None:
    time = datetime.fromtimestamp(unix_time, TIME_ZONE)
    element = SubElement(row, tag)
    SubElement(element, "itdDate", year=str(time.year), month=str(time.month), day=str(time.day))
    SubElement(element, "itdTime", hour=str(time.hour), minute=str(time.minute))
