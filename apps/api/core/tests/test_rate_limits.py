from uuid import uuid4

import pytest

from core.errors import ApiError
from core.rate_limits import enforce_rate_limit
from core.redis import build_redis_key, get_redis
from testing.waiting import run_concurrently


@pytest.fixture(autouse=True)
def _add_limits(settings):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"one_a_minute": (1, 60), "two_a_minute": (2, 60)}


def is_allowed(subject="ina@example.com"):
    try:
        enforce_rate_limit("two_a_minute", subject)
    except ApiError:
        return False
    return True


def test_concurrent_requests_cannot_exceed_the_limit():
    assert sum(run_concurrently(*[is_allowed] * 20)) == 2


def test_subjects_are_counted_separately():
    assert [is_allowed(subject) for subject in "aaab"] == [True, True, False, True]


def test_window_slides(clock):
    is_allowed()
    clock.shift(40)
    is_allowed()
    clock.shift(20)

    assert [is_allowed(), is_allowed()] == [True, False]


def test_refused_request_does_not_extend_the_wait(clock):
    enforce_rate_limit("one_a_minute", "subject")
    for expected_wait_sec in (45, 30):
        clock.shift(15)
        with pytest.raises(ApiError) as refusal:
            enforce_rate_limit("one_a_minute", "subject")
        assert refusal.value.retry_after_sec == expected_wait_sec


def test_key_does_not_reveal_the_subject():
    is_allowed()

    (key,) = get_redis().keys(build_redis_key("*"))
    assert "example.com" not in key


def test_http_flood_is_refused_for_that_account_only(alice, bob, settings):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"http_request_per_account": (1, 60)}

    assert [user.client.get("/account").status_code for user in (alice, alice, bob)] == [
        200,
        429,
        200,
    ]


def test_blob_requests_have_a_limit_of_their_own(alice, settings):
    names = ["http_request_per_account", "blob_request_per_account"]
    settings.RATE_LIMITS = settings.RATE_LIMITS | dict.fromkeys(names, (1, 60))
    paths = [f"/blobs/{uuid4()}", f"/blobs/{uuid4()}", "/calls/current"]

    assert [alice.client.get(path).status_code for path in paths] == [404, 429, 200]
