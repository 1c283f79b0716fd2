"""The environment reader and the values that several settings modules need."""

from pathlib import Path

import environ

env = environ.Env()

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
REDIS_URL = env.str("REDIS_URL")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="pendlo")
