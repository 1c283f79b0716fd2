"""Free-flow driving times between offers' ends and stops, measured by the street router."""

from collections.abc import Callable, Sequence
from functools import lru_cache, partial
from typing import NamedTuple

from pendlo.region.active import Region
from pendlo.region.caching import cache_per_region
from pendlo.rides.models import RideOffer
from pendlo.routing.geometry import Point
from pendlo.routing.streets import Profile
from pendlo.routing.streets.engine import FloatArray

MAX_CACHED_STOP_COUNT = 10_000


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
    """The passenger's walk to the street is not the driver's detour."""
    snap_point = _get_snap_function(region)
    return [snap_point(stop) or stop for stop in stops]


@cache_per_region
def _get_snap_function(region: Region) -> Callable[[Point], Point | None]:
    return lru_cache(MAX_CACHED_STOP_COUNT)(partial(region.streets.snap_to_street, Profile.CAR))
