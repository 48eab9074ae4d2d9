from datetime import timedelta
from typing import Any

from django.conf import settings
from django.db import IntegrityError, transaction
from django.utils import timezone

from accounts.models import Account
from accounts.services import lock_accounts
from core.errors import ApiError, ErrorCode
from core.rate_limits import enforce_rate_limit
from subscriptions.models import Entitlement, EntitlementStatus
from subscriptions.stores.base import StoreSubscription
from subscriptions.stores.lookup import fetch_subscription

# The longest time for which a refund can go unnoticed.
MAX_RECORD_AGE = timedelta(hours=6)


def find_entitlement(account: Account) -> Entitlement | None:
    return Entitlement.objects.filter(account=account).first()


def fetch_entitlement(account: Account) -> Entitlement | None:
    """Return the entitlement, verified again if it is stale and the store responds."""
    entitlement = find_entitlement(account)
    if entitlement and is_stale(entitlement) and refresh_entitlement(entitlement):
        return find_entitlement(account)
    return entitlement


def require_entitlement(account: Account) -> None:
    """Raise unless `account` may place a call. Must be called outside a transaction."""
    entitlement = find_entitlement(account)
    if entitlement and (is_stale(entitlement) or not entitlement.is_active):
        if refresh_entitlement(entitlement):
            entitlement = find_entitlement(account)
        elif is_renewal_due(entitlement):
            raise ApiError(ErrorCode.STORE_UNAVAILABLE, "The renewal could not be verified.")
    if entitlement is None or not entitlement.is_active:
        raise ApiError(ErrorCode.SUBSCRIPTION_REQUIRED, "Placing a call requires a subscription.")


def verify_purchase(account: Account, *, store: str, token: str) -> Entitlement:
    """Look `token` up in `store`, and bind its subscription to `account`."""
    enforce_rate_limit("purchase_per_account", account.id)
    subscription = fetch_subscription(store, token)
    in_use_error = ApiError(ErrorCode.PURCHASE_IN_USE, "The purchase belongs to another account.")
    # A purchase made by a deleted account can be restored to a new one.
    if Account.objects.exclude(id=account.id).filter(id__in=[subscription.purchaser_id]).exists():
        raise in_use_error
    try:
        return bind_subscription(account, store, subscription)
    except IntegrityError:
        raise in_use_error from None


@transaction.atomic
def bind_subscription(account: Account, store: str, subscription: StoreSubscription) -> Entitlement:
    lock_accounts(account.id)
    identity = {"store": store, "original_transaction_id": subscription.original_transaction_id}
    if subscription.purchaser_id == account.id:
        # Apple keeps the original transaction id when its user resubscribes from another account.
        Entitlement.objects.filter(**identity).exclude(account=account).delete()

    entitlement = Entitlement(account=account, **identity, **build_verified_fields(subscription))
    other = Entitlement.objects.filter(account=account).exclude(**identity).first()
    if other and get_precedence(other) > get_precedence(entitlement):
        return other
    entitlement.save()
    return entitlement


def refresh_entitlement(entitlement: Entitlement) -> bool:
    """Update the row from the store, and return whether the store responded."""
    token = entitlement.original_transaction_id
    try:
        fields = build_verified_fields(fetch_subscription(entitlement.store, token))
    except ApiError as error:
        if error.code == ErrorCode.STORE_UNAVAILABLE:
            return False
        fields = {"status": EntitlementStatus.EXPIRED, "verified_at": timezone.now()}
    # Filtering on verified_at keeps a purchase that was verified during the request to the store.
    Entitlement.objects.filter(pk=entitlement.pk, verified_at=entitlement.verified_at).update(
        **fields
    )
    return True


def build_verified_fields(subscription: StoreSubscription) -> dict[str, Any]:
    return {
        "product_id": settings.SUBSCRIPTION_PRODUCT_ID,
        "status": subscription.status,
        "expires_at": subscription.expires_at,
        "will_renew": subscription.will_renew,
        "verified_at": timezone.now(),
    }


def get_precedence(entitlement: Entitlement) -> tuple[bool, float]:
    """Of two subscriptions, an account keeps the one that gives access for longer."""
    return entitlement.is_active, entitlement.expires_at.timestamp()


def is_renewal_due(entitlement: Entitlement) -> bool:
    return entitlement.status != EntitlementStatus.EXPIRED and not entitlement.is_active


def is_stale(entitlement: Entitlement) -> bool:
    return is_renewal_due(entitlement) or timezone.now() - entitlement.verified_at > MAX_RECORD_AGE
