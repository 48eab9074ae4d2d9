import uuid

from django.db import models
from django.utils import timezone

from accounts.locales import DEFAULT_LOCALE


class Account(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField()
    locale = models.CharField(max_length=16, default=DEFAULT_LOCALE)
    created_at = models.DateTimeField(default=timezone.now)

    # DRF's IsAuthenticated permission reads this from request.user.
    is_authenticated = True

    class Meta:
        constraints = [models.UniqueConstraint(fields=["email"], name="account_email_unique")]


class SignInCode(models.Model):
    """The newest code sent to an address. The address itself is stored only after a sign-in."""

    email_hash = models.CharField(primary_key=True, max_length=64)
    code_hash = models.CharField(max_length=64)
    locale = models.CharField(max_length=16)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)


class Session(models.Model):
    """A signed-in phone. A replaced session is kept so that its phone can be told the reason."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    account = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="sessions")
    token_hash = models.CharField(max_length=64)
    created_at = models.DateTimeField(default=timezone.now)
    replaced_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["token_hash"], name="session_token_hash_unique"),
            models.UniqueConstraint(
                fields=["account"],
                condition=models.Q(replaced_at=None),
                name="one_active_session_per_account",
            ),
        ]
        indexes = [
            models.Index(
                fields=["replaced_at"],
                condition=models.Q(replaced_at__isnull=False),
                name="session_replaced_at_index",
            ),
        ]


class DeviceKey(models.Model):
    """An account's current public keys. `key_id` increases with each replacement."""

    account = models.OneToOneField(
        Account, primary_key=True, on_delete=models.CASCADE, related_name="device_key"
    )
    key_id = models.PositiveBigIntegerField()
    public_key = models.BinaryField(max_length=32)
    signing_public_key = models.BinaryField(max_length=32)
    signature = models.BinaryField(max_length=64)
    created_at = models.DateTimeField(default=timezone.now)
