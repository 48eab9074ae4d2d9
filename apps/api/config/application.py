from django.core.handlers.asgi import ASGIHandler

from blobs.asgi import UploadGuardMiddleware, get_body_limit
from core.asgi import Application, BodyLimitMiddleware
from push.asgi import PushStreamMiddleware
from realtime.application import add_socket_server


def create_application() -> Application:
    http_application = PushStreamMiddleware(UploadGuardMiddleware(ASGIHandler()))
    return add_socket_server(BodyLimitMiddleware(http_application, get_body_limit))
