import logging

import httpx
import pytest
import redis
from rest_framework.test import APIClient

from core.asgi import MAX_JSON_BODY_BYTES
from core.errors import HTTP_STATUS_BY_CODE, ErrorCode
from core.logging import RedactingFormatter
from core.redis import get_redis


def get_refusal(response):
    return response.status_code, response.json()["code"]


def test_every_code_has_an_http_status():
    assert set(HTTP_STATUS_BY_CODE) == set(ErrorCode)


@pytest.mark.parametrize(
    "body",
    [b"{", b"null", b"[]", b"\xff\xfe", b'{"email": {}}', b'{"email": "\\ud800"}', b"[" * 50_000],
    ids=lambda body: repr(body[:20]),
)
def test_malformed_body_gets_a_coded_error(body):
    response = APIClient().post("/auth/email", body, content_type="application/json")

    assert get_refusal(response) == (400, "invalid_request")


def test_unsupported_content_type_gets_a_coded_error():
    response = APIClient().post("/auth/email", "text", content_type="text/plain")

    assert get_refusal(response) == (415, "invalid_request")


def test_unsupported_method_gets_a_coded_error():
    assert get_refusal(APIClient().get("/auth/email")) == (405, "invalid_request")


def test_unknown_path_gets_a_coded_error():
    assert get_refusal(APIClient().get("/unknown")) == (404, "not_found")


def test_unknown_host_gets_a_coded_error():
    response = APIClient().get("/health", headers={"Host": "other.example.com"})

    assert get_refusal(response) == (400, "invalid_request")


@pytest.mark.parametrize(
    "encode_body", [bytes, lambda body: iter([body])], ids=["sized", "chunked"]
)
def test_oversized_body_gets_a_coded_error(server, encode_body):
    content = encode_body(bytes(MAX_JSON_BODY_BYTES + 1))

    response = httpx.post(f"{server.url}/auth/email", content=content, trust_env=False)

    assert get_refusal(response) == (413, "payload_too_large")


def test_detail_does_not_quote_the_input():
    response = APIClient().post("/auth/email", {"email": "x", "locale": "ina@example.com"})

    assert "locale" in response.data["detail"]
    assert "ina@" not in response.data["detail"]


def test_health_is_ok_when_both_servers_respond(transactional_db):
    assert APIClient().get("/health").json() == {"status": "ok"}


def test_health_reports_an_outage(transactional_db, monkeypatch):
    def refuse_connection():
        raise redis.ConnectionError

    monkeypatch.setattr(get_redis(), "ping", refuse_connection)

    assert get_refusal(APIClient().get("/health")) == (503, "internal_error")


def test_log_holds_no_address_that_an_exception_quotes():
    error = OSError({"o'neil+two@example.com": (550, b"<o'neil+two@example.com> is unknown")})
    record = logging.makeLogRecord({"msg": "Failed", "exc_info": (OSError, error, None)})

    assert "neil" not in RedactingFormatter().format(record)
