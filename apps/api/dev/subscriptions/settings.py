"""Development overrides for the subscriptions app."""

SUBSCRIPTION_STORE_CLIENTS = dict.fromkeys(
    ["apple", "google"], "dev.subscriptions.store.DevStoreClient"
)
