from datetime import timedelta

import pytest

from accounts.models import Session, SignInCode
from accounts.signals import session_revoked
from core.tasks import delete_expired_data
from testing.actions import request_code, sign_in


def test_previous_phone_is_told_that_it_was_replaced(alice):
    sign_in(alice.account.email)

    response = alice.client.get("/account")

    assert (response.status_code, response.data["code"]) == (401, "session_replaced")


def test_signed_out_token_is_not_authenticated(alice):
    assert alice.client.delete("/auth/session").status_code == 204

    assert alice.client.get("/account").data["code"] == "not_authenticated"


def test_signing_out_keeps_the_pair(alice, bob, pair):
    alice.client.delete("/auth/session")

    assert bob.client.get("/pair").data["id"] == str(pair.id)


@pytest.mark.parametrize(
    "revoke_session",
    [
        lambda user: user.client.delete("/auth/session"),
        lambda user: user.client.delete("/account"),
        lambda user: sign_in(user.account.email),
    ],
    ids=["sign-out", "deletion", "newer-sign-in"],
)
def test_revocation_is_signalled(alice, revoke_session):
    revocations = []

    def record_revocation(account_id, session_id, **kwargs):
        revocations.append((account_id, session_id))

    session_revoked.connect(record_revocation)

    revoke_session(alice)

    assert revocations == [(alice.id, alice.session.id)]


def test_cleanup_keeps_only_the_active_session(alice, clock):
    sign_in(alice.account.email)
    clock.shift(timedelta(days=91))

    delete_expired_data()

    assert Session.objects.get().replaced_at is None


def test_cleanup_deletes_expired_codes(transactional_db, clock):
    request_code("ina@example.com")
    clock.shift(601)

    delete_expired_data()

    assert not SignInCode.objects.exists()
