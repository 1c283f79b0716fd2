"""Street routes and tables on a regular grid."""

import numpy as np
import pytest

from pendlo.routing.geometry import Point, compute_distance, compute_path_length
from pendlo.routing.streets import Profile, StreetRouter, build_street_files, compute_walk_seconds
from tests.helpers.osm_files import OsmBuilder
from tests.helpers.street_grid import GRID_CENTER, get_grid_point

WELS = Point(48.1575, 14.0289)
NEAR_WELS = Point(48.16, 14.03)


def test_walking_speed_is_4_8_kilometers_per_hour():
    assert compute_walk_seconds(4800.0) == 3600
    assert compute_walk_seconds(np.array([80.0, 400.0])).tolist() == [60, 300]


def test_walk_follows_the_streets(street_router):
    walk = street_router.find_walk(GRID_CENTER, get_grid_point(500, 500))

    assert walk.distance_meters == pytest.approx(1000, rel=0.01)
    assert walk.duration_seconds == pytest.approx(750, rel=0.01)
    assert not walk.is_estimated


@pytest.mark.parametrize("profile", Profile)
def test_route_includes_the_way_to_the_street(street_router, profile):
    start, end = get_grid_point(125, 40), get_grid_point(1125, 60)

    route = street_router.find_route(profile, start, end)

    assert (tuple(route.path[0]), tuple(route.path[-1])) == (start, end)
    assert route.distance_meters == pytest.approx(1100, rel=0.01)
    assert compute_path_length(route.path) == pytest.approx(1100, rel=0.01)


def test_way_to_the_car_takes_walking_time(street_router):
    end = get_grid_point(1125, 0)

    from_street = street_router.find_route(Profile.CAR, get_grid_point(125, 0), end)
    from_house = street_router.find_route(Profile.CAR, get_grid_point(125, 80), end)

    assert from_house.duration_seconds - from_street.duration_seconds == pytest.approx(60, abs=1)


@pytest.mark.parametrize("profile", Profile)
def test_no_route_outside_the_street_data(street_router, profile):
    assert street_router.find_route(profile, WELS, GRID_CENTER) is None


def test_walk_outside_the_street_data_is_estimated(street_router):
    walk = street_router.find_walk(WELS, NEAR_WELS)

    assert walk.is_estimated
    assert walk.distance_meters == pytest.approx(compute_distance(WELS, NEAR_WELS) * 1.3)


@pytest.mark.parametrize("meters", [0, 15])
def test_very_short_trip_is_a_short_walk(street_router, meters):
    walk = street_router.find_walk(get_grid_point(125, 118), get_grid_point(125, 118 + meters))

    assert walk.distance_meters <= 20
    assert not walk.is_estimated


def test_walk_inside_a_block_skips_the_longer_way_to_the_street(street_router):
    walk = street_router.find_walk(get_grid_point(125, 100), get_grid_point(125, 150))

    assert walk.distance_meters == pytest.approx(65, abs=1)


@pytest.mark.parametrize("origin", [get_grid_point(30, 70), get_grid_point(8300, 0), WELS])
def test_measured_walks_equal_single_walks(street_router, origin):
    offsets = np.random.default_rng(1).uniform(-0.01, 0.01, (40, 2))
    targets = np.vstack([origin + offsets, origin])

    meters = street_router.measure_walks(origin, targets)

    expected = [street_router.find_walk(origin, Point(*row)).distance_meters for row in targets]
    assert meters == pytest.approx(expected, rel=0.01)


@pytest.fixture(scope="module")
def tree_router(tmp_path_factory):
    """One main street with dead ends. On a grid, OSRM may choose among paths of equal weight."""
    builder, offsets = OsmBuilder(), range(-1500, 1501, 250)
    tags = {"highway": "residential"}
    builder.add_way([get_grid_point(east, 0) for east in offsets], tags)
    for east in offsets:
        builder.add_way([get_grid_point(east, north) for north in offsets], tags)
    directory = tmp_path_factory.mktemp("tree")
    build_street_files(builder.write_file(directory / "tree.osm.pbf"), directory / "streets")
    return StreetRouter(directory / "streets")


@pytest.mark.parametrize("profile", Profile)
@pytest.mark.parametrize(("source_count", "target_count"), [(2, 30), (30, 1), (4, 5)])
def test_measured_durations_equal_single_routes(tree_router, profile, source_count, target_count):
    offsets = np.random.default_rng(1).uniform(-1500, 1500, (source_count + target_count, 2))
    points = [get_grid_point(*offset) for offset in offsets]
    sources, targets = points[:source_count], points[source_count:]

    seconds = tree_router.measure_durations(profile, sources, targets)

    expected = [
        [tree_router.find_route(profile, source, target).duration_seconds for target in targets]
        for source in sources
    ]
    assert seconds == pytest.approx(np.array(expected), abs=2)


def test_duration_is_infinite_only_for_the_point_outside_the_street_data(street_router):
    targets = [WELS, get_grid_point(500, 0)]

    seconds = street_router.measure_durations(Profile.CAR, [GRID_CENTER], targets)

    assert np.isinf(seconds).tolist() == [[True, False]]


def test_tables_accept_no_targets(street_router):
    assert street_router.measure_walks(GRID_CENTER, []).shape == (0,)
    assert street_router.measure_durations(Profile.CAR, [GRID_CENTER], []).shape == (1, 0)


def test_point_snaps_to_the_nearest_street(street_router):
    snapped = street_router.snap_to_street(Profile.CAR, get_grid_point(125, 40))

    assert compute_distance(snapped, get_grid_point(125, 0)) < 1
