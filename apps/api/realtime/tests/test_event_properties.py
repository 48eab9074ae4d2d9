import pytest
from hypothesis import given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from envelopes.models import Envelope, EnvelopeKind
from testing.envelopes import build_cursor, build_envelope, build_read_receipt, get_ids
from testing.factories import create_pair, create_user
from testing.openapi import validate_component
from testing.sockets import CONNECT, EVENT, open_websocket
from testing.waiting import TIMEOUT_SEC

ACKNOWLEDGEMENT_COMPONENTS = {
    "envelope:send": ["SendResponse"],
    "envelope:unsend": ["SendResult", "ErrorAcknowledgement"],
    "envelope:sync": ["SyncResponse", "ErrorAcknowledgement"],
}

boundary_values = st.sampled_from(
    [
        *EnvelopeKind.values,
        *(-1, 0, 2**32 - 1, 2**32, 2**63, 10**30),
        *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2030-01-01T00:00:00+23:59"),
        *("", "\0", "====", "00000000-0000-0000-0000-000000000000"),
    ]
)
json_values = boundary_values | st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats(-1e300, 1e300) | st.text(),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=5,
)


def list_slots(value):
    """Return each (container, key) of a JSON value."""
    if not isinstance(value, dict | list):
        return []
    keys = list(value) if isinstance(value, dict) else range(len(value))
    return [slot for key in keys for slot in [(value, key), *list_slots(value[key])]]


def build_valid_payload(event, pair):
    message = build_envelope(pair, 1, blobKey=None)
    return {
        "envelope:send": {
            "envelopes": [message, build_read_receipt(pair, 2, [message], delete_after_sec=30)]
        },
        "envelope:unsend": {
            "targetEnvelopeId": message["id"],
            "envelope": build_envelope(pair, 1, "unsend"),
        },
        "envelope:sync": {
            "pairId": str(pair.id),
            "cursor": build_cursor(1),
            "pageAfter": build_cursor(2),
        },
    }[event]


def check_acknowledgement(event, acknowledgement):
    validate_component(acknowledgement, *ACKNOWLEDGEMENT_COMPONENTS[event])
    assert acknowledgement.get("error", {}).get("code") != "internal_error"


@pytest.fixture
def socket(connect, settings, alice, pair):
    settings.SOCKET_COST_BURST = 10**9
    return connect(alice)


@pytest.mark.parametrize("event", ACKNOWLEDGEMENT_COMPONENTS)
@given(arguments=st.lists(json_values, max_size=2))
def test_any_arguments_get_a_documented_acknowledgement(socket, event, arguments):
    check_acknowledgement(event, socket.call(event, *arguments))


@pytest.mark.parametrize("event", ACKNOWLEDGEMENT_COMPONENTS)
@given(slot_index=st.integers(0, 100), value=json_values)
def test_any_field_value_gets_a_documented_acknowledgement(socket, pair, event, slot_index, value):
    Envelope.objects.all().delete()
    payload = build_valid_payload(event, pair)
    slots = list_slots(payload)
    container, key = slots[slot_index % len(slots)]
    container[key] = value

    check_acknowledgement(event, socket.call(event, payload))


@pytest.mark.parametrize("frame", ["42", "42{", "42[]", "42[{}]", "47", '451-["x"]', b"\x00\x01"])
def test_socket_survives_a_malformed_packet(socket, pair, frame):
    socket.websocket.send(frame)

    assert "error" not in socket.send(build_envelope(pair, 1))


@pytest.mark.parametrize("event", ["connect", "disconnect", "*"])
def test_client_cannot_trigger_a_reserved_handler(socket, pair, event):
    socket.websocket.send(f'{EVENT}["{event}"]')

    assert "error" not in socket.send(build_envelope(pair, 1))


def test_event_before_the_handshake_gets_no_answer(server, alice, pair):
    with open_websocket(server.url) as websocket:
        websocket.send(f'{EVENT}1["envelope:sync",{{"pairId":"{pair.id}","cursor":null}}]')
        websocket.send(f'{CONNECT}{{"token":"{alice.token}"}}')

        assert websocket.recv(TIMEOUT_SEC).startswith(CONNECT)


steps = st.lists(
    st.tuples(st.sampled_from(["message", "timer", "unsend", "retry", "sync"]), st.integers(0, 99)),
    max_size=12,
)


@given(steps=steps)
@hypothesis_settings(max_examples=hypothesis_settings.default.max_examples // 4)
def test_retries_and_syncs_deliver_each_envelope_once_in_order(connect, steps):
    users = create_user(), create_user()
    pair = create_pair(*users)
    sender, recipient = map(connect, users)
    requests, unsendable, expected_ids, received = [], [], [], []

    for action, index in [*steps, ("sync", 0)]:
        envelope = build_envelope(pair, len(requests) + 1, action)
        if action == "sync":
            cursor = build_cursor(received[-1]["sequenceNumber"]) if received else None
            received += recipient.sync(pair, cursor)["envelopes"]
            continue
        if action == "retry" and requests:
            assert "error" not in sender.call(*requests[index % len(requests)])
            continue
        if action == "unsend" and unsendable:
            target_id = unsendable.pop(index % len(unsendable))
            requests.append(
                ("envelope:unsend", {"targetEnvelopeId": target_id, "envelope": envelope})
            )
            if target_id not in get_ids(received):
                expected_ids.remove(target_id)
        elif action in {"message", "timer"}:
            requests.append(("envelope:send", {"envelopes": [envelope]}))
            unsendable += [envelope["id"]] if action == "message" else []
        else:
            continue
        assert "error" not in sender.call(*requests[-1])
        expected_ids.append(envelope["id"])

    sender.close()
    recipient.close()
    assert get_ids(received) == expected_ids
