import time
from datetime import timedelta
from unittest.mock import patch

import pytest
from django.db import transaction

from push.models import PushToken
from push.services import cancel_ring
from push.tasks import send_apns_notification
from push.tests.actions import (
    ALERT_TOKEN,
    CALL_ID,
    VOIP_TOKEN,
    announce_message,
    register_apns_token,
    register_iphone,
    start_ring,
)


@pytest.fixture(autouse=True)
def _register_iphone(bob, clock):
    register_iphone(bob)


def get_apns_headers(request):
    return {name: value for name, value in request.headers.items() if name.startswith("apns-")}


def test_message_payload_says_only_new_message(bob, apns):
    announce_message(bob)

    [request] = apns.accepted_requests
    assert request.payload == {
        "type": "message",
        "aps": {"alert": {"body": "New message"}, "sound": "default"},
    }


def test_message_is_a_collapsible_alert(bob, apns):
    announce_message(bob)

    [request] = apns.accepted_requests
    assert request.device_token == ALERT_TOKEN
    assert get_apns_headers(request) == {
        "apns-topic": "app.twonook",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-collapse-id": "message",
        "apns-expiration": str(int(time.time()) + 28 * 86400),
    }


def test_ring_payload_holds_only_the_call_id_and_kind(bob, apns):
    start_ring(bob)

    [request] = apns.accepted_requests
    assert request.payload == {"type": "ring", "callId": str(CALL_ID), "kind": "video"}


def test_ring_is_a_voip_push_that_expires_with_the_call(bob, apns):
    start_ring(bob, seconds_left=45)

    [request] = apns.accepted_requests
    assert request.device_token == VOIP_TOKEN
    assert get_apns_headers(request) == {
        "apns-topic": "app.twonook.voip",
        "apns-push-type": "voip",
        "apns-priority": "10",
        "apns-expiration": str(int(time.time()) + 45),
    }


def test_rings_and_messages_use_separate_queues(bob):
    with patch.object(send_apns_notification, "apply_async") as apply_async:
        announce_message(bob)
        start_ring(bob)

    assert [call.kwargs["queue"] for call in apply_async.call_args_list] == ["apns", "rings"]


def test_expired_ring_is_not_sent(bob, apns):
    start_ring(bob, seconds_left=0)

    assert apns.requests == []


def test_ring_of_a_rolled_back_call_is_not_sent(bob, apns):
    with transaction.atomic():
        start_ring(bob)
        transaction.set_rollback(True)

    assert apns.requests == []


def test_cancellation_is_never_a_voip_push(bob, apns):
    cancel_ring(bob.id, CALL_ID)

    assert apns.requests == []


def test_pushes_share_one_http2_connection(bob, apns):
    announce_message(bob)
    start_ring(bob)

    first, second = apns.accepted_requests
    assert (first.http_version, first.client_port) == ("2", second.client_port)


def test_each_token_uses_its_own_environment(bob, apns):
    register_apns_token(bob, environment="sandbox")

    announce_message(bob)
    start_ring(bob)

    assert [request.environment for request in apns.requests] == ["sandbox", "production"]


@pytest.mark.parametrize(("minutes", "expected_token_count"), [(20, 1), (59, 2)])
def test_provider_token_is_renewed_between_20_and_60_minutes(
    bob, apns, clock, minutes, expected_token_count
):
    start_ring(bob)
    clock.shift(timedelta(minutes=minutes))
    start_ring(bob)

    first, second = (request.headers["authorization"] for request in apns.accepted_requests)
    assert len({first, second}) == expected_token_count


def test_provider_token_that_apns_calls_expired_is_replaced(bob, apns):
    apns.refuse_next_request(403, "ExpiredProviderToken")

    start_ring(bob)

    refused, retried = (request.headers["authorization"] for request in apns.requests)
    assert retried != refused


@pytest.mark.parametrize(
    ("status", "reason"),
    [(429, "TooManyRequests"), (500, "InternalServerError"), (503, "ServiceUnavailable")],
)
def test_temporary_refusal_is_retried(bob, apns, status, reason):
    apns.refuse_next_request(status, reason)

    announce_message(bob)

    assert (len(apns.requests), len(apns.accepted_requests)) == (2, 1)


def test_permanent_refusal_is_logged_and_not_retried(bob, apns, caplog):
    apns.refuse_next_request(400, "BadDeviceToken")

    announce_message(bob)

    assert len(apns.requests) == 1
    assert "400 BadDeviceToken" in caplog.text


def test_unreachable_apns_is_logged_without_the_device_token(bob, apns, caplog):
    apns.stop()

    announce_message(bob)

    assert "ConnectError" in caplog.text
    assert ALERT_TOKEN not in caplog.text


def test_410_deletes_a_token_that_was_registered_before_its_timestamp(bob, apns):
    apns.refuse_next_request(410, "Unregistered", timestamp=int(time.time() + 60) * 1000)

    announce_message(bob)

    assert list(PushToken.objects.values_list("token", flat=True)) == [VOIP_TOKEN]


def test_410_keeps_a_token_that_was_registered_again_since_its_timestamp(bob, apns, clock):
    apns.refuse_next_request(410, "Unregistered", timestamp=int(time.time() + 60) * 1000)
    clock.shift(120)
    register_apns_token(bob)

    announce_message(bob)

    assert PushToken.objects.filter(token=ALERT_TOKEN).exists()
