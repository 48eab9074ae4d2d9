from datetime import timedelta

from subscriptions.tests.factories import create_entitlement


def get_status(user):
    return user.client.get("/subscription").data["status"]


def test_trial_renews_into_a_paid_subscription(alice, clock):
    create_entitlement(alice.account)

    clock.shift(timedelta(days=31))

    assert get_status(alice) == "active"


def test_cancelled_subscription_ends_with_its_period(alice, clock):
    token = create_entitlement(alice.account).original_transaction_id
    alice.client.delete(f"/dev/store/purchases/{token}")

    clock.shift(timedelta(days=29))
    assert get_status(alice) == "trial"
    clock.shift(timedelta(days=2))
    assert get_status(alice) == "expired"
