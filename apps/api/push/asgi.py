"""Serves `GET /push/stream` outside Django, which would hold a thread for each open response."""

import asyncio
import re
from contextlib import AsyncExitStack, suppress

from django.conf import settings

from core.asgi import Application, Receive, Scope, Send, get_header, send_error
from core.database import run_in_thread
from core.error_handlers import convert_exception
from push.stream_events import list_missed_events
from push.stream_router import EventQueue, StreamRouter
from push.tokens import authenticate_stream

STREAM_PATH = "/push/stream"
PING_COMMENT = ": ping\n\n"
RESPONSE_HEADERS = [
    (b"content-type", b"text/event-stream"),
    (b"cache-control", b"no-store"),
    (b"x-accel-buffering", b"no"),
]


def get_last_event_id(scope: Scope) -> int:
    header = get_header(scope, b"last-event-id")
    return int(header) if re.fullmatch("[0-9]{1,20}", header) else 0


async def wait_for_event(queue: EventQueue) -> str | None:
    try:
        async with asyncio.timeout(settings.PUSH_STREAM_PING_INTERVAL_SEC):
            return await queue.get()
    except TimeoutError:
        return PING_COMMENT


async def end_on_disconnect(receive: Receive, queue: EventQueue) -> None:
    while (await receive())["type"] != "http.disconnect":
        pass
    queue.put_nowait(None)


async def send_events(send: Send, missed_events: list[str], queue: EventQueue) -> None:
    await send({"type": "http.response.start", "status": 200, "headers": RESPONSE_HEADERS})
    text: str | None = "".join([PING_COMMENT, *missed_events])
    # uvicorn cancels open responses at shutdown, and would log a traceback for each.
    with suppress(asyncio.CancelledError):
        while text is not None:
            # An event that was published during the connection is both stored and queued.
            if text not in missed_events:
                await send({"type": "http.response.body", "body": text.encode(), "more_body": True})
            text = await wait_for_event(queue)
    await send({"type": "http.response.body"})


class PushStreamMiddleware:
    def __init__(self, application: Application) -> None:
        self._application = application
        self._router = StreamRouter()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("method") == "GET" and scope["path"] == STREAM_PATH:
            await self._serve_stream(scope, receive, send)
        else:
            await self._application(scope, receive, send)

    async def _serve_stream(self, scope: Scope, receive: Receive, send: Send) -> None:
        authorization_header = get_header(scope, b"authorization")
        last_event_id = get_last_event_id(scope)
        async with AsyncExitStack() as stack:
            try:
                session_id = await run_in_thread(authenticate_stream, authorization_header)
                queue = await stack.enter_async_context(self._router.open_queue(session_id))
                missed_events = await run_in_thread(list_missed_events, session_id, last_event_id)
            except Exception as error:  # noqa: BLE001
                await send_error(send, convert_exception(error))
                return

            stack.callback(asyncio.create_task(end_on_disconnect(receive, queue)).cancel)
            await send_events(send, missed_events, queue)
