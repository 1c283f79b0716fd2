"""Restricts the schedule to the trips and stops that matter inside the boundary."""

from dataclasses import replace

import polars as pl
import shapely
from shapely.geometry.base import BaseGeometry

from pendlo.region.gtfs.projection import compute_meter_scale
from pendlo.region.gtfs.schedule import Schedule

# Journeys between two points inside the boundary may change vehicles this far outside it.
MARGIN_METERS = 25_000
OUTLINE_TOLERANCE_METERS = 500


def trim_to_service_area(schedule: Schedule, boundary: BaseGeometry) -> Schedule:
    """Keeps each trip from its first to its last stop near `boundary`, and one stop either side.

    Without the further stop, an express train would seem to terminate at its last stop in the
    area and be missing from the departure board there.
    """
    lat_scale, lon_scale = compute_meter_scale(shapely.centroid(boundary).y)
    outline = shapely.transform(boundary, lambda points: points * [lon_scale, lat_scale])
    area = shapely.buffer(shapely.simplify(outline, OUTLINE_TOLERANCE_METERS), MARGIN_METERS)
    shapely.prepare(area)
    is_stop_near = shapely.contains_xy(
        area,
        schedule.stops["lon"].to_numpy() * lon_scale,
        schedule.stops["lat"].to_numpy() * lat_scale,
    )
    is_near = pl.Series(is_stop_near[schedule.stop_times["stop_key"].to_numpy()])
    position, near_position = pl.col("position"), pl.col("near_position")
    stop_times = (
        schedule.stop_times.with_columns(position=pl.int_range(pl.len()))
        .with_columns(near_position=pl.when(is_near).then(position))
        .filter(
            position >= near_position.min().over("trip_key") - 1,
            position <= near_position.max().over("trip_key") + 1,
        )
        .filter(pl.len().over("trip_key") >= 2)
        .drop("position", "near_position")
    )
    return replace(schedule, stop_times=stop_times)
