"""Each search and map list takes at most one query besides authentication."""

import pytest

from pendlo.region import active
from tests.helpers.api import format_point
from tests.helpers.street_grid import GRID_CENTER

BOUNDING_BOX = "48,14,49,15"


@pytest.mark.parametrize(
    ("path", "query", "list_name", "expected_count"),
    [
        ("/geocode", {"query": "linz"}, "results", 2),
        ("/stops", {"query": "linz"}, "stops", 2),
        ("/stops/visible", {"bbox": BOUNDING_BOX}, "stops", 1),
        ("/stops/nearby", {"point": format_point(GRID_CENTER)}, "stops", 1),
        ("/pois", {"bbox": BOUNDING_BOX}, "pois", 2),
    ],
)
def test_list_takes_a_fixed_number_of_queries(
    monkeypatch, client, django_assert_num_queries, path, query, list_name, expected_count
):
    monkeypatch.setattr(active, "VERSION_CHECK_INTERVAL_SECONDS", 3600)
    active.clear_region_cache()
    # Fills the caches of this process.
    client.get(path, query)

    with django_assert_num_queries(expected_count):
        rows = client.get(path, query).json()[list_name]

    assert len(rows) > 1
