"""Settings of the push app."""

from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey

from config.settings.environment import env
from config.settings.private_keys import is_private_key, read_private_key

APNS_CLIENT = "push.apns.ApnsClient"
APNS_TEAM_ID: str = env.str("APNS_TEAM_ID", default="")
APNS_KEY_ID: str = env.str("APNS_KEY_ID", default="")
APNS_PRIVATE_KEY = read_private_key("APNS_PRIVATE_KEY")
APNS_URLS = {
    "production": "https://api.push.apple.com",
    "sandbox": "https://api.sandbox.push.apple.com",
}

# Message pushes have their own queue, so that an APNs outage delays no sign-in e-mail.
APNS_QUEUE = "apns"

# Short enough for carriers' NAT timeouts, and long enough to let the phone's radio sleep.
PUSH_STREAM_PING_INTERVAL_SEC: float = 180


def find_push_problems() -> list[str]:
    """Describe each value that is missing or unsafe in production."""
    requirements = {
        "APNS_TEAM_ID must be the Apple Developer team id.": APNS_TEAM_ID,
        "APNS_KEY_ID must be the id of the APNs key.": APNS_KEY_ID,
        "APNS_PRIVATE_KEY must be the APNs key (.p8) in PEM format.": (
            is_private_key(APNS_PRIVATE_KEY, EllipticCurvePrivateKey)
        ),
    }
    return [message for message, is_met in requirements.items() if not is_met]
