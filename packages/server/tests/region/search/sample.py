"""The map and the feed of the search tests."""

from pendlo.routing.geometry import Point
from tests.helpers.osm_files import OsmBuilder
from tests.helpers.street_grid import GRID_CENTER, get_grid_point
from tests.region.builders import RAIL_ROUTE_TYPE, TRAM_ROUTE_TYPE, FeedBuilder

WELS = Point(48.1575, 14.0289)
VIENNA = Point(48.185, 16.376)
MAIN_STATION = get_grid_point(0, -1000)
NORTH_STATION = get_grid_point(-1000, 2000)
CAR_PARK = get_grid_point(3000, 20)
PARK_AND_RIDE = get_grid_point(5000, 5000)
PARK_AND_RIDE_ENTRANCES = [
    ("Wels Hbf", Point(48.166, 14.027)),
    ("Wels Hbf", Point(48.1662, 14.0272)),
    ("Nord", get_grid_point(5000, 5100)),
]


def get_house_point(number):
    """Returns the position of a house on Landstraße in Linz."""
    return get_grid_point(-20 if number % 2 else 20, -10 * number)


def create_feed():
    feed = FeedBuilder().add_route("1", route_type=TRAM_ROUTE_TYPE)
    feed.add_route("S1", route_type=RAIL_ROUTE_TYPE)
    feed.add_stop("at:44:1:0:1", MAIN_STATION, "Linz/Donau Hauptbahnhof")
    feed.add_stop("at:44:1:0:2", get_grid_point(0, -1100), "Linz/Donau Hauptbahnhof")
    feed.add_stop("at:44:2:0:1", get_grid_point(250, 250), "Linz/Donau Hauptplatz")
    feed.add_stop("at:44:3:0:1", NORTH_STATION, "Linz/Donau Mühlkreisbahnhof")
    feed.add_stop("at:44:4:0:1", Point(48.1657, 14.0265), "Wels Hbf")
    feed.add_stop("at:44:5:0:1", get_grid_point(-250, 0), "Linz/Donau St. Josef")
    feed.add_trip("at:44:1:0:1 08:00, at:44:2:0:1 08:05", line="1")
    feed.add_trip("at:44:1:0:2 08:00, at:44:4:0:1 08:15", line="S1")
    return feed.add_trip("at:44:2:0:1 08:00, at:44:5:0:1 08:02, at:44:3:0:1 08:09", line="33")


def create_map():
    builder = OsmBuilder()
    builder.add_node(GRID_CENTER, {"place": "city", "name": "Linz"})
    builder.add_node(WELS, {"place": "city", "name": "Wels"})
    builder.add_node(get_grid_point(-500, 3000), {"place": "suburb", "name": "Urfahr"})
    builder.add_node(VIENNA, {"place": "city", "name": "Wien"})

    for south in (0, -500, -1000):
        _add_street(builder, "Landstraße", get_grid_point(0, south), get_grid_point(0, south - 500))
    _add_street(builder, "Wiener Straße", get_grid_point(2000, 0), get_grid_point(4000, 0))
    _add_street(builder, "Welser Straße", get_grid_point(-3000, 0), get_grid_point(-2000, 0))
    for house_number, number in [("11", 11), ("12", 12), ("12a", 14), ("47", 47), ("50", 50)]:
        _add_address(builder, get_house_point(number), "Landstraße", house_number, "4020", "Linz")
    _add_address(builder, WELS, "Landstraße", "12", "4600", "Wels")
    _add_address(builder, get_grid_point(2800, 20), "Wiener Straße", "5", "4020", "Linz")

    university = {"amenity": "university", "name": "Johannes Kepler Universität"}
    builder.add_node(get_grid_point(2000, 4000), university)
    corners = [(2000, -3000), (3000, -3000), (3000, -2000), (2000, -2000), (2000, -3000)]
    works = {"landuse": "industrial", "name": "voestalpine"}
    builder.add_way([get_grid_point(*corner) for corner in corners], works)

    builder.add_node(CAR_PARK, {"amenity": "parking"})
    builder.add_node(PARK_AND_RIDE, {"amenity": "parking", "park_ride": "yes", "name": "P+R Nord"})
    builder.add_node(get_grid_point(50, -950), {"amenity": "taxi", "name": "Taxi Bahnhof"})
    return builder


def _add_street(builder, name, *points):
    builder.add_way(points, {"highway": "residential", "name": name})


def _add_address(builder, point, street, house_number, postcode, town):
    values = {"street": street, "housenumber": house_number, "postcode": postcode, "city": town}
    builder.add_node(point, {f"addr:{key}": value for key, value in values.items()})
