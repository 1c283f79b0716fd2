"""Routes and legs. Times are Unix times."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple

from pendlo.common.choices import Mode
from pendlo.realtime.live_data import Alert
from pendlo.routing.geometry import Location

CO2_GRAMS_PER_KILOMETER = {
    Mode.WALK: 0,
    Mode.BIKE: 0,
    Mode.TRANSIT: 60,
    Mode.CAR: 170,
    Mode.RIDE: 170,
}


class IntermediateStop(NamedTuple):
    name: str
    time: int


@dataclass(frozen=True, slots=True)
class TransitDetails:
    vehicle_kind: str
    color: str | None
    text_color: str | None
    headsign: str
    operator_name: str
    from_stop_id: str
    to_stop_id: str
    from_platform: str | None
    to_platform: str | None
    scheduled_start: int
    scheduled_end: int
    intermediate_stops: list[IntermediateStop]
    stays_on_board: bool
    is_by_arrangement: bool
    is_cancelled: bool


@dataclass(frozen=True, slots=True)
class RideDetails:
    driver_name: str
    company_name: str | None
    is_colleague: bool
    is_detour: bool
    is_confirmed: bool
    seats_left: int
    booking_closes_at: datetime
    occupant_count: int


@dataclass(frozen=True, slots=True)
class Leg:
    mode: Mode
    origin: Location
    destination: Location
    start: int
    end: int
    distance_meters: int
    polyline: str
    is_estimated: bool = False
    parking_min: int = 0
    line_name: str | None = None
    trip_id: str | None = None
    delay_sec: int | None = None
    alerts: Sequence[Alert] = ()
    transit: TransitDetails | None = None
    ride_offer_id: str | None = None
    ride: RideDetails | None = None

    @property
    def co2_grams(self) -> float:
        occupant_count = self.ride.occupant_count if self.ride else 1
        return CO2_GRAMS_PER_KILOMETER[self.mode] * self.distance_meters / 1000 / occupant_count

    @property
    def is_boarded(self) -> bool:
        """Whether the leg begins with getting into a vehicle."""
        return self.mode != Mode.WALK and not (self.transit and self.transit.stays_on_board)


@dataclass(frozen=True)
class Route:
    legs: list[Leg]
    refresh_token: str | None = None

    @property
    def id(self) -> str:
        identity = [
            (
                leg.mode.value,
                leg.origin.point,
                leg.ride_offer_id,
                leg.trip_id,
                leg.transit and leg.transit.scheduled_start,
            )
            for leg in self.legs
        ]
        return hashlib.blake2b(repr(identity).encode(), digest_size=8).hexdigest()

    @property
    def depart_at(self) -> int:
        return self.legs[0].start

    @property
    def arrive_at(self) -> int:
        return self.legs[-1].end

    @property
    def duration_min(self) -> int:
        return count_clock_minutes(self.depart_at, self.arrive_at)

    @property
    def transfers(self) -> int:
        return max(sum(leg.is_boarded for leg in self.legs) - 1, 0)

    @property
    def co2_grams(self) -> int:
        return round(sum(leg.co2_grams for leg in self.legs))


def count_clock_minutes(start: int, end: int) -> int:
    """Returns the difference between the two times as a clock without seconds shows them."""
    return end // 60 - start // 60
