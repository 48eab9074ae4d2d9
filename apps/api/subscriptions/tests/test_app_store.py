from datetime import timedelta

import pytest
from starlette.responses import JSONResponse, PlainTextResponse

from subscriptions.tests.actions import get_call_refusal, get_days_left, submit_apple_purchase
from subscriptions.tests.mock_app_store import (
    BILLING_RETRY,
    EXPIRED,
    GRACE_PERIOD,
    RENEWAL_TRANSACTION_ID,
    REVOKED,
    get_timestamp_ms,
)


def test_free_trial_allows_calls(alice, app_store):
    app_store.set_subscription(offerType=1, offerDiscountType="FREE_TRIAL")

    entitlement = submit_apple_purchase(alice)

    assert (entitlement["status"], get_days_left(entitlement)) == ("trial", 30)
    assert get_call_refusal(alice) is None


def test_renewal_is_found_when_a_call_starts_after_the_trial(alice, app_store, clock):
    app_store.set_subscription(offerType=1, offerDiscountType="FREE_TRIAL")
    submit_apple_purchase(alice)
    clock.shift(timedelta(days=31))
    app_store.set_subscription(days_left=29)

    assert get_call_refusal(alice) is None
    assert alice.client.get("/subscription").data["status"] == "active"


def test_grace_period_keeps_access_until_it_ends(alice, app_store):
    renewal = {"gracePeriodExpiresDate": get_timestamp_ms(days=14)}
    app_store.set_subscription(GRACE_PERIOD, days_left=-2, renewal=renewal)

    entitlement = submit_apple_purchase(alice)

    assert (entitlement["status"], get_days_left(entitlement)) == ("active", 14)


def test_cancelled_subscription_lasts_until_it_expires(alice, app_store):
    app_store.set_subscription(days_left=10, renewal={"autoRenewStatus": 0})

    entitlement = submit_apple_purchase(alice)

    assert (entitlement["status"], entitlement["willRenew"]) == ("active", False)


@pytest.mark.parametrize("status", [EXPIRED, BILLING_RETRY])
def test_unpaid_subscription_gives_no_access(alice, app_store, status):
    app_store.set_subscription(status, days_left=-1)

    assert submit_apple_purchase(alice)["status"] == "expired"


def test_refund_ends_access_before_the_expiry(alice, app_store, clock):
    app_store.set_subscription()
    submit_apple_purchase(alice)
    app_store.set_subscription(REVOKED, revocationDate=get_timestamp_ms(days=0))
    clock.shift(timedelta(hours=7))

    assert get_call_refusal(alice) == "subscription_required"


def test_purchase_made_by_another_account_is_refused(alice, bob, app_store):
    app_store.set_subscription(appAccountToken=str(alice.id))

    assert submit_apple_purchase(bob)["code"] == "purchase_in_use"


def test_renewal_transaction_cannot_be_bound_to_a_second_account(alice, bob, app_store):
    app_store.set_subscription()
    submit_apple_purchase(alice)

    assert submit_apple_purchase(bob, RENEWAL_TRANSACTION_ID)["code"] == "purchase_in_use"


@pytest.mark.parametrize("fields", [{"bundleId": "com.example.other"}, {"productId": "stickers"}])
def test_purchase_of_something_else_is_invalid(alice, app_store, fields):
    app_store.set_subscription(**fields)

    assert submit_apple_purchase(alice)["code"] == "purchase_invalid"


@pytest.mark.parametrize("token", ["42", "not-a-number"])
def test_unknown_transaction_is_invalid(alice, app_store, token):
    assert submit_apple_purchase(alice, token)["code"] == "purchase_invalid"


@pytest.mark.parametrize("is_app_released", [True, False])
def test_app_review_purchase_is_found_in_the_sandbox(alice, app_store, is_app_released):
    app_store.environment = "Sandbox"
    app_store.is_app_released = is_app_released
    app_store.set_subscription()

    assert submit_apple_purchase(alice)["status"] == "active"


def test_refusal_by_production_does_not_invalidate_a_production_purchase(alice, app_store):
    app_store.is_app_released = False
    app_store.set_subscription()

    assert submit_apple_purchase(alice)["code"] == "store_unavailable"


@pytest.mark.parametrize(
    "response",
    [
        JSONResponse({"errorCode": 4290000}, 429),
        JSONResponse({"errorCode": 5000001}, 500),
        PlainTextResponse("<html>Maintenance</html>"),
    ],
)
def test_failing_store_is_unavailable(alice, app_store, response):
    app_store.forced_response = response

    assert submit_apple_purchase(alice)["code"] == "store_unavailable"


def test_unreachable_store_is_unavailable(alice, app_store):
    app_store.stop()

    assert submit_apple_purchase(alice)["code"] == "store_unavailable"
