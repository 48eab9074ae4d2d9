import hashlib
import json
import random
import tracemalloc
import uuid
from contextlib import closing
from http.client import HTTPConnection

import httpx
import pytest
from django.core.files.storage import FileSystemStorage

from blobs import asgi
from blobs.models import Blob
from blobs.uploads import MAX_BLOB_BYTES
from core.database import get_pool, release_connection
from testing.actions import put_blob, upload_blob
from testing.waiting import TIMEOUT_SEC, run_concurrently, wait_until

MEBIBYTE = 1024**2


@pytest.fixture
def path():
    return f"/blobs/{uuid.uuid4()}"


@pytest.fixture
def http(server):
    with httpx.Client(base_url=server.url, timeout=TIMEOUT_SEC, trust_env=False) as client:
        yield client


def build_headers(user):
    return {"Authorization": f"Bearer {user.token}"}


def start_upload(server, headers, size):
    """Send an upload's headers and none of its body."""
    connection = HTTPConnection(*server.address, timeout=TIMEOUT_SEC)
    connection.request("PUT", f"/blobs/{uuid.uuid4()}", headers=headers | {"Content-Length": size})
    return closing(connection)


def read_refusal(server, headers, size):
    with start_upload(server, headers, size) as connection:
        response = connection.getresponse()
        return response.status, json.load(response)["code"]


@pytest.mark.parametrize("size", [0, 4096, 3 * MEBIBYTE + 1])
def test_partner_downloads_the_uploaded_bytes(http, alice, bob, pair, path, size):
    content = random.Random(size).randbytes(size)
    assert http.put(path, content=content, headers=build_headers(alice)).status_code == 204

    response = http.get(path, headers=build_headers(bob) | {"Accept": "application/octet-stream"})

    assert (response.content, response.headers["Content-Length"]) == (content, str(size))


def test_largest_blob_is_streamed_in_both_directions(http, alice, bob, pair, path):
    chunks = [random.Random(1).randbytes(MEBIBYTE)] * (MAX_BLOB_BYTES // MEBIBYTE)
    expected_digest = hashlib.sha256(b"".join(chunks)).digest()
    digest = hashlib.sha256()
    tracemalloc.start()

    http.put(path, content=iter(chunks), headers=build_headers(alice))
    with http.stream("GET", path, headers=build_headers(bob)) as response:
        for chunk in response.iter_bytes():
            digest.update(chunk)

    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    assert digest.digest() == expected_digest
    assert peak_bytes < 30_000_000


def test_stalled_download_holds_no_database_connection(http, alice, pair):
    key = upload_blob(alice, bytes(32 * MEBIBYTE))
    release_connection()

    with http.stream("GET", f"/blobs/{key}", headers=build_headers(alice)):
        wait_until(
            lambda: (stats := get_pool().get_stats())["pool_available"] == stats["pool_size"]
        )


def test_oversized_upload_is_refused_before_its_body(server, alice, pair):
    refusal = read_refusal(server, build_headers(alice), MAX_BLOB_BYTES + 1)

    assert refusal == (413, "payload_too_large")


def test_unauthenticated_upload_is_refused_before_its_body(server):
    assert read_refusal(server, {}, MAX_BLOB_BYTES) == (401, "not_authenticated")


def test_upload_of_an_unpaired_account_is_refused_before_its_body(server, alice):
    assert read_refusal(server, build_headers(alice), MAX_BLOB_BYTES) == (404, "not_paired")


def test_upload_over_the_quota_is_refused_before_its_body(server, alice, bob, pair, settings):
    settings.BLOB_QUOTA_BYTES = 20_000
    upload_blob(bob, bytes(10_000))

    assert read_refusal(server, build_headers(alice), 10_001) == (403, "quota_exceeded")


def test_chunked_upload_is_cut_off_at_the_limit(http, alice, pair, path, monkeypatch):
    monkeypatch.setattr(asgi, "MAX_BLOB_BYTES", 1000)

    response = http.put(path, content=iter([bytes(1000), b"x"]), headers=build_headers(alice))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
    assert not Blob.objects.exists()


def test_unfinished_uploads_are_limited(http, server, alice, pair, monkeypatch):
    monkeypatch.setattr(asgi, "MAX_CONCURRENT_UPLOADS", 1)
    headers = build_headers(alice)

    def put_new_blob():
        return http.put(f"/blobs/{uuid.uuid4()}", content=b"x", headers=headers).status_code

    with start_upload(server, headers | {"Expect": "100-continue"}, 10) as connection:
        assert b"100 Continue" in connection.sock.recv(100)
        assert put_new_blob() == 429
    wait_until(lambda: put_new_blob() == 204)


def test_concurrent_uploads_cannot_exceed_the_quota(alice, bob, pair, settings):
    settings.BLOB_QUOTA_BYTES = 15_000

    responses = run_concurrently(
        lambda: put_blob(alice, uuid.uuid4(), bytes(10_000)),
        lambda: put_blob(bob, uuid.uuid4(), bytes(10_000)),
    )

    assert sorted(response.status_code for response in responses) == [204, 403]


def test_blob_cannot_be_overwritten(http, alice, pair):
    key = upload_blob(alice, b"first")

    assert put_blob(alice, key, b"second").data["code"] == "blob_exists"
    assert http.get(f"/blobs/{key}", headers=build_headers(alice)).content == b"first"


def test_upload_can_be_retried_after_a_storage_failure(alice, pair, monkeypatch):
    def fail_save(*args, **kwargs):
        raise OSError("No space left on device")

    key = uuid.uuid4()
    with monkeypatch.context() as patch:
        patch.setattr(FileSystemStorage, "save", fail_save)
        assert put_blob(alice, key, b"ciphertext").data["code"] == "internal_error"

    assert put_blob(alice, key, b"ciphertext").status_code == 204
