from datetime import timedelta
from typing import Any
from uuid import UUID

from django.dispatch import receiver
from django.utils import timezone

from accounts.signals import session_revoked
from calls.models import CallLog
from calls.selectors import filter_account_calls
from calls.transitions import fail_open_call
from core.database import delete_in_batches
from core.signals import cleanup_requested
from pairs.signals import pair_dissolved

LOG_RETENTION = timedelta(days=30)


@receiver(pair_dissolved)
def end_pair_call(pair_id: UUID, **kwargs: Any) -> None:
    fail_open_call(CallLog.objects.filter(pair_id=pair_id))


@receiver(session_revoked)
def end_account_call(account_id: UUID, **kwargs: Any) -> None:
    fail_open_call(filter_account_calls(account_id))


@receiver(cleanup_requested)
def delete_old_calls(**kwargs: Any) -> None:
    delete_in_batches(CallLog.objects.filter(started_at__lt=timezone.now() - LOG_RETENTION))
