"""Value objects for the places of a ride."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple

from pendlo.routing.geometry import Point


class NamedPoint(NamedTuple):
    lat: float
    lon: float
    name: str

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lon)


@dataclass(frozen=True)
class PassengerTrip:
    """Door to door. `arrive_by` defaults to the arrival by the ride and the walk after it."""

    start: Point
    end: Point
    arrive_by: datetime | None = None
