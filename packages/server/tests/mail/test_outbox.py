"""The outbox sends each e-mail once and keeps it while SMTP is down."""

import smtplib
from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from pendlo.mail.models import OutgoingEmail
from pendlo.mail.services import queue_email
from pendlo.mail.tasks import send_due_emails

pytestmark = pytest.mark.django_db


def queue_greeting(**overrides):
    return queue_email(
        **{"recipient": "anna@stahl.example", "subject": "Grüße", "body": "Hallo", **overrides}
    )


def test_email_is_sent_once_with_a_message_id_from_its_row(smtp_server):
    email = queue_greeting()

    send_due_emails()
    send_due_emails()

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == ("anna@stahl.example", "Grüße")
    assert message["Message-ID"] == f"<{email.id}@pendlo.example>"


def test_email_is_sent_after_an_smtp_outage(smtp_server):
    queue_greeting()
    smtp_server.stop()
    send_due_emails()
    smtp_server.start()

    with time_machine.travel(timezone.now() + timedelta(seconds=31)):
        send_due_emails()

    assert len(smtp_server.messages) == 1


def test_worker_that_exits_during_quit_has_recorded_the_delivery(smtp_server, monkeypatch):
    def exit_worker(smtp_client):
        smtp_client.close()
        raise SystemExit

    monkeypatch.setattr(smtplib.SMTP, "quit", exit_worker)
    queue_greeting()

    with pytest.raises(SystemExit):
        send_due_emails()

    assert len(smtp_server.messages) == 1
    assert not OutgoingEmail.objects.exists()


def test_retry_delay_is_capped_at_one_hour(smtp_server):
    queue_greeting()
    OutgoingEmail.objects.update(attempt_count=500)
    smtp_server.stop()

    with time_machine.travel(timezone.now(), tick=False):
        send_due_emails()
        assert OutgoingEmail.objects.get().next_attempt_at == timezone.now() + timedelta(hours=1)


def test_undeliverable_email_does_not_block_the_next(smtp_server):
    queue_greeting(attachment_name="missing.jpg")
    queue_greeting(recipient="markus@stahl.example")

    send_due_emails()

    assert [message["To"] for message in smtp_server.messages] == ["markus@stahl.example"]


def test_line_break_in_the_subject_adds_no_header(smtp_server):
    queue_greeting(subject="Hello\r\nBcc: other@stahl.example")

    send_due_emails()

    [message] = smtp_server.messages
    assert message["Subject"] == "Hello Bcc: other@stahl.example"
    assert message["Bcc"] is None
