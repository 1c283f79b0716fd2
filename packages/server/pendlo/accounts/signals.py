"""Lets apps that import accounts take part in its operations."""

from django.dispatch import Signal

# Sent with `user` inside the deletion's transaction, before the user's rows are deleted.
account_deleting = Signal()
