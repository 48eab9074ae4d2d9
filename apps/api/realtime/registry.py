"""The authenticated sockets of this process."""

import asyncio
from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

import socketio

from realtime.emitter import get_room_name
from realtime.pacing import SocketPacer, TokenBucket

MAX_CONCURRENT_PUBLISHES = 16


@dataclass(slots=True)
class AccountState:
    """Outlives a socket, so that reconnecting does not refill the bucket."""

    bucket: TokenBucket = field(default_factory=TokenBucket)
    # Orders the presence changes of a closing socket and of its successor.
    presence_lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    sid: str | None = None


@dataclass(slots=True)
class Connection:
    sid: str
    session_id: UUID
    account_id: UUID
    account: AccountState
    pacer: SocketPacer
    # An upper bound of the account's envelope quota usage, or None until it is first measured.
    used_bytes: int | None = None


class SocketRegistry:
    def __init__(self, server: socketio.AsyncServer) -> None:
        self.connections: dict[str, Connection] = {}
        self.accounts: defaultdict[UUID, AccountState] = defaultdict(AccountState)
        self._server = server
        # Each concurrent publish takes its own Redis connection.
        self._publish_semaphore = asyncio.Semaphore(MAX_CONCURRENT_PUBLISHES)

    async def add_connection(self, connection: Connection) -> None:
        self.connections[connection.sid] = connection
        connection.account.sid = connection.sid
        connection.pacer.bucket = connection.account.bucket
        await self._server.enter_room(connection.sid, get_room_name(connection.account_id))

    def remove_connection(self, sid: str) -> Connection:
        connection = self.connections.pop(sid)
        connection.pacer.bucket = None
        if connection.account.sid == sid:
            connection.account.sid = None
        return connection

    def remove_idle_accounts(self) -> None:
        for account_id, state in list(self.accounts.items()):
            if state.sid is None and state.bucket.is_full() and not state.presence_lock.locked():
                del self.accounts[account_id]

    async def emit_to_account(
        self, account_id: UUID, event: str, payload: Mapping[str, Any]
    ) -> None:
        state = self.accounts.get(account_id)
        if state and state.sid:
            await self._server.emit(event, payload, to=state.sid, ignore_queue=True)
            return
        async with self._publish_semaphore:
            await self._server.emit(event, payload, to=get_room_name(account_id))
