"""Throwaway credentials for APNs and the stores, under their settings' names."""

from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

APNS_KEY = ec.generate_private_key(ec.SECP256R1())
APP_STORE_KEY = ec.generate_private_key(ec.SECP256R1())
GOOGLE_PLAY_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def encode_pem(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


STORE_CREDENTIALS = {
    "APNS_TEAM_ID": "TEAM123456",
    "APNS_KEY_ID": "APNSKEY123",
    "APNS_PRIVATE_KEY": encode_pem(APNS_KEY),
    "APP_STORE_ISSUER_ID": "5f1b6a52-0c3e-4d7a-9b21-7e4c8d2a6f10",
    "APP_STORE_KEY_ID": "IAPKEY1234",
    "APP_STORE_PRIVATE_KEY": encode_pem(APP_STORE_KEY),
    "GOOGLE_PLAY_CLIENT_EMAIL": "billing@example.com",
    "GOOGLE_PLAY_PRIVATE_KEY": encode_pem(GOOGLE_PLAY_KEY),
}
