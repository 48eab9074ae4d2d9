import threading
from itertools import islice
from unittest.mock import patch

from redis import ConnectionError as RedisConnectionError
from redis.asyncio.client import PubSub

from push.services import cancel_ring
from push.tests.actions import CALL_ID, announce_message, fetch_stream_token, start_ring
from testing.factories import create_user

MESSAGE_EVENT = {"type": "message", "text": "New message"}
RING_EVENT = {"type": "ring", "callId": str(CALL_ID), "kind": "video"}
CANCEL_EVENT = {"type": "cancel", "callId": str(CALL_ID)}


def test_stream_carries_three_content_free_events(bob, open_stream):
    stream = open_stream(fetch_stream_token(bob))

    announce_message(bob)
    start_ring(bob)
    cancel_ring(bob.id, CALL_ID)

    assert [stream.read_event() for _ in range(3)] == [MESSAGE_EVENT, RING_EVENT, CANCEL_EVENT]


def test_stream_carries_no_event_of_another_account(alice, bob, open_stream):
    open_stream(fetch_stream_token(alice))
    stream = open_stream(fetch_stream_token(bob))

    announce_message(alice)
    start_ring(bob)

    assert stream.read_event() == RING_EVENT


def test_session_token_does_not_open_the_stream(bob, open_stream):
    assert open_stream(bob.token).response.status_code == 401


def test_idle_stream_is_pinged(bob, open_stream, settings):
    settings.PUSH_STREAM_PING_INTERVAL_SEC = 0.01

    stream = open_stream(fetch_stream_token(bob))

    assert list(islice(stream.lines, 3)) == [": ping"] * 3


def test_missed_events_are_replayed_on_connection(bob, open_stream):
    token = fetch_stream_token(bob)
    announce_message(bob)
    start_ring(bob)

    stream = open_stream(token)

    assert [stream.read_event(), stream.read_event()] == [MESSAGE_EVENT, RING_EVENT]


def test_received_event_is_not_replayed(bob, open_stream):
    token = fetch_stream_token(bob)
    first_stream = open_stream(token)
    announce_message(bob)
    first_stream.read_event()

    second_stream = open_stream(token, first_stream.last_event_id)
    start_ring(bob)

    assert second_stream.read_event() == RING_EVENT


def test_cancelled_ring_is_not_replayed(bob, open_stream):
    token = fetch_stream_token(bob)
    start_ring(bob)
    cancel_ring(bob.id, CALL_ID)

    assert open_stream(token).read_event() == CANCEL_EVENT


def test_new_connection_ends_the_previous_one(bob, open_stream):
    token = fetch_stream_token(bob)
    first_stream, second_stream = open_stream(token), open_stream(token)

    start_ring(bob)

    assert [first_stream.read_event(), second_stream.read_event()] == [None, RING_EVENT]


def test_sign_out_ends_the_stream_and_revokes_its_token(bob, open_stream):
    token = fetch_stream_token(bob)
    stream = open_stream(token)

    bob.client.delete("/auth/session")

    assert stream.read_event() is None
    assert open_stream(token).response.status_code == 401


def test_redis_failure_ends_the_stream_and_a_reconnection_recovers(bob, open_stream):
    token = fetch_stream_token(bob)
    stream = open_stream(token)
    with patch.object(PubSub, "get_message", side_effect=RedisConnectionError):
        announce_message(bob)
        assert [stream.read_event(), stream.read_event()] == [MESSAGE_EVENT, None]

    next_stream = open_stream(token, stream.last_event_id)
    start_ring(bob)

    assert next_stream.read_event() == RING_EVENT


def test_streams_hold_no_database_connection_and_no_thread(open_stream, settings):
    stream_count = settings.DATABASES["default"]["OPTIONS"]["pool"]["max_size"] * 4
    initial_thread_count = threading.active_count()

    streams = [open_stream(fetch_stream_token(create_user())) for _ in range(stream_count)]

    assert {stream.response.status_code for stream in streams} == {200}
    assert threading.active_count() - initial_thread_count < stream_count
