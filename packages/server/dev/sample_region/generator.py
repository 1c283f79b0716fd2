"""Generates all files of the sample region."""

from datetime import date

from dev.sample_region.addresses import generate_addresses
from dev.sample_region.districts import DistrictIndex
from dev.sample_region.files import SampleFiles
from dev.sample_region.geography import build_ways
from dev.sample_region.geojson_files import write_basemap_file, write_boundary_file
from dev.sample_region.gtfs_file import write_gtfs_file
from dev.sample_region.osm_file import write_osm_file
from dev.sample_region.schedules import build_networks, build_pattern
from dev.sample_region.source_files import read_sources


def generate_sample_files(files: SampleFiles, start_date: date, end_date: date) -> None:
    sources = read_sources()
    districts = DistrictIndex(sources.districts)
    ways = build_ways(sources, districts)
    networks = build_networks(ways)

    files.directory.mkdir(parents=True, exist_ok=True)
    for outdated_path in files.gtfs_paths:
        outdated_path.unlink()
    for operator in sources.operators:
        patterns = [
            build_pattern(line, direction_id, networks[line.mode])
            for line in operator.lines
            for direction_id in (0, 1)
        ]
        path = files.directory / f"{operator.slug}.gtfs.zip"
        write_gtfs_file(path, operator, patterns, start_date, end_date)
    places = generate_addresses(ways, sources.places, districts)
    write_osm_file(files.osm_path, ways, places, sources.districts)
    write_boundary_file(files.boundary_path, sources.boundary)
    write_basemap_file(files.basemap_path, ways, sources.districts)
