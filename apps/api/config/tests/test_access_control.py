"""Tries every endpoint and event with no token, a revoked token and another pair's token."""

import re
import uuid

import pytest
from django.apps import apps
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import Session
from testing.actions import put_blob, sign_in, unpair, upload_blob
from testing.envelopes import build_cursor, build_envelope
from testing.openapi import OPERATIONS

PUBLIC_OPERATIONS = [("post", "/auth/email"), ("post", "/auth/verify"), ("get", "/health")]

for_each_private_operation = pytest.mark.parametrize(
    ("method", "path"), [item for item in OPERATIONS if item not in PUBLIC_OPERATIONS]
)
for_each_event = pytest.mark.parametrize(
    "call_event",
    [
        lambda socket, pair, message: socket.send(build_envelope(pair, 5)),
        lambda socket, pair, message: socket.send(build_envelope(pair, 0, "typing")),
        lambda socket, pair, message: socket.unsend(message, build_envelope(pair, 5, "unsend")),
        lambda socket, pair, message: socket.sync(pair, build_cursor(5)),
    ],
    ids=["send", "typing", "unsend", "sync"],
)


def request_operation(client, method, path):
    response = client.generic(method, re.sub(r"\{\w+\}", str(uuid.uuid4()), path))
    return response.status_code, response.data["code"]


def dump_pair_data():
    models = ["pairs.Pair", "pairs.Membership", "envelopes.Envelope", "blobs.Blob"]
    return [list(apps.get_model(model).objects.order_by("pk").values()) for model in models]


@pytest.fixture
def message(connect, alice, pair):
    envelope = build_envelope(pair, 1, blobKey=upload_blob(alice))
    connect(alice).send(envelope, build_envelope(pair, 2, "timer"))
    return envelope


@for_each_private_operation
def test_operation_refuses_a_missing_token(method, path):
    assert request_operation(APIClient(), method, path) == (401, "not_authenticated")


@for_each_private_operation
def test_operation_refuses_a_signed_out_token(alice, method, path):
    alice.client.delete("/auth/session")

    assert request_operation(alice.client, method, path) == (401, "not_authenticated")


@for_each_private_operation
def test_operation_refuses_a_replaced_token(alice, method, path):
    sign_in(alice.account.email)

    assert request_operation(alice.client, method, path) == (401, "session_replaced")


@pytest.mark.parametrize(
    ("send_request", "expected_code"),
    [
        (lambda user, pair, key: unpair(user, pair), "pair_changed"),
        (lambda user, pair, key: user.client.get(f"/blobs/{key}"), "blob_missing"),
        (lambda user, pair, key: user.client.delete(f"/blobs/{key}"), "blob_missing"),
        (lambda user, pair, key: put_blob(user, key, b"replacement"), "blob_exists"),
    ],
    ids=["unpair", "download", "delete-blob", "overwrite-blob"],
)
def test_operation_refuses_another_pair(outsider, pair, message, send_request, expected_code):
    expected_data = dump_pair_data()

    assert send_request(outsider, pair, message["blobKey"]).data["code"] == expected_code
    assert dump_pair_data() == expected_data


@for_each_event
def test_event_refuses_another_pair(connect, outsider, pair, message, call_event):
    expected_data = dump_pair_data()

    assert call_event(connect(outsider), pair, message)["error"]["code"] == "pair_changed"
    assert dump_pair_data() == expected_data


def test_unsend_within_an_own_pair_cannot_target_another_pair(connect, outsider, message):
    notice = build_envelope(outsider.account.membership.pair, 1, "unsend")

    assert connect(outsider).unsend(message, notice)["error"]["code"] == "unsend_window_closed"


@for_each_event
@pytest.mark.parametrize(
    ("revoke_sessions", "expected_code"),
    [
        (lambda: Session.objects.all().delete(), "not_authenticated"),
        (lambda: Session.objects.update(replaced_at=timezone.now()), "session_replaced"),
    ],
    ids=["signed-out", "replaced"],
)
def test_event_refuses_a_revoked_socket_that_is_still_open(
    connect, alice, pair, message, call_event, revoke_sessions, expected_code
):
    socket = connect(alice)
    expected_data = dump_pair_data()

    revoke_sessions()

    assert call_event(socket, pair, message)["error"]["code"] == expected_code
    assert dump_pair_data() == expected_data
