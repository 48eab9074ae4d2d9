"""The App Store Server API: https://developer.apple.com/documentation/appstoreserverapi."""

import time
from http import HTTPStatus
from typing import Annotated, Any
from urllib.parse import quote
from uuid import UUID

import httpx
import jwt
from django.conf import settings
from pydantic import AwareDatetime, BeforeValidator

from subscriptions.stores.base import (
    STORE_TIMEOUT_SEC,
    StoreModel,
    StoreSubscription,
    build_invalid_purchase_error,
    get_status,
)

# The other statuses are expired (2), billing retry (3) and revoked (5).
STATUS_ACTIVE = 1
STATUS_GRACE_PERIOD = 4
API_TOKEN_LIFETIME_SEC = 300


def decode_payload(signed_payload: str) -> dict[str, Any]:
    # The payload comes from Apple over TLS and never from a client, so TLS authenticates it.
    return jwt.decode(signed_payload, options={"verify_signature": False})


class Transaction(StoreModel):
    original_transaction_id: str
    bundle_id: str
    product_id: str
    expires_date: AwareDatetime
    offer_discount_type: str | None = None
    app_account_token: UUID | None = None


class RenewalInfo(StoreModel):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class LastTransaction(StoreModel):
    status: int
    signed_transaction_info: Annotated[Transaction, BeforeValidator(decode_payload)]
    signed_renewal_info: Annotated[RenewalInfo, BeforeValidator(decode_payload)]


class SubscriptionGroup(StoreModel):
    last_transactions: list[LastTransaction]


class StatusResponse(StoreModel):
    data: list[SubscriptionGroup]


def is_calls_subscription(transaction: Transaction) -> bool:
    return (
        transaction.bundle_id == settings.IOS_BUNDLE_ID
        and transaction.product_id == settings.SUBSCRIPTION_PRODUCT_ID
    )


def convert_subscription(item: LastTransaction) -> StoreSubscription:
    transaction, renewal = item.signed_transaction_info, item.signed_renewal_info
    is_in_grace_period = item.status == STATUS_GRACE_PERIOD
    grace_period_end = renewal.grace_period_expires_date if is_in_grace_period else None
    return StoreSubscription(
        original_transaction_id=transaction.original_transaction_id,
        status=get_status(
            has_access=item.status == STATUS_ACTIVE or is_in_grace_period,
            is_trial=transaction.offer_discount_type == "FREE_TRIAL",
        ),
        expires_at=grace_period_end or transaction.expires_date,
        will_renew=renewal.auto_renew_status,
        purchaser_id=transaction.app_account_token,
    )


def create_api_token() -> str:
    issued_at = int(time.time())
    claims = {
        "iss": settings.APP_STORE_ISSUER_ID,
        "iat": issued_at,
        "exp": issued_at + API_TOKEN_LIFETIME_SEC,
        "aud": "appstoreconnect-v1",
        "bid": settings.IOS_BUNDLE_ID,
    }
    key = jwt.Key.load(settings.APP_STORE_PRIVATE_KEY, "ES256")
    return jwt.encode(claims, key, headers={"kid": settings.APP_STORE_KEY_ID})


class AppStoreClient:
    def __init__(self) -> None:
        self._http = httpx.Client(timeout=STORE_TIMEOUT_SEC)

    def fetch_subscription(self, token: str) -> StoreSubscription:
        response = self._request_from_either_environment(token)
        if response.status_code in {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND}:
            raise build_invalid_purchase_error()
        statuses = StatusResponse.model_validate_json(response.raise_for_status().content)
        subscriptions = [
            convert_subscription(item)
            for group in statuses.data
            for item in group.last_transactions
            if is_calls_subscription(item.signed_transaction_info)
        ]
        if not subscriptions:
            raise build_invalid_purchase_error()
        return max(subscriptions, key=lambda subscription: subscription.expires_at)

    def _request_from_either_environment(self, transaction_id: str) -> httpx.Response:
        """App Review and TestFlight buy in the sandbox, but use the production server."""
        response = self._request_statuses(settings.APP_STORE_PRODUCTION_URL, transaction_id)
        # Production answers 401 to every request until the app's first release.
        if response.status_code not in {HTTPStatus.NOT_FOUND, HTTPStatus.UNAUTHORIZED}:
            return response
        fallback = self._request_statuses(settings.APP_STORE_SANDBOX_URL, transaction_id)
        return response if fallback.status_code == HTTPStatus.NOT_FOUND else fallback

    def _request_statuses(self, base_url: str, transaction_id: str) -> httpx.Response:
        return self._http.get(
            f"{base_url}/inApps/v1/subscriptions/{quote(transaction_id, safe='')}",
            headers={"Authorization": f"Bearer {create_api_token()}"},
        )
