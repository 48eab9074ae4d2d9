"""The APNs provider API, as Apple's documentation describes it."""

import time
from dataclasses import dataclass

import jwt
from starlette.applications import Starlette
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from testing.mock_server import MockServer
from testing.store_credentials import APNS_KEY, STORE_CREDENTIALS


@dataclass
class ApnsRequest:
    environment: str
    device_token: str
    http_version: str
    client_port: int
    headers: dict
    payload: dict


def find_token_problem(authorization_header):
    token = authorization_header.removeprefix("bearer ")
    try:
        claims = jwt.decode(
            token,
            jwt.Key.load(APNS_KEY.public_key(), "ES256"),
            issuer=STORE_CREDENTIALS["APNS_TEAM_ID"],
        )
    except jwt.InvalidTokenError:
        return "InvalidProviderToken"
    if jwt.get_unverified_header(token)["kid"] != STORE_CREDENTIALS["APNS_KEY_ID"]:
        return "InvalidProviderToken"
    return "ExpiredProviderToken" if time.time() - claims["iat"] > 3600 else None


class MockApns(MockServer):
    def __init__(self):
        self.requests = []
        self.accepted_requests = []
        self._queued_refusals = []
        route = Route("/{environment}/3/device/{device_token}", self._handle_push, methods=["POST"])
        super().__init__(Starlette(routes=[route]))

    def refuse_next_request(self, status, reason, **fields):
        self._queued_refusals.append(JSONResponse({"reason": reason, **fields}, status))

    async def _handle_push(self, request):
        self.requests.append(
            ApnsRequest(
                **request.path_params,
                http_version=request.scope["http_version"],
                client_port=request.client.port,
                headers=dict(request.headers),
                payload=await request.json(),
            )
        )
        if reason := find_token_problem(request.headers["authorization"]):
            return JSONResponse({"reason": reason}, 403)
        if self._queued_refusals:
            return self._queued_refusals.pop(0)
        self.accepted_requests.append(self.requests[-1])
        return Response()
