from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from core.errors import ApiError, ErrorCode
from subscriptions.models import EntitlementStatus

# A caller waits for the store when a call starts on a stale record.
STORE_TIMEOUT_SEC = 4


@dataclass(frozen=True)
class StoreSubscription:
    original_transaction_id: str
    status: EntitlementStatus
    # The end of access, which includes a grace period.
    expires_at: datetime
    will_renew: bool
    # The account that the app named when it made the purchase.
    purchaser_id: UUID | None


class StoreClient(Protocol):
    def fetch_subscription(self, token: str) -> StoreSubscription:
        """Return the calls subscription that `token` identifies.

        Raises `purchase_invalid` or `purchase_pending`. HTTP and parsing errors propagate.
        """


class StoreModel(BaseModel):
    """The fields that the server reads from a store's JSON."""

    model_config = ConfigDict(alias_generator=to_camel)


def build_invalid_purchase_error() -> ApiError:
    return ApiError(ErrorCode.PURCHASE_INVALID, "The store has no calls subscription for token.")


def get_status(*, has_access: bool, is_trial: bool) -> EntitlementStatus:
    if not has_access:
        return EntitlementStatus.EXPIRED
    return EntitlementStatus.TRIAL if is_trial else EntitlementStatus.ACTIVE
