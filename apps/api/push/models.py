from django.db import models
from django.utils import timezone

from accounts.models import Session


class PushTokenType(models.TextChoices):
    ALERT = "alert"
    VOIP = "voip"
    STREAM = "stream"


class ApnsEnvironment(models.TextChoices):
    SANDBOX = "sandbox"
    PRODUCTION = "production"


class PushToken(models.Model):
    """An address of a signed-in phone. It is deleted when its session is revoked."""

    session = models.ForeignKey(Session, on_delete=models.CASCADE, related_name="+", db_index=False)
    type = models.TextField(choices=PushTokenType)
    # An APNs device token, or the SHA-256 hash of a stream token.
    token = models.TextField()
    # Empty for a stream token.
    environment = models.TextField(choices=ApnsEnvironment, blank=True)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["session", "type"], name="one_push_token_per_type"),
            models.UniqueConstraint(fields=["token", "type"], name="one_session_per_push_token"),
        ]
