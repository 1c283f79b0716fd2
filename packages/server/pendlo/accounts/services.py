"""Rules for the profile, saved places, deactivation and account deletion."""

from typing import Any
from uuid import UUID

from django.contrib.admin.models import LogEntry
from django.db import models, transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from pendlo.accounts.locking import lock_user
from pendlo.accounts.models import Place, Session, User
from pendlo.accounts.sessions import end_sessions
from pendlo.accounts.signals import account_deleting, accounts_deactivated
from pendlo.common.errors import ConflictError, InvalidInputError
from pendlo.mail.services import discard_queued_emails

MAX_PLACE_COUNT = 50


class PlaceRole(models.TextChoices):
    HOME = "home"
    WORK = "work"


@transaction.atomic
def update_profile(user: User, **values: Any) -> None:
    """`values` are model fields. The other columns keep a concurrent change."""
    lock_user(user)
    for name, field in (("home_place_id", "homePlaceId"), ("work_place_id", "workPlaceId")):
        if values.get(name) and not user.places.filter(id=values[name]).exists():
            message = f"{field} names none of the user's places."
            raise InvalidInputError("invalid_input", message, field=field)
    User.objects.filter(id=user.id).update(**values)
    user.refresh_from_db()


@transaction.atomic
def save_place(
    user: User, *, label: str, address: str, lat: float, lon: float, role: str | None = None
) -> Place:
    """Adds a place. With a `role`, it replaces the user's home or work place."""
    lock_user(user)
    values = {"label": label, "address": address, "lat": lat, "lon": lon}
    if role is None:
        # A request that is repeated after a timeout adds nothing.
        place = user.places.filter(**values).first()
        return place or _create_place(user, values)

    field_name = "home_place" if role == PlaceRole.HOME else "work_place"
    user.refresh_from_db(fields=["home_place", "work_place"])
    place = getattr(user, field_name)
    # One place can be both home and work.
    if place is None or user.home_place_id == user.work_place_id:
        place = _create_place(user, values)
        User.objects.filter(id=user.id).update(**{field_name: place})
    else:
        user.places.filter(id=place.id).update(**values)
        place.refresh_from_db()
    return place


@transaction.atomic
def update_place(user: User, place_id: UUID, **values: Any) -> Place:
    """The row lock keeps a concurrent deletion from being undone by the save."""
    place = get_object_or_404(user.places.select_for_update(no_key=True), id=place_id)
    for name, value in values.items():
        setattr(place, name, value)
    place.save()
    return place


def _create_place(user: User, values: dict[str, object]) -> Place:
    if user.places.count() >= MAX_PLACE_COUNT:
        raise ConflictError("too_many_places", f"A user can save {MAX_PLACE_COUNT} places.")
    return user.places.create(**values)


@transaction.atomic
def revoke_access(users: QuerySet[User]) -> None:
    """Follows a deactivation of `users` or their company."""
    accounts_deactivated.send(sender=User, users=users)
    end_sessions(Session.objects.filter(user__in=users))


@transaction.atomic
def delete_account(user: User) -> None:
    account_deleting.send(sender=User, user=user)
    discard_queued_emails(user.email)
    end_sessions(user.sessions.all())
    # The back office's history names the user by e-mail address.
    LogEntry.objects.filter(object_id=str(user.id)).delete()
    user.delete()
