from typing import Any

from django.core.files.storage import default_storage
from django.core.management.base import BaseCommand
from django.db import connection
from psycopg import sql

from blobs.models import Blob
from core.database import get_pool, release_connection
from dev.servers import connect_to_maintenance_database, delete_prefixed_keys, require_redis


class Command(BaseCommand):
    help = "Drop the database that DATABASE_URL names, with its blobs and its Redis keys."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        name = connection.settings_dict["NAME"]
        with connect_to_maintenance_database() as server:
            require_redis()
            if server.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
                if Blob._meta.db_table in connection.introspection.table_names():
                    for blob in Blob.objects.only("id"):
                        default_storage.delete(blob.storage_name)
                release_connection()
                get_pool().close()
                server.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))
        delete_prefixed_keys()
