from django.dispatch import Signal

# Arguments: recipient_ids, the set of accounts for which new `message` envelopes were committed.
# Sent from a worker thread, after the acknowledgements; batches that are close in time share one.
messages_stored = Signal()
