"""Adds CORS for the browser preview, outside Django so that early upload refusals get it too."""

from django.conf import settings
from starlette.middleware.cors import CORSMiddleware

from config import asgi
from dev.clock import clock

clock.apply_stored_offset()

application = CORSMiddleware(
    asgi.application,
    allow_origin_regex="|".join(settings.SOCKET_ORIGIN_PATTERNS),
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Retry-After"],
)
