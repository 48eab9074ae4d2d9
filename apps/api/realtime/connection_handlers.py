"""A socket's life cycle: the handshake, presence and periodic revalidation."""

import asyncio
import logging
from typing import Any
from uuid import UUID

import socketio

from accounts.authentication import authenticate_token, require_active_session
from accounts.models import Session
from core.database import run_in_thread
from core.error_handlers import OUTAGE_ERRORS, convert_exception
from core.errors import ApiError, ErrorCode
from core.rate_limits import enforce_rate_limit
from envelopes.participants import load_participants
from pairs.selectors import find_partner_id
from realtime import presence
from realtime.registry import Connection, SocketRegistry

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SEC = presence.PRESENCE_TTL_SEC / 3


def authenticate_handshake(auth: object) -> Session:
    match auth:
        case {"token": str(token)}:
            session = authenticate_token(token)
            enforce_rate_limit("socket_handshake_per_account", session.account_id)
            return session
    raise ApiError(ErrorCode.NOT_AUTHENTICATED, "auth.token must be a session token.")


def confirm_session(connection: Connection) -> UUID | None:
    """Check the session of a socket that has claimed presence, and return its partner's id.

    A revocation that committed before the claim could not find the socket to close it.
    """
    participants = load_participants([connection.session_id])
    return require_active_session(participants.get(connection.session_id)).partner_id


def find_stale_sids(connections: list[Connection]) -> list[str]:
    """Renew presence, and return the sockets whose disconnection Redis failed to deliver."""
    sessions = Session.objects.filter(id__in=[item.session_id for item in connections])
    active_ids = set(sessions.filter(replaced_at=None).values_list("id", flat=True))
    # Connections are in order of arrival, so the newest one of each account remains.
    current = {item.account_id: item.sid for item in connections if item.session_id in active_ids}
    stale_sids = [item.sid for item in connections if current.get(item.account_id) != item.sid]
    return stale_sids + presence.renew_presence(current)


class ConnectionHandlers:
    def __init__(self, server: socketio.AsyncServer, registry: SocketRegistry) -> None:
        self._server = server
        self._registry = registry
        self._tasks: set[asyncio.Task[None]] = set()

    async def handle_connect(self, sid: str, environ: dict[str, Any], auth: object) -> None:
        try:
            session = await run_in_thread(authenticate_handshake, auth)
            account = self._registry.accounts[session.account_id]
            pacer = environ["asgi.scope"]["pacer"]
            connection = Connection(sid, session.id, session.account_id, account, pacer)
            await self._make_current(connection)
            partner_id = await run_in_thread(confirm_session, connection)
        except Exception as error:
            if sid in self._registry.connections:
                await self.handle_disconnect(sid)
            refusal = convert_exception(error)
            raise socketio.exceptions.ConnectionRefusedError(
                refusal.code, refusal.build_body()
            ) from error

        if partner_id:
            # As a task, so that the events follow the handshake's answer.
            task = asyncio.create_task(self._exchange_presence(connection, partner_id))
            self._tasks.add(task)
            task.add_done_callback(self._tasks.discard)

    async def handle_disconnect(self, sid: str, reason: str | None = None) -> None:
        connection = self._registry.remove_connection(sid)
        try:
            async with connection.account.presence_lock:
                if not await run_in_thread(presence.release_presence, connection.account_id, sid):
                    return
                if partner_id := await run_in_thread(find_partner_id, connection.account_id):
                    await self._registry.emit_to_account(partner_id, "presence", {"online": False})
        except OUTAGE_ERRORS as error:
            logger.warning("Could not release presence: %r", error)

    async def run_heartbeat(self) -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SEC)
            self._registry.remove_idle_accounts()
            try:
                await self.close_stale_sockets()
            except Exception:
                logger.exception("Could not revalidate the sockets")

    async def close_stale_sockets(self) -> None:
        for sid in await run_in_thread(find_stale_sids, list(self._registry.connections.values())):
            await self._server.disconnect(sid, ignore_queue=True)

    async def _make_current(self, connection: Connection) -> None:
        """Route the account's events to this socket, and close its previous one in any process."""
        async with connection.account.presence_lock:
            recorded_sid = await run_in_thread(
                presence.claim_presence, connection.account_id, connection.sid
            )
            previous_sids = {recorded_sid, connection.account.sid} - {None}
            await self._registry.add_connection(connection)
        for sid in previous_sids:
            await self._server.disconnect(sid)

    async def _exchange_presence(self, connection: Connection, partner_id: UUID) -> None:
        try:
            async with connection.account.presence_lock:
                if connection.account.sid != connection.sid:
                    return
                await self._registry.emit_to_account(partner_id, "presence", {"online": True})
            # Read again after each emit, which may have overtaken the partner's own newer event.
            reported = None
            while (online := await run_in_thread(presence.is_online, partner_id)) != reported:
                await self._registry.emit_to_account(
                    connection.account_id, "presence", {"online": online}
                )
                reported = online
        except OUTAGE_ERRORS as error:
            logger.warning("Could not exchange presence: %r", error)
