import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

import orjson
from django.conf import settings
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from core.redis import REDIS_TIMEOUT_SEC
from push.stream_events import get_channel_name

logger = logging.getLogger(__name__)

HEALTH_CHECK_INTERVAL_SEC = 30

# Holds event text, and None to end the stream.
EventQueue = asyncio.Queue[str | None]


async def subscribe_to_channel() -> PubSub:
    subscription: PubSub = Redis.from_url(
        settings.REDIS_URL,
        socket_connect_timeout=REDIS_TIMEOUT_SEC,
        health_check_interval=HEALTH_CHECK_INTERVAL_SEC,
        # A silent reconnection would lose the events that were published in between.
        retry=Retry(NoBackoff(), retries=0),
    ).pubsub(ignore_subscribe_messages=True)
    await subscription.subscribe(get_channel_name())
    # Waits for the confirmation, after which no published event can be missed.
    await subscription.get_message(timeout=REDIS_TIMEOUT_SEC)
    return subscription


class StreamRouter:
    """Routes events from one Redis subscription to all the streams of this process."""

    def __init__(self) -> None:
        self._queues: dict[str, EventQueue] = {}
        self._routing_task: asyncio.Task[None] | None = None
        self._start_lock = asyncio.Lock()

    @asynccontextmanager
    async def open_queue(self, session_id: UUID) -> AsyncIterator[EventQueue]:
        """Receive the session's events, and end its previous stream."""
        await self._start_routing()
        key = str(session_id)
        self._enqueue_event(key, None)
        queue = self._queues[key] = EventQueue()
        try:
            yield queue
        finally:
            if self._queues.get(key) is queue:
                del self._queues[key]

    async def _start_routing(self) -> None:
        async with self._start_lock:
            if self._routing_task is None or self._routing_task.done():
                subscription = await subscribe_to_channel()
                self._routing_task = asyncio.create_task(self._route_events(subscription))

    async def _route_events(self, subscription: PubSub) -> None:
        try:
            async with subscription:
                while True:
                    if message := await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SEC):
                        for key, event in orjson.loads(message["data"]).items():
                            self._enqueue_event(key, event)
        except RedisError as error:
            logger.error("The push subscription to Redis failed: %r", error)
        finally:
            # Each phone reconnects, and is then sent the events that it missed.
            for key in self._queues:
                self._enqueue_event(key, None)

    def _enqueue_event(self, key: str, event: str | None) -> None:
        if key in self._queues:
            self._queues[key].put_nowait(event)
