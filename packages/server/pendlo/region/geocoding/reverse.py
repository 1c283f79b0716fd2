"""Names the location of a point."""

from django.db.models import QuerySet

from pendlo.region.choices import SearchResultKind
from pendlo.region.geocoding.results import SearchResult, build_address_result, build_entry_result
from pendlo.region.models import Address, SearchEntry
from pendlo.region.models.search import DatasetRow
from pendlo.region.region import Region
from pendlo.region.spatial import BoundingBox, build_distance_expression
from pendlo.routing.geometry import Point, compute_distance

ADDRESS_RADIUS_METERS = 60
STREET_RADIUS_METERS = 100
LANDMARK_RADIUS_METERS = 300
TOWN_RADIUS_METERS = 5000


def describe_point(region: Region, point: Point) -> SearchResult | None:
    """Returns the nearest address, or else the street, a landmark or the town at `point`."""
    entries = SearchEntry.objects.filter(dataset_id=region.version)
    addresses = Address.objects.filter(dataset_id=region.version)
    if address := _find_nearest(addresses, point, ADDRESS_RADIUS_METERS):
        return build_address_result(entries.get(index=address.street_index), address)

    if street_name := region.streets.find_street_name(point, STREET_RADIUS_METERS):
        streets = entries.filter(kind=SearchResultKind.STREET, name=street_name)
        street = _find_nearest(streets, point, TOWN_RADIUS_METERS)
        address_line = street.address if street else ""
        return SearchResult(street_name, address_line, SearchResultKind.STREET, *point)

    landmarks = entries.filter(kind__in=[SearchResultKind.PLACE, SearchResultKind.STATION])
    towns = entries.filter(kind=SearchResultKind.TOWN)
    entry = _find_nearest(landmarks, point, LANDMARK_RADIUS_METERS)
    entry = entry or _find_nearest(towns, point, TOWN_RADIUS_METERS)
    return build_entry_result(entry) if entry else None


def _find_nearest[Row: DatasetRow](
    rows: QuerySet[Row], point: Point, radius_meters: float
) -> Row | None:
    candidates = rows.filter(BoundingBox.from_center(point, radius_meters).to_condition())
    row = candidates.order_by(build_distance_expression(point)).first()
    return (
        row if row and compute_distance(point, Point(row.lat, row.lon)) <= radius_meters else None
    )
