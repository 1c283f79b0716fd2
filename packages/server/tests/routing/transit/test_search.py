"""Compares range RAPTOR with the reference search on seeded random timetables."""

import random

import pytest

from pendlo.routing.predictions import NO_PREDICTIONS
from pendlo.routing.transit.index import build_transit_index
from pendlo.routing.transit.search import find_journeys
from tests.routing.transit.random_timetables import (
    create_predictions,
    create_query,
    create_timetable,
)
from tests.routing.transit.reference_search import ReferenceSearch

QUERY_COUNT = 12


@pytest.fixture(params=range(20), ids="seed{}".format)
def generator(request):
    return random.Random(request.param)


@pytest.fixture(params=["scheduled", "live"])
def has_live_data(request):
    return request.param == "live"


@pytest.fixture(params=["depart", "arrive"])
def searches(request, generator, has_live_data):
    """Returns the reference search, and each random query with the journeys that RAPTOR finds."""
    timetable = create_timetable(generator)
    index = build_transit_index(timetable)
    predictions = create_predictions(generator, timetable) if has_live_data else NO_PREDICTIONS
    queries = [create_query(generator, request.param == "arrive") for _ in range(QUERY_COUNT)]
    results = [(query, find_journeys(timetable, index, predictions, query)) for query in queries]
    assert any(journeys for _, journeys in results)
    return ReferenceSearch(timetable, predictions), results


def test_journeys_equal_the_reference_pareto_set(searches):
    reference, results = searches
    for query, journeys in results:
        actual = [(item.departure, item.arrival, item.vehicle_count) for item in journeys]
        assert sorted(actual) == sorted(reference.find_pareto_set(query))


def test_each_segment_is_reachable_from_the_previous_one(searches):
    reference, results = searches
    for journey in (journey for _, journeys in results for journey in journeys):
        for previous, segment in zip(journey.segments, journey.segments[1:], strict=False):
            if segment.stays_on_board:
                assert reference.next_runs[previous.trip_run] == segment.trip_run
            else:
                alighting = reference.calls_by_run[previous.trip_run][previous.to_position]
                boarding = reference.calls_by_run[segment.trip_run][segment.from_position]
                assert alighting.can_alight
                assert boarding in reference.list_connections(alighting)
