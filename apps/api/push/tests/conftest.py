from unittest.mock import patch

import pytest

from config.settings.push import APNS_CLIENT
from push.apns import thread_state
from push.tasks import send_deferred_message_pushes
from push.tests.mock_apns import MockApns
from push.tests.stream_client import StreamClient
from testing.store_credentials import STORE_CREDENTIALS


@pytest.fixture
def apns(settings):
    server = MockApns()
    for name, value in STORE_CREDENTIALS.items():
        setattr(settings, name, value)
    settings.APNS_URLS = {name: f"{server.url}/{name}" for name in settings.APNS_URLS}
    settings.APNS_CLIENT = APNS_CLIENT
    thread_state.client = None
    yield server
    thread_state.client = None
    server.stop()


@pytest.fixture
def open_stream(server):
    streams = []

    def connect_stream(token, last_event_id=""):
        streams.append(StreamClient(server.url, token, last_event_id))
        return streams[-1]

    yield connect_stream
    for stream in streams:
        stream.close()


@pytest.fixture
def run_deferred_pushes():
    """Holds the deferred pushes, which eager Celery would run at once, until it is called."""
    with patch.object(send_deferred_message_pushes, "apply_async") as apply_async:

        def run_tasks():
            for call in apply_async.call_args_list:
                send_deferred_message_pushes(*call.args[0])
            apply_async.reset_mock()

        yield run_tasks
