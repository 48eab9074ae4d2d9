from django.core.handlers.asgi import ASGIHandler

from blobs.asgi import UploadGuardMiddleware, get_body_limit
from core.asgi import Application, BodyLimitMiddleware
from realtime.application import add_socket_server


def create_application() -> Application:
    return add_socket_server(
        BodyLimitMiddleware(UploadGuardMiddleware(ASGIHandler()), get_body_limit)
    )
