from typing import Any

import psycopg
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from psycopg import sql

from dev.servers import connect_to_maintenance_database, require_redis


class Command(BaseCommand):
    help = "Create the database that DATABASE_URL names, unless it exists, and migrate it."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        name = connection.settings_dict["NAME"]
        with connect_to_maintenance_database() as server:
            require_redis()
            if not server.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
                try:
                    server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
                except psycopg.errors.InsufficientPrivilege as error:
                    raise CommandError(
                        f"The role in DATABASE_URL needs CREATEDB to create the database {name}."
                    ) from error
        call_command("migrate", verbosity=0)
