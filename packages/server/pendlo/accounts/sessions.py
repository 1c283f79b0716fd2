"""Issues, resolves and ends sessions."""

import logging
from datetime import timedelta
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone
from redis import RedisError
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import Token

from pendlo.accounts.models import Session, User

logger = logging.getLogger(__name__)

SESSION_LIFETIME = timedelta(days=30)


class SessionToken(Token):
    token_type = "session"
    lifetime = SESSION_LIFETIME


def create_session_token(user: User) -> str:
    session = Session.objects.create(user=user, expires_at=timezone.now() + SESSION_LIFETIME)
    token = SessionToken()
    token["sid"] = str(session.id)
    # With `iat`, a host whose clock is one second behind would reject a new token.
    del token["iat"]
    return str(token)


def get_active_sessions() -> QuerySet[Session]:
    return Session.objects.filter(
        Q(user__company__isnull=True) | Q(user__company__is_active=True),
        user__is_active=True,
        expires_at__gt=timezone.now(),
    )


def find_active_session(raw_token: str) -> Session | None:
    """Returns the token's session with its user and company, in one query."""
    try:
        token = SessionToken(raw_token)  # type: ignore[arg-type]  # simplejwt annotates it as Token.
    except TokenError:
        return None
    try:
        return get_active_sessions().select_related("user__company").get(id=token["sid"])
    except Session.DoesNotExist:
        return None


def get_session_group_name(session_id: UUID) -> str:
    """Names the channel-layer group that receives `{"type": "session.ended"}`."""
    return f"session.{session_id}"


def end_sessions(sessions: QuerySet[Session]) -> None:
    """Invalidates the tokens of `sessions` and closes their sockets after commit."""
    session_ids = list(sessions.values_list("id", flat=True))
    Session.objects.filter(id__in=session_ids).delete()
    transaction.on_commit(lambda: async_to_sync(_publish_session_ends)(session_ids))


async def _publish_session_ends(session_ids: list[UUID]) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    try:
        for session_id in session_ids:
            await channel_layer.group_send(
                get_session_group_name(session_id), {"type": "session.ended"}
            )
    except RedisError:
        logger.warning("Redis is unreachable: session.ended was not published.")
