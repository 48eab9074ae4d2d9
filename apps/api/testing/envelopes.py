import secrets
import uuid
from datetime import timedelta

from django.utils import timezone

from core.payloads import encode_base64
from testing.factories import KEY_ID


def build_envelope(pair, sequence_number, kind="message", *, size=160, **fields):
    return {
        "id": str(uuid.uuid4()),
        "pairId": str(pair.id),
        "kind": kind,
        "senderKeyId": KEY_ID,
        "recipientKeyId": KEY_ID,
        "sequenceNumber": sequence_number,
        "nonce": encode_base64(secrets.token_bytes(24)),
        "ciphertext": encode_base64(secrets.token_bytes(size)),
        **fields,
    }


def build_read_receipt(pair, sequence_number, messages, *, delete_after_sec):
    delete_at = (timezone.now() + timedelta(seconds=delete_after_sec)).isoformat()
    expirations = [{"envelopeId": message["id"], "deleteAt": delete_at} for message in messages]
    return build_envelope(pair, sequence_number, "receipt", expirations=expirations)


def build_cursor(sequence_number, sender_key_id=KEY_ID):
    return {"senderKeyId": sender_key_id, "sequenceNumber": sequence_number}


def get_ids(items):
    return [item["id"] for item in items]
