"""Checks and stores the submissions of many senders in one transaction."""

from collections.abc import Sequence
from contextlib import nullcontext
from datetime import datetime
from uuid import UUID

from django.db import transaction

from accounts.authentication import require_active_session
from blobs.services import retain_blob
from core.database import prepare_statements
from core.errors import ApiError, ErrorCode
from envelopes.deletion import Deadlines, shorten_deadlines, unsend_message
from envelopes.mapping import UNREAD_RETENTION, build_row
from envelopes.models import Envelope, EnvelopeKind
from envelopes.participants import Participant, load_participants
from envelopes.payloads import OutgoingEnvelope, SendResult
from envelopes.quota import get_stored_size, require_quota
from envelopes.submissions import Outcome, Submission
from pairs.selectors import require_active_pair


def store_batch(submissions: Sequence[Submission], sent_at: datetime) -> list[Outcome]:
    """Store each submission's envelopes in order, up to its first refusal."""
    senders = load_participants([submission.session_id for submission in submissions])
    batch = Batch(sent_at)
    with transaction.atomic() if any(map(changes_stored_rows, submissions)) else nullcontext():
        outcomes = [
            batch.add_submission(item, senders.get(item.session_id)) for item in submissions
        ]
        insert_rows(batch.rows)
        if batch.deadlines:
            shorten_deadlines(batch.deadlines)
    return outcomes


def changes_stored_rows(submission: Submission) -> bool:
    return submission.unsend_target_id is not None or any(
        envelope.blob_key or envelope.expirations for envelope in submission.envelopes
    )


def insert_rows(rows: list[Envelope]) -> None:
    """Insert all rows or none."""
    with prepare_statements():
        if len(rows) == 1:
            # Unlike `bulk_create`, this takes no round trips for BEGIN and COMMIT.
            rows[0].save(force_insert=True)
        else:
            Envelope.objects.bulk_create(rows)


def require_current_keys(envelope: OutgoingEnvelope, sender: Participant) -> None:
    if (envelope.sender_key_id, envelope.recipient_key_id) != (
        sender.key_id,
        sender.partner_key_id,
    ):
        detail = f"senderKeyId must be {sender.key_id} and recipientKeyId {sender.partner_key_id}."
        raise ApiError(ErrorCode.KEY_CHANGED, detail)


def load_stored_results(submission: Submission, sender: Participant) -> dict[int, SendResult]:
    """Return the results of the submission's already stored envelopes by sequence number."""
    rows = Envelope.objects.filter(
        pair_id=submission.envelopes[0].pair_id,
        sender_id=sender.account_id,
        sender_key_id=submission.envelopes[0].sender_key_id,
        sequence_number__in=[envelope.sequence_number for envelope in submission.envelopes],
    ).values_list("sequence_number", "envelope_id", "sent_at")
    return {
        sequence_number: SendResult(id=envelope_id, sent_at=sent_at)
        for sequence_number, envelope_id, sent_at in rows
    }


class Batch:
    def __init__(self, sent_at: datetime) -> None:
        self.rows: list[Envelope] = []
        self.deadlines: Deadlines = {}
        self._sent_at = sent_at

    def add_submission(self, submission: Submission, sender: Participant | None) -> Outcome:
        outcome = Outcome(used_bytes=submission.used_bytes, error=submission.trailing_error)
        try:
            self._add_envelopes(submission, require_active_session(sender), outcome)
        except ApiError as error:
            outcome.error = error
        return outcome

    def _add_envelopes(self, submission: Submission, sender: Participant, outcome: Outcome) -> None:
        outcome.recipient_id = sender.partner_id
        stored_results = None
        for envelope in submission.envelopes:
            require_active_pair(envelope.pair_id, sender.pair_id)
            require_current_keys(envelope, sender)
            result = SendResult(id=envelope.id, sent_at=self._sent_at)

            if envelope.kind is EnvelopeKind.TYPING:
                outcome.new_envelopes.append(build_row(envelope, sender.account_id, self._sent_at))
            elif sender.has_sent(envelope.sequence_number):
                if stored_results is None:
                    stored_results = load_stored_results(submission, sender)
                result = stored_results.get(envelope.sequence_number, result)
                if result.id != envelope.id:
                    detail = f"sequenceNumber {envelope.sequence_number} has another envelope id."
                    raise ApiError(ErrorCode.INVALID_REQUEST, detail)
            else:
                require_quota(outcome.used_bytes, envelope)
                row = self._add_row(envelope, sender, submission.unsend_target_id)
                outcome.new_envelopes.append(row)
                outcome.used_bytes += get_stored_size(envelope)

            outcome.results.append(result)
            if envelope.kind is EnvelopeKind.MESSAGE:
                outcome.needs_push |= not sender.has_partner_received(envelope.sequence_number)

    def _add_row(
        self, envelope: OutgoingEnvelope, sender: Participant, unsend_target_id: UUID | None
    ) -> Envelope:
        if envelope.kind is EnvelopeKind.UNSEND:
            if unsend_target_id is None:
                raise ApiError(ErrorCode.INVALID_REQUEST, "Kind unsend needs envelope:unsend.")
            unsend_message(sender.account_id, unsend_target_id, now=self._sent_at)
        if envelope.blob_key:
            retain_blob(
                envelope.blob_key,
                uploader_id=sender.account_id,
                envelope_id=envelope.id,
                delete_at=self._sent_at + UNREAD_RETENTION,
            )
        for expiration in envelope.expirations:
            key = (sender.partner_id, expiration.envelope_id)
            self.deadlines[key] = min(
                expiration.delete_at, self.deadlines.get(key, expiration.delete_at)
            )

        row = build_row(envelope, sender.account_id, self._sent_at)
        self.rows.append(row)
        sender.last_sequence_number = envelope.sequence_number
        return row
