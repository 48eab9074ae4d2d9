import secrets
from dataclasses import dataclass

from rest_framework.test import APIClient

from accounts.authentication import hash_token
from accounts.models import Account, DeviceKey, Session
from pairs.models import Membership, Pair

KEY_ID = 1


@dataclass
class User:
    """A signed-in account with an HTTP client that sends its token."""

    account: Account
    session: Session
    token: str
    client: APIClient

    @property
    def id(self):
        return self.account.id


def create_client(token):
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def create_user(*, email=None, locale="en", has_device_key=True):
    email = email or f"{secrets.token_hex(6)}@example.com"
    account = Account.objects.create(email=email, locale=locale)
    token = secrets.token_urlsafe()
    session = Session.objects.create(account=account, token_hash=hash_token(token))
    if has_device_key:
        DeviceKey.objects.create(
            account=account,
            key_id=KEY_ID,
            public_key=secrets.token_bytes(32),
            signing_public_key=secrets.token_bytes(32),
            signature=secrets.token_bytes(64),
        )
    return User(account, session, token, create_client(token))


def create_pair(first_user, second_user):
    pair = Pair.objects.create(account_a=first_user.account, account_b=second_user.account)
    Membership.objects.create(account_id=first_user.id, partner_id=second_user.id, pair=pair)
    Membership.objects.create(account_id=second_user.id, partner_id=first_user.id, pair=pair)
    return pair
