from datetime import datetime, timedelta

from django.utils import timezone

from core.errors import ApiError
from subscriptions.services import require_entitlement
from subscriptions.tests.mock_app_store import TRANSACTION_ID
from subscriptions.tests.mock_google_play import PURCHASE_TOKEN


def submit_apple_purchase(user, token=TRANSACTION_ID):
    return user.client.put("/subscription", {"store": "apple", "token": token}).json()


def submit_google_purchase(user, token=PURCHASE_TOKEN):
    return user.client.put("/subscription", {"store": "google", "token": token}).json()


def get_call_refusal(user):
    """Return the error code that placing a call would give, or None."""
    try:
        require_entitlement(user.account)
    except ApiError as error:
        return error.code
    return None


def get_days_left(entitlement):
    remaining = datetime.fromisoformat(entitlement["expiresAt"]) - timezone.now()
    return round(remaining / timedelta(days=1))
