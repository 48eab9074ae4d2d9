from argparse import ArgumentParser
from typing import Any

import uvicorn
from django.conf import settings
from django.core.management.base import BaseCommand


class Command(BaseCommand):
    help = "Serve the HTTP API and Socket.IO from one uvicorn process."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--host", default="127.0.0.1")
        parser.add_argument("--port", type=int, default=8000)
        parser.add_argument("--reload", action="store_true", help="Restart when source changes.")

    def handle(self, *args: Any, host: str, port: int, reload: bool, **options: Any) -> None:
        uvicorn.run(
            settings.UVICORN_APPLICATION,
            host=host,
            port=port,
            reload=reload,
            forwarded_allow_ips=settings.TRUSTED_PROXY_IPS,
            **settings.UVICORN_OPTIONS,
        )
