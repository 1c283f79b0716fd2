"""The live data of all sources at one moment, combined."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from functools import cached_property
from typing import NamedTuple, Self

import numpy as np

from pendlo.realtime.alerts import Alert, AlertIndex, translate_active_alerts
from pendlo.realtime.propagation import MergedObservation, merge_observations, predict_trip
from pendlo.realtime.snapshots import Snapshot, TripObservation, TripState
from pendlo.realtime.sources import get_station_source_key
from pendlo.realtime.timetable_lookup import get_timetable_lookup
from pendlo.realtime.trip_copies import get_trip_copy_index
from pendlo.routing.predictions import NO_PREDICTIONS, Predictions
from pendlo.routing.service_days import TripRun, get_service_day_start
from pendlo.routing.timetable import Timetable

EMPTY_SNAPSHOT = Snapshot(observed_at=0)


class _ObservedTrip(NamedTuple):
    by_source: Mapping[str, TripObservation]
    merged: MergedObservation


@dataclass(frozen=True, eq=False)
class LiveData:
    """Immutable, so that requests can read it while another thread builds its successor."""

    timetable: Timetable
    alert_index: AlertIndex
    snapshots: Mapping[str, Snapshot] = field(default_factory=dict)
    predictions: Predictions = NO_PREDICTIONS
    _trips: Mapping[TripRun, _ObservedTrip] = field(default_factory=dict)

    @classmethod
    def create_empty(cls, timetable: Timetable) -> Self:
        return cls(timetable, AlertIndex(timetable, ()))

    def list_alerts(
        self, trip_run: TripRun, from_position: int, to_position: int, language: str
    ) -> list[Alert]:
        """Returns the alerts for a ride between two positions of the trip's stop times."""
        stop_times = self.timetable.stop_times
        offset = int(self.timetable.trips.offsets[trip_run.trip_index])
        first, last = offset + from_position, offset + to_position
        platform_indexes = {int(stop_times.platform_index[row]) for row in (first, last)}
        alerts = [
            alert
            for copy in get_trip_copy_index(self.timetable).list_copies(trip_run)
            for alert in self.alert_index.find_trip_alerts(copy, platform_indexes)
        ]
        if not alerts:
            return []
        prediction = self.predictions.by_trip_run.get(trip_run)
        delay = max(0, int(prediction.arrival_delay[to_position])) if prediction else 0
        day_start = get_service_day_start(trip_run.service_date)
        start = day_start + int(stop_times.departure[first])
        end = max(start, day_start + int(stop_times.arrival[last]) + delay)
        return translate_active_alerts(alerts, start, end, language)

    def list_station_alerts(self, station_index: int, time: float, language: str) -> list[Alert]:
        """Returns the alerts for all trips at the station at the Unix time `time`."""
        platform_indexes = get_timetable_lookup(self.timetable).list_platforms(station_index)
        alerts = self.alert_index.find_platform_alerts(platform_indexes)
        return translate_active_alerts(alerts, time, time, language)

    def get_station_snapshot(self, station_index: int) -> Snapshot:
        """Returns the operator's own board of the station; it is empty without live data."""
        return self.snapshots.get(get_station_source_key(station_index), EMPTY_SNAPSHOT)

    @cached_property
    def delay_range(self) -> tuple[int, int]:
        """The smallest and the largest departure delay in seconds; the range includes 0."""
        delays = [
            prediction.departure_delay for prediction in self.predictions.by_trip_run.values()
        ]
        all_delays = np.concatenate([[0], *delays])
        return int(all_delays.min()), int(all_delays.max())

    def is_deleted(self, trip_run: TripRun) -> bool:
        """A deleted trip is not routed, like a cancelled one, and is also hidden from boards."""
        trip = self._trips.get(trip_run)
        return trip is not None and trip.merged.state == TripState.DELETED

    def get_observed_at(self, trip_run: TripRun, position: int) -> float:
        """Returns the Unix time of the latest observation of a predicted trip up to `position`."""
        observations = self._trips[trip_run].by_source.values()
        times = [
            observation.observed_at
            for observation in observations
            if observation.state != TripState.RUNNING
            or any(stop.position <= position for stop in observation.stops)
        ]
        return max(times or [observation.observed_at for observation in observations])

    def replace_snapshots(self, snapshots: Mapping[str, Snapshot]) -> "LiveData":
        """Returns the live data of `snapshots`, recomputing only the trips that changed."""
        changes = {
            key: (self.snapshots.get(key, EMPTY_SNAPSHOT), snapshots.get(key, EMPTY_SNAPSHOT))
            for key in self.snapshots.keys() | snapshots.keys()
            if self.snapshots.get(key) is not snapshots.get(key)
        }
        if not changes:
            return self
        alert_index = self.alert_index
        if any(old.alerts != new.alerts for old, new in changes.values()):
            alerts = (alert for key in sorted(snapshots) for alert in snapshots[key].alerts)
            alert_index = AlertIndex(self.timetable, alerts)
        trips, changed_runs = self._update_trips(changes)
        predictions = self._update_predictions(trips, changed_runs)
        return LiveData(self.timetable, alert_index, snapshots, predictions, trips)

    def _update_trips(
        self, changes: Mapping[str, tuple[Snapshot, Snapshot]]
    ) -> tuple[dict[TripRun, _ObservedTrip], list[TripRun]]:
        """Returns all observed trips, and the trip runs whose merged observation changed."""
        observations: dict[TripRun, dict[str, TripObservation]] = {}
        for key, (old, new) in changes.items():
            for trip_run in old.trips.keys() | new.trips.keys():
                if trip_run not in observations:
                    previous = self._trips.get(trip_run)
                    observations[trip_run] = dict(previous.by_source) if previous else {}
                observations[trip_run].pop(key, None)
                if trip_run in new.trips:
                    observations[trip_run][key] = new.trips[trip_run]

        trips = dict(self._trips)
        changed_runs = []
        for trip_run, by_source in observations.items():
            previous = trips.pop(trip_run, None)
            if by_source:
                trips[trip_run] = _ObservedTrip(by_source, merge_observations(by_source.values()))
            if not (previous and by_source and previous.merged == trips[trip_run].merged):
                changed_runs.append(trip_run)
        return trips, changed_runs

    def _update_predictions(
        self, trips: Mapping[TripRun, _ObservedTrip], changed_runs: list[TripRun]
    ) -> Predictions:
        if not changed_runs:
            return self.predictions
        by_trip_run = dict(self.predictions.by_trip_run)
        for run in changed_runs:
            if run in trips:
                by_trip_run[run] = predict_trip(self.timetable, run.trip_index, trips[run].merged)
            else:
                del by_trip_run[run]
        return Predictions(by_trip_run) if by_trip_run else NO_PREDICTIONS
