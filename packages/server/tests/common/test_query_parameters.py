"""Query strings as clients write them."""

from datetime import UTC, datetime

import pytest
from rest_framework.request import Request

from pendlo.planner.parameters import RouteParameters


@pytest.fixture
def parse_query(rf):
    def parse_route_query(query):
        request = rf.get(f"/routes?from=48.3,14.28&to=48.31,14.3&{query}")
        return RouteParameters.parse_request(Request(request))

    return parse_route_query


@pytest.mark.parametrize(
    "time",
    [
        "2026-10-13T07:30:00+02:00",
        "2026-10-13T07:30:00%2B02:00",
        "2026-10-13T07:30:00.000+0200",
        "2026-10-13T06:30+01",
        "2026-10-13+06:30:00+01:00",
        "2026-10-13T05:30:00Z",
        "2026-10-13T07:30",
        "2026-10-13+07:30",
    ],
)
def test_time_is_read_in_each_notation(parse_query, time):
    assert parse_query(f"time={time}")["time"] == datetime(2026, 10, 13, 5, 30, tzinfo=UTC)


@pytest.mark.parametrize("query", ["modes=bike,walk", "modes=bike,+walk", "modes=bike&modes=walk"])
def test_list_keeps_every_value(parse_query, query):
    assert parse_query(query)["modes"] == ["bike", "walk"]


def test_empty_list_is_absent(parse_query):
    assert parse_query("modes=")["modes"] == []
