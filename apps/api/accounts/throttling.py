from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from accounts.authentication import get_account
from core.rate_limits import enforce_rate_limit


class AccountThrottle(BaseThrottle):
    """Counts an account's requests atomically, which DRF's own throttles do not."""

    rate_limit_name = "http_request_per_account"

    def allow_request(self, request: Request, view: object) -> bool:
        enforce_rate_limit(self.rate_limit_name, get_account(request).id)
        return True
