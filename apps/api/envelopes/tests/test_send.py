import json
import re

import pytest

from envelopes.models import Envelope
from envelopes.payloads import MAX_CIPHERTEXT_BYTES
from envelopes.signals import messages_stored
from testing.envelopes import build_cursor, build_envelope, get_ids
from testing.waiting import wait_until


def test_partner_receives_the_envelope_with_sender_and_time(connect, alice, bob, pair):
    recipient = connect(bob)
    envelope = build_envelope(pair, 1)

    (result,) = connect(alice).send(envelope)["results"]

    expected = envelope | {"senderId": str(alice.id), "sentAt": result["sentAt"]}
    assert recipient.read_event("envelope:new") == {"envelopes": [expected]}


def test_partner_in_another_process_receives_the_envelope(connect, start_server, alice, bob, pair):
    recipient = connect(bob, to=start_server())
    envelope = build_envelope(pair, 1)

    connect(alice).send(envelope)

    assert get_ids(recipient.read_event("envelope:new")["envelopes"]) == [envelope["id"]]


def test_nobody_but_the_partner_receives_the_envelope(connect, alice, pair, outsider):
    sender, other = connect(alice), connect(outsider)

    sender.send(build_envelope(pair, 1))

    assert sender.drain_events("envelope:new") == other.drain_events("envelope:new") == []


def test_sent_at_has_millisecond_precision(connect, alice, pair):
    (result,) = connect(alice).send(build_envelope(pair, 1))["results"]

    assert re.fullmatch(r"[\d-]{10}T[\d:]{8}\.\d{3}Z", result["sentAt"])
    assert Envelope.objects.get().sent_at.microsecond % 1000 == 0


def test_sent_at_does_not_follow_the_clock_backwards(connect, alice, pair, clock):
    sender = connect(alice)
    (first,) = sender.send(build_envelope(pair, 1))["results"]
    clock.shift(-3600)

    (second,) = sender.send(build_envelope(pair, 2))["results"]

    assert second["sentAt"] >= first["sentAt"]


def test_retry_is_acknowledged_alike_and_stored_once(connect, alice, pair):
    sender = connect(alice)
    envelopes = [build_envelope(pair, number) for number in (1, 2, 3)]
    first_results = sender.send(*envelopes[:2])["results"]

    results = sender.send(*envelopes)["results"]

    assert results[:2] == first_results
    assert Envelope.objects.count() == 3


def test_retry_is_not_delivered_again(connect, alice, bob, pair):
    sender, recipient = connect(alice), connect(bob)
    envelope = build_envelope(pair, 1)

    sender.send(envelope)
    sender.send(envelope)

    assert len(recipient.drain_events("envelope:new")) == 1


def test_retry_after_a_server_restart_is_stored_once(connect, server, start_server, alice, pair):
    envelope = build_envelope(pair, 1)
    acknowledgement = connect(alice).send(envelope)
    server.stop()

    assert connect(alice, to=start_server()).send(envelope) == acknowledgement
    assert Envelope.objects.count() == 1


def test_envelope_is_stored_when_the_sender_dies_before_the_acknowledgement(connect, alice, pair):
    sender = connect(alice)

    sender.emit("envelope:send", {"envelopes": [build_envelope(pair, 1)]})
    sender.close()

    wait_until(lambda: Envelope.objects.count() == 1)


def test_retry_below_the_cursor_is_not_stored_again(connect, alice, bob, pair):
    sender = connect(alice)
    envelope = build_envelope(pair, 1, "timer")
    sender.send(envelope)
    connect(bob).sync(pair, build_cursor(1))

    assert get_ids(sender.send(envelope)["results"]) == [envelope["id"]]
    assert not Envelope.objects.exists()


def test_reused_sequence_number_is_refused(connect, alice, pair):
    sender = connect(alice)
    sender.send(build_envelope(pair, 1))

    assert sender.send(build_envelope(pair, 1))["error"]["code"] == "invalid_request"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"recipientKeyId": 7}, "key_changed"),
        ({"senderKeyId": 7}, "key_changed"),
        ({"pairId": "00000000-0000-4000-8000-000000000000"}, "pair_changed"),
        ({"blobKey": "00000000-0000-4000-8000-000000000000"}, "blob_missing"),
        ({"kind": "unsend"}, "invalid_request"),
        ({"kind": "timer", "blobKey": "00000000-0000-4000-8000-000000000000"}, "invalid_request"),
        ({"kind": "typing"}, "invalid_request"),
        ({"nonce": "AAAA"}, "invalid_request"),
        ({"ciphertext": "not base64"}, "invalid_request"),
        ({"sequenceNumber": 0}, "invalid_request"),
        ({"size": MAX_CIPHERTEXT_BYTES + 1}, "payload_too_large"),
    ],
    ids=json.dumps,
)
def test_storing_stops_at_the_first_refusal(connect, alice, pair, fields, expected_code):
    first = build_envelope(pair, 1)

    response = connect(alice).send(
        first, build_envelope(pair, 2, **fields), build_envelope(pair, 3)
    )

    assert get_ids(response["results"]) == [first["id"]]
    assert response["error"]["code"] == expected_code
    assert Envelope.objects.count() == 1


@pytest.mark.parametrize(("count", "size"), [(101, 16), (6, MAX_CIPHERTEXT_BYTES)])
def test_oversized_request_is_refused_whole(connect, alice, pair, count, size):
    envelopes = [build_envelope(pair, index + 1, size=size) for index in range(count)]

    response = connect(alice).send(*envelopes)

    assert (response["results"], response["error"]["code"]) == ([], "payload_too_large")


def test_typing_is_relayed_without_being_stored(connect, alice, bob, pair):
    recipient = connect(bob)

    connect(alice).send(build_envelope(pair, 0, "typing"))

    assert recipient.read_event("envelope:new")["envelopes"][0]["kind"] == "typing"
    assert not Envelope.objects.exists()


def test_only_the_recipient_of_a_message_is_announced(connect, server, alice, bob, pair):
    announced_ids = []

    def record_recipients(recipient_ids, **kwargs):
        announced_ids.extend(recipient_ids)

    messages_stored.connect(record_recipients)

    connect(alice).send(build_envelope(pair, 1), build_envelope(pair, 2))
    connect(bob).send(build_envelope(pair, 1, "receipt"), build_envelope(pair, 0, "typing"))
    server.stop()

    assert announced_ids == [bob.id]
