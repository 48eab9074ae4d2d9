from datetime import datetime, timedelta

from django.db import models
from django.utils import timezone

from accounts.models import Account
from pairs.models import Pair

RING_TIMEOUT = timedelta(seconds=45)


class CallKind(models.TextChoices):
    VOICE = "voice"
    VIDEO = "video"


class CallStatus(models.TextChoices):
    CALLING = "calling"
    RINGING = "ringing"
    ANSWERED = "answered"
    ENDED = "ended"


class CallOutcome(models.TextChoices):
    ANSWERED = "answered"
    MISSED = "missed"
    DECLINED = "declined"
    FAILED = "failed"


class EndReason(models.TextChoices):
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    UNANSWERED = "unanswered"
    DECLINED = "declined"
    BUSY = "busy"
    FAILED = "failed"


OUTCOME_BY_END_REASON = {
    EndReason.COMPLETED: CallOutcome.ANSWERED,
    EndReason.CANCELLED: CallOutcome.MISSED,
    EndReason.UNANSWERED: CallOutcome.MISSED,
    EndReason.DECLINED: CallOutcome.DECLINED,
    EndReason.BUSY: CallOutcome.DECLINED,
    EndReason.FAILED: CallOutcome.FAILED,
}


class CallLog(models.Model):
    """Everything that the server knows about a call."""

    id = models.UUIDField(primary_key=True)
    pair = models.ForeignKey(Pair, on_delete=models.CASCADE, related_name="+")
    caller = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="+")
    callee = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="+")
    kind = models.CharField(max_length=16, choices=CallKind)
    status = models.CharField(max_length=16, choices=CallStatus, default=CallStatus.CALLING)
    started_at = models.DateTimeField(default=timezone.now, db_index=True)
    answered_at = models.DateTimeField(null=True)
    # These three are null while the call is open, which is also how the API reports them.
    ended_at = models.DateTimeField(null=True)
    end_reason = models.CharField(max_length=16, choices=EndReason, null=True)  # noqa: DJ001
    outcome = models.CharField(max_length=16, choices=CallOutcome, null=True)  # noqa: DJ001

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["pair"],
                condition=models.Q(ended_at__isnull=True),
                name="call_log_one_open_call_per_pair",
            ),
        ]

    @property
    def is_awaiting_answer(self) -> bool:
        return self.status in {CallStatus.CALLING, CallStatus.RINGING}

    @property
    def ring_expires_at(self) -> datetime:
        return self.started_at + RING_TIMEOUT
