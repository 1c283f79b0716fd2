"""A server process receives SIGTERM."""

from concurrent.futures import ThreadPoolExecutor

from tests.stack.clients import build_message


def test_frame_in_progress_is_delivered_before_the_exit(
    deployment, driver_api, passenger_api, confirmed_booking
):
    server = deployment.servers[1]
    with driver_api.open_socket() as driver, passenger_api.open_socket() as passenger:
        with deployment.postgres.block_writes("rides_chatmessage") as wait_for_writer:
            passenger.send_message(confirmed_booking, build_message("At the gate"))
            wait_for_writer()
            server.request_shutdown()

        assert server.wait_for_exit() == 0
        assert driver.receive_event("chat.message")["text"] == "At the gate"


def test_request_in_progress_is_published_before_the_exit(
    deployment, driver_api, passenger_api, confirmed_booking
):
    server, path = deployment.servers[1], f"/bookings/{confirmed_booking['id']}/messages"
    with ThreadPoolExecutor() as executor, driver_api.open_socket() as driver:
        with deployment.postgres.block_writes("rides_chatmessage") as wait_for_writer:
            executor.submit(passenger_api.post, path, json=build_message("At the gate"))
            wait_for_writer()
            server.request_shutdown()

        assert server.wait_for_exit() == 0
        assert driver.receive_event("chat.message")["text"] == "At the gate"


def test_frame_that_stays_blocked_does_not_prevent_the_exit(
    deployment, driver_api, passenger_api, confirmed_booking
):
    server = deployment.servers[1]
    with (
        passenger_api.open_socket() as passenger,
        deployment.postgres.block_writes("rides_chatmessage") as wait_for_writer,
    ):
        passenger.send_message(confirmed_booking, build_message("At the gate"))
        wait_for_writer()

        server.request_shutdown()

        assert server.wait_for_exit() == 1
    assert driver_api.list_message_texts(confirmed_booking) == []


def test_exit_after_a_search_logs_nothing(deployment, passenger_api):
    server = deployment.servers[1]
    passenger_api.list_transit_legs()
    with passenger_api.open_socket():
        log_offset = len(server.read_log())

        server.request_shutdown()
        server.wait_for_exit()

    assert server.read_log()[log_offset:] == ""
