"""Reads GTFS-Realtime trip updates."""

from collections.abc import Iterator

from google.transit.gtfs_realtime_pb2 import TripDescriptor, TripUpdate

from pendlo.realtime.gtfs_realtime.identifiers import IdResolver
from pendlo.realtime.snapshots import (
    MAX_DELAY_SECONDS,
    StopObservation,
    StopState,
    TripObservation,
    TripState,
)
from pendlo.realtime.timetable_lookup import get_stop_time_range
from pendlo.routing.service_days import TripRun, get_service_day_start

StopTimeUpdate = TripUpdate.StopTimeUpdate

# The other relationships describe trips that the timetable lacks, and are ignored.
TRIP_STATES = {
    TripDescriptor.SCHEDULED: TripState.RUNNING,
    TripDescriptor.CANCELED: TripState.CANCELLED,
    TripDescriptor.DELETED: TripState.DELETED,
}


def read_trip_update(
    update: TripUpdate, resolver: IdResolver, generated_at: float
) -> tuple[TripRun, TripObservation] | None:
    """Returns None for an unknown trip, and for an update that says nothing."""
    state = TRIP_STATES.get(update.trip.schedule_relationship)
    trip_run = resolver.find_trip_run(update.trip, generated_at)
    if state is None or trip_run is None:
        return None
    if state != TripState.RUNNING:
        # The update's own timestamp dates a vehicle's position, which a cancelled trip lacks.
        return trip_run, TripObservation(generated_at, state)
    # Of two observations for one position, the later one counts.
    observations = _TripReader(resolver, trip_run).read_stops(update)
    stops = tuple({stop.position: stop for stop in observations}.values())
    observed_at = min(update.timestamp or generated_at, generated_at)
    return (trip_run, TripObservation(observed_at, state, stops)) if stops else None


class _TripReader:
    def __init__(self, resolver: IdResolver, trip_run: TripRun) -> None:
        timetable = resolver.timetable
        rows = get_stop_time_range(timetable, trip_run.trip_index)
        platform_indexes = timetable.stop_times.platform_index[rows]
        self._resolver = resolver
        self._day_start = get_service_day_start(trip_run.service_date)
        self._arrivals: list[int] = timetable.stop_times.arrival[rows].tolist()
        self._departures: list[int] = timetable.stop_times.departure[rows].tolist()
        self._stations: list[int] = timetable.platforms.station_index[platform_indexes].tolist()
        self._positions_by_sequence: dict[int, int] = {
            sequence: position
            for position, sequence in enumerate(timetable.stop_times.sequence[rows].tolist())
        }

    def read_stops(self, update: TripUpdate) -> Iterator[StopObservation]:
        if update.HasField("delay") and (observation := _build_observation(0, update.delay)):
            yield observation
        previous_position = -1
        for stop_update in update.stop_time_update:
            position = self._find_position(stop_update, previous_position)
            if position is None:
                observation = self._read_trimmed_stop(stop_update)
            else:
                observation = self._read_stop(stop_update, position)
                previous_position = position
            if observation:
                yield observation

    def _find_position(self, update: StopTimeUpdate, previous_position: int) -> int | None:
        """Where `stop_id` names another station of the trip than `stop_sequence`, it wins."""
        sequence_position = None
        if update.HasField("stop_sequence"):
            sequence_position = self._positions_by_sequence.get(update.stop_sequence)
        station_index = self._resolver.get_station_index(update.stop_id)
        if sequence_position is not None and self._stations[sequence_position] == station_index:
            return sequence_position
        positions = [
            position
            for position in range(previous_position + 1, len(self._stations))
            if self._stations[position] == station_index
        ]
        if not positions:
            return sequence_position
        # On a loop line, the predicted time tells which visit is meant.
        if time := update.departure.time or update.arrival.time:
            seconds = time - self._day_start
            return min(positions, key=lambda position: abs(self._departures[position] - seconds))
        return positions[0]

    def _read_stop(self, update: StopTimeUpdate, position: int) -> StopObservation | None:
        if update.schedule_relationship == StopTimeUpdate.SKIPPED:
            return StopObservation(position, StopState.SKIPPED)
        if update.schedule_relationship == StopTimeUpdate.NO_DATA:
            return StopObservation(position, StopState.NO_DATA)
        return _build_observation(
            position,
            self._read_delay(update.arrival, self._arrivals[position]),
            self._read_delay(update.departure, self._departures[position]),
        )

    def _read_trimmed_stop(self, update: StopTimeUpdate) -> StopObservation | None:
        """The import trims a trip to the region; a delay before it carries forward into it."""
        first_sequence = min(self._positions_by_sequence)
        if not update.HasField("stop_sequence") or update.stop_sequence >= first_sequence:
            return None
        if update.schedule_relationship == StopTimeUpdate.NO_DATA:
            return StopObservation(0, StopState.NO_DATA)
        event = update.departure if update.departure.HasField("delay") else update.arrival
        return _build_observation(0, event.delay) if event.HasField("delay") else None

    def _read_delay(self, event: TripUpdate.StopTimeEvent, scheduled: int) -> int | None:
        if event.time:
            return event.time - self._day_start - scheduled
        return event.delay if event.HasField("delay") else None


def _build_observation(position: int, *event_delays: int | None) -> StopObservation | None:
    """`event_delays` are those of the arrival and the departure; a single one counts for both."""
    delays = [delay for delay in event_delays if delay is not None]
    if not delays:
        return None
    if max(map(abs, delays)) > MAX_DELAY_SECONDS:
        return StopObservation(position, StopState.NO_DATA)
    return StopObservation(position, StopState.PREDICTED, delays[0], delays[-1])
