from datetime import timedelta

from calls.models import CallLog
from calls.tests.api import end_call, start_call
from core.signals import cleanup_requested


def list_ended_calls(user, pair, **query):
    return user.client.get("/calls/ended", {"pairId": pair.id, **query}).json()


def test_open_call_is_not_listed(bob, pair, call_id):
    assert list_ended_calls(bob, pair) == {"calls": [], "hasMore": False}


def test_ended_calls_are_paged_by_start_time(alice, bob, pair, call_id, monkeypatch):
    monkeypatch.setattr("calls.selectors.PAGE_SIZE", 1)
    second_id = start_call(alice, pair).json()["call"]["id"]
    end_call(alice, second_id, "cancelled")

    first_page = list_ended_calls(bob, pair)
    second_page = list_ended_calls(bob, pair, startedAfter=first_page["calls"][0]["startedAt"])

    assert (first_page["calls"][0]["id"], first_page["hasMore"]) == (call_id, True)
    assert (second_page["calls"][0]["id"], second_page["hasMore"]) == (second_id, False)


def test_outsider_cannot_list_the_pairs_calls(outsider, pair):
    assert list_ended_calls(outsider, pair)["code"] == "pair_changed"


def test_cleanup_deletes_only_calls_older_than_30_days(alice, pair, call_id, time_machine):
    time_machine.move_to(timedelta(days=2))
    newer_id = start_call(alice, pair).json()["call"]["id"]
    time_machine.shift(timedelta(days=29))

    cleanup_requested.send(sender=None)

    assert str(CallLog.objects.get().id) == newer_id
