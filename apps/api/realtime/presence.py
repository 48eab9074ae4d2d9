"""Records each account's current socket in Redis, where every process can find it."""

from collections.abc import Mapping
from typing import cast
from uuid import UUID

from core.redis import build_redis_key, get_redis

# A record expires unless its process renews it, so a killed process leaves nobody online.
PRESENCE_TTL_SEC = 75

RELEASE_SCRIPT = """
local current = redis.call('GET', KEYS[1])
if current and current ~= ARGV[1] then return 0 end
redis.call('DEL', KEYS[1])
return 1
"""

RENEW_SCRIPT = """
local superseded = {}
for index, key in ipairs(KEYS) do
  local sid, current = ARGV[index + 1], redis.call('GET', key)
  if current and current ~= sid then
    table.insert(superseded, sid)
  else
    redis.call('SET', key, sid, 'EX', ARGV[1])
  end
end
return superseded
"""


def build_presence_key(account_id: UUID) -> str:
    return build_redis_key("presence", account_id)


def find_current_sid(account_id: UUID) -> str | None:
    return cast("str | None", get_redis().get(build_presence_key(account_id)))


def is_online(account_id: UUID) -> bool:
    return find_current_sid(account_id) is not None


def claim_presence(account_id: UUID, sid: str) -> str | None:
    """Make `sid` the account's current socket, and return the sid that it supersedes."""
    key = build_presence_key(account_id)
    return cast("str | None", get_redis().set(key, sid, ex=PRESENCE_TTL_SEC, get=True))


def release_presence(account_id: UUID, sid: str) -> bool:
    """Return whether the account is now offline, which it is unless a newer socket exists."""
    script = get_redis().register_script(RELEASE_SCRIPT)
    return bool(script(keys=[build_presence_key(account_id)], args=[sid]))


def renew_presence(sid_by_account_id: Mapping[UUID, str]) -> list[str]:
    """Extend the records of current sockets, and return the sids that were superseded."""
    script = get_redis().register_script(RENEW_SCRIPT)
    keys = [build_presence_key(account_id) for account_id in sid_by_account_id]
    return list(script(keys=keys, args=[PRESENCE_TTL_SEC, *sid_by_account_id.values()]))
