from itertools import accumulate
from uuid import UUID

from django.db import transaction
from django.db.models import BigIntegerField, F, Field, Func, Q, QuerySet, Value
from django.db.models.functions import Length
from django.utils import timezone

from accounts.authentication import require_active_session
from envelopes.mapping import build_payload
from envelopes.models import Envelope, EnvelopeKind
from envelopes.participants import load_participants
from envelopes.payloads import Cursor, SyncRequest, SyncResponse
from pairs.models import Membership
from pairs.selectors import require_active_pair

MAX_PAGE_LENGTH = 500
MAX_PAGE_CIPHERTEXT_BYTES = 512 * 1024

# (sender key id, sequence number)
Position = tuple[int, int]
POSITION_FIELDS = ("sender_key_id", "sequence_number")


class Row(Func):
    """A row value. PostgreSQL answers a comparison of two with one index range scan."""

    function = "ROW"
    output_field = Field()


def build_row_value(position: Position) -> Row:
    return Row(*(Value(number, BigIntegerField()) for number in position))


def get_position(cursor: Cursor | None) -> Position:
    return (cursor.sender_key_id, cursor.sequence_number) if cursor else (0, 0)


def sync_envelopes(session_id: UUID, request: SyncRequest) -> SyncResponse:
    """Record the recipient's cursor, and return the next page of its partner's envelopes."""
    recipient = require_active_session(load_participants([session_id]).get(session_id))
    require_active_pair(request.pair_id, recipient.pair_id)

    incoming = Envelope.objects.filter(
        Q(pair_id=request.pair_id, sender_id=recipient.partner_id)
    ).alias(position=Row(*map(F, POSITION_FIELDS)))
    cursor = get_position(request.cursor)
    sender = Membership.objects.filter(pair_id=request.pair_id, partner_id=recipient.account_id)
    advance_cursor(sender, incoming, cursor)

    rows, has_more = load_page(
        incoming.filter(
            Q(delete_at=None) | Q(delete_at__gt=timezone.now()),
            # A send that raced a key change can leave an envelope that is addressed to the old key.
            Q(recipient_key_id=recipient.key_id),
            position__gt=build_row_value(max(cursor, get_position(request.page_after))),
        ).order_by(*POSITION_FIELDS)
    )
    return SyncResponse(
        envelopes=[build_payload(row) for row in rows],
        has_more=has_more,
        server_time=timezone.now(),
    )


def advance_cursor(
    sender: QuerySet[Membership], incoming: QuerySet[Envelope], cursor: Position
) -> None:
    previous = sender.values_list("partner_cursor_key_id", "partner_cursor_sequence_number").first()
    if previous is None or cursor <= previous:
        return
    passed = incoming.filter(
        Q(position__gt=build_row_value(previous), position__lte=build_row_value(cursor))
    )
    with transaction.atomic():
        sender.update(partner_cursor_key_id=cursor[0], partner_cursor_sequence_number=cursor[1])
        passed.exclude(kind=EnvelopeKind.MESSAGE).delete()


def load_page(envelopes: QuerySet[Envelope]) -> tuple[list[Envelope], bool]:
    # Sizes are read first, so that ciphertext which does not fit the page is never loaded.
    sizes = list(envelopes.values_list(Length("ciphertext"), flat=True)[: MAX_PAGE_LENGTH + 1])
    totals = accumulate(sizes[:MAX_PAGE_LENGTH])
    page_length = sum(total <= MAX_PAGE_CIPHERTEXT_BYTES for total in totals)
    return list(envelopes[:page_length]), page_length < len(sizes)
