import pytest

from envelopes.quota import CONTROL_RESERVE_BYTES, ROW_OVERHEAD_BYTES
from testing.envelopes import build_envelope

SIZE = 1000


@pytest.fixture
def messages(settings, pair):
    """Three messages, of which the quota holds two."""
    settings.ENVELOPE_QUOTA_BYTES = 2 * (SIZE + ROW_OVERHEAD_BYTES) + SIZE
    return [build_envelope(pair, number, size=SIZE) for number in (1, 2, 5)]


def test_message_over_the_quota_is_refused(connect, alice, messages):
    response = connect(alice).send(*messages)

    assert (len(response["results"]), response["error"]["code"]) == (2, "quota_exceeded")


def test_reconnecting_does_not_reset_the_quota(connect, alice, messages):
    connect(alice).send(*messages[:2])

    assert connect(alice).send(messages[2])["error"]["code"] == "quota_exceeded"


def test_retry_of_a_stored_message_needs_no_quota(connect, alice, messages):
    sender = connect(alice)
    acknowledgement = sender.send(*messages[:2])

    assert sender.send(*messages[:2]) == acknowledgement


def test_deleted_message_frees_its_quota(connect, alice, pair, messages):
    sender = connect(alice)
    sender.send(*messages[:2])

    sender.unsend(messages[0], build_envelope(pair, 3, "unsend"))

    assert "error" not in sender.send(messages[2])


def test_full_quota_leaves_room_for_receipts(connect, alice, pair, messages):
    response = connect(alice).send(*messages[:2], build_envelope(pair, 3, "receipt", size=SIZE))

    assert len(response["results"]) == 3


def test_other_kinds_are_bounded_too(connect, alice, pair, settings):
    settings.ENVELOPE_QUOTA_BYTES = -CONTROL_RESERVE_BYTES

    response = connect(alice).send(build_envelope(pair, 1, "contentUpdate"))

    assert response["error"]["code"] == "quota_exceeded"
