from typing import Any
from uuid import UUID

from django.dispatch import receiver

from blobs.models import Blob
from blobs.services import delete_expired_blobs, discard_blobs
from core.signals import cleanup_requested
from pairs.signals import pair_dissolved


@receiver(pair_dissolved)
def handle_pair_dissolved(pair_id: UUID, **kwargs: Any) -> None:
    discard_blobs(Blob.objects.filter(pair_id=pair_id))


@receiver(cleanup_requested)
def handle_cleanup(**kwargs: Any) -> None:
    delete_expired_blobs()
