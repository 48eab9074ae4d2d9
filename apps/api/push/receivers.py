from typing import Any
from uuid import UUID

from django.dispatch import receiver

from accounts.signals import session_revoked
from envelopes.signals import messages_stored
from push.services import announce_messages, revoke_tokens


@receiver(messages_stored)
def handle_messages_stored(recipient_ids: set[UUID], **kwargs: Any) -> None:
    # Presence is not consulted, because a suspended phone still appears connected for a while.
    announce_messages(recipient_ids)


@receiver(session_revoked)
def handle_session_revoked(session_id: UUID, **kwargs: Any) -> None:
    revoke_tokens(session_id)
