"""Everything that a push can contain: no content, name or address."""

import time
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any, Literal, TypedDict
from uuid import UUID

from django.utils import translation
from django.utils.translation import gettext

from push.models import PushTokenType

MESSAGE_LIFETIME_SEC = 28 * 86400
# Longer than any ring, so that a phone that reconnects still stops ringing.
CANCEL_LIFETIME_SEC = 60

CollapseId = Literal["message", "call"]


class ApnsNotification(TypedDict):
    token_type: str
    payload: dict[str, Any]
    collapse_id: str
    expires_at: int


@dataclass(frozen=True)
class Push:
    # A push replaces an earlier one that has the same collapse id.
    collapse_id: CollapseId
    # Unix seconds.
    expires_at: int
    # The phone's token types that are absent here receive nothing.
    payloads_by_token_type: dict[str, dict[str, Any]]


@cache
def get_message_text(locale: str) -> str:
    with translation.override(locale.lower()):
        return gettext("New message")


def build_message_push(locale: str) -> Push:
    text = get_message_text(locale)
    aps = {"alert": {"body": text}, "sound": "default"}
    return Push(
        collapse_id="message",
        expires_at=int(time.time()) + MESSAGE_LIFETIME_SEC,
        payloads_by_token_type={
            PushTokenType.ALERT: {"type": "message", "aps": aps},
            PushTokenType.STREAM: {"type": "message", "text": text},
        },
    )


def build_ring_push(call_id: UUID, kind: str, expires_at: datetime) -> Push:
    payload = {"type": "ring", "callId": str(call_id), "kind": str(kind)}
    return Push(
        collapse_id="call",
        expires_at=int(expires_at.timestamp()),
        payloads_by_token_type={PushTokenType.VOIP: payload, PushTokenType.STREAM: payload},
    )


def build_cancel_push(call_id: UUID) -> Push:
    # iOS must show a call for every VoIP push, so an iPhone learns of the end from its socket.
    return Push(
        collapse_id="call",
        expires_at=int(time.time()) + CANCEL_LIFETIME_SEC,
        payloads_by_token_type={PushTokenType.STREAM: {"type": "cancel", "callId": str(call_id)}},
    )
