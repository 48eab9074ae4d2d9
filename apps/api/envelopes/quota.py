"""Bounds the database space that one sender's envelopes take."""

from uuid import UUID

from django.conf import settings
from django.db.models import Sum
from django.db.models.functions import Length

from core.errors import ApiError, ErrorCode
from envelopes.models import Envelope, EnvelopeKind
from envelopes.payloads import OutgoingEnvelope
from pairs.models import Membership

# The other columns and the index entries of a row.
ROW_OVERHEAD_BYTES = 400
# Lets a sender who has filled the quota with messages still send receipts and unsend.
CONTROL_RESERVE_BYTES = 16 * 1024**2


def get_stored_size(envelope: OutgoingEnvelope) -> int:
    return len(envelope.ciphertext) + ROW_OVERHEAD_BYTES


def measure_used_bytes(sender_id: UUID) -> int:
    pair_ids = Membership.objects.filter(account_id=sender_id).values("pair_id")
    envelopes = Envelope.objects.filter(pair_id__in=pair_ids, sender_id=sender_id)
    total = envelopes.aggregate(size=Sum(Length("ciphertext") + ROW_OVERHEAD_BYTES, default=0))
    return int(total["size"])


def is_within_quota(used_bytes: int, envelopes: list[OutgoingEnvelope]) -> bool:
    return used_bytes + sum(map(get_stored_size, envelopes)) <= settings.ENVELOPE_QUOTA_BYTES


def require_quota(used_bytes: int, envelope: OutgoingEnvelope) -> None:
    reserve_bytes = 0 if envelope.kind is EnvelopeKind.MESSAGE else CONTROL_RESERVE_BYTES
    if not is_within_quota(used_bytes - reserve_bytes, [envelope]):
        detail = f"The sender's stored envelopes exceed {settings.ENVELOPE_QUOTA_BYTES} bytes."
        raise ApiError(ErrorCode.QUOTA_EXCEEDED, detail)
