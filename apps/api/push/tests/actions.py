import uuid
from datetime import timedelta

from django.utils import timezone

from envelopes.signals import messages_stored
from push.services import send_ring

ALERT_TOKEN = "a1" * 32
VOIP_TOKEN = "b2" * 32
CALL_ID = uuid.UUID("7d1f4c1e-58a3-4b0e-9c57-3f2a6b8d9e01")


def register_apns_token(user, push_type="alert", token=ALERT_TOKEN, environment="production"):
    body = {"type": push_type, "token": token, "environment": environment}
    return user.client.put("/push/apns-token", body)


def register_iphone(user):
    register_apns_token(user, "alert", ALERT_TOKEN)
    register_apns_token(user, "voip", VOIP_TOKEN)


def fetch_stream_token(user):
    return user.client.post("/push/stream-token").data["token"]


def announce_message(*recipients):
    messages_stored.send(None, recipient_ids={user.id for user in recipients})


def start_ring(callee, *, seconds_left=45):
    send_ring(callee.id, CALL_ID, "video", timezone.now() + timedelta(seconds=seconds_left))
