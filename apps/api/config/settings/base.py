"""Settings that production and development share. Only production.py validates them."""

from typing import Any
from urllib.parse import urlsplit

from kombu import Queue

from config.settings.builders import build_broker_options, build_databases, build_storages
from config.settings.calls import *
from config.settings.environment import BASE_DIR, env
from config.settings.limits import *
from config.settings.push import *
from config.settings.subscriptions import *

DEBUG = False
SECRET_KEY: str = env.str("SECRET_KEY", default="")

PUBLIC_URL: str = env.str("PUBLIC_URL", default="").rstrip("/")
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname or ""]
TRUSTED_PROXY_IPS: list[str] = env.list("TRUSTED_PROXY_IPS", default=[])
# Origins that may open a socket besides PUBLIC_URL, which React Native on Android sends.
SOCKET_ORIGIN_PATTERNS: list[str] = []

INSTALLED_APPS = [
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "pairs",
    "blobs",
    "envelopes",
    "realtime",
    "subscriptions",
    "push",
    "calls",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "core.middleware.disable_caching",
]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False

UVICORN_APPLICATION = "config.asgi:application"
# Well above the largest valid request, so that a slightly larger one gets a coded refusal.
SOCKET_MAX_FRAME_BYTES = 2 * 1024**2
UVICORN_OPTIONS: dict[str, Any] = {
    "loop": "uvloop",
    "http": "httptools",
    "ws": "websockets-sansio",
    "ws_max_size": SOCKET_MAX_FRAME_BYTES,
    # Ciphertext does not compress.
    "ws_per_message_deflate": False,
    "lifespan": "on",
    # Longer than the proxy's and the clients' idle timeouts, so they never reuse a closing socket.
    "timeout_keep_alive": 75,
    "timeout_graceful_shutdown": 5,
    "server_header": False,
    "access_log": False,
    "log_config": None,
}

DATABASE_URL: str = env.str("DATABASE_URL", default="")
DATABASES = build_databases(DATABASE_URL, env.int("DATABASE_POOL_SIZE", default=10))
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL: str = env.str("REDIS_URL", default="")
REDIS_KEY_PREFIX: str = env.str("REDIS_KEY_PREFIX", default="twonook")

DIRECTORY_STORAGE_BACKEND = "django.core.files.storage.FileSystemStorage"
BLOB_DIRECTORY: str = env.str("BLOB_DIRECTORY", default="")
BLOB_STORAGE_BACKEND: str = env.str("BLOB_STORAGE_BACKEND", default=DIRECTORY_STORAGE_BACKEND)
STORAGES = build_storages(
    BLOB_STORAGE_BACKEND,
    {"location": BLOB_DIRECTORY}
    if BLOB_STORAGE_BACKEND == DIRECTORY_STORAGE_BACKEND
    else env.json("BLOB_STORAGE_OPTIONS", default={}),
)
# django-storages otherwise holds a whole download in memory.
AWS_S3_MAX_MEMORY_SIZE = GS_MAX_MEMORY_SIZE = 1024**2

EMAIL_HOST: str = env.str("EMAIL_HOST", default="")
EMAIL_PORT: int = env.int("EMAIL_PORT", default=587)
EMAIL_HOST_USER: str = env.str("EMAIL_HOST_USER", default="")
EMAIL_HOST_PASSWORD: str = env.str("EMAIL_HOST_PASSWORD", default="")
# The connection is always encrypted: by implicit TLS, or else by STARTTLS.
EMAIL_USE_SSL: bool = env.bool("EMAIL_USE_SSL", default=EMAIL_PORT == 465)
EMAIL_USE_TLS = not EMAIL_USE_SSL
EMAIL_TIMEOUT = 15
DEFAULT_FROM_EMAIL: str = env.str("DEFAULT_FROM_EMAIL", default="")

LANGUAGE_CODE = "en"
LOCALE_PATHS = [BASE_DIR / "locale"]
TIME_ZONE = "UTC"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_THROTTLE_CLASSES": ["accounts.throttling.AccountThrottle"],
    "DEFAULT_PARSER_CLASSES": ["core.http.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.http.FirstRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "core.error_handlers.handle_api_exception",
    "UNAUTHENTICATED_USER": None,
}

SPECTACULAR_SETTINGS: dict[str, Any] = {
    "TITLE": "Twonook API",
    "DESCRIPTION": "The HTTP API. Socket.IO payloads are among the schema components.",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "COMPONENT_SPLIT_PATCH": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": ["core.schema.add_socket_payloads", "core.schema.add_error_responses"],
}

# Rings have their own queue so that a dedicated worker can serve them with no backlog.
RING_QUEUE = "rings"
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = build_broker_options(REDIS_KEY_PREFIX)
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_DEFAULT_QUEUE = "default"
CELERY_TASK_QUEUES = [
    Queue(name, routing_key=name) for name in (CELERY_TASK_DEFAULT_QUEUE, RING_QUEUE, APNS_QUEUE)
]
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_BEAT_SCHEDULE = {
    "delete-expired-data": {
        "task": "core.tasks.delete_expired_data",
        "schedule": 60,
        "options": {"expires": 60},
    },
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "core.logging.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        },
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        # Django logs each 4xx response as a warning.
        "django": {"handlers": [], "level": "ERROR"},
    },
}
