"""URLs of the WebSocket endpoint."""

from typing import Any

from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from pendlo.rides.websocket.consumer import RideConsumer

consumer: Any = RideConsumer.as_asgi()
denier: Any = WebsocketDenier.as_asgi()

# Without the last pattern, an unknown path raises an exception and gets status 500.
websocket_urlpatterns: list[Any] = [path("ws", consumer), re_path("", denier)]
