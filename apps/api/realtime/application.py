import asyncio
import re

import socketio
from django.conf import settings

from core.asgi import Application
from core.redis import REDIS_TIMEOUT_SEC
from realtime import codec
from realtime.connection_handlers import ConnectionHandlers
from realtime.emitter import get_channel_name
from realtime.envelope_handlers import EnvelopeHandlers, handle_unknown_event
from realtime.pacing import PacingMiddleware
from realtime.registry import SocketRegistry


def is_origin_allowed(origin: str | None) -> bool:
    return origin == settings.PUBLIC_URL or any(
        re.fullmatch(pattern, origin or "") for pattern in settings.SOCKET_ORIGIN_PATTERNS
    )


def create_server() -> socketio.AsyncServer:
    manager = socketio.AsyncRedisManager(
        settings.REDIS_URL,
        channel=get_channel_name(),
        redis_options={"socket_connect_timeout": REDIS_TIMEOUT_SEC, "socket_keepalive": True},
    )
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=manager,
        transports=["websocket"],
        cors_allowed_origins=is_origin_allowed,
        max_http_buffer_size=settings.SOCKET_MAX_FRAME_BYTES,
        serializer=codec.JsonPacket,
        json=codec,
        # A socket's events run one at a time, which keeps their order and bounds its queued work.
        async_handlers=False,
    )


def add_socket_server(http_application: Application) -> Application:
    """Serve Socket.IO at /socket.io, and everything else with `http_application`."""
    server = create_server()
    registry = SocketRegistry(server)
    connections = ConnectionHandlers(server, registry)
    envelopes = EnvelopeHandlers(registry)

    server.on("connect", connections.handle_connect)
    server.on("disconnect", connections.handle_disconnect)
    server.on("envelope:send", envelopes.handle_send)
    server.on("envelope:unsend", envelopes.handle_unsend)
    server.on("envelope:sync", envelopes.handle_sync)
    server.on("*", handle_unknown_event)

    tasks: list[asyncio.Task[None]] = []

    async def start_tasks() -> None:
        tasks.append(asyncio.create_task(connections.run_heartbeat()))

    async def stop_tasks() -> None:
        for task in tasks:
            task.cancel()
        await server.shutdown()
        await envelopes.close()

    return PacingMiddleware(
        socketio.ASGIApp(server, http_application, on_startup=start_tasks, on_shutdown=stop_tasks)
    )
