import time
from collections.abc import Callable, Iterable
from uuid import UUID

from celery import shared_task
from django.conf import settings

from core.database import release_connection
from push.apns import ApnsTemporaryError, DeviceTokenInactiveError, get_apns_client
from push.bursts import restart_windows
from push.models import PushToken, PushTokenType
from push.payloads import ApnsNotification, Push, build_message_push
from push.stream_events import publish_events


@shared_task
def send_message_pushes(account_ids: list[str]) -> None:
    dispatch_pushes(account_ids, build_message_push, settings.APNS_QUEUE)


@shared_task
def send_deferred_message_pushes(account_ids: list[str]) -> None:
    restart_windows(account_ids)
    send_message_pushes(account_ids)


@shared_task(autoretry_for=(ApnsTemporaryError,), retry_backoff=True, max_retries=12)
def send_apns_notification(session_id: UUID, notification: ApnsNotification) -> None:
    # Read on each attempt, so that a phone that signed out in the meantime gets nothing.
    push_tokens = PushToken.objects.filter(session_id=session_id, type=notification["token_type"])
    push_token = push_tokens.first()
    release_connection()
    if push_token is None or notification["expires_at"] <= time.time():
        return
    try:
        get_apns_client().send_notification(push_token, notification)
    except DeviceTokenInactiveError as error:
        push_tokens.filter(token=push_token.token, updated_at__lt=error.inactive_since).delete()


def dispatch_pushes(
    account_ids: Iterable[UUID | str], build_push: Callable[[str], Push], apns_queue: str
) -> None:
    """Send `build_push(locale)` to each account: at once to a stream, and by a task to APNs."""
    targets = PushToken.objects.filter(session__account_id__in=account_ids).values_list(
        "session_id", "type", "session__account__locale"
    )
    stream_pushes = {}
    for session_id, token_type, locale in targets:
        push = build_push(locale)
        if token_type == PushTokenType.STREAM:
            stream_pushes[session_id] = push
        elif token_type in push.payloads_by_token_type:
            notification = ApnsNotification(
                token_type=token_type,
                payload=push.payloads_by_token_type[token_type],
                collapse_id=push.collapse_id,
                expires_at=push.expires_at,
            )
            send_apns_notification.s(session_id, notification).apply_async(queue=apns_queue)
    publish_events(stream_pushes)
