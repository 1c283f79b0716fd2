"""Reading OSM files and cutting them to a boundary."""

import osmium
import pytest

from pendlo.region.osm.errors import OsmError
from pendlo.region.osm.extract import extract_osm
from pendlo.routing.geometry import Point
from pendlo.routing.streets import Profile, StreetRouter, build_street_files
from tests.helpers.osm_files import OsmBuilder
from tests.helpers.street_grid import GRID_CENTER, create_street_grid, get_grid_point
from tests.region.builders import BOUNDARY

STREET_TAGS = {"highway": "residential"}
EDITOR_FILE = """<osm version="0.6">
  <node id="-1" lat="48.302" lon="14.29"/>
  <node id="7" lat="48.3" lon="14.29"/>
  <node id="8" lat="48.301" lon="14.29"/>
  <way id="-2"><nd ref="8"/><nd ref="-1"/><tag k="highway" v="residential"/></way>
  <way id="5"><nd ref="7"/><nd ref="8"/><tag k="highway" v="residential"/></way>
</osm>"""
CLIPPED_FILE = """<osm version="0.6">
  <node id="7" lat="48.3" lon="14.29"/>
  <node id="8" lat="48.301" lon="14.29"/>
  <way id="5"><nd ref="7"/><nd ref="8"/><nd ref="9"/><tag k="highway" v="residential"/></way>
</osm>"""


@pytest.fixture
def run_extraction(tmp_path):
    """Returns a function that extracts OsmBuilders and file contents, as map0.osm and so on."""

    def extract_sources(*sources):
        paths = [tmp_path / f"map{index}.osm" for index in range(len(sources))]
        for source, path in zip(sources, paths, strict=True):
            if isinstance(source, str):
                path.write_text(source)
            else:
                source.write_file(path)
        return extract_osm(paths, BOUNDARY, tmp_path / "work")

    return extract_sources


def create_street(*points, first_id=1):
    builder = OsmBuilder(first_id)
    builder.add_way(points or [GRID_CENTER, get_grid_point(100, 0)], STREET_TAGS)
    return builder


def count_objects(osm_extract, entity_type):
    return sum(1 for _ in osmium.FileProcessor(osm_extract.streets_path, entity_type))


def measure_drive(osm_extract, start, end):
    directory = osm_extract.streets_path.with_name("router")
    build_street_files(osm_extract.streets_path, directory)
    return StreetRouter(directory).find_route(Profile.CAR, start, end).distance_meters


def test_streets_in_the_margin_are_kept_and_those_beyond_are_cut(run_extraction):
    builder = create_street()
    builder.add_way([Point(48.65, 14.3), Point(48.66, 14.3)], STREET_TAGS)
    builder.add_way([Point(48.2, 16.3), Point(48.21, 16.3)], STREET_TAGS)

    osm_extract = run_extraction(builder)

    assert count_objects(osm_extract, osmium.osm.WAY) == 2
    assert count_objects(osm_extract, osmium.osm.NODE) == 4


def test_overlapping_files_form_one_network(run_extraction):
    start, middle, end = GRID_CENTER, get_grid_point(500, 0), get_grid_point(500, 500)
    second = create_street(start, middle)
    second.add_way([middle, end], STREET_TAGS)

    osm_extract = run_extraction(create_street(start, middle), second)

    assert count_objects(osm_extract, osmium.osm.WAY) == 2
    assert measure_drive(osm_extract, start, end) == pytest.approx(1000, rel=0.01)


def test_files_whose_ids_collide_are_rejected(run_extraction):
    distant_street = create_street(get_grid_point(5000, 0), get_grid_point(5100, 0))

    with pytest.raises(OsmError, match=r"map1\.osm: node \d+ has a different position"):
        run_extraction(create_street(), distant_street)


