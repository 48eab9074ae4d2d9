from functools import cache

from django.conf import settings
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

REDIS_TIMEOUT_SEC = 5


@cache
def get_redis() -> Redis:
    return Redis.from_url(
        settings.REDIS_URL,
        decode_responses=True,
        socket_connect_timeout=REDIS_TIMEOUT_SEC,
        socket_timeout=REDIS_TIMEOUT_SEC,
        # One immediate retry replaces a pooled connection that a Redis restart closed.
        retry=Retry(NoBackoff(), retries=1),
    )


def build_redis_key(*parts: object) -> str:
    """Return a key or channel name under REDIS_KEY_PREFIX."""
    return ":".join([settings.REDIS_KEY_PREFIX, *map(str, parts)])
