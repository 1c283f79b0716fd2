"""URLs of the WebSocket endpoint."""

from typing import Any

from django.urls import path

from pendlo.rides.websocket.consumer import RideConsumer

consumer: Any = RideConsumer.as_asgi()

websocket_urlpatterns: list[Any] = [path("ws", consumer)]
