"""Street files built from small and irregular maps."""

import numpy as np
import pytest

from pendlo.routing.streets import Profile, StreetBuildError, StreetRouter, build_street_files
from tests.helpers.osm_files import OsmBuilder
from tests.helpers.street_grid import GRID_CENTER, create_street_grid, get_grid_point

STREET_TAGS = {"highway": "residential"}
SECOND_TOWN = get_grid_point(5000, 0)


@pytest.fixture(scope="module")
def router(tmp_path_factory):
    """A small grid, an isolated street inside one block and a second, unconnected grid."""
    directory = tmp_path_factory.mktemp("small_map")
    builder = create_street_grid(radius_meters=500)
    builder.add_way([get_grid_point(100, 35), get_grid_point(150, 35)], STREET_TAGS)
    offsets = range(0, 500, 100)
    for offset in offsets:
        builder.add_way([get_grid_point(5000 + east, offset) for east in offsets], STREET_TAGS)
        builder.add_way([get_grid_point(5000 + offset, north) for north in offsets], STREET_TAGS)
    build_street_files(builder.write_file(directory / "map.osm"), directory / "streets")
    return StreetRouter(directory / "streets")


@pytest.mark.parametrize("profile", Profile)
def test_route_starts_at_the_connected_street_next_to_an_island(router, profile):
    route = router.find_route(profile, get_grid_point(125, 30), get_grid_point(375, 0))

    assert route.distance_meters == pytest.approx(30 + 250, rel=0.01)


def test_measured_walk_starts_at_the_connected_street_next_to_an_island(router):
    meters = router.measure_walks(get_grid_point(125, 30), [get_grid_point(375, 0)])

    assert meters == pytest.approx([30 + 250], rel=0.01)


def test_no_drive_between_unconnected_networks(router):
    assert router.find_route(Profile.CAR, GRID_CENTER, SECOND_TOWN) is None
    assert np.isinf(router.measure_durations(Profile.CAR, [GRID_CENTER], [SECOND_TOWN])).all()


def test_walk_between_unconnected_networks_is_estimated(router):
    assert router.find_walk(GRID_CENTER, SECOND_TOWN).is_estimated
    assert router.measure_walks(GRID_CENTER, [SECOND_TOWN]) == pytest.approx([6500], rel=0.01)


def test_route_is_the_same_after_the_same_streets_are_imported_again(street_grid_path, tmp_path):
    """Each build numbers the same graph differently, so no cached section may carry over."""
    start, end = get_grid_point(-7000, -6900), get_grid_point(7000, 6900)
    distances = []

    for index in range(4):
        build_street_files(street_grid_path, tmp_path / str(index), [Profile.FOOT])
        router = StreetRouter(tmp_path / str(index), [Profile.FOOT])
        distances.append(router.find_route(Profile.FOOT, start, end).distance_meters)

    assert distances == pytest.approx([27_800] * 4, rel=0.01)


def test_map_without_roads_fails_with_the_profile_name(tmp_path):
    builder = OsmBuilder()
    builder.add_way([GRID_CENTER, get_grid_point(100, 0)], {"highway": "footway"})

    with pytest.raises(StreetBuildError, match="profile car"):
        build_street_files(builder.write_file(tmp_path / "map.osm"), tmp_path / "streets")


def test_files_are_readable_by_other_users(street_directory):
    assert {path.stat().st_mode & 0o777 for path in street_directory.iterdir()} == {0o644}
