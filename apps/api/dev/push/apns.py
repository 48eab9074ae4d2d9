import logging

from push.models import PushToken
from push.payloads import ApnsNotification

logger = logging.getLogger(__name__)


class LoggingApnsClient:
    def send_notification(self, push_token: PushToken, notification: ApnsNotification) -> None:
        logger.warning("APNS_PRIVATE_KEY is not set. Not sent: %s", notification["payload"])
