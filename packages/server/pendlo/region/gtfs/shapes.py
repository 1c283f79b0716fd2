"""Reads shapes and cuts them into simplified paths from stop to stop."""

from typing import NamedTuple

import numpy as np
import polars as pl
import shapely
from numpy.typing import NDArray

from pendlo.region.gtfs import files
from pendlo.region.gtfs.archive import FeedArchive
from pendlo.region.gtfs.projection import compute_meter_scale, project_stops
from pendlo.region.gtfs.table import read_table
from pendlo.routing.timetable import FloatColumn

SIMPLIFICATION_TOLERANCE_METERS = 2.0
# Beyond these distances from a stop, shape_dist_traveled or the whole shape counts as wrong.
MAX_STATED_POSITION_ERROR_METERS = 100.0
MAX_PROJECTED_POSITION_ERROR_METERS = 500.0


class Shape(NamedTuple):
    """A sequence of shape points or stops."""

    points: FloatColumn  # Rows of (lat, lon).
    distances: FloatColumn  # shape_dist_traveled, or NaN.


class TripPath(NamedTuple):
    points: FloatColumn
    stop_point_indexes: NDArray[np.intp]


def read_shapes(archive: FeedArchive) -> dict[str, Shape]:
    rows = read_table(archive, files.SHAPES).rows
    if not _is_ordered(rows):
        rows = rows.sort(pl.col("shape_id").to_physical(), "shape_pt_sequence", maintain_order=True)
    points = rows.select("shape_pt_lat", "shape_pt_lon").to_numpy(order="c")
    distances = rows["shape_dist_traveled"].to_numpy()
    runs = rows["shape_id"].rle().struct.unnest()
    return {
        shape_id: Shape(points[end - count : end], distances[end - count : end])
        for shape_id, count, end in zip(
            runs["value"], runs["len"], runs["len"].cum_sum(), strict=True
        )
        if count >= 2
    }


def _is_ordered(rows: pl.DataFrame) -> bool:
    """Returns whether each shape's rows are adjacent and in sequence, as in nearly every feed."""
    shape_id, sequence = pl.col("shape_id"), pl.col("shape_pt_sequence")
    is_start = shape_id.ne_missing(shape_id.shift())
    is_in_sequence = (is_start | (sequence.diff() >= 0)).all()
    return bool(rows.select(is_in_sequence & shape_id.filter(is_start).is_unique().all()).item())


def build_trip_path(stops: Shape, shape: Shape | None) -> TripPath:
    """Returns the part of `shape` that the stops span, or straight lines if it misses them."""
    if shape is not None:
        scale = compute_meter_scale(stops.points[0, 0])
        points = shape.points * scale
        positions = _locate_stops(
            Shape(stops.points * scale, stops.distances), Shape(points, shape.distances)
        )
        if positions is not None:
            path = _cut_and_simplify(points, positions)
            return TripPath(path.points / scale, path.stop_point_indexes)
    return TripPath(stops.points, np.arange(len(stops.points)))


def _locate_stops(stops: Shape, shape: Shape) -> FloatColumn | None:
    """Returns each stop's position on `shape` as a fractional point index; points are metric."""

    def is_within(positions: FloatColumn, max_error: float) -> bool:
        errors = _interpolate_points(shape.points, positions) - stops.points
        return bool(np.hypot(errors[:, 0], errors[:, 1]).max() <= max_error)

    # A comparison with NaN is false, so that a missing distance fails this check too.
    if (np.diff(stops.distances) >= 0).all() and (np.diff(shape.distances) >= 0).all():
        positions = np.interp(stops.distances, shape.distances, np.arange(len(shape.points)))
        if is_within(positions, MAX_STATED_POSITION_ERROR_METERS):
            return positions
    positions = project_stops(stops.points, shape.points)
    return positions if is_within(positions, MAX_PROJECTED_POSITION_ERROR_METERS) else None


def _interpolate_points(points: FloatColumn, positions: FloatColumn) -> FloatColumn:
    indexes = np.minimum(positions.astype(np.intp), len(points) - 2)
    fractions = (positions - indexes)[:, None]
    return np.asarray(points[indexes] * (1 - fractions) + points[indexes + 1] * fractions)


def _cut_and_simplify(points: FloatColumn, positions: FloatColumn) -> TripPath:
    """Simplifies each section between two stops separately, which preserves the stops' points."""
    inner_positions = np.arange(np.floor(positions[0]) + 1, positions[-1])
    section_indexes = np.arange(len(positions) - 1)
    vertex_positions = np.concatenate([positions[:-1], inner_positions, positions[1:]])
    vertex_sections = np.concatenate(
        [section_indexes, np.searchsorted(positions, inner_positions) - 1, section_indexes]
    )
    order = np.argsort(vertex_sections, kind="stable")
    sections = shapely.linestrings(
        _interpolate_points(points, vertex_positions[order]), indices=vertex_sections[order]
    )
    sections = shapely.simplify(sections, SIMPLIFICATION_TOLERANCE_METERS, preserve_topology=False)
    ends = np.cumsum(shapely.get_num_coordinates(sections))
    # Each section starts with the last point of the one before it.
    joined_points = np.delete(shapely.get_coordinates(sections), ends[:-1], axis=0)
    return TripPath(joined_points, np.concatenate([[0], ends - 1 - section_indexes]))
