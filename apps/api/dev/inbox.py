"""Stands in for the SMTP server: it keeps each address's newest sign-in code in Redis."""

import json
import re
import time
from collections.abc import Sequence
from typing import cast

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from accounts.models import SignInCode
from accounts.sign_in import CODE_LENGTH, CODE_LIFETIME, hash_address, hash_code
from core.database import release_connection
from core.redis import build_redis_key, get_redis

DELIVERY_TIMEOUT_SEC = 20
POLL_INTERVAL_SEC = 0.02
RECENT_EMAIL_COUNT = 10


def build_inbox_key(address: str) -> str:
    return build_redis_key("dev", "inbox", address)


def build_recent_key() -> str:
    return build_redis_key("dev", "recent-emails")


class InboxEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            (code,) = re.findall(rf"\d{{{CODE_LENGTH}}}", str(message.body))
            get_redis().set(build_inbox_key(message.to[0]), code, ex=CODE_LIFETIME)
            get_redis().lpush(
                build_recent_key(), json.dumps({"email": message.to[0], "code": code})
            )
        get_redis().ltrim(build_recent_key(), 0, RECENT_EMAIL_COUNT - 1)
        get_redis().expire(build_recent_key(), CODE_LIFETIME)
        return len(email_messages)


def list_recent_emails() -> list[dict[str, str]]:
    entries = cast("list[str]", get_redis().lrange(build_recent_key(), 0, -1))
    return [json.loads(entry) for entry in entries]


def wait_for_code(address: str) -> str | None:
    """Return the newest code, after a wait for an e-mail that the worker has yet to send."""
    deadline = time.monotonic() + DELIVERY_TIMEOUT_SEC
    while time.monotonic() < deadline:
        pending = SignInCode.objects.filter(email_hash=hash_address(address)).first()
        code = cast("str | None", get_redis().get(build_inbox_key(address)))
        if pending is None or (code and pending.code_hash == hash_code(address, code)):
            return code
        release_connection()
        time.sleep(POLL_INTERVAL_SEC)
    return None
