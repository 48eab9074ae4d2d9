import pytest

from core.tasks import delete_expired_data
from testing.actions import put_blob, replace_device_key, unpair, upload_blob
from testing.envelopes import build_envelope, build_read_receipt

DAY_SEC = 86400


@pytest.fixture
def key(alice, pair, clock):
    return upload_blob(alice)


@pytest.fixture
def count_files_after(clock, blob_directory):
    def count_files(seconds):
        clock.shift(seconds)
        delete_expired_data()
        return len(list(blob_directory.glob("*/*")))

    return count_files


def test_unreferenced_blob_is_deleted_after_a_day(key, count_files_after):
    assert count_files_after(DAY_SEC - 1) == 1
    assert count_files_after(1) == 0


def test_blob_of_an_unread_message_is_kept_thirty_days(
    connect, alice, pair, key, count_files_after
):
    connect(alice).send(build_envelope(pair, 1, blobKey=key))

    assert count_files_after(29 * DAY_SEC) == 1
    assert count_files_after(DAY_SEC) == 0


def test_blob_expires_with_its_message(connect, alice, bob, pair, key, count_files_after):
    message = build_envelope(pair, 1, blobKey=key)
    connect(alice).send(message)

    connect(bob).send(build_read_receipt(pair, 1, [message], delete_after_sec=30))

    assert count_files_after(29) == 1
    assert count_files_after(1) == 0


def test_retried_message_takes_over_the_blob(connect, alice, pair, key, clock, count_files_after):
    connect(alice).send(build_envelope(pair, 1, blobKey=key))
    clock.shift(29 * DAY_SEC)

    connect(alice).send(build_envelope(pair, 2, blobKey=key))

    assert count_files_after(29 * DAY_SEC) == 1


def test_key_change_leaves_a_day_for_a_retry(connect, alice, bob, pair, key, count_files_after):
    connect(alice).send(build_envelope(pair, 1, blobKey=key))

    replace_device_key(bob)

    assert count_files_after(DAY_SEC - 1) == 1
    assert count_files_after(1) == 0


def test_unpairing_deletes_the_blob(bob, pair, key, count_files_after):
    unpair(bob, pair)

    assert count_files_after(0) == 0


def test_uploader_deletes_the_blob(alice, key, count_files_after):
    assert alice.client.delete(f"/blobs/{key}").status_code == 204
    assert count_files_after(0) == 0


def test_partner_cannot_delete_the_blob(bob, key, count_files_after):
    assert bob.client.delete(f"/blobs/{key}").data["code"] == "blob_missing"
    assert count_files_after(0) == 1


def test_partner_cannot_attach_the_blob(connect, bob, pair, key):
    response = connect(bob).send(build_envelope(pair, 1, blobKey=key))

    assert response["error"]["code"] == "blob_missing"


def test_expired_blob_is_unreachable_before_the_cleanup(connect, alice, pair, key, clock):
    clock.shift(DAY_SEC)

    response = connect(alice).send(build_envelope(pair, 1, blobKey=key))

    assert response["error"]["code"] == "blob_missing"
    assert alice.client.get(f"/blobs/{key}").data["code"] == "blob_missing"


def test_expired_blob_can_be_uploaded_again(alice, key, clock, count_files_after):
    clock.shift(DAY_SEC)

    assert put_blob(alice, key, b"ciphertext").status_code == 204
    assert count_files_after(0) == 1


def test_blob_whose_file_was_lost_is_reported_missing(alice, key, blob_directory):
    next(blob_directory.glob("*/*")).unlink()

    assert alice.client.get(f"/blobs/{key}").data["code"] == "blob_missing"
