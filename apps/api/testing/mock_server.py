import asyncio
import socket
from threading import Event, Thread

from hypercorn.asyncio import serve
from hypercorn.config import Config

from testing.waiting import TIMEOUT_SEC


class MockServer:
    """An ASGI application on a loopback port. It speaks HTTP/1.1 and cleartext HTTP/2."""

    def __init__(self, application):
        listener = socket.create_server(("127.0.0.1", 0))
        self.url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        config = Config.from_mapping(
            bind=[f"fd://{listener.detach()}"], errorlog=None, graceful_timeout=0
        )
        self._stop_requested = Event()
        coroutine = serve(application, config, shutdown_trigger=self._wait_for_stop)
        self._thread = Thread(target=asyncio.run, args=[coroutine], daemon=True)
        self._thread.start()

    def stop(self):
        self._stop_requested.set()
        self._thread.join(TIMEOUT_SEC)

    async def _wait_for_stop(self):
        await asyncio.to_thread(self._stop_requested.wait)
