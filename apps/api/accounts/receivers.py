from typing import Any

from django.dispatch import receiver

from accounts.services import delete_expired_credentials
from core.signals import cleanup_requested


@receiver(cleanup_requested)
def handle_cleanup(**kwargs: Any) -> None:
    delete_expired_credentials()
