"""Django's own settings."""

from typing import Any

import django_stubs_ext

from config.settings.environment import REDIS_KEY_PREFIX, REDIS_URL, SERVER_DIRECTORY, env

# Makes the classes that are generic in django-stubs, such as ModelAdmin, subscriptable at run time.
django_stubs_ext.monkeypatch()

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "django_filters",
    "drf_spectacular",
    "config",
    "pendlo.mail",
    "pendlo.accounts",
    "pendlo.region",
    "pendlo.realtime",
    "pendlo.rides",
    "pendlo.support",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "config.middleware.ResponseHeadersMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "config.middleware.DatabaseOutageMiddleware",
]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"

# Per server process. Further requests get 503 with Retry-After.
MAX_CONCURRENT_REQUESTS = env.int("MAX_CONCURRENT_REQUESTS", default=50)

DATABASES = {
    "default": {
        **env.db_url("DATABASE_URL"),
        # Replaces the connections that a restart of PostgreSQL has broken.
        "CONN_HEALTH_CHECKS": True,
        "OPTIONS": {
            # Without a pool, each request would open its own connection.
            "pool": {
                "min_size": 1,
                "max_size": env.int("DATABASE_POOL_SIZE", default=10),
                "timeout": 5,
                # By default the pool's back-off grows to minutes, and outlasts the outage.
                "reconnect_timeout": 3,
            },
            "connect_timeout": 5,
            # Fails a query to a host that has vanished after 10 s instead of 15 minutes.
            "tcp_user_timeout": 10_000,
        },
    }
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
CACHES = {
    "default": {
        "BACKEND": "config.cache.FailOpenRedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": REDIS_KEY_PREFIX,
    }
}
CHANNEL_LAYERS = {
    "default": {
        # The default layer takes eight round trips per message, and drops messages once 100 are
        # waiting for one process.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_timeout": 5, "socket_connect_timeout": 5}],
            "prefix": f"{REDIS_KEY_PREFIX}:channels",
        },
    }
}

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]
STATIC_URL = "/static/"
STATIC_ROOT = SERVER_DIRECTORY / "static"
STORAGES: dict[str, dict[str, object]] = {
    # boto3 reads its credentials from the AWS_* variables or the host's role.
    "default": {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": env.str("STORAGE_BUCKET_NAME"),
            "endpoint_url": env.str("STORAGE_ENDPOINT_URL", default=None),
        },
    },
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}

TIME_ZONE = "Europe/Vienna"
USE_TZ = True

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"()": "config.log_format.RedactingFormatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "WARNING"},
        # Celery's --loglevel sets the root's level. At INFO, httpx logs URLs, which can hold keys.
        "httpx": {"level": "WARNING"},
        "pendlo": {"level": "INFO"},
    },
}
