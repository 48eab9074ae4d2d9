from datetime import timedelta

from core.tasks import delete_expired_data
from envelopes.models import Envelope
from pairs.models import Pair
from testing.actions import create_pairing_code, enter_pairing_code, unpair
from testing.envelopes import build_envelope
from testing.factories import create_pair, create_user


def test_both_accounts_become_unpaired(alice, bob, pair, events):
    assert unpair(alice, pair).status_code == 204

    for user in (alice, bob):
        assert user.client.get("/pair").data["code"] == "not_paired"
        assert events.get_payloads(user, "pair:changed") == [{"pair": None}]


def test_unpairing_is_idempotent(alice, bob, pair):
    unpair(alice, pair)

    assert unpair(bob, pair).status_code == 204


def test_delayed_request_does_not_dissolve_a_later_pair(alice, pair):
    unpair(alice, pair)
    create_pair(alice, create_user())

    assert unpair(alice, pair).data["code"] == "pair_changed"
    assert alice.client.get("/pair").status_code == 200


def test_unpairing_deletes_the_envelopes(connect, alice, bob, pair):
    connect(bob).send(build_envelope(pair, 1), build_envelope(pair, 2, "timer"))

    unpair(alice, pair)

    assert not Envelope.objects.exists()


def test_same_accounts_can_pair_again(alice, bob, pair):
    unpair(alice, pair)

    assert enter_pairing_code(bob, create_pairing_code(alice)).data["id"] != str(pair.id)


def test_queued_envelope_never_reaches_a_later_partner(connect, alice, pair):
    sender = connect(alice)
    unpair(alice, pair)
    create_pair(alice, create_user())

    assert sender.send(build_envelope(pair, 1))["error"]["code"] == "pair_changed"
    assert not Envelope.objects.exists()


def test_cleanup_deletes_only_dissolved_pairs(alice, pair, outsider, clock):
    unpair(alice, pair)
    clock.shift(timedelta(days=2))

    delete_expired_data()

    assert Pair.objects.get() == outsider.account.membership.pair
