import json
import secrets
from argparse import ArgumentParser
from typing import Any
from uuid import uuid4

from django.core.management.base import BaseCommand
from django.db import transaction
from django.utils import timezone

from accounts.authentication import hash_token
from accounts.models import Account, DeviceKey, Session
from envelopes.mapping import UNREAD_RETENTION
from envelopes.models import Envelope, EnvelopeKind
from envelopes.payloads import NONCE_BYTES
from pairs.models import Membership, Pair
from push.models import PushToken, PushTokenType

KEY_ID = 1
# The encrypted size of a 300-byte text.
CIPHERTEXT_BYTES = 405


def create_accounts(tokens: list[str]) -> list[Account]:
    """Create an account for each session token, with a device key and a push token."""
    accounts = Account.objects.bulk_create(
        Account(email=f"{uuid4().hex}@example.com", locale="en") for _ in tokens
    )
    DeviceKey.objects.bulk_create(
        DeviceKey(
            account=account,
            key_id=KEY_ID,
            public_key=secrets.token_bytes(32),
            signing_public_key=secrets.token_bytes(32),
            signature=secrets.token_bytes(64),
        )
        for account in accounts
    )
    sessions = Session.objects.bulk_create(
        Session(account=account, token_hash=hash_token(token))
        for account, token in zip(accounts, tokens, strict=True)
    )
    PushToken.objects.bulk_create(
        PushToken(session=session, type=PushTokenType.STREAM, token=secrets.token_hex())
        for session in sessions
    )
    return accounts


def create_pairs(senders: list[Account], recipients: list[Account]) -> list[Pair]:
    pairs = Pair.objects.bulk_create(
        Pair(account_a=sender, account_b=recipient)
        for sender, recipient in zip(senders, recipients, strict=True)
    )
    for accounts, partners in ((senders, recipients), (recipients, senders)):
        Membership.objects.bulk_create(
            Membership(pair=pair, account=account, partner=partner)
            for pair, account, partner in zip(pairs, accounts, partners, strict=True)
        )
    return pairs


def store_messages(pair: Pair, sender: Account, message_count: int) -> None:
    now = timezone.now()
    nonce, ciphertext = secrets.token_bytes(NONCE_BYTES), secrets.token_bytes(CIPHERTEXT_BYTES)
    Envelope.objects.bulk_create(
        Envelope(
            envelope_id=uuid4(),
            pair_id=pair.id,
            sender_id=sender.id,
            kind=EnvelopeKind.MESSAGE.value,
            sender_key_id=KEY_ID,
            recipient_key_id=KEY_ID,
            sequence_number=index + 1,
            nonce=nonce,
            ciphertext=ciphertext,
            sent_at=now,
            delete_at=now + UNREAD_RETENTION,
        )
        for index in range(message_count)
    )


class Command(BaseCommand):
    help = "Create signed-in pairs for a benchmark, and print their ids and tokens as JSON."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("pair_count", type=int)
        parser.add_argument("--message-count", type=int, default=0, help="Stored for each pair.")

    @transaction.atomic
    def handle(self, *args: Any, pair_count: int, message_count: int, **options: Any) -> str:
        sender_tokens = [secrets.token_urlsafe() for _ in range(pair_count)]
        recipient_tokens = [secrets.token_urlsafe() for _ in range(pair_count)]
        senders = create_accounts(sender_tokens)
        pairs = create_pairs(senders, create_accounts(recipient_tokens))
        for pair, sender in zip(pairs, senders, strict=True):
            store_messages(pair, sender, message_count)
        return json.dumps(
            [
                {
                    "pairId": str(pair.id),
                    "senderToken": sender_tokens[index],
                    "recipientToken": recipient_tokens[index],
                    "lastSequenceNumber": message_count,
                }
                for index, pair in enumerate(pairs)
            ]
        )
