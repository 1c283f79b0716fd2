"""The row lock on a user."""

from rest_framework.exceptions import AuthenticationFailed

from pendlo.accounts.models import User


def lock_user(user: User) -> None:
    """Serializes a user's writes, so that limits and idempotency keys hold."""
    if not User.objects.select_for_update(no_key=True).filter(id=user.id).values_list("id"):
        raise AuthenticationFailed("The account has been deleted.")
