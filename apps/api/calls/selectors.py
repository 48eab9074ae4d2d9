from datetime import datetime
from uuid import UUID

from django.db.models import Q, QuerySet

from calls.models import CallLog

PAGE_SIZE = 100


def filter_account_calls(account_id: UUID) -> QuerySet[CallLog]:
    return CallLog.objects.filter(Q(caller_id=account_id) | Q(callee_id=account_id))


def list_ended_calls(pair_id: UUID, started_after: datetime | None) -> tuple[list[CallLog], bool]:
    """Return one page, oldest first, and whether more follow.

    A pair's calls never overlap, so they end in the order of `started_at`.
    """
    calls = CallLog.objects.filter(pair_id=pair_id, ended_at__isnull=False)
    if started_after is not None:
        calls = calls.filter(started_at__gt=started_after)
    page = list(calls.order_by("started_at")[: PAGE_SIZE + 1])
    return page[:PAGE_SIZE], len(page) > PAGE_SIZE
