"""Lets apps that import accounts take part in its operations."""

from django.dispatch import Signal

# Sent with `user` inside the deletion's transaction, before the user's rows are deleted.
account_deleting = Signal()

# Sent with the queryset `users` inside the transaction that deactivates them or their company.
accounts_deactivated = Signal()
