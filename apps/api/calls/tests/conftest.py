from unittest.mock import Mock

import pytest

from calls.tests.api import start_call
from subscriptions.tests.factories import create_entitlement


@pytest.fixture(autouse=True)
def _configure_relay(settings):
    settings.TURN_URLS = ["turn:relay.example:3478"]
    settings.TURN_SECRET = "s" * 32


@pytest.fixture
def send_ring(monkeypatch):
    monkeypatch.setattr("calls.services.send_ring", mock := Mock())
    return mock


@pytest.fixture
def cancel_ring(monkeypatch):
    monkeypatch.setattr("calls.transitions.cancel_ring", mock := Mock())
    return mock


@pytest.fixture
def call_id(alice, pair, send_ring):
    """An unanswered call from Alice, who subscribes, to Bob, who does not."""
    create_entitlement(alice.account)
    return start_call(alice, pair).json()["call"]["id"]
