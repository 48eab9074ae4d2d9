import time

import pytest

from testing.actions import build_device_key, replace_device_key


def test_partner_gets_the_registered_key(alice, bob, pair):
    device_key = build_device_key(alice.id)

    key_id = alice.client.put("/keys", device_key).data["id"]

    assert bob.client.get("/pair").data["partner"]["deviceKey"] == device_key | {"id": key_id}


def test_account_reports_its_current_key_id(alice):
    assert replace_device_key(alice) == alice.client.get("/account").data["deviceKeyId"]


def test_key_id_is_unix_time_and_always_increases(alice, clock):
    now = int(time.time())

    assert [replace_device_key(alice), replace_device_key(alice)] == [now, now + 1]


def test_repeating_the_current_key_changes_nothing(alice, bob, pair, events):
    device_key = build_device_key(alice.id)

    responses = [alice.client.put("/keys", device_key) for _ in range(2)]

    assert responses[0].data == responses[1].data
    assert len(events.get_payloads(bob, "pair:changed")) == 1


def test_key_signed_for_another_account_is_refused(alice, bob):
    assert alice.client.put("/keys", build_device_key(bob.id)).data["code"] == "invalid_request"


@pytest.mark.parametrize("public_key", ["AAAA", "é", 7, None, ["x"]])
def test_malformed_key_is_refused(alice, public_key):
    response = alice.client.put("/keys", build_device_key(alice.id) | {"publicKey": public_key})

    assert response.data["code"] == "invalid_request"
