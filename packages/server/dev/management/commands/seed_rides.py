"""Replaces the sample rides with new ones around the current time."""

from typing import Any

from django.core.management import BaseCommand

from dev.rides.seeds import seed_rides
from pendlo.common.errors import ApiError
from pendlo.region.active import get_active_region


class Command(BaseCommand):
    help = __doc__
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            seed_rides(get_active_region())
        except ApiError as error:
            self.stderr.write(f"The sample rides do not fit the active region: {error}")
