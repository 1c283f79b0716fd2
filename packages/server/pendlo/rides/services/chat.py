"""Stores, relays and marks chat messages."""

import uuid

from django.db import transaction
from django.shortcuts import get_object_or_404

from pendlo.accounts.models import User
from pendlo.common.errors import ConflictError
from pendlo.rides.models import ChatMessage
from pendlo.rides.notifications.announcements import announce_message
from pendlo.rides.selectors.bookings import list_messages
from pendlo.rides.services.locking import lock_chat


@transaction.atomic
def send_message(
    sender: User, booking_id: uuid.UUID, text: str, client_message_id: uuid.UUID | None = None
) -> tuple[ChatMessage, bool]:
    """Returns the message and whether it is new. A resent message is not relayed again."""
    booking = lock_chat(sender, booking_id)
    key = {"sender": sender, "client_message_id": client_message_id or uuid.uuid4()}
    if existing := booking.messages.filter(**key).first():
        return existing, False
    if not booking.can_send_messages:
        raise ConflictError("chat_closed", f"The booking is {booking.effective_state}.")
    message = booking.messages.create(text=text, **key)
    announce_message(message)
    return message, True


def mark_messages_read(user: User, booking_id: uuid.UUID, last_message_id: uuid.UUID) -> None:
    messages = list_messages(user, booking_id)
    last_message = get_object_or_404(messages, id=last_message_id)
    unread_messages = messages.filter(is_read=False, created_at__lte=last_message.created_at)
    unread_messages.exclude(sender=user).update(is_read=True)
