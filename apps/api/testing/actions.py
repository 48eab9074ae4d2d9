"""What an app does through the HTTP API."""

import re
import secrets
import uuid

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from django.core import mail
from rest_framework.test import APIClient

from core.payloads import encode_base64


def request_code(email, locale="en"):
    response = APIClient().post("/auth/email", {"email": email, "locale": locale})
    assert response.status_code == 204, response.data
    return re.search(r"\d{6}", mail.outbox[-1].body)[0]


def verify_code(email, code):
    return APIClient().post("/auth/verify", {"email": email, "code": code})


def sign_in(email):
    return verify_code(email, request_code(email)).data


def build_device_key(account_id):
    signing_key = Ed25519PrivateKey.generate()
    public_key = secrets.token_bytes(32)
    signature = signing_key.sign(b"twonook/device-key/v1" + account_id.bytes + public_key)
    return {
        "publicKey": encode_base64(public_key),
        "signingPublicKey": encode_base64(signing_key.public_key().public_bytes_raw()),
        "signature": encode_base64(signature),
    }


def replace_device_key(user):
    return user.client.put("/keys", build_device_key(user.id)).data["id"]


def create_pairing_code(user):
    return user.client.post("/pair/code").data["code"]


def enter_pairing_code(user, code):
    return user.client.post("/pair/join", {"code": code})


def unpair(user, pair):
    return user.client.delete(f"/pair?pairId={pair.id}")


def put_blob(user, key, content):
    return user.client.put(f"/blobs/{key}", content, content_type="application/octet-stream")


def upload_blob(user, content=b"ciphertext"):
    key = str(uuid.uuid4())
    response = put_blob(user, key, content)
    assert response.status_code == 204, response.data
    return key
