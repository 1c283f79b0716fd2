"""Turns two named points into the model fields of an offer or series."""

from typing import Any

from pendlo.rides.locations import NamedPoint
from pendlo.rides.models.offer import DESTINATION_FIELDS, ORIGIN_FIELDS


def build_end_values(origin: NamedPoint, destination: NamedPoint) -> dict[str, Any]:
    return dict(zip(ORIGIN_FIELDS + DESTINATION_FIELDS, origin + destination, strict=True))
