"""Adds e-mails to the outbox and removes them."""

import logging

from django.db import transaction
from django.db.models import Q
from kombu.exceptions import OperationalError

from pendlo.mail.models import OutgoingEmail
from pendlo.mail.tasks import send_due_emails

logger = logging.getLogger(__name__)


def queue_email(
    *, recipient: str, subject: str, body: str, reply_to: str = "", attachment_name: str = ""
) -> OutgoingEmail:
    """Stores a plain-text e-mail in the caller's transaction. It is sent at least once."""
    email = OutgoingEmail.objects.create(
        recipient=recipient,
        # A line break in user-supplied text would start another header.
        subject=" ".join(subject.split()),
        body=body,
        reply_to=reply_to,
        attachment_name=attachment_name,
    )
    transaction.on_commit(_request_delivery)
    return email


def discard_queued_emails(address: str) -> None:
    """Deletes the unsent e-mails to `address` or on its behalf."""
    if address:
        OutgoingEmail.objects.filter(Q(recipient=address) | Q(reply_to=address)).delete()


def _request_delivery() -> None:
    try:
        send_due_emails.delay()
    except OperationalError:
        logger.warning("The broker is unreachable: the periodic task will send the e-mail.")
