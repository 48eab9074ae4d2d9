"""A store that sells the subscription for no money, and renews it as the clock advances."""

import secrets
from datetime import datetime, timedelta
from typing import cast
from uuid import UUID

from django.utils import timezone
from pydantic import BaseModel

from core.redis import build_redis_key, get_redis
from subscriptions.stores.base import StoreSubscription, build_invalid_purchase_error, get_status

BILLING_PERIOD = timedelta(days=30)


class Purchase(BaseModel):
    account_id: UUID
    is_trial: bool
    started_at: datetime
    # Set once the subscription no longer renews.
    ends_at: datetime | None = None

    def get_period_end(self) -> datetime:
        period_count = (timezone.now() - self.started_at) // BILLING_PERIOD + 1
        return self.ends_at or self.started_at + period_count * BILLING_PERIOD


def save_purchase(token: str, purchase: Purchase) -> None:
    get_redis().set(build_redis_key("dev", "purchase", token), purchase.model_dump_json())


def load_purchase(token: str) -> Purchase:
    stored = cast("str | None", get_redis().get(build_redis_key("dev", "purchase", token)))
    if stored is None:
        raise build_invalid_purchase_error()
    return Purchase.model_validate_json(stored)


def create_purchase(account_id: UUID, *, is_trial: bool) -> str:
    token = secrets.token_hex(16)
    purchase = Purchase(account_id=account_id, is_trial=is_trial, started_at=timezone.now())
    save_purchase(token, purchase)
    return token


def cancel_purchase(token: str) -> None:
    purchase = load_purchase(token)
    purchase.ends_at = purchase.get_period_end()
    save_purchase(token, purchase)


class DevStoreClient:
    def fetch_subscription(self, token: str) -> StoreSubscription:
        purchase = load_purchase(token)
        expires_at = purchase.get_period_end()
        return StoreSubscription(
            original_transaction_id=token,
            status=get_status(
                has_access=expires_at > timezone.now(),
                is_trial=purchase.is_trial and expires_at <= purchase.started_at + BILLING_PERIOD,
            ),
            expires_at=expires_at,
            will_renew=purchase.ends_at is None,
            purchaser_id=purchase.account_id,
        )
