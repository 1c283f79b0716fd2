"""Reads and changes a user's favourite stations."""

from typing import NamedTuple

from django.db import transaction

from pendlo.accounts.locking import lock_user
from pendlo.accounts.models import User
from pendlo.common.errors import ConflictError
from pendlo.region.models import FavoriteStop
from pendlo.region.region import Region
from pendlo.region.stations import Stop, find_stop

MAX_FAVORITE_COUNT = 50


class Favorite(NamedTuple):
    stop: Stop
    vehicle_kinds: list[str]
    lines: list[str]


def list_favorites(region: Region, user: User) -> list[Favorite]:
    """Omits a station that `region` lacks; its row stays, since a later import may have it."""
    return [
        Favorite(stop, row.vehicle_kinds, row.lines)
        for row in user.favorite_stops.order_by("created_at")
        if (stop := find_stop(region, row.stop_id)) and stop.id == row.stop_id
    ]


@transaction.atomic
def save_favorite(region: Region, user: User, favorite: Favorite) -> None:
    """Adds the station, or replaces its filters."""
    lock_user(user)
    stop_ids = {existing.stop.id for existing in list_favorites(region, user)}
    if len(stop_ids | {favorite.stop.id}) > MAX_FAVORITE_COUNT:
        raise ConflictError(
            "too_many_favorite_stops", f"A user has at most {MAX_FAVORITE_COUNT} favourite stops."
        )
    FavoriteStop.objects.update_or_create(
        user=user,
        stop_id=favorite.stop.id,
        defaults={"vehicle_kinds": favorite.vehicle_kinds, "lines": favorite.lines},
    )


def delete_favorite(user: User, stop: Stop) -> None:
    user.favorite_stops.filter(stop_id=stop.id).delete()