def test_barrier_reaches_the_router(run_extraction):
    builder = OsmBuilder()
    start, bollard, end = GRID_CENTER, get_grid_point(100, 0), get_grid_point(200, 0)
    builder.add_way_node(bollard, {"barrier": "bollard"})
    builder.add_way([start, bollard, end], STREET_TAGS)
    builder.add_way([start, get_grid_point(0, 100), get_grid_point(200, 100), end], STREET_TAGS)
    builder.add_way([get_grid_point(-100, 0), start], STREET_TAGS)
    builder.add_way([end, get_grid_point(300, 0)], STREET_TAGS)

    meters = measure_drive(run_extraction(builder), get_grid_point(-100, 0), get_grid_point(300, 0))

    assert meters == pytest.approx(600, rel=0.01)


def test_street_name_with_separators_is_kept(run_extraction):
    name = 'Xaver-"Süd", Nn1x2y3\t100%=@\nWeg'
    builder = OsmBuilder()
    builder.add_way([GRID_CENTER, get_grid_point(100, 0)], STREET_TAGS | {"name": name})

    ways = osmium.FileProcessor(run_extraction(builder).streets_path, osmium.osm.WAY)

    assert [way.tags["name"] for way in ways] == [name]


def test_turn_restriction_is_kept(run_extraction):
    builder = OsmBuilder()
    via_id = builder.add_way_node(GRID_CENTER, {})
    from_id = builder.add_way([get_grid_point(-100, 0), GRID_CENTER], STREET_TAGS)
    to_id = builder.add_way([GRID_CENTER, get_grid_point(0, 100)], STREET_TAGS)
    members = [("w", from_id, "from"), ("n", via_id, "via"), ("w", to_id, "to")]
    builder.add_relation(members, {"type": "restriction", "restriction": "no_left_turn"})

    assert count_objects(run_extraction(builder), osmium.osm.RELATION) == 1


def test_multipolygon_becomes_a_place_inside_its_outline(run_extraction):
    builder = create_street()
    corners = [get_grid_point(*offset) for offset in [(0, 100), (400, 100), (400, 500), (0, 500)]]
    halves = [builder.add_way(corners[:3], {}), builder.add_way([*corners[2:], corners[0]], {})]
    tags = {"type": "multipolygon", "amenity": "hospital", "name": "Klinikum"}
    builder.add_relation([("w", way_id, "outer") for way_id in halves], tags)

    position = run_extraction(builder).features.filter(name="Klinikum").select("lat", "lon").row()

    assert position == pytest.approx(get_grid_point(200, 300))


def test_new_objects_of_an_editor_are_routable(run_extraction):
    meters = measure_drive(run_extraction(EDITOR_FILE), Point(48.3, 14.29), Point(48.302, 14.29))

    assert meters == pytest.approx(222, abs=2)


def test_way_with_a_missing_node_keeps_its_other_part(run_extraction):
    meters = measure_drive(run_extraction(CLIPPED_FILE), Point(48.3, 14.29), Point(48.301, 14.29))

    assert meters == pytest.approx(111, abs=2)


@pytest.mark.parametrize(
    "content",
    ["", "<html></html>", CLIPPED_FILE[:100], CLIPPED_FILE.replace('lat="48.3"', 'lat="north"')],
)
def test_broken_xml_file_is_named(run_extraction, content):
    with pytest.raises(OsmError, match=r"map1\.osm: not a readable OSM file"):
        run_extraction(create_street(), content)


def test_truncated_pbf_file_is_named(tmp_path):
    path = create_street_grid(radius_meters=1000).write_file(tmp_path / "austria.osm.pbf")
    path.write_bytes(path.read_bytes()[:-50])

    with pytest.raises(OsmError, match=r"austria\.osm\.pbf: not a readable OSM file"):
        extract_osm([path], BOUNDARY, tmp_path)


def test_file_of_another_region_is_named(run_extraction):
    with pytest.raises(OsmError, match=r"map0\.osm: no street lies inside the boundary"):
        run_extraction(create_street(Point(50.77, 6.08), Point(50.78, 6.08)))
