from uuid import UUID

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PublicKey
from django.db import transaction
from django.utils import timezone

from accounts.models import DeviceKey
from accounts.services import lock_accounts
from accounts.signals import device_key_changed
from core.errors import ApiError, ErrorCode
from core.rate_limits import enforce_rate_limit

SIGNATURE_LABEL = b"twonook/device-key/v1"


@transaction.atomic
def register_device_key(
    account_id: UUID, *, public_key: bytes, signing_public_key: bytes, signature: bytes
) -> DeviceKey:
    """Make the key the account's current one. Repeating the current key changes nothing."""
    try:
        Ed25519PublicKey.from_public_bytes(signing_public_key).verify(
            signature, SIGNATURE_LABEL + account_id.bytes + public_key
        )
    except InvalidSignature:
        detail = "signature does not cover this account id and publicKey."
        raise ApiError(ErrorCode.INVALID_REQUEST, detail) from None

    lock_accounts(account_id)
    previous_key = DeviceKey.objects.filter(account_id=account_id).first()
    if (
        previous_key
        and previous_key.public_key == public_key
        and previous_key.signing_public_key == signing_public_key
    ):
        return previous_key

    enforce_rate_limit("key_change_per_account", account_id)
    # Unix time keeps the id increasing after a restore of an older database.
    key_id = max(previous_key.key_id + 1 if previous_key else 0, int(timezone.now().timestamp()))
    device_key = DeviceKey(
        account_id=account_id,
        key_id=key_id,
        public_key=public_key,
        signing_public_key=signing_public_key,
        signature=signature,
    )
    device_key.save()
    device_key_changed.send(DeviceKey, account_id=account_id)
    return device_key
