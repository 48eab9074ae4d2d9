from unittest.mock import patch

import pytest
from django.utils import translation

from envelopes.announcer import MessageAnnouncer
from push.payloads import get_message_text
from push.tasks import send_message_pushes
from push.tests.actions import ALERT_TOKEN, announce_message, register_apns_token
from testing.envelopes import build_cursor, build_envelope
from testing.waiting import wait_until

SENDER_TOKEN = "d4" * 32


@pytest.fixture(autouse=True)
def _register_phones(alice, bob, monkeypatch):
    # The window must not expire in Redis while a slow test runs.
    monkeypatch.setattr("push.bursts.BURST_WINDOW_SEC", 3600)
    register_apns_token(alice, token=SENDER_TOKEN)
    register_apns_token(bob, token=ALERT_TOKEN)


def test_message_is_pushed_to_a_recipient_that_appears_connected(alice, bob, pair, apns, connect):
    connect(bob)

    connect(alice).send(build_envelope(pair, 1))

    wait_until(lambda: apns.requests)
    assert [request.device_token for request in apns.requests] == [ALERT_TOKEN]


def send_without_push(socket, envelope):
    with patch.object(MessageAnnouncer, "add_recipient"):
        socket.send(envelope)


def test_resent_message_is_pushed(alice, pair, apns, connect, server):
    socket, message = connect(alice), build_envelope(pair, 1)
    send_without_push(socket, message)

    socket.send(message)
    server.stop()

    assert len(apns.requests) == 1


def test_resent_message_that_was_received_is_not_pushed(alice, bob, pair, apns, connect, server):
    socket, message = connect(alice), build_envelope(pair, 1)
    send_without_push(socket, message)
    connect(bob).sync(pair, build_cursor(1))

    socket.send(message)
    server.stop()

    assert apns.requests == []


def test_other_envelope_kinds_cause_no_push(alice, bob, pair, apns, connect, server):
    kinds = ["receipt", "timer", "callSignal", "contentUpdate", "keyUpdate"]
    envelopes = [build_envelope(pair, number, kind) for number, kind in enumerate(kinds, start=1)]

    acknowledgement = connect(alice).send(*envelopes)
    server.stop()

    assert len(acknowledgement["results"]) == len(kinds)
    assert apns.requests == []


def test_burst_is_pushed_once_at_its_start(bob, apns, run_deferred_pushes):
    for _ in range(10):
        announce_message(bob)

    assert len(apns.requests) == 1


def test_rest_of_a_burst_shares_one_deferred_push(bob, apns, run_deferred_pushes):
    for _ in range(10):
        announce_message(bob)

    run_deferred_pushes()

    assert len(apns.requests) == 2


def test_single_message_has_no_deferred_push(bob, apns, run_deferred_pushes):
    announce_message(bob)

    run_deferred_pushes()

    assert len(apns.requests) == 1


def test_message_after_a_deferred_push_is_not_lost(bob, apns, run_deferred_pushes):
    announce_message(bob)
    announce_message(bob)
    run_deferred_pushes()

    announce_message(bob)
    run_deferred_pushes()

    assert len(apns.requests) == 3


def test_burst_does_not_delay_another_account(alice, bob, apns, run_deferred_pushes):
    announce_message(bob)

    announce_message(alice, bob)

    assert [request.device_token for request in apns.requests] == [ALERT_TOKEN, SENDER_TOKEN]


def test_announcing_costs_one_task_and_no_query(alice, bob, django_assert_num_queries):
    with patch.object(send_message_pushes, "delay") as delay, django_assert_num_queries(0):
        announce_message(alice, bob)

    assert delay.call_count == 1


def test_text_is_translated_into_the_recipients_locale(bob, apns, request):
    get_message_text.cache_clear()
    request.addfinalizer(get_message_text.cache_clear)
    bob.client.patch("/account", {"locale": "pt-BR"})

    with patch("push.payloads.gettext", lambda text: f"{translation.get_language()}: {text}"):
        announce_message(bob)

    assert apns.requests[0].payload["aps"]["alert"]["body"] == "pt-br: New message"
