from celery import shared_task

from calls.models import CallLog
from calls.transitions import lock_call


@shared_task
def expire_ring(call_id: str) -> None:
    lock_call(CallLog.objects.filter(id=call_id))
