from dev.subscriptions.store import create_purchase
from subscriptions.services import verify_purchase


def create_entitlement(account):
    """Start a trial in the development store, and verify it as the app would."""
    return verify_purchase(account, store="apple", token=create_purchase(account.id, is_trial=True))
