import socket
from threading import Thread

import uvicorn
from django.conf import settings

from config.application import create_application
from testing.waiting import TIMEOUT_SEC, wait_until


class ServerThread:
    """The real ASGI application under uvicorn, on a loopback port."""

    def __init__(self):
        listener = socket.create_server(("127.0.0.1", 0))
        self.address = listener.getsockname()
        self.url = f"http://127.0.0.1:{self.address[1]}"
        self._server = uvicorn.Server(
            uvicorn.Config(create_application(), **settings.UVICORN_OPTIONS)
        )
        self._thread = Thread(target=self._server.run, args=([listener],), daemon=True)
        self._thread.start()
        wait_until(lambda: self._server.started)

    def stop(self):
        self._server.should_exit = True
        self._thread.join(TIMEOUT_SEC)
