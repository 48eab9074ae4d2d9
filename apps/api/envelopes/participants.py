from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import OuterRef, Subquery

from accounts.models import Session
from core.database import prepare_statements
from envelopes.models import Envelope


@dataclass(slots=True)
class Participant:
    """What authorizes a session's envelopes. The pair's fields are None while it is unpaired."""

    account_id: UUID
    replaced_at: datetime | None
    key_id: int | None
    pair_id: UUID | None
    partner_id: UUID | None
    partner_key_id: int | None
    partner_cursor_key_id: int | None
    partner_cursor_sequence_number: int | None
    last_sequence_number: int | None

    def has_sent(self, sequence_number: int) -> bool:
        """Return whether the envelope was accepted before, even if it has been deleted since."""
        is_stored = sequence_number <= (self.last_sequence_number or 0)
        return is_stored or self.has_partner_received(sequence_number)

    def has_partner_received(self, sequence_number: int) -> bool:
        """Return whether the cursor that the partner last reported has reached the envelope."""
        is_same_key = self.key_id == self.partner_cursor_key_id
        return is_same_key and sequence_number <= (self.partner_cursor_sequence_number or 0)


# Built once, because resolving these joins costs more than running the query.
PARTICIPANT_ROWS = Session.objects.values_list(
    "id",
    "account_id",
    "replaced_at",
    "account__device_key__key_id",
    "account__membership__pair_id",
    "account__membership__partner_id",
    "account__membership__partner__device_key__key_id",
    "account__membership__partner_cursor_key_id",
    "account__membership__partner_cursor_sequence_number",
    Subquery(
        Envelope.objects.filter(
            pair_id=OuterRef("account__membership__pair_id"),
            sender_id=OuterRef("account_id"),
            sender_key_id=OuterRef("account__device_key__key_id"),
        )
        .order_by("-sequence_number")
        .values("sequence_number")[:1]
    ),
)


def load_participants(session_ids: Collection[UUID]) -> dict[UUID, Participant]:
    """Return the participants by session id, with one query."""
    # Planning the joins takes PostgreSQL three times as long as executing them.
    with prepare_statements():
        rows = list(PARTICIPANT_ROWS.filter(id__in=session_ids))
    return {row[0]: Participant(*row[1:]) for row in rows}
