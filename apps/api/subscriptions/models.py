from django.db import models
from django.utils import timezone

from accounts.models import Account


class Store(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


class EntitlementStatus(models.TextChoices):
    NONE = "none"
    TRIAL = "trial"
    ACTIVE = "active"
    EXPIRED = "expired"


class Entitlement(models.Model):
    """What the store reported at `verified_at`. An account that never subscribed has no row."""

    account = models.OneToOneField(
        Account, primary_key=True, on_delete=models.CASCADE, related_name="+"
    )
    store = models.TextField(choices=Store)
    product_id = models.TextField()
    # For Google Play, the purchase token, which also stays the same across renewals.
    original_transaction_id = models.TextField()
    status = models.TextField(choices=EntitlementStatus)
    expires_at = models.DateTimeField()
    will_renew = models.BooleanField()
    verified_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["store", "original_transaction_id"], name="one_account_per_subscription"
            ),
        ]

    @property
    def is_active(self) -> bool:
        return self.status != EntitlementStatus.EXPIRED and self.expires_at > timezone.now()

    @property
    def current_status(self) -> str:
        return self.status if self.is_active else EntitlementStatus.EXPIRED
