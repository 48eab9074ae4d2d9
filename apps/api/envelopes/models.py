from django.db import models

from envelopes.fields import BytesField
from pairs.models import Pair


class EnvelopeKind(models.TextChoices):
    MESSAGE = "message"
    RECEIPT = "receipt"
    TYPING = "typing"
    UNSEND = "unsend"
    TIMER = "timer"
    CALL_SIGNAL = "callSignal"
    CONTENT_UPDATE = "contentUpdate"
    KEY_UPDATE = "keyUpdate"


class Envelope(models.Model):
    """Ciphertext that waits for its recipient. Each index and foreign key slows every send."""

    # Chosen by the sender, so it cannot be a key across accounts.
    envelope_id = models.UUIDField()
    pair = models.ForeignKey(Pair, on_delete=models.CASCADE, related_name="+", db_index=False)
    # Not a foreign key: deleting an account deletes its envelopes through `pair`.
    sender_id = models.UUIDField()
    kind = models.TextField(choices=EnvelopeKind)
    sender_key_id = models.BigIntegerField()
    recipient_key_id = models.BigIntegerField()
    sequence_number = models.BigIntegerField()
    nonce = BytesField()
    ciphertext = BytesField()
    blob_key = models.UUIDField(null=True)
    sent_at = models.DateTimeField()
    # Null for the kinds that are kept until the recipient's cursor passes them.
    delete_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["pair", "sender_id", "sender_key_id", "sequence_number"],
                name="envelope_sequence_unique",
            ),
            models.UniqueConstraint(
                fields=["envelope_id", "sender_id", "sender_key_id", "recipient_key_id"],
                condition=models.Q(kind="message"),
                name="message_envelope_id_unique",
            ),
        ]
        indexes = [
            models.Index(
                fields=["delete_at"],
                condition=models.Q(delete_at__isnull=False),
                name="envelope_delete_at_index",
            ),
        ]
