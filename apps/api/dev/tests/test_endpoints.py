import pytest
from rest_framework.test import APIClient

from testing.actions import upload_blob, verify_code
from testing.envelopes import build_envelope

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def client(settings):
    settings.EMAIL_BACKEND = "dev.inbox.InboxEmailBackend"
    return APIClient()


def test_inbox_returns_the_newest_code(client):
    for _ in range(2):
        client.post("/auth/email", {"email": "ina@example.com"})

    code = client.get("/dev/inbox", {"email": "Ina@example.com"}).data["code"]

    assert verify_code("ina@example.com", code).status_code == 200


def test_recent_emails_are_listed_newest_first(client):
    addresses = ["first@example.com", "second@example.com"]
    for address in addresses:
        client.post("/auth/email", {"email": address})

    assert [item["email"] for item in client.get("/dev/emails").data["emails"]] == addresses[::-1]


def test_stored_data_is_listed_until_the_cleanup(client, connect, alice, pair, clock):
    key = upload_blob(alice, bytes(10))
    connect(alice).send(build_envelope(pair, 1, blobKey=key))
    clock.shift(31 * 86400)

    stored = client.get("/dev/envelopes", {"pairId": pair.id}).json()
    client.post("/dev/cleanup")

    assert (len(stored["envelopes"]), stored["blobs"]) == (1, [{"key": key, "size": 10}])
    assert client.get("/dev/envelopes", {"pairId": pair.id}).data == {"envelopes": [], "blobs": []}
