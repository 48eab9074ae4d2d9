"""purchases.subscriptionsv2.get and service account OAuth, as Google documents them."""

import secrets
from datetime import timedelta
from urllib.parse import parse_qsl

import jwt
from django.utils import timezone
from starlette.applications import Starlette
from starlette.responses import JSONResponse
from starlette.routing import Route

from testing.mock_server import MockServer
from testing.store_credentials import GOOGLE_PLAY_KEY, STORE_CREDENTIALS

PURCHASE_TOKEN = "abcdefghijklmnop.AO-J1Oy_example-token"
PURCHASE_PATH = (
    "/androidpublisher/v3/applications/app.twonook/purchases/subscriptionsv2/tokens/{token}"
)


def build_error_response(status):
    return JSONResponse({"error": {"code": status, "message": "Refused."}}, status)


class MockGooglePlay(MockServer):
    def __init__(self):
        self.access_tokens = []
        self.forced_response = None
        self._purchase = None
        routes = [
            Route("/token", self._issue_access_token, methods=["POST"]),
            Route(PURCHASE_PATH, self._get_purchase),
        ]
        super().__init__(Starlette(routes=routes))

    def set_subscription(self, state="ACTIVE", *, days_left=30, account_id=None, **item_fields):
        item = {
            "productId": "app.twonook.calls.monthly",
            "autoRenewingPlan": {"autoRenewEnabled": True},
            "offerPhase": {"basePrice": {}},
            **item_fields,
        }
        if days_left is not None:
            expiry_time = timezone.now() + timedelta(days=days_left)
            item["expiryTime"] = expiry_time.strftime("%Y-%m-%dT%H:%M:%S.%f000Z")
        self._purchase = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "lineItems": [item],
        }
        if account_id:
            identifiers = {"obfuscatedExternalAccountId": str(account_id)}
            self._purchase["externalAccountIdentifiers"] = identifiers

    async def _issue_access_token(self, request):
        form = dict(parse_qsl((await request.body()).decode()))
        try:
            claims = jwt.decode(
                form["assertion"],
                jwt.Key.load(GOOGLE_PLAY_KEY.public_key(), "RS256"),
                audience=f"{self.url}/token",
                issuer=STORE_CREDENTIALS["GOOGLE_PLAY_CLIENT_EMAIL"],
                options={"require": ["iat", "exp"]},
            )
        except jwt.InvalidTokenError:
            return JSONResponse({"error": "invalid_grant"}, 400)
        if form["grant_type"] != "urn:ietf:params:oauth:grant-type:jwt-bearer":
            return JSONResponse({"error": "unsupported_grant_type"}, 400)
        if claims["scope"] != "https://www.googleapis.com/auth/androidpublisher":
            return JSONResponse({"error": "invalid_scope"}, 400)
        self.access_tokens.append(secrets.token_urlsafe())
        return JSONResponse(
            {"access_token": self.access_tokens[-1], "token_type": "Bearer", "expires_in": 3599}
        )

    async def _get_purchase(self, request):
        if self.forced_response:
            return self.forced_response
        if request.headers["authorization"].removeprefix("Bearer ") not in self.access_tokens:
            return build_error_response(401)
        if request.path_params["token"] != PURCHASE_TOKEN or self._purchase is None:
            return build_error_response(400)
        return JSONResponse(self._purchase)
