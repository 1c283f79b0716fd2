"""The production settings, with uploads on disk and every frequent task run each second."""

import os

from config.settings import *

STORAGES = {
    "default": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"location": os.environ["UPLOAD_DIRECTORY"]},
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
STATIC_ROOT = None
# A busy worker keeps polling the broker, as one with many child processes does.
CELERY_WORKER_PREFETCH_MULTIPLIER = 1000

for entry in CELERY_BEAT_SCHEDULE.values():
    if entry["schedule"] <= 30:
        entry["schedule"] = 1
