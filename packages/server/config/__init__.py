"""Django project configuration."""

# Importing the application binds every `shared_task` to its broker.
from config.celery import app as celery_app

__all__ = ["celery_app"]
