"""Changes to a call's row. Each one tells both phones after the commit."""

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from calls.models import OUTCOME_BY_END_REASON, CallLog, CallStatus, EndReason
from calls.serializers import CallChangedEventSerializer
from push.services import cancel_ring
from realtime.emitter import emit_to_account


def save_and_emit(call: CallLog, *, force_insert: bool = False) -> None:
    call.save(force_insert=force_insert)
    payload = CallChangedEventSerializer({"call": call}).data
    for account_id in (call.caller_id, call.callee_id):
        emit_to_account(account_id, "call:changed", payload)


def mark_answered(call: CallLog) -> None:
    call.status = CallStatus.ANSWERED
    call.answered_at = timezone.now()
    save_and_emit(call)


def mark_ended(call: CallLog, reason: EndReason) -> None:
    if call.is_awaiting_answer:
        cancel_ring(call.callee_id, call.id)
    call.status = CallStatus.ENDED
    call.ended_at = timezone.now()
    call.end_reason = reason
    call.outcome = OUTCOME_BY_END_REASON[reason]
    save_and_emit(call)


@transaction.atomic(savepoint=False)
def lock_call(calls: QuerySet[CallLog]) -> CallLog | None:
    """Lock the call in `calls`, if any, until the outermost transaction ends.

    A call whose ring has expired is ended first, so no result depends on a punctual task.
    """
    call = calls.select_for_update().first()
    if call and call.is_awaiting_answer and call.ring_expires_at <= timezone.now():
        mark_ended(call, EndReason.UNANSWERED)
    return call


@transaction.atomic(savepoint=False)
def fail_open_call(calls: QuerySet[CallLog]) -> None:
    call = lock_call(calls.filter(ended_at__isnull=True))
    if call and call.status != CallStatus.ENDED:
        mark_ended(call, EndReason.FAILED)
