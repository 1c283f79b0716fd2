"""Rules for saved places and account deletion."""

from django.contrib.admin.models import LogEntry
from django.db import models, transaction

from pendlo.accounts.models import Place, User
from pendlo.accounts.sessions import end_sessions
from pendlo.accounts.signals import account_deleting
from pendlo.common.errors import ConflictError
from pendlo.mail.services import discard_queued_emails

MAX_PLACE_COUNT = 50


class PlaceRole(models.TextChoices):
    HOME = "home"
    WORK = "work"


@transaction.atomic
def save_place(
    user: User, *, label: str, address: str, lat: float, lon: float, role: str | None = None
) -> Place:
    """Adds a place. With a `role`, it replaces the user's home or work place."""
    user = User.objects.select_for_update(no_key=True).get(id=user.id)
    values = {"label": label, "address": address, "lat": lat, "lon": lon}
    if role is None:
        # A request that is repeated after a timeout adds nothing.
        place = user.places.filter(**values).first()
        return place or _create_place(user, values)

    field_name = "home_place" if role == PlaceRole.HOME else "work_place"
    place = getattr(user, field_name)
    if place is None:
        place = _create_place(user, values)
        User.objects.filter(id=user.id).update(**{field_name: place})
    else:
        user.places.filter(id=place.id).update(**values)
        place.refresh_from_db()
    return place


def _create_place(user: User, values: dict[str, object]) -> Place:
    if user.places.count() >= MAX_PLACE_COUNT:
        raise ConflictError("too_many_places", f"A user can save {MAX_PLACE_COUNT} places.")
    return user.places.create(**values)


@transaction.atomic
def delete_account(user: User) -> None:
    account_deleting.send(sender=User, user=user)
    discard_queued_emails(user.email)
    end_sessions(user.sessions.all())
    # The back office's history names the user by e-mail address.
    LogEntry.objects.filter(object_id=str(user.id)).delete()
    user.delete()
