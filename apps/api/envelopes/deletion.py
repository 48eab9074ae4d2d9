from datetime import UTC, datetime, timedelta
from uuid import UUID

from django.db.models import DateTimeField, Func, JSONField, TextField, Value
from django.db.models.functions import Cast, Concat, Least
from django.utils import timezone

from blobs.models import Blob
from blobs.services import discard_blobs, release_blobs
from core.database import delete_in_batches
from core.errors import ApiError, ErrorCode
from envelopes.models import Envelope, EnvelopeKind
from pairs.models import Membership

UNSEND_WINDOW = timedelta(minutes=2)

# A new `delete_at` by (sender id, envelope id).
Deadlines = dict[tuple[UUID | None, UUID], datetime]

MESSAGES = Envelope.objects.filter(kind=EnvelopeKind.MESSAGE)


def unsend_message(sender_id: UUID, envelope_id: UUID, now: datetime) -> None:
    """Delete the message and its blob. Without its row, nothing proves that the window is open."""
    # A message that was sent again under a new device key has a row for each key.
    messages = MESSAGES.filter(envelope_id=envelope_id, sender_id=sender_id)
    rows = list(messages.order_by("sent_at").only("sent_at", "blob_key"))
    if not rows or now - rows[0].sent_at > UNSEND_WINDOW:
        detail = f"targetEnvelopeId {envelope_id} is no own message of the last {UNSEND_WINDOW}."
        raise ApiError(ErrorCode.UNSEND_WINDOW_CLOSED, detail)
    messages.delete()
    blob_keys = [row.blob_key for row in rows]
    discard_blobs(Blob.objects.filter(key__in=blob_keys, uploader_id=sender_id))


def shorten_deadlines(deadlines: Deadlines) -> None:
    """Move `delete_at` of the messages and of their blobs earlier, never later."""
    # One JSON parameter replaces a CASE branch for each message, which the ORM builds slowly.
    # A row of another sender finds NULL in it, and PostgreSQL's LEAST ignores NULL.
    lookup_table = Value(
        {
            f"{sender_id}{envelope_id}": delete_at.astimezone(UTC).isoformat()
            for (sender_id, envelope_id), delete_at in deadlines.items()
        },
        JSONField(),
    )
    envelope_ids = [envelope_id for _, envelope_id in deadlines]
    for rows, sender_field in ((MESSAGES, "sender_id"), (Blob.objects.all(), "uploader_id")):
        key = Concat(sender_field, "envelope_id", output_field=TextField())
        deadline = Func(
            lookup_table, key, function="jsonb_extract_path_text", output_field=TextField()
        )
        rows.filter(envelope_id__in=envelope_ids).update(
            delete_at=Least("delete_at", Cast(deadline, DateTimeField()))
        )


def delete_envelopes_addressed_to(account_id: UUID) -> None:
    """Delete what was encrypted to the account's replaced key, and restart its cursor."""
    for sender in Membership.objects.filter(partner_id=account_id):
        Membership.objects.filter(pk=sender.pk).update(
            partner_cursor_key_id=0, partner_cursor_sequence_number=0
        )
        Envelope.objects.filter(pair_id=sender.pair_id, sender_id=sender.account_id).delete()
        release_blobs(uploader_id=sender.account_id)


def delete_expired_envelopes() -> None:
    delete_in_batches(Envelope.objects.filter(delete_at__lte=timezone.now()))
    # A send that raced an unpairing can commit after the pair's envelopes were deleted.
    delete_in_batches(Envelope.objects.filter(pair__dissolved_at__isnull=False))
