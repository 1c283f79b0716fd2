"""The contents, filter and order of the result list."""

import polyline
import pytest

from tests.helpers.street_grid import get_grid_point
from tests.planner.routes.client import ALL_MODES, get_modes, get_trip_ids, get_vehicle_modes
from tests.region.builders import DEFAULT_STOP_POINTS, TRAM_ROUTE_TYPE, FeedBuilder


@pytest.fixture
def network(activate_region):
    feed = FeedBuilder().add_route("1", route_type=TRAM_ROUTE_TYPE, route_color="D5007F")
    feed.add_trip("A 08:00, B 08:10, C 08:20, E 08:45", "direct", trip_headsign="Auwiesen")
    feed.add_trip("A 08:00, C 08:02", "first", line="2")
    activate_region(feed.add_trip("C 08:04, E 08:06", "second", line="3"))


@pytest.mark.usefixtures("network")
class TestSort:
    def test_duration_is_the_default(self, planner):
        assert planner.list_trip_ids("A", "E") == [["first", "second"], ["direct"]]

    def test_transfers_lists_the_direct_route_first(self, planner):
        assert planner.list_trip_ids("A", "E", sort="transfers") == [
            ["direct"],
            ["first", "second"],
        ]

    def test_sustainability_orders_by_co2(self, planner):
        routes = planner.list_routes("A", "E", modes=ALL_MODES, sort="sustainability")

        assert [get_modes(route)[0] for route in routes] == ["bike", "transit", "transit", "car"]


@pytest.mark.usefixtures("network")
class TestModes:
    def test_only_selected_modes_are_listed(self, planner):
        routes = planner.list_routes("A", "E", modes="bike,car")

        assert sorted(get_modes(route) for route in routes) == [["bike"], ["car"]]

    def test_missing_modes_mean_the_users_defaults(self, planner):
        planner.user.default_modes = ["car"]
        planner.user.save()

        routes = planner.list_routes("A", "E", modes=None)

        assert [get_vehicle_modes(route) for route in routes] == [["car"]]

    def test_best_durations_cover_unselected_modes(self, planner):
        assert planner.get_plan("A", "E", modes="bike")["bestDurations"]["transit"] == 6

    @pytest.mark.parametrize("mode", ["walk", "bike", "car"])
    def test_unselected_street_mode_has_the_duration_of_its_route(self, planner, mode):
        [route] = planner.list_routes("A", "E", modes=mode)

        best_durations = planner.get_plan("A", "E", modes="transit")["bestDurations"]
        assert best_durations[mode] == route["durationMin"]


@pytest.mark.usefixtures("network")
class TestTransitLeg:
    @pytest.fixture
    def route(self, planner):
        return planner.list_routes("A", "E", sort="transfers")[0]

    def test_names_its_line_and_direction(self, route):
        [leg] = route["legs"]

        assert (leg["lineName"], leg["fromName"], leg["toName"]) == ("1", "A", "E")
        assert (
            leg["transit"].items()
            >= {
                "headsign": "Auwiesen",
                "vehicleKind": "tram",
                "color": "#D5007F",
                "operatorName": "City Transit",
            }.items()
        )

    def test_lists_its_intermediate_stops(self, route):
        assert route["legs"][0]["transit"]["intermediateStops"] == [
            {"name": "B", "time": "2026-10-13T08:10:00+02:00"},
            {"name": "C", "time": "2026-10-13T08:20:00+02:00"},
        ]

    def test_has_no_delay_without_live_data(self, route):
        assert route["legs"][0]["delaySec"] is None

    def test_emits_sixty_grams_per_kilometre(self, route):
        assert route["co2Grams"] == 8 * 60


@pytest.mark.usefixtures("network")
def test_route_keeps_its_id_in_a_search_at_another_time(planner):
    early, late = (planner.list_routes("A", "E", time=time) for time in ("07:30", "07:59"))

    assert {route["id"]: get_trip_ids(route) for route in early} == {
        route["id"]: get_trip_ids(route) for route in late
    }


def test_transit_polyline_follows_the_shape(planner, activate_region):
    shape = [DEFAULT_STOP_POINTS["A"], get_grid_point(-6000, 1000), DEFAULT_STOP_POINTS["B"]]
    activate_region(FeedBuilder().add_shape("s", shape).add_trip("A 08:00, B 08:10", shape_id="s"))

    [route] = planner.list_routes("A", "B")

    assert polyline.decode(route["legs"][0]["polyline"]) == [
        pytest.approx(point, abs=2e-5) for point in shape
    ]
