"""A complete set of throwaway values for the production settings."""

import secrets

from testing.store_credentials import STORE_CREDENTIALS

ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "PUBLIC_URL": "https://api.example.com",
    "TRUSTED_PROXY_IPS": "127.0.0.1",
    "DATABASE_URL": "postgres://localhost/twonook",
    "REDIS_URL": "redis://localhost/0",
    "BLOB_DIRECTORY": "/var/lib/twonook/blobs",
    "EMAIL_HOST": "smtp.example.com",
    "DEFAULT_FROM_EMAIL": "Twonook <hello@example.com>",
    "TURN_URLS": "turn:turn.example.com:3478?transport=udp",
    "TURN_SECRET": secrets.token_hex(32),
    **STORE_CREDENTIALS,
}
