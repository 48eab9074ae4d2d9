import pytest
from django.db import IntegrityError

from core.tasks import delete_expired_data
from pairs.models import Pair
from testing.actions import create_pairing_code, enter_pairing_code, unpair
from testing.factories import create_pair, create_user
from testing.waiting import run_concurrently


def test_code_pairs_two_accounts(alice, bob):
    pair = enter_pairing_code(bob, create_pairing_code(alice).lower()).data

    assert (pair["status"], pair["partner"]["email"]) == ("active", alice.account.email)
    assert alice.client.get("/pair").data["id"] == pair["id"]


def test_both_accounts_are_sent_their_view_of_the_pair(alice, bob, events):
    enter_pairing_code(bob, create_pairing_code(alice))

    for user in (alice, bob):
        assert events.get_payloads(user, "pair:changed") == [
            {"pair": user.client.get("/pair").json()}
        ]


def test_unpaired_account_has_no_pair(alice):
    response = alice.client.get("/pair")

    assert (response.status_code, response.data["code"]) == (404, "not_paired")


def test_code_states_its_lifetime(alice, clock):
    assert alice.client.post("/pair/code").data["expiresInSec"] == 600


@pytest.mark.parametrize(
    ("elapsed_sec", "expected_code"), [(600, None), (601, "code_expired"), (86400, "code_expired")]
)
def test_code_is_valid_for_ten_minutes(alice, bob, clock, elapsed_sec, expected_code):
    code = create_pairing_code(alice)
    clock.shift(elapsed_sec)
    delete_expired_data()

    assert enter_pairing_code(bob, code).data.get("code") == expected_code


def test_regenerating_invalidates_the_previous_code(alice, bob):
    code = create_pairing_code(alice)
    create_pairing_code(alice)

    assert enter_pairing_code(bob, code).data["code"] == "code_unknown"


def test_own_code_is_refused(alice):
    assert enter_pairing_code(alice, create_pairing_code(alice)).data["code"] == "own_code"


def test_code_of_a_paired_account_is_refused(alice, bob):
    code = create_pairing_code(alice)
    create_pair(alice, create_user())

    assert enter_pairing_code(bob, code).data["code"] == "partner_already_paired"


def test_paired_account_cannot_enter_a_code(alice, outsider):
    assert enter_pairing_code(outsider, create_pairing_code(alice)).data["code"] == "already_paired"


def test_paired_account_cannot_create_a_code(alice, pair):
    assert alice.client.post("/pair/code").data["code"] == "already_paired"


def test_pairing_needs_a_device_key(alice):
    user = create_user(has_device_key=False)

    assert user.client.post("/pair/code").data["code"] == "device_key_required"
    assert (
        enter_pairing_code(user, create_pairing_code(alice)).data["code"] == "device_key_required"
    )


def test_neither_earlier_code_works_after_unpairing(alice, bob):
    codes = [create_pairing_code(alice), create_pairing_code(bob)]
    enter_pairing_code(bob, codes[0])
    unpair(alice, Pair.objects.get())

    responses = [enter_pairing_code(create_user(), code) for code in codes]

    assert [response.data["code"] for response in responses] == ["code_expired"] * 2


def test_sixth_attempt_in_a_minute_is_refused(alice, bob, clock):
    for _ in range(5):
        enter_pairing_code(bob, "000000")
    clock.shift(20)

    response = enter_pairing_code(bob, create_pairing_code(alice))

    assert (response.status_code, response.data["code"]) == (429, "rate_limited")
    assert (response["Retry-After"], response.data["retryAfterSec"]) == ("40", 40)


def test_racing_for_one_code_gives_one_pair(alice):
    code = create_pairing_code(alice)
    users = [create_user() for _ in range(4)]

    responses = run_concurrently(
        *(lambda user=user: enter_pairing_code(user, code) for user in users)
    )

    codes = sorted(response.data.get("code", "") for response in responses)
    assert codes == ["", *["partner_already_paired"] * 3]
    assert Pair.objects.count() == 1


def test_entering_each_others_codes_at_once_gives_one_pair(alice, bob):
    alice_code, bob_code = create_pairing_code(alice), create_pairing_code(bob)

    responses = run_concurrently(
        lambda: enter_pairing_code(alice, bob_code), lambda: enter_pairing_code(bob, alice_code)
    )

    assert sorted(response.data.get("code", "") for response in responses) == ["", "already_paired"]
    assert Pair.objects.count() == 1


def test_database_refuses_a_second_active_pair(bob, pair):
    with pytest.raises(IntegrityError):
        create_pair(bob, create_user())
