import io
from collections.abc import Callable
from typing import Any
from uuid import UUID

from django.conf import settings
from django.core.files import File
from django.core.files.storage import default_storage
from django.db import IntegrityError, transaction
from django.db.models import Sum
from django.db.models.functions import Greatest
from django.utils import timezone

from accounts.services import lock_accounts
from blobs.models import Blob
from blobs.services import UNREFERENCED_RETENTION, discard_blobs, select_live_blobs
from core.database import release_connection
from core.errors import ApiError, ErrorCode
from pairs.models import Membership
from pairs.selectors import get_membership

MAX_BLOB_BYTES = 100 * 1024**2
# What even an empty blob takes in storage and in the database.
MIN_CHARGED_BYTES = 4096


class BodyStream(io.RawIOBase):
    """A request body as the file object that storage back ends expect."""

    def __init__(self, read_body: Callable[[int], bytes]) -> None:
        self.byte_count = 0
        self._read_body = read_body

    def readable(self) -> bool:
        return True

    def readinto(self, buffer: Any) -> int:
        chunk = self._read_body(len(buffer))
        buffer[: len(chunk)] = chunk
        self.byte_count += len(chunk)
        return len(chunk)


def build_exists_error(key: UUID) -> ApiError:
    return ApiError(ErrorCode.BLOB_EXISTS, f"A blob with key {key} exists.")


def authorize_upload(
    key: UUID, account_id: UUID, size: int, pair_id: UUID | None = None
) -> Membership:
    membership = get_membership(account_id, pair_id)
    if select_live_blobs().filter(key=key).exists():
        raise build_exists_error(key)
    blobs = select_live_blobs().filter(pair_id=membership.pair_id)
    used_bytes = blobs.aggregate(total=Sum(Greatest("size", MIN_CHARGED_BYTES), default=0))["total"]
    if used_bytes + max(size, MIN_CHARGED_BYTES) > settings.BLOB_QUOTA_BYTES:
        detail = f"The pair's blobs would exceed {settings.BLOB_QUOTA_BYTES} bytes."
        raise ApiError(ErrorCode.QUOTA_EXCEEDED, detail)
    return membership


def store_blob(key: UUID, account_id: UUID, body: BodyStream) -> None:
    membership = authorize_upload(key, account_id, size=0)
    blob = Blob.objects.create(delete_at=timezone.now() + UNREFERENCED_RETENTION)
    try:
        release_connection()
        default_storage.save(blob.storage_name, File(io.BufferedReader(body), blob.storage_name))
        publish_blob(blob, key, membership, body.byte_count)
    except Exception:
        discard_blobs(Blob.objects.filter(id=blob.id))
        raise


@transaction.atomic
def publish_blob(blob: Blob, key: UUID, membership: Membership, size: int) -> None:
    # The locks exclude an unpairing, and other uploads that compete for the quota.
    lock_accounts(membership.account_id, membership.partner_id)
    authorize_upload(key, membership.account_id, size, membership.pair_id)
    discard_blobs(Blob.objects.filter(key=key, delete_at__lte=timezone.now()))
    try:
        Blob.objects.filter(id=blob.id).update(
            key=key, pair_id=membership.pair_id, uploader_id=membership.account_id, size=size
        )
    except IntegrityError:
        raise build_exists_error(key) from None
