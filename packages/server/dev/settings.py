"""Development settings: the production settings with local defaults and stand-ins."""

import json
import os
from pathlib import Path
from urllib.parse import urlsplit

from dev import ports

# Without a host and user, libpq connects as the operating system's user through the local socket.
os.environ.setdefault("DATABASE_URL", "postgresql:///pendlo_dev")
DATABASE_NAME = urlsplit(os.environ["DATABASE_URL"]).path.lstrip("/")
DATA_DIRECTORY = Path(__file__).resolve().parents[1] / ".data" / DATABASE_NAME

ENVIRONMENT_DEFAULTS = {
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "REDIS_KEY_PREFIX": DATABASE_NAME,
    "SECRET_KEY": "development-only-secret-key-that-production-never-reads",
    "ALLOWED_HOSTS": "*",
    "DATASET_DIRECTORY": str(DATA_DIRECTORY / "datasets"),
    "EMAIL_URL": f"smtp://127.0.0.1:{ports.SMTP_PORT}",
    "DEFAULT_FROM_EMAIL": "Pendlo <no-reply@pendlo.example>",
    "SUPPORT_EMAIL": "support@pendlo.example",
    "SUPPORT_PHONE": "+43 732 000000",
    "STORAGE_BUCKET_NAME": "unused",
    "APP_REDIRECT_URIS": f"pendlo://auth/callback,{ports.PREVIEW_URL}/auth/callback",
    "TRUSTED_PROXY_COUNT": "0",
    "EFA_BASE_URL": f"{ports.FEED_STUB_URL}/efa",
    "EFA_OPERATOR_NAMES": "LINZ AG LINIEN",
    "GTFS_REALTIME_FEEDS": json.dumps(
        [{"url": f"{ports.FEED_STUB_URL}/gtfs-realtime", "timetables": "*"}]
    ),
}
for name, value in ENVIRONMENT_DEFAULTS.items():
    os.environ.setdefault(name, value)

from config.settings import *

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
ROOT_URLCONF = "dev.urls"

# Only the browser preview needs CORS. The app corrects its clock by the Date header.
CORS_ALLOWED_ORIGINS = [ports.PREVIEW_URL, f"http://localhost:{ports.PREVIEW_PORT}"]
CORS_EXPOSE_HEADERS = ["Date", "Retry-After"]

# The development stack speaks plain HTTP, stores uploads on disk and needs no `collectstatic`.
SECURE_SSL_REDIRECT = SESSION_COOKIE_SECURE = CSRF_COOKIE_SECURE = False
STORAGES = {
    "default": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"location": DATA_DIRECTORY / "uploads"},
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
WHITENOISE_USE_FINDERS = WHITENOISE_AUTOREFRESH = True

# Development data is not private, so tracebacks keep the values of their exceptions.
LOGGING["formatters"]["default"] = {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}
