"""The default settings. They refuse to load while any value is missing or unsafe."""

from config.settings.base import *
from config.settings.calls import find_calls_problems
from config.settings.push import find_push_problems
from config.settings.subscriptions import find_subscriptions_problems
from config.settings.validation import find_core_problems

SECURE_HSTS_SECONDS = 365 * 24 * 3600

_problems = [
    *find_core_problems(),
    *find_calls_problems(),
    *find_subscriptions_problems(),
    *find_push_problems(),
]
if _problems:
    # Not ImproperlyConfigured, which manage.py suppresses for some commands.
    raise SystemExit(
        "\n- ".join(["The server's configuration is incomplete or unsafe:", *_problems])
    )
