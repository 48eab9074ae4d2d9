import base64
import hmac
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.utils import timezone

from core.hashing import compute_keyed_hash

CREDENTIAL_LIFETIME = timedelta(hours=24)


@dataclass(frozen=True)
class IceServer:
    urls: list[str]
    username: str
    credential: str


def build_ice_servers(account_id: UUID) -> list[IceServer]:
    """Return the relay with credentials for coturn's `use-auth-secret`. It also answers STUN."""
    if not settings.TURN_URLS:
        return []
    # coturn counts `user-quota` by this id, so it is stable, but it does not name the account.
    opaque_id = compute_keyed_hash("turn-user", str(account_id))
    expires_at = int((timezone.now() + CREDENTIAL_LIFETIME).timestamp())
    username = f"{expires_at}:{opaque_id}"
    digest = hmac.digest(settings.TURN_SECRET.encode(), username.encode(), "sha1")
    return [IceServer(settings.TURN_URLS, username, base64.b64encode(digest).decode())]
