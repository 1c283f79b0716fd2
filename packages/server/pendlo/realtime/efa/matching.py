"""Matches EFA rows, which carry no GTFS trip id, to the timetable's calls."""

from collections import Counter, defaultdict
from collections.abc import Iterator, Mapping

from pendlo.realtime.alerts import NO_LANGUAGE, Alert, FeedAlert, Selector, Translation
from pendlo.realtime.efa.parser import EfaRow
from pendlo.realtime.snapshots import (
    Call,
    Snapshot,
    StopObservation,
    StopState,
    TripObservation,
    TripState,
    UnmatchedDeparture,
)
from pendlo.realtime.timetable_lookup import ScheduledCall, get_timetable_lookup
from pendlo.realtime.trip_copies import apply_to_copies, get_trip_copy_index
from pendlo.routing.service_days import DAY_SECONDS, TripRun
from pendlo.routing.timetable import Timetable

# Rows further from the time of the response are ignored.
MAX_ROW_DISTANCE_SECONDS = DAY_SECONDS


def match_rows(
    timetable: Timetable, station_index: int, rows: list[EfaRow], observed_at: float
) -> Snapshot:
    """Returns what the rows of the station say; rows of neighbouring stations are ignored."""
    station_id = timetable.stations.id[station_index]
    distinct_rows = {
        _build_row_key(row): row
        for row in rows
        if row.station_id == station_id
        and abs(row.scheduled - observed_at) <= MAX_ROW_DISTANCE_SECONDS
    }
    candidates = _find_candidates(timetable, station_index, list(distinct_rows.values()))
    matches = _select_matches(timetable, candidates)
    return Snapshot(
        observed_at=observed_at,
        trips=apply_to_copies(timetable, _build_observations(matches, observed_at).items()),
        alerts=tuple(_build_alerts(timetable, matches)),
        unmatched_departures=tuple(
            _build_unmatched_departure(row, calls)
            for row, calls in candidates.items()
            if row not in matches
        ),
    )


def _find_candidates(
    timetable: Timetable, station_index: int, rows: list[EfaRow]
) -> dict[EfaRow, list[ScheduledCall]]:
    """Returns each row's calls with its line and minute: at its platform, else at its station."""
    if not rows:
        return {}
    minutes = {row.scheduled // 60 for row in rows}
    lookup = get_timetable_lookup(timetable)
    calls_by_key = defaultdict(list)
    for call in lookup.list_calls(station_index, 60 * min(minutes), 60 * max(minutes) + 59):
        if call.departure // 60 in minutes:
            line_name = timetable.lines.name[timetable.trips.line_index[call.trip_run.trip_index]]
            calls_by_key[line_name.casefold(), call.departure // 60].append(call)

    station_calls = {
        row: calls_by_key[row.line_name.casefold(), row.scheduled // 60] for row in rows
    }
    platform_calls = {
        row: [call for call in calls if _get_platform_id(timetable, call) == row.platform_id]
        for row, calls in station_calls.items()
    }
    claimed_calls = {call for calls in platform_calls.values() for call in calls}
    return {
        row: platform_calls[row] or [call for call in calls if call not in claimed_calls]
        for row, calls in station_calls.items()
    }


def _get_platform_id(timetable: Timetable, call: ScheduledCall) -> str:
    platform_index = timetable.stop_times.platform_index[call.stop_time_index]
    return str(timetable.platforms.gtfs_id[platform_index])


def _select_matches(
    timetable: Timetable, candidates: Mapping[EfaRow, list[ScheduledCall]]
) -> dict[EfaRow, ScheduledCall]:
    """Matches a row whose candidates are copies of one call, unless the rows outnumber them."""
    list_copies = get_trip_copy_index(timetable).list_copies
    claim_counts = Counter(call for calls in candidates.values() for call in calls)
    return {
        row: calls[0]
        for row, calls in candidates.items()
        if len({(list_copies(call.trip_run), call.position) for call in calls}) == 1
        and claim_counts[calls[0]] <= len(calls)
    }


def _build_observations(
    matches: Mapping[EfaRow, ScheduledCall], observed_at: float
) -> dict[TripRun, TripObservation]:
    # Of the rows for the copies of one call, a running vehicle's comes last and counts.
    ordered = sorted(matches.items(), key=lambda match: _rank_row(match[0]))
    rows_by_call = {call: row for row, call in ordered}
    # A loop line calls twice at a station, so one trip run can have several rows.
    stops_by_run = defaultdict(list)
    for call, row in rows_by_call.items():
        if row.is_cancelled:
            stops_by_run[call.trip_run].append(StopObservation(call.position, StopState.SKIPPED))
        elif (delay := row.delay_seconds) is not None:
            stop = StopObservation(call.position, StopState.PREDICTED, delay, delay)
            stops_by_run[call.trip_run].append(stop)
    cancelled_runs = {call.trip_run for call, row in rows_by_call.items() if row.is_trip_cancelled}
    return {
        trip_run: TripObservation(
            observed_at,
            TripState.CANCELLED if trip_run in cancelled_runs else TripState.RUNNING,
            tuple(stops),
        )
        for trip_run, stops in stops_by_run.items()
    }


def _rank_row(row: EfaRow) -> tuple[bool, bool]:
    return row.delay_seconds is not None and not row.is_cancelled, row.is_cancelled


def _build_alerts(
    timetable: Timetable, matches: Mapping[EfaRow, ScheduledCall]
) -> Iterator[FeedAlert]:
    selectors: defaultdict[Alert, list[Selector]] = defaultdict(list)
    for row, call in matches.items():
        trip_selector = Selector(frozenset([call.trip_run.trip_index]), call.trip_run.service_date)
        platform_index = int(timetable.stop_times.platform_index[call.stop_time_index])
        for alert in row.trip_alerts:
            selectors[alert].append(trip_selector)
        for alert in row.stop_alerts:
            selectors[alert].append(
                trip_selector._replace(platform_indexes=frozenset([platform_index]))
            )
    for alert, alert_selectors in selectors.items():
        yield FeedAlert(
            titles=(Translation(NO_LANGUAGE, alert.title),),
            texts=(Translation(NO_LANGUAGE, alert.text),),
            selectors=tuple(alert_selectors),
        )


def _build_unmatched_departure(row: EfaRow, calls: list[ScheduledCall]) -> UnmatchedDeparture:
    return UnmatchedDeparture(
        key=_build_row_key(row),
        line_name=row.line_name,
        vehicle_kind=row.vehicle_kind,
        headsign=row.headsign,
        platform_code=row.platform_code,
        scheduled=row.scheduled,
        delay_seconds=row.delay_seconds,
        is_cancelled=row.is_cancelled,
        alerts=(*row.trip_alerts, *row.stop_alerts),
        candidate_calls=frozenset(Call(call.trip_run, call.position) for call in calls),
    )


def _build_row_key(row: EfaRow) -> str:
    return f"{row.trip_key}:{row.line_name}:{row.platform_id}:{row.scheduled}"
