"""The live data that all processes share through Redis. Every method can raise RedisError."""

import pickle
import uuid
from collections.abc import Sequence
from functools import cache
from typing import Any, NamedTuple

from django.conf import settings
from redis import Redis
from redis.backoff import NoBackoff
from redis.lock import Lock
from redis.retry import Retry

from pendlo.realtime.download import TIMEOUT_SECONDS
from pendlo.realtime.snapshots import Snapshot
from pendlo.realtime.sources import LiveSource

# Increment when a pickled class changes, so that two releases can run side by side.
FORMAT_VERSION = 1
KEY_LIFETIME_SECONDS = 600
# A download can wait TIMEOUT_SECONDS for a chunk just before its deadline.
LOCK_LIFETIME_SECONDS = 2 * TIMEOUT_SECONDS + 1
REDIS_TIMEOUT_SECONDS = 0.5


class BackOff(NamedTuple):
    failure_count: int = 0
    failed_at: float = 0


class FetchState(NamedTuple):
    attempted_at: float
    back_off: BackOff


class SnapshotStore:
    """Snapshots hold timetable indexes, so each dataset version has a store of its own."""

    def __init__(self, dataset_version: str) -> None:
        cache_settings: dict[str, Any] = settings.CACHES["default"]
        # redis-py types each reply as a union of its synchronous and asynchronous forms.
        self._redis: Any = _get_client(cache_settings["LOCATION"])
        self.prefix = f"{cache_settings['KEY_PREFIX']}:realtime:{FORMAT_VERSION}:{dataset_version}"

    def read_revision(self) -> bytes | None:
        """Returns a value that changes whenever any snapshot does."""
        revision: bytes | None = self._redis.get(f"{self.prefix}:revision")
        return revision

    def read_source_revisions(self) -> dict[str, bytes]:
        revisions = self._redis.hgetall(f"{self.prefix}:revisions")
        return {key.decode(): revision for key, revision in revisions.items()}

    def read_snapshots(self, keys: Sequence[str]) -> dict[str, Snapshot]:
        values = self._redis.hmget(f"{self.prefix}:snapshots", keys) if keys else []
        return {key: pickle.loads(value) for key, value in zip(keys, values, strict=True) if value}

    def read_fetch_states(self, sources: Sequence[LiveSource]) -> list[FetchState]:
        pipeline = self._redis.pipeline()
        pipeline.hmget(f"{self.prefix}:attempts", [source.key for source in sources])
        pipeline.hmget(f"{self.prefix}:back-offs", [source.feed_name for source in sources])
        return [
            FetchState(float(attempted_at or 0), pickle.loads(back_off) if back_off else BackOff())
            for attempted_at, back_off in zip(*pipeline.execute(), strict=True)
        ]

    def write_result(
        self, source: LiveSource, snapshot: Snapshot | None, state: FetchState
    ) -> None:
        """Records a request atomically. A `snapshot` of None removes the source's live data."""
        revision = uuid.uuid4().bytes
        pipeline = self._redis.pipeline()
        pipeline.set(f"{self.prefix}:revision", revision, ex=KEY_LIFETIME_SECONDS)
        for name, field, value in (
            ("snapshots", source.key, pickle.dumps(snapshot) if snapshot else b""),
            ("revisions", source.key, revision),
            ("attempts", source.key, state.attempted_at),
            ("back-offs", source.feed_name, pickle.dumps(state.back_off)),
        ):
            pipeline.hset(f"{self.prefix}:{name}", field, value)
            pipeline.expire(f"{self.prefix}:{name}", KEY_LIFETIME_SECONDS)
        pipeline.execute()

    def create_lock(self, name: str) -> Lock:
        return Lock(
            self._redis, f"{self.prefix}:lock:{name}", timeout=LOCK_LIFETIME_SECONDS, sleep=0.02
        )


@cache
def _get_client(url: str) -> Redis:
    return Redis.from_url(
        url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=0),
    )
