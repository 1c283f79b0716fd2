"""Infers the town, postcode and street that OSM omits on most objects."""

import numpy as np
import polars as pl
from numpy.typing import NDArray

from pendlo.region.geocoding.terms import split_words
from pendlo.region.osm.features import SETTLEMENT_IMPORTANCE, FeatureKind
from pendlo.region.spatial import PointIndex

SAME_STREET_METERS = 2000
NEIGHBOR_METERS = 500
# How far a settlement typically extends from its centre.
SETTLEMENT_RADIUS_METERS = {"city": 5000, "town": 2000, "village": 1000}
MAX_SETTLEMENT_RADII = 3

IS_ADDRESS = pl.col("kind") == FeatureKind.ADDRESS


def infer_localities(features: pl.DataFrame) -> pl.DataFrame:
    """Fills empty towns and postcodes, and adds `street_key`, equal for spellings of one name."""
    features = _add_street_keys(features)
    for column in ("town", "postcode"):
        sources = features.filter(IS_ADDRESS, pl.col(column) != "")
        features = _fill_from_nearest(features, sources, column, SAME_STREET_METERS, "street_key")
        features = _fill_from_nearest(features, sources, column, NEIGHBOR_METERS)
    return _fill_town_from_settlements(features)


def infer_streets(pois: pl.DataFrame, features: pl.DataFrame) -> pl.DataFrame:
    sources = features.filter(pl.col("kind").is_in([FeatureKind.ADDRESS, FeatureKind.STREET]))
    return _fill_from_nearest(pois, sources, "street", NEIGHBOR_METERS)


def get_positions(features: pl.DataFrame) -> NDArray[np.float64]:
    return features.select("lat", "lon").to_numpy()


def _add_street_keys(features: pl.DataFrame) -> pl.DataFrame:
    keys: dict[str, int] = {}
    key_by_name = {
        name: keys.setdefault("".join(split_words(name)) or name, len(keys))
        for name in features["street"].unique(maintain_order=True)
    }
    street_key = pl.col("street").replace_strict(key_by_name, return_dtype=pl.Int64)
    return features.with_columns(street_key=street_key)


def _fill_from_nearest(
    features: pl.DataFrame,
    sources: pl.DataFrame,
    column: str,
    max_meters: float,
    group_column: str | None = None,
) -> pl.DataFrame:
    """Replaces the empty values of `column` by that of the nearest row of `sources`."""
    rows = np.flatnonzero(features[column] == "")
    targets = features[rows]
    index = PointIndex(get_positions(sources), sources[group_column] if group_column else 0)
    meters, nearest = index.find_nearest(
        get_positions(targets), max_meters, targets[group_column] if group_column else 0
    )
    is_found = np.isfinite(meters)
    return _set_values(features, column, rows[is_found], sources[column].gather(nearest[is_found]))


def _fill_town_from_settlements(features: pl.DataFrame) -> pl.DataFrame:
    """Chooses the settlement that is nearest in proportion to its size."""
    # A station's name already holds its town, and it may lie far outside the OSM files.
    rows = np.flatnonzero((features["town"] == "") & (features["kind"] != FeatureKind.STATION))
    positions = get_positions(features[rows])
    best_ratios = np.full(len(rows), np.inf)
    for place_type, radius_meters in SETTLEMENT_RADIUS_METERS.items():
        settlements = features.filter(
            kind=FeatureKind.SETTLEMENT, importance=SETTLEMENT_IMPORTANCE[place_type]
        )
        index = PointIndex(get_positions(settlements))
        meters, nearest = index.find_nearest(positions, MAX_SETTLEMENT_RADII * radius_meters)
        is_better = meters / radius_meters < best_ratios
        best_ratios = np.minimum(best_ratios, meters / radius_meters)
        names = settlements["name"].gather(nearest[is_better])
        features = _set_values(features, "town", rows[is_better], names)
    return features


def _set_values(
    features: pl.DataFrame, column: str, rows: NDArray[np.intp], values: pl.Series
) -> pl.DataFrame:
    return features.with_columns(features[column].clone().scatter(rows, values))
