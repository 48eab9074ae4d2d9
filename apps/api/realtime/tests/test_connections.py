import pytest
from websockets.exceptions import InvalidStatus

from accounts.models import Session
from realtime import connection_handlers, presence
from testing.actions import sign_in
from testing.envelopes import build_envelope
from testing.sockets import HandshakeRefusedError, SocketClient, open_websocket
from testing.waiting import wait_until


@pytest.fixture
def _fast_heartbeat(monkeypatch):
    monkeypatch.setattr(connection_handlers, "HEARTBEAT_INTERVAL_SEC", 0.05)


@pytest.mark.parametrize("auth", [{}, {"token": ""}, {"token": "unknown"}, {"token": 7}, ["token"]])
def test_handshake_without_a_valid_token_is_refused(server, auth):
    with pytest.raises(HandshakeRefusedError, match="not_authenticated"):
        SocketClient(server.url, auth)


def test_replaced_phone_learns_why_its_handshake_is_refused(connect, alice):
    sign_in(alice.account.email)

    with pytest.raises(HandshakeRefusedError) as refusal:
        connect(alice)

    assert refusal.value.body == alice.client.get("/account").data


def test_public_origin_is_accepted(server, settings):
    settings.PUBLIC_URL = "https://api.example.com"

    with open_websocket(server.url, origin=settings.PUBLIC_URL) as websocket:
        assert websocket.response.status_code == 101


def test_foreign_origin_is_refused(server):
    with pytest.raises(InvalidStatus):
        open_websocket(server.url, origin="http://localhost.example.com")


@pytest.mark.parametrize(
    "revoke_session",
    [
        lambda user: user.client.delete("/auth/session"),
        lambda user: user.client.delete("/account"),
        lambda user: sign_in(user.account.email),
    ],
    ids=["sign-out", "deletion", "newer-sign-in"],
)
def test_revocation_closes_the_socket(connect, alice, revoke_session):
    socket = connect(alice)

    revoke_session(alice)

    socket.wait_for_disconnect()


def test_newer_socket_closes_the_older_one_in_another_process(connect, start_server, alice):
    older_socket = connect(alice)

    connect(alice, to=start_server())

    older_socket.wait_for_disconnect()


def test_envelopes_follow_the_account_to_another_process(connect, start_server, alice, bob, pair):
    older_socket = connect(bob)
    newer_socket = connect(bob, to=start_server())
    older_socket.wait_for_disconnect()

    connect(alice).send(build_envelope(pair, 1))

    assert len(newer_socket.read_event("envelope:new")["envelopes"]) == 1


@pytest.mark.usefixtures("_fast_heartbeat")
def test_heartbeat_closes_a_socket_whose_revocation_was_lost(connect, alice):
    socket = connect(alice)

    Session.objects.all().delete()

    socket.wait_for_disconnect()


@pytest.mark.usefixtures("_fast_heartbeat")
def test_heartbeat_closes_a_socket_whose_replacement_was_lost(connect, alice):
    socket = connect(alice)

    presence.claim_presence(alice.id, "sid-in-another-process")

    socket.wait_for_disconnect()


@pytest.mark.usefixtures("_fast_heartbeat")
def test_heartbeat_restores_presence_that_redis_lost(connect, alice):
    connect(alice)

    presence.release_presence(alice.id, presence.find_current_sid(alice.id))

    wait_until(lambda: presence.is_online(alice.id))
