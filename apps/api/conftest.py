import pytest
from django.utils import timezone
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from config.settings.builders import build_storages
from dev.servers import delete_prefixed_keys
from testing.events import EventRecorder
from testing.factories import create_pair, create_user
from testing.server import ServerThread
from testing.sockets import SocketClient

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
hypothesis_settings.register_profile(
    "thorough", hypothesis_settings.get_profile("seeded"), max_examples=1000
)


@pytest.fixture(autouse=True)
def _clear_redis():
    yield
    delete_prefixed_keys()


@pytest.fixture(autouse=True)
def blob_directory(settings, tmp_path):
    directory = tmp_path / "blobs"
    settings.STORAGES = build_storages(settings.DIRECTORY_STORAGE_BACKEND, {"location": directory})
    return directory


@pytest.fixture
def clock(time_machine):
    """Stops the wall clock, in server threads too. `clock.shift(seconds)` moves it."""
    time_machine.move_to(timezone.now(), tick=False)
    return time_machine


@pytest.fixture
def alice(transactional_db):
    return create_user(email="alice@example.com")


@pytest.fixture
def bob(transactional_db):
    return create_user(email="bob@example.com")


@pytest.fixture
def pair(alice, bob):
    return create_pair(alice, bob)


@pytest.fixture
def outsider(transactional_db):
    """A member of another pair."""
    user = create_user()
    create_pair(user, create_user())
    return user


@pytest.fixture
def events():
    recorder = EventRecorder()
    yield recorder
    recorder.close()


@pytest.fixture
def start_server(transactional_db):
    """Starts servers that share PostgreSQL and Redis and nothing else, as processes do."""
    servers = []

    def start():
        servers.append(ServerThread())
        return servers[-1]

    yield start
    for server in servers:
        server.stop()


@pytest.fixture
def server(start_server):
    return start_server()


@pytest.fixture
def connect(server):
    sockets = []

    def connect_user(user, to=server):
        sockets.append(SocketClient(to.url, {"token": user.token}))
        return sockets[-1]

    yield connect_user
    for socket in sockets:
        socket.close()
