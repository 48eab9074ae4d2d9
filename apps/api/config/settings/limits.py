"""Abuse limits. Each one can be overridden by the environment variable of the same name."""

from config.settings.environment import env

# A rate is (event count, window in seconds); its variable is RATE_LIMIT_<NAME>=count,seconds.
_DEFAULT_RATE_LIMITS = {
    "sign_in_email_per_address": (5, 900),
    "sign_in_email_per_ip": (60, 3600),
    "sign_in_attempt_per_address": (30, 86400),
    "sign_in_attempt_per_ip": (120, 3600),
    "pairing_attempt_per_account": (5, 60),
    "pairing_attempt_per_ip": (120, 3600),
    "key_change_per_account": (20, 3600),
    "http_request_per_account": (600, 60),
    "blob_request_per_account": (600, 60),
    "socket_handshake_per_account": (60, 60),
    "call_start_per_account": (10, 60),
    "purchase_per_account": (20, 600),
}

RATE_LIMITS: dict[str, tuple[int, int]] = {
    name: env.tuple(f"RATE_LIMIT_{name.upper()}", cast=int, default=default)
    for name, default in _DEFAULT_RATE_LIMITS.items()
}

SOCKET_COST_PER_SECOND: int = env.int("SOCKET_COST_PER_SECOND", default=100)
SOCKET_COST_BURST: int = env.int("SOCKET_COST_BURST", default=3000)

ENVELOPE_QUOTA_BYTES: int = env.int("ENVELOPE_QUOTA_BYTES", default=256 * 1024**2)
BLOB_QUOTA_BYTES: int = env.int("BLOB_QUOTA_BYTES", default=5 * 1024**3)
