from envelopes.models import Envelope
from testing.actions import replace_device_key
from testing.envelopes import build_cursor, build_envelope, get_ids


def test_new_key_deletes_only_the_envelopes_addressed_to_the_old_one(connect, alice, bob, pair):
    connect(alice).send(build_envelope(pair, 1))
    connect(bob).send(build_envelope(pair, 1))

    replace_device_key(bob)

    assert Envelope.objects.get().sender_id == bob.id


def test_open_socket_cannot_send_to_a_replaced_key(connect, alice, bob, pair):
    sender = connect(alice)
    sender.send(build_envelope(pair, 1))

    replace_device_key(bob)

    assert sender.send(build_envelope(pair, 2))["error"]["code"] == "key_changed"


def test_cursor_of_a_replaced_key_does_not_suppress_new_envelopes(connect, alice, bob, pair):
    recipient = connect(bob)
    recipient.sync(pair, build_cursor(50))
    envelope = build_envelope(pair, 1, recipientKeyId=replace_device_key(bob))

    connect(alice).send(envelope)

    assert get_ids(recipient.sync(pair)["envelopes"]) == [envelope["id"]]


def test_new_sender_key_restarts_the_sequence_after_the_old_one(connect, alice, bob, pair):
    sender, recipient = connect(alice), connect(bob)
    old_envelopes = [build_envelope(pair, number) for number in (1, 2)]
    sender.send(*old_envelopes)
    recipient.sync(pair, build_cursor(1))
    new_envelope = build_envelope(pair, 1, senderKeyId=replace_device_key(alice))

    sender.send(new_envelope)

    page = recipient.sync(pair, build_cursor(1))
    assert get_ids(page["envelopes"]) == get_ids([old_envelopes[1], new_envelope])


def test_envelope_keeps_its_id_when_it_is_encrypted_under_a_new_sender_key(connect, alice, pair):
    sender = connect(alice)
    envelope = build_envelope(pair, 1)
    sender.send(envelope)

    response = sender.send(envelope | {"senderKeyId": replace_device_key(alice)})

    assert get_ids(response["results"]) == [envelope["id"]]
