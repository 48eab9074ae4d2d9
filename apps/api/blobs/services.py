"""A blob's life: how long it is reachable, and its removal from storage."""

from datetime import datetime, timedelta
from uuid import UUID

from django.core.files.storage import default_storage
from django.db.models import QuerySet
from django.utils import timezone

from blobs.models import Blob
from core.errors import ApiError, ErrorCode

UNREFERENCED_RETENTION = timedelta(days=1)
FILE_DELETE_BATCH_SIZE = 100


def select_live_blobs() -> QuerySet[Blob]:
    return Blob.objects.filter(delete_at__gt=timezone.now())


def build_missing_error(key: UUID) -> ApiError:
    return ApiError(ErrorCode.BLOB_MISSING, f"The account has no access to a blob with key {key}.")


def get_readable_blob(key: UUID, account_id: UUID) -> Blob:
    blob = select_live_blobs().filter(key=key, pair__memberships__account_id=account_id).first()
    if blob is None:
        raise build_missing_error(key)
    return blob


def retain_blob(key: UUID, *, uploader_id: UUID, envelope_id: UUID, delete_at: datetime) -> None:
    """Keep the blob until `delete_at`, or until the message `envelope_id` expires."""
    blobs = select_live_blobs().filter(key=key, uploader_id=uploader_id)
    if not blobs.update(envelope_id=envelope_id, delete_at=delete_at):
        raise build_missing_error(key)


def release_blobs(uploader_id: UUID) -> None:
    """Treat the blobs as unreferenced. A retried message can still name one without an upload."""
    delete_at = timezone.now() + UNREFERENCED_RETENTION
    blobs = Blob.objects.filter(uploader_id=uploader_id, delete_at__gt=delete_at)
    blobs.update(envelope_id=None, delete_at=delete_at)


def discard_blobs(blobs: QuerySet[Blob]) -> int:
    """Make the blobs unreachable and anonymous now. The next cleanup deletes their files."""
    return blobs.update(
        key=None, pair=None, uploader=None, envelope_id=None, delete_at=timezone.now()
    )


def delete_own_blob(key: UUID, account_id: UUID) -> None:
    if not discard_blobs(select_live_blobs().filter(key=key, uploader_id=account_id)):
        raise build_missing_error(key)


def delete_expired_blobs() -> None:
    expired_blobs = Blob.objects.filter(delete_at__lte=timezone.now())
    while ids := list(expired_blobs.values_list("id", flat=True)[:FILE_DELETE_BATCH_SIZE]):
        # Without its key, a blob cannot be retained by a send while its file is being deleted.
        expired_blobs.filter(id__in=ids).update(key=None)
        blobs = Blob.objects.filter(id__in=ids, key=None)
        for blob in blobs:
            default_storage.delete(blob.storage_name)
        blobs.delete()
