"""Live data in the form that the transit search and the departure board read."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from pendlo.routing.service_days import TripRun
from pendlo.routing.timetable import BoolColumn, IntColumn


@dataclass(frozen=True, eq=False)
class TripPrediction:
    """Each column has one entry per stop time of the trip.

    Scheduled time plus delay never decreases along the trip. Where `is_known` is false, the delay
    is only what that ordering requires, usually 0. A cancelled trip has every stop cancelled.
    """

    arrival_delay: IntColumn
    departure_delay: IntColumn
    is_known: BoolColumn
    is_cancelled: BoolColumn


@dataclass(frozen=True, eq=False)
class Predictions:
    """An immutable snapshot. Caches key on its identity, so unchanged data reuses the object."""

    by_trip_run: Mapping[TripRun, TripPrediction] = field(default_factory=dict)


NO_PREDICTIONS = Predictions()
