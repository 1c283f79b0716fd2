"""Sends the outbox by SMTP, with exponential back-off."""

import logging
from contextlib import closing
from datetime import timedelta
from email.utils import parseaddr
from pathlib import PurePath

from celery import shared_task
from django.conf import settings
from django.core.files.storage import default_storage
from django.core.mail import EmailMessage, get_connection
from django.core.mail.backends.base import BaseEmailBackend
from django.db import transaction
from django.utils import timezone

from pendlo.mail.models import OutgoingEmail

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY_SECONDS = 30
MAX_RETRY_DELAY_SECONDS = 3600


@shared_task
def send_due_emails() -> None:
    while True:
        # SMTP's QUIT follows the commit: a worker that dies before the commit sends a duplicate.
        with closing(get_connection()) as smtp_connection:
            if not _send_next_email(smtp_connection):
                return


@transaction.atomic
def _send_next_email(smtp_connection: BaseEmailBackend) -> bool:
    """Returns whether an e-mail was due. The row lock keeps other workers from sending it too."""
    email = (
        OutgoingEmail.objects.select_for_update(skip_locked=True)
        .filter(next_attempt_at__lte=timezone.now())
        .order_by("next_attempt_at")
        .first()
    )
    if email is None:
        return False
    try:
        message = _build_message(email)
        smtp_connection.open()
        smtp_connection.send_messages([message])
    except Exception as error:  # One undeliverable e-mail must not block the rest of the outbox.
        logger.warning("Sending e-mail %s failed with %s.", email.id, type(error).__name__)
        _schedule_retry(email)
    else:
        email.delete()
    return True


def _build_message(email: OutgoingEmail) -> EmailMessage:
    sender_domain = parseaddr(settings.DEFAULT_FROM_EMAIL)[1].rpartition("@")[2]
    message = EmailMessage(
        subject=email.subject,
        body=email.body,
        to=[email.recipient],
        reply_to=[email.reply_to] if email.reply_to else None,
        # A stable Message-ID lets the recipient's mailbox drop a duplicate.
        headers={"Message-ID": f"<{email.id}@{sender_domain}>"},
    )
    if email.attachment_name:
        with default_storage.open(email.attachment_name) as attachment:
            message.attach(PurePath(email.attachment_name).name, attachment.read())
    return message


def _schedule_retry(email: OutgoingEmail) -> None:
    delay_seconds = min(FIRST_RETRY_DELAY_SECONDS * 2**email.attempt_count, MAX_RETRY_DELAY_SECONDS)
    email.attempt_count += 1
    email.next_attempt_at = timezone.now() + timedelta(seconds=delay_seconds)
    email.save(update_fields=["attempt_count", "next_attempt_at"])
