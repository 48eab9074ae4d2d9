import hashlib
from datetime import datetime
from typing import Protocol, TypeVar

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request

from accounts.models import Account, Session
from core.errors import ApiError, ErrorCode


class SessionState(Protocol):
    @property
    def replaced_at(self) -> datetime | None: ...


AnySession = TypeVar("AnySession", bound=SessionState)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def require_active_session(session: AnySession | None) -> AnySession:
    if session is None:
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "The token belongs to no session.")
    if session.replaced_at is not None:
        raise ApiError(ErrorCode.SESSION_REPLACED, "A newer sign-in revoked the token.")
    return session


def authenticate_token(token: str) -> Session:
    sessions = Session.objects.select_related("account")
    return require_active_session(sessions.filter(token_hash=hash_token(token)).first())


def authenticate_request(authorization_header: str) -> Session:
    scheme, _, token = authorization_header.partition(" ")
    if scheme.lower() != "bearer":
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "Authorization must hold a bearer token.")
    return authenticate_token(token.strip())


class BearerAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[Account, Session]:
        session = authenticate_request(request.META.get("HTTP_AUTHORIZATION", ""))
        return session.account, session


class BearerAuthenticationScheme(OpenApiAuthenticationExtension):
    target_class = BearerAuthentication
    name = "sessionToken"

    def get_security_definition(self, auto_schema: object) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}


def get_session(request: Request) -> Session:
    if not isinstance(request.auth, Session):
        raise NotAuthenticated
    return request.auth


def get_account(request: Request) -> Account:
    return get_session(request).account
