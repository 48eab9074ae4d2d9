"""Flood control for sockets.

Work costs an account units from its token bucket. While the bucket is in debt, the server does
not read the account's socket, so TCP slows the sender and nothing has to be parsed or refused.
"""

import asyncio
import time

from django.conf import settings

from core.asgi import Application, Message, Receive, Scope, Send

BYTES_PER_COST_UNIT = 16 * 1024
MAX_UNAUTHENTICATED_FRAMES = 5
POLICY_VIOLATION_CLOSE_CODE = 1008


class TokenBucket:
    def __init__(self) -> None:
        self._rate = settings.SOCKET_COST_PER_SECOND
        self._burst_sec = settings.SOCKET_COST_BURST / self._rate
        self._full_at = time.monotonic()

    def charge_cost(self, cost: float) -> None:
        self._full_at = max(self._full_at, time.monotonic()) + cost / self._rate

    def get_debt_sec(self) -> float:
        return max(0.0, self._full_at - time.monotonic() - self._burst_sec)

    def is_full(self) -> bool:
        return self._full_at <= time.monotonic()


class SocketPacer:
    """Reads one WebSocket's frames. It has a bucket only while the socket is authenticated."""

    def __init__(self, receive: Receive) -> None:
        self.bucket: TokenBucket | None = None
        self._receive = receive
        self._unauthenticated_frame_count = 0

    async def receive_frame(self) -> Message:
        while self.bucket and (debt_sec := self.bucket.get_debt_sec()):  # noqa: ASYNC110
            await asyncio.sleep(debt_sec)
        message = await self._receive()
        if self.bucket:
            size = len(message.get("text") or message.get("bytes") or "")
            self.bucket.charge_cost(1 + size / BYTES_PER_COST_UNIT)
            return message
        self._unauthenticated_frame_count += 1
        if self._unauthenticated_frame_count > MAX_UNAUTHENTICATED_FRAMES:
            return {"type": "websocket.disconnect", "code": POLICY_VIOLATION_CLOSE_CODE}
        return message


class PacingMiddleware:
    def __init__(self, application: Application) -> None:
        self._application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket":
            scope["pacer"] = pacer = SocketPacer(receive)
            receive = pacer.receive_frame
        await self._application(scope, receive, send)
