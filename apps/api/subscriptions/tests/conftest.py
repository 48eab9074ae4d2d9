import pytest

from config.settings.subscriptions import SUBSCRIPTION_STORE_CLIENTS
from subscriptions.stores.lookup import get_store_client
from subscriptions.tests.mock_app_store import MockAppStore
from subscriptions.tests.mock_google_play import MockGooglePlay
from testing.store_credentials import STORE_CREDENTIALS


@pytest.fixture
def use_production_client(settings):
    def replace_client(store):
        client_path = {store: SUBSCRIPTION_STORE_CLIENTS[store]}
        settings.SUBSCRIPTION_STORE_CLIENTS = settings.SUBSCRIPTION_STORE_CLIENTS | client_path
        get_store_client.cache_clear()

    for name, value in STORE_CREDENTIALS.items():
        setattr(settings, name, value)
    yield replace_client
    get_store_client.cache_clear()


@pytest.fixture
def app_store(settings, use_production_client):
    store = MockAppStore()
    settings.APP_STORE_PRODUCTION_URL = f"{store.url}/Production"
    settings.APP_STORE_SANDBOX_URL = f"{store.url}/Sandbox"
    use_production_client("apple")
    yield store
    store.stop()


@pytest.fixture
def google_play(settings, use_production_client):
    store = MockGooglePlay()
    settings.GOOGLE_PLAY_API_URL = store.url
    settings.GOOGLE_OAUTH_URL = f"{store.url}/token"
    use_production_client("google")
    yield store
    store.stop()
