"""Plane geometry in metres, for distances of a few kilometres."""

import numpy as np

from pendlo.routing.geometry import METERS_PER_DEGREE
from pendlo.routing.timetable import FloatColumn


def compute_meter_scale(lat: float) -> FloatColumn:
    """Returns the factors that convert (lat, lon) near `lat` to metres."""
    return np.array([METERS_PER_DEGREE, METERS_PER_DEGREE * np.cos(np.radians(lat))])


def project_stops(stops: FloatColumn, path: FloatColumn) -> FloatColumn:
    """Returns non-decreasing fractional indexes into `path`, nearest to `stops` in sum.

    The nearest point of each stop alone is wrong where a path passes the stop twice, so a dynamic
    program assigns the stops to segments in order.
    """
    vectors = np.diff(path, axis=0)
    lengths = np.maximum(np.hypot(vectors[:, 0], vectors[:, 1]), 1e-6)
    offsets = stops[:, None] - path[:-1]
    fractions = np.clip((offsets * vectors).sum(axis=2) / lengths**2, 0, 1)
    costs = np.linalg.norm(offsets - fractions[:, :, None] * vectors, axis=2)
    # The distance that a stop lies behind its predecessor when both are on one segment.
    reversals = np.maximum(fractions[:-1] - fractions[1:], 0) * lengths

    for index in range(1, len(stops)):
        previous_costs = costs[index - 1] + reversals[index - 1]
        earlier_segment_costs = np.minimum.accumulate(costs[index - 1, :-1])
        previous_costs[1:] = np.minimum(previous_costs[1:], earlier_segment_costs)
        costs[index] += previous_costs

    segments = np.empty(len(stops), dtype=np.intp)
    segments[-1] = costs[-1].argmin()
    for index in reversed(range(len(stops) - 1)):
        next_segment = segments[index + 1]
        costs[index, next_segment] += reversals[index, next_segment]
        segments[index] = costs[index, : next_segment + 1].argmin()
    return np.maximum.accumulate(segments + fractions[np.arange(len(stops)), segments])
