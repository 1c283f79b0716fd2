"""The error of an OSM import."""

from pendlo.region.errors import RegionImportError


class OsmError(RegionImportError):
    """An OSM file is unusable. The message names the file and the cause."""
