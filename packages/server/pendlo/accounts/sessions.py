"""Issues, resolves and ends sessions."""

from datetime import timedelta
from functools import cache
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import Token

from pendlo.accounts.models import Session, User
from pendlo.common.channel_groups import Publication, publish_after_commit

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
    return _get_enabled_sessions().filter(expires_at__gt=timezone.now())


@cache
def _get_enabled_sessions() -> QuerySet[Session]:
    """Built once and never evaluated: resolving its joins would slow down every request."""
    return Session.objects.filter(
        Q(user__company__isnull=True) | Q(user__company__is_active=True), user__is_active=True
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
    group_names = map(get_session_group_name, session_ids)
    publish_after_commit([Publication(name, {"type": "session.ended"}) for name in group_names])
