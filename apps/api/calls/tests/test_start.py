import base64
import hmac
import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from unittest.mock import patch

import pytest
from django.db import connection

from calls.models import CallLog
from calls.tasks import expire_ring
from calls.tests.api import answer_call, end_call, start_call
from subscriptions.tests.factories import create_entitlement


def test_start_sends_one_ring_to_the_partner(bob, call_id, send_ring):
    call = CallLog.objects.get(id=call_id)

    send_ring.assert_called_once_with(bob.id, call.id, "voice", call.ring_expires_at)


def test_start_is_emitted_only_to_the_pair(events, alice, bob, outsider, call_id):
    event_counts = [
        len(events.get_payloads(user, "call:changed")) for user in (alice, bob, outsider)
    ]

    assert event_counts == [1, 1, 0]


def test_start_returns_relay_credentials_for_a_day(alice, pair, settings):
    create_entitlement(alice.account)

    [server] = start_call(alice, pair).json()["iceServers"]

    expires_at, opaque_id = server["username"].split(":")
    digest = hmac.digest(settings.TURN_SECRET.encode(), server["username"].encode(), "sha1")
    assert base64.b64decode(server["credential"]) == digest
    assert int(expires_at) == pytest.approx(time.time() + 86_400, abs=300)
    assert alice.id.hex not in opaque_id.replace("-", "")


def test_start_without_an_entitlement_rings_nobody(alice, bob, pair, events, send_ring):
    response = start_call(alice, pair)

    assert response.status_code == 402
    assert set(response.json()) == {"code", "detail"}
    assert not send_ring.called
    assert events.get_payloads(bob, "call:changed") == []
    assert not CallLog.objects.exists()


def test_start_for_another_pair_is_refused(outsider, pair):
    create_entitlement(outsider.account)

    assert start_call(outsider, pair).json()["code"] == "pair_changed"


def test_repeated_start_returns_the_call_without_a_second_ring(alice, pair, call_id, send_ring):
    call = start_call(alice, pair, id=call_id).json()["call"]

    assert (call["id"], call["status"]) == (call_id, "calling")
    assert send_ring.call_count == 1


def test_start_with_the_id_of_an_ended_call_leaves_the_current_one_open(alice, pair, call_id):
    end_call(alice, call_id, "cancelled")
    start_call(alice, pair)

    assert start_call(alice, pair, id=call_id).json()["code"] == "invalid_request"
    assert CallLog.objects.exclude(id=call_id).get().status == "calling"


def test_start_succeeds_when_the_expiry_task_cannot_be_queued(alice, pair):
    create_entitlement(alice.account)

    with patch.object(expire_ring, "apply_async", side_effect=ConnectionError):
        assert start_call(alice, pair).status_code == 200


def test_start_is_rate_limited(alice, pair):
    create_entitlement(alice.account)

    statuses = [start_call(alice, pair).status_code for _ in range(11)]

    assert statuses == [200] * 10 + [429]


def test_start_joins_the_partners_ringing_call_without_an_entitlement(bob, pair, call_id):
    call = start_call(bob, pair).json()["call"]

    assert (call["id"], call["status"]) == (call_id, "answered")


def test_simultaneous_starts_give_one_call(alice, bob, pair, monkeypatch):
    # Holds each request between its first look for a ringing call and its transaction.
    barrier = Barrier(2, timeout=30)
    monkeypatch.setattr("calls.services.require_entitlement", lambda account: barrier.wait())

    def start_in_thread(user):
        try:
            return start_call(user, pair).json()["call"]["id"]
        finally:
            connection.close()

    with ThreadPoolExecutor() as executor:
        call_ids = set(executor.map(start_in_thread, [alice, bob]))

    assert call_ids == {str(CallLog.objects.get(status="answered").id)}


def test_start_fails_the_call_of_a_crashed_app(alice, bob, pair, call_id):
    answer_call(bob, call_id)

    assert start_call(alice, pair).json()["call"]["status"] == "calling"
    assert CallLog.objects.get(id=call_id).outcome == "failed"
