"""Celery's broker and periodic tasks."""

from config.settings.environment import REDIS_KEY_PREFIX, REDIS_URL
from config.settings.realtime import REALTIME_BEAT_SCHEDULE
from config.settings.rides import RIDES_BEAT_SCHEDULE

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:celery:",
    "socket_connect_timeout": 1,
    # Above the 1 s for which a worker's poll blocks.
    "socket_timeout": 2,
    # With it, a busy worker exits when it loses Redis. Every task is periodic and reads its work
    # from PostgreSQL, so a lost message needs no redelivery.
    "ack_emulation": False,
    # A request never waits for the broker: the periodic tasks pick up what was not published.
    "max_retries": 0,
}
CELERY_TASK_PUBLISH_RETRY = False
# A worker reconnects for as long as Redis is down.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_IMPORTS = ["pendlo.health.tasks"]
CELERY_TIMEZONE = "Europe/Vienna"

CELERY_BEAT_SCHEDULE = {
    "record-job-heartbeat": {
        "task": "pendlo.health.tasks.record_job_heartbeat",
        "schedule": 10,
        "options": {"expires": 10},
    },
    "send-due-emails": {
        "task": "pendlo.mail.tasks.send_due_emails",
        "schedule": 30,
        "options": {"expires": 30},
    },
    "delete-expired-sessions": {
        "task": "pendlo.accounts.tasks.delete_expired_sessions",
        "schedule": 3600,
    },
    "delete-anonymized-screenshots": {
        "task": "pendlo.support.tasks.delete_anonymized_screenshots",
        "schedule": 3600,
    },
    **REALTIME_BEAT_SCHEDULE,
    **RIDES_BEAT_SCHEDULE,
}
