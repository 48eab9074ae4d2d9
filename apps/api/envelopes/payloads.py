from datetime import UTC, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, WithJsonSchema, model_validator

from core.payloads import BASE64_SCHEMA, BASE64_SERIALIZER, Absent, ApiError, Payload, Timestamp
from envelopes.models import EnvelopeKind

NONCE_BYTES = 24
MAX_CIPHERTEXT_BYTES = 96 * 1024
MAX_ENVELOPES_PER_REQUEST = 100
MAX_CIPHERTEXT_BYTES_PER_REQUEST = 512 * 1024
MAX_EXPIRATIONS_PER_RECEIPT = 500

Uint32 = Annotated[int, Field(strict=True, ge=0, le=2**32 - 1)]
Nonce = Annotated[
    bytes, Field(min_length=NONCE_BYTES, max_length=NONCE_BYTES), BASE64_SERIALIZER, BASE64_SCHEMA
]
Ciphertext = Annotated[
    bytes, Field(min_length=1, max_length=MAX_CIPHERTEXT_BYTES), BASE64_SERIALIZER, BASE64_SCHEMA
]
# Bounded so that a conversion to UTC cannot overflow.
Deadline = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]


class Cursor(Payload):
    """A position among one sender's envelopes, ordered by key id and then sequence number."""

    sender_key_id: Uint32
    sequence_number: Uint32


class Expiration(Payload):
    """Shortens the life of a message that the receipt's sender received."""

    envelope_id: UUID
    delete_at: Deadline


class EnvelopeFields(Payload):
    id: UUID
    pair_id: UUID
    kind: EnvelopeKind
    sender_key_id: Uint32
    recipient_key_id: Uint32
    sequence_number: Uint32
    nonce: Nonce
    ciphertext: Ciphertext
    blob_key: UUID | Absent = None


class OutgoingEnvelope(EnvelopeFields):
    """The ciphertext is at most 96 KiB. Only kind `typing` has sequence number 0."""

    expirations: Annotated[
        tuple[Expiration, ...], Field(max_length=MAX_EXPIRATIONS_PER_RECEIPT, fail_fast=True)
    ] = ()

    @model_validator(mode="after")
    def validate_kind(self) -> Self:
        if (self.sequence_number == 0) != (self.kind is EnvelopeKind.TYPING):
            raise ValueError("sequenceNumber must be 0 for kind typing, and only for it")
        if self.blob_key and self.kind is not EnvelopeKind.MESSAGE:
            raise ValueError("blobKey needs kind message")
        if self.expirations and self.kind is not EnvelopeKind.RECEIPT:
            raise ValueError("expirations needs kind receipt")
        return self


class Envelope(EnvelopeFields):
    """An envelope as its recipient gets it."""

    sender_id: UUID
    sent_at: Timestamp


class SendRequest(Payload):
    """The payload of `envelope:send`. Its ciphertexts total at most 512 KiB."""

    envelopes: Annotated[
        list[OutgoingEnvelope],
        Field(min_length=1, max_length=MAX_ENVELOPES_PER_REQUEST, fail_fast=True),
    ]


class SendResult(Payload):
    """An accepted envelope, and the acknowledgement of `envelope:unsend`."""

    id: UUID
    sent_at: Timestamp


class SendResponse(Payload):
    """The acknowledgement of `envelope:send`. `error` is for the first envelope with no result."""

    results: list[SendResult]
    error: ApiError | Absent = None


class UnsendRequest(Payload):
    """The payload of `envelope:unsend`. `envelope` is the encrypted notice, of kind `unsend`."""

    target_envelope_id: UUID
    envelope: OutgoingEnvelope


class SyncRequest(Payload):
    """The payload of `envelope:sync`. `cursor` confirms receipt; `pageAfter` only skips."""

    pair_id: UUID
    cursor: Cursor | None
    page_after: Cursor | None = None


class SyncResponse(Payload):
    """The acknowledgement of `envelope:sync`."""

    envelopes: list[Envelope]
    has_more: bool
    server_time: Timestamp


class NewEnvelopesEvent(Payload):
    """The payload of `envelope:new`."""

    envelopes: list[Envelope]
