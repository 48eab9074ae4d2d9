"""Converts between envelope rows and their socket payloads."""

from datetime import datetime, timedelta
from uuid import UUID

from envelopes import payloads
from envelopes.models import Envelope, EnvelopeKind

UNREAD_RETENTION = timedelta(days=30)


def build_row(envelope: payloads.OutgoingEnvelope, sender_id: UUID, sent_at: datetime) -> Envelope:
    return Envelope(
        envelope_id=envelope.id,
        pair_id=envelope.pair_id,
        sender_id=sender_id,
        kind=envelope.kind.value,
        sender_key_id=envelope.sender_key_id,
        recipient_key_id=envelope.recipient_key_id,
        sequence_number=envelope.sequence_number,
        nonce=envelope.nonce,
        ciphertext=envelope.ciphertext,
        blob_key=envelope.blob_key,
        sent_at=sent_at,
        delete_at=sent_at + UNREAD_RETENTION if envelope.kind is EnvelopeKind.MESSAGE else None,
    )


def build_payload(row: Envelope) -> payloads.Envelope:
    return payloads.Envelope(
        id=row.envelope_id,
        pair_id=row.pair_id,
        sender_id=row.sender_id,
        kind=row.kind,
        sender_key_id=row.sender_key_id,
        recipient_key_id=row.recipient_key_id,
        sequence_number=row.sequence_number,
        nonce=row.nonce,
        ciphertext=row.ciphertext,
        blob_key=row.blob_key,
        sent_at=row.sent_at,
    )
