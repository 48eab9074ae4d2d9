"""Limits an account to one message push in each window.

The first message is pushed at once, and those that follow it share one deferred push. They cannot
be dropped: the phone posts nothing for the first push if the app was still on screen.
"""

from collections.abc import Iterable, Sequence

from core.redis import build_redis_key, get_redis

BURST_WINDOW_SEC = 2

# Counts the pushes requested in each window. The second request extends the window until its
# deferred push is sent; the expiry ends the window even if that push is lost.
COUNT_REQUESTS_SCRIPT = """
local counts = {}
for index, key in ipairs(KEYS) do
  counts[index] = redis.call('INCR', key)
  if counts[index] <= 2 then
    redis.call('EXPIRE', key, ARGV[1] * counts[index])
  end
end
return counts
"""


def build_window_keys(account_ids: Iterable[str]) -> list[str]:
    prefix = build_redis_key("push", "burst")
    return [f"{prefix}:{account_id}" for account_id in account_ids]


def partition_recipients(account_ids: Sequence[str]) -> tuple[list[str], list[str]]:
    """Return the accounts to push to now, and those to push to after BURST_WINDOW_SEC."""
    counts = get_redis().register_script(COUNT_REQUESTS_SCRIPT)(
        keys=build_window_keys(account_ids), args=[BURST_WINDOW_SEC]
    )
    counts_by_account = dict(zip(account_ids, counts, strict=True))
    return (
        [account_id for account_id, count in counts_by_account.items() if count == 1],
        [account_id for account_id, count in counts_by_account.items() if count == 2],
    )


def restart_windows(account_ids: Iterable[str]) -> None:
    with get_redis().pipeline(transaction=False) as pipeline:
        for key in build_window_keys(account_ids):
            pipeline.set(key, 1, ex=BURST_WINDOW_SEC)
        pipeline.execute()
