"""Apple Push Notification service: https://developer.apple.com/documentation/usernotifications."""

import logging
import threading
import time
from datetime import datetime
from http import HTTPStatus

import httpx
import jwt
from django.conf import settings
from django.utils import timezone
from django.utils.module_loading import import_string
from pydantic import AwareDatetime, BaseModel, Field

from push.models import PushToken, PushTokenType
from push.payloads import ApnsNotification

logger = logging.getLogger(__name__)

APNS_TIMEOUT_SEC = 5
# APNs treats frequent reconnection as an attack, so an idle connection stays open.
KEEPALIVE_SEC = 600
# APNs refuses a provider token older than 60 minutes, and a renewal within 20 minutes.
PROVIDER_TOKEN_LIFETIME_SEC = 40 * 60


class ApnsTemporaryError(Exception):
    """The same notification can succeed later."""


class DeviceTokenInactiveError(Exception):
    def __init__(self, inactive_since: datetime) -> None:
        super().__init__(f"The device token is inactive since {inactive_since}.")
        self.inactive_since = inactive_since


class ErrorResponse(BaseModel):
    reason: str
    timestamp: AwareDatetime = Field(default_factory=timezone.now)


def build_headers(notification: ApnsNotification) -> dict[str, str]:
    headers = {
        "apns-push-type": notification["token_type"],
        "apns-priority": "10",
        "apns-expiration": str(notification["expires_at"]),
    }
    if notification["token_type"] == PushTokenType.VOIP:
        return headers | {"apns-topic": f"{settings.IOS_BUNDLE_ID}.voip"}
    return headers | {
        "apns-topic": settings.IOS_BUNDLE_ID,
        "apns-collapse-id": notification["collapse_id"],
    }


class ApnsClient:
    """Holds one HTTP/2 connection for each environment. Not thread-safe."""

    def __init__(self) -> None:
        limits = httpx.Limits(keepalive_expiry=KEEPALIVE_SEC)
        self._http = httpx.Client(http1=False, http2=True, timeout=APNS_TIMEOUT_SEC, limits=limits)
        self._provider_token = ""
        self._provider_token_issued_at = 0

    def send_notification(self, push_token: PushToken, notification: ApnsNotification) -> None:
        authorization = {"authorization": f"bearer {self._get_provider_token()}"}
        try:
            response = self._http.post(
                f"{settings.APNS_URLS[push_token.environment]}/3/device/{push_token.token}",
                headers=build_headers(notification) | authorization,
                json=notification["payload"],
            )
        except httpx.TransportError as error:
            raise ApnsTemporaryError(type(error).__name__) from None
        if not response.is_success:
            self._handle_refusal(response)

    def _handle_refusal(self, response: httpx.Response) -> None:
        if response.is_server_error or response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            raise ApnsTemporaryError(f"HTTP status {response.status_code}")
        error = ErrorResponse.model_validate_json(response.content)
        if response.status_code == HTTPStatus.GONE:
            raise DeviceTokenInactiveError(error.timestamp)
        if error.reason == "ExpiredProviderToken":
            self._provider_token_issued_at = 0
        if error.reason in {"ExpiredProviderToken", "IdleTimeout"}:
            raise ApnsTemporaryError(error.reason)
        logger.error("APNs refused a notification: %s %s", response.status_code, error.reason)

    def _get_provider_token(self) -> str:
        now = int(time.time())
        if now - self._provider_token_issued_at >= PROVIDER_TOKEN_LIFETIME_SEC:
            claims = {"iss": settings.APNS_TEAM_ID, "iat": now}
            key = jwt.Key.load(settings.APNS_PRIVATE_KEY, "ES256")
            self._provider_token = jwt.encode(claims, key, headers={"kid": settings.APNS_KEY_ID})
            self._provider_token_issued_at = now
        return self._provider_token


class ThreadState(threading.local):
    client: ApnsClient | None = None


thread_state = ThreadState()


def get_apns_client() -> ApnsClient:
    client: ApnsClient = thread_state.client or import_string(settings.APNS_CLIENT)()
    thread_state.client = client
    return client
