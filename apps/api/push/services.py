from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.conf import settings
from django.db import transaction

from push.bursts import BURST_WINDOW_SEC, partition_recipients
from push.models import PushToken
from push.payloads import Push, build_cancel_push, build_ring_push
from push.stream_events import close_stream
from push.tasks import dispatch_pushes, send_deferred_message_pushes, send_message_pushes


def announce_messages(account_ids: Iterable[UUID]) -> None:
    """Costs one Redis script, at most two tasks and no query, for any number of accounts."""
    immediate_ids, deferred_ids = partition_recipients(list(map(str, account_ids)))
    if immediate_ids:
        send_message_pushes.delay(immediate_ids)
    if deferred_ids:
        send_deferred_message_pushes.s(deferred_ids).apply_async(countdown=BURST_WINDOW_SEC)


def send_ring(account_id: UUID, call_id: UUID, kind: str, expires_at: datetime) -> None:
    send_call_push(account_id, build_ring_push(call_id, kind, expires_at))


def cancel_ring(account_id: UUID, call_id: UUID) -> None:
    send_call_push(account_id, build_cancel_push(call_id))


def send_call_push(account_id: UUID, push: Push) -> None:
    # Robust, because the call is committed and an open app learns of it from its socket.
    transaction.on_commit(
        lambda: dispatch_pushes([account_id], lambda locale: push, settings.RING_QUEUE), robust=True
    )


def revoke_tokens(session_id: UUID) -> None:
    PushToken.objects.filter(session_id=session_id).delete()
    transaction.on_commit(lambda: close_stream(session_id), robust=True)
