"""The logs of Daphne and Celery hold no token, coordinate or message text."""

from contextlib import contextmanager

import httpx
import pytest

from tests.faults.mailbox import wait_for_empty_outbox
from tests.helpers.local_servers import wait_until
from tests.stack.clients import ROUTE_QUERY, build_message, build_ticket

PRIVATE_TEXT = "Meet me behind the bakery"
PRIVATE_POINT = {"lat": 48.301234, "lon": 14.287654}


@pytest.fixture
def read_logs(deployment):
    """Returns what the processes have logged since the test began."""
    processes = [*deployment.servers, deployment.worker]
    offsets = [len(process.read_log()) for process in processes]
    return lambda: "".join(
        process.read_log()[offset:] for process, offset in zip(processes, offsets, strict=True)
    )


def assert_no_private_value(logs, client):
    signature = client.token.rpartition(".")[2]
    start_lon = ROUTE_QUERY["from"].partition(",")[2]
    for value in (signature, "bakery", *map(str, PRIVATE_POINT.values()), start_lon):
        assert value not in logs


@contextmanager
def fail_with_row_values(deployment, table_name, operation="INSERT"):
    """Simulates a defect: like a violated constraint, the database error quotes the row."""
    deployment.postgres.run_query(f"""
        CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql
            AS 'BEGIN RAISE EXCEPTION ''Failing row % %'', OLD, NEW; END';
        CREATE TRIGGER fail BEFORE {operation} ON {table_name} FOR EACH ROW EXECUTE FUNCTION fail()
    """)
    try:
        yield
    finally:
        deployment.postgres.run_query("DROP FUNCTION fail CASCADE")


def test_requests_log_no_private_value(driver_api, confirmed_booking, read_logs):
    driver_api.list_transit_legs()
    driver_api.get("/routes", params=ROUTE_QUERY | {"time": PRIVATE_TEXT})
    driver_api.get("/geocode", params={"query": PRIVATE_TEXT})
    driver_api.get("/ws", params={"token": driver_api.token})
    with driver_api.open_socket() as driver:
        driver.send_message(confirmed_booking, build_message(PRIVATE_TEXT))
        driver.receive_event("chat.message")
        driver.send_event(f"offer:{confirmed_booking['offer']['id']}", "loc.update", PRIVATE_POINT)
        driver.receive_event("error")

    assert "Bad Request: /routes" in read_logs()
    assert_no_private_value(read_logs(), driver_api)


def test_view_exception_logs_no_private_value(deployment, driver_api, read_logs):
    with fail_with_row_values(deployment, "accounts_place"):
        place = {"label": "Home", "address": PRIVATE_TEXT, **PRIVATE_POINT}
        assert driver_api.post("/places", json=place).status_code == 500

    assert "ProgrammingError" in read_logs()
    assert_no_private_value(read_logs(), driver_api)


def test_socket_exception_logs_no_private_value(
    deployment, driver_api, confirmed_booking, read_logs
):
    with fail_with_row_values(deployment, "rides_chatmessage"), driver_api.open_socket() as driver:
        driver.send_message(confirmed_booking, build_message(PRIVATE_TEXT))
        wait_until(lambda: "in send_message" in read_logs())

    assert_no_private_value(read_logs(), driver_api)


def test_task_exception_logs_no_private_value(deployment, driver_api, read_logs):
    with fail_with_row_values(deployment, "mail_outgoingemail", "DELETE"):
        driver_api.post_json("/support", build_ticket() | {"text": PRIVATE_TEXT})
        wait_until(lambda: "in _send_next_email" in read_logs())
    wait_for_empty_outbox(deployment)

    assert_no_private_value(read_logs(), driver_api)


def test_abandoned_request_logs_no_private_value(deployment, driver_api, read_logs):
    """Daphne names such a request by its whole URI."""
    place = {"label": "Home", "address": "Main Street", **PRIVATE_POINT}
    with deployment.postgres.block_writes("accounts_place"):
        with pytest.raises(httpx.TimeoutException):
            driver_api.post("/places", params=ROUTE_QUERY, json=place, timeout=1)
        wait_until(lambda: "took too long to shut down" in read_logs())

    assert_no_private_value(read_logs(), driver_api)
