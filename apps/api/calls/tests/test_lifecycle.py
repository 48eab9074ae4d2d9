from datetime import timedelta
from uuid import UUID

import pytest

from calls.models import CallLog
from calls.tasks import expire_ring
from calls.tests.api import answer_call, end_call


@pytest.fixture
def expired_call_id(call_id, time_machine):
    time_machine.move_to(CallLog.objects.get().started_at.timestamp() + 45.001)
    return call_id


def test_ringing_reaches_the_caller(events, alice, bob, call_id):
    bob.client.post(f"/calls/{call_id}/ringing")

    assert events.get_payloads(alice, "call:changed")[-1]["call"]["status"] == "ringing"


def test_late_ringing_report_does_not_undo_the_answer(bob, call_id):
    answer_call(bob, call_id)

    assert bob.client.post(f"/calls/{call_id}/ringing").json()["call"]["status"] == "answered"


def test_ringing_report_returns_the_relay(bob, call_id):
    body = bob.client.post(f"/calls/{call_id}/ringing").json()

    assert body["iceServers"][0]["urls"] == ["turn:relay.example:3478"]


def test_ended_call_yields_no_relay_credential(bob, expired_call_id):
    assert bob.client.post(f"/calls/{expired_call_id}/ringing").json()["iceServers"] == []


def test_answer_needs_no_entitlement(bob, call_id):
    body = answer_call(bob, call_id).json()

    assert body["call"]["status"] == "answered"
    assert body["iceServers"][0]["urls"] == ["turn:relay.example:3478"]


def test_caller_cannot_answer(alice, call_id):
    assert answer_call(alice, call_id).json()["code"] == "call_not_found"


@pytest.mark.parametrize("action", ["ringing", "answer", "end"])
def test_outsider_cannot_change_a_call(outsider, call_id, action):
    path = f"/calls/{call_id}/{action}"

    assert outsider.client.post(path, {"reason": "failed"}, format="json").status_code == 404
    assert CallLog.objects.get().status == "calling"


@pytest.mark.parametrize(
    ("user_name", "reported_reason", "expected"),
    [
        ("alice", "cancelled", ("cancelled", "missed")),
        ("alice", "unanswered", ("unanswered", "missed")),
        ("alice", "completed", ("cancelled", "missed")),
        ("alice", "declined", ("cancelled", "missed")),
        ("bob", "declined", ("declined", "declined")),
        ("bob", "busy", ("busy", "declined")),
        ("bob", "failed", ("failed", "failed")),
    ],
)
def test_end_before_the_answer(request, call_id, user_name, reported_reason, expected):
    call = end_call(request.getfixturevalue(user_name), call_id, reported_reason).json()

    assert (call["endReason"], call["outcome"]) == expected


@pytest.mark.parametrize(
    ("reported_reason", "expected_outcome"),
    [("completed", "answered"), ("cancelled", "answered"), ("failed", "failed")],
)
def test_end_after_the_answer(alice, bob, call_id, reported_reason, expected_outcome):
    answer_call(bob, call_id)

    assert end_call(alice, call_id, reported_reason).json()["outcome"] == expected_outcome


def test_second_end_keeps_the_first_reason(alice, bob, call_id):
    end_call(bob, call_id, "declined")

    assert end_call(alice, call_id, "failed").json()["endReason"] == "declined"


def test_cancel_stops_the_ring(alice, bob, call_id, cancel_ring):
    end_call(alice, call_id, "cancelled")

    cancel_ring.assert_called_once_with(bob.id, UUID(call_id))


def test_task_ends_an_unanswered_call_as_missed(expired_call_id):
    expire_ring(expired_call_id)

    assert CallLog.objects.get().outcome == "missed"


def test_task_leaves_an_answered_call_open(bob, call_id, time_machine):
    answer_call(bob, call_id)
    time_machine.move_to(timedelta(minutes=1))

    expire_ring(call_id)

    assert CallLog.objects.get().status == "answered"


def test_late_answer_is_refused_even_if_the_task_has_not_run(bob, expired_call_id):
    assert answer_call(bob, expired_call_id).json()["code"] == "call_ended"
    assert CallLog.objects.get().outcome == "missed"


def test_current_call_is_the_open_one(bob, call_id):
    assert bob.client.get("/calls/current").json()["call"]["id"] == call_id


def test_expired_ring_is_not_the_current_call(bob, expired_call_id):
    assert bob.client.get("/calls/current").json() == {"call": None}


@pytest.mark.parametrize("path", ["/pair", "/auth/session", "/account"])
def test_leaving_ends_the_call_for_the_partner(events, alice, bob, call_id, path):
    alice.client.delete(path, query_params={"pairId": CallLog.objects.get().pair_id})

    assert events.get_payloads(bob, "call:changed")[-1]["call"]["status"] == "ended"
