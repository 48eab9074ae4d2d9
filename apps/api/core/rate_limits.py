import math
import secrets
import time

from django.conf import settings

from core.errors import ApiError, ErrorCode
from core.hashing import compute_keyed_hash
from core.redis import build_redis_key, get_redis

# A sliding window, as one script so that concurrent requests cannot exceed the limit. It returns
# 0 after it records the event, or else the milliseconds until the oldest event leaves the window.
SLIDING_WINDOW_SCRIPT = """
local now, window, limit = tonumber(ARGV[1]), tonumber(ARGV[2]), tonumber(ARGV[3])
redis.call('ZREMRANGEBYSCORE', KEYS[1], '-inf', now - window)
if redis.call('ZCARD', KEYS[1]) >= limit then
  return redis.call('ZRANGE', KEYS[1], 0, 0, 'WITHSCORES')[2] + window - now
end
redis.call('ZADD', KEYS[1], now, ARGV[4])
redis.call('PEXPIRE', KEYS[1], window)
return 0
"""


def enforce_rate_limit(name: str, subject: object) -> None:
    """Count one event for `subject` under `settings.RATE_LIMITS[name]`, or raise `rate_limited`."""
    limit, window_sec = settings.RATE_LIMITS[name]
    wait_ms = get_redis().register_script(SLIDING_WINDOW_SCRIPT)(
        keys=[build_redis_key("rate", name, compute_keyed_hash(name, str(subject)))],
        args=[int(time.time() * 1000), window_sec * 1000, limit, secrets.token_hex(8)],
    )
    if wait_ms:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The limit {name} allows {limit} requests in {window_sec} s.",
            retry_after_sec=math.ceil(wait_ms / 1000),
        )
