from itertools import count
from types import SimpleNamespace

import pytest
from websockets.exceptions import ConnectionClosed

from envelopes.models import Envelope
from realtime import pacing
from testing.envelopes import build_envelope
from testing.sockets import PONG, HandshakeRefusedError, open_websocket
from testing.waiting import TIMEOUT_SEC


@pytest.fixture
def bucket_clock(monkeypatch, settings):
    """Stops the refilling of buckets until the test ends."""
    settings.SOCKET_COST_PER_SECOND, settings.SOCKET_COST_BURST = 10, 50
    clock = SimpleNamespace(now=0, monotonic=lambda: clock.now)
    monkeypatch.setattr(pacing, "time", clock)
    yield clock
    clock.monotonic = count(start=10_000, step=100).__next__


def test_cost_beyond_the_burst_is_repaid_at_the_rate(bucket_clock):
    bucket = pacing.TokenBucket()

    bucket.charge_cost(80)
    bucket_clock.now = 1

    assert bucket.get_debt_sec() == 2


def test_idle_time_saves_no_more_than_the_burst(bucket_clock):
    bucket = pacing.TokenBucket()
    bucket_clock.now = 3600

    bucket.charge_cost(60)

    assert bucket.get_debt_sec() == 1


def test_flood_is_paused_while_another_pair_sends(connect, alice, pair, outsider, bucket_clock):
    flooder, sender = connect(outsider), connect(alice)
    for index in range(200):
        envelope = build_envelope(outsider.account.membership.pair, index + 1)
        flooder.emit("envelope:send", {"envelopes": [envelope]})
    for _ in range(40):
        flooder.read_acknowledgement()

    responses = [sender.send(build_envelope(pair, index + 1)) for index in range(30)]

    assert all("error" not in response for response in responses)
    assert Envelope.objects.filter(sender_id=outsider.id).count() <= 50


def test_paced_sender_loses_nothing(connect, settings, alice, pair):
    settings.SOCKET_COST_PER_SECOND, settings.SOCKET_COST_BURST = 100, 1
    sender = connect(alice)

    for index in range(20):
        sender.emit("envelope:send", {"envelopes": [build_envelope(pair, index + 1)]})

    assert all("error" not in sender.read_acknowledgement() for _ in range(20))


def test_handshakes_are_limited_per_account(connect, settings, alice):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"socket_handshake_per_account": (1, 60)}
    connect(alice)

    with pytest.raises(HandshakeRefusedError, match="rate_limited"):
        connect(alice)


def test_socket_that_does_not_authenticate_is_closed(server):
    websocket = open_websocket(server.url)

    for _ in range(pacing.MAX_UNAUTHENTICATED_FRAMES):
        websocket.send(PONG)

    with pytest.raises(ConnectionClosed):
        websocket.recv(TIMEOUT_SEC)
