"""Prints a bearer token for a development user."""

from typing import Any

from django.core.exceptions import ValidationError
from django.core.management import BaseCommand, CommandError, CommandParser

from dev.database import prepare_database
from dev.users import get_or_create_dev_user
from pendlo.accounts.sessions import create_session_token


class Command(BaseCommand):
    help = "Prints a bearer token for EMAIL, and creates the user in its company if needed."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", metavar="EMAIL")

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        prepare_database()
        try:
            user = get_or_create_dev_user(email)
        except ValidationError as error:
            raise CommandError(f"EMAIL {email!r}: {error.messages[0]}") from error
        self.stdout.write(create_session_token(user))
