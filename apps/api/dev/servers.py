"""Maintenance access to PostgreSQL and Redis. A connection error says which is unreachable."""

from typing import Any

import psycopg
import redis
from django.core.management.base import CommandError
from django.db import connection

from core.redis import build_redis_key, get_redis


def connect_to_maintenance_database() -> psycopg.Connection[Any]:
    parameters = connection.get_connection_params() | {"dbname": "postgres"}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        raise CommandError(
            "PostgreSQL is unreachable. Start it, or set DATABASE_URL, for example to "
            f"postgres://user:password@localhost:5432/twonook_dev.\n{error}"
        ) from error


def require_redis() -> None:
    try:
        get_redis().ping()
    except redis.RedisError as error:
        raise CommandError(
            "Redis is unreachable. Start it, or set REDIS_URL, for example to "
            f"redis://localhost:6379/0.\n{error}"
        ) from error


def delete_prefixed_keys() -> None:
    keys = list(get_redis().scan_iter(build_redis_key("*"), count=1000))
    if keys:
        get_redis().delete(*keys)
