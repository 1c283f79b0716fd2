"""A Daphne process under a memory cap refuses input past each limit, and keeps serving."""

import http.client
import json
from contextlib import closing, suppress

import pytest
from websockets.exceptions import ConnectionClosed, InvalidStatus
from websockets.sync.client import connect

from tests.bad_input.memory_limit import MEBIBYTE, limit_memory, requires_prlimit
from tests.helpers.api import get_error
from tests.stack.clients import build_message, build_ticket
from tests.support.ticket_requests import encode_image

pytestmark = requires_prlimit

HEADROOM_MEBIBYTES = 256


@pytest.fixture(autouse=True)
def cap_server_memory(deployment, driver_api):
    # Loads the region and the search before the cap is measured.
    driver_api.list_transit_legs()
    with limit_memory(deployment.servers[0].process.pid, HEADROOM_MEBIBYTES):
        yield
        assert driver_api.get("/me").status_code == 200


@pytest.fixture
def raw_connection(driver_api):
    connection = http.client.HTTPConnection("127.0.0.1", driver_api.base_url.port, timeout=60)
    with closing(connection):
        connection.putrequest("POST", "/support")
        yield connection


def test_declared_body_past_the_limit_is_refused_before_it_is_sent(raw_connection):
    raw_connection.putheader("Content-Length", 1024 * MEBIBYTE)
    raw_connection.endheaders()

    response = raw_connection.getresponse()

    assert (response.status, json.load(response)["code"]) == (413, "payload_too_large")


def test_chunked_body_is_refused_before_its_end(raw_connection):
    raw_connection.putheader("Transfer-Encoding", "chunked")
    raw_connection.endheaders()
    for _ in range(12):
        raw_connection.send(b"%x\r\n%b\r\n" % (MEBIBYTE, bytes(MEBIBYTE)))

    assert raw_connection.getresponse().status == 413


def test_body_of_a_client_that_ignores_the_refusal_is_not_stored(raw_connection):
    chunk_count = 2 * HEADROOM_MEBIBYTES
    raw_connection.putheader("Content-Length", chunk_count * MEBIBYTE)
    raw_connection.endheaders()
    # The server closes the connection if the upload outlasts its linger time.
    with suppress(ConnectionError):
        for _ in range(chunk_count):
            raw_connection.send(bytes(MEBIBYTE))

    assert raw_connection.getresponse().status == 413


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        (json.dumps({"text": "x" * MEBIBYTE}), (413, "payload_too_large")),
        ("[" * 60_000, (400, "parse_error")),
        ('{"a":' * 2000 + "1" + "}" * 2000, (400, "parse_error")),
        (json.dumps(build_ticket() | {"text": "x" * 2001}), (400, "invalid_input")),
    ],
    ids=["size", "unclosed_nesting", "nesting", "text_length"],
)
def test_json_past_a_limit_is_refused(driver_api, body, expected_error):
    headers = {"Content-Type": "application/json"}

    assert get_error(driver_api.post("/support", content=body, headers=headers)) == expected_error


@pytest.mark.parametrize(
    ("create_content", "expected_error"),
    [
        (lambda: bytes(10 * MEBIBYTE + 1), (413, "payload_too_large")),
        (
            lambda: encode_image(size=(12_000, 12_000), mode="1"),
            (400, "image_dimensions_too_large"),
        ),
    ],
    ids=["file_size", "pixel_count"],
)
def test_screenshot_past_a_limit_is_refused(driver_api, create_content, expected_error):
    response = driver_api.post(
        "/support", data=build_ticket(), files={"screenshot": create_content()}
    )

    assert get_error(response) == expected_error


def test_screenshot_at_the_size_limit_is_accepted(driver_api):
    files = {"screenshot": encode_image().ljust(10 * MEBIBYTE, b"\0")}

    assert driver_api.post("/support", data=build_ticket(), files=files).status_code == 201


@pytest.mark.parametrize(
    ("files", "expected_status"),
    [
        ({"text": (None, "x" * 5 * MEBIBYTE)}, 413),
        ({f"field{index}": (None, "x") for index in range(2000)}, 400),
        ({f"file{index}": b"x" for index in range(200)}, 400),
    ],
    ids=["field_size", "field_count", "file_count"],
)
def test_form_past_a_limit_is_refused(driver_api, files, expected_status):
    assert get_error(driver_api.post("/support", files=files))[0] == expected_status


def test_malformed_form_gets_the_error_shape(driver_api):
    headers = {"Content-Type": "multipart/form-data"}

    response = driver_api.post("/support", content=b"no parts", headers=headers)

    assert get_error(response) == (400, "parse_error")


@pytest.mark.parametrize(
    ("text_length", "expected_code"), [(1001, "invalid_input"), (20_000, "frame_too_large")]
)
def test_long_message_is_refused(driver_api, confirmed_booking, text_length, expected_code):
    with driver_api.open_socket() as driver:
        driver.send_message(confirmed_booking, build_message("x" * text_length))

        assert driver.receive_event("error")["code"] == expected_code


def test_huge_frame_closes_the_socket(driver_api):
    with driver_api.open_socket() as driver, pytest.raises(ConnectionClosed):  # noqa: PT012
        driver.connection.send("x" * 100_000 for _ in range(5000))
        driver.receive_event("error")


def test_socket_on_an_unknown_path_is_refused(driver_api):
    with pytest.raises(InvalidStatus) as refusal:
        connect(f"ws://127.0.0.1:{driver_api.base_url.port}/unknown", proxy=None)

    assert refusal.value.response.status_code == 403
