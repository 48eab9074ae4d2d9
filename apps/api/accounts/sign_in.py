import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from accounts.addresses import normalize_address
from accounts.authentication import hash_token
from accounts.models import Account, Session, SignInCode
from accounts.signals import session_revoked
from accounts.tasks import send_sign_in_email
from core.errors import ApiError, ErrorCode
from core.hashing import compute_keyed_hash
from core.rate_limits import enforce_rate_limit
from core.text import normalize_typed_code

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5


def hash_address(address: str) -> str:
    return compute_keyed_hash("sign-in-address", address)


def hash_code(address: str, code: str) -> str:
    return compute_keyed_hash("sign-in-code", f"{address} {code}")


def request_sign_in_code(*, email: str, locale: str, client_network: str) -> None:
    address = normalize_address(email)
    enforce_rate_limit("sign_in_email_per_ip", client_network)
    enforce_rate_limit("sign_in_email_per_address", address)

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    SignInCode.objects.update_or_create(
        email_hash=hash_address(address),
        defaults={
            "code_hash": hash_code(address, code),
            "locale": locale,
            "failed_attempt_count": 0,
            "expires_at": timezone.now() + CODE_LIFETIME,
        },
    )
    send_sign_in_email.s(address, code, locale).apply_async(
        expires=CODE_LIFETIME.total_seconds(), argsrepr="(redacted)"
    )


def verify_sign_in_code(*, email: str, code: str, client_network: str) -> tuple[Account, str]:
    """Return the account, created if the address is new, and its new session token."""
    address = normalize_address(email)
    enforce_rate_limit("sign_in_attempt_per_ip", client_network)
    code_hash = hash_code(address, normalize_typed_code(code))

    with transaction.atomic():
        sign_in_code = lock_usable_code(address)
        # Counted only against a usable code, so that a stranger cannot exhaust the limit silently.
        enforce_rate_limit("sign_in_attempt_per_address", address)
        if constant_time_compare(code_hash, sign_in_code.code_hash):
            sign_in_code.delete()
            account, _ = Account.objects.update_or_create(
                email=address, defaults={"locale": sign_in_code.locale}
            )
            return account, replace_session(account)
        sign_in_code.failed_attempt_count += 1
        sign_in_code.save(update_fields=["failed_attempt_count"])

    # Raised after the commit, because a rollback would discard the failed attempt.
    raise build_attempt_error(MAX_CODE_ATTEMPTS - sign_in_code.failed_attempt_count)


def lock_usable_code(address: str) -> SignInCode:
    sign_in_code = (
        SignInCode.objects.select_for_update()
        .filter(email_hash=hash_address(address), expires_at__gte=timezone.now())
        .first()
    )
    if sign_in_code is None:
        raise ApiError(ErrorCode.CODE_EXPIRED, "The address has no unexpired sign-in code.")
    if sign_in_code.failed_attempt_count >= MAX_CODE_ATTEMPTS:
        raise build_attempt_error(attempts_left=0)
    return sign_in_code


def build_attempt_error(attempts_left: int) -> ApiError:
    code = ErrorCode.CODE_INCORRECT if attempts_left else ErrorCode.TOO_MANY_ATTEMPTS
    detail = f"The sign-in code has {attempts_left} of {MAX_CODE_ATTEMPTS} attempts left."
    return ApiError(code, detail, attempts_left=attempts_left)


def replace_session(locked_account: Account) -> str:
    for session in locked_account.sessions.filter(replaced_at=None):
        Session.objects.filter(id=session.id).update(replaced_at=timezone.now())
        session_revoked.send(Session, account_id=locked_account.id, session_id=session.id)
    token = secrets.token_urlsafe(32)
    Session.objects.create(account=locked_account, token_hash=hash_token(token))
    return token
