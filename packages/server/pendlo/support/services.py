"""Rules for creating, answering and anonymizing tickets."""

from typing import Any

from botocore.exceptions import BotoCoreError, ClientError
from django.conf import settings
from django.core.files import File
from django.core.files.base import ContentFile
from django.db import IntegrityError, transaction
from django.template.loader import render_to_string
from rest_framework.exceptions import AuthenticationFailed

from pendlo.accounts.models import Language, User
from pendlo.common.errors import ConflictError, ServiceUnavailableError
from pendlo.mail.services import queue_email
from pendlo.support.hours import get_reply_due_date
from pendlo.support.models import SupportTicket, TicketState
from pendlo.support.screenshots import encode_screenshot
from pendlo.support.tasks import delete_anonymized_screenshots

REPLY_SUBJECTS: dict[str, str] = {
    Language.ENGLISH: "Your message to Pendlo support",
    Language.GERMAN: "Deine Nachricht an den Pendlo-Support",
}


def create_ticket(
    user: User,
    *,
    category: str,
    text: str,
    idempotency_key: str = "",
    screenshot: File[Any] | None = None,
) -> SupportTicket:
    """Stores the ticket with its mail. A repeated `idempotency_key` returns the first ticket."""
    ticket = SupportTicket(user=user, category=category, text=text, idempotency_key=idempotency_key)
    if screenshot is not None:
        _store_screenshot(ticket, encode_screenshot(screenshot))
    try:
        with transaction.atomic():
            ticket.save(force_insert=True)
            _queue_ticket_email(ticket, user)
    except IntegrityError:
        ticket.screenshot.delete(save=False)
        # Either the key is taken, or the user's row was deleted during the upload.
        existing = user.support_tickets.filter(idempotency_key=idempotency_key).first()
        if existing is None:
            raise AuthenticationFailed("The account has been deleted.") from None
        return existing
    return ticket


@transaction.atomic
def answer_ticket(ticket: SupportTicket, reply: str) -> None:
    ticket = SupportTicket.objects.select_for_update().get(id=ticket.id)
    if ticket.state == TicketState.ANSWERED or ticket.user is None:
        raise ConflictError("ticket_closed", "The ticket is answered or its account is deleted.")
    ticket.reply = reply
    ticket.state = TicketState.ANSWERED
    ticket.save(update_fields=["reply", "state"])
    queue_email(
        recipient=ticket.user.email,
        reply_to=settings.SUPPORT_EMAIL,
        subject=f"{REPLY_SUBJECTS[ticket.user.language]} [{ticket.reference}]",
        body=render_to_string(f"support/reply.{ticket.user.language}.txt", {"ticket": ticket}),
    )


def anonymize_tickets(user: User, **kwargs: Any) -> None:
    """Receives `account_deleting`. Tickets keep their category, text, date and state."""
    user.support_tickets.update(user=None, idempotency_key="", reply="")
    # If the storage is unreachable now, the periodic task deletes the files later.
    transaction.on_commit(lambda: delete_anonymized_screenshots(), robust=True)


def _store_screenshot(ticket: SupportTicket, content: bytes) -> None:
    try:
        ticket.screenshot.save(f"{ticket.id}.jpg", ContentFile(content), save=False)
    except (BotoCoreError, ClientError, OSError) as error:
        raise ServiceUnavailableError(
            "service_unavailable", "The file storage is unavailable."
        ) from error


def _queue_ticket_email(ticket: SupportTicket, user: User) -> None:
    context = {"ticket": ticket, "user": user, "due_date": get_reply_due_date(ticket.created_at)}
    queue_email(
        recipient=settings.SUPPORT_EMAIL,
        reply_to=user.email,
        subject=f"{ticket.get_category_display()} from {user.display_name} [{ticket.reference}]",
        body=render_to_string("support/new_ticket.txt", context),
        attachment_name=ticket.screenshot.name or "",
    )
