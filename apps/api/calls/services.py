from uuid import UUID

from django.conf import settings
from django.db import transaction

from accounts.models import Account
from calls.models import RING_TIMEOUT, CallKind, CallLog, CallStatus, EndReason
from calls.selectors import filter_account_calls
from calls.tasks import expire_ring
from calls.transitions import fail_open_call, lock_call, mark_answered, mark_ended, save_and_emit
from core.errors import ApiError, ErrorCode
from core.rate_limits import enforce_rate_limit
from pairs.models import Membership, Pair, PairStatus
from pairs.selectors import get_membership, require_active_pair
from push.services import send_ring
from subscriptions.services import require_entitlement


def start_call(account: Account, *, call_id: UUID, pair_id: UUID, kind: CallKind) -> CallLog:
    """Ring the partner, or answer the partner's call if that is already ringing.

    A repeat of the request returns its call, for as long as that is open.
    """
    enforce_rate_limit("call_start_per_account", account.id)
    membership = get_membership(account.id, pair_id)
    if partner_call := _answer_ringing_call(membership):
        return partner_call

    # This can wait for the app store, so it runs before any row is locked.
    require_entitlement(account)
    with transaction.atomic():
        _lock_active_pair(pair_id)
        return (
            _answer_ringing_call(membership)
            or CallLog.objects.filter(id=call_id, caller=account, ended_at__isnull=True).first()
            or _create_call(membership, call_id, kind)
        )


def report_ringing(account_id: UUID, call_id: UUID) -> CallLog:
    with transaction.atomic():
        call = _require_call(lock_call(CallLog.objects.filter(id=call_id, callee_id=account_id)))
        if call.status == CallStatus.CALLING:
            call.status = CallStatus.RINGING
            save_and_emit(call)
    return call


def answer_call(account_id: UUID, call_id: UUID) -> CallLog:
    with transaction.atomic():
        call = _require_call(lock_call(CallLog.objects.filter(id=call_id, callee_id=account_id)))
        if call.is_awaiting_answer:
            mark_answered(call)
    # Raised after the commit, so that the end of an expired ring is not rolled back.
    if call.status == CallStatus.ENDED:
        raise ApiError(ErrorCode.CALL_ENDED, f"Call {call_id} has ended.")
    return call


def end_call(account_id: UUID, call_id: UUID, reported_reason: EndReason) -> CallLog:
    """End the call. A call that has already ended keeps its first reason."""
    with transaction.atomic():
        call = _require_call(lock_call(filter_account_calls(account_id).filter(id=call_id)))
        if call.status != CallStatus.ENDED:
            mark_ended(call, _resolve_end_reason(call, account_id, reported_reason))
    return call


def find_current_call(account_id: UUID) -> CallLog | None:
    call = lock_call(filter_account_calls(account_id).filter(ended_at__isnull=True))
    return call if call and call.status != CallStatus.ENDED else None


def _require_call(call: CallLog | None) -> CallLog:
    if call is None:
        raise ApiError(ErrorCode.CALL_NOT_FOUND, "The account has no such call in that role.")
    return call


def _lock_active_pair(pair_id: UUID) -> None:
    """Serialize simultaneous starts, which have no call row to lock yet."""
    active_pairs = Pair.objects.select_for_update(no_key=True).filter(status=PairStatus.ACTIVE)
    pair = active_pairs.filter(id=pair_id).first()
    require_active_pair(pair_id, pair.id if pair else None)


@transaction.atomic(savepoint=False)
def _answer_ringing_call(membership: Membership) -> CallLog | None:
    call = lock_call(CallLog.objects.filter(callee_id=membership.account_id, ended_at__isnull=True))
    if call is None or not call.is_awaiting_answer:
        return None
    mark_answered(call)
    return call


def _create_call(membership: Membership, call_id: UUID, kind: CallKind) -> CallLog:
    if CallLog.objects.filter(id=call_id).exists():
        raise ApiError(ErrorCode.INVALID_REQUEST, f"id {call_id} has already been used.")
    fail_open_call(CallLog.objects.filter(pair_id=membership.pair_id))
    call = CallLog(
        id=call_id,
        pair_id=membership.pair_id,
        caller_id=membership.account_id,
        callee_id=membership.partner_id,
        kind=kind,
    )
    save_and_emit(call, force_insert=True)
    send_ring(call.callee_id, call.id, call.kind, call.ring_expires_at)
    # Robust, because the partner's phone already rings and every access checks the deadline.
    transaction.on_commit(
        lambda: expire_ring.apply_async(
            (str(call_id),), countdown=RING_TIMEOUT.total_seconds(), queue=settings.RING_QUEUE
        ),
        robust=True,
    )
    return call


def _resolve_end_reason(call: CallLog, account_id: UUID, reported_reason: EndReason) -> EndReason:
    """Fit `reported_reason` to the call's status, which the phone may not have known yet."""
    if reported_reason == EndReason.FAILED:
        return reported_reason
    if call.status == CallStatus.ANSWERED:
        return EndReason.COMPLETED
    if reported_reason == EndReason.UNANSWERED:
        return reported_reason
    if account_id == call.caller_id:
        return EndReason.CANCELLED
    return EndReason.BUSY if reported_reason == EndReason.BUSY else EndReason.DECLINED
