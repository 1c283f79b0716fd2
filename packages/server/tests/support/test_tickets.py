"""Creating and listing tickets."""

from datetime import datetime

import pytest
import time_machine
from rest_framework.exceptions import AuthenticationFailed

from pendlo.accounts.models import User
from pendlo.accounts.services import delete_account
from pendlo.mail.models import OutgoingEmail
from pendlo.mail.tasks import send_due_emails
from pendlo.support.models import SupportTicket
from pendlo.support.services import create_ticket
from tests.factories import UserFactory, create_api_client
from tests.support.ticket_requests import TEXT, encode_image, submit_ticket


def test_new_ticket_is_open_and_listed_first(api_client):
    submit_ticket(api_client)
    ticket = submit_ticket(api_client, category="question").json()

    assert ticket["state"] == "open"
    assert api_client.get("/support").json()["results"][0] == ticket


def test_ticket_can_be_sent_as_json(api_client):
    response = api_client.post("/support", {"category": "question", "text": TEXT}, format="json")

    assert response.status_code == 201


def test_ticket_is_mailed_to_the_support_inbox(api_client, user, mailoutbox, settings):
    submit_ticket(api_client, encode_image())

    send_due_emails()

    [message] = mailoutbox
    assert (message.to, message.reply_to) == ([settings.SUPPORT_EMAIL], [user.email])
    assert TEXT in message.body
    assert message.attachments[0].mimetype == "image/jpeg"


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [
        ("a" * 9, 400),
        ("a" * 10, 201),
        ("a" * 2000, 201),
        ("a" * 2001, 400),
        (" " * 10 + "a", 400),
        ("a" * 1998 + "\r\na", 201),
        ("a" * 10 + "\x00", 400),
    ],
    ids=["9", "10", "2000", "2001", "padded", "crlf", "nul"],
)
def test_text_needs_10_to_2000_characters(api_client, text, expected_status):
    assert submit_ticket(api_client, text=text).status_code == expected_status


def test_retry_creates_no_second_ticket_mail_or_file(api_client, storage_directory):
    first, second = (
        submit_ticket(api_client, encode_image(), idempotencyKey="key").json() for _ in range(2)
    )

    assert first == second
    assert (SupportTicket.objects.count(), OutgoingEmail.objects.count()) == (1, 1)
    assert len(list(storage_directory.rglob("*.jpg"))) == 1


def test_idempotency_key_is_scoped_to_the_user(api_client):
    submit_ticket(create_api_client(UserFactory()), idempotencyKey="key")

    submit_ticket(api_client, idempotencyKey="key")

    assert SupportTicket.objects.count() == 2


def test_ticket_of_another_user_does_not_exist(api_client):
    ticket = submit_ticket(create_api_client(UserFactory()), encode_image()).json()

    assert api_client.get("/support").json()["results"] == []
    assert api_client.get(ticket["attachmentUri"]).status_code == 404


@pytest.mark.parametrize(
    ("created_at", "is_outside", "expected_due_date"),
    [
        ("2026-10-13T07:00+02:00", False, "2026-10-13"),
        ("2026-10-13T17:59+02:00", False, "2026-10-13"),
        ("2026-10-13T06:59+02:00", True, "2026-10-14"),
        ("2026-10-13T18:00+02:00", True, "2026-10-14"),
        ("2026-10-17T10:00+02:00", True, "2026-10-19"),
        # 26 October is Austria's national holiday.
        ("2026-10-23T18:30+02:00", True, "2026-10-27"),
        ("2026-10-26T10:00+01:00", True, "2026-10-27"),
    ],
)
def test_reply_notice_follows_the_support_hours(user, created_at, is_outside, expected_due_date):
    with time_machine.travel(datetime.fromisoformat(created_at).timestamp(), tick=False):
        api_client = create_api_client(user)
        ticket = submit_ticket(api_client).json()
        hours = api_client.get("/support/hours").json()

    assert ticket["isOutsideSupportHours"] is is_outside
    assert ticket["replyDueDate"] == expected_due_date
    assert hours["isOpen"] is not is_outside


def test_query_count_does_not_grow_with_tickets(api_client, django_assert_num_queries):
    for _ in range(3):
        submit_ticket(api_client, encode_image())

    with django_assert_num_queries(2):
        api_client.get("/support")


def test_rate_limit_applies_to_submitting_only(api_client):
    statuses = [submit_ticket(api_client).status_code for _ in range(21)]

    assert statuses == [201] * 20 + [429]
    assert api_client.get("/support").status_code == 200


def test_account_deletion_anonymizes_tickets(
    api_client, storage_directory, django_capture_on_commit_callbacks
):
    submit_ticket(api_client, encode_image())
    SupportTicket.objects.update(reply="Dear Anna", state="answered")

    with django_capture_on_commit_callbacks(execute=True):
        api_client.delete("/me")

    ticket = SupportTicket.objects.get()
    assert (ticket.category, ticket.text, ticket.state) == ("problem", TEXT, "answered")
    assert (ticket.user, ticket.reply, ticket.screenshot.name) == (None, "", "")
    assert list(storage_directory.rglob("*.jpg")) == []
    assert not OutgoingEmail.objects.exists()


def test_null_screenshot_means_no_attachment(api_client):
    body = {"category": "question", "text": TEXT, "screenshot": None}

    assert api_client.post("/support", body, format="json").json()["attachmentUri"] is None


@pytest.mark.django_db(transaction=True)
def test_ticket_of_an_account_deleted_during_the_upload_is_refused(user):
    delete_account(User.objects.get(id=user.id))

    with pytest.raises(AuthenticationFailed):
        create_ticket(user, category="problem", text=TEXT)
