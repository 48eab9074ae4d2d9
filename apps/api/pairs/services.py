from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from accounts.models import DeviceKey
from accounts.services import lock_accounts
from core.database import delete_in_batches
from core.errors import ApiError, ErrorCode
from core.rate_limits import enforce_rate_limit
from pairs.codes import generate_pairing_code, normalize_pairing_code
from pairs.models import Membership, Pair, PairingCode, PairStatus
from pairs.selectors import get_membership, require_active_pair
from pairs.signals import pair_created, pair_dissolved

CODE_LIFETIME = timedelta(minutes=10)
# An expired code is kept so that it is refused as expired and not as unknown.
EXPIRED_CODE_RETENTION = timedelta(days=7)
DISSOLVED_PAIR_RETENTION = timedelta(days=1)


def require_pairable(account_id: UUID) -> None:
    if Membership.objects.filter(account_id=account_id).exists():
        raise ApiError(ErrorCode.ALREADY_PAIRED, "The account already has an active pair.")
    if not DeviceKey.objects.filter(account_id=account_id).exists():
        raise ApiError(ErrorCode.DEVICE_KEY_REQUIRED, "PUT /keys must precede pairing.")


@transaction.atomic
def create_pairing_code(account_id: UUID) -> PairingCode:
    """Create a code that replaces the account's previous one."""
    lock_accounts(account_id)
    require_pairable(account_id)
    code = generate_pairing_code()
    while PairingCode.objects.filter(code=code).exists():
        code = generate_pairing_code()
    pairing_code = PairingCode(
        creator_id=account_id, code=code, expires_at=timezone.now() + CODE_LIFETIME
    )
    pairing_code.save()
    return pairing_code


@transaction.atomic
def join_pair(account_id: UUID, *, code: str, client_network: str) -> Membership:
    enforce_rate_limit("pairing_attempt_per_account", account_id)
    enforce_rate_limit("pairing_attempt_per_ip", client_network)

    matching_codes = PairingCode.objects.filter(code=normalize_pairing_code(code))
    lock_accounts(account_id, *matching_codes.values_list("creator_id", flat=True))
    require_pairable(account_id)
    # Read under the locks, because a concurrent request may have used or replaced the code.
    creator_id = require_joinable(matching_codes.first(), account_id).creator_id

    matching_codes.update(consumed_at=timezone.now())
    pair = Pair.objects.create(account_a_id=creator_id, account_b_id=account_id)
    Membership.objects.bulk_create(
        [
            Membership(account_id=creator_id, partner_id=account_id, pair=pair),
            Membership(account_id=account_id, partner_id=creator_id, pair=pair),
        ]
    )
    # The joiner's own code must not admit someone else after a quick unpairing.
    PairingCode.objects.filter(creator_id=account_id).update(consumed_at=timezone.now())
    pair_created.send(Pair, pair_id=pair.id, account_ids=(creator_id, account_id))
    return get_membership(account_id)


def require_joinable(pairing_code: PairingCode | None, account_id: UUID) -> PairingCode:
    if pairing_code is None:
        raise ApiError(ErrorCode.CODE_UNKNOWN, "No pairing code matches.")
    if pairing_code.creator_id == account_id:
        raise ApiError(ErrorCode.OWN_CODE, "The pairing code was created by this account.")
    if Membership.objects.filter(account_id=pairing_code.creator_id).exists():
        raise ApiError(ErrorCode.PARTNER_ALREADY_PAIRED, "The code's creator is already paired.")
    if pairing_code.consumed_at or pairing_code.expires_at < timezone.now():
        raise ApiError(ErrorCode.CODE_EXPIRED, "The pairing code has expired or was used.")
    return pairing_code


@transaction.atomic
def dissolve_pair(account_id: UUID, pair_id: UUID | None = None) -> None:
    """Dissolve the account's active pair, if it has one. It must be `pair_id` if that is given."""
    memberships = Membership.objects.filter(account_id=account_id)
    lock_accounts(account_id, *memberships.values_list("partner_id", flat=True))
    membership = memberships.first()
    if membership is None:
        return
    if pair_id is not None:
        require_active_pair(pair_id, membership.pair_id)

    Membership.objects.filter(pair_id=membership.pair_id).delete()
    Pair.objects.filter(id=membership.pair_id).update(
        status=PairStatus.DISSOLVED, dissolved_at=timezone.now()
    )
    pair_dissolved.send(
        Pair, pair_id=membership.pair_id, account_ids=(account_id, membership.partner_id)
    )


@transaction.atomic
def delete_pairs(account_id: UUID) -> None:
    dissolve_pair(account_id)
    pairs = Pair.objects.filter(Q(account_a_id=account_id) | Q(account_b_id=account_id))
    # Without the lock, a send in progress could add an envelope and make the deletion fail.
    pair_ids = list(pairs.select_for_update().order_by("id").values_list("id", flat=True))
    Pair.objects.filter(id__in=pair_ids).delete()


def delete_expired_pairing_data() -> None:
    now = timezone.now()
    delete_in_batches(PairingCode.objects.filter(expires_at__lt=now - EXPIRED_CODE_RETENTION))
    delete_in_batches(Pair.objects.filter(dissolved_at__lt=now - DISSOLVED_PAIR_RETENTION))
