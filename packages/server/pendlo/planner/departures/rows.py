"""Builds a board row from a timetable call, or from an operator's unmatched row."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple

from pendlo.planner.departures.choices import DepartureStatus
from pendlo.realtime.live_data import Alert, LiveData
from pendlo.realtime.snapshots import UnmatchedDeparture
from pendlo.realtime.timetable_lookup import ScheduledCall
from pendlo.routing.service_days import TIME_ZONE
from pendlo.routing.timetable import BoardingType

MIN_REPORTED_DELAY_SECONDS = 60


class LiveStatus(NamedTuple):
    delay_seconds: int | None = None
    is_cancelled: bool = False


NO_LIVE_STATUS = LiveStatus()


@dataclass(frozen=True)
class Departure:
    """The attributes that DepartureSerializer reads."""

    id: str
    stop_id: str
    trip_id: str | None
    line: str
    vehicle_kind: str
    headsign: str
    platform: str | None
    scheduled_time: int  # Unix time, like `observed_time`.
    observed_time: float | None
    live_status: LiveStatus
    alerts: tuple[Alert, ...]
    color: str | None = None
    text_color: str | None = None
    is_by_arrangement: bool = False

    @property
    def best_known_time(self) -> int:
        return self.scheduled_time + (self.delay_sec or 0)

    @property
    def delay_sec(self) -> int | None:
        return self.live_status.delay_seconds

    @property
    def scheduled(self) -> datetime:
        return _convert_to_datetime(self.scheduled_time)

    @property
    def expected(self) -> datetime | None:
        return None if self.delay_sec is None else _convert_to_datetime(self.best_known_time)

    @property
    def observed_at(self) -> datetime | None:
        return None if self.observed_time is None else _convert_to_datetime(int(self.observed_time))

    @property
    def status(self) -> DepartureStatus:
        if self.live_status.is_cancelled:
            return DepartureStatus.CANCELLED
        if (self.delay_sec or 0) >= MIN_REPORTED_DELAY_SECONDS:
            return DepartureStatus.DELAYED
        return DepartureStatus.ON_TIME

    @property
    def alert_text(self) -> str | None:
        return "\n".join(dict.fromkeys(alert.title for alert in self.alerts)) or None


def get_live_status(live_data: LiveData, call: ScheduledCall) -> LiveStatus:
    prediction = live_data.predictions.by_trip_run.get(call.trip_run)
    if prediction is None:
        return NO_LIVE_STATUS
    # A trip that skips all following stops ends here, and so does not depart.
    if prediction.is_cancelled[call.position] or prediction.is_cancelled[call.position + 1 :].all():
        return LiveStatus(is_cancelled=True)
    if not prediction.is_known[call.position]:
        return NO_LIVE_STATUS
    return LiveStatus(int(prediction.departure_delay[call.position]))


def build_timetable_departure(
    live_data: LiveData, call: ScheduledCall, live_status: LiveStatus, stop_id: str, language: str
) -> Departure:
    timetable = live_data.timetable
    stop_times, trips, lines = timetable.stop_times, timetable.trips, timetable.lines
    trip_run, position, stop_time_index, scheduled_time = call
    trip_id = str(trips.gtfs_id[trip_run.trip_index])
    line_index = trips.line_index[trip_run.trip_index]
    is_observed = live_status != NO_LIVE_STATUS
    return Departure(
        id=f"{trips.feed_index[trip_run.trip_index]}:{trip_id}:{position}:{scheduled_time}",
        stop_id=stop_id,
        trip_id=trip_id,
        line=str(lines.name[line_index]),
        vehicle_kind=str(lines.vehicle_kind[line_index]),
        headsign=str(timetable.headsigns[stop_times.headsign_index[stop_time_index]]),
        platform=str(timetable.platforms.code[stop_times.platform_index[stop_time_index]]) or None,
        scheduled_time=scheduled_time,
        observed_time=live_data.get_observed_at(trip_run, position) if is_observed else None,
        live_status=live_status,
        alerts=tuple(live_data.list_alerts(trip_run, position, position, language)),
        color=str(lines.color[line_index]) or None,
        text_color=str(lines.text_color[line_index]) or None,
        is_by_arrangement=int(stop_times.pickup_type[stop_time_index])
        == BoardingType.BY_ARRANGEMENT,
    )


def build_operator_departure(
    row: UnmatchedDeparture, observed_time: float, stop_id: str
) -> Departure:
    live_status = LiveStatus(row.delay_seconds, row.is_cancelled)
    return Departure(
        id=row.key,
        stop_id=stop_id,
        trip_id=None,
        line=row.line_name,
        vehicle_kind=row.vehicle_kind,
        headsign=row.headsign,
        platform=row.platform_code or None,
        scheduled_time=row.scheduled,
        observed_time=None if live_status == NO_LIVE_STATUS else observed_time,
        live_status=live_status,
        alerts=row.alerts,
    )


def _convert_to_datetime(unix_time: int) -> datetime:
    return datetime.fromtimestamp(unix_time, TIME_ZONE)
