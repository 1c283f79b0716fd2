"""Imports that run, or are killed, while both server processes answer searches."""

import threading
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.helpers.local_servers import wait_until


def start_import(deployment, line):
    arguments = deployment.build_import_arguments(line)
    process = deployment.create_process("import", ["manage.py", *arguments])
    process.start()
    return process


def run_import(deployment, line="1"):
    process = start_import(deployment, line)
    assert process.process.wait(timeout=300) == 0, process.read_log()


def get_route_lines(client):
    return frozenset(leg["lineName"] for leg in client.list_transit_legs())


@pytest.fixture
def restore_dataset(deployment, driver_api, passenger_api):
    """Also shows that the next import succeeds, whatever the test did."""
    yield
    run_import(deployment)
    wait_until(lambda: get_route_lines(driver_api) == get_route_lines(passenger_api) == {"1"})


def test_import_killed_inside_the_switch_changes_nothing(deployment, driver_api, restore_dataset):
    version = driver_api.get_json("/region")["version"]

    with deployment.postgres.block_writes("region_feed") as wait_for_writer:
        process = start_import(deployment, line="2")
        wait_for_writer()
        process.kill()

    active_query = "SELECT version FROM region_dataset WHERE is_active"
    assert deployment.postgres.run_query(active_query) == [version]
    assert get_route_lines(driver_api) == {"1"}
    assert driver_api.get_check("timetable")["status"] == "ok"


def test_new_dataset_goes_live_under_load(deployment, driver_api, passenger_api, restore_dataset):
    is_finished = threading.Event()

    def search_until_finished(client):
        results = [get_route_lines(client)]
        while not is_finished.wait(0.2):
            assert client.get_json("/departures", {"stopId": "A"})["departures"]
            assert client.get_json("/stops/A")["name"] == "A"
            results.append(get_route_lines(client))
        return {*results, get_route_lines(client)}

    with ThreadPoolExecutor(4) as executor:
        searches = executor.map(search_until_finished, [driver_api, passenger_api] * 2)
        try:
            run_import(deployment, line="2")
            wait_until(
                lambda: get_route_lines(driver_api) == get_route_lines(passenger_api) == {"2"}
            )
        finally:
            is_finished.set()

    assert set().union(*searches) == {frozenset("1"), frozenset("2")}
