"""Builders for the settings that are derived from other settings."""

from typing import Any

from config.settings.environment import env


def build_databases(url: str, pool_size: int) -> dict[str, dict[str, Any]]:
    if not url:
        return {}
    database = env.db_url_config(url)
    database["CONN_HEALTH_CHECKS"] = True
    database["OPTIONS"] = {
        "connect_timeout": 5,
        "server_side_binding": True,
        "pool": {
            "min_size": 1,
            "max_size": pool_size,
            "max_idle": 30,
            "timeout": 10,
            # Bounds the pool's exponential backoff, so it recovers soon after PostgreSQL does.
            "reconnect_timeout": 3,
        },
        **database.get("OPTIONS", {}),
    }
    return {"default": database}


def build_broker_options(key_prefix: str) -> dict[str, Any]:
    return {"global_keyprefix": f"{key_prefix}:celery:", "socket_connect_timeout": 2}


def build_storages(backend: str, options: dict[str, Any]) -> dict[str, dict[str, Any]]:
    if backend == "storages.backends.s3.S3Storage":
        # Imported here because it is slow to import and large.
        from boto3.s3.transfer import TransferConfig

        # Parallel parts would hold most of an upload in memory.
        options = {"transfer_config": TransferConfig(use_threads=False), **options}
    return {"default": {"BACKEND": backend, "OPTIONS": options}}
