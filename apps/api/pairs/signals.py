from django.dispatch import Signal

# Arguments: pair_id, account_ids. Sent inside the transaction of an unpairing or of an account
# deletion, while both accounts and the Pair row still exist.
pair_dissolved = Signal()
