from django.dispatch import Signal

# Sent every minute, outside any transaction. Each app deletes or closes its expired rows.
cleanup_requested = Signal()
