"""Test settings: the development settings with a Redis namespace of their own."""

import os
import uuid

os.environ["REDIS_KEY_PREFIX"] = f"pendlo_test_{uuid.uuid4().hex}"

from dev.settings import *

# Tests start their own feed servers.
EFA_BASE_URL = ""
GTFS_REALTIME_FEEDS = []
