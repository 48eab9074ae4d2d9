from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db import transaction
from django.dispatch import receiver

from accounts.signals import device_key_changed, session_revoked
from pairs.selectors import find_membership, find_partner_id
from pairs.signals import pair_created, pair_dissolved
from realtime.emitter import disconnect_account, emit_to_account
from realtime.presence import is_online
from realtime.serializers import PairChangedEventSerializer


def emit_pair_changed(account_ids: Iterable[UUID]) -> None:
    # The state is read after the commit, so that it includes a concurrent change.
    def emit_events() -> None:
        for account_id in account_ids:
            event = PairChangedEventSerializer({"pair": find_membership(account_id)})
            emit_to_account(account_id, "pair:changed", event.data)

    transaction.on_commit(emit_events, robust=True)


@receiver(pair_created)
def handle_pair_created(account_ids: tuple[UUID, UUID], **kwargs: Any) -> None:
    def emit_presence() -> None:
        for account_id, partner_id in (account_ids, reversed(account_ids)):
            emit_to_account(account_id, "presence", {"online": is_online(partner_id)})

    emit_pair_changed(account_ids)
    transaction.on_commit(emit_presence, robust=True)


@receiver(pair_dissolved)
def handle_pair_dissolved(account_ids: tuple[UUID, UUID], **kwargs: Any) -> None:
    emit_pair_changed(account_ids)


@receiver(device_key_changed)
def handle_device_key_changed(account_id: UUID, **kwargs: Any) -> None:
    if partner_id := find_partner_id(account_id):
        emit_pair_changed((account_id, partner_id))


@receiver(session_revoked)
def handle_session_revoked(account_id: UUID, **kwargs: Any) -> None:
    disconnect_account(account_id)
