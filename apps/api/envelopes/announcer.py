import asyncio
from uuid import UUID

from core.database import run_in_thread
from envelopes.signals import messages_stored

COALESCING_INTERVAL_SEC = 0.1


class MessageAnnouncer:
    """Sends `messages_stored` off the send path, once for all recipients of an interval."""

    def __init__(self) -> None:
        self._recipient_ids: set[UUID] = set()
        self._task: asyncio.Task[None] | None = None

    def add_recipient(self, recipient_id: UUID) -> None:
        self._recipient_ids.add(recipient_id)
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._send_signals())

    async def close(self) -> None:
        if self._task:
            await self._task

    async def _send_signals(self) -> None:
        while self._recipient_ids:
            await asyncio.sleep(COALESCING_INTERVAL_SEC)
            recipient_ids, self._recipient_ids = self._recipient_ids, set()
            await run_in_thread(messages_stored.send_robust, None, recipient_ids=recipient_ids)
