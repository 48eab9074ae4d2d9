"""Group commit: whatever is submitted during one transaction shares the next one."""

import asyncio
from collections import deque
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

from django import db
from django.utils import timezone

from core.database import get_pool, release_connection
from core.error_handlers import convert_exception
from core.errors import ApiError, ErrorCode
from envelopes.batch import store_batch
from envelopes.submissions import Outcome, Submission

MAX_BATCH_ENVELOPES = 1000
MAX_QUEUED_SUBMISSIONS = 5000


class EnvelopeWriter:
    def __init__(self) -> None:
        self._queue: deque[tuple[Submission, asyncio.Future[Outcome]]] = deque()
        # One thread, so the writer keeps one database connection and never waits for the pool.
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="envelope-writer")
        self._drain_task: asyncio.Task[None] | None = None
        self._last_sent_at = datetime.min.replace(tzinfo=UTC)

    async def submit(self, submission: Submission) -> Outcome:
        """Return once the submission is committed or refused."""
        if len(self._queue) >= MAX_QUEUED_SUBMISSIONS:
            raise ApiError(ErrorCode.RATE_LIMITED, "The write queue is full.", retry_after_sec=1)
        future = asyncio.get_running_loop().create_future()
        self._queue.append((submission, future))
        if self._drain_task is None or self._drain_task.done():
            self._drain_task = asyncio.create_task(self._drain_queue())
        outcome: Outcome = await future
        return outcome

    async def close(self) -> None:
        if self._drain_task:
            await self._drain_task
        await asyncio.get_running_loop().run_in_executor(self._executor, release_connection)
        self._executor.shutdown()

    async def _drain_queue(self) -> None:
        loop = asyncio.get_running_loop()
        while self._queue:
            submissions, futures = self._take_batch()
            outcomes = await loop.run_in_executor(self._executor, self._write_batch, submissions)
            for future, outcome in zip(futures, outcomes, strict=True):
                if not future.cancelled():
                    future.set_result(outcome)

    def _take_batch(self) -> tuple[list[Submission], list[asyncio.Future[Outcome]]]:
        submissions, futures, envelope_count = [], [], 0
        while self._queue and envelope_count < MAX_BATCH_ENVELOPES:
            submission, future = self._queue.popleft()
            submissions.append(submission)
            futures.append(future)
            envelope_count += len(submission.envelopes)
        return submissions, futures

    def _write_batch(self, submissions: Sequence[Submission]) -> list[Outcome]:
        try:
            return self._store_with_reconnect(submissions)
        except Exception as error:  # noqa: BLE001 - convert_exception logs it
            is_outage = isinstance(error, db.OperationalError | db.InterfaceError)
            if len(submissions) > 1 and not is_outage:
                # Bisection isolates the submission at fault, so that the others are stored.
                middle = len(submissions) // 2
                return self._write_batch(submissions[:middle]) + self._write_batch(
                    submissions[middle:]
                )
            refusal = convert_write_error(error)
            return [Outcome(used_bytes=item.used_bytes, error=refusal) for item in submissions]

    def _store_with_reconnect(self, submissions: Sequence[Submission]) -> list[Outcome]:
        try:
            return store_batch(submissions, self._advance_clock())
        except (db.OperationalError, db.InterfaceError):
            # The connection predates a PostgreSQL restart, or the transaction lost a deadlock.
            # If it did commit, the second attempt acknowledges its envelopes as duplicates.
            release_connection()
            get_pool().check()
            return store_batch(submissions, self._advance_clock())

    def _advance_clock(self) -> datetime:
        """Return the next `sent_at`: whole milliseconds, and never earlier than the last."""
        now = timezone.now()
        now = now.replace(microsecond=now.microsecond // 1000 * 1000)
        self._last_sent_at = max(self._last_sent_at, now)
        return self._last_sent_at


def convert_write_error(error: Exception) -> ApiError:
    if isinstance(error, db.IntegrityError) and "message_envelope_id_unique" in str(error):
        return ApiError(ErrorCode.INVALID_REQUEST, "id belongs to another stored message.")
    return convert_exception(error)
