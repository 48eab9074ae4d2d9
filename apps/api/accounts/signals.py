"""Each signal is sent inside the transaction that makes the change."""

from django.dispatch import Signal

# Arguments: account_id, session_id. Sent on sign-out, on a newer sign-in and on account deletion.
session_revoked = Signal()

# Arguments: account_id.
device_key_changed = Signal()

# Arguments: account_id. Sent before any row is locked or deleted.
account_deleting = Signal()
