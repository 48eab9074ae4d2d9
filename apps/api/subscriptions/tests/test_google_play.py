from datetime import timedelta

import pytest

from subscriptions.tests.actions import get_call_refusal, get_days_left, submit_google_purchase
from subscriptions.tests.mock_google_play import PURCHASE_TOKEN, build_error_response


def test_free_trial_allows_calls(alice, google_play):
    google_play.set_subscription(offerPhase={"freeTrial": {}}, account_id=alice.id)

    entitlement = submit_google_purchase(alice)

    assert (entitlement["status"], get_days_left(entitlement)) == ("trial", 30)
    assert get_call_refusal(alice) is None


def test_renewal_is_found_when_a_call_starts_after_the_trial(alice, google_play, clock):
    google_play.set_subscription(offerPhase={"freeTrial": {}})
    submit_google_purchase(alice)
    clock.shift(timedelta(days=31))
    google_play.set_subscription(days_left=29)

    assert get_call_refusal(alice) is None
    assert alice.client.get("/subscription").data["status"] == "active"


def test_grace_period_keeps_access(alice, google_play):
    google_play.set_subscription("IN_GRACE_PERIOD", days_left=7)

    assert submit_google_purchase(alice)["status"] == "active"


def test_cancelled_subscription_lasts_until_it_expires(alice, google_play):
    google_play.set_subscription("CANCELED", days_left=10, autoRenewingPlan={})

    entitlement = submit_google_purchase(alice)

    assert (entitlement["status"], entitlement["willRenew"]) == ("active", False)


@pytest.mark.parametrize("state", ["ON_HOLD", "PAUSED", "EXPIRED"])
def test_state_without_access_overrides_the_expiry_time(alice, google_play, state):
    google_play.set_subscription(state, days_left=5)

    assert submit_google_purchase(alice)["status"] == "expired"


def test_refund_ends_access_before_the_expiry(alice, google_play, clock):
    google_play.set_subscription()
    submit_google_purchase(alice)
    google_play.set_subscription("EXPIRED", days_left=0)
    clock.shift(timedelta(hours=7))

    assert get_call_refusal(alice) == "subscription_required"


def test_pending_purchase_grants_nothing(alice, google_play):
    google_play.set_subscription("PENDING", days_left=None)

    assert submit_google_purchase(alice)["code"] == "purchase_pending"
    assert get_call_refusal(alice) == "subscription_required"


def test_abandoned_pending_purchase_is_invalid(alice, google_play):
    google_play.set_subscription("PENDING_PURCHASE_CANCELED", days_left=None)

    assert submit_google_purchase(alice)["code"] == "purchase_invalid"


def test_purchase_made_by_another_account_is_refused(alice, bob, google_play):
    google_play.set_subscription(account_id=alice.id)

    assert submit_google_purchase(bob)["code"] == "purchase_in_use"


def test_purchase_of_another_product_is_invalid(alice, google_play):
    google_play.set_subscription(productId="stickers")

    assert submit_google_purchase(alice)["code"] == "purchase_invalid"


@pytest.mark.parametrize("status", [400, 404, 410])
def test_token_that_the_store_refuses_is_invalid(alice, google_play, status):
    google_play.forced_response = build_error_response(status)

    assert submit_google_purchase(alice)["code"] == "purchase_invalid"


@pytest.mark.parametrize(("minutes", "expected_count"), [(50, 1), (60, 2)])
def test_access_token_is_reused_until_it_expires(
    alice, google_play, clock, minutes, expected_count
):
    google_play.set_subscription()
    submit_google_purchase(alice)
    clock.shift(timedelta(minutes=minutes))
    submit_google_purchase(alice)

    assert len(google_play.access_tokens) == expected_count


def test_revoked_access_token_is_replaced_on_the_next_request(alice, google_play):
    google_play.set_subscription()
    submit_google_purchase(alice)
    google_play.access_tokens.clear()

    assert submit_google_purchase(alice)["code"] == "store_unavailable"
    assert submit_google_purchase(alice)["status"] == "active"


def test_store_failure_is_logged_without_the_token(alice, google_play, caplog):
    google_play.forced_response = build_error_response(503)

    submit_google_purchase(alice)

    assert "HTTP status 503" in caplog.text
    assert PURCHASE_TOKEN not in caplog.text


def test_unreachable_store_is_unavailable(alice, google_play):
    google_play.stop()

    assert submit_google_purchase(alice)["code"] == "store_unavailable"
