from uuid import UUID

from core.errors import ApiError, ErrorCode
from pairs.models import Membership


def find_membership(account_id: UUID) -> Membership | None:
    memberships = Membership.objects.select_related("pair", "partner__device_key")
    return memberships.filter(account_id=account_id).first()


def get_membership(account_id: UUID, pair_id: UUID | None = None) -> Membership:
    """Return the account's side of its active pair, which must be `pair_id` if that is given."""
    membership = find_membership(account_id)
    if pair_id is not None:
        require_active_pair(pair_id, membership.pair_id if membership else None)
    if membership is None:
        raise ApiError(ErrorCode.NOT_PAIRED, "The account has no active pair.")
    return membership


def require_active_pair(pair_id: UUID, active_pair_id: UUID | None) -> None:
    if pair_id != active_pair_id:
        raise ApiError(ErrorCode.PAIR_CHANGED, f"pairId {pair_id} is not the active pair.")


def find_partner_id(account_id: UUID) -> UUID | None:
    memberships = Membership.objects.filter(account_id=account_id)
    return memberships.values_list("partner_id", flat=True).first()
