from pathlib import Path
from urllib.parse import urlsplit

from config.settings import base, limits

MIN_SECRET_KEY_LENGTH = 50
MIN_SECRET_KEY_UNIQUE_CHARACTERS = 10


def find_core_problems() -> list[str]:
    """Describe each value that is missing or unsafe in production, without quoting it."""
    public_url = urlsplit(base.PUBLIC_URL)
    requirements = {
        f"SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} random characters.": (
            len(base.SECRET_KEY) >= MIN_SECRET_KEY_LENGTH
            and len(set(base.SECRET_KEY)) >= MIN_SECRET_KEY_UNIQUE_CHARACTERS
        ),
        "PUBLIC_URL must be an https:// origin with no path.": (
            public_url.scheme == "https" and public_url.hostname and not public_url.path
        ),
        "TRUSTED_PROXY_IPS must list the reverse proxy's addresses or networks, no wildcard.": (
            base.TRUSTED_PROXY_IPS
            and not any(item == "*" or item.endswith("/0") for item in base.TRUSTED_PROXY_IPS)
        ),
        "DATABASE_URL must be a postgres:// URL.": (
            urlsplit(base.DATABASE_URL).scheme in {"postgres", "postgresql"}
        ),
        "REDIS_URL must be a redis:// or rediss:// URL.": (
            urlsplit(base.REDIS_URL).scheme in {"redis", "rediss"}
        ),
        "BLOB_DIRECTORY must be an absolute path unless BLOB_STORAGE_BACKEND is set.": (
            base.BLOB_STORAGE_BACKEND != base.DIRECTORY_STORAGE_BACKEND
            or Path(base.BLOB_DIRECTORY).is_absolute()
        ),
        "EMAIL_HOST must name the SMTP server.": base.EMAIL_HOST,
        "DEFAULT_FROM_EMAIL must be the sender address of sign-in e-mails.": (
            "@" in base.DEFAULT_FROM_EMAIL
        ),
    }
    for name, rate in limits.RATE_LIMITS.items():
        message = f"RATE_LIMIT_{name.upper()} must be two positive integers: count,seconds."
        requirements[message] = len(rate) == 2 and min(rate) > 0
    return [message for message, is_met in requirements.items() if not is_met]
