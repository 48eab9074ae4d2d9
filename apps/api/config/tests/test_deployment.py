import random
import re
import shutil
import uuid
from contextlib import closing

import pytest

from blobs.uploads import MAX_BLOB_BYTES
from testing.deployment import Deployment
from testing.envelopes import build_envelope, get_ids
from testing.factories import create_pair, create_user
from testing.sockets import SocketClient
from testing.waiting import TIMEOUT_SEC

pytestmark = [
    pytest.mark.skipif(not shutil.which("haproxy"), reason="HAProxy is not installed."),
    pytest.mark.django_db(transaction=True),
]


@pytest.fixture(scope="module")
def deployment(django_db_setup, tmp_path_factory):
    deployment = Deployment(tmp_path_factory.mktemp("deployment"))
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("SSL_CERT_FILE", str(deployment.ca_path))
        try:
            deployment.start()
            yield deployment
        finally:
            deployment.stop()


def sign_in(deployment, address):
    deployment.http.post("/auth/email", json={"email": address}).raise_for_status()
    message = deployment.smtp_server.messages.get(timeout=TIMEOUT_SEC)
    assert message["To"] == address
    code = re.search(r"\d{6}", message.get_body("plain").get_content())[0]
    response = deployment.http.post("/auth/verify", json={"email": address, "code": code})
    return code, response.json()["token"]


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


def deliver_message_in_new_pair(deployment):
    users = create_user(), create_user()
    pair = create_pair(*users)
    sender, recipient = (
        SocketClient(deployment.url, {"token": user.token}, pair.id) for user in users
    )
    envelope = build_envelope(pair, 1)
    with closing(sender), closing(recipient):
        sender.send(envelope)
        assert get_ids(recipient.read_event("envelope:new")["envelopes"]) == [envelope["id"]]
    return users[1]


def test_code_from_the_smtp_server_signs_in(deployment):
    _, token = sign_in(deployment, "ina@example.com")

    account = deployment.http.get("/account", headers=build_headers(token)).json()

    assert account["email"] == "ina@example.com"


def test_logs_hold_no_address_code_or_token(deployment):
    code, token = sign_in(deployment, "bo@example.com")

    log = deployment.log_path.read_text()

    assert [value for value in ("bo@example.com", code, token) if value in log] == []


def test_responses_require_https_from_then_on(deployment):
    assert "max-age" in deployment.http.get("/health").headers["Strict-Transport-Security"]


def test_development_endpoints_are_absent(deployment):
    assert deployment.http.get("/dev/emails").status_code == 404


def test_forwarded_address_from_a_client_is_ignored(deployment):
    body = {"email": "ina@example.com", "code": "000000"}

    responses = [
        deployment.http.post(
            "/auth/verify", json=body, headers={"X-Forwarded-For": f"192.0.2.{index}"}
        )
        for index in range(3)
    ]

    assert [response.status_code for response in responses] == [400, 400, 429]


def test_blob_passes_through_the_proxy(deployment, alice, bob, pair):
    path, content = f"/blobs/{uuid.uuid4()}", random.Random(1).randbytes(5_000_000)

    deployment.http.put(path, content=content, headers=build_headers(alice.token))

    assert deployment.http.get(path, headers=build_headers(bob.token)).content == content


def test_early_refusal_of_an_upload_passes_through_the_proxy(deployment, alice, pair):
    response = deployment.http.put(
        f"/blobs/{uuid.uuid4()}",
        content=bytes(MAX_BLOB_BYTES + 1),
        headers=build_headers(alice.token),
    )

    assert response.json()["code"] == "payload_too_large"


def test_push_stream_is_not_buffered(deployment, alice):
    response = deployment.http.post("/push/stream-token", headers=build_headers(alice.token))
    headers = build_headers(response.json()["token"])

    with deployment.http.stream("GET", "/push/stream", headers=headers) as stream:
        assert next(stream.iter_lines()) == ": ping"


def test_partners_share_a_process_so_no_envelope_crosses_redis(deployment, events):
    recipients = [deliver_message_in_new_pair(deployment) for _ in range(8)]

    assert not any(events.get_payloads(user, "envelope:new") for user in recipients)


# Last, because it leaves the shared deployment with one process.
def test_pairs_move_to_the_surviving_process(deployment):
    deployment.api_processes[0].kill()
    deployment.api_processes[0].wait()

    assert all(deliver_message_in_new_pair(deployment) for _ in range(8))
