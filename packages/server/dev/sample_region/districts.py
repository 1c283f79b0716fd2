"""Spatial queries on the built-up areas."""

import numpy as np
import shapely
from shapely import Point

from dev.sample_region.model import District


class DistrictIndex:
    def __init__(self, districts: list[District]) -> None:
        self._districts = districts
        self._centers = [district.center for district in districts]
        self._radii = np.array([district.radius_meters for district in districts])
        self.built_up_area = shapely.union_all(
            [district.center.buffer(district.radius_meters, quad_segs=4) for district in districts]
        )
        shapely.prepare(self.built_up_area)

    def find_nearest(self, point: Point) -> District:
        """Returns the district whose center is nearest, measured in multiples of its radius."""
        return self._districts[np.argmin(shapely.distance(self._centers, point) / self._radii)]
