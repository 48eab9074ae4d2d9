import pytest

from envelopes.models import Envelope
from testing.actions import upload_blob
from testing.envelopes import build_envelope, get_ids

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def sender(connect, alice, pair):
    return connect(alice)


@pytest.fixture
def message(sender, pair):
    envelope = build_envelope(pair, 1)
    sender.send(envelope)
    return envelope


@pytest.fixture
def notice(pair):
    return build_envelope(pair, 2, "unsend")


def get_stored_kinds():
    return list(Envelope.objects.values_list("kind", flat=True))


def test_notice_replaces_the_message_up_to_two_minutes(sender, message, notice, clock):
    clock.shift(120)

    assert sender.unsend(message, notice)["id"] == notice["id"]
    assert get_stored_kinds() == ["unsend"]


def test_partner_receives_the_notice(connect, bob, sender, message, notice):
    recipient = connect(bob)

    sender.unsend(message, notice)

    assert get_ids(recipient.read_event("envelope:new")["envelopes"]) == [notice["id"]]


def test_late_unsend_is_refused(sender, message, notice, clock):
    clock.shift(121)

    assert sender.unsend(message, notice)["error"]["code"] == "unsend_window_closed"
    assert get_stored_kinds() == ["message"]


def test_retry_of_an_accepted_unsend_succeeds_after_the_window(sender, message, notice, clock):
    acknowledgement = sender.unsend(message, notice)
    clock.shift(600)

    assert sender.unsend(message, notice) == acknowledgement


def test_delayed_retry_does_not_restore_an_unsent_message(sender, message, notice):
    sender.unsend(message, notice)

    sender.send(message)

    assert get_stored_kinds() == ["unsend"]


def test_unknown_target_is_refused(sender, pair, notice):
    response = sender.unsend(build_envelope(pair, 1), notice)

    assert response["error"]["code"] == "unsend_window_closed"
    assert get_stored_kinds() == []


def test_target_of_another_kind_is_refused(sender, pair, notice):
    timer = build_envelope(pair, 1, "timer")
    sender.send(timer)

    assert sender.unsend(timer, notice)["error"]["code"] == "unsend_window_closed"


def test_recipient_cannot_unsend_the_message(connect, bob, message, notice):
    assert connect(bob).unsend(message, notice)["error"]["code"] == "unsend_window_closed"
    assert get_stored_kinds() == ["message"]


def test_notice_of_another_kind_is_refused(sender, pair, message):
    assert sender.unsend(message, build_envelope(pair, 2))["error"]["code"] == "invalid_request"


def test_unsend_removes_the_blob(sender, alice, bob, pair, notice):
    attachment = build_envelope(pair, 1, blobKey=upload_blob(alice))
    sender.send(attachment)

    sender.unsend(attachment, notice)

    assert bob.client.get(f"/blobs/{attachment['blobKey']}").data["code"] == "blob_missing"
