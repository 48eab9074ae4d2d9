import uuid

from django.db import models

from accounts.models import Account
from pairs.models import Pair


class Blob(models.Model):
    """An encrypted file in storage.

    The row is created before its file and deleted after it, so no crash leaves a file that the
    cleanup cannot find. Only while it has a `key` can a client reach it.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    key = models.UUIDField(null=True)
    pair = models.ForeignKey(Pair, null=True, on_delete=models.SET_NULL, related_name="+")
    uploader = models.ForeignKey(Account, null=True, on_delete=models.SET_NULL, related_name="+")
    # The newest message that names the blob. The blob expires with that message.
    envelope_id = models.UUIDField(null=True, db_index=True)
    size = models.PositiveIntegerField(default=0)
    delete_at = models.DateTimeField(db_index=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["key"], name="blob_key_unique")]

    @property
    def storage_name(self) -> str:
        return f"{self.id.hex[:2]}/{self.id.hex}"
