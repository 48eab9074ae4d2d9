import pytest
import schemathesis
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from testing.openapi import OPENAPI_PATH

schema = schemathesis.openapi.from_path(OPENAPI_PATH)

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture(autouse=True)
def _lift_rate_limits(settings):
    settings.RATE_LIMITS = dict.fromkeys(settings.RATE_LIMITS, (1_000_000, 60))


@schema.parametrize()
@hypothesis_settings(max_examples=hypothesis_settings.default.max_examples // 4)
def test_generated_request_gets_a_documented_response(case, server, alice, pair):
    response = case.call(base_url=server.url, headers={"Authorization": f"Bearer {alice.token}"})

    case.validate_response(response, checks=CHECKS)
