"""One app's WebSocket connection: authentication, limits and relaying."""

import asyncio
from contextlib import suppress
from typing import Any
from urllib.parse import parse_qs

from channels.consumer import get_handler_name
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import OperationalError
from django.utils import timezone
from redis import RedisError
from rest_framework import exceptions

from pendlo.accounts.models import Session
from pendlo.accounts.sessions import (
    find_active_session,
    get_session_group_name,
)
from pendlo.common.channel_groups import ConnectionWatch
from pendlo.common.errors import ServiceUnavailableError
from pendlo.common.serializers import serialize_value
from pendlo.rides.notifications.events import encode_frame, get_user_group_name
from pendlo.rides.serializers.events import HeartbeatEventSerializer
from pendlo.rides.websocket.database import SessionCheck, run_database_call
from pendlo.rides.websocket.frames import ClientFrame, parse_frame
from pendlo.rides.websocket.handlers import SYSTEM_CHANNEL, encode_error, handle_frame
from pendlo.rides.websocket.rate_limit import SlidingWindowCounter

HEARTBEAT_INTERVAL_SECONDS = 30.0
RATE_WINDOW_SECONDS = 10.0
MAX_FRAMES_PER_WINDOW = 30
FLOOD_FRAMES_PER_WINDOW = 100

CLOSE_SESSION_ENDED = 4401
CLOSE_FLOOD = 4429
CLOSE_UNAVAILABLE = 4503

_connection_watch = ConnectionWatch()
_session_check = SessionCheck()


async def _wait_for_event(event: asyncio.Event, timeout_seconds: float) -> bool:
    with suppress(TimeoutError):
        await asyncio.wait_for(event.wait(), timeout_seconds)
    return event.is_set()


class RideConsumer(AsyncWebsocketConsumer):
    def __init__(self) -> None:
        super().__init__()
        # None before authentication and after closing.
        self._session: Session | None = None
        self._is_accepted = False
        self._group_names: list[str] = []
        self._heartbeat_task: asyncio.Task[None] | None = None
        self._frame_counter = SlidingWindowCounter(RATE_WINDOW_SECONDS)

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        self._redis_loss_event = _connection_watch.get_loss_event()
        try:
            await super().__call__(scope, receive, send)
        except RedisError:
            if not self._is_accepted:
                await send({"type": "websocket.accept"})
            await send({"type": "websocket.close", "code": CLOSE_UNAVAILABLE})
        finally:
            if self._heartbeat_task is not None:
                self._heartbeat_task.cancel()

    async def dispatch(self, message: dict[str, Any]) -> None:
        """Omits Channels' thread switch per message to close connections that are never open."""
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        # A refusal before `accept` would look like a network failure to the app.
        await self.accept()
        self._is_accepted = True
        query = parse_qs(self.scope["query_string"].decode("latin-1"))
        try:
            session = await run_database_call(find_active_session, query.get("token", [""])[0])
        except OperationalError:
            await self._close_connection(CLOSE_UNAVAILABLE)
            return
        if session is None:
            await self._close_connection(CLOSE_SESSION_ENDED)
            return
        self._session = session
        self._group_names = [
            get_user_group_name(session.user_id),
            get_session_group_name(session.id),
        ]
        for group_name in self._group_names:
            if self._redis_loss_event.is_set():
                await self._close_connection(CLOSE_UNAVAILABLE)
                return
            await self.channel_layer.group_add(group_name, self.channel_name)
        await self._send_heartbeat()
        self._heartbeat_task = asyncio.create_task(self._run_heartbeats(session))

    async def disconnect(self, code: int) -> None:
        for group_name in self._group_names:
            await self.channel_layer.group_discard(group_name, self.channel_name)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self._session is None:
            return
        frame_count = self._frame_counter.count_event()
        if frame_count > FLOOD_FRAMES_PER_WINDOW:
            await self._close_connection(CLOSE_FLOOD)
            return
        frame: ClientFrame | None = None
        try:
            frame = parse_frame(text_data)
            if frame_count > MAX_FRAMES_PER_WINDOW:
                raise exceptions.Throttled
            reply = await run_database_call(handle_frame, self._session.user, frame)
        except exceptions.APIException as error:
            reply = encode_error(error, frame)
        except OperationalError:
            outage = ServiceUnavailableError("service_unavailable", "The database is unreachable.")
            reply = encode_error(outage, frame)
        if reply is not None:
            await self.send(reply)

    async def frame_relay(self, event: dict[str, Any]) -> None:
        if self._session is not None:
            await self.send(event["frame"])

    async def session_ended(self, event: dict[str, Any]) -> None:
        await self._close_connection(CLOSE_SESSION_ENDED)

    async def _run_heartbeats(self, session: Session) -> None:
        """Also ends a session that expired, or whose `session.ended` message was lost."""
        with suppress(OperationalError):
            while not await _wait_for_event(self._redis_loss_event, HEARTBEAT_INTERVAL_SECONDS):
                if not await _session_check.is_session_active(session.id):
                    await self._close_connection(CLOSE_SESSION_ENDED)
                    return
                await self._send_heartbeat()
        await self._close_connection(CLOSE_UNAVAILABLE)

    async def _send_heartbeat(self) -> None:
        data = serialize_value(HeartbeatEventSerializer, {"server_time": timezone.now()})
        await self.send(encode_frame(SYSTEM_CHANNEL, "heartbeat", data))

    async def _close_connection(self, code: int) -> None:
        self._session = None
        await self.close(code)
