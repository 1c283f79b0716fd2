"""The development app's configuration."""

import os

from django.apps import AppConfig

from dev.clock import start_clock_synchronization


class DevConfig(AppConfig):
    name = "dev"

    def ready(self) -> None:
        # Set by `npm run dev` for its long-running processes; pytest controls its own clock.
        if os.environ.get("SYNCHRONIZE_DEV_CLOCK"):
            start_clock_synchronization()
