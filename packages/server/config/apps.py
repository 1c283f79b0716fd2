"""Process-wide set-up."""

import atexit

from django.apps import AppConfig
from django.db import connection


class ProjectConfig(AppConfig):
    name = "config"

    def ready(self) -> None:
        atexit.register(_close_database_pool)


def _close_database_pool() -> None:
    """An open pool delays the interpreter's exit by 5 s for each of its threads."""
    connection.close_pool()  # type: ignore[attr-defined]  # Only the PostgreSQL backend has it.
