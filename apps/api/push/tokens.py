from uuid import UUID

from django.db import transaction

from accounts.authentication import hash_token, require_active_session
from accounts.models import Session
from core.errors import ApiError, ErrorCode
from core.hashing import compute_keyed_hash
from push.models import PushToken, PushTokenType


@transaction.atomic
def register_token(session: Session, *, token_type: str, token: str, environment: str = "") -> None:
    """Make `token` the session's token of its type, taking it from any other session."""
    require_active_session(Session.objects.select_for_update().filter(id=session.id).first())
    PushToken.objects.filter(session=session, type=token_type).exclude(token=token).delete()
    PushToken.objects.bulk_create(
        [PushToken(session=session, type=token_type, token=token, environment=environment)],
        update_conflicts=True,
        unique_fields=["token", "type"],
        update_fields=["session", "environment", "updated_at"],
    )


def issue_stream_token(session: Session) -> str:
    # Derived from the session, so that registering again does not interrupt a running stream.
    token = compute_keyed_hash("push-stream", session.token_hash)
    register_token(session, token_type=PushTokenType.STREAM, token=hash_token(token))
    return token


def authenticate_stream(authorization_header: str) -> UUID:
    """Return the id of the session that holds the header's stream token."""
    token_hash = hash_token(authorization_header.removeprefix("Bearer "))
    push_token = PushToken.objects.filter(type=PushTokenType.STREAM, token=token_hash).first()
    if push_token is None:
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "The stream token belongs to no session.")
    return push_token.session_id
