from collections.abc import Awaitable, Callable, MutableMapping
from typing import Any

import orjson

from core.errors import ApiError, ErrorCode

Scope = MutableMapping[str, Any]
Message = MutableMapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[[Any, Any, Any], Awaitable[None]]

MAX_JSON_BODY_BYTES = 64 * 1024


def get_header(scope: Scope, name: bytes) -> str:
    return next((value.decode("latin-1") for key, value in scope["headers"] if key == name), "")


def get_content_length(scope: Scope) -> int:
    """Return the declared body length, which is 0 for a chunked request."""
    return int(get_header(scope, b"content-length") or 0)


async def send_error(send: Send, error: ApiError) -> None:
    body = orjson.dumps(error.build_body())
    headers = {
        "Content-Type": "application/json",
        "Content-Length": str(len(body)),
        **error.build_headers(),
    }
    encoded_headers = [(name.encode(), value.encode()) for name, value in headers.items()]
    await send({"type": "http.response.start", "status": error.status, "headers": encoded_headers})
    await send({"type": "http.response.body", "body": body})


class BodyLimitMiddleware:
    """Refuses an oversized body. Django would spool all of it before any view could."""

    def __init__(self, application: Application, get_limit: Callable[[Scope], int]) -> None:
        self._application = application
        self._get_limit = get_limit

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket":
            await send({"type": "websocket.close"})
            return

        limit = self._get_limit(scope)
        refusal = ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"The body exceeds {limit} bytes.")
        if get_content_length(scope) > limit:
            await send_error(send, refusal)
            return

        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count <= limit:
                return message
            await send_error(send, refusal)
            # Django discards a request whose client disconnects, and sends no response.
            return {"type": "http.disconnect"}

        await self._application(scope, receive_within_limit, send)
