"""Migrates the stack's database, runs the import in `sys.argv` and prints session tokens."""

import io
import json
import sys

import django
from django.core.management import call_command

USER_COUNT = 200


def seed_database():
    django.setup()
    # Importing a model needs `django.setup`.
    from pendlo.accounts.sessions import create_session_token
    from tests.factories import UserFactory

    call_command("migrate", verbosity=0)
    call_command(*sys.argv[1:], stdout=io.StringIO())
    print(json.dumps([create_session_token(UserFactory()) for _ in range(USER_COUNT)]))


if __name__ == "__main__":
    seed_database()
