"""Get All Subscription Statuses, as the App Store Server API's documentation describes it."""

from datetime import timedelta

import jwt
from django.utils import timezone
from starlette.applications import Starlette
from starlette.responses import JSONResponse, PlainTextResponse
from starlette.routing import Route

from testing.mock_server import MockServer
from testing.store_credentials import APP_STORE_KEY, STORE_CREDENTIALS

ACTIVE, EXPIRED, BILLING_RETRY, GRACE_PERIOD, REVOKED = range(1, 6)
TRANSACTION_ID = "2000000123456789"
RENEWAL_TRANSACTION_ID = "2000000987654321"
SIGNING_KEY = jwt.Key.load(APP_STORE_KEY, "ES256")


def get_timestamp_ms(*, days):
    return int((timezone.now() + timedelta(days=days)).timestamp() * 1000)


def is_authorized(header):
    token = header.removeprefix("Bearer ")
    try:
        claims = jwt.decode(
            token,
            jwt.Key.load(APP_STORE_KEY.public_key(), "ES256"),
            audience="appstoreconnect-v1",
            issuer=STORE_CREDENTIALS["APP_STORE_ISSUER_ID"],
        )
    except jwt.InvalidTokenError:
        return False
    expected_header = {"alg": "ES256", "typ": "JWT", "kid": STORE_CREDENTIALS["APP_STORE_KEY_ID"]}
    return (
        jwt.get_unverified_header(token) == expected_header
        and claims["bid"] == "app.twonook"
        and claims["exp"] - claims["iat"] <= 3600
    )


class MockAppStore(MockServer):
    def __init__(self):
        self.environment = "Production"
        self.is_app_released = True
        self.forced_response = None
        self.request_count = 0
        self._last_transaction = None
        path = "/{environment}/inApps/v1/subscriptions/{transaction_id}"
        super().__init__(Starlette(routes=[Route(path, self._get_statuses)]))

    def set_subscription(self, status=ACTIVE, *, days_left=30, renewal=None, **transaction_fields):
        transaction = {
            "transactionId": RENEWAL_TRANSACTION_ID,
            "originalTransactionId": TRANSACTION_ID,
            "bundleId": "app.twonook",
            "productId": "app.twonook.calls.monthly",
            "type": "Auto-Renewable Subscription",
            "purchaseDate": get_timestamp_ms(days=days_left - 30),
            "expiresDate": get_timestamp_ms(days=days_left),
            **transaction_fields,
        }
        renewal_info = {"originalTransactionId": TRANSACTION_ID, "autoRenewStatus": 1}
        self._last_transaction = {
            "originalTransactionId": TRANSACTION_ID,
            "status": status,
            "signedTransactionInfo": jwt.encode(transaction, SIGNING_KEY),
            "signedRenewalInfo": jwt.encode(renewal_info | (renewal or {}), SIGNING_KEY),
        }

    async def _get_statuses(self, request):
        self.request_count += 1
        environment, transaction_id = request.path_params.values()
        is_available = self.is_app_released or environment == "Sandbox"
        if self.forced_response:
            return self.forced_response
        if not (is_available and is_authorized(request.headers["authorization"])):
            return PlainTextResponse("Unauthenticated", 401)
        if not transaction_id.isdigit():
            return JSONResponse({"errorCode": 4000006}, 400)
        is_known = transaction_id in {TRANSACTION_ID, RENEWAL_TRANSACTION_ID}
        if not (is_known and self._last_transaction and environment == self.environment):
            return JSONResponse({"errorCode": 4040010}, 404)
        group = {"subscriptionGroupIdentifier": "1", "lastTransactions": [self._last_transaction]}
        return JSONResponse(
            {"environment": environment, "bundleId": "app.twonook", "data": [group]}
        )
