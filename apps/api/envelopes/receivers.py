from typing import Any
from uuid import UUID

from django.dispatch import receiver

from accounts.signals import device_key_changed
from core.signals import cleanup_requested
from envelopes.deletion import delete_envelopes_addressed_to, delete_expired_envelopes
from envelopes.models import Envelope
from pairs.signals import pair_dissolved


@receiver(device_key_changed)
def handle_device_key_changed(account_id: UUID, **kwargs: Any) -> None:
    delete_envelopes_addressed_to(account_id)


@receiver(pair_dissolved)
def handle_pair_dissolved(pair_id: UUID, **kwargs: Any) -> None:
    Envelope.objects.filter(pair_id=pair_id).delete()


@receiver(cleanup_requested)
def handle_cleanup(**kwargs: Any) -> None:
    delete_expired_envelopes()
