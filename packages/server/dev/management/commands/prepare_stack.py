"""Does everything that must precede the start of the development servers."""

from datetime import timedelta
from typing import Any

from django.core.management import BaseCommand, CommandParser, call_command
from django.utils import timezone
from rest_framework.test import APIClient

from dev.clock import reset_clock
from dev.database import check_redis, delete_user_data, prepare_database
from dev.sample_region.loader import load_sample_region
from dev.test_logins import CHEMICAL_PARK, DEV_USERS, STEELWORKS
from dev.users import get_or_create_dev_user, seed_users


class Command(BaseCommand):
    help = "Creates and migrates the database, loads the sample region and seeds the test logins."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--reset", action="store_true", help="First delete all users and their data."
        )

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        check_redis()
        prepare_database()
        if reset:
            delete_user_data()
        reset_clock()
        load_sample_region(self.stdout.write)
        seed_users()
        self.stdout.write("Warming up the planner.")
        warm_up_planner()
        call_command("seed_rides")


def warm_up_planner() -> None:
    """Fills Numba's cache on disk, so that the first search does not wait for the compiler."""
    client = APIClient()
    client.force_authenticate(get_or_create_dev_user(DEV_USERS[0].email))
    client.get(
        "/routes",
        {
            "from": f"{CHEMICAL_PARK.lat},{CHEMICAL_PARK.lon}",
            "to": f"{STEELWORKS.lat},{STEELWORKS.lon}",
            "modes": "transit",
            # A search for another day asks no live feed, whose stub is not running yet.
            "time": (timezone.now() + timedelta(days=2)).isoformat(),
        },
    )
