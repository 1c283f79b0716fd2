"""Free-flow driving times between offers' ends and stops, measured by the street router."""

from collections.abc import Sequence
from typing import NamedTuple

from pendlo.region.active import Region
from pendlo.rides.models import RideOffer
from pendlo.routing.caching import cache_per_owner
from pendlo.routing.geometry import Point
from pendlo.routing.streets import Profile
from pendlo.routing.streets.engine import FloatArray


class StopDrives(NamedTuple):
    """Seconds with one row per offer and one column per stop, and inf for no route."""

    from_origins: FloatArray
    to_destinations: FloatArray


def measure_stop_drives(
    region: Region, offers: Sequence[RideOffer], stops: Sequence[Point]
) -> StopDrives:
    positions = _snap_stops(region, stops)
    origins = [offer.origin.point for offer in offers]
    destinations = [offer.destination.point for offer in offers]
    return StopDrives(
        region.streets.measure_durations(Profile.CAR, origins, positions),
        region.streets.measure_durations(Profile.CAR, positions, destinations).T,
    )


def measure_drives_between(
    region: Region, pickups: Sequence[Point], dropoffs: Sequence[Point]
) -> FloatArray:
    """Returns seconds with one row per pickup and one column per drop-off."""
    return region.streets.measure_durations(
        Profile.CAR, _snap_stops(region, pickups), _snap_stops(region, dropoffs)
    )


def _snap_stops(region: Region, stops: Sequence[Point]) -> list[Point]:
    return [_snap_stop(region, stop) for stop in stops]


@cache_per_owner(10_000)
def _snap_stop(region: Region, stop: Point) -> Point:
    """The passenger's walk to the street is not the driver's detour."""
    return region.streets.snap_to_street(Profile.CAR, stop) or stop
