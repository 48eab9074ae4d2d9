"""Checks an upload from its headers, because Django spools a whole body before any view runs."""

import re
from collections import Counter
from uuid import UUID

from django.urls.converters import UUIDConverter

from accounts.authentication import authenticate_request
from blobs.throttling import BlobThrottle
from blobs.uploads import MAX_BLOB_BYTES, authorize_upload
from core.asgi import (
    MAX_JSON_BODY_BYTES,
    Application,
    Receive,
    Scope,
    Send,
    get_content_length,
    get_header,
    send_error,
)
from core.database import run_in_thread
from core.error_handlers import convert_exception
from core.errors import ApiError, ErrorCode
from core.rate_limits import enforce_rate_limit

BLOB_PATH_PATTERN = re.compile(f"/blobs/({UUIDConverter.regex})")
# Bounds the temporary disk space that one account's unfinished uploads take.
MAX_CONCURRENT_UPLOADS = 10


def find_upload_key(scope: Scope) -> UUID | None:
    match = BLOB_PATH_PATTERN.fullmatch(scope["path"])
    return UUID(match[1]) if match and scope["method"] == "PUT" else None


def get_body_limit(scope: Scope) -> int:
    return MAX_BLOB_BYTES if find_upload_key(scope) else MAX_JSON_BODY_BYTES


def check_upload_headers(scope: Scope, key: UUID) -> UUID:
    account_id = authenticate_request(get_header(scope, b"authorization")).account_id
    enforce_rate_limit(BlobThrottle.rate_limit_name, account_id)
    authorize_upload(key, account_id, get_content_length(scope))
    return account_id


class UploadGuardMiddleware:
    def __init__(self, application: Application) -> None:
        self._application = application
        self._upload_counts: Counter[UUID] = Counter()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        key = find_upload_key(scope)
        if key is None:
            await self._application(scope, receive, send)
            return

        try:
            account_id = await run_in_thread(check_upload_headers, scope, key)
            if self._upload_counts[account_id] >= MAX_CONCURRENT_UPLOADS:
                detail = f"The account has {MAX_CONCURRENT_UPLOADS} unfinished uploads."
                raise ApiError(ErrorCode.RATE_LIMITED, detail, retry_after_sec=5)
        except Exception as error:  # noqa: BLE001
            await send_error(send, convert_exception(error))
            return

        self._upload_counts[account_id] += 1
        try:
            await self._application(scope, receive, send)
        finally:
            self._upload_counts -= Counter([account_id])
