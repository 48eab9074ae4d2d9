from testing.actions import create_pairing_code, enter_pairing_code
from testing.waiting import wait_until

ONLINE, OFFLINE = {"online": True}, {"online": False}


def test_socket_learns_that_the_partner_is_online(connect, start_server, alice, bob, pair):
    connect(alice)

    assert connect(bob, to=start_server()).read_event("presence") == ONLINE


def test_partner_sees_the_account_come_and_go(connect, start_server, alice, bob, pair):
    observer = connect(alice)
    assert observer.read_event("presence") == OFFLINE

    socket = connect(bob, to=start_server())
    assert observer.read_event("presence") == ONLINE

    socket.close()
    wait_until(lambda: observer.read_event("presence") == OFFLINE)


def test_replaced_socket_does_not_take_the_account_offline(connect, alice, bob, pair):
    older_socket = connect(bob)
    observer = connect(alice)

    connect(bob).read_event("presence")
    older_socket.wait_for_disconnect()

    assert OFFLINE not in observer.drain_events("presence")


def test_unpaired_sockets_get_the_pair_and_presence(connect, alice, bob):
    sockets = [connect(alice), connect(bob)]

    pair_id = enter_pairing_code(bob, create_pairing_code(alice)).data["id"]

    for socket in sockets:
        assert socket.read_event("pair:changed")["pair"]["id"] == pair_id
        assert socket.read_event("presence") == ONLINE
