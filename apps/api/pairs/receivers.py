from typing import Any
from uuid import UUID

from django.dispatch import receiver

from accounts.signals import account_deleting
from core.signals import cleanup_requested
from pairs.services import delete_expired_pairing_data, delete_pairs


@receiver(account_deleting)
def handle_account_deleting(account_id: UUID, **kwargs: Any) -> None:
    delete_pairs(account_id)


@receiver(cleanup_requested)
def handle_cleanup(**kwargs: Any) -> None:
    delete_expired_pairing_data()
