"""The app configuration."""

from importlib import import_module

from django.apps import AppConfig


class RidesConfig(AppConfig):
    name = "pendlo.rides"

    def ready(self) -> None:
        # Importing the module connects its signal receivers.
        import_module("pendlo.rides.services.account_changes")
