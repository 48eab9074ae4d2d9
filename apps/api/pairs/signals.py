"""Each signal is sent inside the transaction that makes the change."""

from django.dispatch import Signal

# Arguments: pair_id, account_ids.
pair_created = Signal()

# Arguments: pair_id, account_ids. Sent on unpairing and on account deletion, while both accounts
# and the Pair row still exist.
pair_dissolved = Signal()
