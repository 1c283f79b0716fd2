"""What a search returns."""

from typing import NamedTuple

from pendlo.region.choices import SearchResultKind
from pendlo.region.models import Address, SearchEntry


class SearchResult(NamedTuple):
    name: str
    address: str
    kind: str
    lat: float
    lon: float
    stop_id: str | None = None


def build_entry_result(entry: SearchEntry) -> SearchResult:
    stop_id = entry.stop_id or None
    return SearchResult(entry.name, entry.address, entry.kind, entry.lat, entry.lon, stop_id)


def build_address_result(street: SearchEntry, address: Address) -> SearchResult:
    return SearchResult(
        name=f"{street.name} {address.house_number}",
        address=f"{address.postcode} {street.town}".strip(),
        kind=SearchResultKind.ADDRESS,
        lat=address.lat,
        lon=address.lon,
    )
