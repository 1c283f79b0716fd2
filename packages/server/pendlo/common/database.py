"""Use of the database connection pool."""

from django.db import connection


def release_database_connection() -> None:
    """Returns the connection to the pool, so that waiting for a slow service cannot exhaust it."""
    if not connection.in_atomic_block:
        connection.close()
