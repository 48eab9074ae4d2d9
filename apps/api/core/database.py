from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Any, ParamSpec, TypeVar, cast

from asgiref.sync import sync_to_async
from django.db import connection
from django.db.models import QuerySet
from psycopg_pool import ConnectionPool

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

DELETE_BATCH_SIZE = 1000
PREPARE_AFTER_EXECUTIONS = 5


def get_pool() -> ConnectionPool:
    return cast(ConnectionPool, connection.pool)  # type: ignore[attr-defined]


def release_connection() -> None:
    """Return this thread's connection to the pool. The next query takes one again."""
    connection.close()


@contextmanager
def prepare_statements() -> Iterator[None]:
    """Let PostgreSQL reuse the plans of the block's repeated queries.

    It is not the default, because a plan made for an empty table can scan a full one.
    """
    connection.ensure_connection()
    driver_connection = connection.connection
    driver_connection.prepare_threshold = PREPARE_AFTER_EXECUTIONS
    try:
        yield
    finally:
        driver_connection.prepare_threshold = None


async def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Run blocking code from async code, then return its database connection to the pool."""

    def run_function() -> Result:
        try:
            return function(*args, **kwargs)
        finally:
            release_connection()

    return await sync_to_async(run_function, thread_sensitive=False)()


def delete_in_batches(queryset: QuerySet[Any]) -> None:
    """Delete the rows with one short transaction for each batch, so that no lock is held long."""
    while primary_keys := list(queryset.values_list("pk", flat=True)[:DELETE_BATCH_SIZE]):
        queryset.filter(pk__in=primary_keys).delete()
