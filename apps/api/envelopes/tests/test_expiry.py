from datetime import timedelta

import pytest
from django.utils import timezone

from core.tasks import delete_expired_data
from envelopes.models import Envelope
from testing.envelopes import build_envelope, build_read_receipt

DAY_SEC = 86400


@pytest.fixture
def message(connect, alice, pair):
    envelope = build_envelope(pair, 1)
    connect(alice).send(envelope)
    return envelope


@pytest.fixture
def count_messages_after(clock):
    def count_messages(seconds):
        clock.shift(seconds)
        delete_expired_data()
        return Envelope.objects.filter(kind="message").count()

    return count_messages


def test_unread_message_is_deleted_after_thirty_days(message, count_messages_after):
    assert count_messages_after(29 * DAY_SEC) == 1
    assert count_messages_after(DAY_SEC + 1) == 0


def test_read_receipt_sets_the_deadline(connect, bob, pair, message, count_messages_after):
    connect(bob).send(build_read_receipt(pair, 1, [message], delete_after_sec=3600))

    assert count_messages_after(3000) == 1
    assert count_messages_after(601) == 0


def test_read_receipt_cannot_extend_the_deadline(connect, bob, pair, message, count_messages_after):
    connect(bob).send(build_read_receipt(pair, 1, [message], delete_after_sec=60 * DAY_SEC))

    assert count_messages_after(31 * DAY_SEC) == 0


def test_sender_cannot_expire_its_own_message(connect, alice, pair, message, count_messages_after):
    connect(alice).send(build_read_receipt(pair, 2, [message], delete_after_sec=0))

    assert count_messages_after(1) == 1


def test_another_pair_cannot_expire_the_message(connect, outsider, message, count_messages_after):
    receipt = build_read_receipt(outsider.account.membership.pair, 1, [message], delete_after_sec=0)

    assert "error" not in connect(outsider).send(receipt)
    assert count_messages_after(1) == 1


def test_each_message_gets_its_own_deadline(connect, alice, bob, pair, count_messages_after):
    messages = [build_envelope(pair, number) for number in (1, 2)]
    connect(alice).send(*messages)

    connect(bob).send(
        build_read_receipt(pair, 1, messages[:1], delete_after_sec=30),
        build_read_receipt(pair, 2, messages[1:], delete_after_sec=DAY_SEC),
    )

    assert count_messages_after(31) == 1
    assert count_messages_after(DAY_SEC) == 0


def test_receipt_carries_five_hundred_expirations(connect, alice, bob, pair, count_messages_after):
    sender = connect(alice)
    messages = [build_envelope(pair, index + 1) for index in range(500)]
    for start in range(0, 500, 100):
        sender.send(*messages[start : start + 100])
    assert count_messages_after(0) == 500

    connect(bob).send(build_read_receipt(pair, 1, messages, delete_after_sec=30))

    assert count_messages_after(31) == 0


def test_expired_message_is_hidden_before_the_cleanup(connect, bob, pair, message, clock):
    clock.shift(timedelta(days=31))

    assert connect(bob).sync(pair)["envelopes"] == []


def test_other_kinds_wait_for_a_phone_that_is_off(connect, alice, bob, pair, clock):
    connect(alice).send(build_envelope(pair, 1, "timer"))
    clock.shift(timedelta(days=60))
    delete_expired_data()

    assert len(connect(bob).sync(pair)["envelopes"]) == 1


def test_envelope_that_outlived_its_pair_is_deleted(pair, message):
    pair.dissolved_at = timezone.now()
    pair.save()

    delete_expired_data()

    assert not Envelope.objects.exists()
