"""What database work costs an account, on top of its frame. A unit is about 1 ms of CPU time."""

from core.errors import ErrorCode
from envelopes.payloads import SyncResponse
from envelopes.submissions import Outcome, Submission
from realtime.pacing import BYTES_PER_COST_UNIT

ENVELOPE_COST = 0.05
EXPIRATION_COST = 0.02
BLOB_REFERENCE_COST = 1
# An invalid submission can abort a shared transaction, which the writer then bisects.
INVALID_SUBMISSION_COST = 25
MEASURED_BYTES_PER_COST_UNIT = 1024**2


def compute_write_cost(submission: Submission, outcome: Outcome) -> float:
    is_invalid = outcome.error and outcome.error.code is ErrorCode.INVALID_REQUEST
    cost: float = INVALID_SUBMISSION_COST if is_invalid else 0
    for envelope in submission.envelopes:
        cost += ENVELOPE_COST + EXPIRATION_COST * len(envelope.expirations)
        if envelope.blob_key:
            cost += BLOB_REFERENCE_COST
    return cost


def compute_sync_cost(response: SyncResponse) -> float:
    byte_count = sum(len(envelope.ciphertext) for envelope in response.envelopes)
    return 2 + ENVELOPE_COST * len(response.envelopes) + byte_count / BYTES_PER_COST_UNIT


def compute_measurement_cost(used_bytes: int) -> float:
    return 1 + used_bytes / MEASURED_BYTES_PER_COST_UNIT
