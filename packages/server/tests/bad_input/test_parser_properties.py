"""Properties of the EFA and boundary parsers over whole documents."""

import json
from contextlib import suppress
from datetime import timedelta
from xml.etree import ElementTree

import pytest
import shapely
from hypothesis import given, settings
from hypothesis import strategies as st

from pendlo.realtime.efa.parser import parse_board
from pendlo.realtime.errors import FeedError
from pendlo.region.boundary import WORLD, read_boundary
from pendlo.region.errors import RegionImportError
from tests.realtime.messages import build_efa_response, build_efa_row, build_info_list, parse_time

NOW = parse_time("07:55")


@settings(max_examples=200)
@given(st.lists(st.tuples(st.integers(0, 1440), st.none() | st.integers(-360, 360)), max_size=5))
def test_efa_rows_are_read_as_written(offsets_and_delays):
    departures = [(NOW + timedelta(minutes=offset), delay) for offset, delay in offsets_and_delays]
    rows = [build_efa_row(time.isoformat(), delay) for time, delay in departures]

    board = parse_board(build_efa_response(*rows, now="07:55"), NOW.timestamp())

    assert [(row.scheduled, row.delay_seconds) for row in board.rows] == [
        (time.timestamp(), delay and 60 * delay) for time, delay in departures
    ]


@settings(max_examples=200)
@given(st.data())
def test_efa_response_with_moved_elements_is_a_feed_error_or_keeps_its_time(data):
    row = build_efa_row("08:00", 3, info_lists=build_info_list("Detour", "<p>Text</p>"))
    root = ElementTree.fromstring(build_efa_response(row, now="07:55"))
    for _ in range(data.draw(st.integers(1, 3))):
        edges = [(parent, child) for parent in root.iter() for child in parent]
        if edges:
            parent, child = data.draw(st.sampled_from(edges))
            parent.remove(child)
            if data.draw(st.booleans()):
                data.draw(st.sampled_from(list(root.iter()))).append(child)

    with suppress(FeedError):
        board = parse_board(ElementTree.tostring(root), NOW.timestamp())
        assert {row.scheduled for row in board.rows} <= {parse_time("08:00").timestamp()}


positions = st.lists(st.integers(-3, 3) | st.floats(allow_nan=False), max_size=4)
rings = st.lists(st.lists(st.integers(0, 4), min_size=2, max_size=2) | positions, max_size=6).map(
    lambda ring: ring + ring[:1]
)
geometries = st.fixed_dictionaries(
    {
        "type": st.sampled_from(["Polygon", "MultiPolygon", "LineString", "Feature"]),
        "coordinates": st.lists(rings | st.lists(rings, max_size=2), max_size=2),
    }
)


@pytest.fixture(scope="module")
def boundary_path(tmp_path_factory):
    return tmp_path_factory.mktemp("boundary") / "area.geojson"


@settings(max_examples=200)
@given(geometry=geometries)
def test_any_geometry_is_a_valid_area_or_a_message(boundary_path, geometry):
    boundary_path.write_text(json.dumps(geometry))

    with suppress(RegionImportError):
        boundary = read_boundary(boundary_path)
        assert shapely.is_valid(boundary)
        assert boundary.area > 0
        assert WORLD.covers(boundary)
