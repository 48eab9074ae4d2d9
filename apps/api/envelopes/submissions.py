"""Turns the payload of a send or an unsend into work for the writer."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from core.errors import ApiError, ErrorCode
from core.payloads import PayloadError
from envelopes.models import Envelope, EnvelopeKind
from envelopes.payloads import (
    MAX_CIPHERTEXT_BYTES_PER_REQUEST,
    OutgoingEnvelope,
    SendRequest,
    SendResult,
    UnsendRequest,
)


@dataclass(slots=True)
class Submission:
    session_id: UUID
    envelopes: list[OutgoingEnvelope]
    unsend_target_id: UUID | None = None
    # The refusal of the malformed envelope that followed `envelopes` in the request.
    trailing_error: ApiError | None = None
    # The sender's quota usage before this submission.
    used_bytes: int = 0


@dataclass(slots=True)
class Outcome:
    used_bytes: int
    recipient_id: UUID | None = None
    results: list[SendResult] = field(default_factory=list)
    # What the recipient has yet to get: every accepted envelope that is not a duplicate.
    new_envelopes: list[Envelope] = field(default_factory=list)
    # Also set for a duplicate, because the process that stored it may have died before its push.
    needs_push: bool = False
    error: ApiError | None = None


def parse_send(session_id: UUID, data: Any) -> Submission:
    try:
        submission = Submission(session_id, SendRequest.parse_data(data).envelopes)
    except PayloadError as error:
        match error.location:
            # The app blames the first envelope without a result, so the valid ones must get one.
            case ("envelopes", int(index), *_) if index > 0:
                request = SendRequest.parse_data({"envelopes": data["envelopes"][:index]})
                submission = Submission(session_id, request.envelopes, trailing_error=error)
            case _:
                raise

    byte_count = sum(len(envelope.ciphertext) for envelope in submission.envelopes)
    if byte_count > MAX_CIPHERTEXT_BYTES_PER_REQUEST:
        detail = f"The ciphertexts total over {MAX_CIPHERTEXT_BYTES_PER_REQUEST} bytes."
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, detail)
    return submission


def parse_unsend(session_id: UUID, data: Any) -> Submission:
    request = UnsendRequest.parse_data(data)
    if request.envelope.kind is not EnvelopeKind.UNSEND:
        raise ApiError(ErrorCode.INVALID_REQUEST, "envelope.kind must be unsend.")
    return Submission(session_id, [request.envelope], unsend_target_id=request.target_envelope_id)
