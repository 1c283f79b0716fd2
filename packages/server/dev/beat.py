"""Celery beat's scheduler for a clock that can be set."""

from datetime import timedelta
from typing import Any

from celery.beat import Scheduler

from dev.clock import process_clock


class SettableClockScheduler(Scheduler):
    """Runs every task after the clock was set; otherwise setting it back would pause them all."""

    max_interval = 1
    _offset_seconds = 0.0

    def tick(self, *args: Any, **kwargs: Any) -> Any:
        if self._offset_seconds != process_clock.offset_seconds:
            self._offset_seconds = process_clock.offset_seconds
            for entry in self.schedule.values():
                entry.last_run_at = self.app.now() - timedelta(days=1)
            self.populate_heap()
        return super().tick(*args, **kwargs)
