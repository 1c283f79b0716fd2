"""Lets the drivers of the sample rides accept requests, answer messages and drive."""

import time
from contextlib import suppress
from typing import Any

from django.core.management import BaseCommand

from dev.rides.simulation import run_simulation_step
from pendlo.region.active import get_active_region

STEP_INTERVAL_SECONDS = 1


class Command(BaseCommand):
    help = __doc__
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        with suppress(KeyboardInterrupt):
            while True:
                run_simulation_step(get_active_region())
                time.sleep(STEP_INTERVAL_SECONDS)
