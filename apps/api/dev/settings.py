"""Development settings: local servers, stand-ins for outside services and the /dev endpoints."""

from config.settings.base import *
from config.settings.builders import build_broker_options, build_databases, build_storages
from config.settings.environment import BASE_DIR, env
from dev.push.settings import *
from dev.subscriptions.settings import *

SECRET_KEY = "development-only"  # noqa: S105
PUBLIC_URL = env.str("PUBLIC_URL", default="http://localhost:8000")
# The Android emulator reaches its host at 10.0.2.2.
ALLOWED_HOSTS = [*ALLOWED_HOSTS, "localhost", "127.0.0.1", "[::1]", "10.0.2.2"]

INSTALLED_APPS = [*INSTALLED_APPS, "dev"]
UVICORN_APPLICATION = "dev.asgi:application"
ROOT_URLCONF = "dev.urls"

SOCKET_ORIGIN_PATTERNS = [r"^http://(localhost|127\.0\.0\.1|\[::1\]|10\.0\.2\.2)(:\d+)?$"]

DATABASE_URL = env.str("DATABASE_URL", default="postgres:///twonook_dev")
DATABASES = build_databases(DATABASE_URL, env.int("DATABASE_POOL_SIZE", default=5))

REDIS_URL = env.str("REDIS_URL", default="redis://127.0.0.1:6379/0")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default=DATABASES["default"]["NAME"])
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = build_broker_options(REDIS_KEY_PREFIX)
# Lets a test server run without a worker.
CELERY_TASK_ALWAYS_EAGER: bool = env.bool("CELERY_TASK_ALWAYS_EAGER", default=False)

BLOB_DIRECTORY = env.str(
    "BLOB_DIRECTORY", default=str(BASE_DIR / "var" / "blobs" / DATABASES["default"]["NAME"])
)
STORAGES = build_storages(DIRECTORY_STORAGE_BACKEND, {"location": BLOB_DIRECTORY})

EMAIL_BACKEND = "dev.inbox.InboxEmailBackend"
DEFAULT_FROM_EMAIL = "Twonook <hello@twonook.test>"

# Tests sign in thousands of accounts from loopback, and restart a client many times a minute.
RATE_LIMITS = RATE_LIMITS | {
    name: (1_000_000, 60) for name in RATE_LIMITS if name != "pairing_attempt_per_account"
}
