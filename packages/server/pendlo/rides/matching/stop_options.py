"""The straight-line geometry of each offer's possible pickups and drop-offs."""

from collections.abc import Sequence
from dataclasses import dataclass, fields
from typing import Self

import numpy as np
from numpy.typing import NDArray

from pendlo.rides import limits
from pendlo.rides.matching.criteria import Criteria, TripEnd
from pendlo.rides.models import RideOffer
from pendlo.routing.geometry import compute_distances
from pendlo.routing.streets.engine import FloatArray


@dataclass(frozen=True)
class StopOptions:
    """All values are metres. Pickups and drop-offs are indexed as in `DetourTable`."""

    # Axes: offer, pickup, start; and offer, drop-off, end. inf beyond the trip end's radius.
    walks_to_pickups: FloatArray
    walks_from_dropoffs: FloatArray
    # Axes: offer, pickup, drop-off. A drive goes from the origin via both to the destination.
    rides: FloatArray
    drives: FloatArray

    @classmethod
    def from_offers(cls, offers: Sequence[RideOffer], criteria: Criteria) -> Self:
        origins = np.array([(offer.origin_lat, offer.origin_lon) for offer in offers])
        destinations = np.array([(offer.dest_lat, offer.dest_lon) for offer in offers])
        pickups = _list_options(origins, criteria.starts)
        dropoffs = _list_options(destinations, criteria.ends)
        rides = _measure_meters(pickups[:, :, None], dropoffs[:, None])
        before = _measure_meters(origins[:, None], pickups)[:, :, None]
        after = _measure_meters(dropoffs, destinations[:, None])[:, None]
        return cls(
            walks_to_pickups=_measure_walks(pickups, criteria.starts),
            walks_from_dropoffs=_measure_walks(dropoffs, criteria.ends),
            rides=rides,
            drives=before + rides + after,
        )

    def select_offers(self, offer_indexes: Sequence[int]) -> Self:
        return type(self)(*(getattr(self, field.name)[offer_indexes] for field in fields(self)))

    def compute_shortest_detour_drives(self) -> FloatArray:
        """Returns per offer the shortest drive over a useful pair of stops, or inf."""
        walks = self.walks_to_pickups.min(axis=2)[:, :, None]
        walks = walks + self.walks_from_dropoffs.min(axis=2)[:, None]
        drives = np.where(_is_useful(self.rides, walks), self.drives, np.inf)
        # The offer's own two ends are no detour.
        drives[:, 0, 0] = np.inf
        return np.asarray(drives.min(axis=(1, 2)))

    def compute_useful_walks(self) -> FloatArray:
        """Returns the sum of both walks, or inf. Axes: offer, pickup, drop-off, start, end."""
        walks = self.walks_to_pickups[:, :, None, :, None]
        walks = walks + self.walks_from_dropoffs[:, None, :, None, :]
        return np.where(_is_useful(self.rides[..., None, None], walks), walks, np.inf)


def _is_useful(rides: FloatArray, walks: FloatArray) -> NDArray[np.bool_]:
    return rides >= np.maximum(walks, limits.MIN_RIDE_DISTANCE_METERS)


def _list_options(offer_ends: FloatArray, trip_ends: Sequence[TripEnd]) -> FloatArray:
    """Returns per offer its own end and then all stops, as (lat, lon)."""
    stops = np.array([stop.point for end in trip_ends for stop in end.stops]).reshape(-1, 2)
    all_stops = np.broadcast_to(stops, (len(offer_ends), *stops.shape))
    return np.concatenate([offer_ends[:, None], all_stops], axis=1)


def _measure_walks(options: FloatArray, trip_ends: Sequence[TripEnd]) -> FloatArray:
    meters = _measure_meters(options[:, :, None], np.array([end.point for end in trip_ends]))
    return np.where(meters <= [end.radius_meters for end in trip_ends], meters, np.inf)


def _measure_meters(starts: FloatArray, ends: FloatArray) -> FloatArray:
    return compute_distances(starts[..., 0], starts[..., 1], ends[..., 0], ends[..., 1])
