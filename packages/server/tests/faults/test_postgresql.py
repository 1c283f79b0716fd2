"""PostgreSQL crashes and recovers."""

from concurrent.futures import ThreadPoolExecutor

from tests.faults.mailbox import list_ticket_emails, wait_for_empty_outbox
from tests.helpers.api import get_error
from tests.stack.clients import build_message, build_ticket


def restart_postgres(deployment):
    deployment.postgres.start()
    for server in deployment.servers:
        deployment.wait_for_health(server, "ok")


def test_requests_get_503_during_the_outage(deployment, driver_api):
    deployment.postgres.kill()

    with ThreadPoolExecutor() as executor:
        profile, health = executor.map(driver_api.get, ["/me", "/health"])

    assert get_error(profile) == (503, "service_unavailable")
    assert "Retry-After" in profile.headers
    assert (health.status_code, health.json()["status"]) == (503, "unavailable")


def test_acknowledged_message_survives_the_crash(
    deployment, driver_api, passenger_api, confirmed_booking
):
    driver_api.post_json(f"/bookings/{confirmed_booking['id']}/messages", build_message("Before"))

    deployment.postgres.kill()
    restart_postgres(deployment)

    assert passenger_api.list_message_texts(confirmed_booking) == ["Before"]


def test_write_interrupted_by_the_crash_is_stored_and_mailed_once(deployment, driver_api):
    ticket = build_ticket()
    with (
        ThreadPoolExecutor() as executor,
        deployment.postgres.block_writes("mail_outgoingemail") as wait_for_writer,
    ):
        interrupted = executor.submit(driver_api.post, "/support", json=ticket)
        wait_for_writer()
        deployment.postgres.kill()
    restart_postgres(deployment)

    driver_api.post_json("/support", ticket)
    wait_for_empty_outbox(deployment)

    assert interrupted.result().status_code == 503
    assert len(driver_api.get_json("/support")["results"]) == 1
    assert len(list_ticket_emails(deployment, ticket)) == 1


def test_message_refused_during_the_outage_is_stored_once_when_resent(
    deployment, driver_api, passenger_api, confirmed_booking
):
    message = build_message("Five minutes late")
    with driver_api.open_socket() as driver:
        deployment.postgres.kill()
        driver.send_message(confirmed_booking, message)
        error = driver.receive_event("error")
    restart_postgres(deployment)

    with driver_api.open_socket() as driver, passenger_api.open_socket() as passenger:
        driver.send_message(confirmed_booking, message)
        relayed = passenger.receive_event("chat.message")

    assert error["code"] == "service_unavailable"
    assert error["clientMessageId"] == relayed["clientMessageId"] == message["clientMessageId"]
    assert passenger_api.list_message_texts(confirmed_booking) == ["Five minutes late"]
