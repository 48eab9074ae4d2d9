from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    """The stable reason for a refusal, which the app maps to translated text."""

    INVALID_REQUEST = auto()
    NOT_AUTHENTICATED = auto()
    SESSION_REPLACED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    PAYLOAD_TOO_LARGE = auto()
    NOT_FOUND = auto()
    EMAIL_INVALID = auto()
    CODE_INCORRECT = auto()
    CODE_EXPIRED = auto()
    TOO_MANY_ATTEMPTS = auto()
    CODE_UNKNOWN = auto()
    OWN_CODE = auto()
    PARTNER_ALREADY_PAIRED = auto()
    ALREADY_PAIRED = auto()
    DEVICE_KEY_REQUIRED = auto()
    NOT_PAIRED = auto()
    PAIR_CHANGED = auto()
    KEY_CHANGED = auto()
    UNSEND_WINDOW_CLOSED = auto()
    BLOB_MISSING = auto()
    BLOB_EXISTS = auto()
    QUOTA_EXCEEDED = auto()
    SUBSCRIPTION_REQUIRED = auto()
    PURCHASE_INVALID = auto()
    PURCHASE_PENDING = auto()
    PURCHASE_IN_USE = auto()
    STORE_UNAVAILABLE = auto()
    CALL_NOT_FOUND = auto()
    CALL_ENDED = auto()


HTTP_STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.NOT_AUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.SESSION_REPLACED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.EMAIL_INVALID: HTTPStatus.BAD_REQUEST,
    ErrorCode.CODE_INCORRECT: HTTPStatus.BAD_REQUEST,
    ErrorCode.CODE_EXPIRED: HTTPStatus.BAD_REQUEST,
    ErrorCode.TOO_MANY_ATTEMPTS: HTTPStatus.BAD_REQUEST,
    ErrorCode.CODE_UNKNOWN: HTTPStatus.BAD_REQUEST,
    ErrorCode.OWN_CODE: HTTPStatus.BAD_REQUEST,
    ErrorCode.PARTNER_ALREADY_PAIRED: HTTPStatus.CONFLICT,
    ErrorCode.ALREADY_PAIRED: HTTPStatus.CONFLICT,
    ErrorCode.DEVICE_KEY_REQUIRED: HTTPStatus.CONFLICT,
    ErrorCode.NOT_PAIRED: HTTPStatus.NOT_FOUND,
    ErrorCode.PAIR_CHANGED: HTTPStatus.CONFLICT,
    ErrorCode.KEY_CHANGED: HTTPStatus.CONFLICT,
    ErrorCode.UNSEND_WINDOW_CLOSED: HTTPStatus.CONFLICT,
    ErrorCode.BLOB_MISSING: HTTPStatus.NOT_FOUND,
    ErrorCode.BLOB_EXISTS: HTTPStatus.CONFLICT,
    ErrorCode.QUOTA_EXCEEDED: HTTPStatus.FORBIDDEN,
    ErrorCode.SUBSCRIPTION_REQUIRED: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.PURCHASE_INVALID: HTTPStatus.BAD_REQUEST,
    ErrorCode.PURCHASE_PENDING: HTTPStatus.CONFLICT,
    ErrorCode.PURCHASE_IN_USE: HTTPStatus.CONFLICT,
    ErrorCode.STORE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.CALL_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.CALL_ENDED: HTTPStatus.CONFLICT,
}


class ApiError(Exception):
    """A refusal that HTTP responses and socket acknowledgements report with the same body.

    `detail` reaches clients and logs, so it must not contain a code, a token or an address.
    """

    def __init__(
        self,
        code: ErrorCode,
        detail: str,
        *,
        status: int | None = None,
        attempts_left: int | None = None,
        retry_after_sec: int | None = None,
    ) -> None:
        super().__init__(code, detail)
        self.code = code
        self.detail = detail
        self.status = status or HTTP_STATUS_BY_CODE[code].value
        self.attempts_left = attempts_left
        self.retry_after_sec = retry_after_sec

    def build_body(self) -> dict[str, str | int]:
        body: dict[str, str | int] = {"code": self.code.value, "detail": self.detail}
        if self.attempts_left is not None:
            body["attemptsLeft"] = self.attempts_left
        if self.retry_after_sec is not None:
            body["retryAfterSec"] = self.retry_after_sec
        return body

    def build_headers(self) -> dict[str, str]:
        if self.retry_after_sec is not None:
            return {"Retry-After": str(self.retry_after_sec)}
        if self.status == HTTPStatus.UNAUTHORIZED:
            return {"WWW-Authenticate": "Bearer"}
        return {}
