import uuid

from django.db import models
from django.utils import timezone

from accounts.models import Account


class PairingCode(models.Model):
    creator = models.OneToOneField(
        Account, primary_key=True, on_delete=models.CASCADE, related_name="+"
    )
    code = models.CharField(max_length=6)
    expires_at = models.DateTimeField(db_index=True)
    consumed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["code"], name="pairing_code_unique")]


class PairStatus(models.TextChoices):
    ACTIVE = "active"
    DISSOLVED = "dissolved"


class Pair(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    account_a = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="+")
    account_b = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="+")
    status = models.CharField(max_length=16, choices=PairStatus, default=PairStatus.ACTIVE)
    created_at = models.DateTimeField(default=timezone.now)
    dissolved_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=~models.Q(account_a=models.F("account_b")), name="pair_accounts_differ"
            ),
        ]


class Membership(models.Model):
    """One side of an active pair. Its primary key allows an account only one active pair."""

    account = models.OneToOneField(
        Account, primary_key=True, on_delete=models.CASCADE, related_name="membership"
    )
    pair = models.ForeignKey(Pair, on_delete=models.CASCADE, related_name="memberships")
    partner = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="+")
    # The highest cursor that the partner has reported for this account's envelopes.
    partner_cursor_key_id = models.PositiveBigIntegerField(default=0)
    partner_cursor_sequence_number = models.PositiveBigIntegerField(default=0)
