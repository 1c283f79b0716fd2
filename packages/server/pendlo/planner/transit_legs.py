"""Describes a trip segment as a leg, with its live times."""

import numpy as np

from pendlo.common.choices import Mode
from pendlo.planner.query import PlanningContext
from pendlo.planner.routes import IntermediateStop, Leg, TransitDetails
from pendlo.routing.caching import cache_per_owner
from pendlo.routing.geometry import Location, Point, compute_path_length, encode_polyline
from pendlo.routing.service_days import get_service_day_start
from pendlo.routing.timetable import NO_INDEX, BoardingType, Timetable
from pendlo.routing.transit.search import TripSegment


def get_segment_rows(timetable: Timetable, segment: TripSegment) -> tuple[int, int]:
    """Returns the rows of the segment's first and last stop time."""
    offset = int(timetable.trips.offsets[segment.trip_run.trip_index])
    return offset + segment.from_position, offset + segment.to_position


def get_end_platforms(timetable: Timetable, segments: tuple[TripSegment, ...]) -> tuple[int, int]:
    """Returns the platform of the first boarding and that of the last alighting."""
    first, _ = get_segment_rows(timetable, segments[0])
    _, last = get_segment_rows(timetable, segments[-1])
    platform_index = timetable.stop_times.platform_index
    return int(platform_index[first]), int(platform_index[last])


def build_transit_leg(context: PlanningContext, segment: TripSegment, continues: bool) -> Leg:
    """`continues` says that the passenger stays on board after the segment's last stop."""
    timetable = context.region.timetable
    stop_times, platforms, lines = timetable.stop_times, timetable.platforms, timetable.lines
    trip_run, from_position, to_position, stays_on_board = segment
    first, last = get_segment_rows(timetable, segment)
    platform_indexes = stop_times.platform_index[first : last + 1]
    station_indexes = platforms.station_index[platform_indexes]
    names = timetable.stations.name[station_indexes].tolist()
    line = timetable.trips.line_index[trip_run.trip_index]

    day_start = get_service_day_start(trip_run.service_date)
    departures = stop_times.departure[first:last].astype(np.int64) + day_start
    scheduled_start, scheduled_end = int(departures[0]), day_start + int(stop_times.arrival[last])
    end, delay_sec, is_cancelled = scheduled_end, None, False
    if prediction := context.live_data.predictions.by_trip_run.get(trip_run):
        departures += prediction.departure_delay[from_position:to_position]
        end += int(prediction.arrival_delay[to_position])
        if prediction.is_known[from_position]:
            delay_sec = int(prediction.departure_delay[from_position])
        is_cancelled = bool(
            (prediction.is_cancelled[from_position] and not stays_on_board)
            or (prediction.is_cancelled[to_position] and not continues)
        )
    start, *intermediate_times = departures.tolist()

    distance_meters, encoded_path = _get_geometry(timetable, first, last)
    return Leg(
        mode=Mode.TRANSIT,
        origin=Location(names[0], _get_platform_point(timetable, platform_indexes[0])),
        destination=Location(names[-1], _get_platform_point(timetable, platform_indexes[-1])),
        start=start,
        end=end,
        distance_meters=distance_meters,
        polyline=encoded_path,
        line_name=str(lines.name[line]),
        trip_id=str(timetable.trips.gtfs_id[trip_run.trip_index]),
        delay_sec=delay_sec,
        alerts=context.live_data.list_alerts(
            trip_run, from_position, to_position, context.language
        ),
        transit=TransitDetails(
            vehicle_kind=str(lines.vehicle_kind[line]),
            color=str(lines.color[line]) or None,
            text_color=str(lines.text_color[line]) or None,
            headsign=str(timetable.headsigns[stop_times.headsign_index[first]]),
            operator_name=str(lines.operator_name[line]),
            from_stop_id=str(timetable.stations.id[station_indexes[0]]),
            to_stop_id=str(timetable.stations.id[station_indexes[-1]]),
            from_platform=str(platforms.code[platform_indexes[0]]) or None,
            to_platform=str(platforms.code[platform_indexes[-1]]) or None,
            scheduled_start=scheduled_start,
            scheduled_end=scheduled_end,
            intermediate_stops=list(map(IntermediateStop, names[1:-1], intermediate_times)),
            stays_on_board=stays_on_board,
            is_by_arrangement=bool(
                (
                    stop_times.pickup_type[first] == BoardingType.BY_ARRANGEMENT
                    and not stays_on_board
                )
                or (stop_times.drop_off_type[last] == BoardingType.BY_ARRANGEMENT and not continues)
            ),
            is_cancelled=is_cancelled,
        ),
    )


def _get_platform_point(timetable: Timetable, platform_index: int) -> Point:
    platforms = timetable.platforms
    return Point(float(platforms.lat[platform_index]), float(platforms.lon[platform_index]))


def _get_geometry(timetable: Timetable, first: int, last: int) -> tuple[int, str]:
    """Returns the length in metres and the polyline between two stop times of a trip."""
    stop_times = timetable.stop_times
    first_point, last_point = stop_times.shape_point_index[[first, last]].tolist()
    if first_point != NO_INDEX and first_point < last_point:
        return _encode_shape(timetable, first_point, last_point)
    indexes = stop_times.platform_index[first : last + 1]
    platforms = timetable.platforms
    return _encode_path(np.column_stack([platforms.lat[indexes], platforms.lon[indexes]]))


@cache_per_owner(4096)
def _encode_shape(timetable: Timetable, first_point: int, last_point: int) -> tuple[int, str]:
    return _encode_path(timetable.shape_points[first_point : last_point + 1].astype(np.float64))


def _encode_path(path: np.ndarray) -> tuple[int, str]:
    return round(compute_path_length(path)), encode_polyline(path)
