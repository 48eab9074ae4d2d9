"""Settings of the subscriptions app."""

from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey

from config.settings.environment import env
from config.settings.private_keys import is_private_key, read_private_key

SUBSCRIPTION_PRODUCT_ID = "app.twonook.calls.monthly"
SUBSCRIPTION_STORE_CLIENTS = {
    "apple": "subscriptions.stores.apple.AppStoreClient",
    "google": "subscriptions.stores.google.GooglePlayClient",
}

IOS_BUNDLE_ID: str = env.str("IOS_BUNDLE_ID", default="app.twonook")
APP_STORE_ISSUER_ID: str = env.str("APP_STORE_ISSUER_ID", default="")
APP_STORE_KEY_ID: str = env.str("APP_STORE_KEY_ID", default="")
APP_STORE_PRIVATE_KEY = read_private_key("APP_STORE_PRIVATE_KEY")
APP_STORE_PRODUCTION_URL = "https://api.storekit.apple.com"
APP_STORE_SANDBOX_URL = "https://api.storekit-sandbox.apple.com"

ANDROID_PACKAGE_NAME: str = env.str("ANDROID_PACKAGE_NAME", default="app.twonook")
GOOGLE_PLAY_CLIENT_EMAIL: str = env.str("GOOGLE_PLAY_CLIENT_EMAIL", default="")
GOOGLE_PLAY_PRIVATE_KEY = read_private_key("GOOGLE_PLAY_PRIVATE_KEY")
GOOGLE_PLAY_API_URL = "https://androidpublisher.googleapis.com"
GOOGLE_OAUTH_URL = "https://oauth2.googleapis.com/token"


def find_subscriptions_problems() -> list[str]:
    """Describe each value that is missing or unsafe in production."""
    requirements = {
        "APP_STORE_ISSUER_ID must be the issuer id from App Store Connect.": APP_STORE_ISSUER_ID,
        "APP_STORE_KEY_ID must be the id of the In-App Purchase key.": APP_STORE_KEY_ID,
        "APP_STORE_PRIVATE_KEY must be the In-App Purchase key (.p8) in PEM format.": (
            is_private_key(APP_STORE_PRIVATE_KEY, EllipticCurvePrivateKey)
        ),
        "GOOGLE_PLAY_CLIENT_EMAIL must be the service account's address.": (
            "@" in GOOGLE_PLAY_CLIENT_EMAIL
        ),
        "GOOGLE_PLAY_PRIVATE_KEY must be the service account's RSA key in PEM format.": (
            is_private_key(GOOGLE_PLAY_PRIVATE_KEY, RSAPrivateKey)
        ),
    }
    return [message for message, is_met in requirements.items() if not is_met]
