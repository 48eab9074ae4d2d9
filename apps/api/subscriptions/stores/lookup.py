import logging
from functools import cache

import httpx
import jwt
from django.conf import settings
from django.utils.module_loading import import_string
from pydantic import ValidationError

from core.database import release_connection
from core.errors import ApiError, ErrorCode
from subscriptions.stores.base import StoreClient, StoreSubscription

logger = logging.getLogger(__name__)


@cache
def get_store_client(store: str) -> StoreClient:
    client: StoreClient = import_string(settings.SUBSCRIPTION_STORE_CLIENTS[store])()
    return client


def fetch_subscription(store: str, token: str) -> StoreSubscription:
    """Ask `store` about `token`. Must be called outside a transaction."""
    # A slow store must not exhaust the database pool.
    release_connection()
    try:
        return get_store_client(store).fetch_subscription(token)
    except httpx.HTTPStatusError as error:
        cause = f"HTTP status {error.response.status_code}"
    except (httpx.HTTPError, jwt.DecodeError, ValidationError) as error:
        cause = type(error).__name__
    # The exceptions' messages are not logged, because they quote the purchase token.
    logger.error("The request to store %s failed: %s", store, cause)
    raise ApiError(ErrorCode.STORE_UNAVAILABLE, f"The request to store {store} failed.")
