"""SMTP stops, and the Celery worker is killed or loses its broker."""

from contextlib import ExitStack, contextmanager

import redis
from celery import Celery

from tests.faults.mailbox import list_ticket_emails, wait_for_empty_outbox
from tests.helpers.local_servers import wait_until
from tests.stack.clients import build_ticket

KEY_PREFIX = "pendlo:celery:"


@contextmanager
def block_worker_in_a_task(deployment, client, ticket):
    """Blocks the worker after it has sent the ticket's e-mail, before it can record that."""
    wait_for_empty_outbox(deployment)
    with ExitStack() as exit_stack:
        with deployment.worker.suspend():
            client.post_json("/support", ticket)
            table_lock = deployment.postgres.block_writes("mail_outgoingemail")
            wait_for_writer = exit_stack.enter_context(table_lock)
        wait_for_writer()
        yield


def queue_short_tasks(deployment, task_count):
    with Celery(broker=deployment.redis.url, set_as_current=False, fixups=[]) as producer:
        producer.conf.broker_transport_options = {"global_keyprefix": KEY_PREFIX}
        for _ in range(task_count):
            producer.send_task("pendlo.health.tasks.record_job_heartbeat")


def wait_for_log(process, text, offset):
    wait_until(lambda: text in process.read_log()[offset:])


def wait_for_reconnect_or_exit(worker, log_offset):
    wait_until(lambda: not worker.is_running or "Connected to" in worker.read_log()[log_offset:])


def is_job_check_ok(client):
    return client.get_check("jobs")["status"] == "ok"


def test_email_waits_for_smtp_and_is_sent_once(deployment, driver_api):
    ticket, run_query = build_ticket(), deployment.postgres.run_query
    wait_for_empty_outbox(deployment)
    deployment.smtp.stop()
    driver_api.post_json("/support", ticket)
    wait_until(lambda: run_query("SELECT id FROM mail_outgoingemail WHERE attempt_count > 0"))

    run_query("UPDATE mail_outgoingemail SET created_at = now() - interval '20 minutes'")
    outage_check = driver_api.get_check("mail")
    deployment.smtp.start()
    run_query("UPDATE mail_outgoingemail SET next_attempt_at = now()")
    wait_for_empty_outbox(deployment)

    assert outage_check["status"] == "degraded"
    assert driver_api.get_check("mail")["status"] == "ok"
    assert len(list_ticket_emails(deployment, ticket)) == 1


def test_worker_killed_after_sending_repeats_the_same_message_id(deployment, driver_api):
    """The worker dies between SMTP's acceptance and the commit, the one case of a duplicate."""
    ticket = build_ticket()
    with block_worker_in_a_task(deployment, driver_api, ticket):
        deployment.worker.kill()
    deployment.worker.start()
    wait_for_empty_outbox(deployment)

    first, second = list_ticket_emails(deployment, ticket)
    assert first["Message-ID"] == second["Message-ID"]


def test_health_reports_stopped_jobs_and_a_new_worker_catches_up(deployment, driver_api):
    ticket = build_ticket()
    deployment.worker.kill()
    # Stands in for the expiry of the heartbeat.
    with redis.Redis.from_url(deployment.redis.url) as client:
        assert client.delete(*client.keys("*job-heartbeat")) == 1
    driver_api.post_json("/support", ticket)

    outage_check = driver_api.get_check("jobs")
    deployment.worker.start()
    wait_for_empty_outbox(deployment)

    assert outage_check["status"] == "degraded"
    wait_until(lambda: is_job_check_ok(driver_api))
    assert len(list_ticket_emails(deployment, ticket)) == 1


def test_busy_worker_survives_restarts_of_redis(deployment):
    """Three rounds, because the outcome depends on which broker command the outage interrupts."""
    worker = deployment.worker
    for _ in range(3):
        with worker.suspend():
            queue_short_tasks(deployment, task_count=500)
            log_offset = len(worker.read_log())
        wait_for_log(worker, "] received", log_offset)
        deployment.redis.kill()
        wait_for_log(worker, "Connection to broker lost", log_offset)
        deployment.redis.start()

        wait_for_reconnect_or_exit(worker, log_offset)

        assert worker.is_running
