"""The warm-up compiles what real searches call."""

import random

from pendlo.routing.predictions import NO_PREDICTIONS
from pendlo.routing.transit.index import build_transit_index
from pendlo.routing.transit.raptor import search_range
from pendlo.routing.transit.search import find_journeys
from pendlo.routing.transit.warm_up import compile_search
from tests.routing.transit.random_timetables import create_query, create_timetable


def test_searches_in_both_directions_use_the_warm_ups_signature():
    generator = random.Random(0)
    timetable = create_timetable(generator)
    index = build_transit_index(timetable)

    compile_search()
    for is_arrive_by in (False, True):
        find_journeys(timetable, index, NO_PREDICTIONS, create_query(generator, is_arrive_by))

    assert len(search_range.signatures) == 1
