from django.utils import timezone

from envelopes.mapping import build_row
from envelopes.models import Envelope
from envelopes.payloads import MAX_CIPHERTEXT_BYTES, OutgoingEnvelope
from testing.envelopes import build_cursor, build_envelope, get_ids


def store_backlog(sender, pair, count, size=16):
    envelopes = [build_envelope(pair, index + 1, size=size) for index in range(count)]
    Envelope.objects.bulk_create(
        build_row(OutgoingEnvelope.parse_data(envelope), sender.id, timezone.now())
        for envelope in reversed(envelopes)
    )
    return envelopes


def test_sync_returns_the_envelope_as_it_is_delivered_live(connect, alice, bob, pair):
    recipient = connect(bob)
    connect(alice).send(build_envelope(pair, 1))

    assert recipient.sync(pair)["envelopes"] == recipient.read_event("envelope:new")["envelopes"]


def test_sync_omits_own_envelopes(connect, alice, pair):
    store_backlog(alice, pair, 1)

    assert connect(alice).sync(pair)["envelopes"] == []


def test_backlog_is_paged_in_sequence_order(connect, alice, bob, pair):
    envelopes = store_backlog(alice, pair, 501)
    recipient = connect(bob)

    first_page = recipient.sync(pair)
    last_page = recipient.sync(pair, build_cursor(500))

    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)
    assert get_ids(first_page["envelopes"] + last_page["envelopes"]) == get_ids(envelopes)


def test_page_is_bounded_in_bytes(connect, alice, bob, pair):
    store_backlog(alice, pair, 6, size=MAX_CIPHERTEXT_BYTES)

    page = connect(bob).sync(pair)

    assert (len(page["envelopes"]), page["hasMore"]) == (5, True)


def test_cursor_deletes_passed_envelopes_except_messages(connect, alice, bob, pair):
    kinds = ["receipt", "message", "keyUpdate", "timer"]
    connect(alice).send(
        *(build_envelope(pair, index + 1, kind) for index, kind in enumerate(kinds))
    )

    connect(bob).sync(pair, build_cursor(3))

    assert set(Envelope.objects.values_list("kind", flat=True)) == {"message", "timer"}


def test_page_after_skips_envelopes_without_deleting_them(connect, alice, bob, pair):
    connect(alice).send(build_envelope(pair, 1, "timer"))

    page = connect(bob).sync(pair, pageAfter=build_cursor(1))

    assert page["envelopes"] == []
    assert Envelope.objects.count() == 1


def test_late_sync_does_not_move_the_cursor_back(connect, alice, bob, pair):
    sender, recipient = connect(alice), connect(bob)
    envelopes = [build_envelope(pair, number, "timer") for number in (1, 2)]
    sender.send(*envelopes)
    recipient.sync(pair, build_cursor(2))

    recipient.sync(pair, build_cursor(1))
    sender.send(*envelopes)

    assert not Envelope.objects.exists()


def test_server_time_is_the_server_clock(connect, bob, pair, clock):
    recipient = connect(bob)
    clock.move_to("2040-01-02T03:04:05Z", tick=False)

    assert recipient.sync(pair)["serverTime"] == "2040-01-02T03:04:05.000Z"


def test_cursor_may_exceed_a_signed_32_bit_integer(connect, bob, pair):
    assert connect(bob).sync(pair, build_cursor(2**32 - 1, 2**32 - 1))["envelopes"] == []
