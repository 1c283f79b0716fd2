"""Connects the app's signal receivers."""

from django.apps import AppConfig


class SupportConfig(AppConfig):
    name = "pendlo.support"

    def ready(self) -> None:
        from pendlo.accounts.signals import account_deleting
        from pendlo.support.services import anonymize_tickets

        account_deleting.connect(anonymize_tickets)
