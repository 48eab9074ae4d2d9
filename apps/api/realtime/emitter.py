"""Reaches a socket in any server process from synchronous code, such as a view or a task.

Delivery is best effort: the app refetches each state when it connects.
"""

from collections.abc import Mapping
from functools import cache
from typing import Any
from uuid import UUID

import socketio
from django.conf import settings
from django.db import transaction

from core.redis import REDIS_TIMEOUT_SEC, build_redis_key
from realtime import codec
from realtime.presence import find_current_sid


def get_channel_name() -> str:
    return build_redis_key("socketio")


def get_room_name(account_id: UUID) -> str:
    return account_id.hex


@cache
def get_publisher() -> socketio.Server:
    manager = socketio.RedisManager(
        settings.REDIS_URL,
        channel=get_channel_name(),
        write_only=True,
        json=codec,
        redis_options={
            "socket_connect_timeout": REDIS_TIMEOUT_SEC,
            "socket_timeout": REDIS_TIMEOUT_SEC,
        },
    )
    return socketio.Server(
        client_manager=manager, async_mode="threading", serializer=codec.JsonPacket
    )


def emit_to_account(account_id: UUID, event: str, payload: Mapping[str, Any]) -> None:
    """Emit when the current transaction commits, or at once outside a transaction."""
    transaction.on_commit(
        lambda: get_publisher().emit(event, payload, to=get_room_name(account_id)), robust=True
    )


def disconnect_account(account_id: UUID) -> None:
    """Close the account's socket when the current transaction commits."""

    def disconnect_socket() -> None:
        if sid := find_current_sid(account_id):
            get_publisher().disconnect(sid)

    transaction.on_commit(disconnect_socket, robust=True)
