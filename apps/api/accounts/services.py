from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import Account, Session, SignInCode
from accounts.sign_in import hash_address
from accounts.signals import account_deleting, session_revoked
from core.database import delete_in_batches
from core.errors import ApiError, ErrorCode

REPLACED_SESSION_RETENTION = timedelta(days=90)


def lock_accounts(account_id: UUID, *other_account_ids: UUID) -> None:
    """Lock the rows until the transaction ends, in id order so that two callers cannot deadlock."""
    locked_ids = (
        Account.objects.select_for_update(no_key=True)
        .filter(id__in=[account_id, *other_account_ids])
        .order_by("id")
        .values_list("id", flat=True)
    )
    if account_id not in locked_ids:
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "The account was deleted.")


def update_locale(account: Account, locale: str) -> None:
    account.locale = locale
    Account.objects.filter(id=account.id).update(locale=locale)


@transaction.atomic
def delete_session(session: Session) -> None:
    session_revoked.send(Session, account_id=session.account_id, session_id=session.id)
    session.delete()


@transaction.atomic
def delete_account(account: Account) -> None:
    account_deleting.send(Account, account_id=account.id)
    lock_accounts(account.id)
    for session in account.sessions.filter(replaced_at=None):
        delete_session(session)
    SignInCode.objects.filter(email_hash=hash_address(account.email)).delete()
    account.delete()


def delete_expired_credentials() -> None:
    now = timezone.now()
    delete_in_batches(SignInCode.objects.filter(expires_at__lt=now))
    delete_in_batches(Session.objects.filter(replaced_at__lt=now - REPLACED_SESSION_RETENTION))
