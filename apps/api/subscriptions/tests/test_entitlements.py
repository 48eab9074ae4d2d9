from datetime import timedelta

import pytest

from subscriptions.tests.actions import (
    get_call_refusal,
    get_days_left,
    submit_apple_purchase,
    submit_google_purchase,
)
from subscriptions.tests.mock_app_store import BILLING_RETRY, EXPIRED
from subscriptions.tests.mock_google_play import build_error_response
from testing.waiting import run_concurrently


def test_new_account_has_no_entitlement(alice):
    expected = {"status": "none", "expiresAt": None, "willRenew": False}

    assert alice.client.get("/subscription").json() == expected
    assert get_call_refusal(alice) == "subscription_required"


def test_account_includes_the_entitlement(alice, app_store):
    app_store.set_subscription()
    entitlement = submit_apple_purchase(alice)

    assert alice.client.get("/account").json()["entitlement"] == entitlement


def test_subscription_does_not_extend_to_the_partner(alice, bob, pair, app_store):
    app_store.set_subscription()
    submit_apple_purchase(alice)

    assert get_call_refusal(bob) == "subscription_required"


def test_call_on_a_fresh_record_costs_one_query_and_no_store_request(
    alice, app_store, django_assert_num_queries
):
    app_store.set_subscription()
    submit_apple_purchase(alice)

    with django_assert_num_queries(1):
        get_call_refusal(alice)
    assert app_store.request_count == 1


def test_reading_the_subscription_finds_a_renewal(alice, app_store, clock):
    app_store.set_subscription()
    submit_apple_purchase(alice)
    clock.shift(timedelta(days=31))
    app_store.set_subscription(days_left=29)

    assert get_days_left(alice.client.get("/subscription").json()) == 29


def test_call_finds_that_a_failed_payment_has_recovered(alice, app_store):
    app_store.set_subscription(BILLING_RETRY, days_left=-1)
    submit_apple_purchase(alice)
    app_store.set_subscription()

    assert get_call_refusal(alice) is None


@pytest.mark.parametrize(("days", "expected"), [(29, None), (31, "store_unavailable")])
def test_store_outage_affects_only_calls_after_the_paid_period(
    alice, app_store, clock, days, expected
):
    app_store.set_subscription()
    submit_apple_purchase(alice)
    app_store.stop()
    clock.shift(timedelta(days=days))

    assert get_call_refusal(alice) == expected


def test_subscription_that_the_store_has_forgotten_is_expired(alice, google_play, clock):
    google_play.set_subscription()
    submit_google_purchase(alice)
    clock.shift(timedelta(days=100))
    google_play.forced_response = build_error_response(410)

    assert get_call_refusal(alice) == "subscription_required"


def test_purchase_of_a_deleted_account_can_be_restored(alice, bob, app_store):
    app_store.set_subscription(appAccountToken=str(alice.id))
    submit_apple_purchase(alice)
    alice.client.delete("/account")

    assert submit_apple_purchase(bob)["status"] == "active"


def test_resubscribing_from_another_account_moves_the_subscription(alice, bob, app_store):
    app_store.set_subscription(EXPIRED, days_left=-1, appAccountToken=str(alice.id))
    submit_apple_purchase(alice)
    app_store.set_subscription(appAccountToken=str(bob.id))

    assert submit_apple_purchase(bob)["status"] == "active"
    assert get_call_refusal(alice) == "subscription_required"


def test_concurrent_claims_bind_a_purchase_to_one_account(alice, bob, app_store):
    app_store.set_subscription()

    results = run_concurrently(
        lambda: submit_apple_purchase(alice), lambda: submit_apple_purchase(bob)
    )

    assert {result.get("code") for result in results} == {None, "purchase_in_use"}


def test_expired_purchase_does_not_replace_an_active_one(alice, app_store, google_play):
    google_play.set_subscription()
    submit_google_purchase(alice)
    app_store.set_subscription(EXPIRED, days_left=-1)

    assert submit_apple_purchase(alice)["status"] == "active"


def test_purchase_in_the_other_store_replaces_an_expired_one(alice, app_store, google_play):
    app_store.set_subscription(EXPIRED, days_left=-1)
    submit_apple_purchase(alice)
    google_play.set_subscription()
    submit_google_purchase(alice)

    assert get_call_refusal(alice) is None


@pytest.mark.parametrize("token", ["", "..", "1/../2", "1?status=1", "1" * 2001])
def test_malformed_token_is_refused_without_a_store_request(alice, app_store, token):
    assert submit_apple_purchase(alice, token)["code"] == "invalid_request"
    assert app_store.request_count == 0


def test_verification_is_rate_limited(alice, app_store):
    codes = [submit_apple_purchase(alice, str(index))["code"] for index in range(21)]

    assert codes == ["purchase_invalid"] * 20 + ["rate_limited"]
