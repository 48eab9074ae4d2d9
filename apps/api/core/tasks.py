from celery import shared_task

from core.signals import cleanup_requested


@shared_task
def delete_expired_data() -> None:
    # send_robust logs a receiver's exception and still runs the other receivers.
    cleanup_requested.send_robust(sender=None)
