from django.db import transaction

from realtime.emitter import emit_to_account


def test_event_is_published_only_after_commit(alice, events):
    with transaction.atomic():
        emit_to_account(alice.id, "example", {"id": alice.id})
        assert events.get_payloads(alice, "example") == []

    assert events.get_payloads(alice, "example") == [{"id": str(alice.id)}]
