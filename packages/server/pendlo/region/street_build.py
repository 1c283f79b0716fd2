"""Runs the OSM cut and OSRM's tools in background threads, while the timetables are read."""

from collections.abc import Iterator, Sequence
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

import shapely
from shapely.geometry.base import BaseGeometry

from pendlo.region.osm.extract import OsmExtract, extract_osm
from pendlo.region.region import STREETS_DIRECTORY_NAME
from pendlo.routing.streets import Profile, StreetRouter, build_street_files


class StreetBuild(NamedTuple):
    extract: Future[OsmExtract]
    foot_router: Future[StreetRouter]


@contextmanager
def run_street_build(
    osm_paths: Sequence[Path], boundary: BaseGeometry, dataset_directory: Path
) -> Iterator[StreetBuild]:
    """Leaving the block waits for all profiles, and raises the error of one that failed."""
    streets_directory = dataset_directory / STREETS_DIRECTORY_NAME
    # The thread gets its own geometry: GEOS objects are not safe to share.
    boundary_copy = shapely.from_wkb(shapely.to_wkb(boundary))
    with (
        # Inside the dataset's directory, the next import finds what a killed one leaves behind.
        TemporaryDirectory(dir=dataset_directory) as work_directory,
        ThreadPoolExecutor() as executor,
    ):
        extract = executor.submit(extract_osm, osm_paths, boundary_copy, Path(work_directory))

        def build_router(profile: Profile) -> StreetRouter:
            build_street_files(extract.result().streets_path, streets_directory, [profile])
            return StreetRouter(streets_directory, [profile])

        routers = {profile: executor.submit(build_router, profile) for profile in Profile}
        yield StreetBuild(extract, routers[Profile.FOOT])
        for router in routers.values():
            router.result()
