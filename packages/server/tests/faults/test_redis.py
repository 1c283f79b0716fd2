"""Redis is killed or hangs, and comes back without its data."""

from contextlib import ExitStack

from tests.faults.mailbox import list_ticket_emails, wait_for_empty_outbox
from tests.helpers.local_servers import wait_until
from tests.realtime.messages import build_efa_row
from tests.stack.clients import build_message, build_ticket


def test_planning_works_without_redis(deployment, driver_api):
    deployment.redis.kill()

    legs = driver_api.list_transit_legs()
    departures = driver_api.get_json("/departures", {"stopId": "A"})["departures"]

    assert {(leg["lineName"], leg["delaySec"]) for leg in legs} == {("1", None)}
    assert {(row["line"], row["delaySec"]) for row in departures} == {("1", None)}


def test_health_is_degraded_without_redis(deployment, driver_api):
    deployment.redis.kill()

    assert driver_api.get("/health").status_code == 200
    assert driver_api.get_check("redis")["status"] == "degraded"


def test_live_data_returns_with_redis(deployment, driver_api):
    deployment.redis.kill()
    scheduled = driver_api.get_json("/departures", {"stopId": "D"})["departures"][2]["scheduled"]
    deployment.feed_server.efa_rows["D"] = [build_efa_row(scheduled, 4, gid="D")]

    deployment.redis.start()

    def list_delays():
        rows = driver_api.get_json("/departures", {"stopId": "D"})["departures"]
        return [row["delaySec"] for row in rows if row["scheduled"] == scheduled]

    wait_until(lambda: list_delays() == [240])


def test_writes_during_the_outage_are_kept_and_mailed(deployment, driver_api, passenger_api):
    offer, ticket = driver_api.create_offer(), build_ticket()
    deployment.redis.kill()

    booking = passenger_api.post_json(f"/offers/{offer['id']}/bookings", {})
    driver_api.post_json(f"/bookings/{booking['id']}/confirm")
    driver_api.post_json(f"/bookings/{booking['id']}/messages", build_message("On my way"))
    passenger_api.post_json("/support", ticket)
    deployment.redis.start()
    wait_for_empty_outbox(deployment)

    assert passenger_api.get_json(f"/bookings/{booking['id']}")["state"] == "confirmed"
    assert passenger_api.list_message_texts(booking) == ["On my way"]
    assert len(list_ticket_emails(deployment, ticket)) == 1


def test_sign_out_during_the_outage_ends_the_session(deployment, driver_api):
    deployment.redis.kill()

    assert driver_api.post("/auth/sign-out").status_code == 204
    assert driver_api.get("/me").status_code == 401


def test_sockets_close_and_relay_again_after_a_reconnect(
    deployment, driver_api, passenger_api, confirmed_booking
):
    with driver_api.open_socket() as driver, passenger_api.open_socket() as passenger:
        deployment.redis.kill()
        assert [driver.receive_close_code(), passenger.receive_close_code()] == [4503, 4503]

    deployment.redis.start()

    with driver_api.open_socket() as driver, passenger_api.open_socket() as passenger:
        driver.send_message(confirmed_booking, build_message("Back again"))
        assert passenger.receive_event("chat.message")["text"] == "Back again"


def test_no_socket_stays_open_across_a_restart_that_it_missed(deployment, driver_api):
    """Redis has forgotten the socket's groups, so an open socket would miss events."""
    with ExitStack() as exit_stack:
        sockets = [exit_stack.enter_context(driver_api.open_socket()) for _ in range(3)]
        with deployment.servers[0].suspend():
            deployment.redis.kill()
            deployment.redis.start()

        assert [socket.receive_close_code() for socket in sockets] == [4503] * 3


def test_requests_are_answered_while_redis_hangs(deployment, driver_api, passenger_api):
    offer = driver_api.create_offer()

    with deployment.redis.suspend():
        legs = driver_api.list_transit_legs()
        # A request that waits for Redis without a limit exceeds this timeout.
        response = passenger_api.post(f"/offers/{offer['id']}/bookings", json={}, timeout=28)
        redis_check = driver_api.get_check("redis")

    assert {leg["lineName"] for leg in legs} == {"1"}
    assert response.status_code == 201
    assert redis_check["status"] == "degraded"
