"""Development overrides for the calls app."""
