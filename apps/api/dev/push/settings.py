"""Development overrides for the push app."""
