"""Two Daphne processes share the work, and one of them is killed."""

import uuid
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest

from tests.faults.mailbox import wait_for_empty_outbox
from tests.stack.clients import build_message


def test_booking_killed_before_its_commit_is_stored_and_mailed_once(
    deployment, driver_api, passenger_api
):
    path = f"/offers/{driver_api.create_offer()['id']}/bookings"
    body = {"requestId": str(uuid.uuid4())}
    with (
        ThreadPoolExecutor() as executor,
        deployment.postgres.block_writes("mail_outgoingemail") as wait_for_writer,
    ):
        interrupted = executor.submit(passenger_api.post, path, json=body)
        wait_for_writer()
        deployment.servers[1].kill()
    with pytest.raises(httpx.TransportError):
        interrupted.result()
    assert driver_api.get_json(path) == []

    deployment.create_client(0, passenger_api.token).post_json(path, body)
    wait_for_empty_outbox(deployment)

    driver_address = driver_api.get_json("/me")["email"]
    assert len(driver_api.get_json(path)) == 1
    assert [message["To"] for message in deployment.smtp.messages].count(driver_address) == 1


def test_message_whose_acknowledgement_was_lost_is_stored_once(
    deployment, driver_api, passenger_api, confirmed_booking
):
    message = build_message("At the gate")
    with driver_api.open_socket() as driver, passenger_api.open_socket() as passenger:
        passenger.send_message(confirmed_booking, message)
        relayed = driver.receive_event("chat.message")
        deployment.servers[1].kill()

    with deployment.create_client(0, passenger_api.token).open_socket() as passenger:
        passenger.send_message(confirmed_booking, message)
        acknowledgement = passenger.receive_event("chat.message")

    assert acknowledgement["id"] == relayed["id"]
    assert driver_api.list_message_texts(confirmed_booking) == ["At the gate"]


def test_two_processes_request_a_station_once(deployment, driver_api, passenger_api):
    feed_server = deployment.feed_server
    # A restart of Redis forgets the requests of earlier tests.
    deployment.redis.kill()
    deployment.redis.start()
    feed_server.efa_queries.clear()

    with ThreadPoolExecutor(8) as executor:
        clients = [driver_api, passenger_api] * 4
        boards = list(executor.map(lambda c: c.get_json("/departures?stopId=A"), clients))

    assert [board["stop"]["id"] for board in boards] == ["A"] * 8
    assert feed_server.requested_stations == ["A"]
