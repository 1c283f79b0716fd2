"""Does everything that must precede the start of the development servers."""

from typing import Any

from django.core.management import BaseCommand, CommandParser, call_command

from dev.clock import reset_clock
from dev.database import check_redis, delete_user_data, prepare_database
from dev.sample_region.loader import load_sample_region
from dev.users import seed_users
from pendlo.routing.transit.warm_up import compile_search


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
        self.stdout.write("Compiling the transit search.")
        compile_search()
        call_command("seed_rides")
