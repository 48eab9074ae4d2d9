"""The Google Play Developer API: https://developers.google.com/android-publisher."""

import time
from http import HTTPStatus
from typing import Any
from urllib.parse import quote
from uuid import UUID

import httpx
import jwt
from django.conf import settings
from pydantic import AwareDatetime, BaseModel

from core.errors import ApiError, ErrorCode
from subscriptions.stores.base import (
    STORE_TIMEOUT_SEC,
    StoreModel,
    StoreSubscription,
    build_invalid_purchase_error,
    get_status,
)

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME_SEC = 300
ACCESS_TOKEN_MARGIN_SEC = 60

STATE_PENDING = "SUBSCRIPTION_STATE_PENDING"
# A cancelled subscription lasts until it expires. A revoked one is reported as expired.
STATES_WITH_ACCESS = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}
# 410 is the answer for a subscription that expired more than 60 days ago.
INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}


class AutoRenewingPlan(StoreModel):
    auto_renew_enabled: bool = False


class LineItem(StoreModel):
    product_id: str
    # Absent until the first payment. Google Play extends it during a grace period.
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()
    offer_phase: dict[str, Any] = {}


class AccountIdentifiers(StoreModel):
    obfuscated_external_account_id: UUID | None = None


class SubscriptionPurchase(StoreModel):
    subscription_state: str
    line_items: list[LineItem]
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class AccessToken(BaseModel):
    access_token: str
    expires_in: int


def convert_subscription(token: str, purchase: SubscriptionPurchase) -> StoreSubscription:
    if purchase.subscription_state == STATE_PENDING:
        raise ApiError(ErrorCode.PURCHASE_PENDING, "The purchase awaits payment.")
    items_by_product = {item.product_id: item for item in purchase.line_items}
    item = items_by_product.get(settings.SUBSCRIPTION_PRODUCT_ID)
    if item is None or item.expiry_time is None:
        raise build_invalid_purchase_error()
    return StoreSubscription(
        original_transaction_id=token,
        status=get_status(
            has_access=purchase.subscription_state in STATES_WITH_ACCESS,
            is_trial="freeTrial" in item.offer_phase,
        ),
        expires_at=item.expiry_time,
        will_renew=item.auto_renewing_plan.auto_renew_enabled,
        purchaser_id=purchase.external_account_identifiers.obfuscated_external_account_id,
    )


def create_assertion() -> str:
    issued_at = int(time.time())
    claims = {
        "iss": settings.GOOGLE_PLAY_CLIENT_EMAIL,
        "scope": OAUTH_SCOPE,
        "aud": settings.GOOGLE_OAUTH_URL,
        "iat": issued_at,
        "exp": issued_at + ASSERTION_LIFETIME_SEC,
    }
    return jwt.encode(claims, jwt.Key.load(settings.GOOGLE_PLAY_PRIVATE_KEY, "RS256"))


class GooglePlayClient:
    def __init__(self) -> None:
        self._http = httpx.Client(timeout=STORE_TIMEOUT_SEC)
        self._access_token = ""
        self._access_token_expires_at = 0.0

    def fetch_subscription(self, token: str) -> StoreSubscription:
        response = self._http.get(
            f"{settings.GOOGLE_PLAY_API_URL}/androidpublisher/v3"
            f"/applications/{settings.ANDROID_PACKAGE_NAME}"
            f"/purchases/subscriptionsv2/tokens/{quote(token, safe='')}",
            headers={"Authorization": f"Bearer {self._get_access_token()}"},
        )
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise build_invalid_purchase_error()
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self._access_token_expires_at = 0
        purchase = SubscriptionPurchase.model_validate_json(response.raise_for_status().content)
        return convert_subscription(token, purchase)

    def _get_access_token(self) -> str:
        if time.time() >= self._access_token_expires_at:
            response = self._http.post(
                settings.GOOGLE_OAUTH_URL,
                data={"grant_type": OAUTH_GRANT_TYPE, "assertion": create_assertion()},
            )
            grant = AccessToken.model_validate_json(response.raise_for_status().content)
            self._access_token = grant.access_token
            self._access_token_expires_at = time.time() + grant.expires_in - ACCESS_TOKEN_MARGIN_SEC
        return self._access_token
