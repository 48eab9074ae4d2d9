import pytest

from push.models import PushToken
from push.tests.actions import (
    ALERT_TOKEN,
    announce_message,
    fetch_stream_token,
    register_apns_token,
    register_iphone,
    start_ring,
)
from testing.actions import sign_in
from testing.factories import create_client


def test_new_token_replaces_the_previous_one(bob, apns):
    register_apns_token(bob, token="c3" * 32)
    register_apns_token(bob, token=ALERT_TOKEN)

    announce_message(bob)

    assert [request.device_token for request in apns.requests] == [ALERT_TOKEN]


def test_token_belongs_to_the_account_that_registered_it_last(alice, bob):
    register_apns_token(alice, token=ALERT_TOKEN)
    register_apns_token(bob, token=ALERT_TOKEN.upper())

    assert PushToken.objects.get().session == bob.session


@pytest.mark.parametrize(
    "end_session",
    [
        pytest.param(lambda user: user.client.delete("/auth/session"), id="sign-out"),
        pytest.param(lambda user: user.client.delete("/account"), id="account deletion"),
        pytest.param(lambda user: sign_in(user.account.email), id="sign-in on another phone"),
    ],
)
def test_signed_out_phone_gets_nothing(bob, apns, end_session):
    register_iphone(bob)
    end_session(bob)

    announce_message(bob)
    start_ring(bob)

    assert apns.requests == []


@pytest.mark.parametrize("token", ["", "abc", "../" + ALERT_TOKEN, "a" * 513])
def test_malformed_token_is_refused(bob, token):
    assert register_apns_token(bob, token=token).data["code"] == "invalid_request"


def test_client_cannot_choose_its_stream_token(bob):
    assert register_apns_token(bob, "stream").data["code"] == "invalid_request"


def test_stream_token_is_stable_within_a_session(bob):
    assert fetch_stream_token(bob) == fetch_stream_token(bob)


def test_stream_token_is_not_stored(bob):
    assert fetch_stream_token(bob) != PushToken.objects.get().token


def test_stream_token_does_not_authorize_the_api(bob):
    assert create_client(fetch_stream_token(bob)).get("/account").status_code == 401
