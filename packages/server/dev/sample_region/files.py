"""The paths of the generated files."""

from dataclasses import dataclass
from pathlib import Path

from django.conf import settings


@dataclass(frozen=True)
class SampleFiles:
    directory: Path

    @property
    def gtfs_paths(self) -> list[Path]:
        return sorted(self.directory.glob("*.gtfs.zip"))

    @property
    def osm_path(self) -> Path:
        return self.directory / "streets.osm"

    @property
    def boundary_path(self) -> Path:
        return self.directory / "boundary.geojson"

    @property
    def basemap_path(self) -> Path:
        return self.directory / "basemap.geojson"


def get_sample_files() -> SampleFiles:
    return SampleFiles(settings.DATA_DIRECTORY / "sample_region")
