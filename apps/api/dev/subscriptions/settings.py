"""Development overrides for the subscriptions app."""
