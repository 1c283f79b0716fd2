"""Checks that PostgreSQL and Redis are reachable, and creates, migrates and resets the database."""

import psycopg
import redis
from django.conf import settings
from django.core.management import CommandError, call_command
from django.db import connection
from psycopg import sql

from pendlo.accounts.models import Company

CONNECT_TIMEOUT_SECONDS = 3


def connect_to_redis() -> redis.Redis:
    return redis.Redis.from_url(
        settings.CELERY_BROKER_URL, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def check_redis() -> None:
    try:
        connect_to_redis().ping()
    except (redis.RedisError, ValueError) as error:
        raise CommandError(
            f"Redis is unreachable: start it or set REDIS_URL. ({_get_first_line(error)})"
        ) from error


def prepare_database() -> None:
    _create_database()
    call_command("migrate", verbosity=0)


def delete_user_data() -> None:
    """Deletes all companies with everything that depends on them, and the stack's Redis keys."""
    with connection.cursor() as cursor:
        cursor.execute(f"TRUNCATE {Company._meta.db_table} CASCADE")
    client = connect_to_redis()
    for key in client.scan_iter(f"{settings.CACHES['default']['KEY_PREFIX']}:*", count=10_000):
        client.delete(key)


def _create_database() -> None:
    database = connection.settings_dict
    try:
        with psycopg.connect(
            dbname="postgres",
            host=database["HOST"] or None,
            port=database["PORT"] or None,
            user=database["USER"] or None,
            password=database["PASSWORD"] or None,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            autocommit=True,
        ) as maintenance_connection:
            query = "SELECT FROM pg_database WHERE datname = %s"
            if maintenance_connection.execute(query, [database["NAME"]]).rowcount == 0:
                maintenance_connection.execute(
                    sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database["NAME"]))
                )
    except psycopg.errors.InsufficientPrivilege as error:
        raise CommandError(
            f"The PostgreSQL role cannot create the database {database['NAME']!r}: "
            "grant it CREATEDB or set DATABASE_URL."
        ) from error
    except psycopg.OperationalError as error:
        raise CommandError(
            "PostgreSQL is unreachable: start it, with a role for your user, or set DATABASE_URL. "
            f"({_get_first_line(error)})"
        ) from error


def _get_first_line(error: Exception) -> str:
    return str(error).partition("\n")[0]
