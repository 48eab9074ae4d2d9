"""pytest's settings. Each run has its own database and Redis prefix, so runs can overlap."""

import secrets

from config.settings import limits
from config.settings.builders import build_broker_options
from dev.settings import *

_run_name = f"twonook_pytest_{secrets.token_hex(4)}"

DATABASES["default"]["TEST"] = {"NAME": _run_name}
REDIS_KEY_PREFIX = _run_name
CELERY_BROKER_TRANSPORT_OPTIONS = build_broker_options(REDIS_KEY_PREFIX)
CELERY_TASK_ALWAYS_EAGER = True

RATE_LIMITS = limits.RATE_LIMITS
REST_FRAMEWORK = {**REST_FRAMEWORK, "TEST_REQUEST_DEFAULT_FORMAT": "json"}
